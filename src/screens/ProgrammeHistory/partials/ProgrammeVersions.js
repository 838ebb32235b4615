import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {lastDayOf} from '../../../../domain/schedule.js';
import {
  Card,
  ListRow,
  QueryState,
  Section,
  Skeleton,
} from '../../../components/index.js';
import {useFormat} from '../../../hooks/index.js';
import {useVersionsInfiniteQuery} from '../../../store/history/api.js';
import VersionRow from './VersionRow.js';

function Versions({programme}) {
  const {t} = useTranslation();
  const versions = useVersionsInfiniteQuery({
    id: programme.id,
    clientId: programme.clientId,
  });

  return (
    <QueryState compact query={versions} skeleton={<Skeleton rows={2} />}>
      {({pages}) => (
        <Card list>
          {pages
            .flatMap(({items}) => items)
            .map((entry) => (
              <VersionRow
                key={entry.version}
                programme={programme}
                entry={entry}
              />
            ))}
          {versions.hasNextPage && (
            <ListRow
              tone="link"
              chevron={false}
              title={t('history.earlier')}
              onPress={() => versions.fetchNextPage()}
            />
          )}
        </Card>
      )}
    </QueryState>
  );
}

export default function ProgrammeVersions({programme}) {
  const {t} = useTranslation();
  const format = useFormat();
  const [isOpen, setOpen] = useState(programme.status !== 'archived');

  return (
    <Section
      title={`${programme.title} · ${format.dateRange(programme.startDate, lastDayOf(programme))}`}
    >
      {isOpen ? (
        <Versions programme={programme} />
      ) : (
        <Card list>
          <ListRow
            tone="link"
            chevron={false}
            title={t('history.showVersions', {count: programme.version})}
            onPress={() => setOpen(true)}
          />
        </Card>
      )}
    </Section>
  );
}
