import once from 'lodash/once.js';
import sharp from 'sharp';
import {drawingUrlOf} from '../../../domain/media/urls.js';
import {starterExercises} from './catalogue/index.js';
import {drawPositions, drawThumbnail} from './drawing/index.js';

const render = (svg) => sharp(Buffer.from(svg)).removeAlpha().png().toBuffer();

// Everyone's copies share these. Each is drawn when first asked for, then kept.
const pictures = new Map(
  starterExercises.map(({key, drawing}) => [
    drawingUrlOf(key),
    {
      full: once(() => render(drawPositions(drawing))),
      thumb: once(() => render(drawThumbnail(drawing))),
    },
  ]),
);

export const isStarterPicture = (url) => pictures.has(url);

/** The PNG's bytes, if the URL is a starter drawing's. */
export const starterPicture = async (url, size) => pictures.get(url)?.[size]();
