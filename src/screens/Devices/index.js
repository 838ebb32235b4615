import {mdiCellphone, mdiLaptop} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {IDLE_LIMITS} from '../../../domain/accounts/rules.js';
import {DAY} from '../../../domain/dates.js';
import {
  Button,
  Card,
  IconTile,
  ListRow,
  QueryState,
  Screen,
} from '../../components/index.js';
import {useConfirm, useFormat, useSignOut, useUser} from '../../hooks/index.js';
import {
  useListDevicesQuery,
  useSignOutDeviceMutation,
  useSignOutOtherDevicesMutation,
} from '../../store/accounts/api.js';

const HANDHELD = /iPhone|iPad|Android/;

/** Gives a function that asks, then signs out what `call` names. */
function useAskFirst() {
  const {t} = useTranslation();
  const confirm = useConfirm();
  return async (title, call) => {
    const agreed = await confirm({
      title,
      message: t('accounts.devices.effect'),
      confirmTitle: t('accounts.signOut'),
      danger: true,
    });
    if (agreed) await call().unwrap();
  };
}

function DeviceRow({device: {id, deviceName, current, lastUsedAt}}) {
  const {t} = useTranslation();
  const format = useFormat();
  const askFirst = useAskFirst();
  const signOutHere = useSignOut();
  const [signOutDevice] = useSignOutDeviceMutation();
  const name = deviceName || t('accounts.unnamedDevice');
  const signOutThere = () =>
    askFirst(t('accounts.devices.question', {name}), () => signOutDevice(id));

  return (
    <ListRow
      left={
        <IconTile
          icon={HANDHELD.test(name) ? mdiCellphone : mdiLaptop}
          tone={current ? 'good' : 'info'}
          size={40}
        />
      }
      title={name}
      subtitle={
        current
          ? t('accounts.thisDevice')
          : t('accounts.devices.lastUsed', {day: format.day(lastUsedAt)})
      }
      control={
        <Button
          variant="clear"
          small
          title={t('accounts.signOut')}
          label={t('accounts.devices.signOut', {name})}
          onPress={current ? signOutHere : signOutThere}
        />
      }
    />
  );
}

export default function Devices() {
  const {t} = useTranslation();
  const days = IDLE_LIMITS[useUser().role] / DAY;
  const askFirst = useAskFirst();
  const devices = useListDevicesQuery();
  const [signOutOthers] = useSignOutOtherDevicesMutation();

  return (
    <Screen
      title={t('accounts.devices.title')}
      width="narrow"
      onRefresh={devices.refetch}
    >
      <QueryState query={devices}>
        {({items}) => (
          <>
            <Card list footer={t('accounts.devices.idle', {days})}>
              {items.map((device) => (
                <DeviceRow key={device.id} device={device} />
              ))}
            </Card>
            {items.length > 1 && (
              <Button
                variant="outline"
                title={t('accounts.devices.signOutOthers')}
                onPress={() =>
                  askFirst(t('accounts.devices.othersQuestion'), signOutOthers)
                }
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
