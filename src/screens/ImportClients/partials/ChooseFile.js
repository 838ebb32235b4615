import {
  mdiAccountOutline,
  mdiEmailOutline,
  mdiPhoneOutline,
  mdiTableArrowUp,
} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  EmptyState,
  ListRow,
  Screen,
  Section,
} from '../../../components/index.js';

const COLUMN_ICONS = {
  name: mdiAccountOutline,
  email: mdiEmailOutline,
  extras: mdiPhoneOutline,
};

export default function ChooseFile({onChoose, children}) {
  const {t} = useTranslation();
  return (
    <Screen
      title={t('imports.title')}
      nav="close"
      width="narrow"
      footer={<Button title={t('imports.choose')} onPress={onChoose} />}
    >
      {children}
      <EmptyState
        compact
        icon={mdiTableArrowUp}
        title={t('imports.heading')}
        message={t('imports.explained')}
      />
      <Section title={t('imports.columns.title')}>
        <Card list>
          {Object.entries(COLUMN_ICONS).map(([column, icon]) => (
            <ListRow
              key={column}
              icon={icon}
              title={t(`imports.columns.${column}`)}
              subtitle={t(`imports.columns.${column}Hint`)}
            />
          ))}
        </Card>
      </Section>
    </Screen>
  );
}
