import {erasureAt} from '../../domain/accounts/rules.js';
import {dateIn} from '../../domain/dates.js';
import {formatDate} from '../../domain/dateText.js';
import {Refusal} from '../errors.js';

const erasureDay = ({deletionRequestedAt, tz}) =>
  formatDate(dateIn(erasureAt(deletionRequestedAt), tz));

export const deletionNotice = (user) =>
  new Refusal(
    403,
    'account_deleted',
    `You asked for this account to be deleted, so it can’t be opened. Its data will be erased on ${erasureDay(user)}.`,
  );

export const createErasureNotice = () =>
  new Refusal(
    403,
    'account_deleted',
    'This account has been deleted, so it can’t be opened.',
  );

export const deletionEmail = (user) => ({
  subject: 'Your Stepwell account is being deleted',
  heading: 'We have your deletion request',
  paragraphs: [
    `Your account is closed, and its data will be erased on ${erasureDay(user)}. You don’t need to do anything more.`,
  ],
  footnote: 'If you didn’t ask for this, tell your clinic before that date.',
});
