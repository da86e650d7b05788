import { interpolateBox } from '../domain/geometry';
import type { Keyframe } from '../types/effect';
import type { NormalizedBox } from '../types/geometry';

/** How far an edge may lie from the interpolated one, as a share of the box's side. */
const EDGE_TOLERANCE_RATIO = 0.02;
/** Bounds the cost of testing one segment, so that the whole reduction is linear in time. */
const MAX_SEGMENT_KEYFRAME_COUNT = 24;
/** Differences below this are floating-point error, and enlarge nothing. */
const ROUNDING_TOLERANCE = 1e-12;

/** Distances by which the left, top, right and bottom edges move outward. */
type EdgeOffsets = [number, number, number, number];

function getEdgeOffsets(from: NormalizedBox, to: NormalizedBox): EdgeOffsets {
  return [
    from.x - to.x,
    from.y - to.y,
    to.x + to.w - from.x - from.w,
    to.y + to.h - from.y - from.h,
  ];
}

/**
 * The padding with which interpolation from `startIndex` to `endIndex` contains every keyframe
 * between them, or `undefined` if it does not reproduce one of them.
 */
function getSegmentPadding(
  keyframes: Keyframe[],
  startIndex: number,
  endIndex: number,
): EdgeOffsets | undefined {
  const start = keyframes[startIndex];
  const end = keyframes[endIndex];
  const padding: EdgeOffsets = [0, 0, 0, 0];
  for (let index = startIndex + 1; index < endIndex; index++) {
    const keyframe = keyframes[index];
    const fraction = (keyframe.tMs - start.tMs) / (end.tMs - start.tMs);
    const offsets = getEdgeOffsets(interpolateBox(start, end, fraction), keyframe);
    for (let edge = 0; edge < offsets.length; edge++) {
      const side = edge % 2 === 0 ? keyframe.w : keyframe.h;
      if (Math.abs(offsets[edge]) > side * EDGE_TOLERANCE_RATIO) {
        return undefined;
      }
      if (offsets[edge] > padding[edge] + ROUNDING_TOLERANCE) {
        padding[edge] = offsets[edge];
      }
    }
  }
  return padding;
}

function findLongestSegment(keyframes: Keyframe[], startIndex: number) {
  const maxEndIndex = Math.min(keyframes.length - 1, startIndex + MAX_SEGMENT_KEYFRAME_COUNT);
  let segment = { endIndex: startIndex, padding: [0, 0, 0, 0] };
  for (let endIndex = startIndex + 1; endIndex <= maxEndIndex; endIndex++) {
    const padding = getSegmentPadding(keyframes, startIndex, endIndex);
    if (!padding) {
      break;
    }
    segment = { endIndex, padding };
  }
  return segment;
}

function padKeyframe(keyframe: Keyframe, [left, top, right, bottom]: number[]): Keyframe {
  return {
    ...keyframe,
    x: keyframe.x - left,
    y: keyframe.y - top,
    w: keyframe.w + left + right,
    h: keyframe.h + top + bottom,
  };
}

/**
 * Drops the keyframes that linear interpolation reproduces, and pads the kept ones by the error,
 * so that at every time the reduced mask contains the original one. `tMs` must strictly ascend.
 */
export function reduceKeyframes(keyframes: Keyframe[]): Keyframe[] {
  const reducedKeyframes: Keyframe[] = [];
  let previousPadding = [0, 0, 0, 0];
  let startIndex = 0;
  while (startIndex < keyframes.length) {
    const { endIndex, padding } = findLongestSegment(keyframes, startIndex);
    const sharedPadding = previousPadding.map((offset, edge) => Math.max(offset, padding[edge]));
    reducedKeyframes.push(padKeyframe(keyframes[startIndex], sharedPadding));
    previousPadding = padding;
    startIndex = Math.max(endIndex, startIndex + 1);
  }
  return reducedKeyframes;
}
