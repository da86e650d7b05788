import { useRef, useState } from 'react';
import { MAX_VIDEO_DURATION_MS } from '../config/limits';
import type { CameraControls, Recording } from '../services/interfaces';
import { toastShown } from '../store/slices/toastSlice';
import { createRecordingPath, importCapture } from '../store/thunks/importThunks';
import { showFailure } from '../store/thunks/toastThunks';
import { useAppStateListener } from './useAppStateListener';
import { useAppDispatch } from './useAppStore';

/** `busy` covers taking a photo, starting a recording and turning either into a project. */
export type CapturePhase = 'idle' | 'busy' | 'recording';

const END_TOAST_KINDS = {
  interrupted: 'recordingInterrupted',
  limitReached: 'recordingLimitReached',
} as const;

/** Takes one photo or video at a time and makes a project of it. Failures become toasts. */
export function useCapture() {
  const dispatch = useAppDispatch();
  const cameraRef = useRef<CameraControls>(null);
  const recordingRef = useRef<Recording | null>(null);
  /** Set if a stop is requested before the recorder has started. */
  const isStopRequestedRef = useRef(false);
  const [phase, setPhase] = useState<CapturePhase>('idle');
  const [projectId, setProjectId] = useState<string>();

  function reportError(error: unknown) {
    dispatch(showFailure('cameraFailed', error));
  }

  async function runCapture(capture: (camera: CameraControls) => Promise<string | undefined>) {
    if (!cameraRef.current || phase !== 'idle') {
      return;
    }
    isStopRequestedRef.current = false;
    setPhase('busy');
    try {
      setProjectId(await capture(cameraRef.current));
    } catch (error) {
      reportError(error);
    }
    recordingRef.current = null;
    setPhase('idle');
  }

  function stopRecording() {
    isStopRequestedRef.current = true;
    const recording = recordingRef.current;
    if (recording) {
      recordingRef.current = null;
      setPhase('busy');
      recording.stopRecording().catch(reportError);
    }
  }

  async function takePhoto(camera: CameraControls) {
    return dispatch(importCapture({ path: await camera.capturePhoto(), mediaType: 'photo' }));
  }

  async function recordVideo(camera: CameraControls) {
    const outputPath = await dispatch(createRecordingPath());
    if (!outputPath) {
      return undefined;
    }
    const recording = await camera.startRecording({
      outputPath,
      maxDurationMs: MAX_VIDEO_DURATION_MS,
    });
    recordingRef.current = recording;
    setPhase('recording');
    if (isStopRequestedRef.current) {
      stopRecording();
    }

    const endReason = await recording.ended;
    recordingRef.current = null;
    setPhase('busy');
    const createdId = await dispatch(importCapture({ path: outputPath, mediaType: 'video' }));
    if (createdId && endReason !== 'stopped') {
      dispatch(toastShown({ kind: END_TOAST_KINDS[endReason] }));
    }
    return createdId;
  }

  // The system takes the camera away in the background, so the file is closed first.
  useAppStateListener(status => {
    if (status === 'background') {
      stopRecording();
    }
  });

  return {
    cameraRef,
    phase,
    /** The project of the last capture. */
    projectId,
    capturePhoto: () => runCapture(takePhoto),
    startRecording: () => runCapture(recordVideo),
    stopRecording,
    reportError,
  };
}

export type Capture = ReturnType<typeof useCapture>;
