import { updateSettings } from '../../src/store/thunks/appThunks';
import { openProject, undoEdit } from '../../src/store/thunks/editorThunks';
import { importMedia } from '../../src/store/thunks/importThunks';
import { startJob } from '../../src/store/thunks/jobThunks';
import { createTestServices } from '../fakes/createTestServices';
import {
  FACE_BOX,
  FACES_REQUEST,
  getLabels,
  getToast,
  launchApp,
  launchEditor,
  launchWithTwoFaces,
  TARGET_REQUEST,
} from './testApp';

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

  test('continues a face as a face', async () => {
    const app = await launchWithTwoFaces();
    await app.dispatch(startJob(FACES_REQUEST));
    const effectId = app.getState().editor.effectSet.effects[0].id;
    await app.dispatch(startJob({ ...TARGET_REQUEST, effectId }));
    expect(app.services.objectTracker.requests[0].kind).toBe('face');
  });
});
