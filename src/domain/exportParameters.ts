import { MAX_EXPORT_PHOTO_PIXEL_COUNT, MAX_EXPORT_VIDEO_LONG_SIDE } from '../config/limits';
import type { Size } from '../types/geometry';
import type { VideoMetadata } from '../types/media';
import type { ExportMode } from '../types/settings';
import { getLongSide, limitSize } from './geometry';

export const PHOTO_JPEG_QUALITY = 90;
/** An export needs this many times its estimated size in free space: the library takes a copy. */
export const FREE_SPACE_FACTOR = 2;

const SMART_BITS_PER_PIXEL = 0.07;
/** Keeps a Smart export smaller than a source that is already well compressed. */
const SMART_MAX_SOURCE_BITRATE_SHARE = 0.9;
/** The MP4 headers, and the sample table entries of a frame and its share of the audio. */
const CONTAINER_BYTE_COUNT = 2000;
const CONTAINER_BYTES_PER_FRAME = 16;
/** A typical camera photo at PHOTO_JPEG_QUALITY. */
const JPEG_BYTES_PER_PIXEL = 0.25;
/** The format's limit, which only a panorama reaches. */
const MAX_JPEG_SIDE = 65_500;

function roundDownToEven(side: number): number {
  return Math.max(2, side - (side % 2));
}

/** Encoders need even sides, because they store colour at half resolution. */
export function getVideoOutputSize(sourceSize: Size): Size {
  const { width, height } = limitSize(sourceSize, MAX_EXPORT_VIDEO_LONG_SIDE);
  return { width: roundDownToEven(width), height: roundDownToEven(height) };
}

/** Bits per second. */
export function getVideoBitrate(metadata: VideoMetadata, mode: ExportMode): number {
  const { width, height } = getVideoOutputSize(metadata);
  const smartBitrate = SMART_BITS_PER_PIXEL * width * height * metadata.frameRate;
  // A container need not state its bitrate.
  if (!(metadata.videoBitrate > 0)) {
    return Math.ceil(smartBitrate);
  }
  return Math.round(
    mode === 'original'
      ? metadata.videoBitrate
      : Math.min(smartBitrate, SMART_MAX_SOURCE_BITRATE_SHARE * metadata.videoBitrate),
  );
}

export function estimateVideoByteCount(
  metadata: VideoMetadata,
  mode: ExportMode,
  includeAudio: boolean,
): number {
  const bitrate = getVideoBitrate(metadata, mode) + (includeAudio ? metadata.audioBitrate : 0);
  const bytesPerSecond = bitrate / 8 + CONTAINER_BYTES_PER_FRAME * metadata.frameRate;
  return Math.round(CONTAINER_BYTE_COUNT + (bytesPerSecond * metadata.durationMs) / 1000);
}

export function getPhotoOutputSize(sourceSize: Size): Size {
  const pixelScale = MAX_EXPORT_PHOTO_PIXEL_COUNT / (sourceSize.width * sourceSize.height);
  const longSide = Math.floor(getLongSide(sourceSize) * Math.sqrt(pixelScale));
  let size = limitSize(sourceSize, Math.min(longSide, MAX_JPEG_SIDE));
  // The short side can round up past the limit.
  while (size.width * size.height > MAX_EXPORT_PHOTO_PIXEL_COUNT) {
    size = limitSize(sourceSize, getLongSide(size) - 1);
  }
  return size;
}

export function estimatePhotoByteCount(sourceSize: Size): number {
  const { width, height } = getPhotoOutputSize(sourceSize);
  return Math.ceil(width * height * JPEG_BYTES_PER_PIXEL);
}
