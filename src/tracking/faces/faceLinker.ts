import type { TrackingResult } from '../../types/effect';
import type { DetectedFace, PixelFrame } from '../../types/media';
import { createSceneChangeDetector } from '../sceneCut';
import { getEndBefore, getStartAfter, sortIdentities } from './identities';
import { createShotLinker, type ShotLinker } from './shotLinker';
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
  let shotLinker: ShotLinker | undefined;
  let previousSampleMs = 0;

  async function finishShot(endMs: number): Promise<void> {
    resultsByShot.push((await shotLinker?.finishShot(endMs)) ?? []);
  }

  async function addSample(frame: PixelFrame, faces: DetectedFace[]): Promise<void> {
    const { timestampMs } = frame;
    const sceneChange = sceneChangeDetector.detectChange(frame);
    await checkpoint();
    shotLinker ??= createShotLinker({ startMs: 0, firstSampleMs: timestampMs }, checkpoint);
    if (sceneChange?.type === 'cut') {
      // The frames between the two samples can belong to either shot, so both shots cover them.
      await finishShot(getEndBefore(timestampMs));
      const startMs = getStartAfter(previousSampleMs);
      shotLinker = createShotLinker({ startMs, firstSampleMs: timestampMs }, checkpoint);
    }
    await shotLinker.addSample(frame, faces);
    if (sceneChange?.type === 'dissolve') {
      shotLinker.addDissolve(sceneChange.startMs, timestampMs);
    }
    previousSampleMs = timestampMs;
  }

  async function finishClip(durationMs: number): Promise<TrackingResult[]> {
    await finishShot(Math.ceil(Math.max(durationMs, previousSampleMs)));
    return sortIdentities(resultsByShot.flat());
  }

  return { addSample, finishClip };
}
