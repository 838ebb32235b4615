import {mdiPlus} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {roomIn} from '../../../../../domain/programmes/editing.js';
import {withKey} from '../../../../../domain/programmes/plan.js';
import {makeStyles} from '../../../../assets/styles/index.js';
import {Icon, Row, Text, Touchable} from '../../../../components/index.js';
import LibraryPanel from '../library/LibraryPanel.js';
import Scroller from '../Scroller.js';
import AllWorkoutsChip from '../workout/AllWorkoutsChip.js';
import {getGroupPage, GROUPS_PER_PAGE} from '../workout/paging.js';
import {useWorkouts} from '../workout/useWorkouts.js';
import {ROOMY, weeksThatFit} from './layout.js';
import WorkoutCard from './WorkoutCard.js';

// Further grids are drawn when asked for, so that a large programme opens at once.
const UNFOLDED_AT_FIRST = 4;
const NO_ITEMS = [];

/** Every workout as a grid of weeks, with the library beside them. */
export default function WideBody({
  work: {plan, publishedPlan},
  group,
  place,
  children,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {width} = useWindowDimensions();
  const workouts = useWorkouts();

  return (
    <View style={styles.body}>
      <Scroller>
        {children}
        {plan.groups.length > GROUPS_PER_PAGE && (
          <Row>
            <AllWorkoutsChip count={plan.groups.length} />
          </Row>
        )}
        {getGroupPage(plan.groups, group).map((shown, index) => (
          <WorkoutCard
            key={shown.key}
            group={shown}
            publishedItems={
              publishedPlan &&
              (withKey(publishedPlan.groups, shown.key)?.items ?? NO_ITEMS)
            }
            place={place.groupKey === shown.key ? place : undefined}
            columns={weeksThatFit(width)}
            startsFolded={index >= UNFOLDED_AT_FIRST}
          />
        ))}
        <Touchable onPress={() => workouts.add(plan)} style={styles.add}>
          <Icon path={mdiPlus} size={20} tone="link" />
          <Text variant="strong" tone="link">
            {t('programmes.workout.add')}
          </Text>
        </Touchable>
      </Scroller>
      {width >= ROOMY && group && (
        <LibraryPanel
          groupKey={group.key}
          groupName={group.name}
          room={roomIn(group)}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({colors, radius, sizes, space}) => ({
  body: {flex: 1, flexDirection: 'row'},
  add: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: sizes.control,
    backgroundColor: colors.surface,
    borderColor: colors.accent,
    borderRadius: radius.control,
    borderStyle: 'dashed',
    borderWidth: 1,
  },
}));
