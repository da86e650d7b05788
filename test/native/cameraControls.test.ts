import { createCameraControls } from '../../src/services/native/cameraControls';

const OPTIONS = { outputPath: '/private/captures/1.mov', maxDurationMs: 600_000 };

function createCamera({ isFlashOn = false } = {}) {
  const recorder = {
    isRecording: true,
    startRecording: jest.fn(async (onFinished, onError) => {
      recorder.emitFinished = reason => onFinished(OPTIONS.outputPath, reason);
      recorder.emitError = onError;
    }),
    stopRecording: jest.fn(async () => {}),
  };
  const photoOutput = { capturePhotoToFile: jest.fn(async () => ({ filePath: '/tmp/1.heic' })) };
  const videoOutput = { createRecorder: jest.fn(async () => recorder) };
  const controls = createCameraControls({ photoOutput, videoOutput, isFlashOn });
  return { controls, recorder, photoOutput, videoOutput };
}

test('captures a photo with the flash', async () => {
  const { controls, photoOutput } = createCamera({ isFlashOn: true });

  expect(await controls.capturePhoto()).toBe('/tmp/1.heic');
  expect(photoOutput.capturePhotoToFile).toHaveBeenCalledWith({ flashMode: 'on' }, {});
});

test.each([
  ['PhotoOutput is not yet connected to the CameraSession!', 'cameraFailed'],
  ['Error Domain=NSCocoaErrorDomain Code=640 "The volume is out of space."', 'diskFull'],
])('maps the photo error %j to %s', async (message, code) => {
  const { controls, photoOutput } = createCamera();
  photoOutput.capturePhotoToFile.mockRejectedValue(new Error(message));

  await expect(controls.capturePhoto()).rejects.toMatchObject({ code });
});

test('records to outputPath, with the limit in seconds', async () => {
  const { controls, videoOutput } = createCamera();

  await controls.startRecording(OPTIONS);

  expect(videoOutput.createRecorder).toHaveBeenCalledWith({
    filePath: OPTIONS.outputPath,
    maxDuration: 600,
  });
});

test.each([
  ['Active recording already in progress!', 'cameraFailed'],
  ['Error Domain=AVFoundationErrorDomain Code=-11807 "Disk Full"', 'diskFull'],
  ['VideoRecorderError: ERROR_INSUFFICIENT_STORAGE', 'diskFull'],
])('maps the start error %j to %s', async (message, code) => {
  const { controls, recorder } = createCamera();
  recorder.startRecording.mockRejectedValue(new Error(message));

  await expect(controls.startRecording(OPTIONS)).rejects.toMatchObject({ code });
});

describe('a running recording', () => {
  let recorder;
  let recording;

  beforeEach(async () => {
    const camera = createCamera();
    recorder = camera.recorder;
    recording = await camera.controls.startRecording(OPTIONS);
  });

  test('ends as stopped after stopRecording', async () => {
    await recording.stopRecording();
    recorder.emitFinished('stopped');

    expect(await recording.ended).toBe('stopped');
  });

  test('ends as limitReached at the maximum duration', async () => {
    recorder.emitFinished('max-duration-reached');

    expect(await recording.ended).toBe('limitReached');
  });

  test('ends as interrupted when it stops by itself', async () => {
    recorder.emitFinished('stopped');

    expect(await recording.ended).toBe('interrupted');
  });

  test('ends as interrupted after an error', async () => {
    recorder.emitError(new Error('Error Domain=AVFoundationErrorDomain Code=-11818'));

    expect(await recording.ended).toBe('interrupted');
  });

  test('stops the recorder once on a double tap', async () => {
    await Promise.all([recording.stopRecording(), recording.stopRecording()]);

    expect(recorder.stopRecording).toHaveBeenCalledTimes(1);
  });

  test('accepts a stop that arrives just after the recorder ended', async () => {
    recorder.isRecording = false;
    recorder.stopRecording.mockRejectedValue(new Error('Not currently recording!'));

    await expect(recording.stopRecording()).resolves.toBeUndefined();
  });

  test('can be stopped again after a failed stop', async () => {
    recorder.stopRecording.mockRejectedValueOnce(new Error('The executor is busy'));
    await expect(recording.stopRecording()).rejects.toMatchObject({ code: 'cameraFailed' });

    await recording.stopRecording();

    expect(recorder.stopRecording).toHaveBeenCalledTimes(2);
  });
});
