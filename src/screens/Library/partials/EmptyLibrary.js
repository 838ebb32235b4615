import {mdiDumbbell, mdiPlus} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {Button, Column, EmptyState} from '../../../components/index.js';
import {usePageScroll} from '../../../components/layout/page.js';
import StarterButton from '../../../components/StarterButton/index.js';

export default function EmptyLibrary({onCreate, onRefresh}) {
  const {t} = useTranslation();
  const scrolling = usePageScroll({onRefresh});
  return (
    <ScrollView {...scrolling}>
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
    </ScrollView>
  );
}
