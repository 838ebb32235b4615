import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import fc from 'fast-check';
import {addDays, addTime, dateIn, HOUR} from '../../../domain/dates.js';
import {daysOf} from '../../../domain/schedule.js';
import {loadSchedule} from '../../../server/programmes/scheduleFacts.js';
import {publishScheduled} from '../../../server/programmes/scheduling.js';
import {holds} from '../../support/property.js';
import {
  addExercise,
  addProgramme,
  editOf,
  logOf,
} from '../../support/records.js';
import {START, startServer} from '../../support/server.js';

const server = await startServer();
after(server.stop);

test('history says who saved each version and what it changed, a page at a time', async () => {
  const pro = await server.addPro();
  let programme = await addProgramme(pro, await server.addClient(pro));
  for (let sets = 4; sets <= 14; sets++) {
    programme = await pro.put(
      `/programmes/${programme.id}`,
      editOf(programme, {sets}, {publish: false}),
    );
  }
  const first = await pro.get(`/programmes/${programme.id}/versions`);
  const second = await pro.get(
    `/programmes/${programme.id}/versions?cursor=${first.nextCursor}`,
  );
  const {
    savedByName,
    version,
    changes: [
      {
        name,
        spans: [span],
      },
    ],
  } = first.items.at(-1);
  assert.deepEqual(
    [savedByName, version, name, span.before.sets, span.after.sets],
    ['Maya Chen', 3, 'Step-up', 4, 5],
  );
  assert.deepEqual(
    second.items.map((entry) => [entry.version, entry.publishedAt !== null]),
    [
      [2, false],
      [1, true],
    ],
  );
});

const save = fc.record({
  which: fc.nat(2),
  startsIn: fc.integer({min: -12, max: 6}),
  weeks: fc.integer({min: 1, max: 4}),
  weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], {minLength: 2}),
  sets: fc.integer({min: 1, max: 5}),
  publish: fc.constantFrom(true, true, false, 'onStart'),
});
const visits = fc.array(
  fc.record({
    hoursLater: fc.nat(120),
    saves: fc.uniqueArray(save, {minLength: 1, selector: ({which}) => which}),
  }),
  {minLength: 3, maxLength: 7},
);
const zones = fc.constantFrom('UTC', 'Pacific/Auckland', 'America/Los_Angeles');

async function playVisits(history, tz) {
  server.clock.moveTo(START);
  const pro = await server.addPro();
  const client = await server.addClient(pro, {tz});
  const exercise = await addExercise(pro);
  const today = () => dateIn(server.clock.now(), tz);
  const programmes = [];
  const targetsByLog = new Map();
  const pastDays = new Map();

  async function applySave({which, startsIn, weekdays, sets, ...fields}) {
    const earlier = programmes[which];
    const items = [
      {
        exerciseId: exercise.id,
        sets,
        targetReps: 8,
        steps: [{fromWeek: 2, targetReps: 12}],
      },
    ];
    const body = {
      ...fields,
      clientId: client.clientId,
      title: 'Knee',
      startDate: addDays(today(), startsIn),
      workouts: weekdays.map((weekday) => ({name: 'Knee', weekday, items})),
      baseVersion: earlier?.version,
    };
    programmes[which] = await (earlier
      ? pro.put(`/programmes/${earlier.id}`, body)
      : pro.post('/programmes', body));
  }

  async function checkPastDays() {
    const schedule = await loadSchedule(
      server.services,
      client.clientId,
      '2027-01-01',
    );
    const days = daysOf(schedule, '2027-02-01', today());
    for (const {date, publication, due} of days.slice(0, -1)) {
      const seen = publication && [
        publication.programmeId,
        publication.version,
        due.map(({workoutId}) => workoutId),
      ];
      if (pastDays.get(date)) assert.deepEqual(seen, pastDays.get(date));
      pastDays.set(date, seen);
    }
    return days.findLast(({publication, due}) => publication && due.length > 0);
  }

  for (const {hoursLater, saves} of history) {
    server.clock.moveTo(addTime(server.clock.now(), hoursLater * HOUR));
    await checkPastDays();
    await pro.patch(`/exercises/${exercise.id}`, {
      name: `Step-up ${hoursLater}`,
    });
    await Promise.all([
      publishScheduled(server.services),
      ...saves.map(applySave),
    ]);

    const lastDue = await checkPastDays();
    const {items} = await pro.get(`/programmes?clientId=${client.clientId}`);
    assert.ok(items.filter(({status}) => status === 'published').length <= 1);
    for (const [id, targets] of targetsByLog)
      assert.deepEqual((await pro.get(`/logs/${id}`)).targets, targets);

    if (!lastDue) continue;
    const {programmeId, version} = lastDue.publication;
    const {id} = await client.post(
      '/logs',
      logOf(
        await client.get(`/programmes/${programmeId}?version=${version}`),
        lastDue.date,
      ),
    );
    targetsByLog.set(id, (await pro.get(`/logs/${id}`)).targets);
  }
}

test('no sequence of saves changes an old log’s targets or a past day’s schedule, or leaves two published', () =>
  holds(fc.asyncProperty(visits, zones, playVisits), 20));
