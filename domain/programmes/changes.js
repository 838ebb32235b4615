// What differs between two versions, as plain data in reading order.
//
// A change is {type, subject, workout, …}. `type` is 'added', 'removed' or
// 'changed'; `workout` is {key, name, weekdays}, or null for the programme's
// own details. By subject:
//   a field of the plan or group   before, after
//   'workout', 'order'             nothing more
//   'notes'                        name, before, after
//   'exercise'                     name, spans: [{from, to, before, after}], which
//                                  run from the first changed week to the last,
//                                  and `throughout` if those are all weeks compared
import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';
import {
  GROUP_FIELDS,
  isSameItem,
  originsOf,
  PLAN_FIELDS,
  planOf,
  withKey,
} from './plan.js';
import {targetsIn, weeksFrom} from './weekly.js';

const USUAL_GROUP = {timesADay: 1, weekNumbers: [], items: []};

const fieldChanges = (before, after, fields) =>
  fields
    .filter((field) => !isEqual(before[field], after[field]))
    .map((field) => ({
      type: 'changed',
      subject: field,
      before: before[field],
      after: after[field],
    }));

export const doseIn = (item, week) => ({
  ...targetsIn(item, week),
  side: item.side,
});

/** The runs of weeks in which an item has one dose that the earlier item hadn't. */
export function doseSpans(earlier, item, weeks) {
  const spans = [];
  for (const week of weeks) {
    const before = earlier ? doseIn(earlier, week) : null;
    const after = doseIn(item, week);
    if (isEqual(before, after)) continue;
    const last = spans.at(-1);
    if (last?.to === week - 1 && isEqual(last.after, after)) last.to = week;
    else spans.push({from: week, to: week, before, after});
  }
  return spans;
}

function itemChanges(earlier, item, weeks) {
  if (earlier && isSameItem(earlier, item)) return [];
  const spans = doseSpans(earlier, item, weeks);
  const weekCount = spans.reduce((sum, {from, to}) => sum + to - from + 1, 0);
  const dose = {
    type: earlier ? 'changed' : 'added',
    subject: 'exercise',
    spans,
    throughout: weekCount === weeks.length,
  };
  return [
    ...(spans.length > 0 ? [dose] : []),
    ...(earlier ? fieldChanges(earlier, item, ['notes']) : []),
  ].map((change) => ({...change, name: item.name}));
}

function itemListChanges(before, after, weeks) {
  const origins = originsOf(after, before);
  const kept = before.filter((item) => origins.includes(item));
  const isReordered = origins
    .filter(Boolean)
    .some((item, index) => item !== kept[index]);
  return [
    ...after.flatMap((item, index) => itemChanges(origins[index], item, weeks)),
    ...before
      .filter((item) => !kept.includes(item))
      .map(({name}) => ({type: 'removed', subject: 'exercise', name})),
    ...(isReordered ? [{type: 'changed', subject: 'order'}] : []),
  ];
}

/** The changes to one group over some weeks. A new or removed one has no other side. */
export function groupChanges(before, after, firstWeek, lastWeek) {
  const workout = pick(after ?? before, ['key', 'name', 'weekdays']);
  if (!after) return [{type: 'removed', subject: 'workout', workout}];
  const earlier = before ?? {...after, ...USUAL_GROUP};
  return [
    ...(before ? [] : [{type: 'added', subject: 'workout'}]),
    ...fieldChanges(earlier, after, GROUP_FIELDS),
    ...itemListChanges(
      earlier.items,
      after.items,
      weeksFrom(firstWeek, lastWeek),
    ),
  ].map((change) => ({...change, workout}));
}

/** `compare` lets an editor hand in a `groupChanges` that remembers its answers. */
export function planChanges(
  before,
  after,
  {fromWeek = 1, compare = groupChanges} = {},
) {
  const earlier = before ?? {...after, groups: []};
  const weeks = [Math.max(1, Math.min(fromWeek, after.weeks)), after.weeks];
  return [
    ...fieldChanges(earlier, after, PLAN_FIELDS).map((change) => ({
      ...change,
      workout: null,
    })),
    ...after.groups.flatMap((group) =>
      compare(withKey(earlier.groups, group.key), group, ...weeks),
    ),
    ...earlier.groups
      .filter(({key}) => !withKey(after.groups, key))
      .flatMap((group) => compare(group, undefined, ...weeks)),
  ];
}

/**
 * The changes from one version, {title, startDate, weeks, workouts}, to another.
 * With no `before` everything is new. Doses are compared from `fromWeek` on.
 */
export const changesBetween = (before, after, {fromWeek} = {}) =>
  planChanges(before && planOf(before), planOf(after), {fromWeek});
