import {mdiClipboardPulseOutline, mdiWalk} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Card, IconTile, ListRow} from '../../components/index.js';
import BackToWelcome from '../../components/SignInPage/BackToWelcome.js';
import SignInPage from '../../components/SignInPage/index.js';
import {selectAccounts} from '../../store/accounts/slice.js';

const ROLES = [
  {role: 'client', icon: mdiWalk, screen: 'Join'},
  {role: 'pro', icon: mdiClipboardPulseOutline, screen: 'ProSignUp'},
];

export default function ChooseRole({navigation}) {
  const {t} = useTranslation();
  const {attempt, newcomer} = useSelector(selectAccounts);
  if (!newcomer) return <BackToWelcome />;

  return (
    <SignInPage
      title={t('accounts.role.title')}
      intro={t('accounts.role.intro', {email: attempt.email})}
    >
      {ROLES.map(({role, icon, screen}) => (
        <Card key={role} list>
          <ListRow
            left={<IconTile icon={icon} size={56} />}
            title={t(`accounts.role.${role}.title`)}
            subtitle={t(`accounts.role.${role}.about`)}
            onPress={() => navigation.navigate(screen)}
          />
        </Card>
      ))}
    </SignInPage>
  );
}
