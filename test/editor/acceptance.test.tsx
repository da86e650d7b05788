import { act, screen, waitFor } from '@testing-library/react-native';
import { createVideoExporter } from '../../src/services/export/videoExporter';
import { createTestServices, restartServices } from '../fakes/createTestServices';
import { createLatch } from '../fakes/latch';
import { press, renderApp } from '../support/renderApp';
import { expectClearAt, expectMaskedAt, STRIPED_PHOTO, STRIPED_VIDEO } from './canvasPixels';
import {
  chooseTool,
  dragOnCanvas,
  findTwoFaces,
  getRowLabels,
  LEFT_FACE,
  LEFT_FACE_CENTER,
  openPhoto,
  openVideo,
  readSavedEffectSet,
  RIGHT_FACE_CENTER,
  scrubThrough,
  startSliderDrag,
  tapCanvas,
  waitForCanvas,
} from './editorDriver';

// Checks 1 and 10 are with the tests of the Projects and Camera screens.

test('acceptance check 2: an imported video opens with an empty effect list and gets a card', async () => {
  await openVideo({ durationMs: 20_000 });

  expect(screen.getByText('Nothing is covered yet')).toBeOnTheScreen();
  await press('Back');
  expect(await screen.findByRole('button', { name: /Video.*0:20/ })).toBeOnTheScreen();
});

test('acceptance check 3: a pen stroke at strength 80 masks its path and is listed', async () => {
  const services = await openPhoto(STRIPED_PHOTO);
  await chooseTool('Pen');
  await (await startSliderDrag('Strength', 80)).release();

  await dragOnCanvas([0.2, 0.2], [0.5, 0.6], [0.8, 0.2]);

  await expectMaskedAt([0.5, 0.6]);
  await expectClearAt([0.5, 0.2]);
  expect(getRowLabels()).toEqual(['Pen 1']);
  expect((await readSavedEffectSet(services)).effects[0].strength).toBe(80);
});

test('acceptance check 4: the preview follows the strength slider while it is dragged', async () => {
  await openPhoto(STRIPED_PHOTO);
  await chooseTool('Pen');
  await dragOnCanvas([0.2, 0.5], [0.8, 0.5]);
  await press(/^Pen 1/);
  await press('Blur', 'radio');
  await expectMaskedAt([0.5, 0.5]);

  await startSliderDrag('Strength', 1);

  await expectClearAt([0.5, 0.5]);
});

test('acceptance check 5: Auto Faces lists two people and covers both to the last frame', async () => {
  const services = await openVideo(STRIPED_VIDEO);

  await findTwoFaces(services);
  await scrubThrough(1);

  expect(getRowLabels()).toEqual(['Face 1', 'Face 2']);
  await expectMaskedAt(LEFT_FACE_CENTER);
  await expectMaskedAt(RIGHT_FACE_CENTER);
});

test('acceptance check 6: switching off Face 1 uncovers only that face', async () => {
  await findTwoFaces(await openVideo(STRIPED_VIDEO));

  await press('Cover Face 1', 'switch');

  await expectClearAt(LEFT_FACE_CENTER);
  await expectMaskedAt(RIGHT_FACE_CENTER);
});

test('acceptance check 7: a tracked target is listed and its mask follows it in playback', async () => {
  const services = await openVideo(STRIPED_VIDEO);
  services.objectTracker.setPath((timestampMs, box) => ({ ...box, x: box.x + timestampMs / 4000 }));
  await chooseTool('Target');
  await dragOnCanvas([0.1, 0.4], [0.3, 0.6]);

  await press('Track');
  await screen.findByRole('switch', { name: 'Cover Target 1' });
  await press('Play');

  await expectMaskedAt([0.68, 0.5]);
  await expectClearAt([0.2, 0.5]);
});

test('acceptance check 8: trash deletes the tapped region, and undo brings it back', async () => {
  await openPhoto(STRIPED_PHOTO);
  await chooseTool('Pen');
  for (const y of [0.2, 0.5, 0.8]) {
    await dragOnCanvas([0.2, y], [0.8, y]);
  }
  await chooseTool('Select');

  await tapCanvas([0.5, 0.5]);
  await press('Delete Pen 2');
  expect(getRowLabels()).toEqual(['Pen 1', 'Pen 3']);
  await expectClearAt([0.5, 0.5]);

  await press('Undo');
  expect(getRowLabels()).toEqual(['Pen 1', 'Pen 2', 'Pen 3']);
  await expectMaskedAt([0.5, 0.5]);
});

test('acceptance check 9: a Smart export is saved with its audio, below the source bitrate', async () => {
  const services = createTestServices();
  Object.assign(services, { videoExporter: createVideoExporter(services) });
  await openVideo({ videoBitrate: 50_000 }, services);
  await findTwoFaces(services);

  await press('Export');
  await screen.findByText('Export video');
  await press('Export');

  await screen.findByText('Saved to your library');
  const { outputOptions } = services.mediaEngine.sessionOptions.find(
    options => options.outputOptions,
  );
  expect(services.photoLibrary.savedFiles).toHaveLength(1);
  expect(outputOptions.includeAudio).toBe(true);
  expect(outputOptions.bitrate).toBeLessThan(50_000);
});

test('acceptance check 11: a cancelled analysis adds no rows', async () => {
  const services = await openVideo();
  const latch = createLatch();
  services.faceDetector.setFaces([LEFT_FACE]);
  services.faceDetector.setHook(timestampMs => (timestampMs > 1000 ? latch.wait() : undefined));
  await chooseTool('Auto Faces');
  await act(() => latch.reached);

  await press('Cancel');
  await act(async () => latch.release());

  await waitFor(() => expect(services.backgroundJob.notificationTitle).toBeNull());
  expect(screen.getByRole('button', { name: 'Find faces' })).toBeOnTheScreen();
  expect(getRowLabels()).toEqual([]);
});

test('acceptance check 12: every effect is back after a force-quit', async () => {
  const services = await openVideo(STRIPED_VIDEO);
  await findTwoFaces(services);
  await press('Cover Face 1', 'switch');
  await chooseTool('Pen');
  await dragOnCanvas([0.2, 0.9], [0.8, 0.9]);

  // The first app is left mounted, so that nothing gets to save on the way out.
  await renderApp(restartServices(services));
  await press(/Video/);
  await waitForCanvas();

  expect(getRowLabels()).toEqual(['Face 1', 'Face 2', 'Pen 1']);
  await expectClearAt(LEFT_FACE_CENTER);
  await expectMaskedAt([0.5, 0.9]);
});
