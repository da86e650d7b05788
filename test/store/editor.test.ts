import { deleteEffect, setEnabled } from '../../src/domain/effectEdits';
import { effectSelected } from '../../src/store/slices/editorSlice';
import {
  closeProject,
  commitEdit,
  openProject,
  redoEdit,
  undoEdit,
} from '../../src/store/thunks/editorThunks';
import { startJob } from '../../src/store/thunks/jobThunks';
import { flushProject } from '../../src/store/thunks/saveThunks';
import {
  drawStroke,
  failWith,
  getLabels,
  getToast,
  importVideo,
  launchEditor,
  listPaths,
  reopenAfterRelaunch,
  TARGET_REQUEST,
  waitUntilIdle,
} from './testApp';

function selectFirstEffect(app) {
  const { id } = app.getState().editor.effectSet.effects[0];
  app.dispatch(effectSelected(id));
  return id;
}

describe('history', () => {
  test('undo goes back 50 steps and no further', async () => {
    const app = await launchEditor();
    Array.from({ length: 52 }, () => drawStroke(app));
    Array.from({ length: 52 }, () => app.dispatch(undoEdit()));
    expect(getLabels(app)).toEqual(['Pen 1', 'Pen 2']);
  });

  test('an edit discards what could be redone', async () => {
    const app = await launchEditor();
    drawStroke(app);
    drawStroke(app);
    app.dispatch(undoEdit());
    app.dispatch(undoEdit());
    drawStroke(app);
    app.dispatch(redoEdit());
    expect(getLabels(app)).toEqual(['Pen 1']);
  });

  test('an edit that changes nothing adds no step', async () => {
    const app = await launchEditor();
    expect(app.dispatch(commitEdit(effectSet => effectSet))).toBe(false);
    expect(app.getState().editor.past).toEqual([]);
  });

  test('steps share the keyframes that they leave unchanged', async () => {
    const app = await launchEditor();
    await app.dispatch(startJob(TARGET_REQUEST));
    const { effectId, keyframes } = app.getState().editor.effectSet.tracks[0];
    app.dispatch(commitEdit(effectSet => setEnabled(effectSet, effectId, false)));
    const { before, after } = app.getState().editor.past[1];
    expect(before.tracks[0].keyframes).toBe(keyframes);
    expect(after.tracks[0].keyframes).toBe(keyframes);
  });

  test('a refused edit is shown with its cause', async () => {
    const app = await launchEditor();
    expect(app.dispatch(commitEdit(failWith('tooManyEffects')))).toBe(false);
    expect(getToast(app)).toEqual({ kind: 'editFailed', error: 'tooManyEffects' });
  });
});

describe('selection', () => {
  test('is cleared when its effect is deleted', async () => {
    const app = await launchEditor();
    drawStroke(app);
    const id = selectFirstEffect(app);
    app.dispatch(commitEdit(effectSet => deleteEffect(effectSet, id)));
    expect(app.getState().editor.selectedEffectId).toBeNull();
  });

  test('is cleared when undo removes its effect', async () => {
    const app = await launchEditor();
    drawStroke(app);
    selectFirstEffect(app);
    app.dispatch(undoEdit());
    expect(app.getState().editor.selectedEffectId).toBeNull();
  });

  test('survives an edit of another effect', async () => {
    const app = await launchEditor();
    drawStroke(app);
    const id = selectFirstEffect(app);
    drawStroke(app);
    expect(app.getState().editor.selectedEffectId).toBe(id);
  });
});

describe('autosave', () => {
  test('an edit survives a force-quit', async () => {
    const app = await launchEditor();
    drawStroke(app);
    await waitUntilIdle();
    expect(getLabels(await reopenAfterRelaunch(app))).toEqual(['Pen 1']);
  });

  test('an undo survives a force-quit', async () => {
    const app = await launchEditor();
    drawStroke(app);
    await waitUntilIdle();
    app.dispatch(undoEdit());
    await waitUntilIdle();
    expect(getLabels(await reopenAfterRelaunch(app))).toEqual([]);
  });

  async function launchWithFailedSave() {
    const app = await launchEditor();
    app.services.fileSystem.setFreeByteCount(0);
    drawStroke(app);
    await waitUntilIdle();
    return app;
  }

  test('a failed save is shown, and the edit stays', async () => {
    const app = await launchWithFailedSave();
    expect(getToast(app)).toEqual({ kind: 'saveFailed', error: 'diskFull' });
    expect(getLabels(app)).toEqual(['Pen 1']);
  });

  test('an unsaved edit survives leaving and reopening the editor', async () => {
    const app = await launchWithFailedSave();
    await app.dispatch(closeProject());
    await app.dispatch(openProject(app.projectId));
    expect(getLabels(app)).toEqual(['Pen 1']);
  });

  test('Retry saves an edit of a closed project and dismisses the toast', async () => {
    const app = await launchWithFailedSave();
    await app.dispatch(closeProject());
    app.services.fileSystem.setFreeByteCount(1e9);
    await app.dispatch(flushProject());
    expect(getToast(app)).toBeNull();
    expect(getLabels(await reopenAfterRelaunch(app))).toEqual(['Pen 1']);
  });
});

describe('opening and closing', () => {
  test('missing media is named as the cause', async () => {
    const app = await launchEditor();
    app.services.fileSystem.files.delete(listPaths(app, '/imports/')[0]);
    expect((await reopenAfterRelaunch(app)).getState().editor).toMatchObject({
      status: 'failed',
      error: 'mediaMissing',
    });
  });

  test('opening the open project again keeps its history', async () => {
    const app = await launchEditor();
    drawStroke(app);
    await app.dispatch(openProject(app.projectId));
    expect(app.getState().editor.past).toHaveLength(1);
  });

  test('a project that is closed while it loads stays closed', async () => {
    const app = await launchEditor();
    await app.dispatch(closeProject());
    await Promise.all([app.dispatch(openProject(app.projectId)), app.dispatch(closeProject())]);
    expect(app.getState().editor.status).toBe('closed');
  });

  test('reopening at once shows the last edit', async () => {
    const app = await launchEditor();
    drawStroke(app);
    await Promise.all([app.dispatch(closeProject()), app.dispatch(openProject(app.projectId))]);
    expect(getLabels(app)).toEqual(['Pen 1']);
  });

  test("a late close of the previous project leaves its successor's editor open", async () => {
    const app = await launchEditor();
    const secondId = await importVideo(app);
    await app.dispatch(openProject(secondId));
    await app.dispatch(closeProject(app.projectId));
    expect(app.getState().editor.project?.id).toBe(secondId);
  });
});
