import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';

interface ExportLayoutProps {
  children: ReactNode;
  /** Buttons, which stay in view while the rest scrolls. */
  actions: ReactNode;
}

export function ExportLayout({ children, actions }: ExportLayoutProps) {
  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      <View style={styles.actions}>{actions}</View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xl, gap: spacing.md },
  actions: { paddingHorizontal: spacing.xl, paddingTop: spacing.lg, gap: spacing.md },
});
