import {
  ALL_FORMATS,
  BufferSource,
  BufferTarget,
  EncodedPacket,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Input,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';
import {fixture} from '../../support/media.js';

export const KB = 1024;
export const MB = 1024 * KB;

const FRAME_RATE = 30;
const FRAME_COUNT = 60 * FRAME_RATE;
const INDEX_BYTES = 100_000;
const H264_FILLER_TYPE = 12;

/** `content` followed by an MP4 `free` box, which image decoders ignore too. */
export function padFile(content, byteCount) {
  const padding = Buffer.alloc(byteCount - content.byteLength);
  padding.writeUInt32BE(padding.length);
  padding.write('free', 4);
  return new Blob([content, padding]);
}

function createFillerUnit(byteCount) {
  const unit = Buffer.alloc(byteCount, 0xff);
  unit.writeUInt32BE(byteCount - 4);
  unit[4] = H264_FILLER_TYPE;
  unit[byteCount - 1] = 0x80;
  return unit;
}

/** A minute of H.264 in an MP4 of `byteCount` bytes, nearly all of them in its frames. */
export async function createVideo(byteCount) {
  const input = new Input({
    formats: ALL_FORMATS,
    source: new BufferSource(await fixture('located.mov')),
  });
  const track = await input.getPrimaryVideoTrack();
  const decoderConfig = await track.getDecoderConfig();
  const {data} = await new EncodedPacketSink(track).getFirstPacket();
  const frameBytes = Math.floor((byteCount - INDEX_BYTES) / FRAME_COUNT);
  const frame = Buffer.concat([
    data,
    createFillerUnit(frameBytes - data.length),
  ]);

  const source = new EncodedVideoPacketSource('avc');
  const output = new Output({
    format: new Mp4OutputFormat({fastStart: false}),
    target: new BufferTarget(),
  });
  output.addVideoTrack(source);
  await output.start();
  for (let index = 0; index < FRAME_COUNT; index++) {
    await source.add(
      new EncodedPacket(frame, 'key', index / FRAME_RATE, 1 / FRAME_RATE),
      {decoderConfig},
    );
  }
  await output.finalize();
  return padFile(output.target.buffer, byteCount);
}
