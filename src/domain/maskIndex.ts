import type { Effect, EffectSet, Mask, MaskShape, PenStroke, Track } from '../types/effect';
import { isActiveAt } from './effectRules';
import { clamp } from './geometry';
import { getBoxAt } from './keyframes';

export interface Region {
  effect: Effect;
  shape: MaskShape;
}

export interface MaskIndex {
  /** Outside its span, an effect has the shape of the nearer end. */
  getRegion(effect: Effect, timestampMs: number): Region;
  /** Every effect on the frame at `timestampMs`, switched-off ones included. */
  getRegionsAt(timestampMs: number): Region[];
  /** What the renderer draws on the frame at `timestampMs`. */
  getMasksAt(timestampMs: number): Mask[];
}

const BUCKET_DURATION_MS = 1000;

export function getMasks(regions: Region[]): Mask[] {
  return regions
    .filter(({ effect }) => effect.enabled)
    .map(({ effect, shape }) => ({ style: effect.style, strength: effect.strength, shape }));
}

/** Looks up effects by time. The effect list is scanned once per second of video, not per frame. */
export function createMaskIndex({ effects, strokes, tracks }: EffectSet): MaskIndex {
  const geometryByEffectId = new Map<string, PenStroke | Track>();
  [...strokes, ...tracks].forEach(geometry => geometryByEffectId.set(geometry.effectId, geometry));
  let bucket: { startMs: number; effects: Effect[] } | undefined;

  function getBucketEffects(timestampMs: number): Effect[] {
    const startMs = Math.floor(timestampMs / BUCKET_DURATION_MS) * BUCKET_DURATION_MS;
    if (bucket?.startMs !== startMs) {
      const endMs = startMs + BUCKET_DURATION_MS;
      bucket = {
        startMs,
        effects: effects.filter(effect => effect.startMs <= endMs && effect.endMs >= startMs),
      };
    }
    return bucket.effects;
  }

  function getRegion(effect: Effect, timestampMs: number): Region {
    const geometry = geometryByEffectId.get(effect.id);
    if (!geometry) {
      throw new Error(`Effect ${effect.id} has neither a stroke nor a track`);
    }
    const shape: MaskShape =
      'keyframes' in geometry
        ? {
            type: 'box',
            box: getBoxAt(geometry.keyframes, clamp(timestampMs, effect.startMs, effect.endMs)),
          }
        : { type: 'stroke', points: geometry.points, widthNorm: geometry.widthNorm };
    return { effect, shape };
  }

  function getRegionsAt(timestampMs: number): Region[] {
    return getBucketEffects(timestampMs)
      .filter(effect => isActiveAt(effect, timestampMs))
      .map(effect => getRegion(effect, timestampMs));
  }

  return {
    getRegion,
    getRegionsAt,
    getMasksAt: timestampMs => getMasks(getRegionsAt(timestampMs)),
  };
}
