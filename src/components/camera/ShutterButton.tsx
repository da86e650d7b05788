import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { borderWidths, colors, radii, sizes, spacing } from '../../config/theme';
import type { CapturePhase } from '../../hooks/useCapture';
import type { MediaType } from '../../types/project';
import { PressableScale } from '../common/PressableScale';

const LABEL_KEYS = {
  photo: 'takePhoto',
  video: 'startRecording',
  recording: 'stopRecording',
} as const;

interface ShutterButtonProps {
  mode: MediaType;
  phase: CapturePhase;
  disabled: boolean;
  onPress(): void;
}

export function ShutterButton({ mode, phase, disabled, onPress }: ShutterButtonProps) {
  const { t } = useTranslation('camera');
  const appearance = phase === 'recording' ? 'recording' : mode;
  const isBusy = phase === 'busy';
  return (
    <PressableScale
      aria-label={t(LABEL_KEYS[appearance])}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={styles.ring}
    >
      {isBusy ? <ActivityIndicator color={colors.text} /> : <View style={styles[appearance]} />}
    </PressableScale>
  );
}

const DISC_SIDE = sizes.shutter - 2 * (borderWidths.thick + spacing.xs);
const disc = { width: DISC_SIDE, height: DISC_SIDE, borderRadius: radii.pill };

const styles = StyleSheet.create({
  ring: {
    width: sizes.shutter,
    height: sizes.shutter,
    borderRadius: radii.pill,
    borderWidth: borderWidths.thick,
    borderColor: colors.text,
    alignItems: 'center',
    justifyContent: 'center',
  },
  photo: { ...disc, backgroundColor: colors.text },
  video: { ...disc, backgroundColor: colors.recording },
  recording: {
    width: DISC_SIDE / 2,
    height: DISC_SIDE / 2,
    borderRadius: radii.badge,
    backgroundColor: colors.recording,
  },
});
