// For each route with ids in its body:
//   request(own)         a valid request on the caller's own records, as [url, body]
//   foreignIds(records)  by field, a replacement id that must be rejected with 403
//   ignoredFields        id fields that refer to no other user's record
//   role                 who sends it; 'pro' by default
import {randomUUID} from 'node:crypto';
import {editOf, logOf} from '../../support/records.js';
import {MONDAY, START} from '../../support/server.js';

const RULE = {type: 'inactivity', thresholdDays: 3, messageTemplate: 'Hello'};
const EXERCISE = {name: 'Bridge', measure: 'reps'};

// Workout and group ids are scoped to their programme or template.
const WORKOUT_KEYS = ['workouts.0.id', 'workouts.0.groupId'];

const foreignClientIds = ({client}) => ({clientIds: [client.clientId]});
const foreignDemo = ({photos}) => ({mediaUrl: photos.client});
const foreignItem = ({unused}) => ({
  'workouts.0.items.0.exerciseId': unused.id,
});

export const BODY_ID_EXPECTATIONS = {
  'POST /auth/passkey': {ignoredFields: ['id', 'rawId']},
  'POST /me/passkeys': {ignoredFields: ['id', 'rawId']},

  'POST /clients/{id}/care-team': {
    request: ({client, teammate}) => [
      `/clients/${client.clientId}/care-team`,
      {proId: teammate.id},
    ],
    foreignIds: ({otherTeamOwner}) => ({proId: otherTeamOwner.id}),
  },
  'POST /clients/{id}/notes': {
    request: ({client}) => [
      `/clients/${client.clientId}/notes`,
      {text: 'Note'},
    ],
    foreignIds: ({note}) => ({id: note.id}),
  },
  'POST /exercises': {
    request: () => ['/exercises', EXERCISE],
    foreignIds: foreignDemo,
  },
  'PATCH /exercises/{id}': {
    request: ({exercise}) => [`/exercises/${exercise.id}`, {name: 'Lunge'}],
    foreignIds: foreignDemo,
  },
  'POST /hand-overs': {
    request: ({client, teammate}) => [
      '/hand-overs',
      {
        clientIds: [client.clientId],
        toProId: teammate.id,
        stayOnCareTeam: true,
      },
    ],
    foreignIds: (records) => ({
      ...foreignClientIds(records),
      toProId: records.otherTeamOwner.id,
    }),
  },
  'POST /logs': {
    role: 'client',
    request: ({programme}) => ['/logs', logOf(programme, MONDAY)],
    foreignIds: ({client, programme, log, unused}) => ({
      id: log.id,
      clientId: client.clientId,
      workoutId: programme.workouts[0].id,
      'entries.0.exerciseId': unused.id,
    }),
  },
  'POST /logs/{id}/corrections': {
    role: 'client',
    request: ({log}) => [
      `/logs/${log.id}/corrections`,
      {...log, id: randomUUID(), correctedAt: START},
    ],
    foreignIds: ({unused}) => ({'entries.0.exerciseId': unused.id}),
    ignoredFields: ['id'],
  },
  'POST /programmes': {
    request: ({programme}) => [
      '/programmes',
      {...programme, id: randomUUID(), publish: false},
    ],
    foreignIds: (records) => ({
      ...foreignItem(records),
      id: records.programme.id,
      clientId: records.client.clientId,
    }),
    ignoredFields: WORKOUT_KEYS,
  },
  'PUT /programmes/{id}': {
    request: ({programme}) => [
      `/programmes/${programme.id}`,
      editOf(programme, {sets: 4}),
    ],
    foreignIds: (records) => ({
      ...foreignItem(records),
      clientId: records.client.clientId,
    }),
    ignoredFields: WORKOUT_KEYS,
  },
  'POST /rules': {
    request: () => ['/rules', RULE],
    foreignIds: foreignClientIds,
  },
  'POST /rules/preview': {
    request: () => ['/rules/preview', RULE],
    foreignIds: (records) => ({
      ...foreignClientIds(records),
      id: records.rule.id,
    }),
  },
  'PATCH /rules/{id}': {
    request: ({rule}) => [`/rules/${rule.id}`, {enabled: false}],
    foreignIds: foreignClientIds,
  },
  'POST /sore-reports': {
    role: 'client',
    request: ({client: {clientId}}) => [
      '/sore-reports',
      {id: randomUUID(), clientId, pain: 5, reportedAt: START},
    ],
    foreignIds: ({client, soreReportId}) => ({
      id: soreReportId,
      clientId: client.clientId,
    }),
  },
  'POST /take-backs': {
    request: ({client, teammate}) => [
      '/take-backs',
      {clientIds: [client.clientId], fromProId: teammate.id},
    ],
    foreignIds: (records) => ({
      ...foreignClientIds(records),
      fromProId: records.otherTeamOwner.id,
    }),
  },
  'POST /templates': {
    request: ({programme}) => ['/templates', programme],
    foreignIds: foreignItem,
    ignoredFields: WORKOUT_KEYS,
  },
  'POST /templates/{id}/apply': {
    request: ({client, template}) => [
      `/templates/${template.id}/apply`,
      {clientIds: [client.clientId], startDate: MONDAY},
    ],
    foreignIds: foreignClientIds,
    ignoredFields: ['requestId'],
  },
  'POST /threads/{id}/messages': {
    request: ({client}) => [
      `/threads/${client.threadId}/messages`,
      {clientMsgId: randomUUID(), text: 'Hello'},
    ],
    foreignIds: ({photos, log}) => ({imageUrl: photos.client, logId: log.id}),
    ignoredFields: ['clientMsgId'],
  },
};
