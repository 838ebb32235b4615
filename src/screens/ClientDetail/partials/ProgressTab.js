import {useState} from 'react';
import {DEFAULT_WEEK_COUNT} from '../../../../domain/progress/period.js';
import {Row} from '../../../components/index.js';
import ProgressView from '../../../components/ProgressView/index.js';
import PeriodMenu from '../../../components/ProgressView/PeriodMenu.js';
import {useProgress} from '../../../hooks/useProgress.js';
import ExportMenu from './ExportMenu.js';
import TabPage from './TabPage.js';

export default function ProgressTab({client}) {
  const [weekCount, setWeekCount] = useState(DEFAULT_WEEK_COUNT);
  const query = useProgress({clientId: client.id, weekCount});

  return (
    <TabPage clientId={client.id}>
      <Row spread wrap>
        <PeriodMenu weekCount={weekCount} onChange={setWeekCount} />
        <ExportMenu client={client} weekCount={weekCount} />
      </Row>
      <ProgressView
        clientId={client.id}
        query={query}
        onWeekCountChange={setWeekCount}
      />
    </TabPage>
  );
}
