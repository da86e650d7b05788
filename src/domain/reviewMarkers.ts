import type { EffectSet, ReviewMarker } from '../types/effect';
import { findTrack, updateTrack } from './trackEdits';

export interface ReviewMoment extends ReviewMarker {
  effectId: string;
}

/** The markers that matter for an export, in time order: those of enabled effects. */
export function getReviewMoments({ effects, tracks }: EffectSet): ReviewMoment[] {
  const enabledIds = new Set(effects.filter(({ enabled }) => enabled).map(({ id }) => id));
  return tracks
    .filter(({ effectId }) => enabledIds.has(effectId))
    .flatMap(({ effectId, reviewMarkers }) =>
      reviewMarkers.map(marker => ({ ...marker, effectId })),
    )
    .sort((first, second) => first.startMs - second.startMs);
}

export function isSameMoment(first: ReviewMoment, second: ReviewMoment): boolean {
  return (
    first.effectId === second.effectId &&
    first.reason === second.reason &&
    first.startMs === second.startMs
  );
}

/**
 * The moment before or after `current`, or around the playhead if none is open. Wraps at the ends.
 * `moments` is sorted and not empty.
 */
export function getAdjacentMoment(
  moments: ReviewMoment[],
  current: ReviewMoment | null,
  positionMs: number,
  step: 1 | -1,
): ReviewMoment {
  const currentIndex = current ? moments.findIndex(moment => isSameMoment(moment, current)) : -1;
  const earlierCount = moments.filter(moment => moment.startMs < positionMs).length;
  const indexFromPlayhead = step === 1 ? earlierCount : earlierCount - 1;
  const index = currentIndex >= 0 ? currentIndex + step : indexFromPlayhead;
  return moments[(index + moments.length) % moments.length];
}

/** Removes a marker that the user has checked. */
export function dismissMoment(effectSet: EffectSet, moment: ReviewMoment): EffectSet {
  const { effectId } = moment;
  const reviewMarkers = findTrack(effectSet, effectId)?.reviewMarkers.filter(
    marker => !isSameMoment({ ...marker, effectId }, moment),
  );
  return reviewMarkers ? updateTrack(effectSet, effectId, { reviewMarkers }) : effectSet;
}
