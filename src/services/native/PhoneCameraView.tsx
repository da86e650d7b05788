import { useKeepAwake } from '@sayem314/react-native-keep-awake';
import { useEffect, useEffectEvent, useImperativeHandle, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  type CameraDevice,
  getDefaultCameraDevice,
  usePhotoOutput,
  useVideoOutput,
} from 'react-native-vision-camera';
import type { CameraPosition, CameraViewProps } from '../interfaces';
import { createCameraControls } from './cameraControls';
import { convertNativeError } from './nativeErrors';

type CameraDevices = Record<CameraPosition, CameraDevice | undefined>;

/** `undefined` while loading. The library's own hook cannot tell that from having no camera. */
function useCameraDevices(onError: (error: unknown) => void): CameraDevices | undefined {
  const [devices, setDevices] = useState<CameraDevices>();
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    Promise.all([getDefaultCameraDevice('back'), getDefaultCameraDevice('front')]).then(
      ([back, front]) => setDevices({ back, front }),
      error => reportError(error),
    );
  }, []);

  return devices;
}

export function PhoneCameraView({
  ref,
  mode,
  position,
  isFlashOn,
  recordsAudio,
  isActive,
  onStatusChange,
  onError,
}: CameraViewProps) {
  // Auto-lock would end a long recording.
  useKeepAwake();

  const handleError = (error: unknown) => onError(convertNativeError(error, 'cameraFailed'));
  const devices = useCameraDevices(handleError);
  const device = devices?.[position] ?? devices?.back ?? devices?.front;
  const hasFlash = Boolean(mode === 'photo' ? device?.hasFlash : device?.hasTorch);
  const usesFlash = isFlashOn && hasFlash;

  const photoOutput = usePhotoOutput();
  const videoOutput = useVideoOutput({ enableAudio: recordsAudio });
  // Only one output is attached, so the microphone is off while taking photos.
  const output = mode === 'photo' ? photoOutput : videoOutput;
  const configuration = useMemo(() => ({ device, outputs: [output] }), [device, output]);
  const [appliedConfiguration, setAppliedConfiguration] = useState<typeof configuration>();
  const [isRunning, setIsRunning] = useState(false);

  useImperativeHandle(
    ref,
    () => createCameraControls({ photoOutput, videoOutput, isFlashOn: usesFlash }),
    [photoOutput, videoOutput, usesFlash],
  );

  const reportStatus = useEffectEvent(onStatusChange);
  useEffect(() => {
    if (devices) {
      const canFlip = Boolean(devices.back && devices.front);
      reportStatus(device ? { state: 'ready', hasFlash, canFlip } : { state: 'unavailable' });
    }
  }, [devices, device, hasFlash]);

  if (!device) {
    return null;
  }

  // Android rejects any torch mode, even `off`, on a camera that is stopped or has no torch.
  const canSetTorch =
    device.hasTorch && isActive && isRunning && appliedConfiguration === configuration;
  const torchMode = mode === 'video' && usesFlash ? 'on' : 'off';

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      resizeMode="cover"
      device={device}
      outputs={configuration.outputs}
      isActive={isActive}
      torchMode={canSetTorch ? torchMode : undefined}
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onConfigured={() => setAppliedConfiguration(configuration)}
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={handleError}
    />
  );
}
