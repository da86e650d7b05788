import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { editorSizes } from '../../../config/editorTheme';
import { colors, spacing } from '../../../config/theme';
import { useEditorSession } from '../../../hooks/editor/useEditorSession';
import { useEffectLabel } from '../../../hooks/editor/useEffectLabel';
import { useTimeDrag } from '../../../hooks/editor/useTimeDrag';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Effect } from '../../../types/effect';
import { getAdjustableProps } from '../../common/adjustableProps';
import { toPercent } from '../timeline/spanStyle';
import { SpanBar } from './SpanBar';
import type { SpanDraft, SpanEdge } from './useSpanDraft';

const ACCESSIBILITY_STEP_MS = 500;
/** A handle at either end of the clip overhangs the bar. */
const HANDLE_HIT_SLOP = { left: spacing.md, right: spacing.md };
const EDGE_LABEL_KEYS = { startMs: 'list.start', endMs: 'list.end' } as const;

interface SpanEditorProps {
  effect: Effect;
  draft: SpanDraft;
}

/** The selected row's bar. A drag anywhere on it moves the nearer handle. */
export function SpanEditor({
  effect,
  draft: { span, previewEdge, commitEdge, discardDraft },
}: SpanEditorProps) {
  const { t } = useTranslation('editor');
  const { formatPreciseDuration } = useFormatters();
  const durationMs = useEditorSession().project.durationMs ?? 0;
  const label = useEffectLabel()(effect);
  const draggedEdge = useRef<SpanEdge>('startMs');

  const { gesture, handleLayout } = useTimeDrag({
    testID: 'span',
    isInList: true,
    onStart: touchedMs => {
      draggedEdge.current = touchedMs < (span.startMs + span.endMs) / 2 ? 'startMs' : 'endMs';
      return span[draggedEdge.current];
    },
    onChange: timeMs => void previewEdge(draggedEdge.current, timeMs),
    onEnd: timeMs => void commitEdge(draggedEdge.current, timeMs),
    onCancel: discardDraft,
  });
  // A gesture whose view goes away never reports its end.
  useEffect(() => discardDraft, [discardDraft]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        testID="span-editor"
        collapsable={false}
        hitSlop={HANDLE_HIT_SLOP}
        onLayout={handleLayout}
        style={styles.editor}
      >
        <SpanBar effect={{ ...effect, startMs: span.startMs, endMs: span.endMs }} isSelected />
        {(['startMs', 'endMs'] as const).map(edge => (
          <View
            key={edge}
            {...getAdjustableProps(
              t(EDGE_LABEL_KEYS[edge], { label }),
              formatPreciseDuration(span[edge]),
              step => void commitEdge(edge, span[edge] + step * ACCESSIBILITY_STEP_MS),
            )}
            style={[styles.handle, { left: toPercent(span[edge], durationMs) }]}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center' },
  handle: {
    position: 'absolute',
    width: editorSizes.spanHandle,
    height: editorSizes.spanHandleHeight,
    marginLeft: -editorSizes.spanHandle / 2,
    borderRadius: spacing.xs,
    backgroundColor: colors.text,
  },
});
