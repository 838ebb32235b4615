// Jest loads this too, so it has neither import.meta nor top-level await.
import {mkdirSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';

const RELEASES_DIRECTORY = path.resolve('test/fixtures/releases');

const getPath = (version, name) =>
  path.join(RELEASES_DIRECTORY, version, `${name}.json`);

export const listVersions = () =>
  readdirSync(RELEASES_DIRECTORY).filter((name) => /^\d/.test(name));

export const readFixture = (version, name) =>
  JSON.parse(readFileSync(getPath(version, name), 'utf8'));

export function writeFixture(version, name, content) {
  const file = getPath(version, name);
  mkdirSync(path.dirname(file), {recursive: true});
  writeFileSync(file, `${JSON.stringify(content, null, 2)}\n`);
}
