import {fetchFile, fileGone, postFile} from '../../src/services/transfers.js';
import {addLocalFile, keep, readLocalFile, release} from './localFiles.js';

// Safari reads a download's address some time after the click.
const DOWNLOAD_GRACE_MS = 60_000;

const choose = (attributes) =>
  new Promise((resolve) => {
    const input = document.createElement('input');
    Object.assign(input, {type: 'file', hidden: true}, attributes);
    input.onchange = input.oncancel = () => {
      const [content] = input.files;
      input.remove();
      resolve(content ? addLocalFile(content) : null);
    };
    document.body.append(input);
    input.click();
  });

async function upload(path, {uri, name}, options) {
  const content = await readLocalFile(uri);
  if (!content) throw fileGone();
  return postFile({url: path, content, name}, options);
}

async function download(path, fileName) {
  const href = URL.createObjectURL(await (await fetchFile(path)).blob());
  const link = document.createElement('a');
  Object.assign(link, {href, download: fileName}).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
}

export const files = {
  // Only the browsers of phones and tablets open a camera from a file input.
  hasCamera: 'capture' in HTMLInputElement.prototype,
  pickPhoto: () => choose({accept: 'image/*,.heic,.heif'}),
  pickVideo: () => choose({accept: 'video/*'}),
  pickDocument: (extensions) =>
    choose({accept: extensions.map((extension) => `.${extension}`).join()}),
  takePhoto: () => choose({accept: 'image/*', capture: 'environment'}),
  filmVideo: () => choose({accept: 'video/*', capture: 'environment'}),
  keep,
  release,
  upload,
  download,
};
