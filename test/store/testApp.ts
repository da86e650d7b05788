import { addStroke } from '../../src/domain/effectCreation';
import { AppError } from '../../src/domain/errors';
import { createStore } from '../../src/store/createStore';
import { startApp } from '../../src/store/thunks/appThunks';
import { commitEdit, openProject } from '../../src/store/thunks/editorThunks';
import { importMedia } from '../../src/store/thunks/importThunks';
import { createTestServices, restartServices } from '../fakes/createTestServices';

export const FACE_BOX = { x: 0.1, y: 0.2, w: 0.2, h: 0.3 };
export const OTHER_FACE_BOX = { x: 0.6, y: 0.2, w: 0.2, h: 0.3 };

export const FACES_REQUEST = { type: 'faces' } as const;
export const EXPORT_REQUEST = { type: 'export', mode: 'smart', includeAudio: true } as const;
export const TARGET_REQUEST = {
  type: 'target',
  box: { x: 0.4, y: 0.4, w: 0.2, h: 0.2 },
  timestampMs: 500,
  direction: 'forward',
} as const;

/** A store over `services` that has not been started. */
export function createApp(services = createTestServices()) {
  const store = createStore(services, { getJobTitle: type => `Title of ${type}` });
  return { ...store, services };
}

export type TestApp = ReturnType<typeof createApp>;

export async function launchApp(services = createTestServices()) {
  const app = createApp(services);
  await app.dispatch(startApp());
  return app;
}

/** Launches again on the same disk, as after a force-quit. */
export function relaunchApp(app: TestApp) {
  return launchApp(restartServices(app.services));
}

export async function importVideo(app: TestApp) {
  app.services.mediaPicker.queueVideo();
  return (await app.dispatch(importMedia()))!;
}

/** A launched app with an imported video open in the editor. */
export async function launchEditor(services = createTestServices()) {
  const app = await launchApp(services);
  const projectId = await importVideo(app);
  await app.dispatch(openProject(projectId));
  return { ...app, projectId };
}

export async function reopenAfterRelaunch(app: TestApp & { projectId: string }) {
  const relaunched = await relaunchApp(app);
  await relaunched.dispatch(openProject(app.projectId));
  return { ...relaunched, projectId: app.projectId };
}

export function drawStroke(app: TestApp) {
  const context = {
    project: app.getState().editor.project!,
    appearance: { style: 'solid', strength: 60 } as const,
  };
  const stroke = { widthNorm: 0.2, points: [{ x: 0.5, y: 0.5 }] };
  return app.dispatch(commitEdit(effectSet => addStroke(effectSet, stroke, 0, context)));
}

export function getLabels(app: TestApp) {
  return app.getState().editor.effectSet.effects.map(({ label }) => label);
}

export function getToast(app: TestApp) {
  const toast = app.getState().toast.current;
  return toast && { kind: toast.kind, error: toast.error };
}

export function listPaths(app: TestApp, directoryPath = '') {
  return [...app.services.fileSystem.files.keys()].filter(path => path.includes(directoryPath));
}

/** A hook that fails with `code`. */
export function failWith(code: AppError['code']) {
  return () => {
    throw new AppError(code, `Injected ${code}`);
  };
}

/** Resolves once every promise that needs no timer has settled. */
export function waitUntilIdle() {
  return new Promise(resolve => setTimeout(resolve, 0));
}

export async function launchWithTwoFaces() {
  const app = await launchEditor();
  app.services.faceDetector.setFaces([FACE_BOX, OTHER_FACE_BOX]);
  return app;
}

export function getJob(app) {
  return app.getState().job.current;
}
