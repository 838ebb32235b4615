// Ordinary records, made through the API, for tests to vary.
import {asPrescribed} from '../../dev/server/asPrescribed.js';
import {workoutsOn} from '../../domain/schedule.js';
import {MONDAY} from './server.js';

export const addExercise = (pro, fields) =>
  pro.post('/exercises', {
    name: 'Step-up',
    instructions: 'Put your whole foot on the step and stand tall.',
    measure: 'reps',
    ...fields,
  });

/** Four weeks from MONDAY of "Knee strength": 3 × 10 step-ups at 8 kg, unless `items` are given. */
export async function addProgramme(
  pro,
  client,
  {weekdays = [1], items, ...fields} = {},
) {
  items ??= [
    {
      exerciseId: (await addExercise(pro)).id,
      sets: 3,
      targetReps: 10,
      targetLoadKg: 8,
    },
  ];
  const groupId = 'knee-strength';
  return pro.post('/programmes', {
    clientId: client.clientId,
    title: 'Knee rehab',
    startDate: MONDAY,
    weeks: 4,
    workouts: weekdays.map((weekday) => ({
      groupId,
      name: 'Knee strength',
      weekday,
      items,
    })),
    publish: true,
    ...fields,
  });
}

/** The body that saves a programme again, with `itemFields` changed on every item. */
export const editOf = (programme, itemFields, fields) => ({
  ...programme,
  baseVersion: programme.version,
  workouts: programme.workouts.map((workout) => ({
    ...workout,
    items: workout.items.map((item) => ({...item, ...itemFields})),
  })),
  publish: true,
  ...fields,
});

/** The body for POST /logs: that date's first workout, done as prescribed at 07:30 UTC. */
export function logOf(programme, dueDate, fields) {
  const [workout = programme.workouts[0]] = workoutsOn(programme, dueDate);
  return {
    ...asPrescribed(programme, workout, dueDate),
    completedAt: `${dueDate}T07:30:00.000Z`,
    effort: 5,
    pain: 2,
    comment: '',
    ...fields,
  };
}

/** Knee flexion with a target of 120°, unless `fields` override it. */
export const addMeasure = (pro, {clientId}, fields) =>
  pro.post(`/clients/${clientId}/measures`, {
    preset: 'kneeFlexion',
    name: 'Knee flexion',
    unit: '°',
    direction: 'higher',
    target: 120,
    ...fields,
  });

export async function joinTeam(inviter, invitee) {
  await inviter.post('/team/invites', {email: invitee.email});
  const {receivedInvites} = await invitee.get('/team');
  await invitee.post(`/team/invites/${receivedInvites[0].id}/accept`);
}

/** Creates a team that `owner` owns and `members` have joined. */
export async function addTeam(owner, ...members) {
  const {team} = await owner.post('/team', {name: 'Riverside Physio'});
  for (const member of members) await joinTeam(owner, member);
  return team;
}

export const addToCareTeam = (pro, {clientId}, teammate) =>
  pro.post(`/clients/${clientId}/care-team`, {proId: teammate.id});
