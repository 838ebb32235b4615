import assert from 'node:assert/strict';
import {once} from 'node:events';
import {after, test} from 'node:test';
import {SMTPServer} from 'smtp-server';
import {addTeam} from '../../support/records.js';
import {startServer} from '../../support/server.js';

const SMTP_REPLIES = {
  'typo@example.com': '5.1.1 No such user',
  'valid@example.com': '5.7.1 Relaying denied',
};

const smtpServer = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onRcptTo: ({address}, session, done) =>
    done(new Error(SMTP_REPLIES[address])),
});
const listener = smtpServer.listen(0, '127.0.0.1');
await once(listener, 'listening');
after(() => smtpServer.close());

const server = await startServer({
  env: {
    SMTP_URL: `smtp://127.0.0.1:${listener.address().port}`,
    LOG_LEVEL: 'silent',
  },
});
after(server.stop);

const pro = await server.addPro();
await addTeam(pro);

async function countJobs() {
  const {rowCount} = await server.services.pool.query(
    'select from graphile_worker.jobs',
  );
  return rowCount;
}

async function countRetriesAfter(sendRequest) {
  const initialCount = await countJobs();
  await sendRequest();
  await server.runJobs();
  return (await countJobs()) - initialCount;
}

const REQUESTS = {
  'a team invite': (email) => pro.post('/team/invites', {email}),
  'an imported client’s invite': (email) =>
    pro.post('/imports', {
      people: [{name: 'Sam Rivera', email}],
      sendEmails: true,
    }),
};

for (const [title, sendRequest] of Object.entries(REQUESTS)) {
  test(`${title} to an address that doesn’t exist is not retried`, async () => {
    assert.equal(
      await countRetriesAfter(() => sendRequest('typo@example.com')),
      0,
    );
  });

  test(`${title} is retried when the SMTP server denies relaying`, async () => {
    assert.equal(
      await countRetriesAfter(() => sendRequest('valid@example.com')),
      1,
    );
  });
}
