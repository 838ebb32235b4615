import {createContext, useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/**
 * Where a screen stands. `kind` is 'tab', 'detail', 'pane' (a list beside a
 * detail, with that detail's `openParams`) or 'nested' (inside another Screen, with
 * its `title`).
 */
export const PlacementContext = createContext({kind: 'detail'});

export const usePlacement = () => useContext(PlacementContext);

/** In a list pane, the params of the screen beside it; otherwise undefined. */
export const useOpenParams = () => usePlacement().openParams;

/** The room to leave for the home bar: none where a tab bar already does. */
export const useBottomInset = () => useSafeAreaInsets().bottom;
