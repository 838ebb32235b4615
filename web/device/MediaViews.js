import {useEffect, useState} from 'react';
import {
  StyleSheet,
  View,
  unstable_createElement as createElement,
} from 'react-native-web';
import {isLocalUri} from '../../src/services/localUris.js';
import {readLocalFile} from './localFiles.js';
import {readOfflineCopy} from './media.js';

/** The address to load: a copy in this browser if there is one. Null while looking. */
function useSource(uri) {
  const [found, setFound] = useState(null);
  useEffect(() => {
    let isCurrent = true;
    let copyUrl;
    const show = (copy) => {
      if (!isCurrent) return;
      copyUrl = copy && URL.createObjectURL(copy);
      setFound({uri, src: copyUrl ?? uri});
    };
    const read = isLocalUri(uri) ? readLocalFile : readOfflineCopy;
    read(uri).then(show, () => show(null));
    return () => {
      isCurrent = false;
      if (copyUrl) URL.revokeObjectURL(copyUrl);
    };
  }, [uri]);
  return found?.uri === uri ? found.src : null;
}

function Framed({tag, uri, fit, style, ...props}) {
  const src = useSource(uri);
  return (
    <View style={[styles.frame, style]}>
      {src &&
        createElement(tag, {
          ...props,
          src,
          style: [styles.content, {objectFit: fit}],
        })}
    </View>
  );
}

export const Image = ({label = '', fit = 'cover', ...props}) => (
  <Framed {...props} tag="img" alt={label} fit={fit} draggable={false} />
);

export const Video = ({label, ...props}) => (
  <Framed
    {...props}
    tag="video"
    aria-label={label}
    fit="contain"
    preload="metadata"
    controls
    playsInline
  />
);

const styles = StyleSheet.create({
  frame: {overflow: 'hidden'},
  content: {position: 'absolute', width: '100%', height: '100%'},
});
