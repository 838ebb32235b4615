import {randomUUID} from 'node:crypto';
import {changeRecord} from '../clients/records.js';
import {conflict} from '../errors.js';
import {getOwnNote} from './queries.js';

const insertVersion = ({db, clock}, noteId, version, text) =>
  db
    .insertInto('noteVersions')
    .values({noteId, version, text, savedAt: clock.now()})
    .execute();

/** Appends a version, unless `text` is unchanged. */
export const editNote = (outer, pro, clientId, {id, text}) =>
  changeRecord(outer, clientId, async (services) => {
    const note = await getOwnNote(services, pro, clientId, id);
    if (note.text === text) return note;
    await insertVersion(services, id, note.version + 1, text);
    return getOwnNote(services, pro, clientId, id);
  });

/** A retry with an existing `id` is treated as an edit of that note. */
export const createNote = (outer, pro, clientId, {id = randomUUID(), text}) =>
  changeRecord(outer, clientId, async (services) => {
    const {db, clock} = services;
    const inserted = await db
      .insertInto('notes')
      .values({
        id,
        clientId,
        authorId: pro.id,
        teamId: pro.teamId,
        createdAt: clock.now(),
      })
      .onConflict((row) => row.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!inserted) return editNote(services, pro, clientId, {id, text});
    await insertVersion(services, id, 1, text);
    return getOwnNote(services, pro, clientId, id);
  });

/** Assigns a note that has no team to its author's current team. */
export const shareNote = (outer, pro, clientId, noteId) =>
  changeRecord(outer, clientId, async (services) => {
    const note = await getOwnNote(services, pro, clientId, noteId);
    if (pro.teamId === null)
      throw conflict('no_team', 'Join a team to share notes with it.');
    if (note.teamId !== null && note.teamId !== pro.teamId)
      throw conflict(
        'other_team',
        'This note stays with the team it was written in.',
      );
    await services.db
      .updateTable('notes')
      .set({teamId: pro.teamId})
      .where('id', '=', noteId)
      .execute();
    return {...note, teamId: pro.teamId};
  });

/** Like shareNote, for every private note of `pro` on `clientIds`, which the caller has locked. */
export const sharePrivateNotes = ({db}, pro, clientIds) =>
  db
    .updateTable('notes')
    .set({teamId: pro.teamId})
    .where('authorId', '=', pro.id)
    .where('clientId', 'in', clientIds)
    .where('teamId', 'is', null)
    .execute();
