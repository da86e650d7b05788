import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { AppError } from '../../../src/domain/errors';
import type { Size } from '../../../src/types/geometry';
import type { VideoEncodingOptions } from '../../../src/types/media';
import { getLastLine, getVideoInputArguments } from './tools';
import { REENCODED_AUDIO_BITRATE, type VideoSource } from './videoProbe';

export interface VideoEncoder {
  encodeFrame(pixels: Uint8Array, timestampMs: number): Promise<void>;
  finishEncoder(): Promise<void>;
  stopEncoder(): Promise<void>;
}

const CODEC_ARGUMENTS = {
  // Past the standard's limit of 51, which phones keep to, x264 drops the picture for flat grey.
  h264: '-c:v libx264 -preset veryfast -qmax 51',
  hevc: '-c:v libx265 -preset ultrafast -x265-params log-level=error:bframes=0 -tag:v hvc1',
};
/**
 * A plain copy also keeps a second of the sound that an edit list trims, hidden in the output. This
 * drops it, except for the 50 ms that prime the decoder.
 */
const AUDIO_COPY_ARGUMENTS = 'copy -bsf:a noise=amount=0:drop=lt(pts*tb\\,-0.05)';
/** The rate control of x264 refuses less. */
const MIN_BITRATE = 1000;

// Raw video has no timestamps. IVF is the smallest container that gives each frame its own.

function createIvfHeader({ width, height }: Size, timescale: number): Buffer {
  const header = Buffer.alloc(32);
  header.write('DKIF');
  header.writeUInt16LE(header.length, 6);
  header.write('RGBA', 8);
  header.writeUInt16LE(width, 12);
  header.writeUInt16LE(height, 14);
  header.writeUInt32LE(timescale, 16);
  header.writeUInt32LE(1, 20);
  return header;
}

function createIvfFrameHeader(byteCount: number, pts: number): Buffer {
  const header = Buffer.alloc(12);
  header.writeUInt32LE(byteCount);
  header.writeBigInt64LE(BigInt(pts), 4);
  return header;
}

function getAudioArguments({ path, audio }: VideoSource, includeAudio: boolean): string[] {
  if (!audio || !includeAudio) {
    return [];
  }
  const codec = audio.isAac ? AUDIO_COPY_ARGUMENTS : `aac -b:a ${REENCODED_AUDIO_BITRATE}`;
  return [
    ...getVideoInputArguments(path),
    ...`-map 0:v -map 1:${audio.streamIndex} -c:a ${codec}`.split(' '),
  ];
}

export function startVideoEncoder(
  source: VideoSource,
  size: Size,
  { outputPath, codec, bitrate, includeAudio }: VideoEncodingOptions,
): VideoEncoder {
  const { timescale, metadata } = source;
  const getPts = (timestampMs: number) => Math.round((timestampMs * timescale) / 1000);
  const endPts = getPts(metadata.durationMs);
  const outputArguments = [
    '-vf scale=out_color_matrix=bt709:flags=bicubic+accurate_rnd,format=yuv420p',
    '-colorspace bt709 -color_primaries bt709 -color_trc bt709 -color_range tv',
    `${CODEC_ARGUMENTS[codec]} -b:v ${Math.max(MIN_BITRATE, Math.round(bitrate))}`,
    `-r ${metadata.frameRate} -fps_mode passthrough -enc_time_base:v 1:${timescale}`,
    // IVF has no durations. Without reordering, the last packet is the frame that ends the track.
    `-bf 0 -bsf:v setts=duration=if(eq(NEXT_PTS\\,NOPTS)\\,max(1\\,${endPts}-PTS)\\,NEXT_PTS-PTS)`,
    `-video_track_timescale ${timescale} -movie_timescale ${timescale}`,
    '-map_metadata -1 -map_chapters -1 -fflags +bitexact -f mp4',
  ];
  const child = spawn('ffmpeg', [
    ...'-v error -n -copyts -f ivf -c:v rawvideo -probesize 32 -i pipe:0'.split(' '),
    ...getAudioArguments(source, includeAudio),
    ...outputArguments.join(' ').split(' '),
    `file:${outputPath}`,
  ]);
  const exit = Promise.all([once(child, 'close'), text(child.stderr)]);
  // A broken pipe also fails the write, which then reports the cause from the exit.
  child.stdin.on('error', () => undefined);
  child.stdin.write(createIvfHeader(size, timescale));

  async function checkExit(): Promise<void> {
    const [[exitCode], log] = await exit;
    if (exitCode !== 0 || log.includes('No space left')) {
      const code = log.includes('No space left') ? 'diskFull' : 'writeFailed';
      throw new AppError(code, `ffmpeg cannot write ${outputPath}: ${getLastLine(log)}`);
    }
  }

  return {
    async encodeFrame(pixels, timestampMs) {
      child.stdin.write(createIvfFrameHeader(pixels.length, getPts(timestampMs)));
      const error = await new Promise(resolve => child.stdin.write(pixels, resolve));
      if (error) {
        await checkExit();
        throw error;
      }
    },
    finishEncoder() {
      child.stdin.end();
      return checkExit();
    },
    async stopEncoder() {
      child.kill('SIGKILL');
      await exit;
    },
  };
}
