// Foreign keys remove whatever belongs to a user or a client, and clear their
// name from what stays. This file does only what a foreign key can't.
import {ERASURE_DAYS} from '../../domain/accounts/rules.js';
import {addTime, DAY} from '../../domain/dates.js';
import {prepared} from '../database/prepared.js';
import {inTransaction} from '../database/transaction.js';
import {cancelQueuedEmails} from '../mail/send.js';
import {recordErasedSessions} from './erasedSessions.js';

const KEYED_BY_EMAIL = ['emailCodes', 'signups', 'teamInvites'];

// A record created after replaced_at may be for the address's next owner.
const deleteRecordsOfPreviousEmails = prepared(`
  delete from clients using previous_emails previous
  where previous.user_id = $1 and clients.user_id is null
    and clients.email = previous.email and clients.created_at <= previous.replaced_at`);

const deleteAbandonedRecords = prepared(`
  delete from clients
  where user_id is null and archived_at <= $1
    and not exists (select from care_team where client_id = clients.id)`);

const deleteAbandonedExercises = prepared(`
  delete from exercises
  where owner_pro_id is null
    and not exists (select from programme_exercises where exercise_id = exercises.id)
    and not exists (select from template_exercises where exercise_id = exercises.id)`);

const deleteUnreadableNotes = prepared(
  'delete from notes where author_id is null and team_id is null',
);

async function eraseUser(services, {id, email, role}) {
  const {db} = services;
  if (role === 'pro') {
    await db
      .updateTable('messages')
      .set({text: '', imageUrl: null, clientMsgId: null, logId: null})
      .where('senderId', '=', id)
      .execute();
  }
  // By address, to take in records from invites that they never accepted.
  await db.deleteFrom('clients').where('email', '=', email).execute();
  await deleteRecordsOfPreviousEmails(db, id);
  await recordErasedSessions(db, id);
  await db.deleteFrom('users').where('id', '=', id).execute();
  for (const table of KEYED_BY_EMAIL)
    await db.deleteFrom(table).where('email', '=', email).execute();
  await cancelQueuedEmails(services, id);
}

/** Erases everyone whose time is up. Their files go in the media step that follows. */
export async function eraseLeavers(services) {
  const {db, clock, log} = services;
  const askedBy = addTime(clock.now(), -ERASURE_DAYS * DAY);
  const leavers = await db
    .selectFrom('users')
    .select(['id', 'email', 'role'])
    .where('deletionRequestedAt', '<=', askedBy)
    .execute();
  for (const user of leavers) {
    // One who fails is tried again at the next run, and holds up nobody else.
    await inTransaction(services, (inside) => eraseUser(inside, user)).catch(
      (err) => log.error({err, userId: user.id}, 'An erasure failed'),
    );
  }
  await deleteAbandonedRecords(db, askedBy);
  await deleteAbandonedExercises(db);
  await deleteUnreadableNotes(db);
}
