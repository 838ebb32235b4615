import {shownName} from '../accounts/shownName.js';
import {prepared} from '../database/prepared.js';
import {forbidden} from '../errors.js';

/**
 * SQL condition: the `notes` row aliased `n` is visible to the care-team member
 * whose id is the SQL expression `proId`.
 */
export const isNoteVisibleTo = (proId) =>
  `(n.author_id = ${proId} or n.team_id = (select team_id from users where id = ${proId}))`;

const selectNotes = (condition) =>
  prepared(`
    select n.id, client_id, author_id, ${shownName('author_id')} as author_name,
      team_id, created_at,
      (select json_agg(json_build_object(
          'version', version, 'text', text, 'savedAt', iso(saved_at)) order by version desc)
        from note_versions where note_id = n.id) as versions
    from notes n where ${condition} order by created_at desc`);

const findVisibleNotes = selectNotes(
  `client_id = $1 and ${isNoteVisibleTo('$2')}`,
);
const findOwnNote = selectNotes(
  'client_id = $1 and author_id = $2 and n.id = $3',
);

const toNote = ({versions: [latest, ...earlierVersions], ...row}) => ({
  ...row,
  ...latest,
  earlierVersions,
});

export const listNotes = async ({db}, pro, clientId) =>
  (await findVisibleNotes(db, clientId, pro.id)).map(toNote);

/** Throws 403 unless `pro` wrote `noteId` on this client's record. */
export async function getOwnNote({db}, pro, clientId, noteId) {
  const [row] = await findOwnNote(db, clientId, pro.id, noteId);
  if (!row) throw forbidden();
  return toNote(row);
}
