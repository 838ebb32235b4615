// Each upload has a folder of its own, named by its id, so removing the folder
// removes every copy and anything that an interrupted upload left behind.
import {rm} from 'node:fs/promises';
import path from 'node:path';

export const folderOf = ({settings}, id) => path.resolve(settings.mediaDir, id);

/** Where the file behind an upload's URL is kept. `size` is 'full' or 'thumb'. */
export function fileOf(services, url, size = 'full') {
  const {name, ext} = path.posix.parse(url);
  return path.join(folderOf(services, name), `${size}${ext}`);
}

export const removeFolder = (services, id) =>
  rm(folderOf(services, id), {recursive: true, force: true});
