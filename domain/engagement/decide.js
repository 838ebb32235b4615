// Which messages a client's rules send at an instant. The job and the preview both ask this.
//
// A client is {id, name, tz, stage, status, joinedAt, deletionRequestedAt, leftOutOfRules} and:
//   programme           the published one's {startDate, weeks}, or null
//   breaks              as in a schedule
//   lastLog             {completedAt, pain} or null; also lastLogReceivedAt, hasLoggedProgramme
//   highPains           the last days' high scores, oldest first: {at, workoutName}
//   firings             each rule's latest: {ruleId, type, setting, occasion, firedAt}
// Before `decide`, it also needs lastProMessageAt, lastSoreReportAt and what `withSchedule` adds.
import {addDays, dateIn, datesBetween, earliestOf} from '../dates.js';
import {getFirstName} from '../names.js';
import {breakOn, calendarOf} from '../schedule.js';
import {countInactiveDays} from './history.js';
import {fillTemplate} from './template.js';
import {RULE_TYPES} from './types/index.js';

const MOST_WORKOUTS_NAMED = 3;

/** Whether a rule is meant for this client, given that its owner is on their care team. */
export const isMeantFor = (rule, client) =>
  rule.clientIds === 'all'
    ? rule.stage == null || rule.stage === client.stage
    : rule.clientIds.includes(client.id);

/** Why no rule may write to this client now: {reason, date?}, or null. */
export function silenceOf(client, now) {
  const today = dateIn(now, client.tz);
  if (client.status === 'invited') return {reason: 'invited'};
  if (client.status === 'archived' || client.deletionRequestedAt)
    return {reason: 'archived'};
  if (client.leftOutOfRules) return {reason: 'left_out'};
  if (!client.programme) return {reason: 'no_programme'};
  const pause = breakOn(client.breaks, today);
  if (pause) return {reason: 'paused', date: pause.to};
  const {startDate} = client.programme;
  return startDate > today ? {reason: 'not_started', date: startDate} : null;
}

/** False for most clients at most runs, which spares loading their schedules. */
export const mayGetMessage = (rules, client, now) =>
  !silenceOf(client, now) &&
  rules.some((rule) => RULE_TYPES[rule.type].chanceAt(rule, client, now));

/** The first date of the schedule that these rules read, now or later. */
export const scheduleNeededSince = (rules, client, now) =>
  earliestOf(
    dateIn(now, client.tz),
    ...rules.map((rule) =>
      RULE_TYPES[rule.type].scheduleSince(rule, client, now),
    ),
  );

export const withSchedule = (client, {publications, logs}) => ({
  ...client,
  dayOn: calendarOf({publications, logs, breaks: client.breaks}),
  firstDate: earliestOf(...publications.map(({startDate}) => startDate)),
});

function nextWorkouts(client, now) {
  const today = dateIn(now, client.tz);
  const date = datesBetween(today, addDays(today, 6)).find(
    (each) => client.dayOn(each).due.length > 0,
  );
  return date ? client.dayOn(date).due.map(({name}) => name) : ['your workout'];
}

function inWords(workouts) {
  const names = [...new Set(workouts)].slice(0, MOST_WORKOUTS_NAMED);
  const last = names.pop();
  return names.length > 0 ? `${names.join(', ')} and ${last}` : last;
}

/** What a template's variables stand for, with whatever the rule's type found. */
export const valuesFor = (rule, client, now, {days, workouts}) => ({
  firstName: getFirstName(client.name),
  proName: rule.proName,
  days: days ?? countInactiveDays(client, now),
  workout: inWords(workouts ?? nextWorkouts(client, now)),
});

const byPrecedence = ({rule: a}, {rule: b}) =>
  b.thresholdDays - a.thresholdDays || a.position - b.position;

/** At most one message a type: {rule, occasion, values, text, fired}. All of `fired` count as sent. */
export function decide(rules, client, now) {
  if (silenceOf(client, now)) return [];
  return Object.entries(RULE_TYPES).flatMap(([name, type]) => {
    const fired = rules
      .filter((rule) => rule.type === name)
      .flatMap((rule) => {
        const chance = type.chanceAt(rule, client, now);
        const found = chance && type.confirm(rule, client, now, chance);
        return found ? {rule, ...found} : [];
      })
      .sort(byPrecedence);
    if (fired.length === 0) return [];
    const [{rule, occasion, ...found}] = fired;
    const values = valuesFor(rule, client, now, found);
    return {
      rule,
      occasion,
      values,
      text: fillTemplate(rule.messageTemplate, values),
      fired,
    };
  });
}
