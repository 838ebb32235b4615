import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {BackHandler, Platform} from 'react-native';

/** While the screen is focused, Android's back button calls `onBack`, if given, instead of closing it. */
export function useHardwareBack(onBack) {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused || !onBack) return undefined;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isFocused, onBack]);
}
