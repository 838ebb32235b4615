import {StyleSheet} from 'react-native';
import {Text} from '../index.js';

export default function BeforeAfter({before, after}) {
  return (
    <Text variant="small">
      <Text tone="muted" style={styles.struck}>
        {before}
      </Text>
      {' → '}
      <Text weight="semibold">{after}</Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  struck: {textDecorationLine: 'line-through'},
});
