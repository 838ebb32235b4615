import assert from 'node:assert/strict';
import {test} from 'node:test';
import {offersCorrection} from '../../../domain/logs/corrections.js';
import {markOf, todayIn, weekIn, weeksIn} from '../../../domain/today/days.js';
import {lastTimeOf, painfulLog} from '../../../domain/today/plan.js';
import {recentUpdates} from '../../../domain/today/versions.js';

const publication = (fields) => ({
  programmeId: 'knee',
  version: 1,
  publishedOn: '2027-02-20',
  startDate: '2027-03-01',
  weeks: 2,
  workouts: [1, 2, 4, 4, 6].map((weekday, id) => ({
    id,
    name: 'Strength',
    weekday,
    weekNumbers: [],
  })),
  ...fields,
});
const planOf = (fields) => ({
  client: {status: 'active'},
  since: '2027-02-01',
  publications: [publication()],
  breaks: [],
  logs: [],
  ...fields,
});

test('each kind of day is told apart, with what comes next', () => {
  const plan = planOf({breaks: [{from: '2027-03-08', to: '2027-03-09'}]});
  const read = (date) => {
    const {kind, next} = todayIn(plan, date);
    return [kind, next?.date];
  };
  assert.deepEqual(read('2027-02-25'), ['waiting', '2027-03-01']);
  assert.deepEqual(read('2027-03-01'), ['training', '2027-03-02']);
  assert.deepEqual(read('2027-03-07'), ['rest', '2027-03-11']);
  assert.deepEqual(read('2027-03-08'), ['paused', '2027-03-11']);
  assert.deepEqual(read('2027-03-14'), ['rest', undefined]);
  assert.deepEqual(read('2027-03-15'), ['finished', undefined]);
  assert.equal(todayIn(planOf({publications: []}), '2027-03-01').kind, 'none');
  assert.equal(
    todayIn(planOf({client: {status: 'archived'}}), '2027-03-01').kind,
    'archived',
  );
});

test('a week marks what was done, missed, begun and is still to come', () => {
  const logs = [
    {workoutId: 0, dueDate: '2027-03-01'},
    {workoutId: 2, dueDate: '2027-03-04', syncState: 'pending'},
  ];
  const marks = (today) =>
    weekIn(planOf({logs}), 1).map((day) => markOf(day, today));
  assert.deepEqual(marks('2027-03-04'), [
    'done',
    'missed',
    'rest',
    'partial',
    'rest',
    'ahead',
    'rest',
  ]);
  assert.equal(marks('2027-03-02')[1], 'todo');
});

test('weeks reach back only as far as an earlier programme did', () => {
  assert.deepEqual(weeksIn(planOf(), '2027-02-22'), {
    first: 1,
    last: 2,
    nearest: 1,
  });
  const next = publication({
    programmeId: 'run',
    publishedOn: '2027-03-15',
    startDate: '2027-03-15',
  });
  const plan = planOf({publications: [publication(), next]});
  assert.deepEqual(weeksIn(plan, '2027-05-01'), {
    first: -1,
    last: 2,
    nearest: 2,
  });
});

test('a day’s updates read as one, for seven days', () => {
  const publications = ['02-20', '02-21', '03-02', '03-04', '03-04'].map(
    (day, index) =>
      publication({version: index + 1, publishedOn: `2027-${day}`}),
  );
  const pairsOn = (today) =>
    recentUpdates(publications, today).map(({before, after}) => [
      before.version,
      after.version,
    ]);
  assert.deepEqual(pairsOn('2027-03-08'), [
    [3, 5],
    [2, 3],
  ]);
  assert.deepEqual(pairsOn('2027-03-11'), []);
});

test('last time follows an exercise that has moved, and tells apart one held twice', () => {
  const entry = (order, reps) => ({
    exerciseId: 'squat',
    order,
    setIndex: 0,
    reps,
  });
  const plan = {recentLogs: [{entries: [entry(0, 12), entry(3, 5)]}]};
  const [moved, heavy] = [1, 3].map((order) => ({exerciseId: 'squat', order}));
  assert.deepEqual(lastTimeOf(plan, moved, [moved]), [entry(0, 12)]);
  assert.deepEqual(lastTimeOf(plan, heavy, [moved, heavy]), [entry(3, 5)]);
});

test('high pain stays on Today until a day after the care team was told', () => {
  const log = {
    pain: 8,
    completedAt: '2027-03-01T09:00:00Z',
    syncState: 'pending',
  };
  const told = {
    ...log,
    syncState: 'synced',
    flag: {raisedAt: '2027-03-05T09:00:00Z'},
  };
  assert.equal(painfulLog({recentLogs: [log]}, '2027-03-05T08:00:00Z'), log);
  assert.equal(painfulLog({recentLogs: [told]}, '2027-03-06T08:00:00Z'), told);
  assert.equal(
    painfulLog({recentLogs: [told]}, '2027-03-06T10:00:00Z'),
    undefined,
  );
});

test('a correction is offered for seven days', () => {
  const log = {inClinic: false, completedAt: '2027-03-01T09:00:00Z'};
  assert.ok(offersCorrection({role: 'client'}, log, '2027-03-08T09:00:00Z'));
  assert.ok(!offersCorrection({role: 'client'}, log, '2027-03-08T09:01:00Z'));
});
