import { Platform } from 'react-native';
import type * as Native from 'veilcut-media-engine';
import type { FaceDetector, SmallestFace } from '../interfaces';
import { callEngine } from './mediaEngine';

/**
 * Apple documents no limit, and this one was not measured on a device. Vision scales its input
 * down to a fixed size, so the ratio is the limit that binds. It errs high, which costs tiles and
 * not faces.
 */
const VISION_SMALLEST_FACE: SmallestFace = { sizeRatio: 0.05, sizePx: 24 };

/**
 * The ratio is the `minFaceSize` that we set; ML Kit's default of 0.1 misses bystanders. The pixel
 * size is the one that ML Kit's guide asks for, and was not measured on a device.
 */
const ML_KIT_SMALLEST_FACE: SmallestFace = { sizeRatio: 0.02, sizePx: 100 };

export function createPhoneFaceDetector(
  engine: Pick<Native.MediaEngine, 'detectFaces'>,
): FaceDetector {
  const smallestFace = Platform.OS === 'ios' ? VISION_SMALLEST_FACE : ML_KIT_SMALLEST_FACE;
  return {
    smallestFace,
    detectFaces: frame => callEngine(() => engine.detectFaces(frame, smallestFace.sizeRatio)),
  };
}
