import {Children, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../assets/styles/index.js';
import {useWide} from '../../hooks/useWide.js';

const TWO_COLUMNS_FROM = 660;

/** Children side by side. `gap` names a space. */
export const Row = ({gap = 'sm', wrap, spread, top, style, ...props}) => (
  <View
    {...props}
    style={[
      styles.row,
      {gap: space[gap]},
      wrap && styles.wrap,
      spread && styles.spread,
      top && styles.top,
      style,
    ]}
  />
);

/** Children one under another. */
export const Column = ({gap = 'md', grow, style, ...props}) => (
  <View {...props} style={[{gap: space[gap]}, grow && styles.grow, style]} />
);

/** Each child is a column where there is room, and they stack where there isn't. */
export function Columns({children}) {
  const wide = useWide();
  const [fits, setFits] = useState(wide);
  const split = wide && fits;
  // A covered screen measures zero, which says nothing about its room.
  const measure = ({nativeEvent: {layout}}) =>
    layout.width > 0 && setFits(layout.width >= TWO_COLUMNS_FROM);

  return (
    <Column onLayout={measure} style={split && [styles.row, styles.top]}>
      {Children.toArray(children).map((child) => (
        <Column key={child.key} grow={split}>
          {child}
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  wrap: {flexWrap: 'wrap'},
  spread: {justifyContent: 'space-between'},
  top: {alignItems: 'flex-start'},
  grow: {flex: 1},
});
