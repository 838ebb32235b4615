import {hash, randomUUID} from 'node:crypto';
import {prepared} from '../database/prepared.js';
import {Refusal} from '../errors.js';
import {enqueue} from '../jobs/queue.js';
import {composeEmail} from './layout.js';

export const sendEmail = ({mailer}, {to, content}) =>
  mailer.send({to, ...composeEmail(content)});

/** For an email that someone is waiting for: they are told if it can't go. */
export async function sendNow(services, to, content) {
  try {
    await sendEmail(services, {to, content});
  } catch (err) {
    services.log.error({err}, 'An email wasn’t sent');
    throw new Refusal(
      503,
      'mail_down',
      'We couldn’t send the email. Check the address, or try again in a few minutes.',
    );
  }
}

const keyPrefixOf = (to) => `${hash('sha256', to)}:`;

/** For a notice: it goes once the transaction commits, and is retried. */
export const sendLater = (services, to, content) =>
  enqueue(
    services,
    'sendEmail',
    {to, content},
    {key: keyPrefixOf(to) + randomUUID()},
  );

const removeQueued = prepared(`
  select from graphile_worker.complete_jobs(array(
    select id from graphile_worker.jobs
    where task_identifier = 'sendEmail' and (starts_with(key, $1) or attempts >= max_attempts)))`);

/** Also drops every email that was given up on, as one to another address may name this one. */
export const cancelEmailsTo = ({db}, to) => removeQueued(db, keyPrefixOf(to));
