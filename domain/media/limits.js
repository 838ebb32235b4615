import {LIMITS, sizeText} from '../limits.js';

export const MOST_BYTES = {image: LIMITS.imageBytes, video: LIMITS.videoBytes};

/** Why a file of this size can't be uploaded, or null if it can. */
export const sizeProblem = (type, bytes) =>
  bytes > MOST_BYTES[type]
    ? `This ${type} is over the limit of ${sizeText(MOST_BYTES[type])}.`
    : null;
