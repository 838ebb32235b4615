import {Linking, StyleSheet} from 'react-native';
import {splitAtLinks} from '../../../domain/messages/links.js';
import {sizes} from '../../assets/styles/index.js';
import {useDevice, useToast} from '../../hooks/index.js';
import {Text} from '../index.js';

function Link({url, children}) {
  const toast = useToast();
  const {platform} = useDevice();
  // A browser needs an anchor element for keyboard focus and its context menu.
  const linkProps =
    platform === 'web'
      ? {href: url, hrefAttrs: {target: '_blank', rel: 'noopener noreferrer'}}
      : {onPress: () => Linking.openURL(url).catch(toast.error)};
  return (
    <Text role="link" style={styles.link} {...linkProps}>
      {children}
    </Text>
  );
}

/** Renders `text` verbatim, with its URLs as links. */
export default function MessageText({text, tone}) {
  return (
    <Text selectable tone={tone} style={styles.text}>
      {splitAtLinks(text).map((segment, index) =>
        segment.url ? (
          <Link key={index} url={segment.url}>
            {segment.text}
          </Link>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: {maxWidth: sizes.dialog},
  link: {textDecorationLine: 'underline'},
});
