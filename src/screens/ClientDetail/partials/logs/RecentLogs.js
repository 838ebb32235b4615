import {mdiClipboardCheckOutline, mdiPlus} from '@mdi/js';
import {useNavigation} from '@react-navigation/native';
import uniqBy from 'lodash/uniqBy.js';
import {useTranslation} from 'react-i18next';
import {useOutbox} from '../../../../hooks/index.js';
import {usePlan} from '../../../../hooks/usePlan.js';
import {useListLogsInfiniteQuery} from '../../../../store/logs/api.js';
import {
  aboutClient,
  LOG_KINDS,
  unsentOf,
  withCorrections,
} from '../../../../store/logs/unsent.js';
import {
  Button,
  Card,
  EmptyState,
  QueryState,
  Section,
} from '../../../../components/index.js';
import RefusedWork from '../../../../components/workout/RefusedWork.js';
import LogRow from './LogRow.js';

/** A client's logs on their record, and the way to add one in the clinic. */
export default function RecentLogs({clientId}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const query = useListLogsInfiniteQuery(clientId);
  const plan = usePlan({clientId}).currentData;
  const unsent = aboutClient(useOutbox(...LOG_KINDS).items, clientId);
  const canLog =
    plan?.publications.length > 0 && plan.client.status !== 'archived';

  function rowsOf({pages}) {
    const logs = uniqBy(
      [
        ...unsentOf(unsent, 'log').reverse(),
        ...pages.flatMap(({items}) => items),
      ],
      'id',
    );
    if (logs.length === 0) {
      return (
        <EmptyState
          compact
          icon={mdiClipboardCheckOutline}
          title={t('logs.recent.emptyTitle')}
          message={t('logs.recent.emptyMessage')}
        />
      );
    }
    return logs.map((log) => (
      <LogRow
        key={log.id}
        log={withCorrections(log, unsent)}
        tz={plan?.client.tz}
      />
    ));
  }

  return (
    <Section
      title={t('logs.recent.title')}
      action={
        canLog && {
          title: t('logs.clinic.title'),
          icon: mdiPlus,
          onPress: () => navigation.navigate('ClinicLog', {clientId}),
        }
      }
    >
      <RefusedWork clientId={clientId} />
      <QueryState compact query={query}>
        {(data) => (
          <Card list>
            {rowsOf(data)}
            {query.hasNextPage && (
              <Button
                variant="clear"
                small
                title={t('logs.recent.more')}
                onPress={query.fetchNextPage}
              />
            )}
          </Card>
        )}
      </QueryState>
    </Section>
  );
}
