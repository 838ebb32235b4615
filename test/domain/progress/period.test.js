import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  findWeekCountIncluding,
  getPeriodStart,
  selectPeriod,
} from '../../../domain/progress/period.js';

const SUNDAY = '2027-03-28';

test('a period starts on a Monday and includes the current week', () => {
  assert.equal(getPeriodStart(SUNDAY, 4), '2027-03-01');
  assert.equal(getPeriodStart('2027-03-29', 4), '2027-03-08');
});

test('findWeekCountIncluding returns the shortest period that has the date', () => {
  assert.equal(findWeekCountIncluding('2027-03-01', SUNDAY), 4);
  assert.equal(findWeekCountIncluding('2027-02-28', SUNDAY), 12);
  assert.equal(findWeekCountIncluding('2020-01-01', SUNDAY), undefined);
});

test('selectPeriod keeps only the exercise totals of logs in the period', () => {
  const progress = {
    to: SUNDAY,
    weeks: [],
    versionChanges: [],
    stageChanges: [],
    logs: [
      {id: 'before', date: '2027-02-28'},
      {id: 'inside', date: '2027-03-01'},
    ],
    exercises: [
      {name: 'Heel slide', totals: [{logIndex: 0, reps: 20}]},
      {
        name: 'Step-up',
        totals: [
          {logIndex: 0, reps: 24},
          {logIndex: 1, reps: 30},
        ],
      },
    ],
  };
  assert.deepEqual(selectPeriod(progress, 4).exercises, [
    {name: 'Step-up', points: [{id: 'inside', date: '2027-03-01', reps: 30}]},
  ]);
});
