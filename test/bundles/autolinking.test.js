import assert from 'node:assert/strict';
import {readdirSync, readFileSync} from 'node:fs';
import {test} from 'node:test';
import {PLATFORMS, runExpo} from '../../scripts/phoneBundles.js';

const {dependencies} = JSON.parse(readFileSync('package.json', 'utf8'));

const NATIVE_FOLDERS = {android: ['android'], ios: ['ios', 'apple']};

const nativePackages = (platform) =>
  Object.keys(dependencies).filter((name) =>
    readdirSync(`node_modules/${name}`).some((entry) =>
      NATIVE_FOLDERS[platform].includes(entry),
    ),
  );

async function autolink(command, platform) {
  const args = [command, '--platform', platform, '--json'];
  return JSON.parse((await runExpo('autolinking', args)).stdout);
}

for (const platform of PLATFORMS) {
  test(`autolinking finds every native module for ${platform}`, async () => {
    const [reactNative, expo] = await Promise.all([
      autolink('react-native-config', platform),
      autolink('resolve', platform === 'ios' ? 'apple' : platform),
    ]);
    const linked = [
      ...Object.keys(reactNative.dependencies),
      ...expo.modules.map(({packageName}) => packageName),
    ];
    const needed = nativePackages(platform);

    assert.ok(needed.includes('react-native-keychain'));
    assert.deepEqual(
      needed.filter((name) => !linked.includes(name)),
      [],
    );
  });
}
