import {Platform} from 'react-native';

const DISMISSAL_MS = Platform.OS === 'ios' ? 250 : 0;

/**
 * iOS drops a presentation that starts while a modal is being dismissed, and
 * React Native emits no event when an unmounted Modal's dismissal ends.
 */
export const waitForModalDismissal = () =>
  new Promise((resolve) => setTimeout(resolve, DISMISSAL_MS));
