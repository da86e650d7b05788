import { FACE_MARGIN_RATIO } from '../../domain/effectRules';
import { addMargin, getBoxCenter, interpolateBox, uniteBoxes } from '../../domain/geometry';
import type { Keyframe } from '../../types/effect';
import type { NormalizedBox } from '../../types/geometry';
import { centerBoxAt } from './boxMotion';
import type { Observation } from './types';

/** A keyframe depends on this many observations on each side. */
export const MASK_CONTEXT_COUNT = 2;
/** A mask reaches this share of the way to its neighbours, since real motion is not linear. */
const SWEEP_FRACTION = 0.5;

/** Applies `combine` to each box and its two neighbours. An end is its own neighbour. */
function mapNeighborhoods(
  boxes: NormalizedBox[],
  combine: (previous: NormalizedBox, box: NormalizedBox, next: NormalizedBox) => NormalizedBox,
): NormalizedBox[] {
  return boxes.map((box, index) => combine(boxes[index - 1] ?? box, box, boxes[index + 1] ?? box));
}

function coverMotion(boxes: NormalizedBox[]): NormalizedBox[] {
  return mapNeighborhoods(boxes, (previous, box, next) =>
    uniteBoxes(
      box,
      uniteBoxes(
        interpolateBox(box, previous, SWEEP_FRACTION),
        interpolateBox(box, next, SWEEP_FRACTION),
      ),
    ),
  );
}

/** One more step of the motion from `neighbor`, for the frames beyond the first or last sample. */
function extrapolateBox(box: NormalizedBox, neighbor = box): NormalizedBox {
  const from = getBoxCenter(neighbor);
  const to = getBoxCenter(box);
  return centerBoxAt(box, { x: 2 * to.x - from.x, y: 2 * to.y - from.y });
}

/** Fills in an edge that dips for one sample. No edge ever moves inward. */
function smoothJitter(boxes: NormalizedBox[]): NormalizedBox[] {
  return mapNeighborhoods(boxes, (previous, box, next) =>
    uniteBoxes(box, interpolateBox(previous, next, 0.5)),
  );
}

/** One keyframe for each observation. It contains the observation's extent and the face margin. */
export function createMaskKeyframes(observations: Observation[]): Keyframe[] {
  const masks = observations.map(({ extent }) => addMargin(extent, FACE_MARGIN_RATIO));
  const sweptMasks = smoothJitter(coverMotion(masks));
  const lastIndex = masks.length - 1;
  sweptMasks[0] = uniteBoxes(sweptMasks[0], extrapolateBox(masks[0], masks[1]));
  sweptMasks[lastIndex] = uniteBoxes(
    sweptMasks[lastIndex],
    extrapolateBox(masks[lastIndex], masks[lastIndex - 1]),
  );
  return sweptMasks.map((mask, index) => ({
    ...mask,
    tMs: Math.round(observations[index].timestampMs),
    confidence: observations[index].confidence,
  }));
}
