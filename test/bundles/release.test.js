import assert from 'node:assert/strict';
import {mkdtemp, readFile, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {after, before, test} from 'node:test';
import {mdiAbacus, mdiClose} from '@mdi/js';
import {buildBundle, PLATFORMS} from '../../scripts/phoneBundles.js';

const HERMES_MAGIC = 'c61fbc03c103191f';
const SERVER_URL = 'https://stepwell.test';
process.env.EXPO_PUBLIC_SERVER_URL = SERVER_URL;

const outputDirectory = await mkdtemp(path.join(tmpdir(), 'stepwell-bundle-'));
const bundles = {};

before(() =>
  Promise.all(
    PLATFORMS.map(async (platform) => {
      bundles[platform] = await buildBundle(
        platform,
        path.join(outputDirectory, platform),
        // Hermes accepts the same source either way, and is six times as fast.
        {optimize: false},
      );
    }),
  ),
);
after(() => rm(outputDirectory, {recursive: true}));

for (const platform of PLATFORMS) {
  test(`the ${platform} release bundle compiles with Hermes`, async () => {
    const bytecode = await readFile(bundles[platform].bytecode);
    assert.equal(bytecode.toString('hex', 0, 8), HERMES_MAGIC);
  });

  test(`the ${platform} release bundle contains EXPO_PUBLIC_SERVER_URL`, async () => {
    const script = await readFile(bundles[platform].script, 'utf8');
    assert.ok(script.includes(SERVER_URL));
  });

  test(`the ${platform} release bundle contains only the icons in use`, async () => {
    const script = await readFile(bundles[platform].script, 'utf8');
    assert.ok(script.includes(mdiClose));
    assert.ok(!script.includes(mdiAbacus));
  });

  test(`the ${platform} release bundle has no module from dev/, test/, bench/, server/ or web/`, async () => {
    const {sources} = JSON.parse(
      await readFile(bundles[platform].sourceMap, 'utf8'),
    );
    const listSourcesIn = (directories) =>
      sources.filter((file) => directories.includes(file.split('/')[1]));
    assert.ok(listSourcesIn(['src']).includes('/src/App.js'));
    assert.deepEqual(
      listSourcesIn(['dev', 'test', 'bench', 'server', 'web']),
      [],
    );
  });
}
