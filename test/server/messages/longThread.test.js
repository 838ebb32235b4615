import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {sql} from 'kysely';
import {PAGE_SIZE} from '../../../domain/messages/thread.js';
import {inTransaction} from '../../../server/database/transaction.js';
import {listMessages} from '../../../server/messages/queries.js';
import {startServer} from '../../support/server.js';
import {postNumberedMessages} from '../../support/threadSteps.js';

const server = await startServer();
after(() => server.stop());

async function countMessageRowsRead({db}) {
  const {rows} = await sql`
    select (seq_tup_read + idx_tup_fetch)::integer as count
    from pg_stat_xact_user_tables where relname = 'messages'`.execute(db);
  return rows[0].count;
}

test('the newest page of a long thread reads only that page’s rows', async () => {
  const pro = await server.addPro();
  const client = await server.addClient(pro);
  await postNumberedMessages(server, pro, client, 2000);

  const rowsRead = await inTransaction(server.services, async (services) => {
    const initialCount = await countMessageRowsRead(services);
    await listMessages(services, client.threadId);
    return (await countMessageRowsRead(services)) - initialCount;
  });
  assert.ok(rowsRead < 2 * PAGE_SIZE, `rowsRead was ${rowsRead}`);
});
