import {Pressable, StyleSheet} from 'react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {createContext, useContext, useLayoutEffect} from 'react';
import {makeStyles} from '../../assets/styles/index.js';
import {useDevice} from '../../hooks/useDevice.js';
import {GroundContext, PLAIN_GROUND} from '../common/ground.js';
import {TapBlocker, useDoubleTapGuard} from './DoubleTapGuard.js';
import {useCloseOnBack} from './useCloseOnBack.js';

/** The whole window's safe area, whatever the screen beneath has taken of it. */
export const WindowInsetsContext = createContext(null);

/**
 * Covers the app and holds the focus. Escape, Back or a tap outside closes it.
 * `isTopmost` is passed to the Device's Modal.
 */
export default function Layer({
  label,
  onClose,
  dim,
  isTopmost,
  style,
  children,
}) {
  const styles = useStyles();
  const {KeyboardAvoider, Modal} = useDevice();
  const insets = useContext(WindowInsetsContext);
  const {blockLastTapPoint} = useDoubleTapGuard();
  useLayoutEffect(blockLastTapPoint, [blockLastTapPoint]);
  useCloseOnBack(onClose);

  return (
    <Modal isTopmost={isTopmost} aria-label={label} onRequestClose={onClose}>
      <SafeAreaInsetsContext value={insets}>
        <GroundContext value={PLAIN_GROUND}>
          <KeyboardAvoider
            onAccessibilityEscape={onClose}
            style={[styles.content, style]}
          >
            {children}
          </KeyboardAvoider>
        </GroundContext>
      </SafeAreaInsetsContext>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, styles.backdrop, dim && styles.dim]}
      />
      <TapBlocker />
    </Modal>
  );
}

const useStyles = makeStyles(({colors}) => ({
  content: {flex: 1, zIndex: 1, pointerEvents: 'box-none'},
  backdrop: {cursor: 'auto'},
  dim: {backgroundColor: colors.scrim},
}));
