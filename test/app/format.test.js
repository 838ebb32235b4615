import assert from 'node:assert/strict';
import {test} from 'node:test';
import texts from '../../src/assets/texts/index.js';
import {createFormat} from '../../src/utils/format.js';

const formatFor = (settings) =>
  createFormat({
    t: texts.t,
    locale: {languageTag: 'en-GB', uses24HourClock: true},
    units: 'kg',
    tz: 'Europe/London',
    now: '2027-01-18T12:00:00.000Z',
    ...settings,
  });

test('a date is the same day in every zone', () => {
  for (const tz of ['America/Los_Angeles', 'Pacific/Kiritimati']) {
    assert.match(
      formatFor({tz}).date('2027-03-01', 'long'),
      /^Monday,? 1 March$/,
    );
  }
});

test('a date in another year says which', () => {
  assert.equal(formatFor().date('2026-12-14', 'short'), '14 Dec 2026');
});

test('an instant is shown in the zone asked for', () => {
  const instant = '2027-01-17T19:25:00.000Z';
  assert.equal(formatFor({tz: 'Asia/Kolkata'}).dayTime(instant), 'Today 00:55');
  assert.equal(formatFor().dayTime(instant), 'Yesterday 19:25');
});

test('the past is told as people tell it', () => {
  const told = {
    '2027-01-18T12:00:30Z': 'Just now',
    '2027-01-18T11:59:00Z': '1 minute ago',
    '2027-01-18T09:30:00Z': '2 hours ago',
    '2027-01-17T23:00:00Z': 'Yesterday',
    '2027-01-12T08:00:00Z': '6 days ago',
    '2026-11-02T08:00:00Z': '2 Nov 2026',
  };
  assert.deepEqual(Object.keys(told).map(formatFor().ago), Object.values(told));
});

test('times, numbers and loads follow the device and the user’s unit', () => {
  const american = formatFor({
    locale: {languageTag: 'en-US', uses24HourClock: false},
    units: 'lb',
  });
  assert.match(american.time('18:30'), /^6:30\sPM$/);
  assert.equal(american.load(11.3398), '25 lb');
  assert.equal(
    formatFor({locale: {languageTag: 'de-DE'}}).load(65.5),
    '65,5 kg',
  );
});

test('zero is a value, and nothing is a dash', () => {
  const {percent, load} = formatFor();
  assert.deepEqual([percent(0), load(0), percent(null)], ['0%', '0 kg', '—']);
});

test('in mid-sentence only names keep their capital', () => {
  const days = ['2027-01-19', '2027-01-22'].map((date) =>
    formatFor().day(date, {midSentence: true}),
  );
  assert.deepEqual(days, ['tomorrow', 'Friday']);
});
