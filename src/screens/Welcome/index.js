import {mdiKeyOutline, mdiTicketConfirmationOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {makeStyles} from '../../assets/styles/index.js';
import {Button, ListRow, Notice} from '../../components/index.js';
import EmailPage from '../../components/SignInPage/EmailPage.js';
import {
  useDevice,
  useSignInNotice,
  useWelcomeExtra,
} from '../../hooks/index.js';
import {signInByPasskey} from '../../store/accounts/signIn.js';

export default function Welcome({navigation}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const {passkeys} = useDevice();
  const ending = useSignInNotice();
  const Extra = useWelcomeExtra();

  return (
    <EmailPage
      first
      title={t('accounts.welcome.title')}
      notice={ending && <Notice role="status" message={ending.message} />}
    >
      {passkeys.supported && (
        <Button
          variant="outline"
          icon={mdiKeyOutline}
          title={t('accounts.welcome.passkey')}
          onPress={() => dispatch(signInByPasskey())}
        />
      )}
      <ListRow
        icon={mdiTicketConfirmationOutline}
        title={t('accounts.welcome.invite')}
        subtitle={t('accounts.welcome.inviteFrom')}
        onPress={() => navigation.navigate('Join')}
        style={styles.invite}
      />
      <Button
        variant="clear"
        small
        title={t('accounts.signUp.title')}
        onPress={() => navigation.navigate('ProSignUp')}
      />
      {Extra && <Extra />}
    </EmailPage>
  );
}

const useStyles = makeStyles(({colors, radius, sizes}) => ({
  invite: {
    marginTop: sizes.wideMargin,
    backgroundColor: colors.tint,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
}));
