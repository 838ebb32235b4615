import {mdiAccountClockOutline} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AwayNoticeForm from './AwayNoticeForm.js';
import {
  Button,
  Notice,
  QueryState,
  Screen,
  SearchField,
  Sheet,
} from '../../../components/index.js';
import {useGetAwayNoticeQuery} from '../../../store/messages/api.js';
import ThreadList from './ThreadList.js';

/** A professional's threads, one for each client. */
export default function Caseload({threads}) {
  const {t} = useTranslation();
  const {data: away} = useGetAwayNoticeQuery();
  const [search, setSearch] = useState('');
  const [editing, setEditing] = useState(false);
  const [unsaved, setUnsaved] = useState(false);
  const edit = () => setEditing(true);
  const close = () => setEditing(false);

  const awayReminder = away?.text ? (
    <Notice
      tone="warning"
      icon={mdiAccountClockOutline}
      title={t('messages.away.yours')}
      message={away.text}
      action={{title: t('common.edit'), onPress: edit}}
    />
  ) : null;

  return (
    <Screen
      title={t('messages.title')}
      scroll={false}
      actions={
        <Button
          variant="outline"
          small
          title={t('messages.away.title')}
          onPress={edit}
        />
      }
      below={
        threads.data?.length > 0 && (
          <SearchField label={t('messages.search')} onSearch={setSearch} />
        )
      }
    >
      <QueryState query={threads} padded>
        {(list) => (
          <ThreadList
            threads={list}
            search={search}
            header={awayReminder}
            onRefresh={threads.refetch}
          />
        )}
      </QueryState>
      <Sheet
        visible={editing}
        title={t('messages.away.title')}
        unsaved={unsaved}
        onClose={close}
      >
        <AwayNoticeForm onSaved={close} onDirtyChange={setUnsaved} />
      </Sheet>
    </Screen>
  );
}
