import {conflict} from '../errors.js';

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
