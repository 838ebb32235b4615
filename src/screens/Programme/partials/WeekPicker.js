import {mdiChevronLeft, mdiChevronRight} from '@mdi/js';
import {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {makeStyles} from '../../../assets/styles/index.js';
import {Column, IconButton, Row, Text} from '../../../components/index.js';
import {PageContext} from '../../../components/layout/page.js';
import Days from '../../../components/WeekStrip/Days.js';
import {useFormat} from '../../../hooks/index.js';

/** The week's name between its arrows, over the strip that takes the other props. */
export default function WeekPicker({week, weeks, onWeek, ...strip}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const page = useContext(PageContext);
  const {days} = strip;

  return (
    <View style={styles.band}>
      <Column gap="sm" style={page}>
        <Row style={styles.fullBleed}>
          <IconButton
            icon={mdiChevronLeft}
            tone="accent"
            label={t('today.programme.previous')}
            disabled={week === weeks.first}
            onPress={() => onWeek(week - 1)}
          />
          <View aria-live="polite" style={styles.name}>
            <Text variant="strong" align="center" heading={2}>
              {week < 1
                ? t('today.programme.earlier')
                : t('today.weekOf', {week, weeks: weeks.last})}
            </Text>
            <Text variant="small" tone="muted" align="center">
              {format.dateRange(days[0].date, days.at(-1).date)}
            </Text>
          </View>
          <IconButton
            icon={mdiChevronRight}
            tone="accent"
            label={t('today.programme.next')}
            disabled={week === weeks.last}
            onPress={() => onWeek(week + 1)}
          />
        </Row>
        <View style={styles.fullBleed}>
          <Days {...strip} />
        </View>
      </Column>
    </View>
  );
}

const useStyles = makeStyles(({colors, space}) => ({
  band: {
    paddingVertical: space.md,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  // Seven days of 44 points need the page margins on a 320-point screen.
  fullBleed: {marginHorizontal: -space.md},
  name: {flex: 1},
}));
