import {
  mdiAccountPlusOutline,
  mdiCheck,
  mdiDumbbell,
  mdiPhoneOutline,
} from '@mdi/js';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  Card,
  IconTile,
  ListRow,
  Section,
  Tag,
} from '../../../components/index.js';
import {useUser} from '../../../hooks/index.js';
import {useListExercisesQuery} from '../../../store/exercises/api.js';

export default function SetupChecklist({clients}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const exercises = useListExercisesQuery().currentData;
  if (!exercises) return null;

  const steps = [
    {
      routeName: 'InviteClient',
      icon: mdiAccountPlusOutline,
      isDone: clients.length > 0,
    },
    {routeName: 'Library', icon: mdiDumbbell, isDone: exercises.length > 0},
    {
      routeName: 'Profile',
      icon: mdiPhoneOutline,
      isDone: user.clinicPhone !== '',
    },
  ];
  if (steps.every(({isDone}) => isDone)) return null;

  return (
    <Section title={t('clients.setup.title')}>
      <Card list>
        {steps.map(({routeName, icon, isDone}) => (
          <ListRow
            key={routeName}
            left={<IconTile icon={icon} />}
            title={t(`clients.setup.${routeName}.title`)}
            subtitle={t(`clients.setup.${routeName}.hint`)}
            right={
              isDone && (
                <Tag tone="good" icon={mdiCheck} title={t('common.done')} />
              )
            }
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </Card>
    </Section>
  );
}
