import * as z from 'zod';
import { MAX_STRENGTH, MIN_STRENGTH } from '../config/limits';
import type { EffectSet, Keyframe } from '../types/effect';
import type { NormalizedPoint } from '../types/geometry';
import { AppError } from './errors';
import type { ProjectFile } from './projectFileTypes';

export const FORMAT_VERSION = 1;

/** One directory and one file name, so that no file can point outside the private directory. */
const RELATIVE_MEDIA_PATH = /^\w+\/[\w-]+\.\w+$/;

export const styleSchema = z.enum(['mosaic', 'blur', 'solid']);
export const strengthSchema = z.int().min(MIN_STRENGTH).max(MAX_STRENGTH);
export const exportModeSchema = z.enum(['smart', 'original']);

// A project can hold 100,000 points and keyframes. On Hermes a schema for each of them would take
// seconds, so their arrays are checked by plain loops.

function isPoint(value: NormalizedPoint | null): value is NormalizedPoint {
  return Number.isFinite(value?.x) && Number.isFinite(value?.y);
}

function isKeyframe(value: Keyframe | null, index: number, keyframes: Keyframe[]): boolean {
  return (
    isPoint(value) &&
    Number.isFinite(value.w) &&
    Number.isFinite(value.h) &&
    Number.isFinite(value.tMs) &&
    Number.isFinite(value.confidence) &&
    value.w >= 0 &&
    value.h >= 0 &&
    (value.isManual === undefined || value.isManual === true) &&
    (index === 0 || value.tMs >= keyframes[index - 1].tMs)
  );
}

const pointsSchema = z.custom<NormalizedPoint[]>(
  value => Array.isArray(value) && value.length > 0 && value.every(isPoint),
  'Expected at least one point, each with finite x and y',
);

const keyframesSchema = z.custom<Keyframe[]>(
  value => Array.isArray(value) && value.length > 0 && value.every(isKeyframe),
  'Expected at least one keyframe, each with finite values, in ascending order of tMs',
);

export const effectSchema = z
  .object({
    id: z.string(),
    projectId: z.string(),
    kind: z.enum(['pen', 'face', 'target']),
    label: z.string(),
    style: styleSchema,
    strength: strengthSchema,
    enabled: z.boolean(),
    startMs: z.number(),
    endMs: z.number(),
    automaticAdjustment: z.enum(['strengthRaised', 'solidApplied']).nullable(),
    createdAt: z.string(),
  })
  .refine(({ startMs, endMs }) => startMs <= endMs, 'Expected startMs to be at most endMs');

export const strokeSchema = z.object({
  effectId: z.string(),
  widthNorm: z.number().positive().max(1),
  points: pointsSchema,
});

const reviewMarkerSchema = z.object({
  reason: z.enum([
    'targetLost',
    'faceBegan',
    'faceEnded',
    'gapBridged',
    'ambiguousCrossing',
    'lowConfidence',
  ]),
  startMs: z.number(),
  endMs: z.number(),
});

export const trackSchema = z.object({
  effectId: z.string(),
  identityIndex: z.int().nullable(),
  isFixed: z.boolean(),
  reviewMarkers: z.array(reviewMarkerSchema),
  keyframes: keyframesSchema,
});

export const projectSchema = z.object({
  id: z.string(),
  mediaType: z.enum(['photo', 'video']),
  origin: z.enum(['import', 'camera']),
  sourceUri: z.string().regex(RELATIVE_MEDIA_PATH),
  width: z.int().positive(),
  height: z.int().positive(),
  durationMs: z.number().positive().nullable(),
  fps: z.number().positive().nullable(),
  hasAudio: z.boolean(),
  rotation: z.literal([0, 90, 180, 270]),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

const jobRequestSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('faces') }),
  z.object({
    type: z.literal('target'),
    box: z.object({ x: z.number(), y: z.number(), w: z.number(), h: z.number() }),
    timestampMs: z.number(),
    direction: z.enum(['forward', 'backward']),
    effectId: z.string().optional(),
  }),
  z.object({ type: z.literal('export'), mode: exportModeSchema, includeAudio: z.boolean() }),
]);

const versionSchema = z.object({ formatVersion: z.int() });

export const headerSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  project: projectSchema,
  pendingJob: jobRequestSchema.nullable(),
});

const projectFileSchema = headerSchema.extend({
  effects: z.array(effectSchema),
  strokes: z.array(strokeSchema),
  tracks: z.array(trackSchema),
});

/** Throws unless every effect has its own id and exactly one stroke or one track. */
export function checkEffectReferences({ effects, strokes, tracks }: EffectSet): void {
  const unmatchedIds = new Set(effects.map(({ id }) => id));
  const matchEffect = ({ effectId }: { effectId: string }) => unmatchedIds.delete(effectId);
  const isConsistent =
    strokes.length + tracks.length === effects.length &&
    strokes.every(matchEffect) &&
    tracks.every(matchEffect);
  if (!isConsistent) {
    throw new Error(
      `${effects.length} effects do not match ${strokes.length} strokes and ${tracks.length} tracks`,
    );
  }
}

function parseJson(json: unknown): ProjectFile {
  const { formatVersion } = versionSchema.parse(json);
  if (formatVersion > FORMAT_VERSION) {
    throw new AppError('projectTooNew', `formatVersion ${formatVersion} exceeds ${FORMAT_VERSION}`);
  }
  const { project, pendingJob, effects, strokes, tracks } = projectFileSchema.parse(json);
  const effectSet = { effects, strokes, tracks };
  checkEffectReferences(effectSet);
  return { project, effectSet, pendingJob };
}

/** Throws `projectTooNew` or `projectDamaged`, and nothing else. */
export function parseProjectFile(text: string): ProjectFile {
  try {
    return parseJson(JSON.parse(text));
  } catch (error) {
    throw error instanceof AppError ? error : new AppError('projectDamaged', String(error));
  }
}
