import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {WEEKDAYS} from '../../../../../domain/programmes/plan.js';
import {makeStyles} from '../../../../assets/styles/index.js';
import {Chip, Field, Text, Touchable} from '../../../../components/index.js';
import {useWide} from '../../../../hooks/index.js';
import {useWorkouts} from './useWorkouts.js';

const MIN_TILE_WIDTH = 34;

function DayTile({title, selected, ...props}) {
  const {fontScale} = useWindowDimensions();
  const styles = useStyles();
  return (
    <Touchable
      aria-checked={selected}
      {...props}
      style={[
        styles.tile,
        {flexBasis: MIN_TILE_WIDTH * fontScale},
        selected && styles.chosen,
      ]}
    >
      <Text variant="label" tone={selected ? 'onPrimary' : 'ink'}>
        {title}
      </Text>
    </Touchable>
  );
}

export default memo(function Weekdays({groupKey, weekdays, error}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const wide = useWide();
  const workouts = useWorkouts();
  const Day = wide ? Chip : DayTile;
  return (
    <Field error={error}>
      <View
        role="group"
        aria-label={t('programmes.subjects.weekdays')}
        style={[styles.days, wide && styles.chips]}
      >
        {WEEKDAYS.map((weekday) => (
          <Day
            key={weekday}
            role="checkbox"
            title={t(`common.weekdaysShort.${weekday}`)}
            label={t(`common.weekdays.${weekday}`)}
            selected={weekdays.includes(weekday)}
            onPress={() => workouts.toggleDay(groupKey, weekday)}
          />
        ))}
      </View>
    </Field>
  );
});

const useStyles = makeStyles(({colors, radius, sizes}) => ({
  days: {flexDirection: 'row', flexWrap: 'wrap', gap: 3},
  chips: {gap: 6},
  tile: {
    flexGrow: 1,

    backgroundColor: colors.canvas,
    minHeight: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  chosen: {backgroundColor: colors.primary},
}));
