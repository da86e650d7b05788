import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, spacing } from '../../config/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface MessageViewProps {
  /** An icon in a tinted circle, or an illustration of the caller's. */
  icon: IconName | ReactElement;
  title: string;
  body: string;
  /** Buttons, stacked at full width. */
  actions?: ReactNode;
}

/** An empty, denied or failed state, centred in the space that its parent leaves. */
export function MessageView({ icon, title, body, actions }: MessageViewProps) {
  const paddingBottom = useSafeAreaInsets().bottom + sizes.header;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {typeof icon === 'string' ? (
        <View style={styles.circle}>
          <Icon name={icon} size="xxl" color={colors.accent} />
        </View>
      ) : (
        icon
      )}
      <View style={styles.text}>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText tone="muted" isCentered>
          {body}
        </AppText>
      </View>
      {actions && <View style={styles.actions}>{actions}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    padding: spacing.xxl,
    gap: spacing.xxl,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: sizes.messageIcon,
    height: sizes.messageIcon,
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { width: '100%', maxWidth: sizes.dialogMaxWidth, gap: spacing.sm },
  actions: { width: '100%', maxWidth: sizes.dialogMaxWidth, gap: spacing.md },
});
