import { scaleBox } from '../../domain/geometry';
import type { NormalizedBox } from '../../types/geometry';
import { classifyColors, type ColorModel } from './colorModel';
import { getVisibleRatio } from './matchQuality';
import { computeRamp } from './ramp';
import { getCellCoverage, getCellRect, GRID_SIDE, type SearchPatch } from './searchPatch';

/** The centroid is measured in a window of this many boxes, which includes parts that stick out. */
const WINDOW_SCALE = 1.4;
/** Only colours that are more frequent on the object than around it count. */
const MIN_OBJECT_PROBABILITY = 0.5;
/** Share of the centroid's displacement that one frame corrects. */
const CORRECTION_RATE = 0.25;
/** Contrasts between which the correction goes from none to full. A grey car on a road has none. */
const MIN_CONTRAST = 0.1;
const FULL_CONTRAST = 0.3;
/** Match qualities between which it goes from none to full: edges locate a rigid object better. */
const EXACT_QUALITY = 1;
const INEXACT_QUALITY = 0.7;
/** With less of the box in the frame, the centroid is that of the visible part and lags an exit. */
const MIN_VISIBLE_RATIO = 0.8;
/** Keeps every divisor positive when no cell has the object's colours or lies in the frame. */
const EPSILON = 1e-3;

export interface ColorCentroid {
  /** From the centre of the box, as a share of its side. */
  offsetX: number;
  offsetY: number;
  /** Mean object probability inside the box, minus that outside it. */
  contrast: number;
}

export function measureColorCentroid(
  model: ColorModel,
  patch: SearchPatch,
  box: NormalizedBox,
): ColorCentroid {
  classifyColors(model, patch);
  const { probabilities } = model;
  const { taper } = patch;
  const { left, top, width, height } = getCellRect(patch, box);
  const windowRect = getCellRect(patch, scaleBox(box, WINDOW_SCALE));
  const columnCoverage = getCellCoverage(windowRect.left, windowRect.width);
  const rowCoverage = getCellCoverage(windowRect.top, windowRect.height);
  const inside = { sum: 0, count: EPSILON };
  const outside = { sum: 0, count: EPSILON };
  let weightSum = EPSILON;
  let momentX = 0;
  let momentY = 0;

  for (let row = 0, cell = 0; row < GRID_SIDE; row++) {
    const y = (row + 0.5 - top) / height - 0.5;
    for (let column = 0; column < GRID_SIDE; column++, cell++) {
      if (taper[cell] > 0) {
        const x = (column + 0.5 - left) / width - 0.5;
        const probability = probabilities[cell];
        const area = x > -0.5 && x < 0.5 && y > -0.5 && y < 0.5 ? inside : outside;
        area.sum += probability;
        area.count++;
        if (probability > MIN_OBJECT_PROBABILITY) {
          const weight =
            (probability - MIN_OBJECT_PROBABILITY) * rowCoverage[row] * columnCoverage[column];
          weightSum += weight;
          momentX += weight * x;
          momentY += weight * y;
        }
      }
    }
  }
  return {
    offsetX: momentX / weightSum,
    offsetY: momentY / weightSum,
    contrast: inside.sum / inside.count - outside.sum / outside.count,
  };
}

/**
 * One damped mean-shift step, towards the position at which the object's colours lie in `box` as
 * they did in the first box. The edges of a deforming object match worse than those of a static
 * background, so without it the box drifts onto the background.
 */
export function centerOnColors(
  box: NormalizedBox,
  centroid: ColorCentroid,
  firstCentroid: ColorCentroid,
  quality: number,
): NormalizedBox {
  const gain =
    CORRECTION_RATE *
    computeRamp(getVisibleRatio(box), MIN_VISIBLE_RATIO, 1) *
    computeRamp(centroid.contrast, MIN_CONTRAST, FULL_CONTRAST) *
    computeRamp(quality, EXACT_QUALITY, INEXACT_QUALITY);
  return {
    ...box,
    x: box.x + gain * (centroid.offsetX - firstCentroid.offsetX) * box.w,
    y: box.y + gain * (centroid.offsetY - firstCentroid.offsetY) * box.h,
  };
}
