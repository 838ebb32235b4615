import {
  mdiAccountGroupOutline,
  mdiCalendarRemoveOutline,
  mdiFolderOutline,
  mdiLogout,
  mdiTrayArrowDown,
} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {erasureAt} from '../../../domain/accounts/rules.js';
import {Button, Notice, Screen} from '../../components/index.js';
import PointList from '../../components/PointList/index.js';
import {useConfirm, useFormat, useNow, useUser} from '../../hooks/index.js';
import {useDownloadMyData} from '../../hooks/useDownloadMyData.js';
import {requestDeletion} from '../../store/privacy/deletion.js';

const STEPS = {
  signedOut: mdiLogout,
  others: mdiAccountGroupOutline,
  erased: mdiCalendarRemoveOutline,
  kept: mdiFolderOutline,
};

export default function DataDeletion() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const download = useDownloadMyData();
  const {role} = useUser();
  const date = useFormat().date(erasureAt(useNow()), 'full');

  async function request() {
    const agreed = await confirm({
      title: t('privacy.deletion.question'),
      message: t('privacy.deletion.effect', {date}),
      confirmTitle: t('privacy.deletion.confirm'),
      cancelTitle: t('privacy.deletion.cancel'),
      danger: true,
    });
    if (!agreed) return;
    await dispatch(requestDeletion(t('privacy.deletion.requested', {date})));
  }

  return (
    <Screen
      title={t('privacy.deletion.title')}
      width="narrow"
      footer={
        <Button danger title={t('privacy.deletion.title')} onPress={request} />
      }
    >
      <PointList
        icons={STEPS}
        textsAt={`privacy.deletion.${role}`}
        values={{date}}
      />
      <Notice
        icon={mdiTrayArrowDown}
        message={t('privacy.deletion.keepCopy')}
        action={{title: t('privacy.download.title'), onPress: download}}
      />
    </Screen>
  );
}
