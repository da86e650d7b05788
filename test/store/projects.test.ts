import { DEFAULT_SETTINGS } from '../../src/config/defaultSettings';
import { createAppServices } from '../../src/services/createAppServices';
import { toastDismissed, toastShown } from '../../src/store/slices/toastSlice';
import { startApp, updateSettings } from '../../src/store/thunks/appThunks';
import { closeProject, openProject } from '../../src/store/thunks/editorThunks';
import { importMedia } from '../../src/store/thunks/importThunks';
import {
  deleteAllProjects,
  deleteProject,
  getStorageByteCount,
} from '../../src/store/thunks/projectThunks';
import { getColorAt } from '../contract/contractHelpers';
import { WHITE_VIDEO } from '../export/exportSetup';
import { createTestPlatform, restartServices } from '../fakes/createTestServices';
import { decodeJpeg } from '../rendering/renderHelpers';
import {
  createApp,
  drawStroke,
  failWith,
  getToast,
  importVideo,
  launchApp,
  launchEditor,
  listPaths,
  relaunchApp,
  waitUntilIdle,
} from './testApp';

const getSummaries = app => app.getState().projects.summaries;
const readThumbnail = app => app.services.fileSystem.files.get(getSummaries(app)[0].thumbnailUri);

describe('launch', () => {
  test('a fresh install has no projects and the default settings', async () => {
    const { projects, settings } = (await launchApp()).getState();
    expect(projects).toEqual({ status: 'ready', summaries: [], isImporting: false });
    expect(settings).toEqual(DEFAULT_SETTINGS);
  });

  test('a list that failed to load can be retried', async () => {
    const app = createApp();
    app.services.fileSystem.setHook(failWith('writeFailed'));
    await app.dispatch(startApp());
    expect(app.getState().projects.status).toBe('failed');

    app.services.fileSystem.setHook(undefined);
    await app.dispatch(startApp());
    expect(app.getState().projects.status).toBe('ready');
  });

  test('a second start does not sweep files that are in use', async () => {
    const app = await launchApp();
    app.services.fileSystem.files.set('/cache/picked.mp4', 'being imported');
    await app.dispatch(startApp());
    expect(listPaths(app)).toEqual(['/cache/picked.mp4']);
  });
});

describe('the grid', () => {
  test('puts the project that was edited last first', async () => {
    const app = await launchEditor();
    const secondId = await importVideo(app);
    await new Promise(resolve => setTimeout(resolve, 2));
    drawStroke(app);
    await app.dispatch(closeProject());
    expect(getSummaries(app).map(({ id }) => id)).toEqual([app.projectId, secondId]);
  });

  test('drops a thumbnail as soon as its project is edited', async () => {
    const app = await launchEditor();
    drawStroke(app);
    expect(getSummaries(app)[0].thumbnailUri).toBeNull();
  });

  test('shows the masked picture after the editor closes', async () => {
    const platform = createTestPlatform();
    const app = await launchApp(createAppServices(platform));
    platform.mediaPicker.queueVideo(WHITE_VIDEO);
    await app.dispatch(openProject(await app.dispatch(importMedia())));
    drawStroke(app);
    await app.dispatch(closeProject());
    const thumbnail = decodeJpeg(btoa(readThumbnail(app)));
    expect(getColorAt(thumbnail, 0.5, 0.5)[0]).toBeLessThan(40);
  });

  test('deletes the old thumbnail after the editor closes', async () => {
    const app = await launchEditor();
    const oldUri = getSummaries(app)[0].thumbnailUri;
    drawStroke(app);
    await app.dispatch(closeProject());
    expect(listPaths(app)).not.toContain(oldUri);
  });

  test('never shows the unmasked picture after a kill in the editor', async () => {
    const killedApp = await launchEditor();
    drawStroke(killedApp);
    await waitUntilIdle();

    const app = createApp(restartServices(killedApp.services));
    const shownThumbnails = new Set();
    app.subscribe(() => getSummaries(app).length > 0 && shownThumbnails.add(readThumbnail(app)));
    await app.dispatch(startApp());
    expect([...shownThumbnails]).toEqual([undefined, 'masks: Pen 1']);
  });

  test('shows no thumbnail rather than an old one when rendering fails', async () => {
    const app = await launchEditor();
    app.services.thumbnailRenderer.setHook(failWith('renderFailed'));
    drawStroke(app);
    await app.dispatch(closeProject());
    expect(getSummaries(app)[0].thumbnailUri).toBeNull();
  });

  test('keeps the thumbnail and the date of a project that was only viewed', async () => {
    const app = await launchEditor();
    const summariesBefore = getSummaries(app);
    await app.dispatch(closeProject());
    expect(getSummaries(app)).toEqual(summariesBefore);
  });
});

