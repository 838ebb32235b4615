import {shownName} from '../accounts/shownName.js';
import {pageOf} from '../answers.js';
import {prepared} from '../database/prepared.js';

const PAGE_SIZE = 100;

const findEntries = prepared(`
  select h.id, area, action, at, ${shownName('pro_id')} as pro_name
  from access_history h where client_id = $1 and h.id < $2
  order by h.id desc limit ${PAGE_SIZE + 1}`);

export async function listAccess(
  {db},
  clientId,
  cursor = Number.MAX_SAFE_INTEGER,
) {
  const entries = await findEntries(db, clientId, cursor);
  return pageOf(entries, PAGE_SIZE, ({id}) => id);
}
