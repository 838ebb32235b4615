import {LIMITS} from '../../domain/limits.js';
import {invalid, Refusal} from '../errors.js';

export const unusable = (reason) => invalid({file: reason}, 'unusable_media');

export const tooLarge = (reason) =>
  new Refusal(413, 'too_large', reason, {fields: {file: reason}});

export const tooManyPixels = () =>
  tooLarge(
    `This image is over the limit of ${LIMITS.imagePixels / 1e6} megapixels.`,
  );

export const folderFailed = () =>
  new Refusal(
    503,
    'media_unavailable',
    'The server can’t reach its photos and videos just now. Please try again later.',
  );

export const isDiskFault = (error) => error.syscall !== undefined;

/** Runs a decoder, and takes whatever it can't read to be a damaged file. */
export async function decoding(type, work) {
  try {
    return await work();
  } catch (error) {
    if (error instanceof Refusal || isDiskFault(error)) throw error;
    throw unusable(
      `This ${type} is damaged or incomplete, so it can’t be shown.`,
    );
  }
}
