import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { editorSizes } from '../../../config/editorTheme';
import { colors, motion, radii, sizes, spacing } from '../../../config/theme';
import { clamp } from '../../../domain/geometry';
import { useAppSelector } from '../../../hooks/useAppStore';
import { AppText } from '../../common/AppText';
import { getAdjustableProps } from '../../common/adjustableProps';
import { EffectList } from './EffectList';
import { ReviewNavigator } from './ReviewNavigator';

const COLLAPSED_INDEX = 0;
const DEFAULT_INDEX = 1;
const EXPANDED_INDEX = 2;
/** A released drag snaps to the height nearest to where it would be after this time. */
const MOMENTUM_SECONDS = 0.15;

interface EffectDrawerProps {
  /** Heights of the list under the drawer's header. */
  defaultListHeight: number;
  expandedListHeight: number;
}

/**
 * The effect list in a drawer with three heights. Collapsing it gives the canvas more room.
 * Expanding it covers the tools, and leaves the canvas and the scrubber in view.
 */
export function EffectDrawer({ defaultListHeight, expandedListHeight }: EffectDrawerProps) {
  const { t } = useTranslation('editor');
  const insets = useSafeAreaInsets();
  const effectCount = useAppSelector(state => state.editor.effectSet.effects.length);
  const selectedEffectId = useAppSelector(state => state.editor.selectedEffectId);
  const [snapIndex, setSnapIndex] = useState(DEFAULT_INDEX);
  const snapHeights = [0, defaultListHeight, expandedListHeight].map(
    listHeight => editorSizes.listHeader + listHeight + insets.bottom,
  );
  const snapHeight = snapHeights[snapIndex];
  const height = useSharedValue(snapHeight);

  useEffect(() => height.set(withSpring(snapHeight, motion.spring)), [height, snapHeight]);

  // A selection is edited in the tool panel, which the expanded drawer covers.
  useEffect(() => {
    if (selectedEffectId) {
      setSnapIndex(index => Math.min(index, DEFAULT_INDEX));
    }
  }, [selectedEffectId]);

  const drag = usePanGesture({
    testID: 'drawer',
    runOnJS: true,
    activeOffsetY: [-motion.dragThreshold, motion.dragThreshold],
    onUpdate: ({ translationY }) =>
      height.set(
        clamp(snapHeight - translationY, snapHeights[COLLAPSED_INDEX], snapHeights[EXPANDED_INDEX]),
      ),
    onDeactivate: ({ translationY, velocityY }) => {
      const projectedHeight = snapHeight - translationY - velocityY * MOMENTUM_SECONDS;
      const distances = snapHeights.map(candidate => Math.abs(candidate - projectedHeight));
      const nearestIndex = distances.indexOf(Math.min(...distances));
      setSnapIndex(nearestIndex);
      height.set(withSpring(snapHeights[nearestIndex], motion.spring));
    },
  });
  const collapsedHeight = snapHeights[COLLAPSED_INDEX];
  // Without the fade, the top of the first row would show behind the home bar.
  const listStyle = useAnimatedStyle(() => ({
    opacity: interpolate(height.get() - collapsedHeight, [0, editorSizes.row], [0, 1], 'clamp'),
  }));
  const heightStyle = useAnimatedStyle(() => ({ height: height.get() }));

  return (
    <>
      <View style={{ height: snapHeights[Math.min(snapIndex, DEFAULT_INDEX)] }} />
      <Animated.View style={[styles.drawer, heightStyle]}>
        <GestureDetector gesture={drag}>
          <View collapsable={false} style={styles.header}>
            <View
              {...getAdjustableProps(
                t('list.resize'),
                `${snapIndex + 1}/${snapHeights.length}`,
                step => setSnapIndex(clamp(snapIndex + step, COLLAPSED_INDEX, EXPANDED_INDEX)),
              )}
              style={styles.handleTarget}
            >
              <View style={styles.handle} />
            </View>
            <AppText role="heading" variant="labelStrong" isCompact>
              {t('list.title')}
              {effectCount > 0 && (
                <AppText variant="labelStrong" tone="muted" isCompact>{` ${effectCount}`}</AppText>
              )}
            </AppText>
            <ReviewNavigator />
          </View>
        </GestureDetector>
        <Animated.View style={[styles.list, listStyle]}>
          <EffectList visibleHeight={defaultListHeight} />
        </Animated.View>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  drawer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheet,
  },
  header: {
    height: editorSizes.listHeader,
    paddingTop: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  list: { flex: 1 },
  handleTarget: { ...StyleSheet.absoluteFill, paddingTop: spacing.sm, alignItems: 'center' },
  handle: {
    width: sizes.handleWidth,
    height: sizes.handleHeight,
    borderRadius: radii.pill,
    backgroundColor: colors.handle,
  },
});
