import {
  mdiCalendarRemoveOutline,
  mdiHistory,
  mdiTrashCanOutline,
} from '@mdi/js';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  useConfirm,
  useDraft,
  useFormat,
  useServices,
} from '../../../../hooks/index.js';
import {
  discardWork,
  workKeyOf,
} from '../../../../hooks/programmeWork/unsavedWork.js';
import {useUnsavedProgrammes} from '../../../../hooks/programmeWork/useUnsavedProgrammes.js';
import {
  useCancelScheduleMutation,
  useDeleteDraftMutation,
} from '../../../../store/programmes/api.js';
import {Card, ListRow, Menu, Tag} from '../../../../components/index.js';

function DraftRow({
  draft: {id, clientId, title, version, scheduled, updatedAt},
  onPress,
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const confirm = useConfirm();
  const {drafts} = useServices();
  const [cancelSchedule] = useCancelScheduleMutation();
  const [deleteDraft] = useDeleteDraftMutation();

  async function remove() {
    const agreed = await confirm({
      title: t('history.card.confirmDelete', {title}),
      message: t('history.card.deleteMessage'),
      confirmTitle: t('common.delete'),
      danger: true,
    });
    if (!agreed) return;
    await deleteDraft({id, clientId}).unwrap();
    discardWork(drafts, workKeyOf({clientId, programmeId: id}));
  }

  const historyItem = {
    title: t('history.title'),
    icon: mdiHistory,
    onPress: () => navigation.navigate('ProgrammeHistory', {clientId}),
  };
  const removeItem = scheduled
    ? {
        title: t('history.card.cancelSchedule'),
        icon: mdiCalendarRemoveOutline,
        onPress: () => cancelSchedule({id, clientId}).unwrap(),
      }
    : {
        title: t('history.card.deleteDraft'),
        icon: mdiTrashCanOutline,
        danger: true,
        onPress: remove,
      };

  return (
    <ListRow
      title={title}
      subtitle={
        scheduled
          ? t('history.card.publishesOn', {
              date: format.date(scheduled.startDate),
              version: scheduled.version,
            })
          : t('history.card.draftSaved', {
              when: format.date(updatedAt),
              version,
            })
      }
      chevron={false}
      badge={
        <Tag
          tone={scheduled ? 'info' : 'warning'}
          title={t(`history.states.${scheduled ? 'scheduled' : 'draft'}`)}
        />
      }
      control={
        <Menu
          label={t('history.card.optionsFor', {title})}
          items={[historyItem, removeItem]}
        />
      }
      onPress={onPress}
    />
  );
}

function UnsavedRow({workKey, onPress}) {
  const {t} = useTranslation();
  const [work] = useDraft(workKey);
  return (
    <ListRow
      title={work?.details.title.trim() || t('programmes.editor.title')}
      subtitle={t('history.card.unsavedHint')}
      badge={<Tag tone="warning" title={t('history.states.unsaved')} />}
      onPress={onPress}
    />
  );
}

export default function Drafts({client, drafts, onEdit}) {
  const unsavedProgrammes = useUnsavedProgrammes(client.id);
  if (unsavedProgrammes.length === 0 && drafts.length === 0) return null;

  return (
    <Card list>
      {unsavedProgrammes.map(({key, source}) => (
        <UnsavedRow
          key={key}
          workKey={key}
          onPress={() => onEdit('new', source)}
        />
      ))}
      {drafts.map((draft) => (
        <DraftRow
          key={draft.id}
          draft={draft}
          onPress={() => onEdit(draft.id)}
        />
      ))}
    </Card>
  );
}
