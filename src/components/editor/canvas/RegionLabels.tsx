import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { editorSizes } from '../../../config/editorTheme';
import { radii, spacing } from '../../../config/theme';
import { clamp } from '../../../domain/geometry';
import { getShapeBounds } from '../../../domain/hitTest';
import { useEffectLabel } from '../../../hooks/editor/useEffectLabel';
import { AppText } from '../../common/AppText';
import type { Outline, Scene } from './scene';
import type { SceneStore } from './useScene';

/** More labels than this would hide the picture. The selected effect is the last outline. */
const MAX_LABEL_COUNT = 3;

interface RegionLabelsProps {
  sceneStore: SceneStore;
}

/** Above the outline, or below it at the top of the canvas, and growing away from the nearer side. */
function getLabelPosition({ shape }: Outline, { frameRect, canvasSize }: Scene) {
  const bounds = getShapeBounds(shape, frameRect);
  const aboveY = bounds.viewY - editorSizes.regionLabel - spacing.sm;
  const belowY = bounds.viewY + bounds.height + spacing.sm;
  const top = clamp(aboveY >= 0 ? aboveY : belowY, 0, canvasSize.height - editorSizes.regionLabel);
  const rightGap = canvasSize.width - bounds.viewX - bounds.width;
  return bounds.viewX <= rightGap
    ? { top, left: Math.max(bounds.viewX, spacing.xs) }
    : { top, right: Math.max(rightGap, spacing.xs) };
}

export function RegionLabels({ sceneStore }: RegionLabelsProps) {
  const { t } = useTranslation('editor');
  const getLabel = useEffectLabel();
  // With no outline on screen, playback does not render this component.
  const scene = useStore(sceneStore, state => (state.scene?.outlines.length ? state.scene : null));
  if (!scene || scene.loupeFocus) {
    return null;
  }

  return scene.outlines.slice(-MAX_LABEL_COUNT).map(outline => {
    const { effect, color } = outline;
    return (
      effect && (
        <View
          key={effect.id}
          aria-hidden
          style={[styles.label, { backgroundColor: color }, getLabelPosition(outline, scene)]}
        >
          <AppText variant="captionStrong" tone="inverse" isCompact>
            {effect.enabled ? getLabel(effect) : t('canvas.visible', { label: getLabel(effect) })}
          </AppText>
        </View>
      )
    );
  });
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    height: editorSizes.regionLabel,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.badge,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
