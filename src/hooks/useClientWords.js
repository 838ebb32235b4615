import {
  mdiBandage,
  mdiBellOffOutline,
  mdiCalendarPlusOutline,
  mdiCalendarRemoveOutline,
  mdiClockOutline,
  mdiFlag,
  mdiMessageAlertOutline,
  mdiStairsUp,
  mdiTrendingUp,
} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {dateIn} from '../../domain/dates.js';
import {getFirstName} from '../../domain/names.js';
import {useFormat} from './useFormat.js';

const REASON_LOOKS = {
  pain_flag: {tone: 'bad', icon: mdiFlag},
  too_sore: {tone: 'bad', icon: mdiBandage},
  dose_rising: {tone: 'warning', icon: mdiStairsUp},
  pain_rising: {tone: 'warning', icon: mdiTrendingUp},
  unanswered: {tone: 'warning', icon: mdiMessageAlertOutline},
  check_ins_unanswered: {tone: 'warning', icon: mdiBellOffOutline},
  missed_days: {tone: 'warning', icon: mdiCalendarRemoveOutline},
  programme_ending: {tone: 'info', icon: mdiClockOutline},
  no_programme: {tone: 'info', icon: mdiCalendarPlusOutline},
};

/** What the list and the record both say about a client, in the client's zone. */
export function useClientWords({name, tz, adherence}) {
  const {t} = useTranslation();
  const format = useFormat(tz);

  /** An attention reason's tone and icon, and `say(part)` for each of its texts. */
  function reason({type, at, date = at && dateIn(at, tz), ...details}) {
    const values = {
      ...details,
      firstName: getFirstName(name),
      day: date && format.day(date, {midSentence: true}),
      moment: at && format.dayTime(at),
    };
    return {
      ...REASON_LOOKS[type],
      say: (part) => t(`clients.attention.${type}.${part}`, values),
    };
  }

  return {
    reason,
    adherence:
      adherence === null
        ? t('clients.nothingDue')
        : t('clients.adherence', {percent: format.percent(adherence)}),
  };
}
