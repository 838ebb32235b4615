import {
  mdiArchiveOutline,
  mdiCalendarClockOutline,
  mdiClipboardTextOutline,
  mdiFlagCheckered,
  mdiPause,
  mdiSpaOutline,
} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {timeIn} from '../../../../domain/dates.js';
import {getFirstName} from '../../../../domain/names.js';
import {covers, weekOn} from '../../../../domain/schedule.js';
import {makeStyles} from '../../../assets/styles/index.js';
import {Icon, ProgressRing, Text} from '../../../components/index.js';
import {useNow, useUser, useWide} from '../../../hooks/index.js';

const ICONS = {
  none: mdiClipboardTextOutline,
  waiting: mdiCalendarClockOutline,
  rest: mdiSpaOutline,
  paused: mdiPause,
  finished: mdiFlagCheckered,
  archived: mdiArchiveOutline,
};

// On a short phone the first workout must still show without scrolling.
const SHORT_WINDOW = 700;
const RINGS = {large: {size: 200, width: 16}, small: {size: 140, width: 10}};

function partOfDay(time) {
  if (time < '12:00') return 'morning';
  return time < '18:00' ? 'afternoon' : 'evening';
}

function Ring({day: {kind, due} = {due: []}}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isShort = useWindowDimensions().height < SHORT_WINDOW;
  const total = due.length;
  const done = due.filter(({log}) => log).length;
  const idleLabel = t(kind ? 'today.nothingDue' : 'common.loading');

  return (
    <ProgressRing
      {...RINGS[isShort ? 'small' : 'large']}
      animated
      tone="onPrimary"
      trackTone="primaryLight"
      percent={total && (100 * done) / total}
      label={total ? t('today.ring', {done, total}) : idleLabel}
    >
      {total ? (
        <>
          <Text
            tone="onPrimary"
            allowFontScaling={false}
            variant="hero"
            style={!isShort && styles.count}
          >
            {done}
            <Text weight="regular">/{total}</Text>
          </Text>
          <Text tone="onPrimary" allowFontScaling={false}>
            {t('today.doneToday')}
          </Text>
        </>
      ) : (
        <View>
          {kind && <Icon path={ICONS[kind]} size={72} tone="onPrimary" />}
        </View>
      )}
    </ProgressRing>
  );
}

/** The ring, the greeting and where the programme stands. It draws before `plan` has loaded. */
export default function Hero({plan, day, today}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const wide = useWide();
  const {name, tz} = useUser();
  const time = timeIn(useNow(), tz);
  const programme = plan?.publications.at(-1);
  const isRunning =
    programme && day.kind !== 'archived' && covers(programme, today);
  const standing = [
    isRunning &&
      t('today.weekOf', {
        week: weekOn(programme, today),
        weeks: programme.weeks,
      }),
    programme?.title,
  ];

  return (
    <View style={[styles.hero, wide && styles.card]}>
      <Ring day={day} />
      <View style={styles.words}>
        <Text
          variant="title"
          tone="onPrimary"
          align="center"
          heading={wide ? 2 : 1}
        >
          {t(`today.greeting.${partOfDay(time)}`, {name: getFirstName(name)})}
        </Text>
        <Text tone="onPrimary" align="center">
          {standing.filter(Boolean).join(' · ')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({colors, radius, space}) => ({
  hero: {
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingBottom: space.xl,
    backgroundColor: colors.brand,
    paddingTop: space.sm,
  },
  card: {
    borderRadius: radius.card,
    paddingTop: space.xxl,
    paddingBottom: space.xxl,
  },
  words: {alignSelf: 'stretch'},
  count: {fontSize: 56, lineHeight: 60},
}));
