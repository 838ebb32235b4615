import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {matcherFor} from '../../../../../domain/search.js';
import {useProgrammeWords} from '../../../../hooks/useProgrammeWords.js';
import {useListClientsQuery} from '../../../../store/clients/api.js';
import {useListProgrammesQuery} from '../../../../store/programmes/api.js';
import {
  Avatar,
  Button,
  Card,
  ListRow,
  QueryState,
  SearchField,
  Sheet,
  SwitchRow,
  Text,
} from '../../../../components/index.js';

// Searching reaches the rest.
const MOST_SHOWN = 30;

function Clients({exceptId, onChoose}) {
  const {t} = useTranslation();
  const [search, setSearch] = useState('');
  const matches = matcherFor(search);

  function renderList(clients) {
    const shown = clients.filter(
      ({id, name}) => id !== exceptId && matches(name),
    );
    if (shown.length === 0)
      return <Text tone="muted">{t('history.card.noOthers')}</Text>;
    return (
      <Card
        list
        footer={shown.length > MOST_SHOWN && t('history.card.searchForMore')}
      >
        {shown.slice(0, MOST_SHOWN).map((client) => (
          <ListRow
            key={client.id}
            left={<Avatar name={client.name} />}
            title={client.name}
            subtitle={
              client.conditionTags[0]?.title ??
              t(`common.stages.${client.stage}`)
            }
            onPress={() => onChoose(client)}
          />
        ))}
      </Card>
    );
  }

  return (
    <>
      <SearchField label={t('clientChecklist.search')} onSearch={setSearch} />
      <QueryState compact query={useListClientsQuery()}>
        {renderList}
      </QueryState>
    </>
  );
}

function Programmes({client, onChoose}) {
  const {t} = useTranslation();
  const words = useProgrammeWords();
  const [keepPersonal, setKeepPersonal] = useState(false);

  const renderList = (programmes) =>
    programmes.length === 0 ? (
      <Text tone="muted">
        {t('history.card.nothingToCopy', {name: client.name})}
      </Text>
    ) : (
      <>
        <SwitchRow
          label={t('templates.keepPersonal')}
          hint={t('templates.keepPersonalHint')}
          value={keepPersonal}
          onChange={setKeepPersonal}
        />
        <Card list>
          {programmes.map(({id, title, weeks, startDate}) => (
            <ListRow
              key={id}
              title={title}
              subtitle={`${words.date(startDate)} · ${words.weeks(weeks)}`}
              onPress={() => onChoose({copyOf: id, keepPersonal})}
            />
          ))}
        </Card>
      </>
    );

  return (
    <QueryState compact query={useListProgrammesQuery(client.id)}>
      {renderList}
    </QueryState>
  );
}

export default function CopySheet({exceptId, onChoose, onClose}) {
  const {t} = useTranslation();
  const [client, setClient] = useState(null);

  return (
    <Sheet
      title={t('history.card.fromClient')}
      subtitle={client?.name}
      onClose={onClose}
      footer={
        client && (
          <Button
            variant="outline"
            title={t('common.back')}
            onPress={() => setClient(null)}
          />
        )
      }
    >
      {client ? (
        <Programmes client={client} onChoose={onChoose} />
      ) : (
        <Clients exceptId={exceptId} onChoose={setClient} />
      )}
    </Sheet>
  );
}
