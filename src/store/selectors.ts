import type { StoredProject } from '../services/interfaces';
import type { RootState } from './rootReducer';
import { isJobInProgress } from './slices/jobSlice';

export const selectProjectsStatus = (state: RootState) => state.projects.status;
export const selectProjectSummaries = (state: RootState) => state.projects.summaries;
export const selectIsImporting = (state: RootState) => state.projects.isImporting;

export const selectJob = (state: RootState) => state.job.current;
/** Also true for a queued job. */
export const selectIsJobRunning = ({ job }: RootState) =>
  job.current !== null && isJobInProgress(job.current);
export const selectRunningJobType = (state: RootState) =>
  selectIsJobRunning(state) ? state.job.current?.type : undefined;
export const selectExportResult = (state: RootState) => state.job.exportResult;

export const selectProject = (state: RootState) => state.editor.project;
export const selectEffectSet = (state: RootState) => state.editor.effectSet;

export const selectSelectedEffect = ({ editor }: RootState) =>
  editor.effectSet.effects.find(({ id }) => id === editor.selectedEffectId);

export const selectCanEdit = (state: RootState) =>
  state.editor.status === 'ready' && !selectIsJobRunning(state);
export const selectCanUndo = (state: RootState) =>
  selectCanEdit(state) && state.editor.past.length > 0;
export const selectCanRedo = (state: RootState) =>
  selectCanEdit(state) && state.editor.future.length > 0;

export const selectSettings = (state: RootState) => state.settings;
export const selectToast = (state: RootState) => state.toast.current;

/** What a save writes. Returns a new object, so it is not for `useAppSelector`. */
export function selectStoredProject({ editor, job }: RootState): StoredProject | undefined {
  if (!editor.project) {
    return undefined;
  }
  const pendingJob = job.current && isJobInProgress(job.current) ? job.current.request : null;
  return { project: editor.project, effectSet: editor.effectSet, pendingJob };
}
