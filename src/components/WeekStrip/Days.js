import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {weekdayOf} from '../../../domain/dates.js';
import {markOf} from '../../../domain/today/days.js';
import {makeStyles, tones} from '../../assets/styles/index.js';
import {useFormat} from '../../hooks/index.js';
import {Icon, Text, Touchable} from '../index.js';
import {STATUS_LOOKS} from '../workout/status.js';

function Day({day, today, chosen, onPress}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const status = markOf(day, today);
  const {mark, tone} = STATUS_LOOKS[status];
  const isToday = day.date === today;
  const text = {
    tone: isToday ? 'onPrimary' : 'ink',
    maxFontSizeMultiplier: 1.3,
  };
  const Frame = onPress ? Touchable : View;

  return (
    <Frame
      {...(onPress
        ? {onPress, 'aria-pressed': chosen}
        : {accessible: true, role: 'img'})}
      aria-label={`${format.date(day.date, 'long')}: ${t(`logs.status.${status}`)}`}
      aria-current={isToday ? 'date' : undefined}
      style={[styles.day, chosen && styles.chosen, isToday && styles.today]}
    >
      <Text variant="caption" {...text}>
        {t(`common.weekdaysShort.${weekdayOf(day.date)}`)}
      </Text>
      <Text variant="strong" {...text}>
        {Number(day.date.slice(-2))}
      </Text>
      <Icon
        path={mark}
        size={20}
        tone={isToday ? 'onPrimary' : tones[tone].text}
      />
    </Frame>
  );
}

/** Seven days with a mark under each. With `onChoose`, a day can be pressed. */
export default function Days({days, today, chosen, onChoose}) {
  const styles = useStyles();
  return (
    <View style={styles.days}>
      {days.map((day) => (
        <Day
          key={day.date}
          day={day}
          today={today}
          chosen={day.date === chosen}
          onPress={onChoose && (() => onChoose(day.date))}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({colors, radius}) => ({
  days: {flexDirection: 'row'},
  day: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 6,
    borderColor: 'transparent',
    borderRadius: radius.control,
    borderWidth: 1,
  },
  chosen: {backgroundColor: colors.tint, borderColor: colors.link},
  today: {backgroundColor: colors.primary},
}));
