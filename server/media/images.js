import {once} from 'node:events';
import {readFile, writeFile} from 'node:fs/promises';
import {Worker} from 'node:worker_threads';
import pLimit from 'p-limit';
import sharp from 'sharp';
import {LIMITS} from '../../domain/limits.js';
import {decoding, tooManyPixels} from './refusals.js';

const LONGEST_SIDE = {full: 1600, thumb: 480};

// Some formats are decoded whole, at up to 8 bytes a pixel.
const MAX_UNQUEUED_PIXELS = 13_000_000;

// Each upload is read once, and the cache would keep its deleted file open.
sharp.cache(false);

// One decode at a time, so that simultaneous uploads don't add up in memory.
const queueDecode = pLimit(1);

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

// sharp can't decode HEIC. The decoder that can is synchronous and never gives
// its memory back, so it runs in a thread of its own.
async function convertHeic(file) {
  const worker = new Worker(new URL('./heicWorker.js', import.meta.url), {
    workerData: await readFile(file),
    stdout: true,
  });
  const [pixels] = await once(worker, 'message');
  await worker.terminate();
  if (!pixels) throw tooManyPixels();
  const {data, width, height} = pixels;
  return asJpeg(sharp(data, {raw: {width, height, channels: 4}}), 'full');
}

async function convertImage({file, mime}) {
  if (mime.startsWith('image/hei')) return queueDecode(() => convertHeic(file));

  const image = sharp(file, {limitInputPixels: false, failOn: 'error'});
  const {width, height} = await image.metadata();
  const pixelCount = width * height;
  if (pixelCount > LIMITS.imagePixels) throw tooManyPixels();
  const convert = () => asJpeg(image.autoOrient(), 'full');
  return pixelCount > MAX_UNQUEUED_PIXELS ? queueDecode(convert) : convert();
}

/** Writes an upright JPEG and its thumbnail to the paths that `pathOf(size)` gives. */
export async function storeImage(upload, pathOf) {
  const full = await decoding('image', () => convertImage(upload));
  await writeFile(pathOf('full'), full);
  await writeFile(pathOf('thumb'), await asJpeg(sharp(full), 'thumb'));
}
