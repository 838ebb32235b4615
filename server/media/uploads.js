import {createWriteStream} from 'node:fs';
import {mkdir, rm} from 'node:fs/promises';
import path from 'node:path';
import {pipeline} from 'node:stream/promises';
import {fileTypeFromFile} from 'file-type';
import {MOST_BYTES, sizeProblem} from '../../domain/media/limits.js';
import {Refusal} from '../errors.js';
import {fileOf, folderOf, removeFolder} from './folder.js';
import {storeImage} from './images.js';
import {folderFailed, isDiskFault, tooLarge, unusable} from './refusals.js';
import {storeVideo} from './videos.js';

const IMAGE = {
  type: 'image',
  mimes: /^image\/(jpeg|a?png|webp|gif|avif|hei[cf](-sequence)?)$/,
  extension: 'jpg',
  store: storeImage,
};
const VIDEO = {
  type: 'video',
  mimes: /^video\/(mp4|quicktime|x-m4v|3gpp|webm|matroska)$/,
  extension: 'mp4',
  store: storeVideo,
};

const ACCEPTED = {
  pro: {
    kinds: [IMAGE, VIDEO],
    mostBytes: MOST_BYTES.video,
    advice:
      'This isn’t a photo or video that Stepwell can show. Use a JPEG, PNG, HEIC, WebP, MP4 or MOV file.',
  },
  client: {
    kinds: [IMAGE],
    mostBytes: MOST_BYTES.image,
    advice:
      'This isn’t a photo that Stepwell can show. Use a JPEG, PNG, HEIC or WebP file.',
  },
};

async function streamToDisk(request, file, fileSize) {
  try {
    const part =
      request.isMultipart() &&
      (await request.file({limits: {fileSize}, throwFileSizeLimit: false}));
    if (part?.fieldname !== 'file') throw unusable('Choose a file to upload.');
    const output = createWriteStream(file);
    await pipeline(part.file, output);
    return output.bytesWritten;
  } catch (error) {
    if (error instanceof Refusal || isDiskFault(error)) throw error;
    throw unusable('This file didn’t arrive whole. Please try again.');
  }
}

/** The file's own bytes say what it is. Its name and declared type are ignored. */
async function receive(request, file) {
  const {kinds, mostBytes, advice} = ACCEPTED[request.user.role];
  // One byte past the limit is enough to know that the file is over it.
  const bytes = await streamToDisk(request, file, mostBytes + 1);
  const mime = (await fileTypeFromFile(file))?.mime;
  const kind = kinds.find(({mimes}) => mimes.test(mime));
  if (!kind) throw unusable(advice);
  const problem = sizeProblem(kind.type, bytes);
  if (problem) throw tooLarge(problem);
  return {kind, file, mime};
}

async function store(services, request, id) {
  const folder = folderOf(services, id);
  await mkdir(folder, {recursive: true, mode: 0o700});
  try {
    const received = await receive(request, path.join(folder, 'original'));
    const url = `/media/${id}.${received.kind.extension}`;
    await received.kind.store(received, (size) => fileOf(services, url, size));
    await rm(received.file);
    return {url, type: received.kind.type};
  } catch (error) {
    await removeFolder(services, id);
    throw error;
  }
}

export async function saveUpload(services, request) {
  const {db, clock, log} = services;
  // The row comes first, so that the clean-up finds the folder after a crash.
  const {id} = await db
    .insertInto('media')
    .values({ownerId: request.user.id, touchedAt: clock.now()})
    .returning('id')
    .executeTakeFirstOrThrow();
  try {
    const upload = await store(services, request, id);
    await db
      .updateTable('media')
      .set({url: upload.url})
      .where('id', '=', id)
      .execute();
    return upload;
  } catch (error) {
    if (error instanceof Refusal)
      await db.deleteFrom('media').where('id', '=', id).execute();
    if (!isDiskFault(error)) throw error;
    log.error({err: error}, 'An upload couldn’t be written to MEDIA_DIR');
    throw folderFailed();
  } finally {
    // A browser reads no answer until it has sent everything, so let the rest go by.
    request.raw.unpipe().resume();
  }
}
