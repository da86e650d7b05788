import { FACE_MARGIN_RATIO } from '../../domain/effectRules';
import { addMargin } from '../../domain/geometry';
import type { TrackingResult } from '../../types/effect';
import type { DetectedFace } from '../../types/media';
import { sortIdentities } from './identities';

/** A photo has no later frame to confirm a weak detection, so every detection is covered. */
export function createPhotoResults(faces: DetectedFace[]): TrackingResult[] {
  return sortIdentities(
    faces.map(face => ({
      startMs: 0,
      endMs: 0,
      keyframes: [{ ...addMargin(face, FACE_MARGIN_RATIO), tMs: 0, confidence: face.confidence }],
      reviewMarkers: [],
    })),
  );
}
