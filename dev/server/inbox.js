import {once} from 'node:events';
import {promisify} from 'node:util';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

const MOST_KEPT = 5000;

/** A real SMTP server on loopback that keeps what it receives, newest first. */
export async function startInbox({port = 0, onMail} = {}) {
  const items = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, {envelope}, done) {
      simpleParser(stream).then(({subject, text, html}) => {
        for (const {address} of envelope.rcptTo) {
          items.unshift({to: address, subject, text, html});
          onMail?.(items[0]);
        }
        items.splice(MOST_KEPT);
        done();
      }, done);
    },
  });
  server.on('error', (error) => console.warn(`Inbox: ${error.message}`));
  const socket = server.listen(port, '127.0.0.1');
  await once(socket, 'listening');

  const mailTo = (to) =>
    items.filter((mail) => mail.to === to.trim().toLowerCase());
  return {
    port: socket.address().port,
    url: `smtp://127.0.0.1:${socket.address().port}`,
    items,
    mailTo,
    /** The one-time code in the newest email to this address. */
    codeFor: (to) => mailTo(to)[0]?.text.match(/\b\d{6}\b/)?.[0],
    close: promisify(server.close.bind(server)),
  };
}
