import times from 'lodash/times.js';
import {StyleSheet, View} from 'react-native';
import {radius, useColors} from '../../../assets/styles/index.js';
import {useWide} from '../../../hooks/index.js';

/** One segment for each exercise, lit up to the one on screen. The header says it in words. */
export default function StepBar({position, total}) {
  const colors = useColors();
  const [lit, unlit] = useWide()
    ? [colors.accent, colors.line]
    : [colors.onPrimary, colors.primaryLight];
  return (
    <View aria-hidden style={styles.bar}>
      {times(total, (index) => (
        <View
          key={index}
          style={[
            styles.segment,
            {backgroundColor: index <= position ? lit : unlit},
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', gap: 3},
  segment: {flex: 1, height: 5, borderRadius: radius.round},
});
