import {StyleSheet, View} from 'react-native';
import Text from './Text.js';

/** A title over its quieter subtitle, filling a row. Other props style the title. */
export default function Titles({title, subtitle, ...props}) {
  return (
    <View style={styles.titles}>
      <Text {...props}>{title}</Text>
      {Boolean(subtitle) && (
        <Text variant="small" tone="muted">
          {subtitle}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({titles: {flex: 1}});
