import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import * as Speech from 'expo-speech';
import uniqueId from 'lodash/uniqueId.js';
import {Platform, Vibration} from 'react-native';

// Two buzzes. Android lists pauses and buzzes in turn; iOS lists only pauses.
const TIMER_PATTERN = Platform.select({
  android: [0, 400, 200, 400],
  ios: [0, 600],
});

export const speech = {
  async speak(text) {
    await Speech.stop();
    await new Promise((resolve, reject) =>
      Speech.speak(text, {
        // iOS then lowers any music while it reads.
        useApplicationAudioSession: false,
        onDone: resolve,
        onStopped: resolve,
        onError: reject,
      }),
    );
  },
  stop: () => Speech.stop(),
};

export function keepAwake() {
  const tag = uniqueId('stepwell-');
  const activation = activateKeepAwakeAsync(tag);
  return () => {
    activation.then(() => deactivateKeepAwake(tag));
  };
}

// Vibration needs no setup.
export const enableTimerSignal = () => () => Vibration.cancel();

export const signalTimerEnd = () => Vibration.vibrate(TIMER_PATTERN);
