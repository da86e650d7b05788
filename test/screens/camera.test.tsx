import { act, screen } from '@testing-library/react-native';
import { MAX_VIDEO_DURATION_MS } from '../../src/config/limits';
import { AppError } from '../../src/domain/errors';
import { createTestServices, type TestServices } from '../fakes/createTestServices';
import { createLatch } from '../fakes/latch';
import { changeAppState, press, renderApp } from '../support/renderApp';

async function openCamera(prepare?: (services: TestServices) => void) {
  const services = createTestServices();
  prepare?.(services);
  await renderApp(services);
  await press('Camera');
  return services;
}

async function startRecording(prepare?: (services: TestServices) => void) {
  const services = await openCamera(prepare);
  await press('Video', 'radio');
  await press('Start recording');
  return services;
}

/** Waits for the Editor, and returns the one project. */
async function findCapturedProject({ projectStore }: TestServices) {
  await screen.findByRole('button', { name: 'Export', disabled: false });
  const summaries = await projectStore.listProjects();
  expect(summaries).toHaveLength(1);
  return (await projectStore.loadProject(summaries[0].id)).project;
}

test('acceptance check 10: a denied camera shows an explanation and a Settings button', async () => {
  const services = await openCamera(({ permissions }) => (permissions.granted.camera = false));

  expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
  await press('Open Settings');

  expect(services.permissions.settingsOpenCount).toBe(1);
  expect(services.cameraCapture.props).toBeNull();
});

test('starts when the user returns from Settings with access granted', async () => {
  const services = await openCamera(({ permissions }) => (permissions.granted.camera = false));
  await screen.findByText('Camera access is off');

  services.permissions.granted.camera = true;
  await changeAppState('active');

  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeEnabled();
});

test('says so when the device has no camera', async () => {
  await openCamera(({ cameraCapture }) => (cameraCapture.status = { state: 'unavailable' }));

  expect(await screen.findByText('No camera found')).toBeOnTheScreen();
});

test('passes the flash and the position to the camera', async () => {
  const { cameraCapture } = await openCamera();

  await press('Flash', 'switch');
  await press('Switch camera');

  expect(cameraCapture.props).toMatchObject({ isFlashOn: true, position: 'front' });
});

describe('a photo', () => {
  test('opens in the Editor and stays out of the photo library', async () => {
    const services = await openCamera();

    await press('Take photo');

    expect(await findCapturedProject(services)).toMatchObject({
      mediaType: 'photo',
      origin: 'camera',
    });
    expect(services.photoLibrary.savedFiles).toEqual([]);
  });

  test('does not prompt for the microphone', async () => {
    const { permissions } = await openCamera();
    await screen.findByRole('button', { name: 'Take photo' });

    expect(permissions.requestedNames).toEqual(['camera']);
  });

  test('can be taken again after a failure', async () => {
    const { cameraCapture } = await openCamera();
    cameraCapture.setHook(() => Promise.reject(new AppError('cameraFailed', 'Capture failed')));

    await press('Take photo');

    expect(await screen.findByText(/The camera stopped working/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });
});

describe('a recording', () => {
  test('opens in the Editor with its sound', async () => {
    const services = await startRecording();

    await press('Stop recording');

    expect(await findCapturedProject(services)).toMatchObject({
      mediaType: 'video',
      hasAudio: true,
    });
  });

  test('has no sound, and a banner says so, when the microphone is denied', async () => {
    const services = await startRecording(({ permissions }) => {
      permissions.granted.microphone = false;
    });
    expect(screen.getByText(/The microphone is off/)).toBeOnTheScreen();

    await press('Stop recording');

    expect(await findCapturedProject(services)).toMatchObject({ hasAudio: false });
  });

  test('shows a running timer', async () => {
    await startRecording();

    expect(await screen.findByRole('timer', { name: /0:0[1-9]/ })).toBeOnTheScreen();
  });

  test('hides the controls that would end it', async () => {
    await startRecording();

    expect(screen.queryByRole('button', { name: 'Switch camera' })).not.toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Photo' })).not.toBeOnTheScreen();
  });

  test('stops at 10 minutes and says why', async () => {
    const { cameraCapture } = await startRecording();

    await act(async () => cameraCapture.endRecording('limitReached'));

    expect(cameraCapture.recordingOptions[0].maxDurationMs).toBe(MAX_VIDEO_DURATION_MS);
    expect(await screen.findByText('Videos can be up to 10 minutes long.')).toBeOnTheScreen();
  });

  test('is kept when the system interrupts it', async () => {
    const services = await startRecording();

    await act(async () => services.cameraCapture.endRecording('interrupted'));

    expect(await findCapturedProject(services)).toMatchObject({ mediaType: 'video' });
    expect(screen.getByText('Recording interrupted')).toBeOnTheScreen();
  });

  test('is kept when the user closes the screen', async () => {
    const services = await startRecording();

    await press('Close');

    expect(await findCapturedProject(services)).toMatchObject({ mediaType: 'video' });
  });

  test('is kept when the app goes to the background', async () => {
    const services = await startRecording();

    await changeAppState('background');

    expect(await findCapturedProject(services)).toMatchObject({ mediaType: 'video' });
  });

  test('stops when the user closed the screen before the recorder had started', async () => {
    const latch = createLatch();
    const services = await startRecording(({ cameraCapture }) => cameraCapture.setHook(latch.wait));

    await press('Close');
    await act(async () => latch.release());

    expect(await findCapturedProject(services)).toMatchObject({ mediaType: 'video' });
  });
});
