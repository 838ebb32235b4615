import sumBy from 'lodash/sumBy.js';
import {targetsOn} from '../logs/targets.js';
import {nearestWeek, publicationOn, workoutsOn} from '../schedule.js';
import {versionIn} from './versions.js';

const SECONDS = {rep: 4, rest: 30, changeOver: 45};

/** What one version asks of a workout on a date, or null if the plan doesn't hold it. */
function prescriptionIn(plan, publication, workoutId, dueDate) {
  const version = publication && versionIn(plan, publication);
  const workout = version?.workouts.find(({id}) => id === workoutId);
  if (!workout) return null;
  return {
    programmeId: version.programmeId,
    programmeVersion: version.version,
    programmeTitle: version.title,
    authorName: version.authorName,
    week: nearestWeek(version, dueDate),
    workoutId,
    groupId: workout.groupId,
    workoutName: workout.name,
    dueDate,
    scheduled: workoutsOn(version, dueDate).includes(workout),
    targets: targetsOn(version, workout, dueDate),
  };
}

/** The publication that a workout done on this date follows. */
export const publicationFor = ({publications}, date) =>
  publicationOn(publications, date) ?? publications.at(-1);

export const prescriptionOn = (plan, workoutId, dueDate) =>
  prescriptionIn(plan, publicationFor(plan, dueDate), workoutId, dueDate);

/** Whether a later publication now covers the date that this prescription was made for. */
export function isSuperseded(plan, {programmeId, programmeVersion, dueDate}) {
  const publication = publicationFor(plan, dueDate);
  return (
    publication !== undefined &&
    (publication.programmeId !== programmeId ||
      publication.version !== programmeVersion)
  );
}

export const prescriptionOfLog = (
  plan,
  {programmeId, programmeVersion, workoutId, dueDate},
) =>
  prescriptionIn(
    plan,
    {programmeId, version: programmeVersion},
    workoutId,
    dueDate,
  );

export const exercisesOf = ({exercises}, targets) =>
  exercises.filter(({id}) => targets.some(({exerciseId}) => exerciseId === id));

function secondsFor({
  sets,
  targetReps,
  targetSeconds,
  holdSeconds,
  restSeconds,
  side,
}) {
  const work = targetSeconds ?? targetReps * (SECONDS.rep + (holdSeconds ?? 0));
  const sides = side === 'each' ? 2 : 1;
  return (
    sets * sides * work +
    (sets - 1) * (restSeconds ?? SECONDS.rest) +
    SECONDS.changeOver
  );
}

/** To the next 5 minutes. Null with a distance in it, as people's paces differ too much. */
export function minutesFor(targets) {
  if (
    targets.some(
      (item) => item.targetSeconds == null && item.targetReps == null,
    )
  )
    return null;
  return 5 * Math.ceil(sumBy(targets, secondsFor) / 300);
}

/** What to keep for offline use. Pictures are small, so they come before any video. */
export function mediaToKeep({exercises}) {
  const urlsOf = (type) =>
    exercises
      .filter(({mediaType}) => mediaType === type)
      .map(({mediaUrl}) => mediaUrl);
  return [...urlsOf('image'), ...urlsOf('video')];
}
