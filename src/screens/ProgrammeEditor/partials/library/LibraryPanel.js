import {mdiPlusCircleOutline} from '@mdi/js';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {makeStyles} from '../../../../assets/styles/index.js';
import {Icon, Text} from '../../../../components/index.js';
import {LIBRARY_WIDTH} from '../wide/layout.js';
import {useWorkouts} from '../workout/useWorkouts.js';
import ExerciseBrowser from './ExerciseBrowser.js';

/** One click adds an exercise to the workout that was last worked on. */
export default memo(function LibraryPanel({groupKey, groupName, room}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const workouts = useWorkouts();
  const add = (exercise) => workouts.addExercises(groupKey, [exercise], room);

  return (
    <View
      role="complementary"
      aria-label={t('programmes.library.title')}
      style={styles.panel}
    >
      <View style={styles.head}>
        <Text variant="strong" heading={2}>
          {t('programmes.library.title')}
        </Text>
        <Text variant="small" tone="muted" numberOfLines={1}>
          {t('programmes.library.addsTo', {name: groupName})}
        </Text>
      </View>
      <ExerciseBrowser
        onCreated={add}
        rowProps={(exercise) => ({
          label: t('programmes.library.addNamed', {name: exercise.name}),
          right: <Icon path={mdiPlusCircleOutline} tone="accent" />,
          onPress: () => add(exercise),
        })}
      />
    </View>
  );
});

const useStyles = makeStyles(({colors, sizes, space}) => ({
  panel: {
    width: LIBRARY_WIDTH,
    backgroundColor: colors.surface,
    borderLeftWidth: 1,
    borderColor: colors.line,
  },
  head: {padding: sizes.cardPadding, paddingBottom: space.sm},
}));
