import { rm } from 'node:fs/promises';
import { AppError } from '../../src/domain/errors';
import { getFrameByteCount } from '../../src/domain/pixels';
import type { MediaEngine } from '../../src/services/interfaces';
import type { Size } from '../../src/types/geometry';
import type { PixelFrame, VideoSessionOptions } from '../../src/types/media';
import {
  createCheckedExtractor,
  openCheckedSession,
  SEEK_TOLERANCE_MS,
  type SessionBackend,
} from '../sessionContract';
import { decodePhotoFile, probePhotoFile } from './ffmpeg/photoDecoder';
import { startVideoDecoder } from './ffmpeg/videoDecoder';
import { startVideoEncoder } from './ffmpeg/videoEncoder';
import { probeVideoSource, type VideoSource } from './ffmpeg/videoProbe';

async function openBackend(options: VideoSessionOptions): Promise<SessionBackend> {
  const { sourcePath, startMs, outputOptions } = options;
  const source = probeVideoSource(sourcePath);
  const decoder = startVideoDecoder(source, options, { seekMs: startMs, minTimestampMs: startMs });
  const encoder = outputOptions && startVideoEncoder(source, options, outputOptions);
  const decodedPixels = new Uint8Array(getFrameByteCount(options));
  return {
    advanceFrame: () => decoder.decodeFrame(decodedPixels),
    copyPixels: async target => target.set(decodedPixels),
    encodeFrame: async (pixels, timestampMs) => encoder?.encodeFrame(pixels, timestampMs),
    finishOutput: async () => encoder?.finishEncoder(),
    async releaseBackend(isOutputFinished) {
      await Promise.all([decoder.stopDecoder(), encoder?.stopEncoder()]);
      if (outputOptions && !isOutputFinished) {
        await rm(outputOptions.outputPath, { force: true });
      }
    },
  };
}

async function extractExactFrame(
  source: VideoSource,
  { width, height }: Size,
  requestedMs: number,
): Promise<PixelFrame> {
  const seekMs = Math.min(requestedMs, source.metadata.durationMs);
  const decoder = startVideoDecoder(source, { width, height }, { seekMs, minTimestampMs: 0 });
  const pixels = new Uint8Array(getFrameByteCount({ width, height }));
  const nextPixels = new Uint8Array(pixels.length);
  try {
    let timestampMs = await decoder.decodeFrame(pixels);
    if (timestampMs === undefined) {
      throw new AppError('unsupportedFile', `${source.path} has no frame near ${requestedMs} ms`);
    }
    let nextMs = await decoder.decodeFrame(nextPixels);
    while (nextMs !== undefined && nextMs <= requestedMs + SEEK_TOLERANCE_MS) {
      pixels.set(nextPixels);
      timestampMs = nextMs;
      nextMs = await decoder.decodeFrame(nextPixels);
    }
    return { pixels: pixels.buffer, width, height, timestampMs };
  } finally {
    await decoder.stopDecoder();
  }
}

/** Needs ffmpeg and ffprobe 5.1 or later, and heif-convert for HEIC. It ignores ICC profiles. */
export function createFfmpegMediaEngine(): MediaEngine {
  return {
    probeVideo: async sourcePath => probeVideoSource(sourcePath).metadata,
    probePhoto: async sourcePath => probePhotoFile(sourcePath),
    decodePhoto: async (sourcePath, maxLongSide) => decodePhotoFile(sourcePath, maxLongSide),
    canEncodeHevc: async () => true,
    openVideoSession: options => openCheckedSession(options, () => openBackend(options)),
    async openFrameExtractor(options) {
      const source = probeVideoSource(options.sourcePath);
      return createCheckedExtractor({
        extractFrame: timestampMs => extractExactFrame(source, options, timestampMs),
        closeExtractor: async () => undefined,
      });
    },
  };
}
