import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { spacing } from '../../../config/theme';
import { getShapeBounds } from '../../../domain/hitTest';
import { findTrack } from '../../../domain/trackEdits';
import { usePlayerState, useViewState } from '../../../hooks/editor/useEditorSession';
import { useAppSelector } from '../../../hooks/useAppStore';
import { selectCanEdit, selectEffectSet, selectSelectedEffect } from '../../../store/selectors';
import { ReviewBanner } from './ReviewBanner';
import type { Scene } from './scene';
import { TrackActions } from './TrackActions';
import type { SceneStore } from './useScene';

/** Past the middle, so that a centred box keeps the controls at the bottom. */
const LOWER_HALF_START_RATIO = 0.55;

interface SelectionControlsProps {
  sceneStore: SceneStore;
}

function isSelectionInLowerHalf(scene: Scene | null): boolean {
  const outline = scene?.outlines.find(({ hasHandles }) => hasHandles);
  if (!scene || !outline) {
    return false;
  }
  const { viewY, height } = getShapeBounds(outline.shape, scene.frameRect);
  return viewY + height / 2 > scene.canvasSize.height * LOWER_HALF_START_RATIO;
}

/** The controls of a selected track on a paused video, at the edge away from its box. */
export function SelectionControls({ sceneStore }: SelectionControlsProps) {
  const effect = useAppSelector(selectSelectedEffect);
  const track = useAppSelector(state => effect && findTrack(selectEffectSet(state), effect.id));
  const canEdit = useAppSelector(selectCanEdit);
  const isPlaying = usePlayerState(player => player.isPlaying);
  const isCanvasInUse = useViewState(view => view.touchPoint !== null || view.isComparing);
  const isAtTop = useStore(sceneStore, ({ scene }) => isSelectionInLowerHalf(scene));
  if (!effect || !track || track.isFixed || !canEdit || isPlaying || isCanvasInUse) {
    return null;
  }

  return (
    <View style={[styles.controls, isAtTop ? styles.top : styles.bottom]}>
      <ReviewBanner effect={effect} />
      <TrackActions effect={effect} track={track} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    pointerEvents: 'box-none',
  },
  top: { top: spacing.xs },
  bottom: { bottom: 0 },
});
