// The first thing that the server would refuse in a plan, and where it is:
// {field, message, groupKey, itemKey, week, name}.
import sumBy from 'lodash/sumBy.js';
import {LIMITS} from '../limits.js';
import {
  itemSchema,
  programmeSchema,
  publishProblems,
  workoutSchema,
} from './schema.js';

const detailsSchema = programmeSchema.omit({workouts: true});
const nameSchema = workoutSchema.pick({name: true});

const firstIssue = (schema, value) => schema.safeParse(value).error?.issues[0];

const problemOf = (issue) =>
  issue && {field: issue.path.at(-1), message: issue.message};

function firstOf(list, findProblem) {
  for (const entry of list) {
    const problem = findProblem(entry);
    if (problem) return problem;
  }
}

function itemProblem(item) {
  const issue = firstIssue(itemSchema, item);
  if (!issue) return undefined;
  const week = item.steps[issue.path[1]]?.fromWeek ?? 1;
  return {...problemOf(issue), itemKey: item.key, name: item.name, week};
}

function scheduleProblem(group, weeks, publishing) {
  if (group.weekdays.length === 0) {
    return {
      field: 'weekdays',
      message: `Choose at least one day for “${group.name}”.`,
    };
  }
  const [unready] = Object.entries(publishProblems({weeks, workouts: [group]}));
  if (!publishing || !unready) return undefined;
  return problemOf({path: unready[0].split('.'), message: unready[1]});
}

function groupProblem(group, weeks, publishing) {
  const problem =
    problemOf(firstIssue(nameSchema, group)) ??
    scheduleProblem(group, weeks, publishing) ??
    firstOf(group.items, itemProblem);
  return problem && {...problem, groupKey: group.key};
}

function sizeProblem({groups}) {
  const count = sumBy(
    groups,
    ({weekdays, timesADay}) => weekdays.length * timesADay,
  );
  if (count <= LIMITS.workouts) return undefined;
  return {
    field: 'workouts',
    message: `A programme holds at most ${LIMITS.workouts} workouts, counting each day and time. This one has ${count}.`,
  };
}

export function planProblem(plan, {publishing}) {
  const {weeks, groups} = plan;
  if (publishing && groups.length === 0) {
    return {
      field: 'workouts',
      message: publishProblems({weeks, workouts: []}).workouts,
    };
  }
  return (
    problemOf(firstIssue(detailsSchema, plan)) ??
    firstOf(groups, (group) => groupProblem(group, weeks, publishing)) ??
    sizeProblem(plan)
  );
}

/** A plan's start date and weeks, or the fallback's for one that is half typed. */
export function spanOf(plan, fallback) {
  const sound = (field) =>
    (firstIssue(programmeSchema.shape[field], plan[field]) ? fallback : plan)[
      field
    ];
  return {startDate: sound('startDate'), weeks: sound('weeks')};
}
