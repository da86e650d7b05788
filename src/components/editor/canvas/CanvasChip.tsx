import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../../config/theme';
import { AppText } from '../../common/AppText';
import { Icon, type IconName } from '../../common/Icon';
import { PressableScale } from '../../common/PressableScale';

interface CanvasChipProps {
  icon: IconName;
  label: string;
  /** Shows the icon alone. Screen readers still get `label`. */
  isIconOnly?: boolean;
  onPress(): void;
}

/** A small button that floats on the picture. */
export function CanvasChip({ icon, label, isIconOnly, onPress }: CanvasChipProps) {
  return (
    <PressableScale aria-label={label} onPress={() => onPress()} style={styles.target}>
      <View style={styles.chip}>
        <Icon name={icon} size="sm" />
        {!isIconOnly && (
          <AppText variant="labelStrong" isCompact numberOfLines={1} style={styles.label}>
            {label}
          </AppText>
        )}
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: {
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    justifyContent: 'center',
  },
  chip: {
    height: sizes.buttonSmall - spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
