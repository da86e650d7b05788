import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { dependencies } from '../../package.json';
import { libraries } from '../../src/config/notices.json';
import { loadSettings } from '../../src/services/storage/settingsStorage';
import { createTestServices } from '../fakes/createTestServices';
import { adjustSlider, press, renderApp } from '../support/renderApp';
import { seedProject } from '../support/seedProjects';

async function openSettings(services = createTestServices()) {
  await renderApp(services);
  await press('Settings');
  return services;
}

function readSamplePixels() {
  const sample = screen.getByRole('img', { name: 'Sample of the default effect' });
  return Buffer.from(sample.find(node => node.props.image).props.image.readPixels());
}

describe('the defaults', () => {
  test('save the style', async () => {
    const { keyValueStore } = await openSettings();

    await press('Blur', 'radio');

    expect(await loadSettings(keyValueStore)).toMatchObject({ defaultStyle: 'blur' });
  });

  test('save the strength where a drag ends', async () => {
    const { keyValueStore } = await openSettings();
    fireEvent(screen.getByRole('adjustable', { name: 'Strength' }), 'layout', {
      nativeEvent: { layout: { width: 200 } },
    });

    await act(async () =>
      fireGestureHandler(getByGestureTestId('Strength'), [
        { state: State.BEGAN, x: 100 },
        { state: State.ACTIVE, x: 150 },
        { state: State.END, x: 500 },
      ]),
    );

    expect(await loadSettings(keyValueStore)).toMatchObject({ defaultStrength: 100 });
  });

  test('save the pen width that a screen reader sets', async () => {
    const { keyValueStore } = await openSettings();

    await adjustSlider('Width', 'increment');

    expect((await loadSettings(keyValueStore)).defaultWidthNorm).toBeCloseTo(0.09, 2);
  });

  test('save the export mode', async () => {
    const { keyValueStore } = await openSettings();

    await press('Original quality', 'radio');

    expect(await loadSettings(keyValueStore)).toMatchObject({ exportMode: 'original' });
  });

  test('redraw the sample', async () => {
    await openSettings();
    const pixelsBefore = readSamplePixels();

    await adjustSlider('Strength', 'increment');

    expect(readSamplePixels().equals(pixelsBefore)).toBe(false);
  });
});

test('the privacy statement names its limits', async () => {
  await openSettings();

  expect(screen.getByText(/uploads nothing and collects nothing/)).toBeOnTheScreen();
  expect(screen.getByText(/can miss a face/)).toBeOnTheScreen();
});

describe('storage', () => {
  test('shows the project count and size', async () => {
    const services = createTestServices();
    await seedProject(services);
    services.projectStore.getByteCount = async () => 412_000_000;
    await openSettings(services);

    expect(screen.getByText('1 project')).toBeOnTheScreen();
    expect(await screen.findByText('412 MB')).toBeOnTheScreen();
  });

  test('deletes all projects after the confirmation', async () => {
    const services = createTestServices();
    await seedProject(services);
    await openSettings(services);

    await press('Delete all projects');
    await press('Delete');

    expect(await screen.findByText('0 projects')).toBeOnTheScreen();
    expect(await services.projectStore.listProjects()).toEqual([]);
  });

  test('warns of the camera projects before deleting all', async () => {
    const services = createTestServices();
    await seedProject(services);
    await seedProject(services, { origin: 'camera' });
    await openSettings(services);

    await press('Delete all projects');

    expect(screen.getByText(/^1 project was shot in Veilcut/)).toBeOnTheScreen();
  });
});

describe('the open-source notices', () => {
  test("show a library's licence", async () => {
    await openSettings();

    await press('Open-source notices');
    await press(/^Boost/);

    expect(screen.getByText(/Boost Software License/)).toBeOnTheScreen();
  });

  test('list every dependency (run `npm run generate:notices` after adding one)', () => {
    const packageNames = Object.entries(dependencies)
      .filter(([, version]) => !version.startsWith('file:'))
      .map(([name]) => name);

    expect(libraries.map(({ name }) => name)).toEqual(expect.arrayContaining(packageNames));
  });
});
