import {mdiBellOffOutline} from '@mdi/js';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../../hooks/index.js';
import {usePermission} from '../../hooks/usePermission.js';
import {Notice} from '../index.js';

/**
 * Shows while notifications are denied. A page can't open a browser's settings,
 * so there it leads to the app's own, unless it stands `inSettings` already.
 */
export default function NotificationPermissionBanner({inSettings}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {openSettings} = useDevice().permissions;
  const [state] = usePermission('notifications');
  if (state !== 'denied') return null;

  const action = {
    title: t('notifications.denied.action'),
    onPress: () =>
      openSettings
        ? openSettings('notifications')
        : navigation.navigate('Notifications'),
  };
  return (
    <Notice
      tone="warning"
      icon={mdiBellOffOutline}
      title={t('notifications.denied.title')}
      message={t(`notifications.denied.${openSettings ? 'phone' : 'browser'}`)}
      action={openSettings || !inSettings ? action : undefined}
    />
  );
}
