import { FULL_FRAME } from '../domain/geometry';
import type { PixelFrame } from '../types/media';
import { getChangedShare, getCorrelation, sampleColorGrid } from './colorGrid';

/** Coarse enough that people who move within a shot change few cells. */
const GRID_SIDE = 16;
/** Shifts in cells at which a pan is looked for: up to a quarter of the frame. */
const PAN_SHIFTS = [-4, -3, -2, -1, 0, 1, 2, 3, 4];
/** 1 minus the correlation. Frames of one shot stay below it, even with a shaking camera. */
const MIN_SHOT_DISSIMILARITY = 0.3;
/** An object that enters or leaves changes a smaller share of the frame than a new shot does. */
const MIN_CHANGED_SHARE = 0.5;
/** In a turbulent shot, a cut must also exceed the recent dissimilarity by this factor. */
const MIN_CUT_RATIO = 2.5;
const RECENT_DISSIMILARITY_WEIGHT = 0.3;
/** Lengths in samples of the dissolves looked for: about 0.4 s and 1 s at 15 samples a second. */
const DISSOLVE_SAMPLE_COUNTS = [6, 16];
/** The middle of a dissolve is a blend of its ends. The middle of a movement is not. */
const MAX_BLEND_DISSIMILARITY_RATIO = 0.08;

export type SceneChange = { type: 'cut' } | { type: 'dissolve'; startMs: number };

export interface SceneChangeDetector {
  /** The change of shot that ends at `frame`, if any. Frames come in playback order. */
  detectChange(frame: PixelFrame): SceneChange | undefined;
}

function isDifferentShot(first: Float32Array, second: Float32Array, threshold: number): boolean {
  const isSimilarAt = (columnShift: number, rowShift: number) =>
    1 - getCorrelation(first, second, columnShift, rowShift) <= threshold;
  return (
    !isSimilarAt(0, 0) &&
    getChangedShare(first, second) >= MIN_CHANGED_SHARE &&
    !PAN_SHIFTS.some(rowShift => PAN_SHIFTS.some(shift => isSimilarAt(shift, rowShift)))
  );
}

function isDissolve(first: Float32Array, middle: Float32Array, last: Float32Array): boolean {
  const dissimilarity = 1 - getCorrelation(first, last);
  if (dissimilarity <= MIN_SHOT_DISSIMILARITY || getChangedShare(first, last) < MIN_CHANGED_SHARE) {
    return false;
  }
  const blend = first.map((value, index) => (value + last[index]) / 2);
  return 1 - getCorrelation(blend, middle) < MAX_BLEND_DISSIMILARITY_RATIO * dissimilarity;
}

/** Compares coarse colour layouts by correlation, which a flash or an exposure change keeps. */
export function createSceneChangeDetector(): SceneChangeDetector {
  /** The latest samples of the current shot, newest first. */
  let samples: { timestampMs: number; grid: Float32Array }[] = [];
  let recentDissimilarity = 0;

  function detectChange(frame: PixelFrame): SceneChange | undefined {
    const grid = sampleColorGrid(frame, FULL_FRAME, GRID_SIDE);
    const previousGrid = samples[0]?.grid ?? grid;
    const threshold = Math.max(MIN_SHOT_DISSIMILARITY, MIN_CUT_RATIO * recentDissimilarity);
    const isCut = isDifferentShot(previousGrid, grid, threshold);
    const keptCount = isCut ? 0 : Math.max(...DISSOLVE_SAMPLE_COUNTS);
    samples = [{ timestampMs: frame.timestampMs, grid }, ...samples.slice(0, keptCount)];
    if (isCut) {
      return { type: 'cut' };
    }

    const dissimilarity = 1 - getCorrelation(previousGrid, grid);
    recentDissimilarity += RECENT_DISSIMILARITY_WEIGHT * (dissimilarity - recentDissimilarity);
    const dissolveCount = DISSOLVE_SAMPLE_COUNTS.find(
      count =>
        count < samples.length && isDissolve(samples[count].grid, samples[count / 2].grid, grid),
    );
    return dissolveCount === undefined
      ? undefined
      : { type: 'dissolve', startMs: samples[dissolveCount].timestampMs };
  }

  return { detectChange };
}
