import {memo} from 'react';
import ChangeList from '../../../components/ChangeList/index.js';
import ProgrammeSummary from '../../../components/ProgrammeSummary/index.js';
import {changesFrom} from '../../../hooks/programmeWork/remembered.js';

export default memo(function Changes({before, after, fromWeek}) {
  const changes = changesFrom(before, after, fromWeek);
  return (
    <>
      {(!before || changes.length === 0) && (
        <ProgrammeSummary programme={after} />
      )}
      {changes.length > 0 && <ChangeList changes={changes} />}
    </>
  );
});
