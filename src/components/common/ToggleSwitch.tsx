import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors, durations, radii, sizes, spacing } from '../../config/theme';
import { PressableScale } from './PressableScale';

const CHECKED_THUMB_OFFSET = sizes.switchWidth - sizes.switchHeight;

interface ToggleSwitchProps {
  /** Read by screen readers. */
  label: string;
  value: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
}

export function ToggleSwitch({ label, value, disabled, onChange }: ToggleSwitchProps) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? CHECKED_THUMB_OFFSET : 0, { duration: durations.fade }) },
    ],
  }));
  return (
    <PressableScale
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.checkedTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: { height: sizes.touchTarget, justifyContent: 'center' },
  track: {
    width: sizes.switchWidth,
    height: sizes.switchHeight,
    padding: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.fillStrong,
  },
  checkedTrack: { backgroundColor: colors.accent },
  thumb: {
    width: sizes.switchHeight - 2 * spacing.xxs,
    height: sizes.switchHeight - 2 * spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
});
