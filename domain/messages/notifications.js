import uniq from 'lodash/uniq.js';
import {ERASURE_DAYS} from '../accounts/rules.js';
import {addDays, dateIn, instantAt, MINUTE, timeIn} from '../dates.js';

export const EMAIL_AFTER = 15 * MINUTE;

const DEFAULT_SETTINGS = {
  push: true,
  email: true,
  messages: true,
  reminders: true,
  programmeChanges: true,
  painFlags: true,
  quietHours: null,
};

export const withDefaults = (settings) => ({...DEFAULT_SETTINGS, ...settings});

const theThread = ({threadId}) => `messages/${threadId}`;
const theRecord = ({clientId}) => `clients/${clientId}`;

const needsAttention = {
  roles: ['pro'],
  toggle: 'painFlags',
  title: 'A client needs your attention',
  body: () => 'One of your clients has reported something for you to review.',
};

/**
 * Who is told of each kind of thing, the setting that stops it, and the address
 * that it opens. The words reach lock screens and mailboxes, so they say who
 * wrote or what kind of thing happened, and nothing about anyone's health.
 */
export const KINDS = {
  message: {
    roles: ['client', 'pro'],
    toggle: 'messages',
    title: 'New message',
    body: ({senderName}) => `${senderName} sent you a message.`,
    link: theThread,
  },
  reminder: {
    roles: ['client'],
    toggle: 'reminders',
    title: 'From your care team',
    body: ({senderName}) => `You have an automatic message from ${senderName}.`,
    link: theThread,
  },
  programme: {
    roles: ['client'],
    toggle: 'programmeChanges',
    title: 'Programme updated',
    body: () => 'Your care team has updated your programme.',
    link: () => 'today',
  },
  pain: {
    ...needsAttention,
    link: (about) => (about.logId ? `logs/${about.logId}` : theRecord(about)),
  },
  sore: {...needsAttention, link: theRecord},
  clientLeaving: {
    roles: ['pro'],
    title: 'A client has asked for deletion',
    body: () =>
      `Their record is under Archived, where you can export it for ${ERASURE_DAYS} days.`,
    link: theRecord,
  },
  careTeamJoined: {
    roles: ['client'],
    title: 'Someone has joined your care team',
    body: () => 'Open Stepwell to see who is on your care team.',
    link: () => 'settings/care-team',
  },
  careEnded: {
    roles: ['client'],
    title: 'Your care team has changed',
    body: () =>
      'Your professional has left Stepwell. You can still read your programme and history.',
    link: () => 'today',
  },
};

export function wordingOf(notification) {
  const {title, body, link} = KINDS[notification.kind];
  return {title, body: body(notification), link: link(notification)};
}

export const togglesFor = (role) =>
  uniq(
    Object.values(KINDS).flatMap(
      ({roles, toggle}) => (roles.includes(role) && toggle) || [],
    ),
  );

/** A kind with no toggle is always wanted. */
export const wants = (settings, channel, kind) =>
  settings[channel] && settings[KINDS[kind].toggle] !== false;

/** When the quiet hours under way end, or null outside them. */
export function quietUntil(now, tz, quietHours) {
  if (!quietHours) return null;
  const {from, to} = quietHours;
  const time = timeIn(now, tz);
  const isQuiet =
    from < to ? time >= from && time < to : time >= from || time < to;
  if (!isQuiet) return null;
  const end = instantAt(addDays(dateIn(now, tz), time < to ? 0 : 1), to, tz);
  // In the hour that a clock change repeats, they may have ended already.
  return end > now ? end : null;
}
