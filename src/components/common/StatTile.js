import {StyleSheet, View} from 'react-native';
import {space} from '../../assets/styles/index.js';
import Card from './Card.js';
import Text from './Text.js';

export default function StatTile({value, label, tone, style}) {
  return (
    <Card list style={[styles.tile, style]}>
      <View accessible style={styles.texts}>
        <Text variant="title" tone={tone}>
          {value}
        </Text>
        <Text
          variant="caption"
          tone="muted"
          numberOfLines={2}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {alignSelf: 'stretch', flexGrow: 1, minWidth: 80},
  texts: {padding: space.md, paddingRight: space.xs},
  label: {maxWidth: 128},
});
