import {mdiClipboardPulseOutline, mdiTicketConfirmationOutline} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Button, Notice} from '../../components/index.js';
import EmailPage from '../../components/SignInPage/EmailPage.js';
import SignInPage from '../../components/SignInPage/index.js';
import {selectAccounts} from '../../store/accounts/slice.js';
import Details from './partials/Details.js';

export default function ProSignUp({navigation}) {
  const {t} = useTranslation();
  const {attempt, newcomer} = useSelector(selectAccounts);
  const [meansIt, setMeansIt] = useState(false);

  if (!newcomer?.mayBePro) {
    return (
      <EmailPage
        icon={mdiClipboardPulseOutline}
        title={t('accounts.signUp.title')}
        intro={t('accounts.signUp.intro')}
        intent={{asPro: true}}
        notice={
          newcomer && (
            <Notice
              role="alert"
              tone="warning"
              message={t('accounts.signUp.clinicOnly', attempt)}
            />
          )
        }
      />
    );
  }
  if (newcomer.invited && !meansIt) {
    return (
      <SignInPage
        icon={mdiTicketConfirmationOutline}
        title={t('accounts.signUp.invited.title')}
        intro={t('accounts.signUp.invited.intro', attempt)}
      >
        <Button
          title={t('accounts.signUp.invited.join')}
          onPress={() => navigation.replace('Join')}
        />
        <Button
          variant="outline"
          title={t('accounts.signUp.invited.carryOn')}
          onPress={() => setMeansIt(true)}
        />
      </SignInPage>
    );
  }
  return <Details email={attempt.email} />;
}
