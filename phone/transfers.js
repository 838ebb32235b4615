import {File} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
import {
  fetchFile,
  fileGone,
  postFile,
  unreachable,
} from '../src/services/transfers.js';
import {scratchFolder} from './folders.js';
import {findLocalFile} from './localFiles.js';
import {waitForModalDismissal} from './modalDismissal.js';

// A download is often named after a client, whose name may hold anything.
const safeFileName = (name) => name.replace(/[^\p{L}\p{M}\p{N} ._-]+/gu, '-');

export const createTransfers = (server) => ({
  async upload(path, {uri, name, type}, options) {
    const file = findLocalFile(uri);
    if (!file.exists) throw fileGone();
    const content = {uri: file.uri, name, type};
    return postFile(
      {url: server.url + path, content, name},
      {...options, headers: {...server.headers(), ...options?.headers}},
    );
  },

  async download(path, fileName) {
    const response = await fetchFile(server.url + path, {
      headers: server.headers(),
    });
    const file = new File(scratchFolder(), safeFileName(fileName));
    file.create({overwrite: true});
    await response.body.pipeTo(file.writableStream()).catch((cause) => {
      throw unreachable(cause);
    });
    await waitForModalDismissal();
    await shareAsync(file.uri, {dialogTitle: fileName});
  },
});
