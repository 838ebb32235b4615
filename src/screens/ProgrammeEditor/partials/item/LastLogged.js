import uniq from 'lodash/uniq.js';
import {useTranslation} from 'react-i18next';
import {isHighPain} from '../../../../../domain/pain.js';
import {Text} from '../../../../components/index.js';
import {useFormat} from '../../../../hooks/index.js';

/** "Last logged: 10, 10, 6 at 8 kg · workout pain 8" */
export default function LastLogged({last, brief}) {
  const {t} = useTranslation();
  const format = useFormat();
  if (!last) return null;

  const {entries, pain} = last;
  const context = brief ? 'brief' : undefined;
  function amountOf({reps, metres, seconds}) {
    if (reps != null) return reps;
    if (metres != null) return format.distance(metres);
    return seconds == null
      ? t('programmes.last.done')
      : format.duration(seconds);
  }
  const at = (amounts, kg) =>
    kg == null
      ? amounts
      : t('programmes.last.at', {amounts, load: format.load(kg)});
  const loads = uniq(entries.map(({loadKg}) => loadKg));
  const sets =
    loads.length === 1
      ? at(entries.map(amountOf).join(', '), loads[0])
      : entries.map((entry) => at(amountOf(entry), entry.loadKg)).join(', ');

  return (
    <Text variant={brief ? 'caption' : 'small'} tone="muted">
      {t('programmes.last.logged', {sets, context})}
      {' · '}
      <Text {...(isHighPain(pain) && {tone: 'bad', weight: 'semibold'})}>
        {t('programmes.last.pain', {pain, context})}
      </Text>
    </Text>
  );
}
