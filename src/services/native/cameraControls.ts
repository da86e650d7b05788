import type { CameraPhotoOutput, CameraVideoOutput, Recorder } from 'react-native-vision-camera';
import type { CameraControls, Recording, RecordingEndReason } from '../interfaces';
import { convertNativeError } from './nativeErrors';

interface CameraOutputs {
  photoOutput: Pick<CameraPhotoOutput, 'capturePhotoToFile'>;
  videoOutput: Pick<CameraVideoOutput, 'createRecorder'>;
  isFlashOn: boolean;
}

async function startRecorder(recorder: Recorder): Promise<Recording> {
  let state: 'recording' | 'stopping' | 'ended' = 'recording';
  let resolveEnded: (reason: RecordingEndReason) => void;
  const ended = new Promise<RecordingEndReason>(resolve => (resolveEnded = resolve));

  function endRecording(reason: RecordingEndReason): void {
    state = 'ended';
    resolveEnded(reason);
  }

  await recorder.startRecording(
    (_filePath, reason) => {
      // Android also reports `stopped` when the app loses the camera.
      const stopReason = state === 'stopping' ? 'stopped' : 'interrupted';
      endRecording(reason === 'stopped' ? stopReason : 'limitReached');
    },
    // After a phone call or a full disk, the file still holds what was recorded.
    () => endRecording('interrupted'),
  );

  return {
    ended,
    async stopRecording() {
      // Android rejects a second stop, and a stop that arrives just after the recording ended.
      if (state === 'recording') {
        state = 'stopping';
        await recorder.stopRecording().catch(error => {
          if (recorder.isRecording) {
            state = 'recording';
            throwCameraError(error);
          }
        });
      }
    },
  };
}

function throwCameraError(error: unknown): never {
  throw convertNativeError(error, 'cameraFailed');
}

export function createCameraControls({
  photoOutput,
  videoOutput,
  isFlashOn,
}: CameraOutputs): CameraControls {
  return {
    capturePhoto: () =>
      photoOutput
        .capturePhotoToFile({ flashMode: isFlashOn ? 'on' : 'off' }, {})
        .then(photoFile => photoFile.filePath, throwCameraError),

    startRecording: ({ outputPath, maxDurationMs }) =>
      videoOutput
        .createRecorder({ filePath: outputPath, maxDuration: maxDurationMs / 1000 })
        .then(startRecorder)
        .catch(throwCameraError),
  };
}
