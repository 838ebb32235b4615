import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  assertRefused,
  postFile,
  startCappedServer,
} from './support/cappedServer.js';
import {createVideo, MB} from './support/files.js';

// Too little for a server that held the video in memory.
const server = await startCappedServer({memoryCapMb: 320});
const pro = await server.addPro();

test('a video may have 200 MB', async () => {
  const video = await createVideo(200 * MB);
  const {body} = await postFile(pro, '/uploads', video);
  const stored = await pro.get(body.url);
  assert.ok(stored.length > 199 * MB, `${stored.length} bytes were stored.`);

  const oversized = new Blob([video, '\0']);
  assertRefused(await postFile(pro, '/uploads', oversized), 413, /200 MB/);
});
