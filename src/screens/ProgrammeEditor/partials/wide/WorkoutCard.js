import {mdiChevronDown, mdiPencilOutline} from '@mdi/js';
import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {radius, sizes, space} from '../../../../assets/styles/index.js';
import {
  Button,
  Card,
  Icon,
  Row,
  Text,
  Touchable,
} from '../../../../components/index.js';
import {useProgrammeWords} from '../../../../hooks/useProgrammeWords.js';
import {problemAt, useEditor} from '../context.js';
import {useReveal} from '../Scroller.js';
import Readiness from '../workout/Readiness.js';
import Weekdays from '../workout/Weekdays.js';
import WorkoutMenu from '../workout/WorkoutMenu.js';
import WeekGrid from './WeekGrid.js';

export default memo(function WorkoutCard({
  group,
  place,
  startsFolded,
  ...grid
}) {
  const {t} = useTranslation();
  const words = useProgrammeWords();
  const {goTo, openSheet} = useEditor();
  const ref = useReveal(place?.itemKey ? null : place);
  const [isFolded, setIsFolded] = useState(startsFolded);
  if (isFolded && (place || !startsFolded)) setIsFolded(false);
  const groupKey = group.key;
  const isUsual = group.timesADay === 1 && group.weekNumbers.length === 0;

  return (
    <View ref={ref} role="group" aria-label={group.name} collapsable={false}>
      <Card list>
        <View>
          <Row gap="xs" style={styles.head}>
            <View style={styles.titles}>
              <Touchable
                label={t('programmes.workout.rename', {name: group.name})}
                onPress={() => openSheet('workout', {groupKey})}
                style={styles.title}
              >
                <View style={styles.shrinks}>
                  <Text variant="heading">{group.name}</Text>
                  {!isUsual && (
                    <Text variant="small" tone="muted">
                      {words.howOften(group)}
                    </Text>
                  )}
                </View>
                <Icon path={mdiPencilOutline} size={16} tone="muted" />
              </Touchable>
            </View>
            <Weekdays
              groupKey={groupKey}
              weekdays={group.weekdays}
              error={problemAt(place, 'weekdays')}
            />
            <WorkoutMenu group={group} />
          </Row>
          <Readiness group={group} style={styles.readiness} />
        </View>
        {isFolded ? (
          <Button
            variant="clear"
            small
            iconRight={mdiChevronDown}
            title={t('programmes.workout.unfold', {count: group.items.length})}
            onPress={() => goTo({groupKey})}
          />
        ) : (
          <WeekGrid group={group} place={place} {...grid} />
        )}
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  head: {paddingVertical: space.sm, paddingLeft: 6, paddingRight: 2},
  titles: {flex: 1, flexDirection: 'row'},
  title: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.target,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
  },
  shrinks: {flexShrink: 1},
  readiness: {marginHorizontal: sizes.cardPadding, marginBottom: space.md},
});
