import {inTransaction} from '../database/transaction.js';
import {conflict, forbidden} from '../errors.js';
import {announceChange} from '../live/announce.js';

/** Starts records, invited and in rehab, each with its thread and its first professional. */
export const createClients = (services, pro, people) =>
  inTransaction(services, async ({db, clock}) => {
    const now = clock.now();
    const clients = await db
      .insertInto('clients')
      .values(
        people.map(({name, email, phone = '', goals = ''}) => ({
          name,
          email,
          phone,
          goals,
          tz: pro.tz,
          createdAt: now,
        })),
      )
      .returningAll()
      .execute();
    await db
      .insertInto('careTeam')
      .values(
        clients.map(({id}) => ({clientId: id, proId: pro.id, addedAt: now})),
      )
      .execute();
    await db
      .insertInto('threads')
      .values(clients.map(({id}) => ({clientId: id})))
      .execute();
    return clients;
  });

export const createClient = async (services, pro, person) =>
  (await createClients(services, pro, [person]))[0];

export const updateClient = ({db}, clientId, {conditionTags, ...fields}) =>
  db
    .updateTable('clients')
    // pg would send a list as a PostgreSQL array.
    .set({...fields, conditionTags: JSON.stringify(conditionTags)})
    .where('id', '=', clientId)
    .execute();

export const attachAccount = (services, clientId, user) =>
  updateClient(services, clientId, {
    userId: user.id,
    tz: user.tz,
    status: 'active',
    joinedAt: services.clock.now(),
  });

/** Locks and returns the client's row. Throws 403 if it has been deleted. */
export const lockRecord = ({db}, clientId) =>
  db
    .selectFrom('clients')
    .selectAll()
    .where('id', '=', clientId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(forbidden);

/** Runs `change(services, client)` with the record locked, then tells open apps. */
export const changeRecord = (outer, clientId, change) =>
  inTransaction(outer, async (services) => {
    const client = await lockRecord(services, clientId);
    const result = await change(services, client);
    await announceChange(services, clientId);
    return result;
  });

/** Only a record without an account: the rest are their clients' to have erased. */
export const deleteRecord = (outer, clientId) =>
  changeRecord(outer, clientId, async (services, {userId, name}) => {
    if (userId) {
      throw conflict(
        'has_joined',
        `${name} has joined, so their record can be archived but not deleted.`,
      );
    }
    // Afterwards there is no care team left to tell.
    await announceChange(services, clientId);
    await services.db
      .deleteFrom('clients')
      .where('id', '=', clientId)
      .execute();
  });
