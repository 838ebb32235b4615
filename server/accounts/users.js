import {inTransaction} from '../database/transaction.js';
import {conflict, forbidden} from '../errors.js';

export const createUser = (
  {db, clock},
  {email, name, role, tz, units, clinicName},
) =>
  db
    .insertInto('users')
    .values({email, name, role, tz, units, clinicName, createdAt: clock.now()})
    .onConflict((row) => row.column('email').doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() =>
      conflict(
        'account_exists',
        'This address already has an account. Sign in with it instead.',
      ),
    );

export const findUserByEmail = ({db}, email) =>
  db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();

/**
 * Locks and returns the user, or throws 403 if they have requested deletion. To
 * avoid deadlocks, transactions lock rows in this order: user, team, clients.
 */
export const lockUser = ({db}, userId) =>
  db
    .selectFrom('users')
    .select(['id', 'name', 'email', 'teamId'])
    .where('id', '=', userId)
    .where('deletionRequestedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(forbidden);

/** Runs `work(services)` in a transaction that holds the lock on `user`. */
export const withUserLock = (outer, user, work) =>
  inTransaction(outer, async (services) => {
    await lockUser(services, user.id);
    return work(services);
  });
