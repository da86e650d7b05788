import { screen, waitFor } from '@testing-library/react-native';
import { DEFAULT_SETTINGS } from '../../src/config/defaultSettings';
import { editorSizes } from '../../src/config/editorTheme';
import { spacing } from '../../src/config/theme';
import { saveSettings } from '../../src/services/storage/settingsStorage';
import { createTestServices } from '../fakes/createTestServices';
import { press } from '../support/renderApp';
import {
  expectClearAt,
  expectMaskedAt,
  readCanvasRow,
  STRIPED_PHOTO,
  STRIPED_VIDEO,
} from './canvasPixels';
import {
  chooseTool,
  dragOnCanvas,
  getCanvasSize,
  getRowLabels,
  openPhoto,
  openVideo,
  readSavedEffectSet,
  scrubThrough,
  setLayout,
  startCanvasDrag,
  startDrag,
  startSliderDrag,
  tapCanvas,
} from './editorDriver';

describe('on a photo', () => {
  let services;
  beforeEach(async () => {
    services = await openPhoto(STRIPED_PHOTO);
    await chooseTool('Pen');
  });

  test('the effect shows from the first touch while the finger is down', async () => {
    await startCanvasDrag([0.6, 0.8], [0.9, 0.8]);

    await expectMaskedAt([0.6, 0.8]);
  });

  test('a loupe in the corner shows what is under the finger', async () => {
    const loupeCenterPx = spacing.md + editorSizes.loupe / 2;
    const { width, height } = getCanvasSize();
    await press('Solid', 'radio');

    await startCanvasDrag([0.6, 0.8], [0.8, 0.8]);

    await waitFor(() => {
      const fingerRow = readCanvasRow([0.8, 0.8]);
      expect(new Set(fingerRow).size).toBe(1);
      expect(readCanvasRow([loupeCenterPx / width, loupeCenterPx / height])).toEqual(fingerRow);
    });
  });

  test('a tap makes a dot', async () => {
    await tapCanvas([0.5, 0.5]);

    await expectMaskedAt([0.5, 0.5]);
  });

  test('a second finger cancels the stroke', async () => {
    const drag = await startCanvasDrag([0.2, 0.5], [0.5, 0.5]);

    await drag.move({ x: 200, y: 100, numberOfPointers: 2 });
    await drag.release();

    expect(getRowLabels()).toEqual([]);
  });

  test('the width slider previews the brush at the centre', async () => {
    await startSliderDrag('Width', 100);

    await expectMaskedAt([0.5, 0.57]);
  });

  test('a rectangle masks its corners', async () => {
    await press('Rectangle', 'radio');

    await dragOnCanvas([0.2, 0.2], [0.8, 0.8]);

    await expectMaskedAt([0.78, 0.22]);
  });

  test('a stroke takes the chosen style', async () => {
    await press('Solid', 'radio');

    await dragOnCanvas([0.2, 0.5], [0.8, 0.5]);

    expect((await readSavedEffectSet(services)).effects[0].style).toBe('solid');
  });

  test('there is no Target tool', () => {
    expect(screen.queryByRole('tab', { name: 'Target' })).toBeNull();
  });
});

test('a stroke starts from the defaults in Settings', async () => {
  const services = createTestServices();
  const defaults = { defaultStyle: 'blur', defaultStrength: 35, defaultWidthNorm: 0.15 };
  await saveSettings(services.keyValueStore, { ...DEFAULT_SETTINGS, ...defaults });
  await openPhoto(STRIPED_PHOTO, services);
  await chooseTool('Pen');

  await tapCanvas([0.5, 0.5]);

  expect(await readSavedEffectSet(services)).toMatchObject({
    effects: [{ style: 'blur', strength: 35 }],
    strokes: [{ widthNorm: 0.15 }],
  });
});

describe('on a video', () => {
  let services;
  beforeEach(async () => {
    services = await openVideo(STRIPED_VIDEO);
    await scrubThrough(0.27);
    await chooseTool('Pen');
    await dragOnCanvas([0.2, 0.5], [0.8, 0.5]);
  });

  async function dragStartHandleTo(ratio) {
    await press(/^Pen 1/);
    setLayout(screen.getByTestId('span-editor'), 100);
    return startDrag('span', [{ x: 25 }, { x: ratio * 100 }]);
  }

  test('a stroke spans from the displayed frame, not the playhead, to the end', async () => {
    const { effects } = await readSavedEffectSet(services);

    expect(effects[0]).toMatchObject({ startMs: 500, endMs: 2000 });
  });

  test('the frame before the stroke stays clear', async () => {
    await press('Previous frame');

    await expectClearAt([0.5, 0.5]);
  });

  test('the preview follows a time handle', async () => {
    await dragStartHandleTo(0.6);

    expect(screen.getByText('0:01.2')).toBeOnTheScreen();
  });

  test('a released start handle includes the frame that it showed', async () => {
    await (await dragStartHandleTo(0.13)).release();

    expect((await readSavedEffectSet(services)).effects[0].startMs).toBe(200);
  });
});
