import { closeProject, openProject } from '../../src/store/thunks/editorThunks';
import { shareExport } from '../../src/store/thunks/exportThunks';
import { importMedia } from '../../src/store/thunks/importThunks';
import { cancelJob, dismissJob, retryJob, startJob } from '../../src/store/thunks/jobThunks';
import { createLatch } from '../fakes/latch';
import {
  drawStroke,
  EXPORT_REQUEST,
  failWith,
  getToast,
  launchApp,
  launchEditor,
  listPaths,
  relaunchApp,
  waitUntilIdle,
} from './testApp';

const listExports = app => listPaths(app, '/cache/exports/');

async function launchWithExport() {
  const app = await launchEditor();
  await app.dispatch(startJob(EXPORT_REQUEST));
  return app;
}

async function launchWithDeniedLibrary() {
  const app = await launchEditor();
  app.services.photoLibrary.setHook(failWith('photoAccessDenied'));
  await app.dispatch(startJob(EXPORT_REQUEST));
  app.services.photoLibrary.setHook(undefined);
  return app;
}

describe('a finished export', () => {
  test('is in the photo library once', async () => {
    const app = await launchEditor();
    await Promise.all([1, 2].map(() => app.dispatch(startJob(EXPORT_REQUEST))));
    await app.dispatch(retryJob());
    expect(app.getState().job.current?.state).toBe('done');
    expect(app.services.photoLibrary.savedFiles).toMatchObject([
      { mediaType: 'video', path: expect.stringMatching(/\/Veilcut-\w{8}\.mp4$/) },
    ]);
  });

  test('of a photo is a JPEG', async () => {
    const app = await launchApp();
    app.services.mediaPicker.queuePhoto({}, 'picked.heic');
    await app.dispatch(openProject((await app.dispatch(importMedia()))!));
    await app.dispatch(startJob(EXPORT_REQUEST));
    expect(app.services.photoLibrary.savedFiles[0].path).toMatch(/\.jpg$/);
  });

  test("reports its size and the source's", async () => {
    const app = await launchWithExport();
    const getLength = path => app.services.fileSystem.files.get(path)!.length;
    expect(app.getState().job.exportResult).toMatchObject({
      byteCount: getLength(listExports(app)[0]),
      sourceByteCount: getLength(listPaths(app, '/imports/')[0]),
    });
  });

  test('opens one share sheet on a double tap', async () => {
    const app = await launchWithExport();
    await Promise.all([app.dispatch(shareExport()), app.dispatch(shareExport())]);
    expect(app.services.shareSheet.sharedFiles).toMatchObject([{ content: 'export' }]);
  });

  test('shows a failure of the share sheet', async () => {
    const app = await launchWithExport();
    app.services.shareSheet.setHook(failWith('unknown'));
    await app.dispatch(shareExport());
    expect(getToast(app)?.kind).toBe('shareFailed');
  });

  test.each([
    ['dismissing it', app => app.dispatch(dismissJob())],
    ['closing the project', app => app.dispatch(closeProject())],
    ['an edit', drawStroke],
    ['the next launch', relaunchApp],
  ])('has its temporary file deleted by %s', async (_name, act) => {
    const app = await launchWithExport();
    expect(listExports(app)).toHaveLength(1);
    await act(app);
    await waitUntilIdle();
    expect(listExports(app)).toEqual([]);
  });
});

describe('when the photo library refuses', () => {
  test('the cause is shown and the file can still be shared', async () => {
    const app = await launchWithDeniedLibrary();
    expect(getToast(app)).toEqual({ kind: 'exportFailed', error: 'photoAccessDenied' });
    await app.dispatch(shareExport());
    expect(app.services.shareSheet.sharedFiles).toHaveLength(1);
  });

  test('Retry saves without encoding again', async () => {
    const app = await launchWithDeniedLibrary();
    await app.dispatch(retryJob());
    expect(app.services.videoExporter.requests).toHaveLength(1);
    expect(app.services.photoLibrary.savedFiles).toHaveLength(1);
  });

  test('an export after an edit is encoded with that edit', async () => {
    const app = await launchWithDeniedLibrary();
    drawStroke(app);
    await app.dispatch(startJob(EXPORT_REQUEST));
    expect(app.services.videoExporter.requests[1].effectSet.effects).toHaveLength(1);
  });

  test('an export without sound is encoded again, and replaces the file', async () => {
    const app = await launchWithDeniedLibrary();
    await app.dispatch(startJob({ ...EXPORT_REQUEST, includeAudio: false }));
    const { includeAudio, outputPath } = app.services.videoExporter.requests[1];
    expect([includeAudio, listExports(app)]).toEqual([false, [outputPath]]);
  });
});

describe('cancelling an export', () => {
  test('saves nothing and leaves no file', async () => {
    const app = await launchEditor();
    app.services.videoExporter.setHook(() => void app.dispatch(cancelJob()));
    await app.dispatch(startJob(EXPORT_REQUEST));
    expect([app.services.photoLibrary.savedFiles, listExports(app)]).toEqual([[], []]);
  });

  test('is too late once the photo library has the file', async () => {
    const app = await launchEditor();
    const latch = createLatch();
    app.services.photoLibrary.setHook(latch.wait);
    void app.dispatch(startJob(EXPORT_REQUEST));
    await latch.reached;
    const cancellation = app.dispatch(cancelJob());
    latch.release();
    await cancellation;
    expect(app.getState().job.current?.state).toBe('done');
  });
});
