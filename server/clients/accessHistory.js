import {MINUTE} from '../../domain/dates.js';
import {shownName} from '../accounts/shownName.js';
import {pageOf} from '../answers.js';
import {prepared} from '../database/prepared.js';

const PAGE_SIZE = 100;

// One visit makes many calls.
const PERIODS = {opened: 15 * MINUTE, changed: MINUTE};

const insertEntries = prepared(`
  insert into access_history (client_id, pro_id, area, action, at, period)
  select id, $2, $3, $4, $5, $6 from clients where id = any($1)
  on conflict do nothing`);

/** For calls that reach several records at once; a route on one record needs nothing. */
export function recordAccess({db, clock}, {clientIds, proId, area, action}) {
  const at = clock.now();
  const period = Math.floor(Date.parse(at) / PERIODS[action]);
  return insertEntries(db, clientIds, proId, area, action, at, period);
}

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