describe('deleting', () => {
  test("a project removes its files and no other project's", async () => {
    const app = await launchApp();
    const keptId = await importVideo(app);
    const keptPaths = listPaths(app);
    await app.dispatch(deleteProject(await importVideo(app)));
    expect(listPaths(app)).toEqual(keptPaths);
    expect(getSummaries(app)).toMatchObject([{ id: keptId }]);
  });

  test('a project with a pending save does not bring it back', async () => {
    const app = await launchEditor();
    drawStroke(app);
    await app.dispatch(deleteProject(app.projectId));
    await waitUntilIdle();
    expect(listPaths(app)).toEqual([]);
  });

  test('all projects leaves no file and no index entry', async () => {
    const app = await launchEditor();
    await importVideo(app);
    await app.dispatch(deleteAllProjects());
    expect([listPaths(app), getSummaries(app)]).toEqual([[], []]);
    expect(app.services.keyValueStore.items.get('projectIndex')).toBe('[]');
  });

  test('all projects still allows an import', async () => {
    const app = await launchEditor();
    await app.dispatch(deleteAllProjects());
    await app.dispatch(openProject(await importVideo(app)));
    expect(app.getState().editor.status).toBe('ready');
  });
});

describe('settings', () => {
  test('survive a relaunch', async () => {
    const app = await launchApp();
    await app.dispatch(updateSettings({ defaultStyle: 'blur', defaultStrength: 80 }));
    expect((await relaunchApp(app)).getState().settings).toEqual({
      ...DEFAULT_SETTINGS,
      defaultStyle: 'blur',
      defaultStrength: 80,
    });
  });

  test('take the default for an invalid value only', async () => {
    const app = await launchApp();
    app.services.keyValueStore.items.set(
      'settings',
      '{"defaultStrength":0,"exportMode":"original"}',
    );
    expect((await relaunchApp(app)).getState().settings).toEqual({
      ...DEFAULT_SETTINGS,
      exportMode: 'original',
    });
  });

  test('stay in effect when they cannot be saved, and say so', async () => {
    const app = await launchApp();
    app.services.keyValueStore.setHook(failWith('diskFull'));
    await app.dispatch(updateSettings({ defaultStrength: 80 }));
    expect(app.getState().settings.defaultStrength).toBe(80);
    expect(getToast(app)).toEqual({ kind: 'settingsSaveFailed', error: 'diskFull' });
  });

  test('report the size of all stored files', async () => {
    const app = await launchEditor();
    const byteCount = [...app.services.fileSystem.files.values()].join('').length;
    expect(await app.dispatch(getStorageByteCount())).toBe(byteCount);
  });
});

test("a toast's late timeout leaves its successor", () => {
  const app = createApp();
  const firstId = app.dispatch(toastShown({ kind: 'noFacesFound' })).payload.id;
  app.dispatch(toastShown({ kind: 'saveFailed' }));
  app.dispatch(toastDismissed(firstId));
  expect(getToast(app)?.kind).toBe('saveFailed');
});
