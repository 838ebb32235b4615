import {test} from 'node:test';
import {
  assertAccepted,
  assertRefused,
  postFile,
  startCappedServer,
} from './support/cappedServer.js';
import {createHeic} from './support/heic.js';

const server = await startCappedServer({memoryCapMb: 1536});
const pro = await server.addPro();

test('a HEIC photo may have 110 megapixels', async () => {
  const uploadHeic = async (height) =>
    postFile(pro, '/uploads', new Blob([await createHeic(11_000, height)]));
  assertAccepted(await uploadHeic(10_000));
  assertRefused(await uploadHeic(10_001), 413, /110 megapixels/);
});
