import { throwIfAborted } from '../../domain/errors';
import { clamp } from '../../domain/geometry';
import { getFrameByteCount } from '../../domain/pixels';
import type { JobContext } from '../../types/job';
import type { FrameExtractorOptions, PixelFrame } from '../../types/media';
import type { MediaEngine } from '../interfaces';

/** Keyframe times are whole milliseconds, so two visited frames must not round to the same one. */
const MIN_FRAME_INTERVAL_MS = 1;
/** About 30 frames at 960x540. Each chunk costs a seek, which decodes from the last sync frame. */
const MAX_CHUNK_BYTE_COUNT = 64_000_000;
export const MAX_CHUNK_FRAME_COUNT = 60;

export interface FrameTraversal {
  mediaEngine: Pick<MediaEngine, 'openVideoSession'>;
  video: FrameExtractorOptions;
  /** Timestamp of the frame to start next to. That frame is not visited. */
  originMs: number;
  signal: JobContext['signal'];
  /** Returns whether to go on. `frame.pixels` is valid only during the call. */
  visitFrame(frame: PixelFrame): boolean;
}

export interface BackwardTraversal extends FrameTraversal {
  /** Sizes the chunks. A variable rate changes their number, never the frames visited. */
  frameRate: number;
  /** Awaited before each frame, since buffered frames need no native call that would yield. */
  yieldStep(): Promise<void>;
}

/** Visits the frames from `minTimestampMs` on, in one session that is always closed. */
async function readFrames(
  { mediaEngine, video, signal }: FrameTraversal,
  minTimestampMs: number,
  visitFrame: FrameTraversal['visitFrame'],
): Promise<void> {
  const startMs = Math.floor(minTimestampMs);
  const session = await mediaEngine.openVideoSession({ ...video, startMs });
  try {
    throwIfAborted(signal);
    let frame = await session.readFrame(minTimestampMs);
    while (frame) {
      throwIfAborted(signal);
      if (!visitFrame(frame)) {
        return;
      }
      frame = await session.readFrame(frame.timestampMs + MIN_FRAME_INTERVAL_MS);
    }
  } finally {
    await session.closeSession();
  }
}

export function traverseForward(traversal: FrameTraversal): Promise<void> {
  return readFrames(traversal, traversal.originMs + MIN_FRAME_INTERVAL_MS, traversal.visitFrame);
}

/** Decoders only run forward, so this buffers one chunk at a time and visits it in reverse. */
export async function traverseBackward(traversal: BackwardTraversal): Promise<void> {
  const { video, frameRate, visitFrame, yieldStep } = traversal;
  const frameByteCount = getFrameByteCount(video);
  const capacity = clamp(
    Math.floor(MAX_CHUNK_BYTE_COUNT / frameByteCount),
    1,
    MAX_CHUNK_FRAME_COUNT,
  );
  const buffers: Uint8Array<ArrayBuffer>[] = [];

  /** The last `capacity` frames from `startMs` to `endMs`, and whether those were all of them. */
  async function readChunk(startMs: number, endMs: number) {
    const frames: PixelFrame[] = [];
    await readFrames(traversal, startMs, ({ pixels, width, height, timestampMs }) => {
      if (timestampMs > endMs) {
        return false;
      }
      const bufferIndex = frames.length % capacity;
      buffers[bufferIndex] ??= new Uint8Array(frameByteCount);
      buffers[bufferIndex].set(new Uint8Array(pixels));
      frames.push({ pixels: buffers[bufferIndex].buffer, width, height, timestampMs });
      return true;
    });
    return { frames: frames.slice(-capacity), isComplete: frames.length <= capacity };
  }

  let endMs = traversal.originMs - MIN_FRAME_INTERVAL_MS;
  while (endMs >= 0) {
    const startMs = Math.max(0, endMs - (capacity * 1000) / frameRate);
    const { frames, isComplete } = await readChunk(startMs, endMs);
    for (const frame of frames.reverse()) {
      await yieldStep();
      if (!visitFrame(frame)) {
        return;
      }
      endMs = frame.timestampMs - MIN_FRAME_INTERVAL_MS;
    }
    if (isComplete) {
      if (startMs === 0) {
        return;
      }
      endMs = Math.min(endMs, startMs);
    }
  }
}
