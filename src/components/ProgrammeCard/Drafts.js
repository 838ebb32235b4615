import {mdiCalendarRemoveOutline, mdiTrashCanOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {useConfirm, useDraft, useFormat} from '../../hooks/index.js';
import {workKeyOf} from '../../hooks/programmeWork/unsavedWork.js';
import {
  useCancelScheduleMutation,
  useDeleteDraftMutation,
} from '../../store/programmes/api.js';
import {Card, ListRow, Menu, Tag} from '../index.js';

function DraftRow({
  draft: {id, clientId, title, version, scheduled, updatedAt},
  onPress,
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const [cancelSchedule] = useCancelScheduleMutation();
  const [deleteDraft] = useDeleteDraftMutation();

  async function remove() {
    const agreed = await confirm({
      title: t('history.card.confirmDelete', {title}),
      message: t('history.card.deleteMessage'),
      confirmTitle: t('common.delete'),
      danger: true,
    });
    if (agreed) await deleteDraft({id, clientId}).unwrap();
  }

  const option = scheduled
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
      right={
        <Tag
          tone={scheduled ? 'info' : 'warning'}
          title={t(`history.states.${scheduled ? 'scheduled' : 'draft'}`)}
        />
      }
      control={
        <Menu label={t('history.card.optionsFor', {title})} items={[option]} />
      }
      onPress={onPress}
    />
  );
}

export default function Drafts({client, drafts, onEdit}) {
  const {t} = useTranslation();
  const [unsaved] = useDraft(
    workKeyOf({clientId: client.id, programmeId: 'new'}),
  );
  if (!unsaved && drafts.length === 0) return null;

  return (
    <Card list>
      {unsaved && (
        <ListRow
          title={t('history.card.unsavedProgramme')}
          subtitle={t('history.card.unsavedHint')}
          onPress={() => onEdit('new')}
        />
      )}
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
