import {mdiAccountSearchOutline} from '@mdi/js';
import partition from 'lodash/partition.js';
import {useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {caseloadOf} from '../../../../domain/clients/caseload.js';
import {dateIn} from '../../../../domain/dates.js';
import {space} from '../../../assets/styles/index.js';
import {EmptyState, List} from '../../../components/index.js';
import {useNow, useOpenParams} from '../../../hooks/index.js';
import ClientRow from './ClientRow.js';
import Filters from './Filters.js';

export default function Caseload({clients, search, onRefresh}) {
  const {t} = useTranslation();
  const openId = useOpenParams()?.clientId;
  const now = useNow();
  const [filters, setFilters] = useState({});
  const caseload = useMemo(
    () => caseloadOf(clients, {...filters, search}),
    [clients, filters, search],
  );
  // The chips answer a tap at once, and the rows follow.
  const {status, needingAttention, others} = useDeferredValue(caseload);
  const [paused, unpaused] = partition(
    others,
    ({pause, tz}) =>
      status === 'active' && pause && pause.from <= dateIn(now, tz),
  );
  const sections = [
    {key: 'attention', data: needingAttention},
    {key: status, data: unpaused},
    {key: 'paused', data: paused},
  ]
    .filter(({data}) => data.length > 0)
    .map(({key, data}) => ({
      key,
      data,
      title: t(`clients.groups.${key}`, {count: data.length}),
    }));
  const nobody = `clients.nobody.${search || filters.stage ? 'found' : status}`;

  return (
    <List
      sections={sections}
      onRefresh={onRefresh}
      initialNumToRender={10}
      renderItem={({item}) => (
        <ClientRow client={item} selected={item.id === openId} />
      )}
      ListHeaderComponentStyle={styles.filters}
      ListHeaderComponent={
        <Filters
          status={caseload.status}
          stage={filters.stage}
          counts={caseload.counts}
          searching={search !== ''}
          onChange={(change) => setFilters({...filters, ...change})}
        />
      }
      ListEmptyComponent={
        <EmptyState
          icon={mdiAccountSearchOutline}
          title={t(`${nobody}.title`)}
          message={t(`${nobody}.message`)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({filters: {paddingBottom: space.xs}});
