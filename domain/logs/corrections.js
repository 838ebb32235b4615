import {DAY, timeBetween} from '../dates.js';
import {isHighPain} from '../pain.js';

export const CORRECTION_DAYS = 7;

/** Clients correct what they logged, and professionals what was logged in the clinic. */
export const mayCorrect = ({role}, log) => log.inClinic === (role === 'pro');

export const offersCorrection = (user, log, now) =>
  mayCorrect(user, log) &&
  timeBetween(log.completedAt, now) <= CORRECTION_DAYS * DAY;

/** Corrections from two devices may arrive in either order; the last one made stands. */
export const isLatest = (correction, log) =>
  log.correctedAt == null || correction.correctedAt >= log.correctedAt;

export const flagsAgain = (correction, log) =>
  isHighPain(correction.pain) && correction.pain > log.pain;

export const resultOf = ({entries, skips, effort, pain, comment}) => ({
  entries,
  skips,
  effort,
  pain,
  comment,
});
