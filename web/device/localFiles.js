import {createStore, del, get, set} from 'idb-keyval';
import uuid from 'react-native-uuid';

// A browser's File has no address that outlasts the page, so it is given one.
const SCHEME = 'local:';
const picked = new Map();
const kept = createStore('stepwell-files', 'kept');

export const isLocal = (uri) => uri.startsWith(SCHEME);

export function addLocalFile(content) {
  const uri = SCHEME + uuid.v4();
  picked.set(uri, content);
  return {uri, name: content.name, type: content.type, size: content.size};
}

export const readLocalFile = async (uri) => picked.get(uri) ?? get(uri, kept);

export async function keep(file) {
  // A File only points at the disk, where the original may change or go.
  const bytes = await (await readLocalFile(file.uri)).arrayBuffer();
  await set(file.uri, new Blob([bytes], {type: file.type}), kept);
  picked.delete(file.uri);
  return file;
}

export async function release({uri}) {
  picked.delete(uri);
  await del(uri, kept);
}
