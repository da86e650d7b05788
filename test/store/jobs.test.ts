import { updateSettings } from '../../src/store/thunks/appThunks';
import { closeProject, openProject, undoEdit } from '../../src/store/thunks/editorThunks';
import { importMedia } from '../../src/store/thunks/importThunks';
import { cancelJob, dismissJob, retryJob, startJob } from '../../src/store/thunks/jobThunks';
import { deleteProject } from '../../src/store/thunks/projectThunks';
import { createTestServices } from '../fakes/createTestServices';
import { createGate } from '../fakes/gate';
import {
  drawStroke,
  EXPORT_REQUEST,
  FACE_BOX,
  FACES_REQUEST,
  failWith,
  getLabels,
  getToast,
  launchApp,
  launchEditor,
  listPaths,
  OTHER_FACE_BOX,
  reopenAfterRelaunch,
  TARGET_REQUEST,
  waitUntilIdle,
} from './testApp';

const getJob = app => app.getState().job.current;

async function launchWithTwoFaces() {
  const app = await launchEditor();
  app.services.faceDetector.setFaces([FACE_BOX, OTHER_FACE_BOX]);
  return app;
}

/** Auto Faces, held inside its first detection until `gate` opens. */
async function launchWithRunningJob() {
  const app = await launchWithTwoFaces();
  const gate = createGate();
  app.services.faceDetector.setHook(gate.wait);
  const jobRun = app.dispatch(startJob(FACES_REQUEST));
  await gate.reached;
  await waitUntilIdle();
  return { ...app, gate, jobRun };
}

/** A target job that waits for a cancelled Auto Faces, which holds its decoder until `gate` opens. */
async function launchWithQueuedJob() {
  const app = await launchWithRunningJob();
  void app.dispatch(cancelJob());
  const jobRun = app.dispatch(startJob(TARGET_REQUEST));
  await waitUntilIdle();
  return { ...app, jobRun };
}

describe('Auto Faces', () => {
  test('detects on no more than 15 frames a second', async () => {
    const app = await launchApp();
    app.services.mediaPicker.queueVideo({ frameRate: 60, durationMs: 2000 });
    await app.dispatch(openProject(await app.dispatch(importMedia())));
    const detectionHook = jest.fn();
    app.services.faceDetector.setHook(detectionHook);
    await app.dispatch(startJob(FACES_REQUEST));
    expect(detectionHook).toHaveBeenCalledTimes(30);
  });

  test('adds every face in one undo step', async () => {
    const app = await launchWithTwoFaces();
    await app.dispatch(startJob(FACES_REQUEST));
    expect(getLabels(app)).toEqual(['Face 1', 'Face 2']);
    app.dispatch(undoEdit());
    expect(getLabels(app)).toEqual([]);
  });

  test('numbers a crowd consecutively', async () => {
    const keyframes = [{ ...FACE_BOX, tMs: 0, confidence: 1 }];
    const results = Array(45).fill({ startMs: 0, endMs: 100, keyframes, reviewMarkers: [] });
    const faceAnalyzer = { analyzeFaces: async () => results };
    const app = await launchEditor(createTestServices({ faceAnalyzer }));
    await app.dispatch(startJob(FACES_REQUEST));
    expect(getLabels(app)).toEqual(results.map((_, index) => `Face ${index + 1}`));
  });

  test('shows a failure to save its faces', async () => {
    const app = await launchWithTwoFaces();
    app.services.fileSystem.setFreeByteCount(0);
    await app.dispatch(startJob(FACES_REQUEST));
    expect(getToast(app)).toEqual({ kind: 'saveFailed', error: 'diskFull' });
  });

  test("starts from the user's default style", async () => {
    const app = await launchWithTwoFaces();
    await app.dispatch(updateSettings({ defaultStyle: 'solid' }));
    await app.dispatch(startJob(FACES_REQUEST));
    expect(app.getState().editor.effectSet.effects[0].style).toBe('solid');
  });

  test('says when it found no face, and adds no undo step', async () => {
    const app = await launchEditor();
    await app.dispatch(startJob(FACES_REQUEST));
    expect(getToast(app)?.kind).toBe('noFacesFound');
    expect(app.getState().editor.past).toEqual([]);
  });

  test('says when a second run found nothing new', async () => {
    const app = await launchWithTwoFaces();
    await app.dispatch(startJob(FACES_REQUEST));
    await app.dispatch(startJob(FACES_REQUEST));
    expect(getToast(app)?.kind).toBe('noNewFacesFound');
    expect(getLabels(app)).toEqual(['Face 1', 'Face 2']);
  });
});

