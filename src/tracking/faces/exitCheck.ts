import { clamp, scaleBox } from '../../domain/geometry';
import type { NormalizedBox } from '../../types/geometry';
import type { PixelFrame } from '../../types/media';
import { getSharedColorShare, sampleColorGrid } from './colorGrid';

const GRID_SIDE = 4;
/** This share of a detection's sides is face. The rest is often background. */
const FACE_CORE_SCALE = 0.7;
/** A detector clips its box to the frame, so a box this close to an edge may reach past it. */
const MAX_CLIPPED_DISTANCE_RATIO = 0.05;
/** Even a sliver of a face shows this share of its colours. */
const MIN_FACE_COLOR_SHARE = 0.4;

/** Whether `box` is within `distanceRatio` of its own size from an edge of the frame, or past it. */
export function isNearFrameEdge({ x, y, w, h }: NormalizedBox, distanceRatio: number): boolean {
  return Math.min(x, 1 - x - w) < distanceRatio * w || Math.min(y, 1 - y - h) < distanceRatio * h;
}

function sampleVisibleColors(frame: PixelFrame, box: NormalizedBox): Float32Array {
  const x = clamp(box.x, 0, 1);
  const y = clamp(box.y, 0, 1);
  const w = clamp(box.x + box.w, 0, 1) - x;
  const h = clamp(box.y + box.h, 0, 1) - y;
  return sampleColorGrid(frame, { x, y, w, h }, GRID_SIDE);
}

export function sampleFaceColors(frame: PixelFrame, face: NormalizedBox): Float32Array {
  return sampleVisibleColors(frame, scaleBox(face, FACE_CORE_SCALE));
}

/** Whether the face has left the frame, given the tracker's `box` on each frame in turn. */
export type ExitCheck = (frame: PixelFrame, box: NormalizedBox) => boolean;

/**
 * When a face slides out of the frame, the tracker can keep hold of the background beside it and
 * stay confident for ever. The check tells that case by the absence of `faceColors`. It applies
 * only after the face has reached an edge, because elsewhere the face may just have turned away.
 */
export function createExitCheck(faceColors: Float32Array, firstBox: NormalizedBox): ExitCheck {
  let hasReachedEdge = isNearFrameEdge(firstBox, MAX_CLIPPED_DISTANCE_RATIO);

  return (frame, box) => {
    hasReachedEdge ||= isNearFrameEdge(box, MAX_CLIPPED_DISTANCE_RATIO);
    return (
      hasReachedEdge &&
      getSharedColorShare(faceColors, sampleVisibleColors(frame, box)) < MIN_FACE_COLOR_SHARE
    );
  };
}
