import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../config/theme';
import { getMarginRatio } from '../../../domain/effectRules';
import { clamp, removeMargin } from '../../../domain/geometry';
import { getBoxAt } from '../../../domain/keyframes';
import { canSplitAt, splitTrack } from '../../../domain/trackEdits';
import { useEditorActions } from '../../../hooks/editor/useEditorActions';
import { usePlayerState } from '../../../hooks/editor/useEditorSession';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { startJob } from '../../../store/thunks/jobThunks';
import type { Effect, Track, TrackingDirection } from '../../../types/effect';
import { CanvasChip } from './CanvasChip';

interface TrackActionsProps {
  effect: Effect;
  track: Track;
}

/** Continues or splits the selected track at the displayed frame. */
export function TrackActions({ effect, track }: TrackActionsProps) {
  const { t } = useTranslation('editor');
  const dispatch = useAppDispatch();
  const { getDisplayedMs, applyEdit } = useEditorActions();
  const canSplit = usePlayerState(({ frame }) => canSplitAt(effect, frame?.timestampMs ?? 0));

  function startTracking(direction: TrackingDirection) {
    const timestampMs = getDisplayedMs();
    const mask = getBoxAt(track.keyframes, clamp(timestampMs, effect.startMs, effect.endMs));
    const box = removeMargin(mask, getMarginRatio(effect.kind));
    void dispatch(startJob({ type: 'target', effectId: effect.id, box, timestampMs, direction }));
  }

  return (
    <View style={styles.row}>
      <CanvasChip
        icon="chevron-double-left"
        label={t('select.trackBackward')}
        onPress={() => startTracking('backward')}
      />
      {canSplit && (
        <CanvasChip
          icon="content-cut"
          label={t('select.split')}
          isIconOnly
          onPress={() => applyEdit(effectSet => splitTrack(effectSet, effect.id, getDisplayedMs()))}
        />
      )}
      <CanvasChip
        icon="chevron-double-right"
        label={t('select.trackForward')}
        onPress={() => startTracking('forward')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
});
