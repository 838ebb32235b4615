import {useTranslation} from 'react-i18next';
import {clocksDiffer, placeOf} from '../../../domain/accounts/zones.js';
import {useDevice, useNow, useToast} from '../../hooks/index.js';
import {useChangeAccountMutation} from '../../store/accounts/api.js';

/** The device's zone and a way to adopt it, or null while it keeps the user's time. */
export function useDeviceZone(user) {
  const {t} = useTranslation();
  const toast = useToast();
  const now = useNow();
  const tz = useDevice().locale.timeZone();
  const [change] = useChangeAccountMutation();
  if (!clocksDiffer(now, user.tz, tz)) return null;

  const places = {here: placeOf(tz), kept: placeOf(user.tz)};
  return {
    tz,
    places,
    async adopt() {
      await change({tz}).unwrap();
      toast(t('accounts.zone.changed', {place: places.here}));
    },
  };
}
