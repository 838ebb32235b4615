import {StyleSheet, View} from 'react-native';
import {space} from '../../assets/styles/index.js';
import {GroundContext} from './ground.js';

const IN_ROW = {inRow: true};

/** Its buttons share the width equally, except those marked `fit`. */
export default function ButtonRow({style, children}) {
  return (
    <View style={[styles.row, style]}>
      <GroundContext value={IN_ROW}>{children}</GroundContext>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.md,
  },
});
