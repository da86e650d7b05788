import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { borderWidths, colors, radii, spacing } from '../../config/theme';
import { AppText } from '../common/AppText';

interface SettingsSectionProps {
  title: string;
  footer?: string;
  /** Rows, which get separators between them. */
  children: ReactNode;
}

export function SettingsSection({ title, footer, children }: SettingsSectionProps) {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="labelStrong" tone="muted" style={styles.caption}>
        {title}
      </AppText>
      <View style={styles.group}>
        {Children.map(children, (row, index) => (
          <View style={index > 0 && styles.separated}>{row}</View>
        ))}
      </View>
      {footer && (
        <AppText variant="label" tone="muted" style={styles.caption}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  caption: { paddingHorizontal: spacing.lg },
  group: { borderRadius: radii.group, backgroundColor: colors.sheet, overflow: 'hidden' },
  separated: { borderTopWidth: borderWidths.thin, borderTopColor: colors.separator },
});
