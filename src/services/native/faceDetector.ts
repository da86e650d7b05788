import { Platform } from 'react-native';
import type * as Native from 'veilcut-media-engine';
import type { SmallestFace } from '../../types/media';
import type { FaceDetector } from '../interfaces';
import { callEngine } from './mediaEngine';

// Neither vendor documents a hard limit, and these were not measured on a device. An estimate errs
// toward more tiles (a high ratio, a low pixel size), which costs time and not faces.

/** Vision has no size setting, so both values are estimates. */
const VISION_SMALLEST_FACE: SmallestFace = { sizeRatio: 0.05, sizePx: 24 };

/**
 * The ratio is the `minFaceSize` that we set; ML Kit's default of 0.1 misses bystanders. Its guide
 * calls 100 px ideal, but declaring that would rule out tiles for the small faces of a large photo.
 */
const ML_KIT_SMALLEST_FACE: SmallestFace = { sizeRatio: 0.02, sizePx: 32 };

export function createPhoneFaceDetector(
  engine: Pick<Native.MediaEngine, 'detectFaces'>,
): FaceDetector {
  const smallestFace = Platform.OS === 'ios' ? VISION_SMALLEST_FACE : ML_KIT_SMALLEST_FACE;
  return {
    smallestFace,
    detectFaces: frame => callEngine(() => engine.detectFaces(frame, smallestFace.sizeRatio)),
  };
}
