import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, maxFontScales, typography } from '../../config/theme';

export const TONE_COLORS = {
  primary: colors.text,
  secondary: colors.textSecondary,
  muted: colors.textMuted,
  inverse: colors.textInverse,
  accent: colors.accent,
  success: colors.success,
  warning: colors.warning,
  danger: colors.danger,
} as const;

export type Tone = keyof typeof TONE_COLORS;

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
  isCentered?: boolean;
  /** Digits of equal width, for a value that changes in place. */
  isNumeric?: boolean;
  /** Lowers the limit on the system's text scale, for text in a control that cannot wrap. */
  isCompact?: boolean;
}

export function AppText({
  variant = 'body',
  tone = 'primary',
  isCentered,
  isNumeric,
  isCompact,
  style,
  ...textProps
}: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={isCompact ? maxFontScales.compact : maxFontScales.regular}
      style={[
        typography[variant],
        { color: TONE_COLORS[tone] },
        isCentered && styles.centered,
        isNumeric && styles.numeric,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  numeric: { fontVariant: ['tabular-nums'] },
});
