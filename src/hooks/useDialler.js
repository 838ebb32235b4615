import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {useToast} from './useOverlays.js';

/** Returns a function that dials `phone`, or shows it on a device that can't call. */
export function useDialler() {
  const {t} = useTranslation();
  const toast = useToast();
  // "+44 (0)20…" is dialled without its zero.
  return (phone) =>
    Linking.openURL(`tel:${phone.replace(/\(0\)|\s/g, '')}`).catch(() =>
      toast.error({message: t('device.cannotCall', {phone})}),
    );
}
