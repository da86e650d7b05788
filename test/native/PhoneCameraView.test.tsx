import { act, render } from '@testing-library/react-native';
import { Camera, getDefaultCameraDevice } from 'react-native-vision-camera';
import { PhoneCameraView } from '../../src/services/native/PhoneCameraView';

jest.mock('@sayem314/react-native-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('react-native-vision-camera', () => {
  const { useMemo } = jest.requireActual('react');
  return {
    Camera: jest.fn(() => null),
    getDefaultCameraDevice: jest.fn(),
    usePhotoOutput: () => useMemo(() => ({ type: 'photo' }), []),
    useVideoOutput: ({ enableAudio }) =>
      useMemo(() => ({ type: 'video', enableAudio }), [enableAudio]),
  };
});

const BACK = { id: 'back', hasFlash: true, hasTorch: true };
const FRONT = { id: 'front', hasFlash: false, hasTorch: false };

const getCameraProps = () => Camera.mock.lastCall[0];

async function renderCamera(devices, overrides = {}) {
  getDefaultCameraDevice.mockImplementation(async position => devices[position]);
  const props = {
    mode: 'photo',
    position: 'back',
    isFlashOn: false,
    recordsAudio: true,
    isActive: true,
    onStatusChange: jest.fn(),
    onError: jest.fn(),
    ...overrides,
  };
  const { rerender } = render(<PhoneCameraView {...props} />);
  await act(async () => {});
  return { props, updateProps: changes => rerender(<PhoneCameraView {...props} {...changes} />) };
}

function startCamera() {
  act(() => {
    getCameraProps().onConfigured();
    getCameraProps().onStarted();
  });
}

beforeEach(() => Camera.mockClear());

test('reports ready, and nothing while the devices load', async () => {
  const { props } = await renderCamera({ back: BACK, front: FRONT });

  expect(props.onStatusChange.mock.calls).toEqual([
    [{ state: 'ready', hasFlash: true, canFlip: true }],
  ]);
});

test('reports unavailable without a camera', async () => {
  const { props } = await renderCamera({});

  expect(props.onStatusChange).toHaveBeenCalledWith({ state: 'unavailable' });
  expect(Camera).not.toHaveBeenCalled();
});

test('uses the only camera, whatever the position', async () => {
  const { props } = await renderCamera({ front: FRONT });

  expect(getCameraProps().device).toBe(FRONT);
  expect(props.onStatusChange).toHaveBeenCalledWith(expect.objectContaining({ canFlip: false }));
});

test('attaches no microphone in photo mode', async () => {
  await renderCamera({ back: BACK });

  expect(getCameraProps().outputs).toEqual([{ type: 'photo' }]);
});

test('records without sound when recordsAudio is false', async () => {
  await renderCamera({ back: BACK }, { mode: 'video', recordsAudio: false });

  expect(getCameraProps().outputs).toEqual([{ type: 'video', enableAudio: false }]);
});

test('sets the torch only once the camera runs', async () => {
  await renderCamera({ back: BACK }, { mode: 'video', isFlashOn: true });
  expect(getCameraProps().torchMode).toBeUndefined();

  startCamera();

  expect(getCameraProps().torchMode).toBe('on');
});

test('leaves the torch off for a flash photo', async () => {
  await renderCamera({ back: BACK }, { isFlashOn: true });

  startCamera();

  expect(getCameraProps().torchMode).toBe('off');
});

test('sets no torch mode while the session still has the previous camera', async () => {
  const { updateProps } = await renderCamera({ back: BACK, front: FRONT }, { position: 'front' });
  startCamera();

  updateProps({ position: 'back' });

  expect(getCameraProps().torchMode).toBeUndefined();
});

test('reports a session error as cameraFailed', async () => {
  const { props } = await renderCamera({ back: BACK });

  getCameraProps().onError(new Error('The camera is in use'));

  expect(props.onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'cameraFailed' }));
});
