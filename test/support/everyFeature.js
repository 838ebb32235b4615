// A professional and a client who have used every feature. Whatever belongs to
// one of them carries their mark; a new table's feature is added here.
import {randomUUID} from 'node:crypto';
import {addDays, addTime, dateIn, DAY} from '../../domain/dates.js';
import {addPasskey} from './authenticator.js';
import {uploadPhoto} from './media.js';
import {
  addExercise,
  addMeasure,
  addProgramme,
  addTeam,
  logOf,
} from './records.js';
import {uniqueEmail} from './server.js';
import {emailedCode, proveEmail} from './signIn.js';
import {say} from './sockets.js';

export const PRO_MARK = 'Zanzibar';
export const CLIENT_MARK = 'Quokka';

async function makePeople(server) {
  const [proEmail, email] = [PRO_MARK, CLIENT_MARK].map((mark) =>
    uniqueEmail(mark.toLowerCase()),
  );
  const pro = await server.addPro({name: `Maya ${PRO_MARK}`, email: proEmail});
  const client = await server.addClient(pro, {
    name: `Sam ${CLIENT_MARK}`,
    email,
  });
  const colleague = await server.addPro({name: 'Jonas Berg'});
  return {pro, client, colleague};
}

async function prescribe(server, {pro, client}) {
  const exercise = await addExercise(pro, {
    mediaUrl: await uploadPhoto(server, pro),
  });
  const unused = await addExercise(pro, {
    name: `${PRO_MARK} squat`,
    mediaUrl: await uploadPhoto(server, pro),
  });
  const startDate = dateIn(server.clock.now(), client.tz);
  const plan = {
    title: `${CLIENT_MARK} knee`,
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    items: [
      {exerciseId: exercise.id, sets: 3, targetReps: 10, notes: CLIENT_MARK},
    ],
  };
  const programme = await addProgramme(pro, client, {...plan, startDate});
  await addProgramme(pro, client, {
    ...plan,
    title: 'Next phase',
    startDate: addDays(startDate, 60),
    publish: 'onStart',
    message: PRO_MARK,
  });
  return {exercise, unused, programme};
}

async function createTeam(server, {pro, colleague}) {
  await addTeam(pro, colleague);
  const {team} = await pro.post('/team/invites', {email: uniqueEmail()});
  return {team, teamInvite: team.invites[0]};
}

async function writeNote(server, {pro, client}) {
  const note = await pro.post(`/clients/${client.clientId}/notes`, {
    text: CLIENT_MARK,
  });
  return {note};
}

async function createTemplate(server, {pro, programme}) {
  const template = await pro.post('/templates', {
    ...programme,
    title: `${PRO_MARK} template`,
    shared: true,
  });
  return {template};
}

async function train({clock}, {pro, client, programme}) {
  const {clientId} = client;
  const entered = logOf(programme, programme.startDate, {
    pain: 8,
    comment: CLIENT_MARK,
  });
  const log = await client.post('/logs', entered);
  await client.post(`/logs/${log.id}/corrections`, {
    ...entered,
    id: randomUUID(),
    effort: 6,
    correctedAt: clock.now(),
  });
  await pro.post(`/logs/${log.id}/open`);
  const soreReportId = randomUUID();
  await client.post('/sore-reports', {
    id: soreReportId,
    clientId,
    pain: 6,
    comment: CLIENT_MARK,
    reportedAt: clock.now(),
  });
  await pro.patch(`/clients/${clientId}`, {
    stage: 'performance',
    goals: CLIENT_MARK,
  });
  const from = addDays(programme.startDate, 10);
  await pro.post(`/clients/${clientId}/pause`, {from, to: from});
  return {log, soreReportId};
}

async function recordMeasure(server, {pro, client}) {
  const measure = await addMeasure(pro, client, {
    name: `${CLIENT_MARK} flexion`,
    firstValue: 90,
  });
  return {measure, value: measure.values[0]};
}

async function followUp({clock, runJobs}, {pro, client}) {
  const rule = await pro.post('/rules', {
    type: 'inactivity',
    thresholdDays: 1,
    clientIds: [client.clientId],
    messageTemplate: `How are you? ${PRO_MARK}`,
  });
  clock.moveTo(addTime(clock.now(), 2 * DAY));
  await runJobs();
  return {rule};
}

async function talk(server, {pro, client, log}) {
  const photos = {};
  for (const [person, mark] of [
    [client, CLIENT_MARK],
    [pro, PRO_MARK],
  ]) {
    const imageUrl = await uploadPhoto(server, person);
    await say(person, client, mark, {imageUrl, logId: log.id});
    await person.post(`/threads/${client.threadId}/read`, {upTo: 1});
    await person.put('/me/device-token', {
      token: mark + person.id,
      platform: 'ios',
    });
    photos[person.role] = imageUrl;
  }
  await pro.put('/me/away-notice', {text: PRO_MARK});
  return {photos};
}

async function invite(server, {pro, client, colleague}) {
  const inviteCodes = [];
  for (const [inviter, {name, email}] of [
    [pro, {name: `Invited by ${PRO_MARK}`, email: uniqueEmail()}],
    [colleague, client],
  ]) {
    const {clientId, code} = await inviter.post('/invites', {name, email});
    await inviter.post(`/clients/${clientId}/invite/email`, {email});
    inviteCodes.push(code);
  }
  return {codeFromPro: inviteCodes[0], codeForClient: inviteCodes[1]};
}

async function secureAccounts(server, {pro, client}) {
  for (const person of [pro, client]) {
    await person.post('/me/proof/request');
    await person.post('/me/proof/verify', {
      code: server.inbox.codeFor(person.email),
    });
    await addPasskey(person, server.url, person.name);
    await person.post('/me/passkeys/options');

    // An address that was proven for signing up, and then became theirs another way.
    const email = `new.${person.email}`;
    await proveEmail(server, email);
    await person.post('/me/email/request', {email});
    await person.post('/me/email/verify', {
      email,
      code: server.inbox.codeFor(email),
    });
    person.email = email;
    await emailedCode(server, email);
  }
}

export async function useEveryFeature(server) {
  const made = {};
  for (const step of [
    makePeople,
    prescribe,
    createTeam,
    createTemplate,
    train,
    recordMeasure,
    writeNote,
    followUp,
    talk,
    invite,
    secureAccounts,
  ])
    Object.assign(made, await step(server, made));
  return made;
}
