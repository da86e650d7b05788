import {
  MAX_SOURCE_PHOTO_PIXEL_COUNT,
  MAX_SOURCE_VIDEO_LONG_SIDE,
  MAX_VIDEO_DURATION_MS,
  VIDEO_DURATION_TOLERANCE_MS,
} from '../config/limits';
import { AppError } from '../domain/errors';
import { getLongSide } from '../domain/geometry';
import type { Rotation, SourceMedia } from '../types/project';
import type { MediaEngine, MediaFile } from './interfaces';
import { DISCARDED_FRAME_LONG_SIDE, readStillFrame } from './stillFrames';

const ROTATIONS: Rotation[] = [0, 90, 180, 270];

function checkPositive(values: Record<string, number>): void {
  for (const [name, value] of Object.entries(values)) {
    if (!Number.isFinite(value) || value <= 0) {
      throw new AppError('unsupportedFile', `The file's ${name} is ${value}`);
    }
  }
}

async function probePhoto(mediaEngine: MediaEngine, path: string): Promise<SourceMedia> {
  const { width, height } = await mediaEngine.probePhoto(path);
  checkPositive({ width, height });
  if (width * height > MAX_SOURCE_PHOTO_PIXEL_COUNT) {
    const message = `The photo's ${width}x${height} exceeds ${MAX_SOURCE_PHOTO_PIXEL_COUNT} pixels`;
    throw new AppError('mediaTooLarge', message);
  }
  return {
    mediaType: 'photo',
    sourceUri: path,
    width,
    height,
    durationMs: null,
    fps: null,
    hasAudio: false,
    rotation: 0,
  };
}

async function probeVideo(mediaEngine: MediaEngine, path: string): Promise<SourceMedia> {
  const metadata = await mediaEngine.probeVideo(path);
  const { width, height, durationMs, frameRate } = metadata;
  checkPositive({ width, height, durationMs, frameRate });
  if (durationMs > MAX_VIDEO_DURATION_MS + VIDEO_DURATION_TOLERANCE_MS) {
    const message = `The video's ${Math.round(durationMs)} ms exceed ${MAX_VIDEO_DURATION_MS} ms`;
    throw new AppError('videoTooLong', message);
  }
  if (getLongSide(metadata) > MAX_SOURCE_VIDEO_LONG_SIDE) {
    const message = `The video's ${width}x${height} exceeds ${MAX_SOURCE_VIDEO_LONG_SIDE} px a side`;
    throw new AppError('mediaTooLarge', message);
  }
  return {
    mediaType: 'video',
    sourceUri: path,
    width,
    height,
    durationMs: Math.ceil(durationMs),
    fps: frameRate,
    hasAudio: metadata.hasAudio,
    rotation: ROTATIONS.find(rotation => rotation === metadata.rotation) ?? 0,
  };
}

/**
 * Describes a file that is within the limits and that this device can decode. Otherwise rejects
 * with an AppError.
 */
export async function probeMedia(mediaEngine: MediaEngine, file: MediaFile): Promise<SourceMedia> {
  const source = await (file.mediaType === 'photo'
    ? probePhoto(mediaEngine, file.path)
    : probeVideo(mediaEngine, file.path));
  // Decodes the last frame, because a truncated file can still have a complete header.
  await readStillFrame(mediaEngine, source, DISCARDED_FRAME_LONG_SIDE, source.durationMs ?? 0);
  return source;
}
