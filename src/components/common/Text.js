import {createContext, useContext} from 'react';
import {Text as NativeText} from 'react-native';
import {makeStyles, useColors, weights} from '../../assets/styles/index.js';
import {useGround} from './ground.js';

const InsideText = createContext(false);

/**
 * `variant` names a type style and `tone` a theme colour. Inside another Text
 * both are inherited. `heading` is a level, for screen readers.
 */
export default function Text({
  variant,
  tone,
  weight,
  align,
  heading,
  style,
  children,
  ...props
}) {
  const styles = useStyles();
  const colors = useColors();
  const {onBrand} = useGround();
  const inherits = useContext(InsideText);

  return (
    <NativeText
      {...(heading && {role: 'heading', 'aria-level': heading})}
      {...props}
      style={[
        !inherits && [styles.outermost, onBrand ? styles.onBrand : styles.ink],
        styles[variant],
        tone && {color: colors[tone]},
        weight && {fontWeight: weights[weight]},
        align && {textAlign: align},
        style,
      ]}
    >
      <InsideText value>{children}</InsideText>
    </NativeText>
  );
}

const useStyles = makeStyles(({colors, type}) => ({
  ...type,
  // A browser otherwise lets one long word push out of its row.
  outermost: {...type.body, minWidth: 0},
  ink: {color: colors.ink},
  onBrand: {color: colors.onPrimary},
}));
