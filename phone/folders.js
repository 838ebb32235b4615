import {Directory, Paths} from 'expo-file-system';

function open(...path) {
  const folder = new Directory(...path);
  folder.create({intermediates: true, idempotent: true});
  return folder;
}

// AppDelegate.swift leaves Documents/stepwell out of backups.
export const keptFolder = () => open(Paths.document, 'stepwell', 'kept');
export const mediaFolder = () => open(Paths.document, 'stepwell', 'media');

/** For picked files and downloads. The system may empty it, and sign-out does. */
export const scratchFolder = () => open(Paths.cache, 'stepwell');
