import { spawnSync } from 'node:child_process';
import { AppError } from '../../../src/domain/errors';

/** A 50 megapixel RGBA frame has 200 MB. */
const MAX_OUTPUT_BYTE_COUNT = 1024 ** 3;

/** Opens a local video container only. A playlist could name other files or network addresses. */
export function getVideoInputArguments(path: string): string[] {
  return ['-protocol_whitelist', 'file', '-format_whitelist', 'mov,matroska', '-i', `file:${path}`];
}

export function getLastLine(text: string): string {
  return text.trim().split('\n').at(-1) ?? '';
}

/** Runs a tool that reads the media at `sourcePath`, and returns its standard output. */
export function runDecodingTool(
  sourcePath: string,
  command: string,
  commandArguments: string[],
  input?: Buffer,
): Buffer {
  const result = spawnSync(command, commandArguments, { input, maxBuffer: MAX_OUTPUT_BYTE_COUNT });
  if (result.status === null) {
    throw new AppError('decoderUnavailable', `${command} did not run: ${result.error?.message}`);
  }
  if (result.status !== 0) {
    const reason = getLastLine(result.stderr.toString());
    throw new AppError('unsupportedFile', `${command} cannot read ${sourcePath}: ${reason}`);
  }
  return result.stdout;
}

/** ffprobe reports counterclockwise degrees, which may be negative. */
export function getClockwiseRotation(sideDataList: { rotation?: number }[] = []): number {
  const rotation = sideDataList.find(sideData => sideData.rotation !== undefined)?.rotation ?? 0;
  return (360 - Math.round(rotation / 90) * 90) % 360;
}
