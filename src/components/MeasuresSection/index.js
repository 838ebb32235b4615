import {mdiPlus, mdiRuler} from '@mdi/js';
import chunk from 'lodash/chunk.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getFirstName} from '../../../domain/names.js';
import {useUser} from '../../hooks/index.js';
import {useGetClientQuery} from '../../store/clients/api.js';
import {useListMeasuresQuery} from '../../store/measures/api.js';
import {
  Card,
  Column,
  Columns,
  EmptyState,
  QueryState,
  Section,
  Skeleton,
} from '../index.js';
import StageCriteria from '../StageCriteria/index.js';
import AddMeasureSheet from './AddMeasureSheet.js';
import MeasureCard from './MeasureCard.js';

function MeasureGrid({measures, ...cardProps}) {
  return (
    <Column>
      <StageCriteria client={cardProps.client} />
      {chunk(measures, 2).map((pair) => (
        <Columns key={pair[0].id}>
          {pair.map((measure) => (
            <MeasureCard key={measure.id} measure={measure} {...cardProps} />
          ))}
        </Columns>
      ))}
    </Column>
  );
}

/**
 * A client's measures: editable for professionals, read-only for the client.
 * `chartProps` (`from`, `to`, `markers`, `height`) are passed to each LineChart.
 */
export default function MeasuresSection({clientId, ...chartProps}) {
  const {t} = useTranslation();
  const {role} = useUser();
  const client = useGetClientQuery(clientId).currentData;
  const query = useListMeasuresQuery(clientId);
  const [isAdding, setAdding] = useState(false);
  if (!client) return null;

  const isEditable = role === 'pro' && !client.deletionRequestedAt;
  const hasMeasures = query.currentData?.length > 0;
  if (!isEditable && !hasMeasures) return null;

  const addAction = {
    title: t('measures.add'),
    icon: mdiPlus,
    onPress: () => setAdding(true),
  };
  return (
    <Section
      title={t('measures.title')}
      action={isEditable && hasMeasures && addAction}
    >
      <QueryState compact query={query} skeleton={<Skeleton height={220} />}>
        {(measures) =>
          hasMeasures ? (
            <MeasureGrid
              measures={measures}
              client={client}
              isEditable={isEditable}
              chartProps={chartProps}
            />
          ) : (
            <Card>
              <EmptyState
                compact
                icon={mdiRuler}
                title={t('measures.empty.title')}
                message={t('measures.empty.message', {
                  name: getFirstName(client.name),
                })}
                action={addAction}
              />
            </Card>
          )
        }
      </QueryState>
      {isAdding && (
        <AddMeasureSheet client={client} onClose={() => setAdding(false)} />
      )}
    </Section>
  );
}
