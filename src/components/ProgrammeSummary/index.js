import {lastDayOf} from '../../../domain/schedule.js';
import {useProgrammeWords} from '../../hooks/useProgrammeWords.js';
import {Card} from '../index.js';

/** The title, date range and length of a version or a plan. */
export default function ProgrammeSummary({programme}) {
  const words = useProgrammeWords();
  const dateRange = words.dateRange(programme.startDate, lastDayOf(programme));
  return (
    <Card
      title={programme.title}
      subtitle={`${dateRange} · ${words.weeks(programme.weeks)}`}
    />
  );
}
