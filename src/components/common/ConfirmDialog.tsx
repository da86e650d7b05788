import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { colors, motion, radii, sizes, spacing } from '../../config/theme';
import { AppText } from './AppText';
import { ModalLayer } from './ModalLayer';
import { PillButton } from './PillButton';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  body: string;
  confirmLabel: string;
  /** "Cancel" by default. */
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm(): void;
  onCancel(): void;
  onHidden?(): void;
}

export function ConfirmDialog({ onHidden, ...props }: ConfirmDialogProps) {
  return (
    <ModalLayer isVisible={props.isVisible} onClose={props.onCancel} onHidden={onHidden}>
      <DialogPanel {...props} />
    </ModalLayer>
  );
}

function DialogPanel({
  isVisible,
  title,
  body,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const scale = useSharedValue<number>(motion.dialogStartScale);
  useEffect(() => scale.set(withSpring(1, motion.spring)), [scale]);
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <View style={styles.container}>
      <Animated.View role="alertdialog" aria-label={title} style={[styles.panel, panelStyle]}>
        <ScrollView bounces={false} contentContainerStyle={styles.text}>
          <AppText role="heading" variant="title" isCentered>
            {title}
          </AppText>
          <AppText tone="secondary" isCentered>
            {body}
          </AppText>
        </ScrollView>
        <View style={styles.buttons}>
          <PillButton
            appearance="secondary"
            label={cancelLabel ?? t('cancel')}
            onPress={onCancel}
            style={styles.button}
          />
          <PillButton
            appearance={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            // The panel stays on screen while it fades out, and must not confirm twice.
            onPress={() => isVisible && onConfirm()}
            style={styles.button}
          />
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    padding: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  panel: {
    width: '100%',
    maxWidth: sizes.dialogMaxWidth,
    maxHeight: '85%',
    padding: spacing.xl,
    gap: spacing.xl,
    borderRadius: radii.dialog,
    backgroundColor: colors.sheet,
  },
  text: { gap: spacing.sm, paddingTop: spacing.xs },
  // The buttons are equal while both labels fit, and stack when one does not.
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1, minWidth: '46%', maxWidth: '100%' },
});
