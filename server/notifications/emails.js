// The fallback for people whom no push reaches.
import chunk from 'lodash/chunk.js';
import uniq from 'lodash/uniq.js';
import {
  quietUntil,
  wants,
  withDefaults,
  wordingOf,
} from '../../domain/messages/notifications.js';
import {prepared} from '../database/prepared.js';
import {inTransaction} from '../database/transaction.js';
import {sendFromJob} from '../mail/send.js';
import {factsOf} from './facts.js';

const AT_ONCE = 3;

const IS_DUE = 'email_at <= $1 and (push_at is null or push_failed)';

const findUsersDue = prepared(`
  select id, email, tz, notification_settings as settings from users
  where id in (select user_id from notifications where ${IS_DUE})`);

// A second run waits here for the first, and then finds nothing left.
const takeDue = prepared(`
  with taken as (
    update notifications set email_at = null where user_id = $2 and ${IS_DUE} returning *)
  ${factsOf('taken')}`);

const deleteSettled = prepared(
  'delete from notifications where push_at is null and email_at is null',
);

function emailAbout(notifications, {publicUrl}) {
  const wordings = notifications.map(wordingOf);
  const all = (part) => uniq(wordings.map((wording) => wording[part]));
  const theOne = (part) => (all(part).length === 1 ? wordings[0][part] : null);
  const heading = theOne('title') ?? 'You have updates';
  return {
    subject: `Stepwell: ${heading}`,
    heading,
    paragraphs: all('body'),
    button: {
      label: 'Open Stepwell',
      url: `${publicUrl}/app/${theOne('link') ?? ''}`,
    },
    footnote:
      'You can switch these emails off in Settings, under Notifications.',
  };
}

async function emailUser(outer, user) {
  const now = outer.clock.now();
  const settings = withDefaults(user.settings);
  if (quietUntil(now, user.tz, settings.quietHours)) return;
  await inTransaction(outer, async (services) => {
    const unread = (await takeDue(services.db, now, user.id)).filter(
      (each) =>
        each.unread &&
        each.stillConcerned &&
        wants(settings, 'email', each.kind),
    );
    if (unread.length === 0) return;
    await sendFromJob(services, {
      to: user.email,
      content: emailAbout(unread, services.settings),
    });
  });
}

/** One email a person, about all that has stayed unread. One that fails waits for the next run. */
export async function emailUnread(services) {
  const {db, clock, log} = services;
  for (const users of chunk(await findUsersDue(db, clock.now()), AT_ONCE)) {
    const results = await Promise.allSettled(
      users.map((user) => emailUser(services, user)),
    );
    const errors = results.flatMap(({reason}) => reason ?? []);
    for (const err of errors)
      log.warn({err}, 'An email waits for the next run');
    // With the mail server away, each further try would only wait for its time-out.
    if (errors.some(({command}) => command === 'CONN')) break;
  }
  await deleteSettled(db);
}

/** These show as soon as the app is open, so they need no email after that. */
export const markNoticesSeen = ({db}, user) =>
  db
    .updateTable('notifications')
    .set({emailAt: null})
    .where('userId', '=', user.id)
    .where('kind', 'in', ['programme', 'sore'])
    .where('emailAt', 'is not', null)
    .execute();
