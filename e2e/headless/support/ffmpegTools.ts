// Generates fixtures and inspects exports with FFmpeg alone, independently of the media engines.
import { execFileSync } from 'node:child_process';
import type { PixelFrame } from '../../../src/types/media';

const MAX_OUTPUT_BYTE_COUNT = 1024 ** 3;

export interface ProbedStream {
  codec_type: string;
  codec_name: string;
  width: number;
  height: number;
  duration: string;
  color_transfer?: string;
  side_data_list?: { rotation?: number }[];
}

/** Splits the literal parts at white space. An interpolated value is always one whole argument. */
function splitArguments(literals: TemplateStringsArray, values: (string | number)[]): string[] {
  return literals.flatMap((literal, index) => [
    ...literal.split(/\s+/).filter(Boolean),
    ...(index < values.length ? [String(values[index])] : []),
  ]);
}

function createToolRunner(command: string, fixedArguments: string[]) {
  return (literals: TemplateStringsArray, ...values: (string | number)[]): Buffer =>
    execFileSync(command, [...fixedArguments, ...splitArguments(literals, values)], {
      maxBuffer: MAX_OUTPUT_BYTE_COUNT,
    });
}

/** Tagged templates, as in runFfmpeg`-i ${inputPath} ${outputPath}`. They return standard output. */
export const runFfmpeg = createToolRunner('ffmpeg', ['-v', 'error', '-nostdin', '-y']);
export const runFfprobe = createToolRunner('ffprobe', ['-v', 'error']);
export const runExiftool = createToolRunner('exiftool', ['-q', '-m']);

export function probeStreams(path: string): ProbedStream[] {
  return JSON.parse(runFfprobe`-of json -show_streams ${path}`.toString()).streams;
}

/** The presentation time of every decoded video frame, rounded to a hundredth of a millisecond. */
export function getFrameTimestampsMs(path: string): number[] {
  const report = runFfprobe`-of json -select_streams v:0 -show_entries frame=pts_time ${path}`;
  const frames: { pts_time: string }[] = JSON.parse(report.toString()).frames;
  return frames.map(frame => Math.round(Number(frame.pts_time) * 100_000) / 100);
}

/** Every frame of an upright video or photo. `timestampMs` is not filled in. */
export function decodeFrames(path: string): PixelFrame[] {
  const { width, height } = probeStreams(path).find(stream => stream.codec_type === 'video')!;
  const bytes = runFfmpeg`-i ${path} -fps_mode passthrough -pix_fmt rgba -f rawvideo pipe:1`;
  const frameByteCount = width * height * 4;
  return Array.from({ length: bytes.length / frameByteCount }, (_, index) => {
    const pixels = new Uint8Array(
      bytes.subarray(index * frameByteCount, (index + 1) * frameByteCount),
    );
    return { pixels: pixels.buffer, width, height, timestampMs: 0 };
  });
}

/** Every tag that exiftool finds in the file's content, by name. */
export function readMetadataTags(path: string): Record<string, unknown> {
  return JSON.parse(runExiftool`-json -a -ee --System:all ${path}`.toString())[0];
}
