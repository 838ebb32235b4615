import {useEffect, useState} from 'react';
import {Animated, Easing, Platform, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {makeStyles, sizes, space} from '../../assets/styles/index.js';
import {useReducedMotion} from '../../hooks/useReducedMotion.js';
import {useWide} from '../../hooks/useWide.js';

function useRise() {
  const still = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(still ? 0 : space.xl));
  useEffect(() => {
    Animated.timing(translateY, {
      toValue: 0,
      duration: 160,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [translateY]);
  return {transform: [{translateY}]};
}

/** A Layer's surface: along the bottom on phones, and in the middle when wide. */
export default function Panel({width = sizes.dialog, tall, children}) {
  const styles = useStyles();
  const wide = useWide();
  const {top, bottom} = useSafeAreaInsets();
  const rise = useRise();
  return (
    <Animated.View
      style={[
        styles.place,
        wide ? styles.middle : {paddingTop: top + space.xl},
        rise,
      ]}
    >
      <View
        style={[
          styles.panel,
          wide ? [styles.dialog, {maxWidth: width}] : {paddingBottom: bottom},
          tall && styles.tall,
        ]}
      >
        {children}
      </View>
    </Animated.View>
  );
}

const useStyles = makeStyles(({colors, radius}) => ({
  place: {flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none'},
  middle: {alignItems: 'center', justifyContent: 'center', padding: space.xxl},
  panel: {
    flexShrink: 1,
    width: '100%',
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    overflow: 'hidden',
  },
  dialog: {
    borderRadius: radius.sheet,
    boxShadow: `0 12px 40px ${colors.shadow}`,
  },
  tall: {flexBasis: 720},
}));
