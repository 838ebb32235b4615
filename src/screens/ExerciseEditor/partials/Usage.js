import {mdiFileDocumentMultipleOutline} from '@mdi/js';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Avatar,
  Button,
  Card,
  IconTile,
  ListRow,
  QueryState,
  Skeleton,
  Tag,
} from '../../../components/index.js';
import {useGetExerciseUsageQuery} from '../../../store/exercises/api.js';

const SHOWN_AT_FIRST = 5;
const TONES = {published: 'good', draft: 'warning', past: 'neutral'};

function UsageCard({programmes, templates}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [most, setMost] = useState(SHOWN_AT_FIRST);
  const stateOf = ({current, status}) => (current ? status : 'past');

  const rows = [
    ...programmes.map((programme) => (
      <ListRow
        key={programme.id}
        left={<Avatar name={programme.clientName} size={40} />}
        title={programme.clientName}
        subtitle={programme.title}
        right={
          <Tag
            title={t(`exercises.usage.${stateOf(programme)}`)}
            tone={TONES[stateOf(programme)]}
          />
        }
        onPress={() =>
          navigation.navigate('ClientDetail', {clientId: programme.clientId})
        }
      />
    )),
    ...templates.map(({id, title}) => (
      <ListRow
        key={id}
        left={<IconTile icon={mdiFileDocumentMultipleOutline} size={40} />}
        title={title}
        subtitle={t('exercises.usage.template')}
        onPress={() => navigation.navigate('Template', {templateId: id})}
      />
    )),
  ];

  if (rows.length === 0) {
    return (
      <Card
        title={t('exercises.usage.title')}
        subtitle={t('exercises.usage.none')}
      />
    );
  }
  return (
    <Card
      list
      title={t('exercises.usage.title')}
      footer={
        programmes.map(stateOf).includes('published') &&
        t('exercises.usage.reach')
      }
    >
      {rows.slice(0, most)}
      {rows.length > most && (
        <Button
          variant="clear"
          title={t('exercises.usage.showAll', {count: rows.length})}
          onPress={() => setMost(Infinity)}
        />
      )}
    </Card>
  );
}

export default function Usage({exerciseId}) {
  const usage = useGetExerciseUsageQuery(exerciseId);
  return (
    <QueryState query={usage} compact skeleton={<Skeleton rows={1} />}>
      {(uses) => <UsageCard {...uses} />}
    </QueryState>
  );
}
