import { ignoreError } from '../../domain/errors';
import type { StoredProject } from '../../services/interfaces';
import { updateThumbnail } from '../../services/storage/updateThumbnail';
import { selectProjectSummaries } from '../selectors';
import { projectListFailed, projectsListed } from '../slices/projectsSlice';
import type { AppThunk } from '../thunkTypes';

export function refreshProjectList(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    try {
      dispatch(projectsListed(await services.projectStore.listProjects()));
    } catch {
      dispatch(projectListFailed());
    }
  };
}

/** After a failure the card keeps its placeholder until the next close or launch. */
export function renderMissingThumbnail(projectId: string, storedProject?: StoredProject): AppThunk {
  return async (dispatch, getState, { services }) => {
    async function renderThumbnail(): Promise<void> {
      const { project, effectSet } =
        storedProject ?? (await services.projectStore.loadProject(projectId));
      await updateThumbnail(services, project, effectSet);
    }

    const summary = selectProjectSummaries(getState()).find(({ id }) => id === projectId);
    if (summary?.isReadable && summary.thumbnailUri === null) {
      await renderThumbnail().catch(ignoreError);
      await dispatch(refreshProjectList());
    }
  };
}
