import {mdiCheck, mdiCheckCircle, mdiCircleOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {isValidSet} from '../../../domain/logs/session.js';
import {makeStyles} from '../../assets/styles/index.js';
import {useFormat} from '../../hooks/index.js';
import {IconButton, Notice, Row, Text, Touchable} from '../index.js';

function tickLook({done}, open) {
  if (done) return {icon: mdiCheckCircle, tone: 'good', size: 28};
  if (open) return {icon: mdiCheck, variant: 'outline'};
  return {icon: mdiCircleOutline, tone: 'outline', size: 28};
}

/** One set: a line to tap or, while `open`, the inputs that are its children. */
export default function SetRow({
  set,
  number,
  open,
  lastTime,
  hasLikelyTypo,
  onOpen,
  onTick,
  children,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const name = t('logs.sets.name', {number});
  const values = isValidSet(set) ? format.set(set) : t('common.none');

  return (
    <View style={[set.done && styles.done, open && styles.open]}>
      {open && (
        <Row spread wrap>
          <Text variant="strong">{name}</Text>
          {lastTime && (
            <Text variant="small" tone="muted">
              {t('logs.sets.lastTime', {values: format.set(lastTime)})}
            </Text>
          )}
        </Row>
      )}
      <Row wrap={open} style={open && styles.atBottom}>
        {open ? (
          children
        ) : (
          <Touchable
            label={t('logs.sets.change', {number, values})}
            onPress={onOpen}
            style={styles.line}
          >
            <Text variant="strong">{name}</Text>
            <Text tone={set.done ? 'ink' : 'muted'} style={styles.values}>
              {values}
            </Text>
          </Touchable>
        )}
        <IconButton
          role="checkbox"
          aria-checked={set.done}
          label={t('logs.sets.done', {number})}
          onPress={onTick}
          style={open ? styles.openTick : styles.tick}
          {...tickLook(set, open)}
        />
      </Row>
      {hasLikelyTypo && (
        <Notice
          role="status"
          tone="warning"
          message={t('logs.sets.likelyTypo')}
          style={open ? styles.openWarning : styles.warning}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({colors, sizes, space}) => ({
  done: {backgroundColor: colors.goodFill},
  open: {
    paddingHorizontal: sizes.cardPadding,
    paddingVertical: space.md,
    gap: space.xs,
  },
  atBottom: {alignItems: 'flex-end'},
  line: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm + 2,
    padding: sizes.cardPadding,
  },
  warning: {marginHorizontal: sizes.cardPadding, marginBottom: space.md},
  openWarning: {marginTop: space.xs},
  values: {flex: 1},
  tick: {marginRight: space.xs},
  openTick: {flexGrow: 1, width: sizes.control, height: sizes.control},
}));
