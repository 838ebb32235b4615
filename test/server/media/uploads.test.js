import assert from 'node:assert/strict';
import {readdir, rename, rm, writeFile} from 'node:fs/promises';
import {after, test} from 'node:test';
import {ALL_FORMATS, BufferSource, Input} from 'mediabunny';
import sharp from 'sharp';
import {LIMITS} from '../../../domain/limits.js';
import {thumbnailOf} from '../../../domain/media/urls.js';
import {fixture, picture, upload, uploadPhoto} from '../../support/media.js';
import {startServer} from '../../support/server.js';

const server = await startServer();
after(server.stop);
const pro = await server.addPro();
const client = await server.addClient(pro);
const folder = server.env.MEDIA_DIR;
const video = await fixture('located.mov');

async function stored(bytes, name) {
  const {status, body} = await upload(server, pro, bytes, name);
  assert.equal(status, 201, body.message);
  return pro.get(body.url);
}

async function assertRefused(bytes, status, reason, person = pro) {
  const before = await readdir(folder);
  const answer = await upload(server, person, bytes);
  assert.equal(answer.status, status);
  assert.match(answer.body.fields.file, reason);
  assert.deepEqual(await readdir(folder), before);
}

const sizeOf = async (bytes) => {
  const {width, height} = await sharp(bytes).metadata();
  return [width, height];
};

async function isRedAt(bytes, left, top) {
  const [red, , blue] = await sharp(bytes)
    .extract({left, top, width: 1, height: 1})
    .raw()
    .toBuffer();
  return red > 200 && blue < 60;
}

const inputOf = (bytes) =>
  new Input({formats: ALL_FORMATS, source: new BufferSource(bytes)});

const paddedTo = (length, start) => [
  start,
  Buffer.alloc(length - start.length),
];

test('Case: a JPEG with EXIF orientation 6 and a GPS position is stored upright, without the position', async () => {
  const leftHalf = await picture(40, 40, 'red').png().toBuffer();
  const photo = await picture(80, 40, 'blue')
    .composite([{input: leftHalf, left: 0, top: 0}])
    .withExif({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3/1'}})
    .withMetadata({orientation: 6})
    .jpeg()
    .toBuffer();
  assert.ok((await sharp(photo).metadata()).exif);

  const result = await stored(photo);
  assert.deepEqual(await sizeOf(result), [40, 80]);
  assert.deepEqual(
    [await isRedAt(result, 20, 10), await isRedAt(result, 20, 70)],
    [true, false],
  );
  const {exif, xmp} = await sharp(result).metadata();
  assert.deepEqual([exif, xmp], [undefined, undefined]);
  const files = await readdir(folder, {recursive: true});
  assert.ok(!files.some((file) => file.endsWith('original')));
});

test('a large image is scaled down, and has a thumbnail', async () => {
  const {body} = await upload(
    server,
    client,
    await picture(4000, 3000).png().toBuffer(),
    'scan.txt',
  );
  assert.deepEqual(await sizeOf(await client.get(body.url)), [1600, 1200]);
  assert.deepEqual(
    await sizeOf(await client.get(thumbnailOf(body.url))),
    [480, 360],
  );
});

test('a HEIC photo becomes a JPEG, also after a damaged one', async () => {
  const heic = await fixture('photo.heic');
  await assertRefused(heic.subarray(0, 200), 400, /damaged/);
  const result = await stored(heic, 'IMG_0001.HEIC');
  assert.equal((await sharp(result).metadata()).format, 'jpeg');
  assert.deepEqual(
    [await isRedAt(result, 10, 30), await isRedAt(result, 80, 30)],
    [true, false],
  );
});

test('a MOV becomes an MP4 with its picture and sound, and without its position', async () => {
  assert.ok(video.includes('+51.5007'));
  const result = await stored(video, 'IMG_0002.MOV');
  assert.ok(!result.includes('+51.5007'));
  assert.match(
    await inputOf(result).getMimeType(),
    /^video\/mp4; codecs="avc1.*mp4a/,
  );
});

test('a video is served in ranges', async () => {
  const {body} = await upload(server, pro, video);
  const whole = await pro.get(body.url);
  const part = await pro.call('GET', body.url, undefined, {
    range: 'bytes=100-199',
  });
  assert.equal(part.status, 206);
  assert.equal(part.headers['content-type'], 'video/mp4');
  assert.equal(part.headers['content-range'], `bytes 100-199/${whole.length}`);
  assert.deepEqual(part.body, whole.subarray(100, 200));
  const beyond = await pro.call('GET', body.url, undefined, {
    range: 'bytes=9999999-',
  });
  assert.equal(beyond.status, 416);
});

test('what isn’t usable media is refused with the reason, whatever it is named', async () => {
  const jpeg = await picture(600, 600).jpeg().toBuffer();
  const mp4 = await stored(video);
  await assertRefused('', 400, /isn’t a photo or video/);
  await assertRefused('Shopping list', 400, /isn’t a photo or video/);
  await assertRefused(
    '<svg xmlns="http://www.w3.org/2000/svg"/>',
    400,
    /isn’t a photo or video/,
  );
  await assertRefused(jpeg.subarray(0, jpeg.length / 2), 400, /damaged/);
  await assertRefused(video.subarray(0, 2000), 400, /damaged|no picture/);
  await assertRefused(mp4.subarray(0, -3000), 400, /damaged/);
  await assertRefused(await fixture('hevc.mov'), 400, /H\.264/);
  await assertRefused(video, 400, /isn’t a photo that/, client);
  assert.equal((await pro.call('POST', '/uploads', {file: 'x'})).status, 400);
});

test('each limit is named when a file passes it', async () => {
  const jpeg = await picture().jpeg().toBuffer();
  await stored(paddedTo(LIMITS.imageBytes, jpeg));
  await assertRefused(paddedTo(LIMITS.imageBytes + 1, jpeg), 413, /25 MB/);
  await assertRefused(paddedTo(LIMITS.videoBytes + 1, video), 413, /200 MB/);

  const frameHeader = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(10_001, frameHeader + 5);
  jpeg.writeUInt16BE(11_000, frameHeader + 7);
  await assertRefused(jpeg, 413, /110 megapixels/);
});

test('a failing media folder gets a clear answer, and works again once it is back', async (t) => {
  const url = await uploadPhoto(server, pro);
  server.services.log.level = 'silent';
  t.after(() => (server.services.log.level = 'error'));
  await rename(folder, `${folder}-away`);
  await writeFile(folder, '');
  const answers = [
    await upload(server, pro, video),
    await pro.call('GET', url),
  ];
  await rm(folder);
  await rename(`${folder}-away`, folder);

  for (const {status, body} of answers)
    assert.deepEqual([status, body.code], [503, 'media_unavailable']);
  assert.equal((await pro.call('GET', url)).status, 200);
  await stored(video);
});

test('a video whose frame rate rises part-way keeps every frame', async () => {
  const original = await fixture('uneven-rate.mp4');
  const [sent, kept] = await Promise.all(
    [original, await stored(original)].map(async (bytes) => {
      const track = await inputOf(bytes).getPrimaryVideoTrack();
      return (await track.computePacketStats()).packetCount;
    }),
  );
  assert.equal(kept, sent);
});
