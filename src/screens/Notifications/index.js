import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/index.js';
import NotificationSettings from './partials/NotificationSettings.js';

export default function Notifications() {
  const {t} = useTranslation();
  return (
    <Screen title={t('notifications.title')} width="narrow">
      <NotificationSettings />
    </Screen>
  );
}
