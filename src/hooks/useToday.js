import {dateIn} from '../../domain/dates.js';
import {useDevice} from './useDevice.js';
import {useNow} from './useNow.js';
import {useUser} from './useSession.js';

/** The given zone, else the user's, else the device's. */
export function useZone(tz) {
  const user = useUser();
  const {locale} = useDevice();
  return tz ?? user?.tz ?? locale.timeZone();
}

/** Today's date in that zone. It turns over at midnight. */
export const useToday = (tz) => dateIn(useNow(), useZone(tz));
