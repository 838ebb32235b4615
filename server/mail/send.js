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

/** For a notice: it goes once the transaction commits, and is retried. */
export const sendLater = (services, to, content) =>
  enqueue(services, 'sendEmail', {to, content});
