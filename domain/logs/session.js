// A workout while it is being entered. It is plain JSON, so a device can store it.
//
//   about     the prescription, which no later version changes, or the log to correct
//   position  the exercise on screen; one past the last is the closing questions
//   cameFrom  the position before this one
//   rounds    for each target: {sets: [{reps, seconds, metres, loadKg, done}], reason}
//   feedback  {effort, pain, comment}
//   timer     {kind: 'rest' | 'hold' | 'set', endsAt, setIndex} or null
//   holdCount the hold timers completed in the current set, if any
import {addTime, timeBetween} from '../dates.js';
import {MEASURE_FIELDS} from '../doses.js';
import {entriesFor, isPartial} from './entries.js';
import {setSchema} from './schema.js';
import {setAsPrescribed} from './targets.js';

const valuesOf = ({reps, seconds, metres, loadKg}) => ({
  reps,
  seconds,
  metres,
  loadKg,
});

function roundFor(item, {entries, skips}) {
  const done = entriesFor(item, entries).map((entry) => ({
    ...valuesOf(entry),
    done: true,
  }));
  const left = Array.from({length: item.sets - done.length}, () => ({
    ...setAsPrescribed(item),
    done: false,
  }));
  return {
    sets: [...done, ...left],
    reason: skips.find(({order}) => order === item.order)?.reason ?? null,
  };
}

/** Starts from a prescription or, to correct it, from a log with its targets. */
export const startSession = ({
  entries = [],
  skips = [],
  effort = null,
  pain = null,
  comment = '',
  ...about
}) => ({
  about,
  position: 0,
  rounds: about.targets.map((item) => roundFor(item, {entries, skips})),
  feedback: {effort, pain, comment},
  timer: null,
});

const changeRound = (session, at, change) => ({
  ...session,
  rounds: session.rounds.map((round, index) =>
    index === at ? {...round, ...change(round)} : round,
  ),
});

const changeSets = (session, at, change) =>
  changeRound(session, at, ({sets}) => ({sets: sets.map(change)}));

export const moveTo = (session, position) => ({
  ...session,
  position,
  cameFrom: session.position,
  timer: null,
  holdCount: 0,
});

/** A new load carries on to the sets still to come that had the old one. */
export function enterValue(session, at, setIndex, field, value) {
  const before = session.rounds[at].sets[setIndex][field];
  const follows = (set, index) =>
    field === 'loadKg' &&
    index > setIndex &&
    !set.done &&
    Object.is(set.loadKg, before);
  return changeSets(session, at, (set, index) =>
    index === setIndex || follows(set, index) ? {...set, [field]: value} : set,
  );
}

export const markSet = (session, at, setIndex, done) =>
  changeSets(session, at, (set, index) =>
    index === setIndex ? {...set, done} : set,
  );

const markAllSets = (session, at) =>
  changeSets(session, at, (set) => ({...set, done: true}));

export const markEverything = (session) =>
  session.rounds.reduce((marked, _, at) => markAllSets(marked, at), session);

export const addSet = (session, at) =>
  changeRound(session, at, ({sets}) => ({
    sets: [...sets, {...sets.at(-1), done: false}],
  }));

export const removeLastSet = (session, at) =>
  changeRound(session, at, ({sets}) => ({sets: sets.slice(0, -1)}));

/** Sets that are ticked stay; the reason stands for the rest. */
export const skipExercise = (session, reason) =>
  moveTo(
    changeRound(session, session.position, () => ({reason})),
    session.position + 1,
  );

export const finishExercise = (session) =>
  moveTo(markAllSets(session, session.position), session.position + 1);

export const giveFeedback = (session, feedback) => ({
  ...session,
  feedback: {...session.feedback, ...feedback},
});

// A timer keeps its end, not a count, so it stays right while the screen is locked.
export const startTimer = (session, {seconds, ...timer}, now) => ({
  ...session,
  timer: {...timer, endsAt: addTime(now, seconds * 1000)},
});

export const stopTimer = (session) => ({...session, timer: null});

export const secondsLeft = ({endsAt}, now) =>
  Math.ceil(timeBetween(now, endsAt) / 1000);

/** Ticks a set of the exercise on screen, and starts the rest before the next. */
export function finishSet(session, setIndex, now) {
  const {position, about} = session;
  const ticked = {
    ...stopTimer(markSet(session, position, setIndex, true)),
    holdCount: 0,
  };
  const seconds = about.targets[position].restSeconds;
  return seconds && ticked.rounds[position].sets.some(({done}) => !done)
    ? startTimer(ticked, {kind: 'rest', seconds}, now)
    : ticked;
}

/** The timer that the next set can use, as `startTimer` takes it, or null. */
export function timerOnOffer({about, position, rounds}) {
  const {side, holdSeconds} = about.targets[position];
  const {sets} = rounds[position];
  const setIndex = sets.findIndex(({done}) => !done);
  if (setIndex < 0 || !isValidSet(sets[setIndex])) return null;
  const {seconds} = sets[setIndex];
  // With a second side to do, the end of the timer isn't the end of the set.
  if (seconds)
    return {kind: side === 'each' ? 'hold' : 'set', setIndex, seconds};
  return holdSeconds ? {kind: 'hold', setIndex, seconds: holdSeconds} : null;
}

/** For a timer that reached zero: marks a timed set as done, or counts a hold. */
export function endTimer(session) {
  const {timer, holdCount = 0} = session;
  switch (timer?.kind) {
    case 'set':
      return finishSet(session, timer.setIndex, timer.endsAt);
    case 'hold':
      return {...stopTimer(session), holdCount: holdCount + 1};
    default:
      return stopTimer(session);
  }
}

export const isValidSet = (set) => setSchema.safeParse(set).success;

/** The values to ask for, apart from the load. */
export const amountsOf = (item) =>
  Object.entries(MEASURE_FIELDS)
    .filter(
      ([measure, {target}]) => measure === item.measure || item[target] != null,
    )
    .map(([, {entry}]) => entry);

export function countSets({rounds}) {
  const sets = rounds.flatMap((round) => round.sets);
  return {done: sets.filter(({done}) => done).length, total: sets.length};
}

/** What was done, as a log records it. */
export function outcomeOf({about: {targets}, rounds}) {
  const entries = targets.flatMap(({exerciseId, order}, at) =>
    rounds[at].sets
      .filter(({done}) => done)
      .map((set, setIndex) => ({
        exerciseId,
        order,
        setIndex,
        ...valuesOf(set),
      })),
  );
  const skips = targets.flatMap((item, at) =>
    rounds[at].reason && isPartial(entries, [item])
      ? {order: item.order, reason: rounds[at].reason}
      : [],
  );
  return {entries, skips, partial: isPartial(entries, targets)};
}
