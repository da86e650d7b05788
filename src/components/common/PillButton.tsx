import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, sizes, spacing } from '../../config/theme';
import { AppText, TONE_COLORS } from './AppText';
import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

const APPEARANCES = {
  primary: { backgroundColor: colors.transparent, tone: 'inverse' },
  secondary: { backgroundColor: colors.fill, tone: 'primary' },
  destructive: { backgroundColor: colors.destructive, tone: 'primary' },
  plain: { backgroundColor: colors.transparent, tone: 'primary' },
} as const;

export interface ButtonProps {
  label: string;
  icon?: IconName;
  size?: 'large' | 'small';
  disabled?: boolean;
  /** Limits the label's text scale, where the label has no room to wrap. */
  isCompact?: boolean;
  /** Layout within the parent, such as `flex` or `alignSelf`. */
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

interface PillButtonProps extends ButtonProps {
  appearance: keyof typeof APPEARANCES;
}

export function PillButton({
  appearance,
  label,
  icon,
  size = 'large',
  disabled,
  isCompact,
  style,
  onPress,
}: PillButtonProps) {
  const { backgroundColor, tone } = APPEARANCES[appearance];
  const isSmall = size === 'small';
  return (
    <PressableScale
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.target, style]}
    >
      <View style={[styles.pill, styles[size], { backgroundColor }]}>
        {appearance === 'primary' && <GradientFill />}
        <View style={styles.content}>
          {icon && <Icon name={icon} size={isSmall ? 'sm' : 'md'} color={TONE_COLORS[tone]} />}
          <AppText
            variant={isSmall ? 'bodyStrong' : 'button'}
            tone={tone}
            isCentered
            isCompact={isSmall || isCompact}
            style={styles.label}
          >
            {label}
          </AppText>
        </View>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: { borderRadius: radii.pill, overflow: 'hidden', justifyContent: 'center' },
  large: { minHeight: sizes.buttonLarge, paddingHorizontal: spacing.xl },
  small: { minHeight: sizes.buttonSmall, paddingHorizontal: spacing.lg },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  label: { flexShrink: 1 },
});
