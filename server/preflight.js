// Tries the files that the settings name, so that a mistake stops the start.
import {access, constants, mkdir, readFile} from 'node:fs/promises';
import {createSecureContext} from 'node:tls';
import {pathToFileURL} from 'node:url';
import {StartError} from './errors.js';

const reasonOf = (error) => error.code ?? String(error).split('\n')[0];

const readNamedBy = (name, file) =>
  readFile(file).catch((error) => {
    throw new StartError(
      `${file} can’t be read (${reasonOf(error)}): correct ${name}, or let this user read it.`,
    );
  });

async function readCertificate({tlsCert, tlsKey}) {
  if (!tlsCert || !tlsKey) {
    throw new StartError(
      'Stepwell runs only over TLS: set both TLS_CERT and TLS_KEY, or set TRUST_PROXY to the address of a proxy that holds the certificate.',
    );
  }
  const pair = {
    cert: await readNamedBy('TLS_CERT', tlsCert),
    key: await readNamedBy('TLS_KEY', tlsKey),
  };
  try {
    createSecureContext(pair);
  } catch (error) {
    throw new StartError(
      `The certificate can’t be used (${error.reason}): set TLS_CERT to a PEM certificate, and TLS_KEY to its own key with no passphrase.`,
    );
  }
  return pair;
}

/** Fastify's options for the server's own certificate, a trusted proxy, or both. */
export async function readTls(settings) {
  const {tlsCert, tlsKey, trustProxy, publicUrl} = settings;
  const proxied = trustProxy.length > 0;
  const https =
    proxied && !tlsCert && !tlsKey ? null : await readCertificate(settings);
  if (!publicUrl.startsWith('https:')) {
    throw new StartError(
      'Stepwell runs only over TLS: set PUBLIC_URL to an https address.',
    );
  }
  return {https, trustProxy: proxied && trustProxy};
}

export async function checkMediaFolder({mediaDir}) {
  try {
    await mkdir(mediaDir, {recursive: true, mode: 0o700});
    await access(mediaDir, constants.W_OK);
  } catch (error) {
    throw new StartError(
      `${mediaDir} can’t be written to (${reasonOf(error)}): set MEDIA_DIR to a folder that this user owns.`,
    );
  }
}

/** The operator's PushGateway, or null if they named none. */
export async function loadPushGateway({pushGateway: file}) {
  if (!file) return null;
  const {default: gateway} = await import(pathToFileURL(file)).catch(
    (error) => {
      throw new StartError(
        `${file} can’t be loaded (${reasonOf(error)}): mend that module, or correct PUSH_GATEWAY.`,
      );
    },
  );
  if (typeof gateway?.send !== 'function') {
    throw new StartError(
      'Give the PUSH_GATEWAY module a default export with a send(userId, title, body) function.',
    );
  }
  return gateway;
}
