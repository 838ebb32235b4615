import {createStore, del, get, set} from 'idb-keyval';
import {newLocalUri} from '../../src/services/localUris.js';
import {fileGone} from '../../src/services/transfers.js';

const picked = new Map();
const kept = createStore('stepwell-files', 'kept');

export function addLocalFile(content) {
  const uri = newLocalUri();
  picked.set(uri, content);
  return {uri, name: content.name, type: content.type, size: content.size};
}

export const readLocalFile = async (uri) => picked.get(uri) ?? get(uri, kept);

export async function keep(file) {
  const content = await readLocalFile(file.uri);
  if (!content) throw fileGone();
  // A File only points at the disk, where the original may change or go.
  const copy = new Blob([await content.arrayBuffer()], {type: file.type});
  await set(file.uri, copy, kept);
  picked.delete(file.uri);
  return file;
}

export async function release({uri}) {
  picked.delete(uri);
  await del(uri, kept);
}
