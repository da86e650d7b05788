import type { TrackingResult } from '../../types/effect';
import type { DetectedFace, PixelFrame } from '../../types/media';
import { createSceneChangeDetector } from '../sceneCut';
import { getEndBefore, getStartAfter, sortIdentities } from './identities';
import { createShotLinker } from './shotLinker';
import type { Checkpoint } from './types';

/** Turns the detections on a video's samples into one masked track for each identity. */
export interface FaceLinker {
  /** Samples come in playback order. `frame` is not retained. */
  addSample(frame: PixelFrame, faces: DetectedFace[]): Promise<void>;
  /** Faces that are still followed stay masked to the end of the clip. */
  finishClip(durationMs: number): Promise<TrackingResult[]>;
}

export function createFaceLinker(checkpoint: Checkpoint): FaceLinker {
  const sceneChangeDetector = createSceneChangeDetector();
  const resultsByShot: TrackingResult[][] = [];
  let shotLinker = createShotLinker(0, checkpoint);
  let previousSampleMs = 0;

  async function addSample(frame: PixelFrame, faces: DetectedFace[]): Promise<void> {
    const sceneChange = sceneChangeDetector.detectChange(frame);
    if (sceneChange?.type === 'cut') {
      // The frames between the two samples can belong to either shot, so both shots cover them.
      resultsByShot.push(await shotLinker.finishShot(getEndBefore(frame.timestampMs)));
      shotLinker = createShotLinker(getStartAfter(previousSampleMs), checkpoint);
    }
    await shotLinker.addSample(frame, faces);
    if (sceneChange?.type === 'dissolve') {
      shotLinker.splitIdentities(sceneChange.startMs, frame.timestampMs);
    }
    previousSampleMs = frame.timestampMs;
  }

  async function finishClip(durationMs: number): Promise<TrackingResult[]> {
    const endMs = Math.ceil(Math.max(durationMs, previousSampleMs));
    resultsByShot.push(await shotLinker.finishShot(endMs));
    return sortIdentities(resultsByShot.flat());
  }

  return { addSample, finishClip };
}
