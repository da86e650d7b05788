import type { UnknownAction } from '@reduxjs/toolkit';
import { getErrorCode } from '../../domain/errors';
import type { EffectSet } from '../../types/effect';
import type { RootState } from '../rootReducer';
import {
  selectCanEdit,
  selectCanRedo,
  selectCanUndo,
  selectEffectSet,
  selectJob,
  selectStoredProject,
} from '../selectors';
import {
  editCommitted,
  editRedone,
  editUndone,
  projectClosed,
  projectOpened,
  projectOpenFailed,
  projectRequested,
} from '../slices/editorSlice';
import type { AppThunk } from '../thunkTypes';
import { discardJob, restoreInterruptedJob } from './jobThunks';
import { refreshProjectList, renderMissingThumbnail } from './projectListThunks';
import { flushProject, saveOpenProject } from './saveThunks';
import { showFailure } from './toastThunks';

export function openProject(projectId: string): AppThunk {
  return async (dispatch, getState, { services }) => {
    const isRequested = () =>
      getState().editor.projectId === projectId && getState().editor.status === 'loading';

    const { editor } = getState();
    if (editor.projectId === projectId && editor.status !== 'failed') {
      return;
    }
    const closing = dispatch(closeProject());
    dispatch(projectRequested(projectId));
    try {
      const { project, effectSet, pendingJob } = await services.projectStore.loadProject(projectId);
      if (isRequested()) {
        dispatch(projectOpened({ project, effectSet }));
        if (pendingJob) {
          dispatch(restoreInterruptedJob(projectId, pendingJob));
        }
      }
    } catch (error) {
      if (isRequested()) {
        dispatch(projectOpenFailed(getErrorCode(error)));
      }
    }
    await closing;
  };
}

/**
 * Empties the editor before the first await, so that another project can open at once. Resolves
 * when the job has released its codecs and files.
 */
export function releaseProject(): AppThunk {
  return dispatch => {
    const jobEnded = dispatch(discardJob());
    dispatch(projectClosed());
    return jobEnded;
  };
}

/** With `projectId`, closes only that project: a screen can unmount after its successor opened. */
export function closeProject(projectId?: string): AppThunk {
  return async (dispatch, getState) => {
    const openProjectId = getState().editor.projectId;
    if (openProjectId === null || (projectId ?? openProjectId) !== openProjectId) {
      return;
    }
    const storedProject = selectStoredProject(getState());
    await Promise.all([dispatch(releaseProject()), dispatch(flushProject())]);
    await dispatch(refreshProjectList());
    if (storedProject) {
      await dispatch(renderMissingThumbnail(openProjectId, storedProject));
    }
  };
}

/** An export lacks every later edit, and a track that was deleted cannot be continued. */
function isJobOutdated(state: RootState): boolean {
  const request = selectJob(state)?.request;
  if (request?.type === 'target' && request.effectId !== undefined) {
    return !selectEffectSet(state).effects.some(({ id }) => id === request.effectId);
  }
  return request?.type === 'export';
}

function dispatchAndSave(action: UnknownAction): AppThunk<void> {
  return (dispatch, getState) => {
    dispatch(action);
    if (isJobOutdated(getState())) {
      void dispatch(discardJob());
    }
    void dispatch(saveOpenProject());
  };
}

/** Applies `edit` as one undo step. Returns whether the effects changed. */
export function commitEdit(edit: (effectSet: EffectSet) => EffectSet): AppThunk<boolean> {
  return (dispatch, getState) => {
    if (!selectCanEdit(getState())) {
      return false;
    }
    const before = selectEffectSet(getState());
    let after: EffectSet;
    try {
      after = edit(before);
    } catch (error) {
      dispatch(showFailure('editFailed', error));
      return false;
    }
    if (after !== before) {
      dispatch(dispatchAndSave(editCommitted({ effectSet: after, editedAtMs: Date.now() })));
    }
    return after !== before;
  };
}

export function undoEdit(): AppThunk<void> {
  return (dispatch, getState) => {
    if (selectCanUndo(getState())) {
      dispatch(dispatchAndSave(editUndone({ editedAtMs: Date.now() })));
    }
  };
}

export function redoEdit(): AppThunk<void> {
  return (dispatch, getState) => {
    if (selectCanRedo(getState())) {
      dispatch(dispatchAndSave(editRedone({ editedAtMs: Date.now() })));
    }
  };
}
