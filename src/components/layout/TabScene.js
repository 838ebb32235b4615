import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {usePlacement} from '../../hooks/usePlacement.js';
import {useWide} from '../../hooks/useWide.js';
import InsetsTaken from './InsetsTaken.js';

/** Wraps a tab's screen. A tab inside a Screen takes that Screen's title. */
export default function TabScene({children}) {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const wide = useWide();
  const {title} = usePlacement();

  useEffect(() => {
    if (title) navigation.setOptions({title});
  }, [navigation, title]);

  return (
    <View style={[styles.scene, !focused && styles.covered]}>
      <InsetsTaken bottom={!wide}>{children}</InsetsTaken>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: {flex: 1},
  // Phones detach a covered tab. In a browser the Tab key would still reach it.
  covered: Platform.select({web: {visibility: 'hidden'}, default: {}}),
});
