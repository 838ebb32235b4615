import fc from 'fast-check';
import times from 'lodash/times.js';
import {FAULTS} from './faults.js';

// Repeated in order, so that any ten consecutive items include every variant.
const ITEM_MIX = [
  {sender: 'client', kind: 'log'},
  {sender: 'client', kind: 'message'},
  {sender: 'pro', kind: 'message'},
  {sender: 'client', kind: 'log'},
  {sender: 'client', kind: 'message', hasPhoto: true},
  {sender: 'client', kind: 'message'},
  {sender: 'client', kind: 'log'},
  {sender: 'pro', kind: 'message'},
  {sender: 'client', kind: 'message'},
  {sender: 'client', kind: 'log'},
];

// Consecutive items share a client, so that several wait in one outbox lane.
const BURST_LENGTH = 7;

/** The steps of a run, as `{fault, items}`. Each round has every fault once, in an order set by `seed`. */
export function createSchedule({seed, roundCount, itemCount, clientCount}) {
  const sample = (arbitrary, numRuns) =>
    fc.sample(arbitrary, {seed, numRuns, unbiased: true});

  const faults = sample(
    fc.shuffledSubarray(FAULTS, {minLength: FAULTS.length}),
    roundCount,
  ).flat();
  const recordIndexes = sample(
    fc.nat(clientCount - 1),
    Math.ceil(itemCount / BURST_LENGTH),
  );
  const items = times(itemCount, (index) => ({
    ...ITEM_MIX[index % ITEM_MIX.length],
    recordIndex: recordIndexes[Math.floor(index / BURST_LENGTH)],
  }));
  const getOffset = (stepIndex) =>
    Math.round((stepIndex * itemCount) / faults.length);

  return faults.map((fault, index) => ({
    fault,
    items: items.slice(getOffset(index), getOffset(index + 1)),
  }));
}
