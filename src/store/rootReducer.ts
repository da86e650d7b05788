import { combineSlices } from '@reduxjs/toolkit';
import { editorSlice } from './slices/editorSlice';
import { jobSlice } from './slices/jobSlice';
import { projectsSlice } from './slices/projectsSlice';
import { settingsSlice } from './slices/settingsSlice';
import { toastSlice } from './slices/toastSlice';

export const rootReducer = combineSlices(
  projectsSlice,
  editorSlice,
  jobSlice,
  settingsSlice,
  toastSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
