import {useTranslation} from 'react-i18next';
import {timeIn} from '../../domain/dates.js';
import {useFormat, useUser} from './index.js';

/** Returns a `dayTime` formatter for the client's `tz` that says so where the user's clock differs. */
export function useClientTimeText(tz) {
  const {t} = useTranslation();
  const format = useFormat(tz);
  const user = useUser();
  return (instant, options) => {
    const when = format.dayTime(instant, options);
    return timeIn(instant, user.tz) === timeIn(instant, tz)
      ? when
      : t('engagement.theirTime', {when});
  };
}
