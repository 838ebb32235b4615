import {useWide} from '../../hooks/index.js';
import {Column, Columns, QueryState, Skeleton} from '../index.js';
import MeasuresSection from '../MeasuresSection/index.js';
import AdherenceCard from './AdherenceCard.js';
import ExerciseCard from './ExerciseCard.js';
import Highlights from './Highlights.js';
import NoProgress from './NoProgress.js';
import {EarlierLogsNotice, PendingLogsNotice} from './Notices.js';
import PainEffortCard from './PainEffortCard.js';
import {useTimeline} from './useTimeline.js';

const WIDE_CHART_HEIGHT = 160;

const skeleton = (
  <Column>
    <Skeleton height={72} />
    <Skeleton height={220} />
    <Skeleton height={220} />
  </Column>
);

function WorkoutCharts({progress}) {
  const height = useWide() ? WIDE_CHART_HEIGHT : undefined;
  return (
    <>
      <Highlights progress={progress} />
      <Columns>
        <AdherenceCard progress={progress} height={height} />
        <PainEffortCard progress={progress} height={height} />
      </Columns>
      <ExerciseCard progress={progress} height={height} />
    </>
  );
}

function Sections({clientId, progress, onWeekCountChange}) {
  const timeline = useTimeline(progress);
  const hasHistory =
    progress.lastLogDate !== null ||
    progress.weeks.some(({dueCount}) => dueCount > 0);

  return (
    <>
      <PendingLogsNotice clientId={clientId} />
      <EarlierLogsNotice
        progress={progress}
        onWeekCountChange={onWeekCountChange}
      />
      {hasHistory ? <WorkoutCharts progress={progress} /> : <NoProgress />}
      <MeasuresSection clientId={clientId} {...timeline} />
    </>
  );
}

/** The body of Progress for both roles. `query` is from useProgress. */
export default function ProgressView({query, ...props}) {
  return (
    <QueryState query={query} skeleton={skeleton}>
      {(progress) => <Sections progress={progress} {...props} />}
    </QueryState>
  );
}
