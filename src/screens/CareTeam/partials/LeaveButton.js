import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button, Text} from '../../../components/index.js';
import {useConfirm, useToast, useUser} from '../../../hooks/index.js';
import {useRemoveFromCareTeamMutation} from '../../../store/teams/api.js';

export default function LeaveButton({client: {id: clientId, name, careTeam}}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const user = useUser();
  const [removeFromCareTeam] = useRemoveFromCareTeamMutation();

  async function confirmLeaving() {
    const isConfirmed = await confirm({
      title: t('teams.careTeam.leaveTitle', {name}),
      message: t('teams.careTeam.leaveMessage'),
      confirmTitle: t('teams.careTeam.leave'),
      danger: true,
    });
    if (!isConfirmed) return;
    await removeFromCareTeam({clientId, proId: user.id}).unwrap();
    navigation.navigate('Clients');
    toast(t('teams.careTeam.left', {name}));
  }

  if (careTeam.length === 1) {
    return (
      <Text variant="small" tone="muted" align="center">
        {t('teams.careTeam.lastMember')}
      </Text>
    );
  }
  return (
    <Button
      danger
      variant="clear"
      title={t('teams.careTeam.leave')}
      onPress={confirmLeaving}
    />
  );
}
