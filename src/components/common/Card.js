import {Divider} from '@rneui/themed';
import {Children, Fragment} from 'react';
import {View} from 'react-native';
import {makeStyles} from '../../assets/styles/index.js';
import Text from './Text.js';
import Titles from './Titles.js';
import Touchable from './Touchable.js';

const divided = (children) =>
  Children.toArray(children).map((child, index) => (
    <Fragment key={child.key}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ));

/**
 * Pads and spaces its children or, as a `list`, runs them edge to edge with a
 * line between. `right` stands beside the title and `footer` in a strip below.
 */
export default function Card({
  title,
  subtitle,
  right,
  list,
  footer,
  style,
  children,
  ...props
}) {
  const styles = useStyles();
  const Frame = props.onPress ? Touchable : View;

  return (
    <Frame {...props} style={[styles.card, style]}>
      <View style={!list && styles.padded}>
        {Boolean(title) && (
          <View style={[styles.head, list && styles.listHead]}>
            <Titles
              variant="strong"
              heading={2}
              title={title}
              subtitle={subtitle}
            />
            {right && <View>{right}</View>}
          </View>
        )}
        {list ? divided(children) : children}
      </View>
      {Boolean(footer) && (
        <View style={styles.footer}>
          <Text variant="small" tone="muted">
            {footer}
          </Text>
        </View>
      )}
    </Frame>
  );
}

const useStyles = makeStyles(({colors, radius, sizes, space}) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderRadius: radius.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
  padded: {padding: sizes.cardPadding, gap: space.md},
  head: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  listHead: {
    padding: sizes.cardPadding,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  footer: {
    paddingHorizontal: sizes.cardPadding,
    paddingVertical: space.sm,
    backgroundColor: colors.subtle,
    borderColor: colors.line,
    borderTopWidth: 1,
  },
}));
