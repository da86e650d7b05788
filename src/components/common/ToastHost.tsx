import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, durations, radii, shadows, sizes, spacing } from '../../config/theme';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useToastContent } from '../../hooks/useToastContent';
import { useIsTopToastHost } from '../../hooks/useToastHostStack';
import { selectToast } from '../../store/selectors';
import { toastDismissed, type Toast } from '../../store/slices/toastSlice';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { TextButton } from './TextButton';

interface ToastHostProps {
  edge: 'top' | 'bottom';
  /** Points between the safe area and the toast, to keep it clear of a screen's controls. */
  offset?: number;
}

export function ToastHost({ edge, offset = 0 }: ToastHostProps) {
  const insets = useSafeAreaInsets();
  const toast = useAppSelector(selectToast);
  const isTopHost = useIsTopToastHost();
  if (!toast || !isTopHost) {
    return null;
  }
  return (
    <View style={[styles.host, { [edge]: insets[edge] + spacing.md + offset }]}>
      <ToastCard key={toast.id} toast={toast} />
    </View>
  );
}

interface ToastCardProps {
  toast: Toast;
}

function ToastCard({ toast }: ToastCardProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { title, body, isFailure, action } = useToastContent(toast);
  const durationMs = action ? durations.toastWithAction : durations.toast;

  useEffect(() => AccessibilityInfo.announceForAccessibility(`${title}. ${body}`), [title, body]);

  useEffect(() => {
    // Nothing else on screen says that edits are unsaved, so that toast has no timeout.
    if (toast.kind === 'saveFailed') {
      return undefined;
    }
    const timeout = setTimeout(() => dispatch(toastDismissed(toast.id)), durationMs);
    return () => clearTimeout(timeout);
  }, [dispatch, durationMs, toast]);

  const opacity = useSharedValue(0);
  useEffect(() => opacity.set(withTiming(1, { duration: durations.fade })), [opacity]);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View style={[styles.card, fadeStyle]}>
      <PressableScale
        role="alert"
        accessibilityHint={t('close')}
        onPress={() => dispatch(toastDismissed(toast.id))}
        style={styles.message}
      >
        <Icon
          name={isFailure ? 'alert-circle' : 'information'}
          size="lg"
          color={isFailure ? colors.danger : colors.warning}
        />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="label" tone="secondary">
            {body}
          </AppText>
        </View>
      </PressableScale>
      {action && <TextButton {...action} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    flexDirection: 'row',
    // An action with a long label moves below the message.
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingRight: spacing.sm,
    borderRadius: radii.group,
    backgroundColor: colors.raised,
    boxShadow: shadows.floating,
  },
  message: {
    flexGrow: 1,
    flexBasis: '65%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
