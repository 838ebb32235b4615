// Why a client needs their professional now.
//
// The facts are a schedule (see schedule.js) that reaches back to `lastDoneOn`, and:
//   now, today, tz, status, joinedAt
//   lastDoneOn     the latest date whose workout was logged
//   lastLogs       the last three, newest first: {completedAt, pain}
//   openFlag       the newest unopened pain flag: {logId, pain, at, …}
//   soreReport     the newest "Too sore today": {pain, comment, at}
//   publishedAt    when the last publication was made; a scheduled one has its own `scheduledAt`
//   hasNextPhase   whether a programme waits for its start date
//   awaitingReplySince, lastClientMessageAt, lastProMessageAt
//   lastCheckInAt, previousCheckInAt   the last two check-ins that rules sent
//   dismissed      by type, the occasion that was last dismissed
//
// A reason's `occasion` changes when there is news, which undoes a dismissal.
import {
  addDays,
  dateIn,
  DAY,
  daysBetween,
  earliestOf,
  latestOf,
  timeBetween,
} from '../dates.js';
import {isHighPain} from '../pain.js';
import {breakOn, daysOf, lastDayOf, weekOn, weekStart} from '../schedule.js';

const PAIN_RISE = 3;
const MISSED_DAYS = 3;
const NOTICE_DAYS = 7;

export const TREND_LOGS = 3;

const isAfter = (instant, other) => instant != null && instant > other;

export const lastActivityOf = ({lastLogs, soreReport, lastClientMessageAt}) =>
  latestOf(lastLogs[0]?.completedAt, soreReport?.at, lastClientMessageAt);

function tooSore({soreReport, lastProMessageAt}) {
  if (!soreReport || isAfter(lastProMessageAt, soreReport.at)) return null;
  return {occasion: soreReport.at, ...soreReport};
}

function painRising({lastLogs, publications, publishedAt}) {
  if (lastLogs.length < TREND_LOGS) return null;
  const [{pain, completedAt}] = lastLogs;
  const painBefore = lastLogs.at(-1).pain;
  const adjustedAt = publications.at(-1)?.scheduledAt ?? publishedAt;
  if (pain - painBefore < PAIN_RISE || isAfter(adjustedAt, completedAt))
    return null;
  return {occasion: completedAt, pain, painBefore};
}

function doseRising({publications, lastLogs, now, today}) {
  const programme = publications.at(-1);
  const painful = lastLogs.find(({pain}) => isHighPain(pain));
  if (!programme || !painful) return null;
  if (timeBetween(painful.completedAt, now) > NOTICE_DAYS * DAY) return null;
  const nextWeek = weekOn(programme, today) + 1;
  if (!programme.risingWeeks.includes(nextWeek)) return null;
  const date = weekStart(programme, nextWeek);
  return {occasion: `${date} ${painful.completedAt}`, date, pain: painful.pain};
}

function missedDates(facts) {
  const {publications, lastDoneOn, joinedAt, today, tz} = facts;
  if (lastDoneOn && daysBetween(lastDoneOn, today) <= MISSED_DAYS) return [];
  if (publications.length === 0) return [];
  const from = latestOf(
    dateIn(joinedAt, tz),
    lastDoneOn && addDays(lastDoneOn, 1),
  );
  const to = earliestOf(
    addDays(today, -1),
    latestOf(...publications.map(lastDayOf)),
  );
  return daysOf(facts, from, to)
    .filter(({due}) => due.length > 0)
    .map(({date}) => date);
}

function missedDays(facts) {
  const dates = missedDates(facts);
  const count = dates.length;
  if (count < MISSED_DAYS) return null;
  // Every third miss is news, also to someone who wrote after the last three.
  const occasion = dates[count - (count % MISSED_DAYS) - 1];
  const {lastProMessageAt, tz} = facts;
  if (lastProMessageAt && dateIn(lastProMessageAt, tz) > occasion) return null;
  return {occasion, count, date: dates[0]};
}

function unanswered({awaitingReplySince, lastClientMessageAt, dismissed, now}) {
  if (!awaitingReplySince) return null;
  // After a message that needed no answer, the wait starts again with the next.
  const at =
    dismissed.unanswered >= awaitingReplySince
      ? lastClientMessageAt
      : awaitingReplySince;
  return timeBetween(at, now) >= DAY
    ? {occasion: lastClientMessageAt, at}
    : null;
}

function checkInsUnanswered(facts) {
  const {lastCheckInAt: at, previousCheckInAt, lastProMessageAt} = facts;
  if (!previousCheckInAt || isAfter(lastProMessageAt, at)) return null;
  return isAfter(lastActivityOf(facts), previousCheckInAt)
    ? null
    : {occasion: at, at};
}

function programmeEnding({publications, hasNextPhase, today}) {
  if (publications.length === 0 || hasNextPhase) return null;
  const date = lastDayOf(publications.at(-1));
  const daysLeft = daysBetween(today, date);
  return daysLeft >= 0 && daysLeft <= NOTICE_DAYS
    ? {occasion: date, date}
    : null;
}

function noProgramme({publications, hasNextPhase, today}) {
  if (hasNextPhase) return null;
  if (publications.length === 0) return {occasion: 'none'};
  const date = lastDayOf(publications.at(-1));
  return date < today ? {occasion: date, date} : null;
}

// Most urgent first. Those about training wait while the client is paused.
const REASONS = [
  {type: 'too_sore', find: tooSore},
  {type: 'dose_rising', find: doseRising, aboutTraining: true},
  {type: 'pain_rising', find: painRising},
  {type: 'unanswered', find: unanswered},
  {type: 'check_ins_unanswered', find: checkInsUnanswered, aboutTraining: true},
  {type: 'missed_days', find: missedDays, aboutTraining: true},
  {type: 'programme_ending', find: programmeEnding, aboutTraining: true},
  {type: 'no_programme', find: noProgramme, aboutTraining: true},
];

export const DISMISSIBLE_TYPES = REASONS.map(({type}) => type);

export const ATTENTION_TYPES = ['pain_flag', ...DISMISSIBLE_TYPES];

/** Each reason as {type, occasion, …its details}, most urgent first. */
export function attentionReasons(facts) {
  const {openFlag, status, breaks, today, dismissed} = facts;
  const reasons = openFlag
    ? [{type: 'pain_flag', occasion: openFlag.logId, ...openFlag}]
    : [];
  if (status !== 'active') return reasons;
  const isPaused = breakOn(breaks, today) !== null;
  for (const {type, find, aboutTraining} of REASONS) {
    const reason = isPaused && aboutTraining ? null : find(facts);
    if (reason && reason.occasion !== dismissed[type])
      reasons.push({type, ...reason});
  }
  return reasons;
}