describe('tracking a target', () => {
  test('adds and selects a target', async () => {
    const app = await launchEditor();
    await app.dispatch(startJob(TARGET_REQUEST));
    const { effectSet, selectedEffectId } = app.getState().editor;
    expect(effectSet.effects).toMatchObject([{ id: selectedEffectId, label: 'Target 1' }]);
  });

  test('adds 10% on every side of the drawn box', async () => {
    const app = await launchEditor();
    await app.dispatch(startJob(TARGET_REQUEST));
    const [start, side] = [expect.closeTo(0.38, 3), expect.closeTo(0.24, 3)];
    const [keyframe] = app.getState().editor.effectSet.tracks[0].keyframes;
    expect(keyframe).toMatchObject({ x: start, y: start, w: side, h: side });
  });

  test('extends the effect that it continues', async () => {
    const app = await launchEditor();
    await app.dispatch(startJob(TARGET_REQUEST));
    const effectId = app.getState().editor.selectedEffectId!;
    await app.dispatch(startJob({ ...TARGET_REQUEST, direction: 'backward', effectId }));
    expect(app.getState().editor.effectSet.effects).toMatchObject([{ startMs: 0, endMs: 2000 }]);
  });

  test('continues a face with the margin of a face', async () => {
    const app = await launchWithTwoFaces();
    await app.dispatch(startJob(FACES_REQUEST));
    const effectId = app.getState().editor.effectSet.effects[0].id;
    await app.dispatch(startJob({ ...TARGET_REQUEST, effectId }));
    expect(app.services.objectTracker.requests[0].marginRatio).toBe(0.2);
  });
});

describe('a running job', () => {
  test('locks editing', async () => {
    const app = await launchWithRunningJob();
    expect(drawStroke(app)).toBe(false);
  });

  test('refuses a second job', async () => {
    const app = await launchWithRunningJob();
    await app.dispatch(startJob(TARGET_REQUEST));
    expect(getJob(app)).toMatchObject({ type: 'faces', state: 'running' });
  });

  test('cannot be dismissed', async () => {
    const app = await launchWithRunningJob();
    await app.dispatch(dismissJob());
    expect(getJob(app).state).toBe('running');
  });

  test('holds a background job with the translated title until it ends', async () => {
    const app = await launchWithRunningJob();
    expect(app.services.backgroundJob.notificationTitle).toBe('Title of faces');
    app.gate.open();
    await app.jobRun;
    expect(app.services.backgroundJob.notificationTitle).toBeNull();
  });

  test('ends with a medium haptic', async () => {
    const app = await launchWithTwoFaces();
    await app.dispatch(startJob(FACES_REQUEST));
    expect(app.services.haptics.impacts).toEqual(['medium']);
  });

  test('reports the progress of 18,000 frames in at most 100 updates', async () => {
    const progressValues = new Set();
    const faceAnalyzer = {
      async analyzeFaces(_source, { onProgress }) {
        for (let frameIndex = 1; frameIndex <= 18_000; frameIndex += 1) {
          onProgress(frameIndex / 18_000);
          progressValues.add(getJob(app).progress);
        }
        return [];
      },
    };
    const app = await launchEditor(createTestServices({ faceAnalyzer }));
    await app.dispatch(startJob(FACES_REQUEST));
    expect(progressValues.size).toBeGreaterThan(90);
    expect(progressValues.size).toBeLessThanOrEqual(101);
  });
});

describe('a job that starts while a cancelled one holds its decoder', () => {
  test('is queued', async () => {
    const app = await launchWithQueuedJob();
    expect(getJob(app)).toMatchObject({ type: 'target', state: 'queued' });
    expect(app.services.objectTracker.requests).toEqual([]);
  });

  test('locks editing', async () => {
    expect(drawStroke(await launchWithQueuedJob())).toBe(false);
  });

  test('runs once the decoder is released', async () => {
    const app = await launchWithQueuedJob();
    app.gate.open();
    await app.jobRun;
    expect(getLabels(app)).toEqual(['Target 1']);
  });

  test('never runs after its own cancel', async () => {
    const app = await launchWithQueuedJob();
    void app.dispatch(cancelJob());
    app.gate.open();
    await app.jobRun;
    expect([getJob(app).state, app.services.objectTracker.requests]).toEqual(['cancelled', []]);
  });

  test('comes back as interrupted after a kill', async () => {
    const relaunched = await reopenAfterRelaunch(await launchWithQueuedJob());
    expect(getJob(relaunched)).toMatchObject({ type: 'target', error: 'interrupted' });
  });
});

