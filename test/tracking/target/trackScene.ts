import { isActiveAt } from '../../../src/domain/effectRules';
import { FULL_FRAME, getIntersectionArea } from '../../../src/domain/geometry';
import { getBoxAt } from '../../../src/domain/keyframes';
import { createObjectTracker } from '../../../src/services/analysis/objectTracker';
import type { TrackObjectRequest } from '../../../src/services/interfaces';
import { probeMedia } from '../../../src/services/probeMedia';
import type { TrackingResult } from '../../../src/types/effect';
import type { JobContext } from '../../../src/types/job';
import { createGeneratedMediaEngine } from '../../fakes/generatedMediaEngine';
import { createMemoryFileSystem } from '../../fakes/memoryFileSystem';
import { createSceneMedia, getObjectBox, getTimestamps, type Scene } from '../correlation/scenes';

const MIN_COVERED_RATIO = 0.95;

export async function createTestEngine() {
  const fileSystem = createMemoryFileSystem();
  await fileSystem.makeDirectory(fileSystem.privateDirectory);
  const sourcePath = `${fileSystem.privateDirectory}/clip.mp4`;
  return { mediaEngine: createGeneratedMediaEngine(fileSystem), sourcePath };
}

/** The real ObjectTracker on a generated video of `scene`. */
export async function prepareScene(scene: Scene, durationMs: number) {
  const { mediaEngine, sourcePath } = await createTestEngine();
  await mediaEngine.addVideo(sourcePath, { ...createSceneMedia(scene), durationMs });
  const source = await probeMedia(mediaEngine, { path: sourcePath, mediaType: 'video' });
  const tracker = createObjectTracker({ mediaEngine, yieldToEventLoop: async () => {} });

  function trackObject(request: Partial<TrackObjectRequest> = {}, job: Partial<JobContext> = {}) {
    const { timestampMs = 0 } = request;
    const box = getObjectBox(scene, timestampMs);
    return tracker.trackObject(
      { source, timestampMs, box, kind: 'target', direction: 'forward', ...request },
      { signal: { aborted: false }, onProgress() {}, ...job },
    );
  }

  /** Timestamps of the frames on which the object's part in the frame is not under the mask. */
  function findExposedTimestamps(result: TrackingResult): number[] {
    return getTimestamps(durationMs)
      .filter(timestampMs => scene.getObject(timestampMs))
      .filter(timestampMs => {
        const box = getObjectBox(scene, timestampMs);
        const coveredArea = isActiveAt(result, timestampMs)
          ? getIntersectionArea(box, getBoxAt(result.keyframes, timestampMs))
          : 0;
        return coveredArea < MIN_COVERED_RATIO * getIntersectionArea(box, FULL_FRAME) - 1e-9;
      });
  }

  return { mediaEngine, source, trackObject, findExposedTimestamps };
}
