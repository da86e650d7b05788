import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { colors } from '../../src/config/theme';
import { createLatch } from '../fakes/latch';
import { press } from '../support/renderApp';
import { expectMaskedAt, STRIPED_VIDEO } from './canvasPixels';
import {
  chooseTool,
  dragOnCanvas,
  getRowLabels,
  openVideo,
  readSavedEffectSet,
  scrubThrough,
} from './editorDriver';

let services;
beforeEach(async () => {
  services = await openVideo(STRIPED_VIDEO);
  await chooseTool('Target');
});

const drawBox = () => dragOnCanvas([0.2, 0.2], [0.5, 0.6]);

const isMarkAt = left => element => {
  const style = StyleSheet.flatten(element.props.style);
  return style?.backgroundColor === colors.warning && style.left === left;
};

async function trackUntilLost(lastVisibleMs) {
  services.objectTracker.setPath((timestampMs, box) =>
    timestampMs <= lastVisibleMs ? box : undefined,
  );
  await drawBox();
  await press('Track');
  await screen.findByText(/Target 1 was lost here/);
}

test('Track is disabled for a box under 2%, and the panel says why', async () => {
  await dragOnCanvas([0.2, 0.2], [0.5, 0.215]);

  expect(screen.getByRole('button', { name: 'Track' })).toBeDisabled();
  expect(screen.getByText(/Too small to track/)).toBeOnTheScreen();
});

test('a corner drag resizes the box that is tracked', async () => {
  await drawBox();
  await dragOnCanvas([0.5, 0.6], [0.7, 0.9]);

  await press('Track');

  expect(services.objectTracker.requests[0].box).toMatchObject({
    w: expect.closeTo(0.5),
    h: expect.closeTo(0.7),
  });
});

test('a drag inside the box moves it', async () => {
  await drawBox();
  await dragOnCanvas([0.35, 0.4], [0.55, 0.5]);

  await press('Track');

  expect(services.objectTracker.requests[0].box).toMatchObject({
    x: expect.closeTo(0.4),
    y: expect.closeTo(0.3),
  });
});

test('Cancel during tracking adds no row', async () => {
  const latch = createLatch();
  services.objectTracker.setHook(latch.wait);
  await drawBox();
  await press('Track');
  await screen.findByText('Tracking…');

  await press('Cancel');
  await act(async () => latch.release());

  expect(getRowLabels()).toEqual([]);
});

test('tracking starts on the displayed frame', async () => {
  await scrubThrough(0.37);
  await drawBox();

  await press('Track');

  expect(services.objectTracker.requests[0].timestampMs).toBe(700);
});

test('"Keep still" masks the same box to the end', async () => {
  await drawBox();

  await press('Keep still');
  await scrubThrough(1);

  await expectMaskedAt([0.35, 0.4]);
});

test('the editor moves to the moment at which a target was lost', async () => {
  await trackUntilLost(800);

  expect(screen.getByText('0:00.8')).toBeOnTheScreen();
});

test('"Track from here" continues a lost target in the same row', async () => {
  await trackUntilLost(800);
  services.objectTracker.setPath((_timestampMs, box) => box);

  await press('Track from here');

  expect(await screen.findByRole('button', { name: 'Target 1, 0:00 – 0:02' })).toBeOnTheScreen();
});

test('the scrubber has a mark at the moment at which a target was lost', async () => {
  await trackUntilLost(800);

  const scrubber = screen.getByRole('adjustable', { name: 'Position' });

  expect(scrubber.findAll(isMarkAt('40%'))).not.toEqual([]);
});

test('"Next moment to check" returns to the moment at which a target was lost', async () => {
  await trackUntilLost(800);
  await chooseTool('Pen');
  await scrubThrough(0.1);

  await press('Next moment to check');

  expect(await screen.findByText('0:00.8')).toBeOnTheScreen();
});

test('"Looks fine" removes the moment to check', async () => {
  await trackUntilLost(800);

  await press('Looks fine');

  expect(screen.queryByText('1 to check')).toBeNull();
});

test('"Review" on the Export sheet opens the first moment', async () => {
  await trackUntilLost(800);
  await chooseTool('Pen');
  await press('Export');

  await press('Review');

  expect(await screen.findByText(/Target 1 was lost here/)).toBeOnTheScreen();
});

test('"Track backward" covers the frames before the box was drawn', async () => {
  await scrubThrough(0.5);
  await drawBox();
  await press('Track');

  await press('Track backward');

  await screen.findByRole('button', { name: 'Track backward' });
  expect((await readSavedEffectSet(services)).effects[0].startMs).toBe(0);
});
