import {mdiChartLine} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {useUser} from '../../hooks/index.js';
import {EmptyState} from '../index.js';

export default function NoProgress() {
  const {t} = useTranslation();
  const {role} = useUser();
  return (
    <EmptyState
      icon={mdiChartLine}
      title={t('progress.empty.title')}
      message={t(`progress.empty.${role}`)}
    />
  );
}
