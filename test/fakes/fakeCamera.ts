import { useEffect, useImperativeHandle, useRef } from 'react';
import { createId } from '../../src/domain/createId';
import type {
  CameraCapture,
  CameraControls,
  CameraStatus,
  CameraViewProps,
  RecordingEndReason,
  RecordingOptions,
} from '../../src/services/interfaces';
import type { Hook } from './hook';
import type { GeneratedMediaEngine } from './generatedMediaEngine';
import type { MemoryFileSystem } from './memoryFileSystem';
import { TEST_PHOTO, TEST_VIDEO } from './testMedia';

export interface FakeCamera extends CameraCapture {
  /** Reported when the view mounts. */
  status: CameraStatus;
  /** `null` while the view is not mounted. */
  props: CameraViewProps | null;
  recordingOptions: RecordingOptions[];
  /** Ends the current recording as the system would. */
  endRecording(reason: RecordingEndReason): void;
  /** Runs before a photo is captured or a recording starts. */
  setHook(hook: Hook | undefined): void;
}

export function createFakeCamera(
  fileSystem: MemoryFileSystem,
  mediaEngine: GeneratedMediaEngine,
): FakeCamera {
  let hook: Hook | undefined;
  let resolveRecording: ((reason: RecordingEndReason) => void) | undefined;

  const controls: CameraControls = {
    async capturePhoto() {
      await hook?.();
      const path = `${fileSystem.cacheDirectory}/${createId()}.jpg`;
      await mediaEngine.addPhoto(path, TEST_PHOTO);
      return path;
    },
    async startRecording(options) {
      await hook?.();
      camera.recordingOptions.push(options);
      const hasAudio = camera.props?.recordsAudio ?? false;
      await mediaEngine.addVideo(options.outputPath, { ...TEST_VIDEO, hasAudio });
      return {
        ended: new Promise(resolve => (resolveRecording = resolve)),
        stopRecording: async () => camera.endRecording('stopped'),
      };
    },
  };

  function CameraView(props: CameraViewProps) {
    const reportStatus = useRef(props.onStatusChange).current;
    useImperativeHandle(props.ref, () => controls, []);
    useEffect(() => {
      camera.props = props;
      return () => {
        camera.props = null;
      };
    }, [props]);
    useEffect(() => reportStatus(camera.status), [reportStatus]);
    return null;
  }

  const camera: FakeCamera = {
    CameraView,
    status: { state: 'ready', hasFlash: true, canFlip: true },
    props: null,
    recordingOptions: [],
    endRecording: reason => resolveRecording?.(reason),
    setHook(nextHook) {
      hook = nextHook;
    },
  };
  return camera;
}
