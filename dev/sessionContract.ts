// The state rules of the Nitro spec, written once, so that no stand-in is more lenient than the
// phone. A stand-in supplies only a backend that decodes and encodes.
import { ignoreError } from '../src/domain/errors';
import { getFrameByteCount } from '../src/domain/pixels';
import type { FrameExtractor, VideoSession } from '../src/services/interfaces';
import type { PixelFrame, VideoSessionOptions } from '../src/types/media';

/** An exact seek accepts a frame this far after the requested time. */
export const SEEK_TOLERANCE_MS = 0.5;

export interface SessionBackend {
  /** Moves to the next frame and resolves with its timestamp, or `undefined` at the end. */
  advanceFrame(): Promise<number | undefined>;
  /** Writes the current frame into `target`. Called at most once a frame. */
  copyPixels(target: Uint8Array<ArrayBuffer>): Promise<void>;
  /** `pixels` stays unchanged until the promise settles. */
  encodeFrame(pixels: Uint8Array<ArrayBuffer>, timestampMs: number): Promise<void>;
  finishOutput(): Promise<void>;
  /** Called once, possibly during another call. Deletes the output unless it is finished. */
  releaseBackend(isOutputFinished: boolean): Promise<void>;
}

function checkContract(condition: boolean, message: string): void {
  if (!condition) {
    throw new Error(message);
  }
}

function checkOptions({ startMs, width, height, outputOptions }: VideoSessionOptions): void {
  checkContract(Number.isInteger(startMs), `startMs ${startMs} is not an integer`);
  checkContract(
    [width, height].every(side => Number.isInteger(side) && side > 0),
    `The size ${width}x${height} is not in positive integers`,
  );
  if (outputOptions) {
    checkContract(startMs === 0, `startMs is ${startMs}, and must be 0 with an output`);
    checkContract(
      width % 2 === 0 && height % 2 === 0,
      `The size ${width}x${height} must be even with an output`,
    );
  }
}

export async function openCheckedSession(
  options: VideoSessionOptions,
  openBackend: () => Promise<SessionBackend>,
): Promise<VideoSession> {
  checkOptions(options);
  const { startMs, width, height } = options;
  const hasOutput = options.outputOptions !== undefined;
  const backend = await openBackend();
  const sharedPixels = new Uint8Array(getFrameByteCount(options));
  let unwrittenTimestampMs: number | undefined;
  let hasEnded = false;
  let hasFailed = false;
  let isOutputFinished = false;
  let rejectPendingCall: ((error: Error) => void) | undefined;
  let closing: Promise<void> | undefined;

  async function runExclusively<Result>(startCall: () => Promise<Result>): Promise<Result> {
    checkContract(!closing, 'The VideoSession is closed');
    checkContract(!rejectPendingCall, 'Another VideoSession call is pending');
    checkContract(!hasFailed, 'An earlier VideoSession call failed');
    const call = startCall();
    try {
      return await new Promise<Result>((resolve, reject) => {
        rejectPendingCall = reject;
        call.then(resolve, reject);
      });
    } catch (error) {
      hasFailed = true;
      throw error;
    } finally {
      rejectPendingCall = undefined;
    }
  }

  async function decodeFrame(minTimestampMs: number): Promise<PixelFrame | undefined> {
    while (!hasEnded && !closing) {
      const timestampMs = await backend.advanceFrame();
      if (timestampMs === undefined) {
        hasEnded = true;
      } else if (timestampMs >= Math.max(minTimestampMs, startMs)) {
        await backend.copyPixels(sharedPixels);
        unwrittenTimestampMs = hasOutput ? timestampMs : undefined;
        return { pixels: sharedPixels.buffer, width, height, timestampMs };
      } else {
        checkContract(!hasOutput, `minTimestampMs ${minTimestampMs} skips a frame of the output`);
      }
    }
    return undefined;
  }

  return {
    readFrame: minTimestampMs =>
      runExclusively(() => {
        checkContract(unwrittenTimestampMs === undefined, 'The previous frame was not written');
        return decodeFrame(minTimestampMs);
      }),

    writeFrame: pixels =>
      runExclusively(() => {
        const timestampMs = unwrittenTimestampMs;
        if (timestampMs === undefined) {
          throw new Error('writeFrame needs an output and an unwritten frame');
        }
        checkContract(
          pixels.byteLength === sharedPixels.length,
          `pixels has ${pixels.byteLength} bytes, expected ${sharedPixels.length}`,
        );
        if (pixels !== sharedPixels.buffer) {
          sharedPixels.set(new Uint8Array(pixels));
        }
        unwrittenTimestampMs = undefined;
        return backend.encodeFrame(sharedPixels, timestampMs);
      }),

    finishOutput: () =>
      runExclusively(() => {
        checkContract(hasOutput && !isOutputFinished, 'There is no unfinished output');
        checkContract(hasEnded, 'readFrame has not reported the end');
        return backend.finishOutput().then(() => {
          isOutputFinished = true;
        });
      }),

    closeSession() {
      rejectPendingCall?.(new Error('The VideoSession was closed'));
      closing ??= backend.releaseBackend(isOutputFinished).then(() => {
        // The phone frees the buffer here. Clearing it exposes a caller that still reads it.
        sharedPixels.fill(0);
      });
      return closing;
    },
  };
}

/** Serves the calls of `backend` in order, and rejects those that arrive after the close. */
export function createCheckedExtractor(backend: FrameExtractor): FrameExtractor {
  let lastCall: Promise<unknown> = Promise.resolve();
  let closing: Promise<void> | undefined;
  return {
    extractFrame(timestampMs, seekMode) {
      const call = lastCall.then(() => {
        checkContract(!closing, 'The FrameExtractor is closed');
        return backend.extractFrame(timestampMs, seekMode);
      });
      lastCall = call.catch(ignoreError);
      return call;
    },
    closeExtractor() {
      closing ??= lastCall.then(() => backend.closeExtractor());
      return closing;
    },
  };
}
