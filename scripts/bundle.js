import {stat} from 'node:fs/promises';
import path from 'node:path';
import {sizeText} from '../domain/limits.js';
import {buildBundle, PLATFORMS} from './phoneBundles.js';

for (const platform of PLATFORMS) {
  const {bytecode} = await buildBundle(platform, path.join('build', platform));
  const {size} = await stat(bytecode);
  console.log(`${path.relative('.', bytecode)}  ${sizeText(size)}`);
}
