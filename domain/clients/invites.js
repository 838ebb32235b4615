import {DAY, timeBetween} from '../dates.js';
import {z} from '../fields.js';

/** Without 0, O, 1, I, L, 2, Z, 5, S, 8, B, U or V, which are misread for each other. */
export const CODE_ALPHABET = '34679ACDEFGHJKMNPQRTWXY';
export const CODE_LENGTH = 6;

export const INVITE_DAYS = 14;

export const INVALID_INVITE = 'This invite is no longer valid';

/** A code as it was typed or pasted: in any case, with spaces or hyphens. */
export const inviteCode = z
  .string()
  .overwrite((typed) =>
    typed
      .normalize('NFKC')
      .replace(/[^a-z\d]/gi, '')
      .toUpperCase(),
  )
  .length(CODE_LENGTH, `An invite code has ${CODE_LENGTH} letters and digits.`);

/** The address of the join screen, filled in. A token is for email only. */
export const joinLink = (origin, {code, token}) =>
  `${origin}/app/join?code=${code}${token ? `&token=${token}` : ''}`;

export const DETACH_DAYS = 30;

/** After a month the account is an established client's, and theirs to delete. */
export const mayDetach = ({status, joinedAt}, now) =>
  status === 'active' && timeBetween(joinedAt, now) <= DETACH_DAYS * DAY;
