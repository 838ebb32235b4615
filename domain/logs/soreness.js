import {formatDate} from '../dateText.js';

/** "Too sore today" as the thread shows it. One that waited offline names its day. */
export function soreMessage({pain, comment}, reportedOn, today) {
  const when =
    reportedOn === today
      ? 'today'
      : `on ${formatDate(reportedOn, 'dddd D MMMM')}`;
  return `Too sore ${when}: pain ${pain} out of 10.\n${comment}`.trim();
}
