import { ignoreError } from '../../domain/errors';
import { deletePendingCaptures } from '../../services/storage/pendingCaptures';
import { selectIsJobRunning } from '../selectors';
import type { AppThunk } from '../thunkTypes';
import { releaseProject } from './editorThunks';
import { refreshProjectList } from './projectListThunks';
import { runOrShowFailure } from './toastThunks';

function runDeletion(deleteFiles: () => Promise<void>): AppThunk {
  return async (dispatch, getState, { pendingWork }) => {
    if (!selectIsJobRunning(getState())) {
      // The cancelled job of a project that was just closed may still hold the media open.
      await pendingWork.jobRun;
    }
    await dispatch(runOrShowFailure('deleteFailed', deleteFiles));
    await dispatch(refreshProjectList());
  };
}

export function deleteProject(projectId: string): AppThunk {
  return async (dispatch, getState, { services }) => {
    if (getState().editor.projectId === projectId) {
      await dispatch(releaseProject());
    }
    await dispatch(runDeletion(() => services.projectStore.deleteProject(projectId)));
  };
}

export function deleteAllProjects(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    await dispatch(releaseProject());
    await dispatch(
      runDeletion(async () => {
        await services.projectStore.deleteAllProjects();
        await deletePendingCaptures(services);
      }),
    );
  };
}

/** Resolves with `undefined` if the private directory cannot be read. */
export function getStorageByteCount(): AppThunk<Promise<number | undefined>> {
  return (_dispatch, _getState, { services }) =>
    services.projectStore.getByteCount().catch(ignoreError);
}
