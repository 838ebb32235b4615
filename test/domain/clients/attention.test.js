import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {attentionReasons} from '../../../domain/clients/attention.js';
import {addDays, weekdayOf} from '../../../domain/dates.js';
import {holds} from '../../support/property.js';

const today = '2027-03-31';
const day = (daysAgo) => addDays(today, -daysAgo);
const noon = (daysAgo) => `${day(daysAgo)}T12:00:00.000Z`;

const published = (fields) => ({
  publications: [
    {
      publishedOn: day(30),
      startDate: day(30),
      weeks: 12,
      workouts: [],
      risingWeeks: [],
      ...fields,
    },
  ],
});

const onWeekdays = (weekdays) =>
  weekdays.map((weekday) => ({id: `w${weekday}`, weekday, weekNumbers: []}));

const pains = (...newestFirst) => ({
  lastLogs: newestFirst.map((pain, index) => ({
    pain,
    completedAt: noon(index + 1),
  })),
});

const reasonsFor = (facts) =>
  attentionReasons({
    now: noon(0),
    today,
    tz: 'UTC',
    status: 'active',
    joinedAt: noon(30),
    publishedAt: noon(30),
    ...published(),
    breaks: [],
    logs: [],
    lastLogs: [],
    dismissed: {},
    ...facts,
  });

const typesFor = (...facts) =>
  reasonsFor(Object.assign({}, ...facts)).map(({type}) => type);

test('pain is rising when it is up by three over three logs, until the programme is adjusted', () => {
  assert.deepEqual(typesFor(pains(5, 3, 2)), ['pain_rising']);
  assert.deepEqual(typesFor(pains(4, 3, 2)), []);
  assert.deepEqual(typesFor(pains(5, 2)), []);
  assert.deepEqual(typesFor(pains(5, 3, 2), {publishedAt: noon(0)}), []);
});

test('a dose that rises next week matters only after high pain', () => {
  const rising = published({risingWeeks: [6]});
  assert.deepEqual(typesFor(rising, pains(3, 7)), ['dose_rising']);
  assert.deepEqual(typesFor(rising, pains(6, 6)), []);
  assert.deepEqual(typesFor(published({risingWeeks: [5, 7]}), pains(8)), []);
});

test('a programme is ending in its last days, and missing once it is over', () => {
  const endingIn = (days) => published({startDate: day(13 - days), weeks: 2});
  assert.deepEqual(typesFor(endingIn(8)), []);
  assert.deepEqual(typesFor(endingIn(7)), ['programme_ending']);
  assert.deepEqual(typesFor(endingIn(0)), ['programme_ending']);
  assert.deepEqual(typesFor(endingIn(-1)), ['no_programme']);
  assert.deepEqual(typesFor(endingIn(-1), {hasNextPhase: true}), []);
});

test('after a dismissed “thanks”, the next message gets its own day', () => {
  const thanked = {
    awaitingReplySince: noon(5),
    dismissed: {unanswered: noon(5)},
  };
  const wrote = (daysAgo) => ({lastClientMessageAt: noon(daysAgo)});
  assert.deepEqual(typesFor(thanked, wrote(5)), []);
  assert.deepEqual(typesFor(thanked, wrote(0)), []);
  assert.deepEqual(typesFor(thanked, wrote(1)), ['unanswered']);
});

test('dismissed misses come back after three more', () => {
  const daily = published({workouts: onWeekdays([1, 2, 3, 4, 5, 6, 7])});
  const lapsed = {...daily, lastDoneOn: day(4)};
  const [{occasion}] = reasonsFor(lapsed);
  const later = (days) =>
    typesFor(lapsed, {dismissed: {missed_days: occasion}, today: day(-days)});
  assert.deepEqual([later(0), later(2), later(3)], [[], [], ['missed_days']]);
});

const daysAgo = fc.integer({min: 0, max: 35});
const pain = fc.integer({min: 0, max: 10});

const histories = fc.record({
  weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7]),
  weeks: fc.integer({min: 1, max: 8}),
  joined: daysAgo,
  lastDone: fc.option(daysAgo),
  paused: fc.tuple(daysAgo, daysAgo),
  scores: fc.array(pain, {maxLength: 3}),
  wrote: fc.option(daysAgo.map(noon)),
  openFlag: fc.option(fc.constant({logId: 'log-0001', pain: 8})),
});

const factsOf = ({weekdays, weeks, lastDone, paused, wrote, ...history}) => ({
  ...published({workouts: onWeekdays(weekdays), weeks, risingWeeks: [6]}),
  ...pains(...history.scores),
  joinedAt: noon(history.joined),
  lastDoneOn: lastDone === null ? null : day(lastDone),
  breaks: [{from: day(paused[0]), to: day(paused[1])}],
  awaitingReplySince: wrote,
  lastClientMessageAt: wrote,
  openFlag: history.openFlag,
});

test('missed days agree with counting back from yesterday', () =>
  holds(
    fc.property(histories, (history) => {
      const {weekdays, weeks, joined, lastDone, paused} = history;
      const isPaused = (ago) => ago <= paused[0] && ago >= paused[1];
      let missed = 0;
      for (let ago = 1; ago <= joined && ago < (lastDone ?? Infinity); ago++) {
        const inProgramme = ago <= 30 && 30 - ago < weeks * 7;
        const isTrainingDay = weekdays.includes(weekdayOf(day(ago)));
        if (inProgramme && isTrainingDay && !isPaused(ago)) missed++;
      }
      const reason = reasonsFor(factsOf(history)).find(
        ({type}) => type === 'missed_days',
      );
      assert.equal(
        reason?.count,
        missed >= 3 && !isPaused(0) ? missed : undefined,
      );
    }),
    500,
  ));

test('dismissing a reason hides it alone, and never the pain flag', () =>
  holds(
    fc.property(histories, (history) => {
      const facts = factsOf(history);
      const reasons = reasonsFor(facts);
      for (const {type, occasion} of reasons) {
        assert.deepEqual(
          reasonsFor({...facts, dismissed: {[type]: occasion}}),
          reasons.filter((each) => each.type !== type || type === 'pain_flag'),
        );
      }
    }),
  ));

test('a client who isn’t active needs attention only for a pain flag', () =>
  holds(
    fc.property(
      histories,
      fc.constantFrom('invited', 'archived'),
      (history, status) =>
        assert.deepEqual(
          typesFor(factsOf(history), {status}),
          history.openFlag ? ['pain_flag'] : [],
        ),
    ),
  ));
