import {randomUUID} from 'node:crypto';
import {prepared} from '../database/prepared.js';
import {Refusal} from '../errors.js';
import {enqueue} from '../jobs/queue.js';
import {composeEmail} from './layout.js';

export const sendEmail = ({mailer}, {to, content}) =>
  mailer.send({to, ...composeEmail(content)});

// 530 and 5.7.x are about authentication or relaying, which an operator can correct.
const isAddressRefused = ({command, responseCode, response}) =>
  command === 'RCPT TO' &&
  responseCode >= 500 &&
  !/^530|^5\d\d[ -]5\.7\./.test(response);

/** For jobs: throws only if a retry could succeed. Returns whether the email was sent. */
export async function sendFromJob(services, email) {
  try {
    await sendEmail(services, email);
    return true;
  } catch (err) {
    if (!isAddressRefused(err)) throw err;
    services.log.warn({err}, 'The mail server refused an address');
    return false;
  }
}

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

/**
 * Queues a notice to `user.email`; it is sent after the transaction commits, with
 * retries. The job key starts with `user.id`, which outlives a change of address.
 */
export const queueEmail = (services, user, content) =>
  enqueue(
    services,
    'sendEmail',
    {to: user.email, content},
    {key: `${user.id}:${randomUUID()}`},
  );

const deleteJobsByKeyPrefix = prepared(`
  select from graphile_worker.complete_jobs(array(
    select id from graphile_worker.jobs
    where task_identifier = 'sendEmail' and starts_with(key, $1)))`);

export const cancelQueuedEmails = ({db}, userId) =>
  deleteJobsByKeyPrefix(db, `${userId}:`);
