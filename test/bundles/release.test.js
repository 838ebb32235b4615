import assert from 'node:assert/strict';
import {mkdtemp, readFile, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {test} from 'node:test';
import {buildBundle, PLATFORMS} from '../../scripts/phoneBundles.js';

const HERMES_MAGIC = 'c61fbc03c103191f';
const SERVER_URL = 'https://stepwell.test';

process.env.EXPO_PUBLIC_SERVER_URL = SERVER_URL;

for (const platform of PLATFORMS) {
  test(`the ${platform} release bundle`, async (t) => {
    const folder = await mkdtemp(path.join(tmpdir(), 'stepwell-bundle-'));
    t.after(() => rm(folder, {recursive: true}));
    const {script, sourceMap, bytecode} = await buildBundle(platform, folder);

    await t.test('compiles with Hermes', async () => {
      assert.equal(
        (await readFile(bytecode)).toString('hex', 0, 8),
        HERMES_MAGIC,
      );
    });

    await t.test('names the server that it was built for', async () => {
      assert.ok((await readFile(script, 'utf8')).includes(SERVER_URL));
    });

    await t.test(
      'holds nothing from dev/, test/, server/ or web/',
      async () => {
        const {sources} = JSON.parse(await readFile(sourceMap, 'utf8'));
        const from = (folders) =>
          sources.filter((file) => folders.includes(file.split('/')[1]));
        assert.ok(from(['src']).includes('/src/App.js'));
        assert.deepEqual(from(['dev', 'test', 'bench', 'server', 'web']), []);
      },
    );
  });
}
