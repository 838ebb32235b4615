import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useToast} from './useOverlays.js';

/** Returns a function that shows `message` with a link to the screen that ends other sessions. */
export function useCredentialChangeToast() {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const toast = useToast();
  return (message) =>
    toast(message, {
      action: {
        title: t('accounts.devices.review'),
        onPress: () => navigate('Devices'),
      },
    });
}
