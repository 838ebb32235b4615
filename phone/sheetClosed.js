import {Platform} from 'react-native';

const CLOSING_MS = Platform.OS === 'ios' ? 250 : 0;

/**
 * A picker or the share sheet is often opened from a menu that is closing, and
 * iOS would close it along with the menu.
 */
export const sheetClosed = () =>
  new Promise((resolve) => setTimeout(resolve, CLOSING_MS));
