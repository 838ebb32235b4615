import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import InviteeSheet from '../../../components/InviteCard/InviteeSheet.js';
import {useDetachAccountMutation} from '../../../store/invites/api.js';

export default function DetachSheet({client: {id, name, email}, onClose}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [detachAccount] = useDetachAccountMutation();

  async function detach(person) {
    const invite = await detachAccount({clientId: id, ...person}).unwrap();
    navigation.replace('ClientDetail', {clientId: invite.clientId});
  }

  return (
    <InviteeSheet
      title={t('invites.detach.title')}
      explained={t('invites.detach.explained', {email})}
      action={{title: t('invites.detach.submit'), danger: true}}
      person={{name, email: ''}}
      onSubmit={detach}
      onClose={onClose}
    />
  );
}
