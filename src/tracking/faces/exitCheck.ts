import { clipBoxToFrame, scaleBox } from '../../domain/geometry';
import type { NormalizedBox } from '../../types/geometry';
import type { PixelFrame } from '../../types/media';
import { getCommonColorShare, sampleColorGrid } from '../colorGrid';

const GRID_SIDE = 4;
/** This share of a detection's sides is face. The rest is often background. */
const FACE_CORE_SCALE = 0.7;
/** A detector clips its box to the frame, so a box this close to an edge may reach past it. */
const MAX_CLIPPED_DISTANCE_RATIO = 0.05;
/** Even a narrow strip of a face shows this share of its colours. */
const MIN_FACE_COLOR_SHARE = 0.4;

/** Whether `box` is within `distanceRatio` of its own size from an edge of the frame, or past it. */
export function isNearFrameEdge({ x, y, w, h }: NormalizedBox, distanceRatio: number): boolean {
  return Math.min(x, 1 - x - w) < distanceRatio * w || Math.min(y, 1 - y - h) < distanceRatio * h;
}

function sampleVisibleColors(frame: PixelFrame, box: NormalizedBox): Float32Array {
  return sampleColorGrid(frame, clipBoxToFrame(box), GRID_SIDE);
}

export function sampleFaceColors(frame: PixelFrame, face: NormalizedBox): Float32Array {
  return sampleVisibleColors(frame, scaleBox(face, FACE_CORE_SCALE));
}

/** Whether the face has left the frame, given the tracker's `box` on each frame in turn. */
export type ExitCheck = (frame: PixelFrame, box: NormalizedBox) => boolean;

/**
 * When a face slides out of the frame, the tracker can lock onto the background beside it and
 * stay confident. The check detects that case by the absence of `faceColors`. It applies
 * only after the face has reached an edge, because elsewhere the face may just have turned away.
 */
export function createExitCheck(faceColors: Float32Array, firstBox: NormalizedBox): ExitCheck {
  let hasReachedEdge = isNearFrameEdge(firstBox, MAX_CLIPPED_DISTANCE_RATIO);

  return (frame, box) => {
    hasReachedEdge ||= isNearFrameEdge(box, MAX_CLIPPED_DISTANCE_RATIO);
    return (
      hasReachedEdge &&
      getCommonColorShare(faceColors, sampleVisibleColors(frame, box)) < MIN_FACE_COLOR_SHARE
    );
  };
}
