import {mdiTimerOutline} from '@mdi/js';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  endTimer,
  secondsLeft,
  startTimer,
  stopTimer,
  timerOnOffer,
} from '../../../../domain/logs/session.js';
import {makeStyles} from '../../../assets/styles/index.js';
import {Button, Icon, Row, Text} from '../../../components/index.js';
import {useDevice} from '../../../hooks/index.js';

const TICK_MS = 250;
// A timer that ran out while the app was closed ends without a sound.
const SIGNAL_WITHIN_SECONDS = 3;

const formatCountdown = (seconds) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

function TimerBar({action, children}) {
  const styles = useStyles();
  return (
    <Row style={styles.bar}>
      <Icon path={mdiTimerOutline} tone="link" />
      <View style={styles.content}>{children}</View>
      <Button fit small variant="clear" {...action} />
    </Row>
  );
}

function Countdown({timer, update}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {clock, signalTimerEnd} = useDevice();
  const [left, setLeft] = useState(() => secondsLeft(timer, clock.now()));

  useEffect(() => {
    const ticking = setInterval(
      () => setLeft(secondsLeft(timer, clock.now())),
      TICK_MS,
    );
    return () => clearInterval(ticking);
  }, [timer, clock]);

  useEffect(() => {
    if (left > 0) return;
    if (left > -SIGNAL_WITHIN_SECONDS) signalTimerEnd();
    update(endTimer);
  }, [left, signalTimerEnd, update]);

  return (
    <TimerBar
      action={{
        title: t('today.timer.stop', {context: timer.kind}),
        onPress: () => update(stopTimer),
      }}
    >
      <Row accessible wrap role="timer" style={styles.countdown}>
        <Text
          variant="hero"
          tone="link"
          maxFontSizeMultiplier={1.2}
          style={styles.digits}
        >
          {formatCountdown(Math.max(left, 0))}
        </Text>
        <Text variant="strong" tone="link" maxFontSizeMultiplier={1.4}>
          {t(`today.timer.${timer.kind}`)}
        </Text>
      </Row>
    </TimerBar>
  );
}

/** The timer that is running, or else the one that this exercise can start. */
export default function Timer({session, update}) {
  const {t} = useTranslation();
  const {clock} = useDevice();
  const {timer} = session;
  if (timer)
    return <Countdown key={timer.endsAt} timer={timer} update={update} />;

  const offer = timerOnOffer(session);
  return (
    offer && (
      <TimerBar
        action={{
          title: t('today.timer.start'),
          onPress: () => update(startTimer, offer, clock.now()),
        }}
      >
        <Text variant="strong" tone="link">
          {t('today.timer.offer', {
            context: offer.kind,
            number: offer.setIndex + 1,
            time: formatCountdown(offer.seconds),
          })}
        </Text>
        {session.holdCount > 0 && (
          <Text variant="small" tone="link">
            {t('today.timer.holdsDone', {count: session.holdCount})}
          </Text>
        )}
      </TimerBar>
    )
  );
}

const useStyles = makeStyles(({colors, radius, sizes, space}) => ({
  bar: {
    width: '100%',
    paddingLeft: sizes.cardPadding,
    backgroundColor: colors.tint,
    borderRadius: radius.control,
  },
  content: {flex: 1},
  countdown: {paddingVertical: space.xs, rowGap: 0},
  digits: {fontVariant: ['tabular-nums']},
}));
