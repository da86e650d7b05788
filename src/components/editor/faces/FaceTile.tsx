import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { borderWidths, colors, radii, spacing } from '../../../config/theme';
import { useEditorSession } from '../../../hooks/editor/useEditorSession';
import { useEffectLabel } from '../../../hooks/editor/useEffectLabel';
import { useSpanLabel } from '../../../hooks/editor/useSpanLabel';
import type { Effect } from '../../../types/effect';
import { AppText } from '../../common/AppText';
import { PressableScale } from '../../common/PressableScale';
import { FacePortrait } from './FacePortrait';
import { VisibilityBadge } from './VisibilityBadge';

export const FACE_COLUMN_COUNT = 3;

interface FaceTileProps {
  effect: Effect;
  isChosen: boolean;
  onToggle(effectId: string): void;
}

export const FaceTile = memo(function FaceTile({ effect, isChosen, onToggle }: FaceTileProps) {
  const { project } = useEditorSession();
  const label = useEffectLabel()(effect);
  const spanLabel = useSpanLabel()(effect);
  const isVideo = project.mediaType === 'video';

  return (
    <PressableScale
      role="checkbox"
      aria-label={isVideo ? `${label}, ${spanLabel}` : label}
      aria-checked={isChosen}
      onPress={() => onToggle(effect.id)}
      style={styles.tile}
    >
      <View style={[styles.frame, isChosen && styles.chosenFrame]}>
        <FacePortrait effect={effect} borderRadius={radii.card} />
        <VisibilityBadge isFaceVisible={isChosen} inset={spacing.sm} />
      </View>
      <AppText variant="labelStrong" isCentered isCompact numberOfLines={1}>
        {label}
      </AppText>
      {isVideo && (
        <AppText variant="caption" tone="muted" isCentered isCompact isNumeric numberOfLines={1}>
          {spanLabel}
        </AppText>
      )}
    </PressableScale>
  );
});

const styles = StyleSheet.create({
  tile: { width: `${100 / FACE_COLUMN_COUNT}%`, padding: spacing.xs, paddingBottom: spacing.sm },
  frame: {
    aspectRatio: 1,
    marginBottom: spacing.xxs,
    padding: spacing.xxs,
    borderRadius: radii.group,
    borderWidth: borderWidths.regular,
    borderColor: colors.transparent,
  },
  chosenFrame: { borderColor: colors.text },
});
