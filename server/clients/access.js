import memoize from 'lodash/memoize.js';
import {deviceId, recordId} from '../../domain/fields.js';
import {prepared} from '../database/prepared.js';
import {conflict, forbidden} from '../errors.js';

const findVisibleClientVia = memoize((table) =>
  prepared(`
    select c.id, c.user_id, c.name, c.email, c.tz, c.status, c.stage, c.joined_at,
      c.deletion_requested_at, t.id as thread_id
    from clients c
    join threads t on t.client_id = c.id
    where c.id = ${table === 'clients' ? '$1' : `(select client_id from ${table} where id = $1)`}
      and (c.user_id = $2
        or exists (select from care_team where client_id = c.id and pro_id = $2))`),
);

/**
 * The client that `id` names, or that its row in `table` belongs to, provided
 * that the user is that client or on their care team.
 */
export async function requireClient({db}, user, id, table = 'clients') {
  const isId = (table === 'logs' ? deviceId : recordId).safeParse(id).success;
  const [client] = isId
    ? await findVisibleClientVia(table)(db, id, user.id)
    : [];
  if (!client) throw forbidden();
  return client;
}

export function requireWritable(client) {
  if (client.deletionRequestedAt) {
    throw conflict(
      'read_only',
      'This client has asked for their data to be deleted, so their record can’t be changed.',
    );
  }
}

/** Makes other changes to this client wait for the transaction under way. */
export const lockClient = prepared(
  'select from clients where id = $1 for no key update',
);
