import {useEffect} from 'react';
import {lastTimeOf} from '../../../../domain/today/plan.js';
import {exercisesOf} from '../../../../domain/today/prescription.js';
import {useDevice} from '../../../hooks/index.js';
import {newSession, useLogSession} from '../../../hooks/useLogSession.js';
import {getWorkoutDraftKey} from '../../../store/drafts/keys.js';
import ExerciseStep from './ExerciseStep.js';
import FinishStep from './FinishStep.js';

export default function Player({plan, prescription}) {
  const {enableTimerSignal, keepAwake} = useDevice();
  const entry = useLogSession(getWorkoutDraftKey(prescription), () => ({
    ...newSession(plan, prescription),
    // For an exercise that a later version drops while this one is under way.
    exercises: exercisesOf(plan, prescription.targets),
  }));
  useEffect(() => keepAwake(), [keepAwake]);
  useEffect(() => enableTimerSignal(), [enableTimerSignal]);

  const {position, about} = entry.session;
  const item = about.targets[position];
  if (!item) return <FinishStep entry={entry} />;

  const [exercise] = [plan, entry.session].flatMap((holder) =>
    exercisesOf(holder, [item]),
  );
  return (
    <ExerciseStep
      key={position}
      plan={plan}
      entry={entry}
      exercise={{...exercise, ...item}}
      lastTime={lastTimeOf(plan, item, about.targets)}
    />
  );
}
