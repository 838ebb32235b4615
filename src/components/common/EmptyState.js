import {StyleSheet, View} from 'react-native';
import {space} from '../../assets/styles/index.js';
import Button from './Button.js';
import IconTile from './IconTile.js';
import Text from './Text.js';

/** Says what to do next. `compact` suits a card; `action` is a Button's props. */
export default function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  compact,
  children,
}) {
  return (
    <View style={[styles.empty, compact && styles.compact]}>
      {icon && (
        <IconTile round icon={icon} tone={tone} size={compact ? 48 : 72} />
      )}
      <View style={styles.texts}>
        <Text
          variant={compact ? 'strong' : 'heading'}
          heading={2}
          align="center"
        >
          {title}
        </Text>
        {Boolean(message) && (
          <Text
            variant={compact ? 'small' : 'body'}
            tone="muted"
            align="center"
          >
            {message}
          </Text>
        )}
      </View>
      {action && <Button small={compact} {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  compact: {flexGrow: 0, gap: space.md, paddingVertical: space.lg},
  texts: {gap: space.xs, width: '100%', maxWidth: 360},
});
