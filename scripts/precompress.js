import {readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {promisify} from 'node:util';
import {brotliCompress, constants, gzip} from 'node:zlib';

const TEXT = /\.(js|css|svg)$/;
const BROTLI = {params: {[constants.BROTLI_PARAM_QUALITY]: 9}};

async function compress(file) {
  const content = await readFile(file);
  await writeFile(`${file}.gz`, await promisify(gzip)(content));
  await writeFile(
    `${file}.br`,
    await promisify(brotliCompress)(content, BROTLI),
  );
}

/** A Vite plugin that puts compressed copies beside the assets, for the server to send. */
export const precompress = () => ({
  name: 'precompress',
  async writeBundle({dir}, bundle) {
    const names = Object.keys(bundle).filter((name) => TEXT.test(name));
    await Promise.all(names.map((name) => compress(path.join(dir, name))));
  },
});
