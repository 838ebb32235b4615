import {Image as ExpoImage} from 'expo-image';
import {useMemo} from 'react';
import VideoPlayer from 'react-native-video';
import {isLocalUri} from '../src/services/localUris.js';
import {findLocalFile} from './localFiles.js';
import {offlineCopy} from './media.js';

export function createMediaViews(server) {
  function sourceOf(uri) {
    if (isLocalUri(uri)) return {uri: findLocalFile(uri).uri};
    // The token goes to our own server and no other.
    if (!uri.startsWith('/')) return {uri};
    const copy = offlineCopy(uri);
    if (copy.exists) return {uri: copy.uri};
    return {uri: server.url + uri, headers: server.headers()};
  }

  function Image({uri, label, fit = 'cover', ...props}) {
    const source = useMemo(() => sourceOf(uri), [uri]);
    return (
      <ExpoImage
        {...props}
        source={source}
        recyclingKey={uri}
        contentFit={fit}
        cachePolicy="memory-disk"
        accessible={Boolean(label)}
        accessibilityRole="image"
        accessibilityLabel={label}
      />
    );
  }

  function Video({uri, label, autoPlay = false, loop = false, ...props}) {
    const source = useMemo(() => sourceOf(uri), [uri]);
    return (
      <VideoPlayer
        {...props}
        source={source}
        paused={!autoPlay}
        repeat={loop}
        resizeMode="contain"
        controls
        // A demo shouldn't stop the music that someone trains to.
        mixWithOthers="mix"
        disableFocus
        accessibilityLabel={label}
      />
    );
  }

  return {Image, Video};
}
