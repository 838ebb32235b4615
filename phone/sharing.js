import {setStringAsync} from 'expo-clipboard';
import {Share} from 'react-native';

export async function copyText(text) {
  await setStringAsync(text);
}

export async function shareText(message) {
  const {action} = await Share.share({message});
  return action === Share.dismissedAction ? null : 'shared';
}
