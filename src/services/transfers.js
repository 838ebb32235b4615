import texts from '../assets/texts/device.js';
import {DeviceError} from './device.js';

export const unreachable = (cause) =>
  new DeviceError(
    {code: 'network', status: 0, message: texts.unreachable},
    {cause},
  );

export const fileGone = () =>
  new DeviceError({code: 'file_gone', message: texts.fileGone});

/** A proxy in front of the server may refuse with no JSON body. */
const refusal = (status, body) =>
  new DeviceError({
    code: 'refused',
    message: texts.refused,
    ...body,
    status,
  });

/** Gives a successful answer, and turns every other outcome into a DeviceError. */
export async function fetchFile(url, options) {
  const response = await fetch(url, options).catch((cause) => {
    throw unreachable(cause);
  });
  if (response.ok) return response;
  const isJson = response.headers.get('content-type')?.includes('json');
  throw refusal(response.status, isJson ? await response.json() : null);
}

/** Posts one file as multipart. Only XMLHttpRequest reports an upload's progress. */
export function postFile(
  {url, content, name},
  {fields = {}, headers = {}, onProgress, signal} = {},
) {
  if (signal?.aborted) return Promise.resolve(null);

  // Fields go first, so that the server has them when the file starts.
  const form = new FormData();
  Object.entries(fields).forEach(([key, value]) => form.append(key, value));
  form.append('file', content, name);

  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    const abort = () => request.abort();
    request.open('POST', url);
    request.responseType = 'json';
    Object.entries(headers).forEach(([key, value]) =>
      request.setRequestHeader(key, value),
    );
    request.upload.onprogress = ({loaded, total}) => {
      if (total > 0) onProgress?.(loaded / total);
    };
    request.onload = () =>
      request.status < 300
        ? resolve(request.response)
        : reject(refusal(request.status, request.response));
    request.onerror = request.ontimeout = () => reject(unreachable());
    request.onabort = () => resolve(null);
    request.onloadend = () => signal?.removeEventListener('abort', abort);
    signal?.addEventListener('abort', abort);
    request.send(form);
  });
}
