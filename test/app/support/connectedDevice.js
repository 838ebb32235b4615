import WebSocket from 'ws';
import {fetchFile} from '../../../src/services/transfers.js';
import {picture} from '../../support/media.js';
import {createDevice} from './device.js';

const photoBytes = await picture().jpeg().toBuffer();

/** The one local file of a connected device. */
export const PHOTO = {
  uri: 'local:photo.jpg',
  name: 'photo.jpg',
  type: 'image/jpeg',
  size: photoBytes.length,
};

/** A device with the socket and uploads that src/store/background.js needs. */
export function createConnectedDevice(server, token) {
  const device = createDevice(server);
  return {
    ...device,
    media: {...device.media, keep: async () => {}},
    openSocket: (path) =>
      new WebSocket(server.url.replace('http', 'ws') + path, {
        headers: {authorization: `Bearer ${token}`},
      }),
    files: {
      async upload(path, file, {headers}) {
        const body = new FormData();
        body.set('file', new Blob([photoBytes]), file.name);
        const options = {method: 'POST', headers, body};
        return (await fetchFile(server.url + path, options)).json();
      },
      release: async () => {},
    },
  };
}
