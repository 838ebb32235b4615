import {once} from 'node:events';
import {readFile, writeFile} from 'node:fs/promises';
import {Worker} from 'node:worker_threads';
import sharp from 'sharp';
import {LIMITS} from '../../domain/limits.js';
import {decoding, tooManyPixels} from './refusals.js';

const LONGEST_SIDE = {full: 1600, thumb: 480};

// sharp can't decode HEIC. The decoder that can is synchronous and never gives
// its memory back, so it runs in a thread of its own, one photo at a time.
let heicQueue = Promise.resolve();

async function openHeic(bytes) {
  const decoded = heicQueue.then(() =>
    once(
      new Worker(new URL('./heicWorker.js', import.meta.url), {
        workerData: bytes,
        stdout: true,
      }),
      'message',
    ),
  );
  heicQueue = Promise.allSettled([decoded]).then(() => null);
  const [pixels] = await decoded;
  if (!pixels) throw tooManyPixels();
  const {data, width, height} = pixels;
  return sharp(data, {raw: {width, height, channels: 4}});
}

async function open(bytes) {
  const image = sharp(bytes, {limitInputPixels: false, failOn: 'error'});
  const {width, height} = await image.metadata();
  if (width * height > LIMITS.imagePixels) throw tooManyPixels();
  return image.autoOrient();
}

// sharp writes no metadata unless asked to, so the position is left behind.
const asJpeg = (image, size) =>
  image
    .resize(LONGEST_SIDE[size], LONGEST_SIDE[size], {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({background: 'white'})
    .jpeg({quality: 82})
    .toBuffer();

/** Writes an upright JPEG and its thumbnail to the paths that `pathOf(size)` gives. */
export async function storeImage({file, mime}, pathOf) {
  const bytes = await readFile(file);
  const full = await decoding('image', async () =>
    asJpeg(
      await (mime.startsWith('image/hei') ? openHeic : open)(bytes),
      'full',
    ),
  );
  await writeFile(pathOf('full'), full);
  await writeFile(pathOf('thumb'), await asJpeg(sharp(full), 'thumb'));
}
