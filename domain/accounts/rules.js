import {addTime, DAY, MINUTE} from '../dates.js';

export const CODE = {
  digits: 6,
  minutes: 10,
  tries: 5,
  requestsAnHour: 10,
  failuresPerDay: 30,
};

/** How long a sign-in lasts without being used. */
export const IDLE_LIMITS = {client: 90 * DAY, pro: 14 * DAY};

/** How long after proving who they are someone may change how they sign in. */
export const PROOF_LASTS = 15 * MINUTE;

export const ERASURE_DAYS = 28;

export const erasureAt = (deletionRequestedAt) =>
  addTime(deletionRequestedAt, ERASURE_DAYS * DAY);

/** With no domains named, anyone may. */
export const mayBePro = (email, domains) =>
  domains.length === 0 || domains.includes(email.split('@').at(-1));
