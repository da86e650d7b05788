import { ignoreError } from '../../domain/errors';
import { retainPendingCaptures } from '../../services/storage/pendingCaptures';
import { loadSettings, saveSettings } from '../../services/storage/settingsStorage';
import type { Settings } from '../../types/settings';
import { selectProjectsStatus, selectProjectSummaries, selectSettings } from '../selectors';
import { projectListFailed, projectsRequested } from '../slices/projectsSlice';
import { settingsChanged } from '../slices/settingsSlice';
import type { AppThunk } from '../thunkTypes';
import { recoverCaptures } from './importThunks';
import { refreshProjectList, renderMissingThumbnail } from './projectListThunks';
import { runOrShowFailure } from './toastThunks';

function loadProjects(): AppThunk {
  return async (dispatch, getState) => {
    try {
      await dispatch(recoverCaptures());
    } catch {
      dispatch(projectListFailed());
      return;
    }
    await dispatch(refreshProjectList());
    const summaries = selectProjectSummaries(getState());
    for (const { id } of summaries.filter(({ thumbnailUri }) => thumbnailUri === null)) {
      await dispatch(renderMissingThumbnail(id));
    }
  };
}

function launchApp(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    const [settings] = await Promise.all([
      loadSettings(services.keyValueStore),
      retainPendingCaptures(services)
        .then(() => services.fileSystem.deleteTemporaryFiles())
        .catch(ignoreError),
    ]);
    dispatch(settingsChanged(settings));
    await dispatch(loadProjects());
  };
}

/** Launches once. Dispatched again, it only retries a project list that failed to load. */
export function startApp(): AppThunk {
  return (dispatch, getState, { pendingWork }) => {
    if (!pendingWork.launch) {
      pendingWork.launch = dispatch(launchApp());
    } else if (selectProjectsStatus(getState()) === 'failed') {
      dispatch(projectsRequested());
      pendingWork.launch = dispatch(loadProjects());
    }
    return pendingWork.launch;
  };
}

export function updateSettings(changes: Partial<Settings>): AppThunk {
  return (dispatch, getState, { services }) => {
    dispatch(settingsChanged(changes));
    return dispatch(
      runOrShowFailure('settingsSaveFailed', () =>
        saveSettings(services.keyValueStore, selectSettings(getState())),
      ),
    );
  };
}
