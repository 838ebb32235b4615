import {parentPort, workerData} from 'node:worker_threads';
import decode from 'heic-decode';
import {LIMITS} from '../../domain/limits.js';

const [image] = await decode.all({buffer: workerData});
if (image.width * image.height > LIMITS.imagePixels) {
  parentPort.postMessage(null);
} else {
  const pixels = await image.decode();
  parentPort.postMessage(pixels, [pixels.data.buffer]);
}
