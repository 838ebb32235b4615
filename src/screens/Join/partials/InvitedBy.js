import {useTranslation} from 'react-i18next';
import {Avatar, Card, ListRow} from '../../../components/index.js';

export default function InvitedBy({invite: {proName, clinicName, code}}) {
  const {t} = useTranslation();
  return (
    <Card list footer={t('accounts.join.codeIs', {code})}>
      <ListRow
        left={<Avatar name={proName} />}
        title={t('accounts.join.invitedBy', {proName})}
        subtitle={clinicName}
      />
    </Card>
  );
}
