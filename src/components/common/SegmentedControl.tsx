import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../config/theme';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

interface SegmentedControlProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  /** Darkens the track, for use on a picture. */
  isOverlay?: boolean;
  disabled?: boolean;
  onChange(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  isOverlay,
  disabled,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <View style={[styles.track, isOverlay && styles.overlayTrack]} />
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => !isSelected && onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="labelStrong"
                tone={isSelected ? 'inverse' : 'secondary'}
                numberOfLines={1}
                isCentered
                isCompact
              >
                {option.label}
              </AppText>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexShrink: 1, paddingHorizontal: spacing.xxs },
  // The track is shorter than the touch targets.
  track: {
    ...StyleSheet.absoluteFill,
    top: spacing.xs,
    bottom: spacing.xs,
    borderRadius: radii.dialog,
    backgroundColor: colors.fill,
  },
  overlayTrack: { backgroundColor: colors.overlay },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  segment: {
    minHeight: sizes.buttonSmall - spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  selectedSegment: { backgroundColor: colors.text },
});
