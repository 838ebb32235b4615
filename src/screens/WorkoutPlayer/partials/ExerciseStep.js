import {mdiChevronLeft, mdiChevronRight} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  finishExercise,
  finishSet,
  moveTo,
  skipExercise,
} from '../../../../domain/logs/session.js';
import {isSuperseded} from '../../../../domain/today/prescription.js';
import {radius, space} from '../../../assets/styles/index.js';
import ExerciseMedia from '../../../components/ExerciseMedia/index.js';
import {Button, Columns, Row, Screen} from '../../../components/index.js';
import ProgrammeNews from '../../../components/ProgrammeNews/index.js';
import SetList from '../../../components/workout/SetList.js';
import {useDevice, useFormat, useToday, useWide} from '../../../hooks/index.js';
import ExerciseGuide from './ExerciseGuide.js';
import SkipSheet from './SkipSheet.js';
import StepBar from './StepBar.js';
import Timer from './Timer.js';

export default function ExerciseStep({
  plan,
  entry: {session, update, whenValid},
  exercise,
  lastTime,
}) {
  const {t} = useTranslation();
  const {clock} = useDevice();
  const wide = useWide();
  const today = useToday();
  const format = useFormat();
  const [skipping, setSkipping] = useState(false);
  const {about, position, rounds} = session;
  const allDone = rounds[position].sets.every(({done}) => done);
  const positionText = t('today.player.position', {
    number: position + 1,
    total: rounds.length,
  });
  const goTo = (other) => whenValid(() => update(moveTo, other));

  return (
    <Screen
      surface
      nav="close"
      title={about.workoutName}
      subtitle={
        about.dueDate === today
          ? positionText
          : `${positionText} · ${format.day(about.dueDate)}`
      }
      below={<StepBar position={position} total={rounds.length} />}
      offlineText={t('common.connection.offlineSaving')}
      hero={
        !wide && <ExerciseMedia exercise={exercise} style={styles.banner} />
      }
      footer={
        <>
          <Timer session={session} update={update} />
          {!allDone && (
            <Button
              fit
              variant="outline"
              title={t('today.player.skip')}
              onPress={whenValid(() => setSkipping(true))}
            />
          )}
          <Button
            title={t(allDone ? 'today.player.next' : 'today.player.allDone')}
            iconRight={mdiChevronRight}
            onPress={whenValid(() => update(finishExercise))}
          />
        </>
      }
    >
      {isSuperseded(plan, about) && (
        <ProgrammeNews
          plan={plan}
          today={today}
          role="status"
          tone="warning"
          message={t('today.update.duringWorkout')}
        />
      )}
      <Columns>
        <>
          {wide && <ExerciseMedia exercise={exercise} style={styles.rounded} />}
          <ExerciseGuide exercise={exercise} authorName={about.authorName} />
        </>
        <>
          <SetList
            session={session}
            at={position}
            update={update}
            lastTime={lastTime}
            onSetDone={(index) => update(finishSet, index, clock.now())}
          />
          <Row wrap style={styles.ways}>
            {position > 0 && (
              <Button
                small
                variant="clear"
                icon={mdiChevronLeft}
                title={t('today.player.previous')}
                onPress={goTo(position - 1)}
              />
            )}
            <Button
              small
              variant="clear"
              title={t('today.player.stopEarly')}
              onPress={goTo(rounds.length)}
              style={styles.last}
            />
          </Row>
        </>
      </Columns>
      <SkipSheet
        visible={skipping}
        onSkip={(reason) => update(skipExercise, reason)}
        onClose={() => setSkipping(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: {maxHeight: 280},
  rounded: {borderRadius: radius.card},
  ways: {marginHorizontal: -space.md},
  last: {marginLeft: 'auto'},
});
