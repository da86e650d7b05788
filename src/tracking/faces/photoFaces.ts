import { FACE_MARGIN_RATIO } from '../../domain/effectRules';
import { addMargin } from '../../domain/geometry';
import type { TrackingResult } from '../../types/effect';
import type { DetectedFace } from '../../types/media';
import { isStrong } from './follower';
import { sortIdentities } from './identities';
import { mergeDetections } from './tiles';

/**
 * A photo has no later frame to confirm a weak detection, so every detection is covered. A weak one
 * that lies mostly under a strong one's mask joins that mask: as a row of its own, it would still
 * cover a part of a person whom the user uncovers.
 */
export function createPhotoResults(faces: DetectedFace[]): TrackingResult[] {
  const masks = faces.map(face => ({ ...face, ...addMargin(face, FACE_MARGIN_RATIO) }));
  const weakMasks = masks.filter(mask => !isStrong(mask));
  return sortIdentities(
    mergeDetections(masks.filter(isStrong), weakMasks).map(mask => ({
      startMs: 0,
      endMs: 0,
      keyframes: [{ ...mask, tMs: 0 }],
      reviewMarkers: [],
    })),
  );
}
