import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { z } from 'zod';
import { FULL_FRAME, getIntersectionArea } from '../../src/domain/geometry';
import {
  checkEffectReferences,
  effectSchema,
  strokeSchema,
  trackSchema,
} from '../../src/domain/projectFileSchema';
import type { MediaEngine } from '../../src/services/interfaces';
import { probeMedia } from '../../src/services/probeMedia';
import type { EffectSet, PenStroke, Track } from '../../src/types/effect';
import type { SourceMedia } from '../../src/types/project';
import type { DetectionRecording } from '../recordedFaceDetector';
import { isPhotoFile } from './ffmpeg/photoDecoder';

const MAX_ASPECT_RATIO_ERROR = 0.02;

/** Lets a hand-written file leave out the fields that do not affect the picture. */
function addDefaults<Schema extends z.ZodType<unknown, Record<string, unknown>>>(
  schema: Schema,
  defaults: object,
) {
  return z.preprocess(value => ({ ...defaults, ...(value as object) }), schema);
}

// Coordinates in pixels would otherwise pass, and export the file with nothing masked.

function touchesFrame({ keyframes }: Track): boolean {
  return keyframes.some(box => getIntersectionArea(box, FULL_FRAME) > 0);
}

function hasPointNearFrame({ points, widthNorm }: PenStroke): boolean {
  const isNear = (coordinate: number) => coordinate >= -widthNorm && coordinate <= 1 + widthNorm;
  return points.some(({ x, y }) => isNear(x) && isNear(y));
}

const OUTSIDE_FRAME_MESSAGE = 'Lies outside the frame; coordinates go from 0 to 1';

const effectsFileSchema = z.object({
  effects: z.array(
    addDefaults(effectSchema, {
      projectId: '',
      label: '',
      createdAt: '',
      automaticAdjustment: null,
    }),
  ),
  strokes: z.array(strokeSchema.refine(hasPointNearFrame, OUTSIDE_FRAME_MESSAGE)).default([]),
  tracks: z
    .array(
      addDefaults(trackSchema.refine(touchesFrame, OUTSIDE_FRAME_MESSAGE), {
        identityIndex: null,
        isFixed: false,
        reviewMarkers: [],
      }),
    )
    .default([]),
});

const recordingSchema = z.object({
  width: z.number().positive(),
  height: z.number().positive(),
  fps: z.number().nonnegative().nullish(),
  detections: z.array(z.array(z.array(z.number()).length(5))),
});

function checkIsFile(path: string): void {
  if (!statSync(path, { throwIfNoEntry: false })?.isFile()) {
    throw new Error(`${path} is not a file`);
  }
}

function readJsonFile<Content>(path: string, schema: z.ZodType<Content>): Content {
  checkIsFile(path);
  let json: unknown;
  try {
    json = JSON.parse(readFileSync(path, 'utf8'));
  } catch (error) {
    throw new Error(`${path} is not JSON: ${(error as Error).message}`);
  }
  const result = schema.safeParse(json);
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new Error(`${path}: ${z.core.toDotPath(issue.path) || 'top level'}: ${issue.message}`);
  }
  return result.data;
}

export async function readSourceMedia(
  mediaEngine: MediaEngine,
  path: string,
): Promise<SourceMedia> {
  checkIsFile(path);
  return probeMedia(mediaEngine, {
    path: resolve(path),
    mediaType: isPhotoFile(path) ? 'photo' : 'video',
  });
}

export function readEffectSet(path: string, source: SourceMedia): EffectSet {
  const effectSet = readJsonFile(path, effectsFileSchema);
  checkEffectReferences(effectSet);
  const endMs = source.durationMs ?? 0;
  const lateEffect = effectSet.effects.find(effect => effect.enabled && effect.startMs > endMs);
  if (lateEffect) {
    throw new Error(
      `${path}: effect ${lateEffect.id} has startMs ${lateEffect.startMs}, and the media ends at ${endMs} ms`,
    );
  }
  return effectSet;
}

/** Rejects a recording of other media, which would put the masks at the wrong positions. */
export function readRecording(path: string, source: SourceMedia): DetectionRecording {
  const { width, height, fps, detections } = readJsonFile(path, recordingSchema);
  if (Math.abs(width / height / (source.width / source.height) - 1) > MAX_ASPECT_RATIO_ERROR) {
    throw new Error(
      `${path} is for ${width}x${height}, and the media is ${source.width}x${source.height}`,
    );
  }
  return { width, height, fps: fps || (source.fps ?? 0), detections };
}
