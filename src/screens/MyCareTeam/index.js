import {mdiAccountGroupOutline, mdiMessageOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {
  Avatar,
  Button,
  Card,
  EmptyState,
  ListRow,
  QueryState,
  Screen,
  Text,
} from '../../components/index.js';
import {useUser} from '../../hooks/index.js';
import {useGetClientQuery} from '../../store/clients/api.js';

export default function MyCareTeam({navigation}) {
  const {t} = useTranslation();
  const query = useGetClientQuery(useUser().clientId);

  function renderCareTeam({careTeam}) {
    if (careTeam.length === 0) {
      return (
        <EmptyState
          icon={mdiAccountGroupOutline}
          title={t('teams.myCareTeam.empty.title')}
          message={t('teams.myCareTeam.empty.message')}
        />
      );
    }
    return (
      <>
        <Text tone="muted">{t('teams.myCareTeam.explained')}</Text>
        <Card list>
          {careTeam.map(({id, name}) => (
            <ListRow key={id} left={<Avatar name={name} />} title={name} />
          ))}
        </Card>
        <Button
          variant="outline"
          icon={mdiMessageOutline}
          title={t('teams.myCareTeam.message')}
          onPress={() => navigation.navigate('Messages')}
        />
      </>
    );
  }

  return (
    <Screen
      title={t('teams.myCareTeam.title')}
      width="narrow"
      onRefresh={query.refetch}
    >
      <QueryState query={query}>{renderCareTeam}</QueryState>
    </Screen>
  );
}
