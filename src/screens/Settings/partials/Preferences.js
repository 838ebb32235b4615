import {mdiBellOutline, mdiEarth, mdiWeight} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {placeOf} from '../../../../domain/accounts/zones.js';
import {useDeviceZone} from '../../../components/AccountOffers/useDeviceZone.js';
import {Card, ChipGroup, Notice, Section} from '../../../components/index.js';
import {useFormat, useNow, useToast} from '../../../hooks/index.js';
import {useChangeAccountMutation} from '../../../store/accounts/api.js';
import SettingRow from './SettingRow.js';

function Units({user}) {
  const {t} = useTranslation();
  const toast = useToast();
  const [change, {isLoading, originalArgs}] = useChangeAccountMutation();
  return (
    <ChipGroup
      label={t('accounts.units.title')}
      hideLabel
      style={styles.units}
      options={['kg', 'lb'].map((value) => ({
        value,
        label: t(`accounts.units.${value}`),
      }))}
      value={isLoading ? originalArgs.units : user.units}
      onChange={(units) => change({units}).unwrap().catch(toast.error)}
    />
  );
}

export default function Preferences({user}) {
  const {t} = useTranslation();
  const time = useFormat().time(useNow());
  const zone = useDeviceZone(user);

  return (
    <Section title={t('accounts.settings.preferences')}>
      <Card list>
        <SettingRow
          icon={mdiBellOutline}
          title={t('notifications.title')}
          subtitle={t('notifications.summary')}
          opens="Notifications"
        />
        <SettingRow
          icon={mdiWeight}
          title={t('accounts.units.title')}
          control={<Units user={user} />}
        />
        <SettingRow
          icon={mdiEarth}
          title={t('accounts.zone.title')}
          subtitle={t('accounts.zone.now', {place: placeOf(user.tz), time})}
          opens="TimeZone"
        />
      </Card>
      {zone && (
        <Notice
          message={t('accounts.zone.differs', zone.places)}
          action={{
            title: t('accounts.offers.zone.yes', zone.places),
            onPress: zone.adopt,
          }}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({units: {marginRight: 6}});
