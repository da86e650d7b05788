import {
  createRecordingPath,
  importCapture,
  importMedia,
} from '../../src/store/thunks/importThunks';
import { openProject } from '../../src/store/thunks/editorThunks';
import { deleteAllProjects, deleteProject } from '../../src/store/thunks/projectThunks';
import { flushProject } from '../../src/store/thunks/saveThunks';
import { restartServices } from '../fakes/createTestServices';
import { createLatch } from '../fakes/latch';
import { TEST_PHOTO, TEST_VIDEO } from '../fakes/testMedia';
import {
  drawStroke,
  failWith,
  getLabels,
  getToast,
  importVideo,
  launchApp,
  listPaths,
  relaunchApp,
  reopenAfterRelaunch,
} from './testApp';

async function recordVideo(app) {
  const path = await app.dispatch(createRecordingPath());
  await app.services.mediaEngine.addVideo(path, TEST_VIDEO);
  return { path, mediaType: 'video' } as const;
}

describe('importing from the picker', () => {
  test('adds a card with the duration and a thumbnail', async () => {
    const app = await launchApp();
    const id = await importVideo(app);
    expect(app.getState().projects.summaries).toMatchObject([
      { id, mediaType: 'video', durationMs: 2000, origin: 'import', isReadable: true },
    ]);
    expect(listPaths(app)).toContain(app.getState().projects.summaries[0].thumbnailUri);
  });

  test("moves the picker's copy into the private directory", async () => {
    const app = await launchApp();
    const id = await importVideo(app);
    expect(listPaths(app, '/cache')).toEqual([]);
    expect(listPaths(app, '/imports/')).toEqual([`/private/veilcut/imports/${id}.mp4`]);
  });

  test.each([
    ['100% 東京 trip.MOV', 'mov'],
    ['no extension', 'mov'],
    ['v1.2 final', 'mov'],
  ])('keeps nothing but the extension of the name %s', async (fileName, extension) => {
    const app = await launchApp();
    app.services.mediaPicker.queueVideo({}, fileName);
    const id = await app.dispatch(importMedia());
    expect(listPaths(app, '/imports/')).toEqual([`/private/veilcut/imports/${id}.${extension}`]);
  });

  test('a cancelled picker changes nothing', async () => {
    const app = await launchApp();
    const stateBefore = app.getState();
    expect(await app.dispatch(importMedia())).toBeUndefined();
    expect(app.getState()).toEqual(stateBefore);
  });

  test.each([
    ['videoTooLong', picker => picker.queueVideo({ durationMs: 602_000, frameRate: 1 })],
    ['mediaTooLarge', picker => picker.queuePhoto({ width: 20_000, height: 20_000 })],
    ['unsupportedFile', picker => picker.queueCorruptFile()],
    ['photoAccessDenied', picker => picker.setHook(failWith('photoAccessDenied'))],
  ])('%s is shown, and leaves no project and no file', async (error, scriptPicker) => {
    const app = await launchApp();
    scriptPicker(app.services.mediaPicker);
    expect(await app.dispatch(importMedia())).toBeUndefined();
    expect(getToast(app)).toEqual({ kind: 'importFailed', error });
    expect(app.getState().projects).toMatchObject({ summaries: [], isImporting: false });
    expect(listPaths(app)).toEqual([]);
  });

  test('a second tap while the picker is open imports nothing', async () => {
    const app = await launchApp();
    const latch = createLatch();
    app.services.mediaPicker.setHook(latch.wait);
    const imports = [importVideo(app), importVideo(app)];
    latch.release();
    expect(await Promise.all(imports)).toEqual([expect.any(String), undefined]);
  });

  test('a failed thumbnail does not fail the import', async () => {
    const app = await launchApp();
    app.services.thumbnailRenderer.setHook(failWith('renderFailed'));
    const id = await importVideo(app);
    expect(app.getState().projects.summaries).toMatchObject([{ id, thumbnailUri: null }]);
  });
});

