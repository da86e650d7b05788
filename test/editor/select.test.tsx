import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { RegionLabels } from '../../src/components/editor/canvas/RegionLabels';
import { adjustSlider, press } from '../support/renderApp';
import { expectClearAt, expectMaskedAt, STRIPED_VIDEO } from './canvasPixels';
import {
  chooseTool,
  dragOnCanvas,
  findTwoFaces,
  getRowLabels,
  LEFT_FACE_CENTER,
  openVideo,
  readSavedEffectSet,
  RIGHT_FACE_CENTER,
  scrubThrough,
  startSliderDrag,
  tapCanvas,
} from './editorDriver';

let services;
beforeEach(async () => {
  services = await openVideo(STRIPED_VIDEO);
  await findTwoFaces(services);
});

test('a tap on an uncovered face selects it', async () => {
  await press('Cover Face 2', 'switch');

  await tapCanvas(RIGHT_FACE_CENTER);

  expect(screen.getByRole('button', { name: 'Delete Face 2' })).toBeOnTheScreen();
});

test('a tap beside every region clears the selection', async () => {
  await tapCanvas(LEFT_FACE_CENTER);

  await tapCanvas([0.5, 0.98]);

  expect(screen.getByText('Tap a covered area')).toBeOnTheScreen();
});

test('the panel says that the strength of a large face was raised', async () => {
  await press(/^Face 1,/);

  expect(screen.getByText(/Strength was raised/)).toBeOnTheScreen();
});

test('one slider drag is one undo step', async () => {
  const { strength } = (await readSavedEffectSet(services)).effects[0];
  await press(/^Face 1,/);
  const drag = await startSliderDrag('Strength', 20);
  await drag.move({ x: 60 });
  await drag.release();

  await press('Undo');

  expect(screen.getByRole('adjustable', { name: 'Strength' })).toHaveAccessibilityValue({
    now: strength,
  });
});

test('one undo removes every face of an analysis', async () => {
  await press('Undo');

  expect(getRowLabels()).toEqual([]);
});

test('Redo brings back what was undone', async () => {
  await press('Undo');

  await press('Redo');

  expect(getRowLabels()).toEqual(['Face 1', 'Face 2']);
});

test('a selected face has its label on the canvas', async () => {
  await tapCanvas(LEFT_FACE_CENTER);

  const canvas = within(screen.UNSAFE_getByType(RegionLabels));
  expect(await canvas.findByText('Face 1', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('selecting and deleting each play a light haptic', async () => {
  services.haptics.impacts.length = 0;

  await press(/^Face 1,/);
  await press('Delete Face 1');

  expect(services.haptics.impacts).toEqual(['light', 'light']);
});

test("a screen reader moves a face's end handle", async () => {
  await press(/^Face 1,/);

  await adjustSlider('End of Face 1', 'decrement');

  expect((await readSavedEffectSet(services)).effects[0].endMs).toBe(1500);
});

test('holding the compare button shows the original', async () => {
  await expectMaskedAt(LEFT_FACE_CENTER);

  await act(async () => fireEvent(screen.getByRole('button', { name: /original/ }), 'pressIn'));

  await expectClearAt(LEFT_FACE_CENTER);
});

test('dragging a selected box moves its mask', async () => {
  await tapCanvas(LEFT_FACE_CENTER);

  await dragOnCanvas(LEFT_FACE_CENTER, [0.45, 0.75]);

  await expectMaskedAt([0.45, 0.75]);
});

test('splitting a face adds a row', async () => {
  await scrubThrough(0.5);
  await press(/^Face 1,/);

  await press('Split here');

  expect(getRowLabels()).toEqual(['Face 1', 'Face 2', 'Face 3']);
});

test('a portrait uncovers its person', async () => {
  await press('Face 2 is covered', 'checkbox');

  await expectClearAt(RIGHT_FACE_CENTER);
});

test('"Show only these" covers a face that was visible and not chosen', async () => {
  await press('Cover Face 1', 'switch');
  await press('All faces');
  await press(/^Face 1,/, 'checkbox');
  await press(/^Face 2,/, 'checkbox');

  await press('Show only these');

  await expectMaskedAt(LEFT_FACE_CENTER);
  await expectClearAt(RIGHT_FACE_CENTER);
});

test('"Cover all" covers a visible face', async () => {
  await press('Cover Face 1', 'switch');
  await expectClearAt(LEFT_FACE_CENTER);
  await press('All faces');

  await press('Cover all');

  await expectMaskedAt(LEFT_FACE_CENTER);
});

test('finding faces again keeps an uncovered row and restores a deleted one', async () => {
  await press('Cover Face 1', 'switch');
  await press(/^Face 2,/);
  await press('Delete Face 2');
  await chooseTool('Auto Faces');

  await press('Find faces again');

  await expectMaskedAt(RIGHT_FACE_CENTER);
  await expectClearAt(LEFT_FACE_CENTER);
});
