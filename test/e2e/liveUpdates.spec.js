import {LIVE_CHANNEL} from '../../server/live/announce.js';
import {expect, test} from '../support/browser.js';
import {addProgramme, logOf} from '../support/records.js';
import {MONDAY} from '../support/server.js';
import {say} from '../support/sockets.js';

let pro;
let client;

test.beforeEach(async ({server}) => {
  pro = await server.addPro();
  client = await server.addClient(pro);
});

/** The app refetches when its socket connects, which would hide a missing event. */
const waitForInitialSync = (page) => page.waitForLoadState('networkidle');

test('a published programme appears on Today', async ({open}) => {
  const page = await open(client, 'today');
  await expect(page.getByText('Your programme will appear here')).toBeVisible();
  await waitForInitialSync(page);

  await addProgramme(pro, client);
  await expect(page.getByRole('button', {name: /Start workout/})).toBeVisible();
});

test('a new log updates the pain flag and adherence in the client list', async ({
  open,
}) => {
  const programme = await addProgramme(pro, client);
  const page = await open(pro, 'clients');
  const row = page.getByRole('button', {name: /Sam Rivera/});
  await expect(row).toBeVisible();
  await waitForInitialSync(page);

  await client.post('/logs', logOf(programme, MONDAY, {pain: 8}));
  await expect(row).toContainText(/Pain 8.*100%/);
});

test('reading on another device clears the unread badge', async ({open}) => {
  const {seq} = await say(client, client, 'Hello');
  const page = await open(pro, 'clients');
  const tab = page.getByRole('tab', {name: /^Messages/});
  await expect(tab).toHaveAccessibleName('Messages, 1 unread');
  await waitForInitialSync(page);

  await pro.post(`/threads/${client.threadId}/read`, {upTo: seq});
  await expect(tab).toHaveAccessibleName('Messages');
});

test('a missed change appears once the server reconnects to its database', async ({
  server,
  open,
}) => {
  const page = await open(pro, 'clients');
  await expect(page.getByText('Sam Rivera')).toBeVisible();
  await waitForInitialSync(page);

  // A direct update sends no event, like one made while the listener is down.
  await server.db
    .updateTable('clients')
    .set({name: 'Sam Okafor'})
    .where('id', '=', client.clientId)
    .execute();
  await server.services.pool.query(
    `select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query = $1`,
    [`listen ${LIVE_CHANNEL}`],
  );
  await expect(page.getByText('Sam Okafor')).toBeVisible();
});