describe('cancelling', () => {
  test('shows at once, before the current frame is finished', async () => {
    const app = await launchWithRunningJob();
    void app.dispatch(cancelJob());
    expect(getJob(app).state).toBe('cancelled');
  });

  test('twice adds nothing and shows no toast', async () => {
    const app = await launchWithRunningJob();
    const cancellations = [app.dispatch(cancelJob()), app.dispatch(cancelJob())];
    app.gate.open();
    await Promise.all(cancellations);
    expect([getJob(app).state, getLabels(app), getToast(app)]).toEqual(['cancelled', [], null]);
  });

  test.each([
    ['faces', FACES_REQUEST],
    ['target', TARGET_REQUEST],
  ])('discards a result that arrives anyway from a %s job', async (_type, request) => {
    const gate = createGate();
    const keyframes = [{ ...FACE_BOX, tMs: 0, confidence: 1 }];
    const result = { startMs: 0, endMs: 100, keyframes, reviewMarkers: [] };
    const faceAnalyzer = { analyzeFaces: () => gate.wait().then(() => [result]) };
    const objectTracker = { trackObject: () => gate.wait().then(() => result) };
    const app = await launchEditor(createTestServices({ faceAnalyzer, objectTracker }));
    const jobRun = app.dispatch(startJob(request));
    await gate.reached;
    void app.dispatch(cancelJob());
    gate.open();
    await jobRun;
    expect(getLabels(app)).toEqual([]);
  });

  test('closing the project stops the job, which comes back as interrupted', async () => {
    const app = await launchWithRunningJob();
    const closing = app.dispatch(closeProject());
    app.gate.open();
    await closing;
    expect(app.services.mediaEngine.getOpenHandleCount()).toBe(0);
    await app.dispatch(openProject(app.projectId));
    expect([getJob(app).error, getLabels(app)]).toEqual(['interrupted', []]);
  });

  test('deleting the project waits for the job before it deletes the media', async () => {
    const app = await launchWithRunningJob();
    const deletion = app.dispatch(deleteProject(app.projectId));
    await waitUntilIdle();
    expect(listPaths(app, '/imports/')).toHaveLength(1);
    app.gate.open();
    await deletion;
    expect(listPaths(app)).toEqual([]);
  });
});

describe('a failed job', () => {
  async function launchWithFailedJob() {
    const app = await launchWithTwoFaces();
    app.services.faceDetector.setHook(failWith('decoderUnavailable'));
    await app.dispatch(startJob(FACES_REQUEST));
    app.services.faceDetector.setHook(undefined);
    return app;
  }

  test('has a cause and a toast, and adds nothing', async () => {
    const app = await launchWithFailedJob();
    expect(getJob(app)).toMatchObject({ state: 'failed', error: 'decoderUnavailable' });
    expect(getToast(app)).toEqual({ kind: 'facesFailed', error: 'decoderUnavailable' });
    expect(getLabels(app)).toEqual([]);
  });

  test('can be retried after an edit, which also removes its toast', async () => {
    const app = await launchWithFailedJob();
    drawStroke(app);
    await app.dispatch(retryJob());
    expect(getLabels(app)).toEqual(['Pen 1', 'Face 1', 'Face 2']);
    expect(getToast(app)).toBeNull();
  });

  test('is dropped when the track that it would continue is removed', async () => {
    const app = await launchEditor();
    await app.dispatch(startJob(TARGET_REQUEST));
    const effectId = app.getState().editor.selectedEffectId!;
    app.services.objectTracker.setHook(failWith('interrupted'));
    await app.dispatch(startJob({ ...TARGET_REQUEST, effectId }));
    app.dispatch(undoEdit());
    expect([getJob(app), getToast(app)]).toEqual([null, null]);
  });

  test('keeps its own toast on a disk that is too full to record the job', async () => {
    const app = await launchEditor();
    app.services.fileSystem.setFreeByteCount(0);
    await app.dispatch(startJob(EXPORT_REQUEST));
    expect(getToast(app)).toEqual({ kind: 'exportFailed', error: 'diskFull' });
  });

  test('is what a job that was killed with the app comes back as', async () => {
    const app = await reopenAfterRelaunch(await launchWithRunningJob());
    expect(getJob(app)).toMatchObject({ state: 'failed', error: 'interrupted' });
    expect(getToast(app)).toEqual({ kind: 'facesFailed', error: 'interrupted' });

    app.services.faceDetector.setHook(undefined);
    await app.dispatch(retryJob());
    expect(getLabels(app)).toEqual(['Face 1', 'Face 2']);
  });

  test('does not come back once the user has left the editor', async () => {
    const app = await reopenAfterRelaunch(await launchWithRunningJob());
    await app.dispatch(closeProject());
    expect(getJob(await reopenAfterRelaunch(app))).toBeNull();
  });
});
