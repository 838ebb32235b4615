// An edit leaves every other group the same object, so these work out only
// what it touched, however large the programme.
import {weakMapMemoize} from '@reduxjs/toolkit';
import {groupChanges, planChanges} from '../../../domain/programmes/changes.js';
import {
  isSameGroup,
  isSamePlan,
  planOf,
} from '../../../domain/programmes/plan.js';

const compare = weakMapMemoize(groupChanges);
const isSame = weakMapMemoize(isSameGroup);

export const planFor = weakMapMemoize(
  (programme) => programme && planOf(programme),
);

export const isUnchanged = (before, after) => isSamePlan(before, after, isSame);

export const changesFrom = (before, after, fromWeek) =>
  planChanges(before, after, {fromWeek, compare});
