import type { MediaFile } from '../../services/interfaces';
import { importCapturedFile, importPickedFile } from '../../services/storage/importFile';
import { selectIsImporting } from '../selectors';
import { importEnded, importStarted } from '../slices/projectsSlice';
import { toastShown } from '../slices/toastSlice';
import type { AppThunk } from '../thunkTypes';
import { refreshProjectList } from './projectListThunks';
import { runOrShowFailure } from './toastThunks';

/** Resolves with the new project's id, or with `undefined` after a cancel or a failure. */
type ImportThunk = AppThunk<Promise<string | undefined>>;

function runImport(importFile: () => Promise<string | undefined>): ImportThunk {
  return async dispatch => {
    dispatch(importStarted());
    const projectId = await dispatch(runOrShowFailure('importFailed', importFile));
    await dispatch(refreshProjectList());
    dispatch(importEnded());
    return projectId;
  };
}

export function importMedia(): ImportThunk {
  return async (dispatch, getState, { services }) => {
    if (selectIsImporting(getState())) {
      return undefined;
    }
    return dispatch(
      runImport(async () => {
        const file = await services.mediaPicker.pickMedia();
        return file && importPickedFile(services, file);
      }),
    );
  };
}

/** Resolves with `undefined` after showing a failure. */
export function createRecordingPath(): AppThunk<Promise<string | undefined>> {
  return (dispatch, _getState, { services }) =>
    dispatch(runOrShowFailure('cameraFailed', () => services.projectStore.createRecordingPath()));
}

export function importCapture(file: MediaFile): ImportThunk {
  return async (dispatch, _getState, { services, pendingWork }) => {
    if (pendingWork.capturePaths.has(file.path)) {
      return undefined;
    }
    pendingWork.capturePaths.add(file.path);
    const projectId = await dispatch(runImport(() => importCapturedFile(services, file)));
    pendingWork.capturePaths.delete(file.path);
    return projectId;
  };
}

/** Gives a project to each capture that a kill or a failure left without one. */
export function recoverCaptures(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    for (const file of await services.projectStore.listOrphanCaptures()) {
      try {
        await importCapturedFile(services, file);
        const kind = file.mediaType === 'photo' ? 'photoRecovered' : 'recordingRecovered';
        dispatch(toastShown({ kind }));
      } catch {
        // The file stays, and the next launch tries again.
      }
    }
  };
}
