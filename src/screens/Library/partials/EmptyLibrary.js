import {mdiDumbbell, mdiPlus} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {Button, Column, EmptyState} from '../../../components/index.js';
import StarterButton from './StarterButton.js';

export default function EmptyLibrary({onCreate}) {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon={mdiDumbbell}
      title={t('exercises.empty.title')}
      message={t('exercises.empty.message')}
    >
      <Column>
        <Button icon={mdiPlus} title={t('exercises.new')} onPress={onCreate} />
        <StarterButton variant="outline" />
      </Column>
    </EmptyState>
  );
}
