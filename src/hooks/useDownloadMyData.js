import {useDevice} from './useDevice.js';
import {useToday} from './useToday.js';

export function useDownloadMyData() {
  const {files} = useDevice();
  const today = useToday();
  return () => files.download('/me/export', `stepwell-${today}.zip`);
}
