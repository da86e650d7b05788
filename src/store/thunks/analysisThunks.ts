import { addTrackedEffects, type CreationContext } from '../../domain/effectCreation';
import { getDefaultAppearance } from '../../domain/effectRules';
import { throwIfAborted } from '../../domain/errors';
import { findUnmatchedFaces } from '../../domain/faceMerge';
import type { TargetJobRequest } from '../../domain/projectFileTypes';
import { continueTrack } from '../../domain/trackEdits';
import type { JobContext } from '../../types/job';
import type { Project } from '../../types/project';
import type { RootState } from '../rootReducer';
import { selectEffectSet } from '../selectors';
import { editCommitted, effectSelected } from '../slices/editorSlice';
import { toastShown } from '../slices/toastSlice';
import type { AppThunk } from '../thunkTypes';

/** Matching 300 faces against 300 rows in one step would block the thread for over 100 ms. */
const FACE_BATCH_SIZE = 20;

function getCreationContext(project: Project, { settings }: RootState): CreationContext {
  return { project, appearance: getDefaultAppearance(settings) };
}

/** Adds the outcome of a job to the state. The runner dispatches it only if the job completes. */
export type JobCompletion = AppThunk<void>;

export function runFaceJob(project: Project, job: JobContext): AppThunk<Promise<JobCompletion>> {
  return async (_dispatch, getState, { services }) => {
    const before = selectEffectSet(getState());
    const context = getCreationContext(project, getState());
    const results = await services.faceAnalyzer.analyzeFaces(project, job);

    let effectSet = before;
    for (let index = 0; index < results.length; index += FACE_BATCH_SIZE) {
      const newFaces = findUnmatchedFaces(before, results.slice(index, index + FACE_BATCH_SIZE));
      effectSet = addTrackedEffects(effectSet, 'face', newFaces, context);
      await services.yieldToEventLoop();
      throwIfAborted(job.signal);
    }

    return dispatch => {
      if (effectSet.effects.length > before.effects.length) {
        dispatch(editCommitted({ effectSet, editedAtMs: Date.now() }));
      } else {
        dispatch(toastShown({ kind: results.length === 0 ? 'noFacesFound' : 'noNewFacesFound' }));
      }
    };
  };
}

export function runTargetJob(
  project: Project,
  { box, timestampMs, direction, effectId }: TargetJobRequest,
  job: JobContext,
): AppThunk<Promise<JobCompletion>> {
  return async (_dispatch, getState, { services }) => {
    const before = selectEffectSet(getState());
    const continuedEffect = before.effects.find(({ id }) => id === effectId);
    const kind = continuedEffect?.kind ?? 'target';
    const result = await services.objectTracker.trackObject(
      { source: project, box, timestampMs, direction, kind },
      job,
    );

    return dispatch => {
      const effectSet =
        effectId === undefined
          ? addTrackedEffects(before, 'target', [result], getCreationContext(project, getState()))
          : continueTrack(before, effectId, result, project);
      dispatch(editCommitted({ effectSet, editedAtMs: Date.now() }));
      dispatch(effectSelected(effectId ?? effectSet.effects[effectSet.effects.length - 1].id));
    };
  };
}
