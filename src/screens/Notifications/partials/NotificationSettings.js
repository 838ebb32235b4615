import {useTranslation} from 'react-i18next';
import {togglesFor} from '../../../../domain/messages/notifications.js';
import {useToast, useUser} from '../../../hooks/index.js';
import {
  useChangeNotificationSettingsMutation,
  useGetNotificationSettingsQuery,
} from '../../../store/notifications/api.js';
import {
  Card,
  Column,
  QueryState,
  Section,
  SwitchRow,
} from '../../../components/index.js';
import NotificationPermissionBanner from '../../../components/NotificationPermissionBanner/index.js';
import QuietHours from './QuietHours.js';

const A_NIGHT = {from: '21:00', to: '07:00'};

/** Each switch saves as it is pressed. */
export default function NotificationSettings() {
  const {t} = useTranslation();
  const toast = useToast();
  const {role} = useUser();
  const query = useGetNotificationSettingsQuery();
  const [changeSettings] = useChangeNotificationSettingsMutation();
  const save = (changes) => changeSettings(changes).unwrap();

  const switchFor = (name, on = true, off = false) => (
    <SwitchRow
      key={name}
      padded
      {...t(`notifications.switches.${name}`, {returnObjects: true})}
      value={Boolean(query.currentData[name])}
      onChange={(value) => save({[name]: value ? on : off}).catch(toast.error)}
    />
  );

  return (
    <QueryState query={query} compact>
      {({quietHours}) => (
        <Column>
          <NotificationPermissionBanner inSettings />
          <Section title={t('notifications.about')}>
            <Card list>{togglesFor(role).map((name) => switchFor(name))}</Card>
          </Section>
          <Section title={t('notifications.how')}>
            <Card list>
              {switchFor('push')}
              {switchFor('email')}
              {switchFor('quietHours', A_NIGHT, null)}
              {quietHours && (
                <QuietHours
                  hours={quietHours}
                  onSave={(hours) => save({quietHours: hours})}
                />
              )}
            </Card>
          </Section>
        </Column>
      )}
    </QueryState>
  );
}
