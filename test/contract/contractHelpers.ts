import { getErrorCode } from '../../src/domain/errors';
import type { MediaEngine, VideoSession } from '../../src/services/interfaces';
import type { ErrorCode } from '../../src/types/errors';
import type { PixelFrame, VideoSessionOptions } from '../../src/types/media';
import { CONTRACT_VIDEO } from './contractMedia';

export interface ContractContext {
  mediaEngine: MediaEngine;
  /** Holds CONTRACT_VIDEO. */
  videoPath: string;
  /** Holds CONTRACT_PHOTO. */
  photoPath: string;
  /** Holds bytes that are no media. */
  corruptPath: string;
  /** Has no file, in a directory that exists. */
  outputPath: string;
  exists(path: string): Promise<boolean>;
}

export interface ContractCase {
  name: string;
  /** Rejects if the engine breaks the contract. */
  runCase(context: ContractContext): Promise<void>;
}

/** Allows for lossy encoding, and stays below half the step between two frames' greys. */
export const COLOR_TOLERANCE = 4.9;

export function assertEqual(actual: unknown, expected: unknown): void {
  if (JSON.stringify(actual) !== JSON.stringify(expected)) {
    throw new Error(`Expected ${JSON.stringify(expected)}, got ${JSON.stringify(actual)}`);
  }
}

export function assertNear(actual: number[], expected: number[], tolerance: number): void {
  const isNear = (value: number, index: number) => Math.abs(value - expected[index]) <= tolerance;
  if (actual.length !== expected.length || !actual.every(isNear)) {
    throw new Error(`Expected [${expected}] within ${tolerance}, got [${actual}]`);
  }
}

/** A contract violation has no code, which `getErrorCode` reports as `unknown`. */
export async function assertRejects(call: Promise<unknown>, code: ErrorCode = 'unknown') {
  assertEqual(await call.then(() => 'no rejection', getErrorCode), code);
}

/** RGBA at a position given as shares of the frame. */
export function getColorAt(frame: PixelFrame, x: number, y: number): number[] {
  const offset = (Math.floor(y * frame.height) * frame.width + Math.floor(x * frame.width)) * 4;
  return Array.from(new Uint8Array(frame.pixels, offset, 4));
}

export function getGrey(frame: PixelFrame): number {
  return getColorAt(frame, 0.75, 0.75)[1];
}

export function getSessionOptions(context: ContractContext): VideoSessionOptions {
  const { width, height } = CONTRACT_VIDEO;
  return { sourcePath: context.videoPath, startMs: 0, width, height };
}

export function getOutputOverrides({ outputPath }: ContractContext, includeAudio = true) {
  return { outputOptions: { outputPath, codec: 'h264' as const, bitrate: 500_000, includeAudio } };
}

export async function runSession<Result>(
  context: ContractContext,
  overrides: Partial<VideoSessionOptions>,
  run: (session: VideoSession) => Promise<Result>,
): Promise<Result> {
  const options = { ...getSessionOptions(context), ...overrides };
  const session = await context.mediaEngine.openVideoSession(options);
  try {
    return await run(session);
  } finally {
    await session.closeSession();
  }
}

export async function readNextFrame(session: VideoSession, minTimestampMs = 0) {
  const frame = await session.readFrame(minTimestampMs);
  if (!frame) {
    throw new Error(`Expected a frame at or after ${minTimestampMs} ms, got the end`);
  }
  return frame;
}

export async function mapFrames<Result>(
  session: VideoSession,
  mapFrame: (frame: PixelFrame) => Result | Promise<Result>,
): Promise<Result[]> {
  const results = [];
  for (let frame = await session.readFrame(0); frame; frame = await session.readFrame(0)) {
    results.push(await mapFrame(frame));
  }
  return results;
}
