import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {makeStyles} from '../../../../assets/styles/index.js';
import {Text} from '../../../../components/index.js';
import {useEditor} from '../context.js';
import {NAME_WIDTH} from './layout.js';

export default memo(function GridHead({shownWeeks}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {nowWeek} = useEditor();
  const timeOf = (week) =>
    (week === nowWeek && 'now') || (week < nowWeek && 'past') || 'name';
  return (
    <View style={styles.head}>
      <Text
        variant="caption"
        weight="semibold"
        tone="muted"
        style={styles.name}
      >
        {t('programmes.item.exercise')}
      </Text>
      {shownWeeks.map((week) => (
        <Text
          key={week}
          variant="caption"
          weight="semibold"
          tone={week === nowWeek ? 'link' : 'muted'}
          style={styles.week}
        >
          {t(`programmes.week.${timeOf(week)}`, {week})}
        </Text>
      ))}
    </View>
  );
});

const useStyles = makeStyles(({colors, sizes, space}) => ({
  head: {
    flexDirection: 'row',
    paddingVertical: space.sm + 1,
    backgroundColor: colors.subtle,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  name: {width: NAME_WIDTH, paddingLeft: sizes.cardPadding},
  week: {flex: 1, paddingHorizontal: space.md},
}));
