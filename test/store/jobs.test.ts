import { closeProject, openProject, undoEdit } from '../../src/store/thunks/editorThunks';
import { cancelJob, dismissJob, retryJob, startJob } from '../../src/store/thunks/jobThunks';
import { deleteProject } from '../../src/store/thunks/projectThunks';
import { createTestServices } from '../fakes/createTestServices';
import { createLatch } from '../fakes/latch';
import {
  drawStroke,
  EXPORT_REQUEST,
  FACE_BOX,
  FACES_REQUEST,
  failWith,
  getJob,
  getLabels,
  getToast,
  launchEditor,
  launchWithTwoFaces,
  listPaths,
  reopenAfterRelaunch,
  TARGET_REQUEST,
  waitUntilIdle,
} from './testApp';

/** Auto Faces, held inside its first detection until `latch` is released. */
async function launchWithRunningJob() {
  const app = await launchWithTwoFaces();
  const latch = createLatch();
  app.services.faceDetector.setHook(latch.wait);
  const jobRun = app.dispatch(startJob(FACES_REQUEST));
  await latch.reached;
  await waitUntilIdle();
  return { ...app, latch, jobRun };
}

/** A target job that waits for a cancelled Auto Faces, which holds its decoder until `latch` is released. */
async function launchWithQueuedJob() {
  const app = await launchWithRunningJob();
  void app.dispatch(cancelJob());
  const jobRun = app.dispatch(startJob(TARGET_REQUEST));
  await waitUntilIdle();
  return { ...app, jobRun };
}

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
    app.latch.release();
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
    app.latch.release();
    await app.jobRun;
    expect(getLabels(app)).toEqual(['Target 1']);
  });

  test('never runs after its own cancel', async () => {
    const app = await launchWithQueuedJob();
    void app.dispatch(cancelJob());
    app.latch.release();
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
    app.latch.release();
    await Promise.all(cancellations);
    expect([getJob(app).state, getLabels(app), getToast(app)]).toEqual(['cancelled', [], null]);
  });

  test.each([
    ['faces', FACES_REQUEST],
    ['target', TARGET_REQUEST],
  ])('discards a result that arrives anyway from a %s job', async (_type, request) => {
    const latch = createLatch();
    const keyframes = [{ ...FACE_BOX, tMs: 0, confidence: 1 }];
    const result = { startMs: 0, endMs: 100, keyframes, reviewMarkers: [] };
    const faceAnalyzer = { analyzeFaces: () => latch.wait().then(() => [result]) };
    const objectTracker = { trackObject: () => latch.wait().then(() => result) };
    const app = await launchEditor(createTestServices({ faceAnalyzer, objectTracker }));
    const jobRun = app.dispatch(startJob(request));
    await latch.reached;
    void app.dispatch(cancelJob());
    latch.release();
    await jobRun;
    expect(getLabels(app)).toEqual([]);
  });

  test('closing the project stops the job, which comes back as interrupted', async () => {
    const app = await launchWithRunningJob();
    const closing = app.dispatch(closeProject());
    app.latch.release();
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
    app.latch.release();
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
