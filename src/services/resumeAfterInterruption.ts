import { getErrorCode } from '../domain/errors';
import type { PixelFrame, VideoSessionOptions } from '../types/media';
import type { FaceDetector, MediaEngine, VideoSession } from './interfaces';

// iOS takes the hardware codecs and the GPU from an app in the background. The wrappers here wait
// for the foreground and continue, so their callers see a slow call and not a failure.

/** Resolves at once if the app is in the foreground. */
export type WaitForForeground = () => Promise<void>;

/** Per call. It ends the retries if `interrupted` has a cause other than the background. */
const MAX_ATTEMPT_COUNT = 5;
/** Far below any frame interval. */
const MIN_FRAME_INTERVAL_MS = 0.01;

function isInterruption(error: unknown): boolean {
  return getErrorCode(error) === 'interrupted';
}

async function retryAfterInterruption<Result>(
  operation: () => Promise<Result>,
  waitBeforeRetry: () => Promise<void>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await operation();
    } catch (error) {
      if (!isInterruption(error) || attemptCount === MAX_ATTEMPT_COUNT) {
        throw error;
      }
      await waitBeforeRetry();
    }
  }
}

class ResumingSession implements VideoSession {
  /** `undefined` between an interruption and the next attempt. */
  private session: VideoSession | undefined;
  private lastTimestampMs = -Infinity;
  private isReading = false;
  private isClosed = false;
  private cancelWait: (() => void) | undefined;

  constructor(
    session: VideoSession,
    private readonly reopenSession: (minStartMs: number) => Promise<VideoSession>,
    private readonly waitForForeground: WaitForForeground,
  ) {
    this.session = session;
  }

  async readFrame(minTimestampMs: number): Promise<PixelFrame | undefined> {
    if (this.isReading) {
      throw new Error('Another call is pending');
    }
    this.isReading = true;
    try {
      const frame = await retryAfterInterruption(
        () => this.attemptRead(minTimestampMs),
        () => this.waitForForegroundOrClose(),
      );
      this.lastTimestampMs = frame?.timestampMs ?? this.lastTimestampMs;
      return frame;
    } finally {
      this.isReading = false;
    }
  }

  async writeFrame(): Promise<void> {
    throw new Error('writeFrame needs a session with outputOptions');
  }

  async finishOutput(): Promise<void> {
    throw new Error('finishOutput needs a session with outputOptions');
  }

  async closeSession(): Promise<void> {
    this.isClosed = true;
    this.cancelWait?.();
    await this.session?.closeSession();
  }

  private async attemptRead(minTimestampMs: number): Promise<PixelFrame | undefined> {
    if (!this.session && !this.isClosed) {
      this.session = await this.reopenSession(Math.floor(this.lastTimestampMs));
    }
    const { session } = this;
    if (!session || this.isClosed) {
      // A session that opened after `closeSession` has no other owner.
      await session?.closeSession();
      throw new Error('The VideoSession is closed');
    }
    try {
      return await session.readFrame(
        Math.max(minTimestampMs, this.lastTimestampMs + MIN_FRAME_INTERVAL_MS),
      );
    } catch (error) {
      if (isInterruption(error)) {
        await session.closeSession();
        this.session = undefined;
      }
      throw error;
    }
  }

  private async waitForForegroundOrClose(): Promise<void> {
    if (!this.isClosed) {
      const closed = new Promise<void>(resolve => (this.cancelWait = resolve));
      await Promise.race([this.waitForForeground(), closed]);
    }
  }
}

/** A session with an output is left as it is: an encoder cannot continue, so the export fails. */
export function createResumingMediaEngine(
  engine: MediaEngine,
  waitForForeground: WaitForForeground,
): MediaEngine {
  const runWithRetry = <Result>(operation: () => Promise<Result>) =>
    retryAfterInterruption(operation, waitForForeground);

  async function openVideoSession(options: VideoSessionOptions): Promise<VideoSession> {
    if (options.outputOptions) {
      return engine.openVideoSession(options);
    }
    const openAt = (minStartMs: number) =>
      engine.openVideoSession({ ...options, startMs: Math.max(options.startMs, minStartMs) });
    const session = await runWithRetry(() => openAt(options.startMs));
    return new ResumingSession(session, openAt, waitForForeground);
  }

  return {
    ...engine,
    probeVideo: sourcePath => runWithRetry(() => engine.probeVideo(sourcePath)),
    decodePhoto: (sourcePath, maxLongSide) =>
      runWithRetry(() => engine.decodePhoto(sourcePath, maxLongSide)),
    openVideoSession,
    async openFrameExtractor(options) {
      const extractor = await runWithRetry(() => engine.openFrameExtractor(options));
      return {
        extractFrame: (timestampMs, seekMode) =>
          runWithRetry(() => extractor.extractFrame(timestampMs, seekMode)),
        closeExtractor: () => extractor.closeExtractor(),
      };
    },
  };
}

export function createResumingFaceDetector(
  detector: FaceDetector,
  waitForForeground: WaitForForeground,
): FaceDetector {
  return {
    smallestFace: detector.smallestFace,
    detectFaces(frame) {
      // The caller may reuse the buffer once this returns, and a retry must see the same picture.
      const frameCopy = { ...frame, pixels: frame.pixels.slice(0) };
      return retryAfterInterruption(() => detector.detectFaces(frameCopy), waitForForeground);
    },
  };
}
