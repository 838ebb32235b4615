import {setStringAsync} from 'expo-clipboard';
import {Share} from 'react-native';
import {waitForModalDismissal} from './modalDismissal.js';

export async function copyText(text) {
  await setStringAsync(text);
}

export async function shareText(message) {
  await waitForModalDismissal();
  const {action} = await Share.share({message});
  return action === Share.dismissedAction ? null : 'shared';
}
