import { getErrorCode, throwIfAborted } from '../../domain/errors';
import { clamp } from '../../domain/geometry';
import type { JobRequest } from '../../services/interfaces';
import type { ErrorCode } from '../../types/errors';
import type { JobContext, JobType } from '../../types/job';
import type { Project } from '../../types/project';
import { selectEffectSet } from '../selectors';
import { jobCompleted, jobFailed, jobProgressed, jobStarted } from '../slices/jobSlice';
import { JOB_FAILURE_TOAST_KINDS, toastShown } from '../slices/toastSlice';
import type { AppThunk } from '../thunkTypes';
import { runFaceJob, runTargetJob, type JobCompletion } from './analysisThunks';
import { runExportJob } from './exportThunks';
import { saveOpenProject, savePendingJob } from './saveThunks';

/** Bounds a job to 100 progress actions, however many frames it has. */
const MIN_PROGRESS_STEP = 0.01;

export function failJob(type: JobType, error: ErrorCode): AppThunk<void> {
  return dispatch => {
    dispatch(jobFailed(error));
    dispatch(toastShown({ kind: JOB_FAILURE_TOAST_KINDS[type], error }));
  };
}

function createJobContext(signal: JobContext['signal']): AppThunk<JobContext> {
  return dispatch => {
    let reportedProgress = 0;
    return {
      signal,
      onProgress(progress) {
        if (!signal.aborted && progress - reportedProgress >= MIN_PROGRESS_STEP) {
          reportedProgress = progress;
          dispatch(jobProgressed(clamp(progress, 0, 1)));
        }
      },
    };
  };
}

function runRequest(
  project: Project,
  request: JobRequest,
  job: JobContext,
): AppThunk<Promise<JobCompletion | undefined>> {
  switch (request.type) {
    case 'faces':
      return runFaceJob(project, job);
    case 'target':
      return runTargetJob(project, request, job);
    case 'export':
      return runExportJob(project, request, job);
  }
}

/**
 * Runs the current job to its end. Once `signal` is aborted the state may belong to another job
 * or project, so nothing more is dispatched.
 */
export function runJob(
  project: Project,
  request: JobRequest,
  signal: JobContext['signal'],
): AppThunk {
  return async (dispatch, getState, { services, getJobTitle }) => {
    if (signal.aborted) {
      return;
    }
    dispatch(jobStarted({ startedAtMs: Date.now() }));
    const effectSetBefore = selectEffectSet(getState());
    try {
      services.backgroundJob.startBackgroundJob(getJobTitle(request.type));
      const job = dispatch(createJobContext(signal));
      const completion = await dispatch(runRequest(project, request, job));
      throwIfAborted(signal);
      if (completion) {
        dispatch(completion);
      }
      dispatch(jobCompleted());
    } catch (error) {
      if (!signal.aborted) {
        dispatch(failJob(request.type, getErrorCode(error)));
      }
    }
    if (!signal.aborted) {
      services.haptics.playImpact('medium');
      // The system may suspend the process as soon as the background job stops.
      const hasNewEffects = selectEffectSet(getState()) !== effectSetBefore;
      await dispatch(hasNewEffects ? saveOpenProject() : savePendingJob());
    }
    services.backgroundJob.stopBackgroundJob();
  };
}
