import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Sheet, SwitchRow, Text} from '../../../components/index.js';
import {useToast} from '../../../hooks/index.js';
import {useRemoveTeamMemberMutation} from '../../../store/teams/api.js';

export default function RemoveMemberSheet({member, onClose}) {
  const {t} = useTranslation();
  const toast = useToast();
  const [removeMember] = useRemoveTeamMemberMutation();
  const {id: memberId, name, sharedClientCount} = member;
  const hasSharedClients = sharedClientCount > 0;
  const [removeFromCareTeams, setRemoveFromCareTeams] =
    useState(hasSharedClients);

  async function submitRemoval() {
    await removeMember({memberId, removeFromCareTeams}).unwrap();
    onClose();
    toast(t('teams.members.removed', {name}));
  }

  return (
    <Sheet
      title={t('teams.members.removeTitle', {name})}
      onClose={onClose}
      footer={
        <Button danger title={t('common.remove')} onPress={submitRemoval} />
      }
    >
      <Text tone="muted">{t('teams.members.removeMessage')}</Text>
      {hasSharedClients && (
        <SwitchRow
          label={t('teams.members.removeFromCareTeams', {
            count: sharedClientCount,
          })}
          hint={t('teams.members.removeFromCareTeamsHint')}
          value={removeFromCareTeams}
          onChange={setRemoveFromCareTeams}
        />
      )}
    </Sheet>
  );
}
