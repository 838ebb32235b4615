import {changesBetween} from '../../domain/programmes/changes.js';
import {shownName} from '../accounts/shownName.js';
import {pageOf} from '../answers.js';
import {prepared} from '../database/prepared.js';

const PAGE_SIZE = 10;

const findVersions = prepared(`
  select v.*, ${shownName('v.saved_by')} as saved_by_name,
    (select max(published_at) from publications
      where programme_id = $1 and version = v.version) as published_at,
    (select count(*) from logs
      where client_id = $2 and programme_id = $1 and programme_version = v.version) as log_count
  from programme_versions v
  where v.programme_id = $1 and ($3::integer is null or v.version < $3)
  order by v.version desc limit ${PAGE_SIZE + 1}`);

/** Newest first, each with what it changed from the one before. */
export async function listVersions({db}, client, programmeId, cursor) {
  const rows = await findVersions(db, programmeId, client.id, cursor);
  const {items, nextCursor} = pageOf(rows, PAGE_SIZE, ({version}) => version);
  return {
    items: items.map((row, index) => ({
      ...row,
      changes: rows[index + 1] ? changesBetween(rows[index + 1], row) : [],
    })),
    nextCursor,
  };
}
