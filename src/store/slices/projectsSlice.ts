import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { Project, ProjectSummary } from '../../types/project';

export interface ProjectsState {
  status: 'loading' | 'ready' | 'failed';
  /** Most recently edited first. */
  summaries: ProjectSummary[];
  isImporting: boolean;
}

const initialState: ProjectsState = { status: 'loading', summaries: [], isImporting: false };

export const projectsSlice = createSlice({
  name: 'projects',
  initialState,
  reducers: {
    projectsRequested(state) {
      state.status = 'loading';
    },
    projectsListed(state, action: PayloadAction<ProjectSummary[]>) {
      state.status = 'ready';
      state.summaries = action.payload;
    },
    projectListFailed(state) {
      state.status = 'failed';
      state.summaries = [];
    },
    /** Drops the thumbnail of an edited project, which may show a face that is now covered. */
    projectChanged(state, { payload: project }: PayloadAction<Project>) {
      // Searching the draft would create a proxy for every summary.
      const index = original(state).summaries.findIndex(({ id }) => id === project.id);
      if (index >= 0 && state.summaries[index].updatedAt !== project.updatedAt) {
        state.summaries[index].thumbnailUri = null;
      }
    },
    importStarted(state) {
      state.isImporting = true;
    },
    importEnded(state) {
      state.isImporting = false;
    },
  },
});

export const {
  projectsRequested,
  projectsListed,
  projectListFailed,
  projectChanged,
  importStarted,
  importEnded,
} = projectsSlice.actions;
