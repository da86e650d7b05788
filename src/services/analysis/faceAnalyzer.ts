import { throwIfAborted } from '../../domain/errors';
import { cropFrame } from '../../domain/pixels';
import { createFaceLinker } from '../../tracking/faces/faceLinker';
import { createPhotoResults } from '../../tracking/faces/photoFaces';
import {
  isPlausibleInTile,
  mapFromTile,
  mergeDetections,
  planTiles,
} from '../../tracking/faces/tiles';
import type { TrackingResult } from '../../types/effect';
import type { JobContext } from '../../types/job';
import type { DetectedFace, PixelFrame } from '../../types/media';
import type { SourceMedia } from '../../types/project';
import type { FaceDetector, MediaEngine, PlatformServices } from '../interfaces';
import type { FaceAnalyzer } from '../interfaces/processing';
import { getDecodeOptions } from '../stillFrames';

const VIDEO_LONG_SIDE = 1280;
/** A 12-megapixel photo keeps its resolution. */
const PHOTO_LONG_SIDE = 4096;
const SAMPLE_INTERVAL_MS = 1000 / 15;
/** Containers round timestamps, so a frame this early still counts as on time. */
const TIMESTAMP_TOLERANCE_MS = 2;
const PHOTO_TILE_LEVEL_COUNT = 3;
const VIDEO_TILE_LEVEL_COUNT = 1;
/** Shorter than the match timeout, so a face that only tiles reveal keeps one identity. */
const VIDEO_TILE_INTERVAL_MS = 300;

export interface FaceAnalyzerServices extends Pick<PlatformServices, 'yieldToEventLoop'> {
  mediaEngine: Pick<MediaEngine, 'decodePhoto' | 'openVideoSession'>;
  faceDetector: FaceDetector;
}

/** The start of the next interval of a fixed grid, so that no frame rate gives more samples. */
function getNextSampleMs(timestampMs: number): number {
  const intervalIndex = Math.floor((timestampMs + TIMESTAMP_TOLERANCE_MS) / SAMPLE_INTERVAL_MS);
  const nextSampleMs = (intervalIndex + 1) * SAMPLE_INTERVAL_MS - TIMESTAMP_TOLERANCE_MS;
  // Keyframe times are whole milliseconds, so two samples must not round to the same one.
  return Math.max(nextSampleMs, timestampMs + TIMESTAMP_TOLERANCE_MS);
}

export function createFaceAnalyzer(services: FaceAnalyzerServices): FaceAnalyzer {
  const { mediaEngine, faceDetector, yieldToEventLoop } = services;

  async function detectWithTiles(
    frame: PixelFrame,
    tileLevelCount: number,
    { signal, onProgress }: JobContext,
  ): Promise<DetectedFace[]> {
    const tiles = planTiles(frame, faceDetector.smallestFace, tileLevelCount);
    let faces = await faceDetector.detectFaces(frame);
    throwIfAborted(signal);
    for (const [index, tile] of tiles.entries()) {
      onProgress((index + 1) / (tiles.length + 1));
      const tileFaces = await faceDetector.detectFaces(cropFrame(frame, tile));
      throwIfAborted(signal);
      faces = mergeDetections(
        faces,
        tileFaces
          .filter(face => isPlausibleInTile(face, faceDetector.smallestFace))
          .map(face => mapFromTile(face, tile, frame)),
      );
    }
    return faces.filter(face => face.w > 0 && face.h > 0);
  }

  async function analyzePhoto(source: SourceMedia, job: JobContext): Promise<TrackingResult[]> {
    const frame = await mediaEngine.decodePhoto(source.sourceUri, PHOTO_LONG_SIDE);
    throwIfAborted(job.signal);
    return createPhotoResults(await detectWithTiles(frame, PHOTO_TILE_LEVEL_COUNT, job));
  }

  async function analyzeVideo(source: SourceMedia, job: JobContext): Promise<TrackingResult[]> {
    const { signal, onProgress } = job;
    const durationMs = source.durationMs ?? 0;
    const linker = createFaceLinker(async () => {
      await yieldToEventLoop();
      throwIfAborted(signal);
    });
    const session = await mediaEngine.openVideoSession({
      ...getDecodeOptions(source, VIDEO_LONG_SIDE),
      startMs: 0,
    });
    try {
      throwIfAborted(signal);
      let nextTilingMs = 0;
      let frame = await session.readFrame(0);
      while (frame) {
        throwIfAborted(signal);
        const { timestampMs } = frame;
        const isTiled = timestampMs >= nextTilingMs;
        if (isTiled) {
          nextTilingMs = timestampMs + VIDEO_TILE_INTERVAL_MS;
        }
        const tileLevelCount = isTiled ? VIDEO_TILE_LEVEL_COUNT : 0;
        const faces = await detectWithTiles(frame, tileLevelCount, { signal, onProgress() {} });
        await linker.addSample(frame, faces);
        onProgress(timestampMs < durationMs ? timestampMs / durationMs : 1);
        frame = await session.readFrame(getNextSampleMs(timestampMs));
      }
    } finally {
      await session.closeSession();
    }
    throwIfAborted(signal);
    return linker.finishClip(durationMs);
  }

  async function analyzeFaces(source: SourceMedia, job: JobContext): Promise<TrackingResult[]> {
    const analyze = source.mediaType === 'photo' ? analyzePhoto : analyzeVideo;
    const results = await analyze(source, job);
    job.onProgress(1);
    return results;
  }

  return { analyzeFaces };
}
