import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../config/theme';
import { useAppStateListener } from '../../hooks/useAppStateListener';
import type { Capture } from '../../hooks/useCapture';
import { useOpenSystemSettings } from '../../hooks/useOpenSystemSettings';
import { usePermission } from '../../hooks/usePermission';
import { useServices } from '../../hooks/useServices';
import type { CameraPosition, CameraStatus } from '../../services/interfaces';
import type { MediaType } from '../../types/project';
import { IconButton } from '../common/IconButton';
import { Note } from '../common/Note';
import { SegmentedControl } from '../common/SegmentedControl';
import { CameraFrame } from './CameraFrame';
import { EdgeShade } from './EdgeShade';
import { RecordingTimer } from './RecordingTimer';
import { ShutterButton } from './ShutterButton';

const MODES: MediaType[] = ['photo', 'video'];

interface ViewfinderProps {
  capture: Capture;
  /** Undefined until the camera has reported one. */
  status: Extract<CameraStatus, { state: 'ready' }> | undefined;
  onStatusChange(status: CameraStatus): void;
}

export function Viewfinder({ capture, status, onStatusChange }: ViewfinderProps) {
  const { t } = useTranslation(['camera', 'common']);
  const { CameraView } = useServices().cameraCapture;
  const openSystemSettings = useOpenSystemSettings();
  const [mode, setMode] = useState<MediaType>('photo');
  const [position, setPosition] = useState<CameraPosition>('back');
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [isInBackground, setIsInBackground] = useState(false);
  useAppStateListener(appStatus => setIsInBackground(appStatus === 'background'));

  const isVideo = mode === 'video';
  const microphonePermission = usePermission('microphone', isVideo);
  const isIdle = capture.phase === 'idle';
  const startCapture = isVideo ? capture.startRecording : capture.capturePhoto;

  return (
    <View style={styles.viewfinder}>
      <View style={StyleSheet.absoluteFill}>
        <CameraView
          ref={capture.cameraRef}
          mode={mode}
          position={position}
          isFlashOn={isFlashOn && status?.hasFlash === true}
          recordsAudio={microphonePermission === 'granted'}
          // The session stays up until a recording's file is closed.
          isActive={!isInBackground || !isIdle}
          onStatusChange={onStatusChange}
          onError={capture.reportError}
        />
      </View>
      <EdgeShade />
      <CameraFrame
        isOverPicture
        topCenter={isVideo && <RecordingTimer isRecording={capture.phase === 'recording'} />}
        topRight={
          status?.hasFlash && (
            <IconButton
              role="switch"
              aria-checked={isFlashOn}
              icon={isFlashOn ? 'flash' : 'flash-off'}
              label={t('flash')}
              appearance={isFlashOn ? 'selected' : 'overlay'}
              onPress={() => setIsFlashOn(!isFlashOn)}
            />
          )
        }
      >
        {isVideo && microphonePermission === 'denied' && (
          <View style={styles.banner}>
            <Note
              icon="microphone-off"
              tone="warning"
              text={t('microphoneDenied')}
              action={isIdle ? { label: t('settings'), onPress: openSystemSettings } : undefined}
            />
          </View>
        )}
        <View style={styles.controls}>
          {isIdle && (
            <SegmentedControl
              label={t('mode')}
              options={MODES.map(value => ({ value, label: t(`common:mediaTypes.${value}`) }))}
              value={mode}
              isOverlay
              onChange={setMode}
            />
          )}
          <View style={styles.shutterRow}>
            <View style={styles.shutterSide} />
            <ShutterButton
              mode={mode}
              phase={capture.phase}
              disabled={!status || (isVideo && microphonePermission === 'pending')}
              onPress={isIdle ? startCapture : capture.stopRecording}
            />
            <View style={styles.shutterSide}>
              {isIdle && status?.canFlip && (
                <IconButton
                  icon="camera-flip-outline"
                  label={t('flip')}
                  appearance="overlay"
                  onPress={() => setPosition(position === 'back' ? 'front' : 'back')}
                />
              )}
            </View>
          </View>
        </View>
      </CameraFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, backgroundColor: colors.canvas },
  banner: {
    minHeight: sizes.row,
    justifyContent: 'center',
    marginTop: spacing.sm,
    marginHorizontal: spacing.lg,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.group,
    backgroundColor: colors.bar,
  },
  controls: { marginTop: 'auto', alignItems: 'center', gap: spacing.md, paddingBottom: spacing.xl },
  shutterRow: { flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch' },
  shutterSide: { flex: 1, alignItems: 'center' },
});
