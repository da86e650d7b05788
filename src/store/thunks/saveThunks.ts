import { ignoreError } from '../../domain/errors';
import { selectStoredProject, selectToast } from '../selectors';
import { projectChanged } from '../slices/projectsSlice';
import { toastDismissed } from '../slices/toastSlice';
import type { AppThunk } from '../thunkTypes';
import { runOrShowFailure } from './toastThunks';

/** Saves the open project as it is at the time of the dispatch. */
export function saveOpenProject(): AppThunk {
  return async (dispatch, getState, { services }) => {
    const storedProject = selectStoredProject(getState());
    if (storedProject) {
      dispatch(projectChanged(storedProject.project));
      await dispatch(
        runOrShowFailure('saveFailed', () => services.projectStore.saveProject(storedProject)),
      );
    }
  };
}

/** Records whether a job is running. A failure loses no edit, so it must not hide the job's toast. */
export function savePendingJob(): AppThunk {
  return async (_dispatch, getState, { services }) => {
    const storedProject = selectStoredProject(getState());
    if (storedProject) {
      await services.projectStore.saveProject(storedProject).catch(ignoreError);
    }
  };
}

/** Waits for pending saves and repeats failed ones, also those of a project that was closed. */
export function flushProject(): AppThunk {
  return (dispatch, getState, { services }) =>
    dispatch(
      runOrShowFailure('saveFailed', async () => {
        await services.projectStore.flushProjects();
        const toast = selectToast(getState());
        if (toast?.kind === 'saveFailed') {
          dispatch(toastDismissed(toast.id));
        }
      }),
    );
}
