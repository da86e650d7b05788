import type { Effect, EffectSet, Keyframe, Track, TrackingResult } from '../types/effect';
import type { NormalizedBox, Size } from '../types/geometry';
import { createId } from './createId';
import { appendEffects } from './effectCreation';
import { getEffect, updateEffect } from './effectEdits';
import { createLabel, getNextLabelNumber } from './effectLabels';
import { getLargestBoxSide, getSafeAppearance, isActiveAt } from './effectRules';
import { getBoxAt, sliceKeyframes } from './keyframes';

/** A correction fades out over this time on each side, so that the mask does not jump. */
const BLEND_DURATION_MS = 500;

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
  const { startMs, endMs } = getEffect(effectSet, effectId);
  const { keyframes } = getTrack(effectSet, effectId);
  const firstMs = inserted[0].tMs;
  const lastMs = inserted[inserted.length - 1].tMs;
  const extended = updateEffect(effectSet, effectId, {
    startMs: Math.min(startMs, firstMs),
    endMs: Math.max(endMs, lastMs),
  });
  return updateTrack(extended, effectId, {
    keyframes: [
      ...sliceKeyframes(keyframes, startMs, Math.min(endMs, firstMs - 1)),
      ...inserted,
      ...sliceKeyframes(keyframes, Math.max(startMs, lastMs + 1), endMs),
    ],
  });
}

/** The path around `correction`, shifted towards it by less and less on each side. */
function blendCorrection(effect: Effect, keyframes: Keyframe[], correction: Keyframe): Keyframe[] {
  const manualTimesMs = keyframes.filter(({ isManual }) => isManual).map(({ tMs }) => tMs);
  const fadeStartMs = Math.max(
    correction.tMs - BLEND_DURATION_MS,
    ...manualTimesMs.filter(tMs => tMs < correction.tMs),
  );
  const fadeEndMs = Math.min(
    correction.tMs + BLEND_DURATION_MS,
    ...manualTimesMs.filter(tMs => tMs > correction.tMs),
  );
  const original = getBoxAt(keyframes, correction.tMs);

  function shiftKeyframe(keyframe: Keyframe): Keyframe {
    const fadeLimitMs = keyframe.tMs < correction.tMs ? fadeStartMs : fadeEndMs;
    const weight = (keyframe.tMs - fadeLimitMs) / (correction.tMs - fadeLimitMs);
    return {
      ...keyframe,
      x: keyframe.x + (correction.x - original.x) * weight,
      y: keyframe.y + (correction.y - original.y) * weight,
      // Sizes change by a ratio, so that a small neighbour cannot shrink below zero.
      w: keyframe.w * (correction.w / original.w) ** weight,
      h: keyframe.h * (correction.h / original.h) ** weight,
    };
  }

  const neighbours = sliceKeyframes(
    keyframes,
    Math.max(fadeStartMs, effect.startMs),
    Math.min(fadeEndMs, effect.endMs),
  );
  return [
    ...neighbours.filter(({ tMs }) => tMs < correction.tMs).map(shiftKeyframe),
    correction,
    ...neighbours.filter(({ tMs }) => tMs > correction.tMs).map(shiftKeyframe),
  ];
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
  const tMs = Math.round(timestampMs);
  const correction: Keyframe = { ...box, tMs, confidence: 1, isManual: true };
  // Outside the span the offset is the object's own motion, not an error of the tracked path.
  const inserted = isActiveAt(effect, timestampMs)
    ? blendCorrection(effect, keyframes, correction)
    : [correction];
  return spliceKeyframes(effectSet, effectId, inserted);
}

/** Merges a new tracking run into a track. The old path stays wherever the run did not reach. */
export function continueTrack(
  effectSet: EffectSet,
  effectId: string,
  result: TrackingResult,
  sourceSize: Size,
): EffectSet {
  const { kind, style, strength, startMs, endMs } = getEffect(effectSet, effectId);
  const { keyframes, reviewMarkers } = getTrack(effectSet, effectId);
  const inserted = sliceKeyframes(result.keyframes, result.startMs, result.endMs);
  // A marker at an end of the old span is settled once the run extends that end.
  const settledStartMs = Math.min(result.startMs, endMs) - 1;
  const settledEndMs = Math.max(result.endMs, startMs) + 1;
  const merged = updateTrack(spliceKeyframes(effectSet, effectId, inserted), effectId, {
    reviewMarkers: reviewMarkers
      .filter(marker => marker.endMs < settledStartMs || marker.startMs > settledEndMs)
      .concat(result.reviewMarkers),
  });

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
