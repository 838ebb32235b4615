import {setStringAsync} from 'expo-clipboard';
import {Share} from 'react-native';
import {sheetClosed} from './sheetClosed.js';

export async function copyText(text) {
  await setStringAsync(text);
}

export async function shareText(message) {
  await sheetClosed();
  const {action} = await Share.share({message});
  return action === Share.dismissedAction ? null : 'shared';
}
