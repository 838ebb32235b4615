import {createContext, useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useKeyboardVisible} from './useKeyboardVisible.js';

/**
 * Where a screen stands. `kind` is 'tab', 'detail', 'pane' (a list beside a
 * detail, with that detail's `openParams`) or 'nested' (inside another Screen, with
 * its `title`).
 */
export const PlacementContext = createContext({kind: 'detail'});

export const usePlacement = () => useContext(PlacementContext);

/** In a list pane, the params of the screen beside it; otherwise undefined. */
export const useOpenParams = () => usePlacement().openParams;

/** The padding for the home indicator: 0 above a tab bar or an open keyboard. */
export function useBottomInset() {
  const {bottom} = useSafeAreaInsets();
  return useKeyboardVisible() ? 0 : bottom;
}
