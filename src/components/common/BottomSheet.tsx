import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, durations, motion, radii, sizes, spacing } from '../../config/theme';
import { AppText } from './AppText';
import { ModalLayer } from './ModalLayer';

interface BottomSheetProps {
  isVisible: boolean;
  title?: string;
  /** Laid out edge to edge. Content that can overflow must be a ScrollView or a FlatList. */
  children: ReactNode;
  onClose(): void;
  onHidden?(): void;
}

export function BottomSheet({ onHidden, ...props }: BottomSheetProps) {
  return (
    <ModalLayer isVisible={props.isVisible} onClose={props.onClose} onHidden={onHidden}>
      <SheetPanel {...props} />
    </ModalLayer>
  );
}

function SheetPanel({ isVisible, title, children, onClose }: BottomSheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const hiddenOffset = useWindowDimensions().height / 2;
  const offsetY = useSharedValue(hiddenOffset);

  useEffect(() => {
    offsetY.set(
      isVisible
        ? withSpring(0, motion.spring)
        : withTiming(hiddenOffset, { duration: durations.fade }),
    );
  }, [isVisible, hiddenOffset, offsetY]);

  const drag = usePanGesture({
    runOnJS: true,
    activeOffsetY: motion.dragThreshold,
    onUpdate: event => offsetY.set(event.translationY),
    onDeactivate: ({ translationY, velocityY }) => {
      // The parent can refuse to close, so the panel returns unless `isVisible` changes.
      offsetY.set(withSpring(0, motion.spring));
      if (translationY > motion.dismissDistance || velocityY > motion.dismissVelocity) {
        onClose();
      }
    },
  });
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(0, offsetY.get()) }],
  }));

  return (
    <View style={[styles.container, { paddingTop: insets.top + spacing.xxl }]}>
      <Animated.View
        style={[styles.panel, { paddingBottom: insets.bottom + spacing.lg }, panelStyle]}
      >
        <GestureDetector gesture={drag}>
          <View style={styles.header}>
            <View
              accessible
              role="button"
              aria-label={t('close')}
              accessibilityActions={[{ name: 'activate' }]}
              onAccessibilityAction={() => onClose()}
              style={styles.handleTarget}
            >
              <View style={styles.handle} />
            </View>
            {title && (
              <AppText role="heading" variant="title" isCentered>
                {title}
              </AppText>
            )}
          </View>
        </GestureDetector>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheet,
  },
  header: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  handleTarget: { alignItems: 'center', paddingVertical: spacing.md },
  handle: {
    width: sizes.handleWidth,
    height: sizes.handleHeight,
    borderRadius: radii.pill,
    backgroundColor: colors.handle,
  },
});
