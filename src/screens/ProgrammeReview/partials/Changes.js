import {memo} from 'react';
import {lastDayOf} from '../../../../domain/schedule.js';
import ChangeList from '../../../components/ChangeList/index.js';
import {Card} from '../../../components/index.js';
import {changesFrom} from '../../../hooks/programmeWork/remembered.js';
import {useProgrammeWords} from '../../../hooks/useProgrammeWords.js';

export default memo(function Changes({before, after, fromWeek}) {
  const words = useProgrammeWords();
  const changes = changesFrom(before, after, fromWeek);
  const dates = words.dateRange(after.startDate, lastDayOf(after));
  return (
    <>
      {(!before || changes.length === 0) && (
        <Card
          title={after.title}
          subtitle={`${dates} · ${words.weeks(after.weeks)}`}
        />
      )}
      {changes.length > 0 && <ChangeList changes={changes} />}
    </>
  );
});
