import {mdiCheck} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {isTargetMet} from '../../../domain/measures/criteria.js';
import {Tag} from '../index.js';

export default function TargetTag({measure}) {
  const {t} = useTranslation();
  return isTargetMet(measure) ? (
    <Tag tone="good" icon={mdiCheck} title={t('measures.card.met')} />
  ) : (
    <Tag title={t('measures.card.notMet')} />
  );
}
