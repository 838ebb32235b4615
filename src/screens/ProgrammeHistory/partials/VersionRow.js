import {useNavigation} from '@react-navigation/native';
import upperFirst from 'lodash/upperFirst.js';
import {useTranslation} from 'react-i18next';
import {ListRow, Tag, Text} from '../../../components/index.js';
import {useFormat} from '../../../hooks/index.js';

const MOST_NAMED = 3;
const TONES = {
  published: 'good',
  scheduled: 'info',
  draft: 'warning',
  replaced: 'neutral',
};

function stateOf(
  {status, publishedVersion, scheduled},
  {version, publishedAt},
) {
  if (status === 'published' && version === publishedVersion)
    return 'published';
  if (version === scheduled?.version) return 'scheduled';
  return publishedAt ? 'replaced' : 'draft';
}

function summaryOf(t, {version, changes}) {
  if (version === 1) return t('history.first');
  const phrases = new Set(
    changes.map(({type, subject, name, workout}) =>
      t(`history.change.${type}`, {
        name: name ?? workout?.name ?? t(`history.change.${subject}`),
      }),
    ),
  );
  const named = upperFirst([...phrases].slice(0, MOST_NAMED).join(', '));
  return phrases.size > MOST_NAMED
    ? t('history.andMore', {changes: named, count: phrases.size - MOST_NAMED})
    : named;
}

export default function VersionRow({programme, entry}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const {version, savedByName, savedAt, logCount} = entry;
  const state = stateOf(programme, entry);
  const facts = [
    savedByName,
    format.dayTime(savedAt),
    logCount > 0 && t('history.logs', {count: logCount}),
  ];

  return (
    <ListRow
      title={t('history.version', {version})}
      badge={<Tag tone={TONES[state]} title={t(`history.states.${state}`)} />}
      subtitle={facts.filter(Boolean).join(' · ')}
      onPress={() =>
        navigation.navigate('ProgrammeVersion', {
          clientId: programme.clientId,
          programmeId: programme.id,
          version,
        })
      }
    >
      <Text variant="small">{summaryOf(t, entry)}</Text>
    </ListRow>
  );
}
