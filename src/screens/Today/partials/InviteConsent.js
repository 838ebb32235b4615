import {mdiAccountPlusOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {useToast, useUser} from '../../../hooks/index.js';
import {Button, ButtonRow, Notice} from '../../../components/index.js';
import {
  useAnswerSecondInviteMutation,
  useListSecondInvitesQuery,
} from '../../../store/invites/consentApi.js';

function Question({clientId, invite}) {
  const {t} = useTranslation();
  const toast = useToast();
  const [answerInvite] = useAnswerSecondInviteMutation();
  const {code, proName, clinicName, careTeamNames} = invite;
  const from = clinicName
    ? t('invites.consent.withClinic', {proName, clinicName})
    : proName;

  async function answer(accept) {
    await answerInvite({clientId, code, accept}).unwrap();
    toast(
      t(`invites.consent.${accept ? 'accepted' : 'declined'}`, {name: proName}),
    );
  }

  return (
    <Notice
      tone="neutral"
      icon={mdiAccountPlusOutline}
      title={t('invites.consent.title', {name: from})}
      message={t('invites.consent.message', {names: careTeamNames.join(', ')})}
    >
      <ButtonRow>
        <Button
          variant="outline"
          title={t('invites.consent.decline')}
          onPress={() => answer(false)}
        />
        <Button
          title={t('invites.consent.accept')}
          onPress={() => answer(true)}
        />
      </ButtonRow>
    </Notice>
  );
}

/** Asks a client about each professional who has invited them since they joined. */
export default function InviteConsent() {
  const {clientId} = useUser();
  const {currentData: invites = []} = useListSecondInvitesQuery(clientId);
  return invites.map((invite) => (
    <Question key={invite.code} clientId={clientId} invite={invite} />
  ));
}
