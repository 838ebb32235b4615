import {mdiDumbbell, mdiPlus} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Column,
  EmptyState,
  PageScroll,
} from '../../../components/index.js';
import StarterButton from '../../../components/StarterButton/index.js';

export default function EmptyLibrary({onCreate, onRefresh}) {
  const {t} = useTranslation();
  return (
    <PageScroll onRefresh={onRefresh}>
      <EmptyState
        icon={mdiDumbbell}
        title={t('exercises.empty.title')}
        message={t('exercises.empty.message')}
      >
        <Column>
          <Button
            icon={mdiPlus}
            title={t('exercises.new')}
            onPress={onCreate}
          />
          <StarterButton variant="outline" />
        </Column>
      </EmptyState>
    </PageScroll>
  );
}
