import {inTransaction} from '../database/transaction.js';

/** Starts a record, invited and in rehab, with its thread and its first professional. */
export const createClient = (services, pro, {name, email}) =>
  inTransaction(services, async ({db, clock}) => {
    const now = clock.now();
    const client = await db
      .insertInto('clients')
      .values({name, email, tz: pro.tz, createdAt: now})
      .returningAll()
      .executeTakeFirstOrThrow();
    await db
      .insertInto('careTeam')
      .values({clientId: client.id, proId: pro.id, addedAt: now})
      .execute();
    await db.insertInto('threads').values({clientId: client.id}).execute();
    return client;
  });

export const attachAccount = ({db, clock}, clientId, user) =>
  db
    .updateTable('clients')
    .set({
      userId: user.id,
      tz: user.tz,
      status: 'active',
      joinedAt: clock.now(),
    })
    .where('id', '=', clientId)
    .execute();
