import {mdiAlertCircleOutline} from '@mdi/js';
import {useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {makeStyles, space} from '../../assets/styles/index.js';
import {useKeyboardVisible} from '../../hooks/useKeyboardVisible.js';
import Button from '../common/Button.js';
import Icon from '../common/Icon.js';
import Text from '../common/Text.js';

const ABOVE_FOOTER = 88;

export default function Toast({message, action, failed, atTop, onDone}) {
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  // The keyboard would cover a toast at the bottom.
  const isAtTop = useKeyboardVisible() || atTop;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  function act() {
    onDone();
    return action.onPress();
  }

  return (
    <View
      style={[
        styles.place,
        isAtTop ? {top: top + space.lg} : {bottom: bottom + ABOVE_FOOTER},
      ]}
    >
      <View role="alert" style={styles.toast}>
        {failed && (
          <Icon path={mdiAlertCircleOutline} size={20} tone="onPrimary" />
        )}
        <View style={styles.message}>
          <Text variant="small" tone="onPrimary">
            {message}
          </Text>
        </View>
        {action && (
          <Button
            variant="clear"
            small
            tone="inverseLink"
            title={action.title}
            onPress={act}
            style={styles.action}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({colors, radius, sizes}) => ({
  place: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    width: '100%',
    maxWidth: sizes.dialog,
    // It lies over the page for seconds, so only its button takes taps.
    pointerEvents: 'box-none',
    minHeight: sizes.control,
    paddingHorizontal: space.lg,
    backgroundColor: colors.inverse,
    borderRadius: radius.card,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  message: {flex: 1, paddingVertical: space.md, pointerEvents: 'none'},
  action: {marginRight: -space.md},
}));
