import { ignoreError } from '../../domain/errors';
import type { JobRequest } from '../../services/interfaces';
import { selectExportResult, selectIsJobRunning, selectJob, selectProject } from '../selectors';
import { jobCancelled, jobDismissed, jobQueued } from '../slices/jobSlice';
import type { AppThunk } from '../thunkTypes';
import { failJob, runJob } from './jobRunner';
import { savePendingJob } from './saveThunks';

/**
 * Removes the job from the state at once, in any state, and then deletes its export. A job that was
 * running stays in the project file and comes back as interrupted, since the user did not cancel it.
 */
export function discardJob(): AppThunk {
  return async (dispatch, getState, { services, pendingWork }) => {
    if (!selectJob(getState())) {
      return pendingWork.jobRun;
    }
    const exportResult = selectExportResult(getState());
    pendingWork.jobController?.abort();
    dispatch(jobDismissed());
    await pendingWork.jobRun;
    if (exportResult) {
      // The next launch deletes a file that cannot be deleted now.
      await services.fileSystem.deletePath(exportResult.file.path).catch(ignoreError);
    }
  };
}

function isSameExport(first: JobRequest, second: JobRequest): boolean {
  return (
    first.type === 'export' &&
    second.type === 'export' &&
    first.mode === second.mode &&
    first.includeAudio === second.includeAudio
  );
}

/** Resolves when the job has ended. Does nothing while another job runs. */
export function startJob(request: JobRequest): AppThunk {
  return async (dispatch, getState, { pendingWork }) => {
    const project = selectProject(getState());
    if (!project || selectIsJobRunning(getState())) {
      return;
    }
    const previousJob = selectJob(getState());
    // A retry keeps `exportResult`, so that a refusal by the photo library wastes no encoding.
    const isRetry = previousJob?.state === 'failed' && isSameExport(previousJob.request, request);
    const previousRun = isRetry ? pendingWork.jobRun : dispatch(discardJob());

    const controller = new AbortController();
    pendingWork.jobController = controller;
    // A cancelled job holds its codecs until its current frame is finished.
    pendingWork.jobRun = previousRun.then(() =>
      dispatch(runJob(project, request, controller.signal)),
    );
    dispatch(jobQueued(project.id, request));
    await Promise.all([dispatch(savePendingJob()), pendingWork.jobRun]);
  };
}

/** Shows as cancelled at once. Resolves when the job has released its codecs and files. */
export function cancelJob(): AppThunk {
  return async (dispatch, getState, { pendingWork }) => {
    const { jobRun } = pendingWork;
    // An export that was handed to the photo library cannot be taken back.
    if (selectIsJobRunning(getState()) && !selectExportResult(getState())) {
      pendingWork.jobController?.abort();
      dispatch(jobCancelled());
      await dispatch(savePendingJob());
    }
    await jobRun;
  };
}

export function retryJob(): AppThunk {
  return async (dispatch, getState) => {
    const job = selectJob(getState());
    if (job?.state === 'failed') {
      await dispatch(startJob(job.request));
    }
  };
}

/** Forgets a job that has ended, and deletes its export. Does nothing while it runs. */
export function dismissJob(): AppThunk {
  return async (dispatch, getState) => {
    if (!selectIsJobRunning(getState())) {
      await dispatch(discardJob());
    }
  };
}

/** Shows a job that was running when the process ended as failed, once. */
export function restoreInterruptedJob(projectId: string, request: JobRequest): AppThunk<void> {
  return dispatch => {
    dispatch(jobQueued(projectId, request));
    dispatch(failJob(request.type, 'interrupted'));
    void dispatch(savePendingJob());
  };
}
