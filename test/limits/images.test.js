import {test} from 'node:test';
import times from 'lodash/times.js';
import {picture} from '../support/media.js';
import {
  assertAccepted,
  assertRefused,
  postFile,
  startCappedServer,
} from './support/cappedServer.js';
import {MB, padFile} from './support/files.js';

const server = await startCappedServer({memoryCapMb: 768});
const pro = await server.addPro();
const client = await server.addClient(pro);

const uploadImage = (bytes) => postFile(client, '/uploads', new Blob([bytes]));

test('an image may have 25 MB', async () => {
  const jpeg = await picture(4000, 3000).jpeg().toBuffer();
  assertAccepted(await uploadImage(padFile(jpeg, 25 * MB)));
  assertRefused(await uploadImage(padFile(jpeg, 25 * MB + 1)), 413, /25 MB/);
});

test('an image may have 110 megapixels', async () => {
  const createJpeg = (height) =>
    picture(11_000, height).jpeg({optimiseCoding: false}).toBuffer();
  assertAccepted(await uploadImage(await createJpeg(10_000)));
  assertRefused(
    await uploadImage(await createJpeg(10_001)),
    413,
    /110 megapixels/,
  );
});

// A progressive JPEG is decoded whole.
test('four progressive JPEGs of 110 megapixels may arrive at once', async () => {
  const jpeg = await picture(11_000, 10_000)
    .jpeg({progressive: true})
    .toBuffer();
  const responses = await Promise.all(times(4, () => uploadImage(jpeg)));
  responses.forEach(assertAccepted);
});
