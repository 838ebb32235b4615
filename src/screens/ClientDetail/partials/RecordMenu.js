import {
  mdiAccountGroupOutline,
  mdiAccountOffOutline,
  mdiArchiveOutline,
  mdiDeleteOutline,
  mdiHistory,
  mdiPauseCircleOutline,
  mdiPencilOutline,
  mdiSignalCellular3,
} from '@mdi/js';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {mayDetach} from '../../../../domain/clients/invites.js';
import {Menu} from '../../../components/index.js';
import {useConfirm, useNow, useToast} from '../../../hooks/index.js';
import {useDeleteClientMutation} from '../../../store/clients/recordApi.js';
import ArchiveSheet from './ArchiveSheet.js';
import DetachSheet from './DetachSheet.js';
import PauseSheet from './PauseSheet.js';
import StageSheet from './StageSheet.js';

export default function RecordMenu({client}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const now = useNow();
  const [deleteClient] = useDeleteClientMutation();
  const [{OpenSheet}, setOpen] = useState({});
  const {id: clientId, name, status} = client;
  const writable = !client.deletionRequestedAt;

  const go = (screen) => () => navigation.navigate(screen, {clientId});
  const show = (Sheet) => () => setOpen({OpenSheet: Sheet});
  const item = (key, icon, onPress) => ({
    title: t(`clients.menu.${key}`),
    danger: key === 'delete',
    icon,
    onPress,
  });

  async function deleteRecord() {
    const agreed = await confirm({
      title: t('clients.deleting.title', {name}),
      message: t('clients.deleting.message'),
      confirmTitle: t('common.delete'),
      danger: true,
    });
    if (!agreed) return;
    await deleteClient({clientId}).unwrap();
    toast(t('clients.deleting.done'));
    navigation.goBack();
  }

  const items = [
    writable && item('details', mdiPencilOutline, go('ClientProfile')),
    writable && item('stage', mdiSignalCellular3, show(StageSheet)),
    item('careTeam', mdiAccountGroupOutline, go('CareTeam')),
    item('access', mdiHistory, go('AccessHistory')),
    status === 'active' &&
      !client.pause &&
      item('pause', mdiPauseCircleOutline, show(PauseSheet)),
    status !== 'archived' &&
      item('archive', mdiArchiveOutline, show(ArchiveSheet)),
    mayDetach(client, now) &&
      item('detach', mdiAccountOffOutline, show(DetachSheet)),
    !client.clientUserId && item('delete', mdiDeleteOutline, deleteRecord),
  ];

  return (
    <>
      <Menu label={t('clients.menu.label')} items={items} />
      {OpenSheet && <OpenSheet client={client} onClose={() => setOpen({})} />}
    </>
  );
}
