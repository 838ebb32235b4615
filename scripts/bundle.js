import {stat} from 'node:fs/promises';
import path from 'node:path';
import {sizeText} from '../domain/limits.js';
import {buildBundle, PLATFORMS} from './phoneBundles.js';

async function writeBundle(platform) {
  const {bytecode} = await buildBundle(platform, path.join('build', platform));
  const {size} = await stat(bytecode);
  console.log(`${path.relative('.', bytecode)}  ${sizeText(size)}`);
}

await Promise.all(PLATFORMS.map(writeBundle));
