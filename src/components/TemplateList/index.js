import {mdiClipboardTextOutline} from '@mdi/js';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {matcherFor} from '../../../domain/search.js';
import {space} from '../../assets/styles/index.js';
import {useUser} from '../../hooks/index.js';
import {useAddStarterSetMutation} from '../../store/exercises/api.js';
import {useListTemplatesQuery} from '../../store/templates/api.js';
import {
  Card,
  EmptyState,
  IconTile,
  ListRow,
  QueryState,
  Tag,
} from '../index.js';

export const templateSummary = (t, {weeks, daysAWeek, exerciseCount}) =>
  [
    t('programmes.weekCount', {count: weeks}),
    t('templates.daysAWeek', {count: daysAWeek}),
    t('templates.exercises', {count: exerciseCount}),
  ].join(' · ');

function TemplateRow({template, onPress}) {
  const {t} = useTranslation();
  const isOwn = useUser().id === template.ownerProId;
  const marks = [
    template.starter && t('templates.starter'),
    template.shared &&
      (isOwn
        ? t('templates.shared')
        : t('templates.sharedBy', {name: template.ownerName})),
  ].filter(Boolean);

  return (
    <ListRow
      left={<IconTile icon={mdiClipboardTextOutline} />}
      title={template.title}
      subtitle={templateSummary(t, template)}
      onPress={onPress}
    >
      {marks.length > 0 && (
        <Tag
          tone={template.shared ? 'info' : 'neutral'}
          title={marks.join(' · ')}
          style={styles.marks}
        />
      )}
    </ListRow>
  );
}

/** The user's and their team's templates. Without `onChoose`, a row opens its template. */
export default function TemplateList({search = '', onChoose}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [addStarterSet] = useAddStarterSetMutation();
  const choose =
    onChoose ?? ((templateId) => navigation.navigate('Template', {templateId}));

  function renderList(templates) {
    const matches = matcherFor(search);
    const shown = templates.filter(({title}) => matches(title));
    if (templates.length === 0) {
      return (
        <EmptyState
          icon={mdiClipboardTextOutline}
          title={t('templates.empty.title')}
          message={t('templates.empty.message')}
          action={{
            title: t('templates.empty.action'),
            onPress: () => addStarterSet().unwrap(),
          }}
        />
      );
    }
    if (shown.length === 0)
      return <EmptyState title={t('templates.noMatch')} />;
    return (
      <Card list>
        {shown.map((template) => (
          <TemplateRow
            key={template.id}
            template={template}
            onPress={() => choose(template.id)}
          />
        ))}
      </Card>
    );
  }

  return <QueryState query={useListTemplatesQuery()}>{renderList}</QueryState>;
}

const styles = StyleSheet.create({marks: {marginTop: space.xs}});
