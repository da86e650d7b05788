import type * as Native from 'veilcut-media-engine';
import type {
  DetectedFace,
  FrameExtractorOptions,
  PixelFrame,
  SmallestFace,
  VideoSessionOptions,
} from '../../types/media';

// These interfaces are picked from the Nitro spec, where each method is documented, so that every
// stand-in has the phone's contract. Expected failures reject with an AppError.

export type VideoSession = Pick<
  Native.VideoSession,
  'readFrame' | 'writeFrame' | 'finishOutput' | 'closeSession'
>;

export type FrameExtractor = Pick<Native.FrameExtractor, 'extractFrame' | 'closeExtractor'>;

export interface MediaEngine extends Pick<
  Native.MediaEngine,
  'probeVideo' | 'probePhoto' | 'decodePhoto' | 'canEncodeHevc'
> {
  openVideoSession(options: VideoSessionOptions): Promise<VideoSession>;
  openFrameExtractor(options: FrameExtractorOptions): Promise<FrameExtractor>;
}

export interface FaceDetector {
  smallestFace: SmallestFace;
  detectFaces(frame: PixelFrame): Promise<DetectedFace[]>;
}
