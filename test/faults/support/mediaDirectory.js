import {mkdir, rename, symlink, writeFile} from 'node:fs/promises';
import path from 'node:path';

/**
 * A MEDIA_DIR that is a symbolic link. Pointed at a regular file, it fails
 * every read and write, also for root, whom file permissions don't stop.
 */
export async function createMediaDirectory(parentDirectory) {
  const linkPath = path.join(parentDirectory, 'current');
  await mkdir(path.join(parentDirectory, 'directory'));
  await writeFile(path.join(parentDirectory, 'file'), '');

  // The rename is atomic, so a server never finds the path missing.
  async function setTarget(name) {
    await symlink(name, `${linkPath}.next`);
    await rename(`${linkPath}.next`, linkPath);
  }

  await setTarget('directory');
  return {
    path: linkPath,
    break: () => setTarget('file'),
    restore: () => setTarget('directory'),
  };
}
