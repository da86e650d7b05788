import { AppError } from '../../domain/errors';
import type { Size } from '../../types/geometry';
import type { VideoMetadata } from '../../types/media';
import type { SourceMedia } from '../../types/project';
import type { ExportRequest, MediaEngine } from '../interfaces';
import { DISCARDED_FRAME_LONG_SIDE, readStillFrame } from '../stillFrames';

/** The timing of the frames that were written. */
export interface WrittenSpan {
  firstMs: number;
  lastMs: number;
  /** Time between the last two frames. An encoder may give the last frame this duration. */
  lastIntervalMs: number;
}

/** Containers round their durations, and encoders guess the duration of the last frame. */
const DURATION_TOLERANCE_MS = 100;

function checkOutput(isValid: boolean, message: string): void {
  if (!isValid) {
    throw new AppError('outputInvalid', message);
  }
}

/** A decoder can report the end early on a damaged file, without an error. */
async function checkSourceWasRead(
  mediaEngine: MediaEngine,
  source: SourceMedia,
  metadata: VideoMetadata,
  lastMs: number,
): Promise<void> {
  if (metadata.durationMs - lastMs <= 1000 / metadata.frameRate + DURATION_TOLERANCE_MS) {
    return;
  }
  // A screen recording can hold its last frame for seconds, so ask which frame is the last.
  const { timestampMs } = await readStillFrame(
    mediaEngine,
    source,
    DISCARDED_FRAME_LONG_SIDE,
    metadata.durationMs,
  );
  checkOutput(
    timestampMs <= lastMs + DURATION_TOLERANCE_MS,
    `Decoding ended at ${lastMs} ms, and the source has a frame at ${timestampMs} ms`,
  );
}

/** Rejects with `outputInvalid` unless the output has the expected size, duration and tracks. */
export async function verifyVideoOutput(
  mediaEngine: MediaEngine,
  { source, outputPath, includeAudio }: ExportRequest,
  metadata: VideoMetadata,
  size: Size,
  { firstMs, lastMs, lastIntervalMs }: WrittenSpan,
): Promise<void> {
  await checkSourceWasRead(mediaEngine, source, metadata, lastMs);
  const output = await mediaEngine.probeVideo(outputPath).catch((error: Error) => {
    throw new AppError('outputInvalid', `The output cannot be opened: ${error.message}`);
  });
  checkOutput(
    output.width === size.width && output.height === size.height,
    `The output is ${output.width}x${output.height}, expected ${size.width}x${size.height}`,
  );
  checkOutput(
    output.hasAudio === (includeAudio && metadata.hasAudio),
    `The output's hasAudio is ${output.hasAudio}`,
  );
  const maxDurationMs = metadata.durationMs + lastIntervalMs + DURATION_TOLERANCE_MS;
  const minDurationMs = lastMs - firstMs - DURATION_TOLERANCE_MS;
  checkOutput(
    output.durationMs >= minDurationMs && output.durationMs <= maxDurationMs,
    `The output lasts ${output.durationMs} ms, and the source ${metadata.durationMs} ms`,
  );
}
