import {useLayoutEffect, useRef} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {makeStyles} from '../../assets/styles/index.js';
import {useDoubleTapGuard} from '../overlays/DoubleTapGuard.js';

// Browsers press only buttons with the space bar, and people expect these too.
const PRESSED_BY_SPACE = ['checkbox', 'menuitem', 'radio', 'switch', 'tab'];

/** Wraps `onPress`, so that a double tap can't reach whatever replaces this control. */
function useGuardedPress(onPress) {
  const {recordTap, blockLastTapPoint} = useDoubleTapGuard();
  const wasPressedRef = useRef(false);

  useLayoutEffect(
    () => () => {
      if (wasPressedRef.current) blockLastTapPoint();
    },
    [blockLastTapPoint],
  );

  return (event) => {
    wasPressedRef.current = true;
    recordTap(event);
    onPress?.(event);
  };
}

/** A Pressable that shows hover and press. It is a button unless given a role. */
export default function Touchable({
  role = 'button',
  label,
  style,
  shadeStyle,
  onPress,
  children,
  ...props
}) {
  const styles = useStyles();
  const handlePress = useGuardedPress(onPress);

  function onKeyDown(event) {
    if (event.key !== ' ' || props.disabled) return;
    event.preventDefault();
    handlePress(event);
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      // Phones ignore aria-pressed and aria-current, and browsers ignore this.
      accessibilityState={{
        selected: Boolean(props['aria-pressed'] ?? props['aria-current']),
      }}
      {...(PRESSED_BY_SPACE.includes(role) && {onKeyDown})}
      {...props}
      onPress={handlePress}
      style={[style, props.disabled && styles.disabled]}
    >
      {({pressed, hovered}) => (
        <>
          {children}
          {(pressed || hovered) && !props.disabled && (
            <View
              style={[
                styles.shade,
                pressed && styles.pressed,
                {borderRadius: StyleSheet.flatten(style)?.borderRadius},
                shadeStyle,
              ]}
            />
          )}
        </>
      )}
    </Pressable>
  );
}

const useStyles = makeStyles(({colors}) => ({
  shade: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.hover,
    pointerEvents: 'none',
  },
  pressed: {backgroundColor: colors.pressed},
  disabled: {opacity: 0.45},
}));
