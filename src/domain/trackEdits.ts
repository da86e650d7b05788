import type { Effect, EffectSet, Keyframe, Track, TrackingResult } from '../types/effect';
import type { NormalizedBox, Size } from '../types/geometry';
import { createId } from './createId';
import { appendEffects } from './effectCreation';
import { getEffect, updateEffect } from './effectEdits';
import { createLabel, getNextLabelNumber } from './effectLabels';
import { getLargestBoxSide, getSafeAppearance } from './effectRules';
import { blendCorrection } from './keyframeBlending';
import { sliceKeyframes } from './keyframes';
import { createGapMarkers, mergeMarkers } from './markerMerge';

export function findTrack(effectSet: EffectSet, effectId: string): Track | undefined {
  return effectSet.tracks.find(track => track.effectId === effectId);
}

function getTrack(effectSet: EffectSet, effectId: string): Track {
  const track = findTrack(effectSet, effectId);
  if (!track) {
    throw new Error(`Effect ${effectId} has no track`);
  }
  return track;
}

export function updateTrack(
  effectSet: EffectSet,
  effectId: string,
  changes: Partial<Track>,
): EffectSet {
  const tracks = effectSet.tracks.map(track =>
    track.effectId === effectId ? { ...track, ...changes } : track,
  );
  return { ...effectSet, tracks };
}

/** Replaces the path over the times of `inserted`, and extends the effect's span to include them. */
function spliceKeyframes(effectSet: EffectSet, effectId: string, inserted: Keyframe[]): EffectSet {
  const effect = getEffect(effectSet, effectId);
  const { keyframes, reviewMarkers } = getTrack(effectSet, effectId);
  const firstMs = inserted[0].tMs;
  const lastMs = inserted[inserted.length - 1].tMs;
  // The path outside a trimmed span is kept, so that the time handles can bring it back.
  const pathStartMs = Math.min(effect.startMs, keyframes[0].tMs);
  const pathEndMs = Math.max(effect.endMs, keyframes[keyframes.length - 1].tMs);
  const extended = updateEffect(effectSet, effectId, {
    startMs: Math.min(effect.startMs, firstMs),
    endMs: Math.max(effect.endMs, lastMs),
  });
  return updateTrack(extended, effectId, {
    keyframes: [
      ...sliceKeyframes(keyframes, pathStartMs, Math.min(pathEndMs, firstMs - 1)),
      ...inserted,
      ...sliceKeyframes(keyframes, Math.max(pathStartMs, lastMs + 1), pathEndMs),
    ],
    reviewMarkers: [
      ...reviewMarkers,
      ...createGapMarkers(effect, { startMs: firstMs, endMs: lastMs }),
    ],
  });
}

/** Puts the mask at `box` on one frame. A frame outside the effect's span extends the span. */
export function correctTrack(
  effectSet: EffectSet,
  effectId: string,
  timestampMs: number,
  box: NormalizedBox,
): EffectSet {
  const effect = getEffect(effectSet, effectId);
  const { keyframes, isFixed } = getTrack(effectSet, effectId);
  if (isFixed) {
    return updateTrack(effectSet, effectId, { keyframes: [{ ...keyframes[0], ...box }] });
  }
  return spliceKeyframes(effectSet, effectId, blendCorrection(effect, keyframes, timestampMs, box));
}

/**
 * Merges a new tracking run into a track. The old path stays wherever the run did not reach, and the
 * user's corrections stay everywhere.
 */
export function continueTrack(
  effectSet: EffectSet,
  effectId: string,
  result: TrackingResult,
  sourceSize: Size,
): EffectSet {
  const effect = getEffect(effectSet, effectId);
  const { kind, style, strength } = effect;
  const { keyframes, reviewMarkers } = getTrack(effectSet, effectId);
  const inserted = sliceKeyframes(result.keyframes, result.startMs, result.endMs);
  const withMergedMarkers = updateTrack(effectSet, effectId, {
    reviewMarkers: mergeMarkers(reviewMarkers, effect, result),
  });
  const merged = keyframes
    .filter(({ isManual, tMs }) => isManual && tMs >= result.startMs && tMs <= result.endMs)
    .reduce(
      (current, correction) => correctTrack(current, effectId, correction.tMs, correction),
      spliceKeyframes(withMergedMarkers, effectId, inserted),
    );

  const hasGrown =
    getLargestBoxSide(inserted, sourceSize) > getLargestBoxSide(keyframes, sourceSize);
  if (kind === 'pen' || !hasGrown) {
    return merged;
  }
  const safeAppearance = getSafeAppearance(kind, inserted, sourceSize, { style, strength });
  return safeAppearance.automaticAdjustment
    ? updateEffect(merged, effectId, safeAppearance)
    : merged;
}

export function canSplitAt(effect: Effect, timestampMs: number): boolean {
  const splitMs = Math.floor(timestampMs);
  return effect.kind === 'face' && splitMs > effect.startMs && splitMs <= effect.endMs;
}

/** The frame at `timestampMs` starts a new row. It is enabled, because it may be someone else. */
export function splitTrack(effectSet: EffectSet, effectId: string, timestampMs: number): EffectSet {
  const effect = getEffect(effectSet, effectId);
  if (!canSplitAt(effect, timestampMs)) {
    return effectSet;
  }
  const track = getTrack(effectSet, effectId);
  const splitMs = Math.floor(timestampMs);
  const labelNumber = getNextLabelNumber(effectSet.effects, effect.kind);
  const laterEffect: Effect = {
    ...effect,
    id: createId(),
    label: createLabel(effect.kind, labelNumber),
    enabled: true,
    startMs: splitMs,
    createdAt: new Date().toISOString(),
  };
  const laterTrack: Track = {
    ...track,
    effectId: laterEffect.id,
    identityIndex: labelNumber - 1,
    keyframes: sliceKeyframes(track.keyframes, splitMs, effect.endMs),
    reviewMarkers: track.reviewMarkers.filter(marker => marker.startMs >= splitMs),
  };
  const shortened = updateTrack(
    updateEffect(effectSet, effectId, { endMs: splitMs - 1 }),
    effectId,
    {
      keyframes: sliceKeyframes(track.keyframes, effect.startMs, splitMs - 1),
      reviewMarkers: track.reviewMarkers.filter(marker => marker.startMs < splitMs),
    },
  );
  return appendEffects(shortened, { effects: [laterEffect], tracks: [laterTrack] });
}
