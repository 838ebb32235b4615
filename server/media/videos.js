import {
  Conversion,
  EncodedPacketSink,
  FilePathSource,
  FilePathTarget,
  Input,
  Logging,
  LogLevel,
  MATROSKA,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  WEBM,
} from 'mediabunny';
import {decoding, unusable} from './refusals.js';

// Its notes on odd files would land in the structured log as plain text.
Logging.level = LogLevel.Silent;

const READ_CACHE_BYTES = 1024 * 1024;

// The server doesn't re-encode, so it takes what every phone and browser plays.
async function requirePlayable(input) {
  const video = await input.getPrimaryVideoTrack();
  if (!video) throw unusable('This file has no picture in it.');
  if ((await video.getCodec()) !== 'avc') {
    throw unusable(
      'Some phones can’t play this kind of video. Export it as an H.264 MP4 (“Most Compatible” on an iPhone) and try again.',
    );
  }
  const audio = await input.getPrimaryAudioTrack();
  if (audio && !['aac', 'mp3'].includes(await audio.getCodec())) {
    throw unusable(
      'Some phones can’t play this video’s sound. Export it as an MP4 with AAC sound and try again.',
    );
  }
  if (!(await new EncodedPacketSink(video).getPacket(Infinity))) {
    throw new Error('The last frame is missing.');
  }
}

// The index goes first, so that playing starts early. Its room is counted, as
// an estimate falls short for slow motion; a gap in the sound may add a packet.
const roomFor = async (track) => ({
  maximumPacketCount: 2 * (await track.computePacketStats()).packetCount,
});

/** Copies the picture and sound into a new MP4, leaving tags and position tracks behind. */
export async function storeVideo({file}, pathOf) {
  const input = new Input({
    formats: [MP4, QTFF, MATROSKA, WEBM],
    source: new FilePathSource(file, {maxCacheSize: READ_CACHE_BYTES}),
  });
  try {
    await decoding('video', async () => {
      await requirePlayable(input);
      const output = new Output({
        format: new Mp4OutputFormat({fastStart: 'reserve'}),
        target: new FilePathTarget(pathOf('full'), {chunked: false}),
      });
      const conversion = await Conversion.init({
        input,
        output,
        tracks: 'primary',
        video: roomFor,
        audio: roomFor,
        copy: {mode: 'forced', shiftTolerance: Infinity},
        tags: {},
        showWarnings: false,
      });
      await conversion.execute();
    });
  } finally {
    input.dispose();
  }
}
