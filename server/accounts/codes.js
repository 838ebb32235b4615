import {randomBytes, randomInt, scrypt} from 'node:crypto';
import {promisify} from 'node:util';
import {CODE} from '../../domain/accounts/rules.js';
import {addTime, MINUTE} from '../../domain/dates.js';
import {invalid} from '../errors.js';
import {sendNow} from '../mail/send.js';
import {rateLimit} from '../rateLimits.js';
import {codeEmail} from './emails.js';

const requests = rateLimit({
  name: 'codes',
  points: CODE.requestsAnHour,
  seconds: 3600,
  message: `One address can be sent ${CODE.requestsAnHour} codes an hour.`,
});

// The hourly limits alone allow 1,200 guesses a day, a 35% chance of success in a year.
const failureLimit = rateLimit({
  name: 'code-failures',
  points: CODE.failuresPerDay,
  seconds: 24 * 3600,
  message: `The limit is ${CODE.failuresPerDay} wrong codes a day.`,
});

const PROBLEMS = {
  code_wrong: 'That code isn’t right. Check the newest email from Stepwell.',
  code_expired: 'That code has expired or has been used. Ask for a new one.',
  code_locked: `A code allows ${CODE.tries} tries. Ask for a new one.`,
};

const refuse = (problem) => invalid({code: PROBLEMS[problem]}, problem);

// There are only a million codes, so a quick hash would hide nothing.
const slowHash = (code, salt) => promisify(scrypt)(code, salt, 32);

/** Emails a new code, which replaces any earlier one for that address and purpose. */
export async function sendCode(services, {email, purpose, userId = null}) {
  await requests.spend(services, email);
  const code = String(randomInt(10 ** CODE.digits)).padStart(CODE.digits, '0');
  const salt = randomBytes(16);
  const fresh = {
    userId,
    salt,
    codeHash: await slowHash(code, salt),
    tries: 0,
    expiresAt: addTime(services.clock.now(), CODE.minutes * MINUTE),
  };
  try {
    await sendNow(services, email, codeEmail(purpose, code));
  } catch (error) {
    await requests.refund(services, email);
    throw error;
  }
  // Only now, so that an outage neither voids a code nor gives out free tries.
  await services.db
    .insertInto('emailCodes')
    .values({email, purpose, ...fresh})
    .onConflict((row) => row.columns(['email', 'purpose']).doUpdateSet(fresh))
    .execute();
}

/** Uses up a right code. Call it outside a transaction, so that a wrong try counts. */
export async function spendCode(
  services,
  {email, purpose, code, userId = null},
) {
  const {db, clock} = services;
  const isThisCode = (row) => row.and({email, purpose});
  const sent = await db
    .updateTable('emailCodes')
    .set((row) => ({tries: row('tries', '+', 1)}))
    .where(isThisCode)
    .where('userId', 'is not distinct from', userId)
    .where('expiresAt', '>', clock.now())
    .returning(['salt', 'tries'])
    .executeTakeFirstOrThrow(() => refuse('code_expired'));
  if (sent.tries > CODE.tries) throw refuse('code_locked');

  const limitKey = `${purpose} ${email}`;
  await failureLimit.spend(services, limitKey);
  await db
    .deleteFrom('emailCodes')
    .where(isThisCode)
    .where('codeHash', '=', await slowHash(code, sent.salt))
    .returning('email')
    .executeTakeFirstOrThrow(() =>
      refuse(sent.tries === CODE.tries ? 'code_locked' : 'code_wrong'),
    );
  await failureLimit.refund(services, limitKey);
}
