import {mdiAccountMinusOutline} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Avatar,
  Card,
  IconButton,
  ListRow,
  Section,
  Tag,
  Text,
} from '../../../components/index.js';
import {useUser} from '../../../hooks/index.js';
import RemoveMemberSheet from './RemoveMemberSheet.js';

function MemberRow({member, ownerId, onRemove}) {
  const {t} = useTranslation();
  const user = useUser();
  const {id, name, email, sharedClientCount} = member;
  const isSelf = id === user.id;
  const isRemovable = user.id === ownerId && !isSelf;

  return (
    <ListRow
      left={<Avatar name={name} />}
      title={name}
      subtitle={isSelf ? t('teams.you') : email}
      right={id === ownerId && <Tag tone="info" title={t('teams.owner')} />}
      control={
        isRemovable && (
          <IconButton
            icon={mdiAccountMinusOutline}
            tone="muted"
            label={t('teams.members.removeLabel', {name})}
            onPress={onRemove}
          />
        )
      }
    >
      {!isSelf && sharedClientCount > 0 && (
        <Text variant="small" tone="muted">
          {t('teams.members.sharedClients', {count: sharedClientCount})}
        </Text>
      )}
    </ListRow>
  );
}

export default function MemberList({team: {members, ownerId}}) {
  const {t} = useTranslation();
  const [memberToRemove, setMemberToRemove] = useState(null);

  return (
    <Section title={t('teams.members.title', {count: members.length})}>
      <Card list>
        {members.map((member) => (
          <MemberRow
            key={member.id}
            member={member}
            ownerId={ownerId}
            onRemove={() => setMemberToRemove(member)}
          />
        ))}
      </Card>
      {memberToRemove && (
        <RemoveMemberSheet
          member={memberToRemove}
          onClose={() => setMemberToRemove(null)}
        />
      )}
    </Section>
  );
}
