import type { NormalizedBox } from '../../types/geometry';
import type { DetectedFace, PixelFrame } from '../../types/media';
import type { AppearanceDescriptor } from './appearance';

export interface Detection extends DetectedFace {
  appearance: AppearanceDescriptor;
  /** True once a trajectory covers it. */
  isAssigned: boolean;
}

/** One analysed frame. */
export interface Sample {
  /** A downscaled copy that the history owns. */
  frame: PixelFrame;
  detections: Detection[];
}

/** Where one face is on one sample. */
export interface Observation {
  timestampMs: number;
  /** The face, without a margin. */
  box: NormalizedBox;
  /** `tracked` is a confident tracker match. A `predicted` box has no match at all. */
  source: 'detected' | 'tracked' | 'predicted';
  confidence: number;
  /** Contains `box` and every other position that the face may have on this sample. */
  extent: NormalizedBox;
}

/** Lets other work run, and rejects if the job was aborted. Awaited after each costly step. */
export type Checkpoint = () => Promise<void>;
