import type * as Native from 'veilcut-media-engine';
import { AppError } from '../../domain/errors';
import type { FrameExtractor, MediaEngine, VideoSession } from '../interfaces';
import { describeNativeError } from './nativeErrors';

const ENGINE_ERROR_CODES = [
  'unsupportedFile',
  'diskFull',
  'interrupted',
  'decoderUnavailable',
] as const;

/** Turns an expected failure, which has its code in brackets, into an AppError. */
export async function callEngine<Result>(call: () => Promise<Result>): Promise<Result> {
  try {
    return await call();
  } catch (error) {
    const description = describeNativeError(error);
    // Android appends a stack trace, whose nested causes can hold other codes. The first one counts.
    const firstCode = new RegExp(`\\[(${ENGINE_ERROR_CODES.join('|')})\\]`).exec(description)?.[1];
    const code = ENGINE_ERROR_CODES.find(candidate => candidate === firstCode);
    throw code ? new AppError(code, description) : error;
  }
}

function adaptSession(session: Native.VideoSession): VideoSession {
  return {
    readFrame: minTimestampMs => callEngine(() => session.readFrame(minTimestampMs)),
    writeFrame: pixels => callEngine(() => session.writeFrame(pixels)),
    finishOutput: () => callEngine(() => session.finishOutput()),
    closeSession: () => session.closeSession(),
  };
}

function adaptExtractor(extractor: Native.FrameExtractor): FrameExtractor {
  return {
    extractFrame: (timestampMs, seekMode) =>
      callEngine(() => extractor.extractFrame(timestampMs, seekMode)),
    closeExtractor: () => extractor.closeExtractor(),
  };
}

export function createPhoneMediaEngine(engine: Native.MediaEngine): MediaEngine {
  return {
    probeVideo: sourcePath => callEngine(() => engine.probeVideo(sourcePath)),
    probePhoto: sourcePath => callEngine(() => engine.probePhoto(sourcePath)),
    decodePhoto: (sourcePath, maxLongSide) =>
      callEngine(() => engine.decodePhoto(sourcePath, maxLongSide)),
    canEncodeHevc: (width, height) => callEngine(() => engine.canEncodeHevc(width, height)),
    openVideoSession: async options =>
      adaptSession(await callEngine(() => engine.openVideoSession(options))),
    openFrameExtractor: async options =>
      adaptExtractor(await callEngine(() => engine.openFrameExtractor(options))),
  };
}
