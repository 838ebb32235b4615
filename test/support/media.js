import {readFile} from 'node:fs/promises';
import sharp from 'sharp';

/** A test pattern from test/fixtures/media. */
export const fixture = (name) =>
  readFile(new URL(`../fixtures/media/${name}`, import.meta.url));

/** A plain picture, for sharp to encode: `picture().jpeg().toBuffer()`. */
export const picture = (width = 64, height = 48, background = 'teal') =>
  sharp({create: {width, height, channels: 3, background}});

/** Posts bytes to /uploads over a real connection, and gives `{status, body}`. */
export async function upload(server, person, bytes, name = 'photo.jpg') {
  const body = new FormData();
  body.set('file', new Blob([bytes].flat()), name);
  const response = await fetch(`${server.url}/uploads`, {
    method: 'POST',
    headers: {authorization: `Bearer ${person.token}`},
    body,
  });
  return {status: response.status, body: await response.json()};
}

/** The URL of a small photo that this person has uploaded. */
export async function uploadPhoto(server, person) {
  const {body} = await upload(
    server,
    person,
    await picture().jpeg().toBuffer(),
  );
  return body.url;
}
