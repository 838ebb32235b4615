export const createUser = ({db, clock}, {email, name, role, tz}) =>
  db
    .insertInto('users')
    .values({email, name, role, tz, createdAt: clock.now()})
    .returningAll()
    .executeTakeFirstOrThrow();
