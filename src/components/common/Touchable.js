import {Pressable, StyleSheet, View} from 'react-native';
import {makeStyles} from '../../assets/styles/index.js';

// Browsers press only buttons with the space bar, and people expect these too.
const PRESSED_BY_SPACE = ['checkbox', 'menuitem', 'radio', 'switch', 'tab'];

/** A Pressable that shows hover and press. It is a button unless given a role. */
export default function Touchable({
  role = 'button',
  label,
  style,
  shadeStyle,
  children,
  ...props
}) {
  const styles = useStyles();

  function onKeyDown(event) {
    if (event.key !== ' ' || props.disabled) return;
    event.preventDefault();
    props.onPress?.(event);
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      {...(PRESSED_BY_SPACE.includes(role) && {onKeyDown})}
      {...props}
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
