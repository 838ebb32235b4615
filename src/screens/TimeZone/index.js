import {mdiCheck, mdiEarth} from '@mdi/js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {placeOf, zonesInUse} from '../../../domain/accounts/zones.js';
import {timeIn, timeZones} from '../../../domain/dates.js';
import {matcherFor} from '../../../domain/search.js';
import {
  EmptyState,
  Icon,
  List,
  ListRow,
  Screen,
  SearchField,
} from '../../components/index.js';
import {
  useDevice,
  useFormat,
  useNow,
  useToast,
  useUser,
} from '../../hooks/index.js';
import {useChangeAccountMutation} from '../../store/accounts/api.js';
import {offerDeclined} from '../../store/accounts/slice.js';

const ZONES = sortBy(zonesInUse(), placeOf);

export default function TimeZone({navigation}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const user = useUser();
  const toast = useToast();
  const format = useFormat();
  const now = useNow();
  const here = useDevice().locale.timeZone();
  const [change] = useChangeAccountMutation();
  const [search, setSearch] = useState('');
  const likely = [user.tz, here].filter((tz) => timeZones().includes(tz));
  const zones = uniq([...likely, ...ZONES]).filter(matcherFor(search));

  async function choose(tz) {
    // Someone who has just chosen a zone needn't be offered the device's.
    dispatch(offerDeclined({userId: user.id, zone: tz === here ? null : here}));
    await change({tz}).unwrap();
    toast(t('accounts.zone.changed', {place: placeOf(tz)}));
    navigation.goBack();
  }

  return (
    <Screen
      title={t('accounts.zone.title')}
      width="narrow"
      scroll={false}
      below={
        <SearchField label={t('accounts.zone.search')} onSearch={setSearch} />
      }
    >
      <List
        data={zones}
        keyExtractor={(tz) => tz}
        renderItem={({item: tz}) => (
          <ListRow
            title={placeOf(tz)}
            subtitle={tz === here ? t('accounts.thisDevice') : tz.split('/')[0]}
            badge={
              tz === user.tz && <Icon path={mdiCheck} size={20} tone="accent" />
            }
            value={format.time(timeIn(now, tz))}
            selected={tz === user.tz}
            chevron={false}
            onPress={() => choose(tz)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={mdiEarth}
            title={t('accounts.zone.noMatch')}
            message={t('accounts.zone.tryLarger')}
          />
        }
      />
    </Screen>
  );
}
