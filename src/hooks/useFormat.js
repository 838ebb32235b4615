import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {createFormat} from '../utils/format.js';
import {useDevice} from './useDevice.js';
import {useNow} from './useNow.js';
import {useUser} from './useSession.js';
import {useZone} from './useToday.js';

/** Values in people's words. Pass a client's zone to show their days and times. */
export function useFormat(zone) {
  const {t} = useTranslation();
  const {locale} = useDevice();
  const units = useUser()?.units ?? 'kg';
  const tz = useZone(zone);
  const now = useNow();
  return useMemo(
    () => createFormat({t, locale, units, tz, now}),
    [t, locale, units, tz, now],
  );
}
