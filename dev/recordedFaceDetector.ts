import type { FaceDetector } from '../src/services/interfaces/media';
import type { DetectedFace } from '../src/types/media';

export interface DetectionRecording {
  width: number;
  height: number;
  fps: number;
  /** For each frame, `[x, y, w, h, confidence]` in pixels. */
  detections: number[][][];
}

export interface ReplayOptions {
  minConfidence?: number;
  /** Reports every confidence as 1, as ML Kit does. */
  hasConstantConfidence?: boolean;
}

export function getRecordedFaces(
  { width, height, detections }: DetectionRecording,
  frameIndex: number,
  { minConfidence = 0, hasConstantConfidence = false }: ReplayOptions = {},
): DetectedFace[] {
  return (detections[frameIndex] ?? [])
    .map(([x, y, w, h, confidence]) => ({
      x: x / width,
      y: y / height,
      w: w / width,
      h: h / height,
      confidence,
    }))
    .filter(face => face.confidence >= minConfidence)
    .map(face => (hasConstantConfidence ? { ...face, confidence: 1 } : face));
}

/** Replays the detections of the recorded frame nearest to each frame's timestamp. */
export function createRecordedFaceDetector(
  recording: DetectionRecording,
  options: ReplayOptions = {},
): FaceDetector {
  return {
    // A recording holds whole frames only. Without a size ratio, tiles are never requested.
    smallestFace: { sizeRatio: 0, sizePx: 0 },
    async detectFaces({ timestampMs }) {
      return getRecordedFaces(recording, Math.round((timestampMs * recording.fps) / 1000), options);
    },
  };
}
