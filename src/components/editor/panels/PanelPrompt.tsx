import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../config/theme';
import { AppText } from '../../common/AppText';

interface PanelPromptProps {
  title: string;
  body: string;
  /** Buttons after the text. */
  children?: ReactNode;
}

/** Says what to do next with the current tool. */
export function PanelPrompt({ title, body, children }: PanelPromptProps) {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="bodyStrong" isCompact numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="label" tone="muted" isCompact numberOfLines={3}>
          {body}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1, gap: spacing.xxs },
});
