import { act, screen, waitFor } from '@testing-library/react-native';
import { AppError } from '../../src/domain/errors';
import { createTestServices, restartServices } from '../fakes/createTestServices';
import { createLatch } from '../fakes/latch';
import { press, pressAndroidBack, renderApp } from '../support/renderApp';
import { chooseTool, LEFT_FACE, openVideo } from './editorDriver';

describe('while an analysis runs', () => {
  let services;
  let latch;
  beforeEach(async () => {
    services = await openVideo();
    latch = createLatch();
    services.faceDetector.setHook(latch.wait);
    await chooseTool('Auto Faces');
    await act(() => latch.reached);
  });

  test('the tools and Export are locked', () => {
    expect(screen.getByRole('tab', { name: 'Pen' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
  });

  test('playback works', async () => {
    await press('Play');

    expect(await screen.findByText(/^0:01\.\d$/)).toBeOnTheScreen();
  });

  test("Android's back button asks before leaving", async () => {
    await pressAndroidBack();

    expect(await screen.findByText('Stop and leave?')).toBeOnTheScreen();
  });

  test('staying in the editor keeps the job running', async () => {
    await press('Back');

    await press('Stay');

    expect(await screen.findByText('Finding faces…')).toBeOnTheScreen();
  });

  test('leaving the editor releases every decoder', async () => {
    await press('Back');

    await press('Leave');
    await screen.findByRole('button', { name: 'Import' });
    await act(async () => latch.release());

    await waitFor(() => expect(services.mediaEngine.getOpenHandleCount()).toBe(0));
  });

  test('a force-quit brings the job back as failed', async () => {
    await renderApp(restartServices(services));

    await press(/Video/);

    expect(await screen.findByText(/It was interrupted/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

test('the time remaining is extrapolated from the progress', async () => {
  const latch = createLatch();
  let reportProgress;
  const faceAnalyzer = {
    analyzeFaces(_source, { onProgress }) {
      reportProgress = onProgress;
      return latch.wait();
    },
  };
  await openVideo({}, createTestServices({ faceAnalyzer }));
  await chooseTool('Auto Faces');
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 5 * 60_000);

  await act(async () => reportProgress(0.25));
  clock.mockRestore();

  expect(screen.getByText('About 15 minutes left')).toBeOnTheScreen();
});

test('a clip with no faces points to the Pen', async () => {
  await openVideo();

  await chooseTool('Auto Faces');

  expect(await screen.findByText(/Use the Pen/)).toBeOnTheScreen();
});

test('Retry runs a failed analysis again', async () => {
  const services = await openVideo();
  services.faceDetector.setFaces([LEFT_FACE]);
  services.faceDetector.setHook(() => Promise.reject(new AppError('decoderUnavailable', 'busy')));
  await chooseTool('Auto Faces');
  await screen.findByText('Auto Faces failed');
  services.faceDetector.setHook(undefined);

  await press('Retry');

  expect(await screen.findByRole('switch', { name: 'Cover Face 1' })).toBeOnTheScreen();
});

test('a preview that cannot be decoded names the cause', async () => {
  const services = await openVideo();
  services.mediaEngine.setHook(() => Promise.reject(new AppError('decoderUnavailable', 'busy')));

  await press('Play');

  expect(await screen.findByText(/using the video decoder/)).toBeOnTheScreen();
});
