import { useCallback, useRef, useState } from 'react';
import { setSpan } from '../../../domain/effectEdits';
import { clamp } from '../../../domain/geometry';
import { useEditorActions } from '../../../hooks/editor/useEditorActions';
import { useEditorSession } from '../../../hooks/editor/useEditorSession';
import type { Effect, TimeSpan } from '../../../types/effect';

export type SpanEdge = keyof TimeSpan;

export interface SpanDraft {
  /** The effect's span, or where its handles are during a drag. */
  span: TimeSpan;
  previewEdge(edge: SpanEdge, timeMs: number): Promise<void>;
  commitEdge(edge: SpanEdge, timeMs: number): Promise<void>;
  discardDraft(): void;
}

/** Moves one end of an effect's span while the preview follows it. */
export function useSpanDraft(effect: Effect): SpanDraft {
  const { project, player } = useEditorSession();
  const { getDisplayedMs, previewEdit, discardPreview, applyEdit } = useEditorActions();
  const [draftSpan, setDraftSpan] = useState<TimeSpan>();
  const isDragging = useRef(false);
  const durationMs = project.durationMs ?? 0;

  /** Resolves once the frame at the edge is on screen, with a span that includes that frame. */
  async function moveEdge(edge: SpanEdge, timeMs: number): Promise<TimeSpan> {
    const span =
      edge === 'startMs'
        ? { startMs: clamp(timeMs, 0, effect.endMs), endMs: effect.endMs }
        : { startMs: effect.startMs, endMs: clamp(timeMs, effect.startMs + 1, durationMs) };
    setDraftSpan(span);
    await player.seekTo(span[edge]);
    // The frame on screen begins at or before the handle, unless another seek has replaced it.
    const showsStart = edge === 'startMs' && player.store.getState().positionMs === span.startMs;
    return showsStart ? { ...span, startMs: Math.min(span.startMs, getDisplayedMs()) } : span;
  }

  const discardDraft = useCallback(() => {
    isDragging.current = false;
    setDraftSpan(undefined);
    discardPreview();
  }, [discardPreview]);

  return {
    span: draftSpan ?? effect,
    discardDraft,
    async previewEdge(edge, timeMs) {
      isDragging.current = true;
      const span = await moveEdge(edge, timeMs);
      if (isDragging.current) {
        previewEdit(effectSet => setSpan(effectSet, effect.id, span));
      }
    },
    async commitEdge(edge, timeMs) {
      const span = await moveEdge(edge, timeMs);
      applyEdit(effectSet => setSpan(effectSet, effect.id, span));
      discardDraft();
    },
  };
}
