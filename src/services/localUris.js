import uuid from 'react-native-uuid';

// A picked file gets an address of our own, because neither a browser's blob
// address nor a path on iOS is the same after a restart or an update.
const SCHEME = 'local:';

export const newLocalUri = (extension = '') => SCHEME + uuid.v4() + extension;
export const isLocalUri = (uri) => uri.startsWith(SCHEME);
export const localName = (uri) => uri.slice(SCHEME.length);
