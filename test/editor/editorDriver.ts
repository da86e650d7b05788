import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { sizes } from '../../src/config/theme';
import { createTestServices } from '../fakes/createTestServices';
import { importQueuedMedia, press, renderApp } from '../support/renderApp';

/** The canvas has the frame's proportions, so a normalized point maps to it by one product. */
const CANVAS_WIDTH = 320;

export const LEFT_FACE = { x: 0.15, y: 0.3, w: 0.15, h: 0.25 };
const RIGHT_FACE = { x: 0.65, y: 0.3, w: 0.15, h: 0.25 };
export const LEFT_FACE_CENTER = [0.225, 0.425];
export const RIGHT_FACE_CENTER = [0.725, 0.425];

let canvasSize = { width: 0, height: 0 };

export function getCanvasSize() {
  return canvasSize;
}

export function setLayout(element, width, height = 44) {
  fireEvent(element, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width, height } } });
}

/** Lays the canvas out, and waits for its first frame. */
export async function waitForCanvas(aspectRatio = 16 / 9) {
  canvasSize = { width: CANVAS_WIDTH, height: CANVAS_WIDTH / aspectRatio };
  setLayout(
    await screen.findByRole('img', { name: 'Preview' }),
    canvasSize.width,
    canvasSize.height,
  );
  await waitFor(() => expect(screen.queryByLabelText('Opening…')).toBeNull());
}

export async function openVideo(video = {}, services = createTestServices()) {
  services.mediaPicker.queueVideo(video);
  await renderApp(services);
  await importQueuedMedia();
  await waitForCanvas();
  return services;
}

export async function openPhoto(photo = {}, services = createTestServices()) {
  services.mediaPicker.queuePhoto(photo);
  await renderApp(services);
  await importQueuedMedia();
  await waitForCanvas(4 / 3);
  return services;
}

export function chooseTool(name) {
  return press(name, 'tab');
}

export async function findTwoFaces(services) {
  services.faceDetector.setFaces([LEFT_FACE, RIGHT_FACE]);
  await chooseTool('Auto Faces');
  await screen.findByRole('switch', { name: 'Cover Face 2' });
}

/** Starts a drag through `events` and leaves the finger down. */
export async function startDrag(testId, [firstEvent, ...laterEvents]) {
  const controller = createGestureController(testId);
  await act(async () => controller.begin(firstEvent));
  await act(async () => controller.activate(firstEvent));
  for (const event of laterEvents) {
    await act(async () => controller.update(event));
  }
  return {
    move: event => act(async () => controller.update(event)),
    release: () => act(async () => controller.end(laterEvents.at(-1) ?? firstEvent)),
  };
}

function toCanvasEvent([x, y]) {
  return { x: x * canvasSize.width, y: y * canvasSize.height, numberOfPointers: 1 };
}

/** Each point is a normalized `[x, y]`. */
export function startCanvasDrag(...points) {
  return startDrag('canvas', points.map(toCanvasEvent));
}

export async function dragOnCanvas(...points) {
  await (await startCanvasDrag(...points)).release();
}

/** On a phone, a touch that never moves ends as a failed pan. */
export async function tapCanvas(point) {
  const controller = createGestureController('canvas');
  await act(async () => controller.begin(toCanvasEvent(point)));
  await act(async () => controller.fail(toCanvasEvent(point)));
}

/** `ratios` are shares of the clip's duration. */
export async function scrubThrough(...ratios) {
  setLayout(screen.getByRole('adjustable', { name: 'Position' }), 100);
  const drag = await startDrag(
    'scrubber',
    ratios.map(ratio => ({ x: ratio * 100 })),
  );
  await drag.release();
}

export function getRowLabels() {
  return screen
    .queryAllByRole('switch', { name: /^Cover / })
    .map(({ props }) => (props.accessibilityLabel ?? props['aria-label']).replace('Cover ', ''));
}

/** The effects as autosave left them on disk. */
export async function readSavedEffectSet({ projectStore }) {
  await act(async () => projectStore.flushProjects());
  const [{ id }] = await projectStore.listProjects();
  return (await projectStore.loadProject(id)).effectSet;
}

/** Drags a slider from 1 to 100 to `value`, and leaves the finger down. */
export function startSliderDrag(name, value) {
  setLayout(screen.getByRole('adjustable', { name }), 99 + sizes.sliderThumb);
  const event = { x: value - 1 + sizes.sliderThumb / 2 };
  return startDrag(name, [event, event]);
}
