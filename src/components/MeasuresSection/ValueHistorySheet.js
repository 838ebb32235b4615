import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/index.js';
import {useMeasureFormat} from '../../hooks/useMeasureFormat.js';
import {Card, EmptyState, ListRow, Sheet} from '../index.js';
import ValueSheet from './ValueSheet.js';

export default function ValueHistorySheet({measure, client, onClose}) {
  const {t} = useTranslation();
  const format = useFormat(client.tz);
  const {formatValue} = useMeasureFormat(measure);
  const [selectedEntry, setSelectedEntry] = useState(null);
  const entries = [...measure.values].reverse();

  if (selectedEntry) {
    return (
      <ValueSheet
        measure={measure}
        client={client}
        entry={selectedEntry}
        onClose={() => setSelectedEntry(null)}
      />
    );
  }
  return (
    <Sheet
      title={t('measures.value.historyTitle')}
      subtitle={measure.name}
      onClose={onClose}
    >
      <Card list>
        {entries.length === 0 && (
          <EmptyState compact title={t('measures.card.noValues')} />
        )}
        {entries.map((entry) => (
          <ListRow
            key={entry.id}
            title={formatValue(entry.value)}
            subtitle={t('measures.value.recordedBy', {
              date: format.date(entry.date),
              name: entry.recordedByName,
            })}
            onPress={() => setSelectedEntry(entry)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
