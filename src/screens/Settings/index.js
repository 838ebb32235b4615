import {mdiLogout} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {Button, Column, Columns, Screen} from '../../components/index.js';
import {useServices, useSignOut, useUser} from '../../hooks/index.js';
import Preferences from './partials/Preferences.js';
import Privacy from './partials/Privacy.js';
import ProfileCard from './partials/ProfileCard.js';
import SigningIn from './partials/SigningIn.js';
import TeamSection from './partials/TeamSection.js';

export default function Settings() {
  const {t} = useTranslation();
  const user = useUser();
  const signOut = useSignOut();
  const {catchUp} = useServices();

  return (
    <Screen title={t('common.tabs.Settings')} onRefresh={catchUp}>
      <ProfileCard user={user} />
      <Columns>
        <Column>
          <TeamSection user={user} />
          <Preferences user={user} />
        </Column>
        <Column>
          <SigningIn user={user} />
          <Privacy />
          <Button
            variant="outline"
            icon={mdiLogout}
            title={t('accounts.signOut')}
            onPress={signOut}
          />
        </Column>
      </Columns>
    </Screen>
  );
}
