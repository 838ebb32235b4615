import {WritableStream} from 'node:stream/web';
import {File} from 'expo-file-system';
import NodeSocket from 'ws';
import {phone} from './phone.js';

// React Native's networking, played by Node's, so that tests reach real servers.

const {fetch: nodeFetch, FormData: NodeForm} = globalThis;

const LOOPBACK = ['localhost', '127.0.0.1'];
const RELEASE_ORIGIN = /^(https|wss):\/\/stepwell\.test/;

export const network = {
  /** The loopback server that receives the requests for the release's address. */
  serverUrl: null,
  /** 'pending' holds each request and 'failing' rejects it, while the phone stays online. */
  fault: null,
  activeRequestCount: 0,
};

const resolveUrl = (url) =>
  network.serverUrl ? url.replace(RELEASE_ORIGIN, network.serverUrl) : url;

const canReach = (url) =>
  phone.online && LOOPBACK.includes(new URL(url).hostname);

async function fetch(requestedUrl, options) {
  const url = resolveUrl(requestedUrl);
  if (network.fault === 'pending') return new Promise(() => {});
  if (network.fault === 'failing' || !canReach(url))
    throw new TypeError('Network request failed');
  network.activeRequestCount += 1;
  try {
    return await nodeFetch(url, options);
  } finally {
    network.activeRequestCount -= 1;
  }
}

class WebSocket extends NodeSocket {
  constructor(requestedUrl, protocols, options) {
    const url = resolveUrl(requestedUrl);
    const noLookup = (host, hints, answer) =>
      setImmediate(answer, new Error('Offline'));
    super(url, protocols, {
      ...options,
      ...(!canReach(url) && {lookup: noLookup}),
    });
    const dropIfOffline = () => canReach(url) || this.terminate();
    phone.networkListeners.add(dropIfOffline);
    // Node throws an error that nobody listens for; a phone just closes.
    this.on('error', () => phone.networkListeners.delete(dropIfOffline));
    dropIfOffline();
  }
}

/** As on a phone, a file is {uri, name, type} and never a Blob. */
class FormData {
  parts = [];

  append(field, value) {
    this.parts.push([field, value]);
  }

  toNode() {
    const form = new NodeForm();
    for (const [field, value] of this.parts) {
      if (typeof value === 'object') {
        const bytes = new File(value.uri).bytesSync();
        form.append(field, new Blob([bytes], {type: value.type}), value.name);
      } else {
        form.append(field, value);
      }
    }
    return form;
  }
}

/** As much of it as an upload uses. */
class XMLHttpRequest {
  upload = {};
  headers = {};
  stopper = new AbortController();

  open(method, url) {
    Object.assign(this, {method, url});
  }

  setRequestHeader(name, value) {
    this.headers[name] = value;
  }

  abort() {
    this.stopper.abort();
  }

  async send(form) {
    const {url, method, headers} = this;
    const {signal} = this.stopper;
    const body = form.toNode();
    try {
      const answer = await fetch(url, {method, headers, body, signal});
      this.upload.onprogress({loaded: 1, total: 1});
      this.status = answer.status;
      this.response = await answer.json().catch(() => null);
      this.onload();
    } catch {
      (signal.aborted ? this.onabort : this.onerror)();
    }
    this.onloadend();
  }
}

async function downloadFileAsync(url, file, {headers, signal}) {
  const response = await fetch(url, {headers, signal});
  if (!response.ok) throw new Error(`response has status ${response.status}`);
  file.write(new Uint8Array(await response.arrayBuffer()));
  return file;
}

export function installNetwork() {
  Object.assign(globalThis, {
    fetch,
    FormData,
    WebSocket,
    WritableStream,
    XMLHttpRequest,
  });
  Object.assign(File, {downloadFileAsync});
}
