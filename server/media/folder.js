// Each upload has a folder of its own, named by its id, so removing the folder
// removes every copy and anything that an interrupted upload left behind.
import {rm} from 'node:fs/promises';
import path from 'node:path';
import {folderFailed} from './refusals.js';

export const folderOf = ({settings}, id) => path.resolve(settings.mediaDir, id);

/** Where the file behind an upload's URL is kept. `size` is 'full' or 'thumb'. */
export function fileOf(services, url, size = 'full') {
  const {name, ext} = path.posix.parse(url);
  return path.join(folderOf(services, name), `${size}${ext}`);
}

/** Calls `read` with a stored file's path, and explains a failure of the folder. */
export async function withStoredFile(services, url, size, read) {
  try {
    return await read(fileOf(services, url, size));
  } catch (err) {
    services.log.error({err}, 'A file can’t be read from MEDIA_DIR');
    throw folderFailed();
  }
}

export const removeFolder = (services, id) =>
  rm(folderOf(services, id), {recursive: true, force: true});
