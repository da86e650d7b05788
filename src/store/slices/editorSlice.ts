import { createSlice, freeze, original, type PayloadAction } from '@reduxjs/toolkit';
import { MAX_UNDO_STEP_COUNT } from '../../config/limits';
import { EMPTY_EFFECT_SET } from '../../domain/effectCreation';
import type { EffectSet, HistoryEntry } from '../../types/effect';
import type { ErrorCode } from '../../types/errors';
import type { Project } from '../../types/project';

export interface EditorState {
  status: 'closed' | 'loading' | 'ready' | 'failed';
  error: ErrorCode | null;
  /** Set while loading too, unlike `project`. */
  projectId: string | null;
  project: Project | null;
  effectSet: EffectSet;
  /** Oldest first. */
  past: HistoryEntry[];
  /** The next redo is last. */
  future: HistoryEntry[];
  selectedEffectId: string | null;
}

const initialState: EditorState = {
  status: 'closed',
  error: null,
  projectId: null,
  project: null,
  effectSet: EMPTY_EFFECT_SET,
  past: [],
  future: [],
  selectedEffectId: null,
};

/** Immer skips a frozen object. Without this shallow freeze it would visit every keyframe. */
function excludeFromImmer(effectSet: EffectSet): EffectSet {
  return freeze(effectSet);
}

function setEffectSet(state: EditorState, effectSet: EffectSet, editedAtMs: number): void {
  state.effectSet = effectSet;
  if (!effectSet.effects.some(({ id }) => id === state.selectedEffectId)) {
    state.selectedEffectId = null;
  }
  if (state.project) {
    // `updatedAt` identifies the thumbnail, so it increases even if the clock does not.
    const updatedAtMs = Math.max(editedAtMs, Date.parse(state.project.updatedAt) + 1);
    state.project.updatedAt = new Date(updatedAtMs).toISOString();
  }
}

export const editorSlice = createSlice({
  name: 'editor',
  initialState,
  reducers: {
    projectRequested(_state, action: PayloadAction<string>): EditorState {
      return { ...initialState, status: 'loading', projectId: action.payload };
    },
    projectOpened(state, action: PayloadAction<{ project: Project; effectSet: EffectSet }>) {
      state.status = 'ready';
      state.project = action.payload.project;
      state.effectSet = excludeFromImmer(action.payload.effectSet);
    },
    projectOpenFailed(state, action: PayloadAction<ErrorCode>) {
      state.status = 'failed';
      state.error = action.payload;
    },
    projectClosed: () => initialState,
    editCommitted(state, action: PayloadAction<{ effectSet: EffectSet; editedAtMs: number }>) {
      const { past, effectSet: before } = original(state);
      const after = excludeFromImmer(action.payload.effectSet);
      state.past = [...past, { before, after }].slice(-MAX_UNDO_STEP_COUNT);
      state.future = [];
      setEffectSet(state, after, action.payload.editedAtMs);
    },
    editUndone(state, action: PayloadAction<{ editedAtMs: number }>) {
      const { past, future } = original(state);
      const entry = past[past.length - 1];
      if (entry) {
        state.past = past.slice(0, -1);
        state.future = [...future, entry];
        setEffectSet(state, entry.before, action.payload.editedAtMs);
      }
    },
    editRedone(state, action: PayloadAction<{ editedAtMs: number }>) {
      const { past, future } = original(state);
      const entry = future[future.length - 1];
      if (entry) {
        state.future = future.slice(0, -1);
        state.past = [...past, entry];
        setEffectSet(state, entry.after, action.payload.editedAtMs);
      }
    },
    effectSelected(state, action: PayloadAction<string | null>) {
      const effect = original(state).effectSet.effects.find(({ id }) => id === action.payload);
      state.selectedEffectId = effect?.id ?? null;
    },
  },
});

export const {
  projectRequested,
  projectOpened,
  projectOpenFailed,
  projectClosed,
  editCommitted,
  editUndone,
  editRedone,
  effectSelected,
} = editorSlice.actions;
