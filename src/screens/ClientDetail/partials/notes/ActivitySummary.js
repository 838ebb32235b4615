import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getFirstName} from '../../../../../domain/names.js';
import {
  Button,
  Card,
  QueryState,
  Skeleton,
  Text,
} from '../../../../components/index.js';
import {useFormat} from '../../../../hooks/index.js';
import {useGetNoteSummaryQuery} from '../../../../store/notes/api.js';
import {CommentList, LoadGainList} from './SummaryLists.js';
import SummaryStats from './SummaryStats.js';

const COLLAPSED_ROW_COUNT = 2;

function SummaryCard({summary, client}) {
  const {t} = useTranslation();
  const format = useFormat();
  const [maxRowCount, setMaxRowCount] = useState(COLLAPSED_ROW_COUNT);
  const {lastNoteAt, dueCount, pain, loadGains, comments} = summary;
  const hasActivity = dueCount > 0 || pain !== null;
  const hasHiddenRows =
    Math.max(loadGains.length, comments.length) > maxRowCount;

  return (
    <Card
      title={t(`notes.summary.${lastNoteAt ? 'title' : 'titleWithoutNote'}`)}
      right={
        lastNoteAt && (
          <Text variant="small" tone="muted">
            {format.ago(lastNoteAt)}
          </Text>
        )
      }
    >
      {hasActivity ? (
        <SummaryStats summary={summary} />
      ) : (
        <Text variant="small" tone="muted">
          {t('notes.summary.noActivity')}
        </Text>
      )}
      {loadGains.length > 0 && (
        <LoadGainList loadGains={loadGains.slice(0, maxRowCount)} />
      )}
      {comments.length > 0 && (
        <CommentList
          comments={comments.slice(0, maxRowCount)}
          firstName={getFirstName(client.name)}
          tz={client.tz}
        />
      )}
      {hasHiddenRows && (
        <Button
          small
          variant="clear"
          title={t('notes.summary.showAll')}
          onPress={() => setMaxRowCount(Infinity)}
        />
      )}
    </Card>
  );
}

/** "Since your last note". */
export default function ActivitySummary({client}) {
  const query = useGetNoteSummaryQuery(client.id);
  return (
    <QueryState compact query={query} skeleton={<Skeleton height={160} />}>
      {(summary) => <SummaryCard summary={summary} client={client} />}
    </QueryState>
  );
}
