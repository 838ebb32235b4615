import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect} from 'react';

// An action that a screen dispatches has its route's key as `source`.
const isBrowserBack = ({type, source}) =>
  ['GO_BACK', 'RESET'].includes(type) && source === undefined;

/**
 * A modal doesn't stop a browser's Back button, which navigates beneath it.
 * On Back, this calls `onClose` and keeps a detail screen open.
 */
export function useCloseOnBack(onClose) {
  // Undefined for a layer that belongs to no screen.
  const navigation = useContext(NavigationContext);

  useEffect(
    () =>
      navigation?.addListener('beforeRemove', (event) => {
        if (!isBrowserBack(event.data.action)) return;
        event.preventDefault();
        onClose();
      }),
    [navigation, onClose],
  );

  // A tab is never removed; it only loses the focus.
  useEffect(
    () => navigation?.addListener('blur', () => onClose()),
    [navigation, onClose],
  );
}
