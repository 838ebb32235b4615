import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Avatar, Card, ListRow, Text} from '../../../components/index.js';
import {useFormat} from '../../../hooks/index.js';

function formatClinic({clinicName, clinicPhone}, t) {
  if (!clinicName) return clinicPhone || t('accounts.profile.addClinic');
  return `${clinicName}\n${clinicPhone || t('accounts.profile.addPhone')}`;
}

export default function ProfileCard({user}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const format = useFormat();
  const subtitle =
    user.role === 'pro'
      ? formatClinic(user, t)
      : t('accounts.profile.joined', {
          date: format.date(user.createdAt, 'full'),
        });

  return (
    <Card list>
      <ListRow
        left={<Avatar name={user.name} size={56} />}
        title={user.name}
        subtitle={subtitle}
        right={
          <Text variant="label" tone="link">
            {t('common.edit')}
          </Text>
        }
        chevron={false}
        onPress={() => navigate('Profile')}
      />
    </Card>
  );
}
