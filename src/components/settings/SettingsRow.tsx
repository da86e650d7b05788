import type { ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';
import { sizes, spacing } from '../../config/theme';
import { AppText, type Tone } from '../common/AppText';
import { PressableScale } from '../common/PressableScale';

interface SettingsRowProps extends Omit<PressableProps, 'style' | 'children'> {
  label: string;
  tone?: Tone;
  /** A value, an icon or a control, at the end of the row. */
  children?: ReactNode;
}

export function SettingsRow({ label, tone, children, ...pressableProps }: SettingsRowProps) {
  const content = (
    <>
      <AppText tone={tone} style={styles.label}>
        {label}
      </AppText>
      {children}
    </>
  );
  return pressableProps.onPress ? (
    <PressableScale style={styles.row} {...pressableProps}>
      {content}
    </PressableScale>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  label: { flex: 1, paddingVertical: spacing.xs },
});
