import {useMemo} from 'react';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

/** Tells its children that a bar beside them already clears the `top` or `bottom`. */
export default function InsetsTaken({top, bottom, children}) {
  const insets = useSafeAreaInsets();
  const left = useMemo(
    () => ({...insets, ...(top && {top: 0}), ...(bottom && {bottom: 0})}),
    [insets, top, bottom],
  );
  return <SafeAreaInsetsContext value={left}>{children}</SafeAreaInsetsContext>;
}
