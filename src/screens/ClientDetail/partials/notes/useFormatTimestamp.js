import {useTranslation} from 'react-i18next';
import {useFormat} from '../../../../hooks/index.js';

/** Returns a formatter of absolute dates and times, since a signed note never says "Yesterday". */
export function useFormatTimestamp() {
  const {t} = useTranslation();
  const format = useFormat();
  return (instant) =>
    t('notes.note.dateTime', {
      date: format.date(instant),
      time: format.time(instant),
    });
}
