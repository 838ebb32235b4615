import {StyleSheet, View} from 'react-native';
import {space} from '../../assets/styles/index.js';
import Button from './Button.js';
import Text from './Text.js';

/** A quiet heading over its children. `action` is a Button's props. */
export default function Section({title, action, style, children}) {
  return (
    <View style={[styles.section, style]}>
      <View style={styles.head}>
        <Text variant="label" tone="muted" heading={2} style={styles.title}>
          {title}
        </Text>
        {action && (
          <Button variant="clear" small style={styles.action} {...action} />
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: space.sm},
  head: {flexDirection: 'row', alignItems: 'center'},
  title: {flex: 1},
  action: {marginVertical: -space.sm, marginRight: -space.sm},
});
