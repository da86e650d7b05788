import { useMemo } from 'react';
import { isActiveAt } from '../../domain/effectRules';
import { getAdjacentMoment, getReviewMoments, type ReviewMoment } from '../../domain/reviewMarkers';
import type { EditorTool } from '../../store/editorViewStore';
import { selectCanEdit, selectEffectSet } from '../../store/selectors';
import { effectSelected } from '../../store/slices/editorSlice';
import { commitEdit } from '../../store/thunks/editorThunks';
import type { Effect, EffectSet, TimeSpan } from '../../types/effect';
import { useAppStore } from '../useAppStore';
import { useServices } from '../useServices';
import { useEditorSession } from './useEditorSession';

type EffectEdit = (effectSet: EffectSet) => EffectSet;

export interface EditorActions {
  /** The timestamp of the displayed frame, which is the time of every edit. */
  getDisplayedMs(): number;
  chooseTool(tool: EditorTool): void;
  /** Also moves the playhead into the effect's span. */
  selectEffect(effect: Effect): void;
  clearSelection(): void;
  /** Shows an edit on the canvas without storing it. */
  previewEdit(edit: EffectEdit): void;
  discardPreview(): void;
  /** Stores an edit as one undo step, and ends its preview. */
  applyEdit(edit: EffectEdit): void;
  openMoment(moment: ReviewMoment): void;
  openAdjacentMoment(step: 1 | -1): void;
}

/** The operations that span the Redux store, the view store and the player. */
export function useEditorActions(): EditorActions {
  const store = useAppStore();
  const { haptics } = useServices();
  const { player, viewStore } = useEditorSession();

  return useMemo(() => {
    const getEffectSet = () => selectEffectSet(store.getState());
    const { getDisplayedMs } = player;
    const discardPreview = () => viewStore.setState({ draftEffectSet: null });

    function clearSelection() {
      viewStore.setState({ reviewMoment: null });
      store.dispatch(effectSelected(null));
    }

    /** A span starts on a whole millisecond, which is up to 1 ms before its first frame. */
    function seekToSpanStart(span: TimeSpan) {
      void player.seekTo(span.startMs + 1);
    }

    function selectEffect(effect: Effect) {
      if (!isActiveAt(effect, getDisplayedMs())) {
        seekToSpanStart(effect);
      }
      if (selectCanEdit(store.getState())) {
        haptics.playImpact('light');
        viewStore.setState({ tool: 'select', targetBox: null, reviewMoment: null });
        store.dispatch(effectSelected(effect.id));
      }
    }

    function openMoment(moment: ReviewMoment) {
      seekToSpanStart(moment);
      viewStore.setState({ tool: 'select', targetBox: null, reviewMoment: moment });
      store.dispatch(effectSelected(moment.effectId));
    }

    function openAdjacentMoment(step: 1 | -1) {
      const moments = getReviewMoments(getEffectSet());
      if (moments.length > 0) {
        const { reviewMoment } = viewStore.getState();
        openMoment(getAdjacentMoment(moments, reviewMoment, Math.floor(getDisplayedMs()), step));
      }
    }

    return {
      getDisplayedMs,
      selectEffect,
      clearSelection,
      discardPreview,
      openMoment,
      openAdjacentMoment,
      chooseTool(tool) {
        if (tool !== 'select') {
          clearSelection();
          player.pause();
        }
        viewStore.setState({ tool, targetBox: null });
      },
      previewEdit(edit) {
        viewStore.setState({ draftEffectSet: edit(getEffectSet()) });
      },
      applyEdit(edit) {
        store.dispatch(commitEdit(edit));
        discardPreview();
      },
    };
  }, [store, haptics, player, viewStore]);
}
