import {useEffect, useState} from 'react';
import {Keyboard, Platform} from 'react-native';

// Android has no "will" events.
const [SHOW_EVENT, HIDE_EVENT] =
  Platform.OS === 'ios'
    ? ['keyboardWillShow', 'keyboardWillHide']
    : ['keyboardDidShow', 'keyboardDidHide'];

/** Whether the on-screen keyboard is open. Always false in a browser. */
export function useKeyboardVisible() {
  const [isVisible, setVisible] = useState(() => Keyboard.isVisible());

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(SHOW_EVENT, () => setVisible(true)),
      Keyboard.addListener(HIDE_EVENT, () => setVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return isVisible;
}
