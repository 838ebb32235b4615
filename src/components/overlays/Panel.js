import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {makeStyles, sizes, space} from '../../assets/styles/index.js';
import {useDevice} from '../../hooks/useDevice.js';
import {useBottomInset} from '../../hooks/usePlacement.js';
import {useWide} from '../../hooks/useWide.js';

/** A Layer's surface: along the bottom on phones, and in the middle when wide. */
export default function Panel({width = sizes.dialog, tall, children}) {
  const styles = useStyles();
  const wide = useWide();
  const {SlideIn} = useDevice();
  const {top, left, right} = useSafeAreaInsets();
  const safeAreaPadding = {
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: useBottomInset(),
  };
  return (
    <SlideIn
      style={[
        styles.place,
        wide ? styles.middle : {paddingTop: top + space.xl},
      ]}
    >
      <View
        style={[
          styles.panel,
          wide ? [styles.dialog, {maxWidth: width}] : safeAreaPadding,
          tall && styles.tall,
        ]}
      >
        {children}
      </View>
    </SlideIn>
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
