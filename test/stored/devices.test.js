// If these fail for a version that isn't released yet, run `npm run fixtures`.
import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {outcomeOf} from '../../domain/logs/session.js';
import {contentOf} from '../../domain/programmes/plan.js';
import {programmeSchema} from '../../domain/programmes/schema.js';
import {prescriptionOn} from '../../domain/today/prescription.js';
import {
  readWork,
  workKeyOf,
} from '../../src/hooks/programmeWork/unsavedWork.js';
import {
  getMessageDraftKey,
  getWorkoutDraftKey,
} from '../../src/store/drafts/keys.js';
import {cutNetwork} from '../app/support/app.js';
import {createDevice} from '../app/support/device.js';
import {disconnectSocket, openApp} from './support/app.js';
import {restoreDevice} from './support/deviceDump.js';
import {listVersions, readFixture} from './support/fixtureFiles.js';

async function openAppOffline(t, version, role) {
  cutNetwork(t);
  const device = disconnectSocket(createDevice({url: 'http://localhost'}));
  await restoreDevice(device, readFixture(version, 'devices')[role]);
  const {store, services, loadQuery, close} = await openApp(device);
  t.after(close);
  const {session, outbox} = store.getState();
  return {user: session.user, outbox, drafts: services.drafts, loadQuery};
}

const findDraft = (drafts, predicate) =>
  drafts.keys().map(drafts.get).find(predicate);

for (const version of listVersions()) {
  describe(`a client’s device of ${version}, offline`, () => {
    const openClientApp = (t) => openAppOffline(t, version, 'client');

    test('is still signed in', async (t) => {
      const {user} = await openClientApp(t);
      assert.equal(user.name, 'Sam Quokka');
    });

    test('has its outbox in order', async (t) => {
      const {outbox} = await openClientApp(t);
      assert.deepEqual(
        outbox.map(({kind}) => kind),
        ['log', 'correction', 'soreReport', 'message'],
      );
    });

    test('opens a workout from the cached programme', async (t) => {
      const {outbox, loadQuery} = await openClientApp(t);
      const {workoutId, dueDate} = outbox[0].payload;
      const plan = await loadQuery('getPlan', {});
      const [item] = prescriptionOn(plan, workoutId, dueDate).targets;
      assert.deepEqual([item.sets, item.targetReps], [3, 10]);
    });

    test('has its cached messages', async (t) => {
      const {user, loadQuery} = await openClientApp(t);
      const {messages} = await loadQuery('getThread', user.threadId);
      assert.ok(messages.some(({text}) => text === 'Zanzibar'));
    });

    test('has its message draft', async (t) => {
      const {user, drafts} = await openClientApp(t);
      assert.equal(
        drafts.get(getMessageDraftKey(user.threadId)).text,
        'Half written',
      );
    });

    test('resumes the workout in progress', async (t) => {
      const {drafts} = await openClientApp(t);
      const {about} = findDraft(drafts, (draft) => draft.about);
      const {entries} = outcomeOf(drafts.get(getWorkoutDraftKey(about)));
      assert.deepEqual(
        entries.map(({reps}) => reps),
        [9],
      );
    });
  });

  describe(`a professional’s device of ${version}, offline`, () => {
    const openProApp = (t) => openAppOffline(t, version, 'pro');

    test('has its cached client list', async (t) => {
      const {loadQuery} = await openProApp(t);
      const clients = await loadQuery('listClients');
      assert.ok(clients.some(({name}) => name === 'Sam Quokka'));
    });

    test('has its unsaved programme, ready to save', async (t) => {
      const {drafts, loadQuery} = await openProApp(t);
      const {id} = findDraft(drafts, (draft) => draft.baseVersion);
      const {clientId} = await loadQuery('getProgramme', {id});
      const key = workKeyOf({clientId, programmeId: id});
      const {plan} = readWork(drafts, key, drafts.get(key));
      const {title, workouts} = programmeSchema.parse(contentOf(plan));
      assert.deepEqual([title, workouts.length], ['Edited offline', 7]);
    });
  });
}
