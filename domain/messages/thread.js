import orderBy from 'lodash/orderBy.js';
import takeWhile from 'lodash/takeWhile.js';
import uniqBy from 'lodash/uniqBy.js';

/** Counting stops here, where a badge reads "99+". */
export const MOST_UNREAD = 100;

export const PAGE_SIZE = 40;
export const PREVIEW_LENGTH = 140;

/** The words of an away notice, or null if it doesn't show on this date. */
export const awayNoticeOn = (date, {text, until}) =>
  text && (until === null || date <= until) ? text : null;

/**
 * The newest unbroken run of messages, newest first, each once. What lies
 * behind a gap is dropped, to be loaded again on scrolling back.
 */
export const mergeMessages = (known, arrived) =>
  takeWhile(
    orderBy(uniqBy([...arrived, ...known], 'seq'), 'seq', 'desc'),
    ({seq}, index, [newest]) => seq === newest.seq - index,
  );

/** How far the other side has read: the client, or anyone on their care team. */
export const readByOtherSide = (members, role) =>
  Math.max(
    0,
    ...members
      .filter((member) => member.role !== role)
      .map(({readUpTo}) => readUpTo),
  );

export const isUnreadFor = (user, {senderId, automated}) =>
  senderId !== user.id && (user.role === 'client' || !automated);

/** The message that stands for a thread in a list. A later reminder doesn't hide an unread question. */
export const getPreviewMessage = ({lastUnreadMessage, lastMessage}) =>
  lastUnreadMessage ?? lastMessage;
