import { canEncodeVideo } from 'mediabunny';
import { limitSize } from '../../../src/domain/geometry';
import type { MediaEngine } from '../../../src/services/interfaces';
import type { PixelFrame, SourceCodec, VideoMetadata } from '../../../src/types/media';
import { createCheckedExtractor, openCheckedSession } from '../../sessionContract';
import type { BlobStore } from './blobStore';
import { createPixelContext, readPixels } from './pixelCanvas';
import { openVideoInput, throwUnsupportedFile } from './videoInput';
import { openExtractorBackend, openSessionBackend } from './webCodecsBackends';

const SOURCE_CODECS: Record<string, SourceCodec | undefined> = { avc: 'h264', hevc: 'hevc' };
const DURATION_TOLERANCE_SECONDS = 0.5;

async function probeVideo(blob: Blob): Promise<VideoMetadata> {
  const { videoTrack, audioTrack, closeInput } = await openVideoInput(blob);
  try {
    // mediabunny reads a file that was cut short as a shorter one. Its header tells them apart.
    const seconds = await videoTrack.computeDuration();
    const headerSeconds = (await videoTrack.getDurationFromMetadata()) ?? seconds;
    if (seconds < headerSeconds - DURATION_TOLERANCE_SECONDS) {
      throw new Error(`It ends after ${seconds} s, and its header states ${headerSeconds} s`);
    }
    const videoStats = await videoTrack.computePacketStats();
    const audioStats = await audioTrack?.computePacketStats();
    return {
      width: await videoTrack.getDisplayWidth(),
      height: await videoTrack.getDisplayHeight(),
      rotation: await videoTrack.getRotation(),
      durationMs: seconds * 1000,
      frameRate: videoStats.averagePacketRate,
      codec: SOURCE_CODECS[String(await videoTrack.getCodec())] ?? 'other',
      videoBitrate: videoStats.averageBitrate,
      audioBitrate: audioStats?.averageBitrate ?? 0,
      hasAudio: audioTrack !== undefined,
    };
  } catch (error) {
    return throwUnsupportedFile(error);
  } finally {
    closeInput();
  }
}

/** Applies the EXIF orientation and converts to sRGB. */
function decodeBitmap(blob: Blob): Promise<ImageBitmap> {
  return createImageBitmap(blob).catch(throwUnsupportedFile);
}

async function decodePhoto(blob: Blob, maxLongSide: number): Promise<PixelFrame> {
  const bitmap = await decodeBitmap(blob);
  const { width, height } = limitSize(bitmap, maxLongSide);
  const context = createPixelContext({ width, height });
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return { pixels: readPixels(context).buffer, width, height, timestampMs: 0 };
}

export function createWebCodecsMediaEngine(blobStore: BlobStore): MediaEngine {
  return {
    probeVideo: async sourcePath => probeVideo(blobStore.getBlob(sourcePath)),
    async probePhoto(sourcePath) {
      const bitmap = await decodeBitmap(blobStore.getBlob(sourcePath));
      const { width, height } = bitmap;
      bitmap.close();
      return { width, height };
    },
    decodePhoto: async (sourcePath, maxLongSide) =>
      decodePhoto(blobStore.getBlob(sourcePath), maxLongSide),
    canEncodeHevc: (width, height) => canEncodeVideo('hevc', { width, height }),
    openVideoSession: options =>
      openCheckedSession(options, () => openSessionBackend(blobStore, options)),
    openFrameExtractor: async options =>
      createCheckedExtractor(await openExtractorBackend(blobStore, options)),
  };
}
