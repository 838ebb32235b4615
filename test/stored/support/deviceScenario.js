// What a client and a professional leave on their devices: each loads their
// records online and then works offline, with the calls that the screens make.
import {randomUUID} from 'node:crypto';
import {mock} from 'node:test';
import {addDays, dateIn} from '../../../domain/dates.js';
import {
  enterValue,
  markEverything,
  markSet,
  outcomeOf,
  startSession,
} from '../../../domain/logs/session.js';
import {planOf} from '../../../domain/programmes/plan.js';
import {workoutsOn} from '../../../domain/schedule.js';
import {prescriptionOn} from '../../../domain/today/prescription.js';
import {
  storeWork,
  workKeyOf,
} from '../../../src/hooks/programmeWork/unsavedWork.js';
import {
  getMessageDraftKey,
  getWorkoutDraftKey,
} from '../../../src/store/drafts/keys.js';
import {getThreadLane} from '../../../src/store/messages/unsent.js';
import {signIn} from '../../../src/store/session/thunks.js';
import {cutNetwork} from '../../app/support/app.js';
import {
  createConnectedDevice,
  PHOTO,
} from '../../app/support/connectedDevice.js';
import {disconnectSocket, openApp} from './app.js';
import {dumpDevice} from './deviceDump.js';

async function fillOutbox(outbox, {clientId, threadId}, session, now) {
  const {id: logId, workoutName} = session.about;
  const result = {...outcomeOf(session), effort: 5, pain: 3, comment: ''};
  const addItem = (kind, lane, payload) =>
    outbox.add({id: payload.id ?? randomUUID(), kind, lane, payload});

  await addItem('log', logId, {
    ...session.about,
    ...result,
    completedAt: now,
    inClinic: false,
    loggedByName: null,
  });
  await addItem('correction', logId, {
    ...result,
    effort: 7,
    id: randomUUID(),
    logId,
    clientId,
    workoutName,
    correctedAt: now,
  });
  await addItem('soreReport', 'soreReport', {
    id: randomUUID(),
    clientId,
    pain: 4,
    comment: 'Stiff after the stairs',
    reportedAt: now,
  });
  await addItem('message', getThreadLane(threadId), {
    threadId,
    text: 'Written offline',
    photo: PHOTO,
  });
}

async function runClientScenario(
  {services, loadQuery},
  {client, programme},
  goOffline,
) {
  const {clientId, threadId} = client;
  const {device, drafts, outbox} = services;
  const plan = await loadQuery('getPlan', {});
  await loadQuery('getThread', threadId);
  goOffline();

  const now = device.clock.now();
  const today = dateIn(now, client.tz);
  function startWorkout(dueDate) {
    const [workout] = workoutsOn(programme, dueDate);
    const prescription = prescriptionOn(plan, workout.id, dueDate);
    return startSession({
      ...prescription,
      id: randomUUID(),
      clientId,
      client: plan.client,
    });
  }

  await fillOutbox(
    outbox,
    client,
    markEverything(startWorkout(addDays(today, -1))),
    now,
  );
  const session = markSet(
    enterValue(startWorkout(today), 0, 0, 'reps', 9),
    0,
    0,
    true,
  );
  await drafts.set(getWorkoutDraftKey(session.about), session);
  await drafts.set(getMessageDraftKey(threadId), {
    text: 'Half written',
    photo: null,
  });
}

async function runProScenario({services, loadQuery}, {programme}, goOffline) {
  const {id, clientId} = programme;
  await loadQuery('listClients');
  const saved = await loadQuery('getProgramme', {id});
  goOffline();

  storeWork(services.drafts, workKeyOf({clientId, programmeId: id}), {
    id,
    baseVersion: saved.version,
    plan: {...planOf(saved), title: 'Edited offline'},
  });
}

async function recordDevice(server, records, user, runScenario) {
  const device = disconnectSocket(createConnectedDevice(server, user.token));
  const app = await openApp(device);
  await app.store.dispatch(
    signIn({token: user.token, user: await user.get('/me')}),
  );
  await runScenario(app, records, () => cutNetwork({mock}));
  await app.close();
  mock.restoreAll();
  // Storage calls run in order, so this resolves after every pending write.
  await app.services.storage.readAll('draft/');
  return dumpDevice(device);
}

export const recordDevices = async (server, records) => ({
  client: await recordDevice(
    server,
    records,
    records.client,
    runClientScenario,
  ),
  pro: await recordDevice(server, records, records.pro, runProScenario),
});
