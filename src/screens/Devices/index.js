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
import {useProof} from '../../components/ProofSheet/index.js';
import {useConfirm, useFormat, useSignOut, useUser} from '../../hooks/index.js';
import {
  useListDevicesQuery,
  useSignOutDeviceMutation,
  useSignOutOtherDevicesMutation,
} from '../../store/devices/api.js';

const HANDHELD = /iPhone|iPad|Android/;

/** `confirmSignOut(title, mutate)` runs `mutate` after a confirmation dialog and any reauthentication. */
function useConfirmSignOut() {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const [withProof, proofSheet] = useProof();

  async function confirmSignOut(title, mutate) {
    const agreed = await confirm({
      title,
      message: t('accounts.devices.effect'),
      confirmTitle: t('accounts.signOut'),
      danger: true,
    });
    if (agreed) await withProof(() => mutate().unwrap());
  }
  return [confirmSignOut, proofSheet];
}

function DeviceRow({
  device: {id, deviceName, current, lastUsedAt},
  confirmSignOut,
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const signOutHere = useSignOut();
  const [signOutDevice] = useSignOutDeviceMutation();
  const name = deviceName || t('accounts.unnamedDevice');
  const signOutThere = () =>
    confirmSignOut(t('accounts.devices.question', {name}), () =>
      signOutDevice(id),
    );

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
  const [confirmSignOut, proofSheet] = useConfirmSignOut();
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
                <DeviceRow
                  key={device.id}
                  device={device}
                  confirmSignOut={confirmSignOut}
                />
              ))}
            </Card>
            {items.length > 1 && (
              <Button
                variant="outline"
                title={t('accounts.devices.signOutOthers')}
                onPress={() =>
                  confirmSignOut(
                    t('accounts.devices.othersQuestion'),
                    signOutOthers,
                  )
                }
              />
            )}
          </>
        )}
      </QueryState>
      {proofSheet}
    </Screen>
  );
}
