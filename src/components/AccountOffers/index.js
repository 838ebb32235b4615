import {mdiEarth, mdiFingerprint} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {useDevice, useOnline, useToast} from '../../hooks/index.js';
import {addPasskey, useListPasskeysQuery} from '../../store/accounts/api.js';
import {
  offerDeclined,
  passkeyOfferChanged,
  selectAccounts,
} from '../../store/accounts/slice.js';
import {Button, Column, IconTile, Row, Sheet, Text} from '../index.js';
import {useDeviceZone} from './useDeviceZone.js';

function Offer({subject, values, icon, onAccept, onDecline}) {
  const {t} = useTranslation();
  const text = (key) => t(`accounts.offers.${subject}.${key}`, values);
  return (
    <Sheet
      title={text('title')}
      onClose={onDecline}
      footer={
        <>
          <Button variant="outline" title={text('no')} onPress={onDecline} />
          <Button title={text('yes')} onPress={onAccept} />
        </>
      }
    >
      <Row gap="md">
        <IconTile icon={icon} size={56} />
        <Column grow>
          <Text>{text('message')}</Text>
        </Column>
      </Row>
    </Sheet>
  );
}

/** Offers a passkey after a sign-in by email, and the device's zone after a move. */
export default function AccountOffers({user}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const toast = useToast();
  const online = useOnline();
  const {passkeys} = useDevice();
  const zone = useDeviceZone(user);
  const accounts = useSelector(selectAccounts);
  const declined = accounts.declined[user.id] ?? {};
  const {currentData: owned} = useListPasskeysQuery(undefined, {
    skip: !accounts.offerPasskey || !passkeys.supported || declined.passkey,
  });
  const decline = (offer) =>
    dispatch(offerDeclined({userId: user.id, ...offer}));

  async function acceptPasskey() {
    if (!(await dispatch(addPasskey()))) return;
    dispatch(passkeyOfferChanged(false));
    toast(t('accounts.passkeys.added'));
  }

  if (!online) return null;
  if (owned?.items.length === 0) {
    return (
      <Offer
        subject="passkey"
        icon={mdiFingerprint}
        onAccept={acceptPasskey}
        onDecline={() => decline({passkey: true})}
      />
    );
  }
  if (!zone || declined.zone === zone.tz) return null;
  return (
    <Offer
      subject="zone"
      values={zone.places}
      icon={mdiEarth}
      onAccept={zone.adopt}
      onDecline={() => decline({zone: zone.tz})}
    />
  );
}
