import type { JobContext } from '../../types/job';
import type { PixelFrame, VideoSessionOptions } from '../../types/media';
import type { MediaEngine, VideoSession } from '../interfaces';
import { startPlaybackClock, type PlaybackClock } from './playbackClock';

/** A frame that is later than this is skipped before its pixels are copied. */
const MAX_FRAME_LATENESS_MS = 30;

interface PlaybackListener {
  signal: JobContext['signal'];
  onStart(clock: PlaybackClock): void;
  /** `frame` has its own buffer. */
  onFrame(frame: PixelFrame): void;
}

function waitForAnimationFrame(): Promise<void> {
  return new Promise(resolve => requestAnimationFrame(() => resolve()));
}

/** The editor redraws the displayed frame after the session has reused its buffer. */
async function readOwnedFrame(session: VideoSession, minTimestampMs: number) {
  const frame = await session.readFrame(minTimestampMs);
  return frame && { ...frame, pixels: frame.pixels.slice(0) };
}

/** Delivers each frame at its time. Resolves at the end of the clip, or once `signal` aborts. */
export async function playFrames(
  mediaEngine: MediaEngine,
  options: VideoSessionOptions,
  { signal, onStart, onFrame }: PlaybackListener,
): Promise<void> {
  const session = await mediaEngine.openVideoSession(options);
  try {
    let frame = await readOwnedFrame(session, 0);
    if (!frame || signal.aborted) {
      return;
    }
    // The clock starts with the first frame, because opening a decoder takes a while.
    const clock = startPlaybackClock(frame.timestampMs);
    onStart(clock);
    while (frame) {
      do {
        await waitForAnimationFrame();
      } while (!signal.aborted && clock.getPositionMs() < frame.timestampMs);
      if (signal.aborted) {
        return;
      }
      onFrame(frame);
      frame = await readOwnedFrame(session, clock.getPositionMs() - MAX_FRAME_LATENESS_MS);
    }
  } finally {
    await session.closeSession();
  }
}

/** The timestamp of the frame after the one at `timestampMs`, whatever the frame rate. */
export async function findNextTimestamp(
  mediaEngine: MediaEngine,
  options: Omit<VideoSessionOptions, 'startMs'>,
  timestampMs: number,
): Promise<number | undefined> {
  const startMs = Math.floor(timestampMs);
  const session = await mediaEngine.openVideoSession({ ...options, startMs });
  try {
    return (await session.readFrame(timestampMs + 1))?.timestampMs;
  } finally {
    await session.closeSession();
  }
}
