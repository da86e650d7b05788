import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { AppError } from '../../../src/domain/errors';
import type { Size } from '../../../src/types/geometry';
import { getVideoInputArguments } from './tools';
import type { VideoSource } from './videoProbe';

export interface VideoDecoder {
  /** Fills `target` with the next frame and resolves with its timestamp; `undefined` at the end. */
  decodeFrame(target: Uint8Array): Promise<number | undefined>;
  stopDecoder(): Promise<void>;
}

/** FFmpeg seeks by decoding time, which can be earlier than the frame's presentation time. */
const SEEK_MARGIN_MS = 1000;
const TONE_MAPPING_FILTERS = [
  'zscale=transfer=linear:npl=203',
  'format=gbrpf32le',
  'zscale=primaries=bt709',
  'tonemap=mobius:desat=0',
  'zscale=transfer=bt709',
];
const FRAME_LOG_PATTERN = /Parsed_showinfo.* n: *\d+ pts: *(-?\d+)/;
const ERROR_LOG_PATTERN = /\[(?:error|fatal)\] (.*)/;

function getFilters(source: VideoSource, { width, height }: Size, minTimestampMs: number): string {
  const matrixOption = source.isUntaggedHd ? ':in_color_matrix=bt709' : '';
  // The default YUV to RGB conversion is 2 to 3 levels too dark.
  const flags = 'bicubic+accurate_rnd+full_chroma_int';
  return [
    `select=gte(pts\\,${Math.floor((minTimestampMs * source.timescale) / 1000)})`,
    ...(source.isHdr ? TONE_MAPPING_FILTERS : []),
    `scale=${width}:${height}:flags=${flags}${matrixOption}`,
    'format=rgba',
    // Raw video has no timestamps, so each frame's own is read from this filter's log line.
    'showinfo=checksum=0',
  ].join(',');
}

/** Decodes from the sync frame before `seekMs`, and drops the frames before `minTimestampMs`. */
export function startVideoDecoder(
  source: VideoSource,
  size: Size,
  { seekMs, minTimestampMs }: { seekMs: number; minTimestampMs: number },
): VideoDecoder {
  const seekSeconds = (seekMs - SEEK_MARGIN_MS) / 1000;
  const child = spawn('ffmpeg', [
    ...'-nostdin -hide_banner -nostats -loglevel level+info -xerror -copyts'.split(' '),
    ...(seekSeconds > 0
      ? `-seek_timestamp 1 -noaccurate_seek -ss ${seekSeconds.toFixed(3)}`.split(' ')
      : []),
    ...getVideoInputArguments(source.path),
    ...['-map', `0:${source.streamIndex}`, '-vf', getFilters(source, size, minTimestampMs)],
    ...'-fps_mode passthrough -enc_time_base -1 -f rawvideo pipe:1'.split(' '),
  ]);
  const exit = once(child, 'close');
  const logLines = createInterface(child.stderr)[Symbol.asyncIterator]();
  const chunks: AsyncIterator<Buffer> = child.stdout[Symbol.asyncIterator]();
  let unreadBytes: Buffer = Buffer.alloc(0);
  let errorText = 'The stream ended inside a frame';

  function createDecodeError(): AppError {
    return new AppError('unsupportedFile', `ffmpeg cannot decode ${source.path}: ${errorText}`);
  }

  async function readTimestamp(): Promise<number | undefined> {
    for (let line = await logLines.next(); !line.done; line = await logLines.next()) {
      const pts = FRAME_LOG_PATTERN.exec(line.value)?.[1];
      if (pts !== undefined) {
        return (Number(pts) * 1000) / source.timescale;
      }
      errorText = ERROR_LOG_PATTERN.exec(line.value)?.[1] ?? errorText;
    }
    return undefined;
  }

  /** Resolves with false if the stream ends first. */
  async function readPixels(target: Uint8Array): Promise<boolean> {
    for (let offset = 0; offset < target.length;) {
      if (unreadBytes.length === 0) {
        const chunk = await chunks.next();
        if (chunk.done) {
          return false;
        }
        unreadBytes = chunk.value;
      }
      const copiedByteCount = unreadBytes.copy(target, offset);
      unreadBytes = unreadBytes.subarray(copiedByteCount);
      offset += copiedByteCount;
    }
    return true;
  }

  return {
    async decodeFrame(target) {
      const [hasPixels, timestampMs] = await Promise.all([readPixels(target), readTimestamp()]);
      if (hasPixels && timestampMs !== undefined) {
        return timestampMs;
      }
      const [exitCode] = await exit;
      if (exitCode !== 0 || hasPixels || timestampMs !== undefined) {
        throw createDecodeError();
      }
      return undefined;
    },
    async stopDecoder() {
      child.kill('SIGKILL');
      child.stdout.destroy();
      child.stderr.resume();
      await exit;
    },
  };
}
