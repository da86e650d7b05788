import { useState } from 'react';
import { setSpan } from '../../../domain/effectEdits';
import { clamp } from '../../../domain/geometry';
import { useEditorActions } from '../../../hooks/editor/useEditorActions';
import { useEditorSession } from '../../../hooks/editor/useEditorSession';
import type { Effect } from '../../../types/effect';

export type SpanEdge = 'startMs' | 'endMs';
type Span = Pick<Effect, SpanEdge>;

export interface SpanDraft {
  /** The effect's span, or where its handles are during a drag. */
  span: Span;
  previewEdge(edge: SpanEdge, timeMs: number): Promise<void>;
  commitEdge(edge: SpanEdge, timeMs: number): Promise<void>;
}

/** Moves one end of an effect's span while the preview follows it. */
export function useSpanDraft(effect: Effect): SpanDraft {
  const { project, player } = useEditorSession();
  const { getDisplayedMs, previewEdit, applyEdit } = useEditorActions();
  const [draftSpan, setDraftSpan] = useState<Span>();
  const durationMs = project.durationMs ?? 0;

  /** Resolves with a span that includes the frame on screen, which starts at or before `timeMs`. */
  async function moveEdge(edge: SpanEdge, timeMs: number): Promise<Span> {
    const span =
      edge === 'startMs'
        ? { startMs: clamp(timeMs, 0, effect.endMs), endMs: effect.endMs }
        : { startMs: effect.startMs, endMs: clamp(timeMs, effect.startMs + 1, durationMs) };
    setDraftSpan(span);
    await player.seekTo(span[edge]);
    return { ...span, startMs: Math.min(span.startMs, getDisplayedMs()) };
  }

  return {
    span: draftSpan ?? effect,
    async previewEdge(edge, timeMs) {
      const span = await moveEdge(edge, timeMs);
      previewEdit(effectSet => setSpan(effectSet, effect.id, span));
    },
    async commitEdge(edge, timeMs) {
      const span = await moveEdge(edge, timeMs);
      applyEdit(effectSet => setSpan(effectSet, effect.id, span));
      setDraftSpan(undefined);
    },
  };
}
