import {mdiPlus} from '@mdi/js';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {space} from '../../../../assets/styles/index.js';
import {Chip, Row} from '../../../../components/index.js';
import {useEditor} from '../context.js';
import AllWorkoutsChip from '../workout/AllWorkoutsChip.js';
import {getGroupPage, GROUPS_PER_PAGE} from '../workout/paging.js';
import {useWorkouts} from '../workout/useWorkouts.js';

const Tab = memo(function Tab({groupKey, ...chip}) {
  const {goTo} = useEditor();
  return <Chip {...chip} onPress={() => goTo({groupKey})} />;
});

export default function WorkoutTabs({plan, selectedGroup}) {
  const {t} = useTranslation();
  const workouts = useWorkouts();
  return (
    <Row
      wrap
      gap={null}
      role="group"
      aria-label={t('programmes.workout.all')}
      style={styles.tabs}
    >
      {getGroupPage(plan.groups, selectedGroup).map(({key, name}) => (
        <Tab
          key={key}
          groupKey={key}
          title={name.trim() || t('programmes.workout.one')}
          selected={key === selectedGroup.key}
        />
      ))}
      {plan.groups.length > GROUPS_PER_PAGE && (
        <AllWorkoutsChip count={plan.groups.length} />
      )}
      <Chip
        icon={mdiPlus}
        tone="link"
        title={t('programmes.workout.one')}
        label={t('programmes.workout.add')}
        onPress={() => workouts.add(plan)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  tabs: {columnGap: 6, marginVertical: -space.xs},
});
