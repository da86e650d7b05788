import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../App';
import { AppError } from '../../src/domain/errors';
import { createTestServices, restartServices } from '../fakes/createTestServices';
import { createLatch } from '../fakes/latch';
import { importQueuedMedia, press, renderApp, requestModalClose } from '../support/renderApp';
import { seedProject } from '../support/seedProjects';

const VIDEO_CARD = /^Video, 0:02, Today/;

async function renderWithProject(options?: Parameters<typeof seedProject>[1]) {
  const services = createTestServices();
  await seedProject(services, options);
  return renderApp(services);
}

function longPressCard() {
  fireEvent(screen.getByRole('button', { name: VIDEO_CARD }), 'longPress');
}

test('acceptance check 1: a fresh install shows Import and Camera, and no sign-in', async () => {
  await renderApp();

  expect(screen.getByText('No projects yet')).toBeOnTheScreen();
  expect(screen.getByText('Offline, nothing uploaded')).toBeOnTheScreen();
  expect(screen.getAllByRole('button').map(button => button.props.accessibilityLabel)).toEqual([
    'Settings',
    'Import',
    'Camera',
  ]);
});

describe('the project list', () => {
  test('does not show the empty state while it loads', async () => {
    const services = createTestServices();
    const latch = createLatch();
    services.fileSystem.setHook(latch.wait);
    render(<App services={services} />);

    expect(await screen.findByRole('progressbar', { name: 'Loading projects' })).toBeOnTheScreen();
    expect(screen.queryByText('No projects yet')).not.toBeOnTheScreen();
  });

  test('loads on Retry after a failure', async () => {
    const services = createTestServices();
    await seedProject(services);
    services.fileSystem.setHook(() => Promise.reject(new Error('I/O error')));
    await renderApp(restartServices(services));
    expect(screen.getByText("Your projects didn't load")).toBeOnTheScreen();

    services.fileSystem.setHook(undefined);
    await press('Retry');

    expect(await screen.findByRole('button', { name: VIDEO_CARD })).toBeOnTheScreen();
  });

  test('names the media type of a photo', async () => {
    await renderWithProject({ mediaType: 'photo' });

    expect(screen.getByRole('button', { name: /^Photo, Today/ })).toBeOnTheScreen();
  });

  test('opens a card in the Editor', async () => {
    await renderWithProject();

    await press(VIDEO_CARD);

    expect(await screen.findByRole('button', { name: 'Export' })).toBeOnTheScreen();
  });

  test('marks a project whose file is damaged', async () => {
    const services = createTestServices();
    await seedProject(services);
    const [summary] = await services.projectStore.listProjects();
    services.projectStore.listProjects = async () => [{ ...summary, isReadable: false }];
    await renderApp(services);

    expect(screen.getByRole('button', { name: /^Can't be opened/ })).toBeOnTheScreen();
  });

  test('mounts only the first cards of 500', async () => {
    const services = createTestServices();
    await seedProject(services);
    const [summary] = await services.projectStore.listProjects();
    services.projectStore.listProjects = async () =>
      Array.from({ length: 500 }, (_, index) => ({
        ...summary,
        id: String(index),
        thumbnailUri: '/thumbnail.jpg',
      }));
    await renderApp(services);

    expect(screen.getAllByRole('button', { name: VIDEO_CARD }).length).toBeLessThan(40);
  });
});

describe('deleting a project', () => {
  test('removes it after the confirmation', async () => {
    const { projectStore } = await renderWithProject();

    longPressCard();
    await press('Delete');

    expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
    expect(await projectStore.listProjects()).toEqual([]);
  });

  test("keeps it after Android's back button", async () => {
    const { projectStore } = await renderWithProject();

    longPressCard();
    await requestModalClose();

    await waitFor(() => expect(screen.queryByText('Delete this project?')).not.toBeOnTheScreen());
    expect(await projectStore.listProjects()).toHaveLength(1);
  });

  test('says that a camera project is the only copy', async () => {
    await renderWithProject({ origin: 'camera' });

    longPressCard();

    expect(await screen.findByText(/this is the only copy/)).toBeOnTheScreen();
  });

  test('is offered to screen readers as an action', async () => {
    await renderWithProject();

    fireEvent(screen.getByRole('button', { name: VIDEO_CARD }), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });

    expect(await screen.findByText('Delete this project?')).toBeOnTheScreen();
  });
});

describe('importing', () => {
  test('adds a card', async () => {
    const { mediaPicker } = await renderApp();
    mediaPicker.queueVideo();

    await importQueuedMedia();
    await press('Back');

    expect(await screen.findByRole('button', { name: VIDEO_CARD })).toBeOnTheScreen();
  });

  test('shows progress until the picker returns', async () => {
    const { mediaPicker } = await renderApp();
    const latch = createLatch();
    mediaPicker.setHook(latch.wait);

    await press('Import');
    expect(screen.getByText('Importing…')).toBeOnTheScreen();
    await act(async () => latch.release());

    await waitFor(() => expect(screen.queryByText('Importing…')).not.toBeOnTheScreen());
  });

  test('explains a corrupt file and creates no project', async () => {
    const { mediaPicker } = await renderApp();
    mediaPicker.queueCorruptFile();

    await press('Import');

    expect(await screen.findByText("This file can't be opened")).toBeOnTheScreen();
    expect(screen.getByText('No projects yet')).toBeOnTheScreen();
  });

  test('explains a video over 10 minutes', async () => {
    const { mediaPicker } = await renderApp();
    mediaPicker.queueVideo({ durationMs: 11 * 60 * 1000 });

    await press('Import');

    expect(await screen.findByText(/up to 10 minutes/)).toBeOnTheScreen();
  });

  test('offers Open Settings when photo access is denied', async () => {
    const { mediaPicker, permissions } = await renderApp();
    mediaPicker.setHook(() => Promise.reject(new AppError('photoAccessDenied', 'Denied')));

    await press('Import');
    await press('Open Settings');

    expect(permissions.settingsOpenCount).toBe(1);
  });
});
