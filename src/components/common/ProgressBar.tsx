import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../config/theme';
import { GradientFill } from './GradientFill';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** 0 to 1. */
  progress: number;
}

export function ProgressBar({ label, progress }: ProgressBarProps) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(progress * 100)}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${progress * 100}%` }]}>
        <GradientFill />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.pill, backgroundColor: colors.fillStrong },
  bar: { height: sizes.progressBar, borderRadius: radii.pill, overflow: 'hidden' },
});
