import {mdiCellphoneLink, mdiEmailOutline, mdiKeyOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {Card, Section} from '../../../components/index.js';
import SettingRow from './SettingRow.js';

export default function SigningIn({user}) {
  const {t} = useTranslation();
  return (
    <Section title={t('accounts.settings.signingIn')}>
      <Card list>
        <SettingRow
          icon={mdiEmailOutline}
          title={t('accounts.email')}
          subtitle={user.email}
          opens="ChangeEmail"
        />
        <SettingRow
          icon={mdiKeyOutline}
          title={t('accounts.passkeys.title')}
          subtitle={t('accounts.passkeys.about')}
          opens="Passkeys"
        />
        <SettingRow
          icon={mdiCellphoneLink}
          title={t('accounts.devices.title')}
          subtitle={t('accounts.devices.about')}
          opens="Devices"
        />
      </Card>
    </Section>
  );
}
