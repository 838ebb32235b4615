import {File} from 'expo-file-system';
import {localName, newLocalUri} from '../src/services/localUris.js';
import {fileGone} from '../src/services/transfers.js';
import {keptFolder, scratchFolder} from './folders.js';

/** Takes over what a picker or the camera wrote, and describes it for the app. */
export async function addLocalFile(path, {name, type}) {
  const content = new File(path);
  const uri = newLocalUri(content.extension);
  const file = {
    uri,
    name: name ?? content.name,
    type: type ?? 'application/octet-stream',
    size: content.size,
  };
  await content.move(new File(scratchFolder(), localName(uri)));
  return file;
}

export function findLocalFile(uri) {
  const picked = new File(scratchFolder(), localName(uri));
  return picked.exists ? picked : new File(keptFolder(), localName(uri));
}

export async function keep(file) {
  const content = findLocalFile(file.uri);
  if (!content.exists) throw fileGone();
  const kept = new File(keptFolder(), content.name);
  if (!kept.exists) await content.move(kept);
  return file;
}

export async function release({uri}) {
  const content = findLocalFile(uri);
  if (content.exists) content.delete();
}
