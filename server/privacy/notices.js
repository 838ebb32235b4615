import moment from 'moment-timezone';
import {erasureAt} from '../../domain/accounts/rules.js';
import {Refusal} from '../errors.js';

const erasureDay = ({deletionRequestedAt, tz}) =>
  moment.tz(erasureAt(deletionRequestedAt), tz).format('D MMMM YYYY');

export const deletionNotice = (user) =>
  new Refusal(
    403,
    'account_deleted',
    `You asked for this account to be deleted, so it can’t be opened. Its data will be erased on ${erasureDay(user)}.`,
  );