describe('importing a capture', () => {
  test('a recording becomes a camera project', async () => {
    const app = await launchApp();
    const id = await app.dispatch(importCapture(await recordVideo(app)));
    expect(app.getState().projects.summaries).toMatchObject([{ id, origin: 'camera' }]);
  });

  test('a photo leaves the cache', async () => {
    const app = await launchApp();
    await app.services.mediaEngine.addPhoto('/cache/shot.jpg', TEST_PHOTO);
    await app.dispatch(importCapture({ path: '/cache/shot.jpg', mediaType: 'photo' }));
    expect(app.getState().projects.summaries).toMatchObject([{ mediaType: 'photo' }]);
    expect(listPaths(app, '/cache')).toEqual([]);
  });

  test('a double tap creates one project', async () => {
    const app = await launchApp();
    const file = await recordVideo(app);
    await Promise.all([app.dispatch(importCapture(file)), app.dispatch(importCapture(file))]);
    expect(app.getState().projects.summaries).toHaveLength(1);
  });

  test('importing a recording again keeps its effects', async () => {
    const app = await launchApp();
    const file = await recordVideo(app);
    const projectId = (await app.dispatch(importCapture(file)))!;
    await app.dispatch(openProject(projectId));
    drawStroke(app);
    await app.dispatch(flushProject());
    await app.dispatch(importCapture(file));
    expect(getLabels(await reopenAfterRelaunch({ ...app, projectId }))).toEqual(['Pen 1']);
  });

  test('a recording without a project is recovered at launch', async () => {
    const app = await launchApp();
    await recordVideo(app);
    const relaunched = await relaunchApp(app);
    expect(relaunched.getState().projects.summaries).toMatchObject([
      { origin: 'camera', isReadable: true },
    ]);
    expect(getToast(relaunched)).toEqual({ kind: 'recordingRecovered', error: null });
  });

  test('a recording that filled the disk is recovered once there is space', async () => {
    const app = await launchApp();
    const file = await recordVideo(app);
    app.services.fileSystem.setFreeByteCount(0);
    await app.dispatch(importCapture(file));
    expect(getToast(app)).toEqual({ kind: 'importFailed', error: 'diskFull' });

    app.services.fileSystem.setFreeByteCount(1e9);
    expect((await relaunchApp(app)).getState().projects.summaries).toHaveLength(1);
  });

  test('a recording that cannot be opened stays as a card until the user deletes it', async () => {
    const app = await launchApp();
    const path = (await app.dispatch(createRecordingPath()))!;
    app.services.fileSystem.files.set(path, 'cut short');

    const relaunched = await relaunchApp(await relaunchApp(app));
    const { summaries } = relaunched.getState().projects;
    expect(summaries).toMatchObject([{ origin: 'camera', isReadable: false }]);
    expect(listPaths(app)).toEqual([path]);

    await relaunched.dispatch(deleteProject(summaries[0].id));
    expect(listPaths(app)).toEqual([]);
  });
});

describe('a photo whose move out of the cache is refused', () => {
  const PHOTO_PATH = '/cache/shot.jpg';
  const refuseMoves = operation =>
    operation === 'moveFile' ? failWith('writeFailed')() : undefined;

  let app;
  beforeEach(async () => {
    app = await launchApp();
    await app.services.mediaEngine.addPhoto(PHOTO_PATH, TEST_PHOTO);
    app.services.fileSystem.setHook(refuseMoves);
    await app.dispatch(importCapture({ path: PHOTO_PATH, mediaType: 'photo' }));
    app.services.fileSystem.setHook(undefined);
  });

  test('shows the cause', () => {
    expect(getToast(app)).toEqual({ kind: 'importFailed', error: 'writeFailed' });
  });

  test('is recovered at the next launch', async () => {
    const relaunched = await relaunchApp(app);
    expect(relaunched.getState().projects.summaries).toMatchObject([
      { mediaType: 'photo', origin: 'camera' },
    ]);
    expect(getToast(relaunched)).toEqual({ kind: 'photoRecovered', error: null });
  });

  test('is not swept by a launch at which the move is refused again', async () => {
    const services = restartServices(app.services);
    services.fileSystem.setHook(refuseMoves);
    expect(listPaths(await launchApp(services))).toEqual([PHOTO_PATH]);
  });

  test('is deleted with all projects', async () => {
    await app.dispatch(deleteAllProjects());
    expect(listPaths(app)).toEqual([]);
  });
});
