import { configureStore } from '@reduxjs/toolkit';
import type { AppServices } from '../services/interfaces';
import { rootReducer } from './rootReducer';
import type { StoreOptions, ThunkExtra } from './thunkTypes';

/** Too large for the development checks, which would visit every keyframe on every action. */
const UNCHECKED_STATE_PATHS = [
  'editor.effectSet',
  'editor.past',
  'editor.future',
  'projects.summaries',
];

export function createStore(services: AppServices, { getJobTitle }: StoreOptions) {
  const extraArgument: ThunkExtra = {
    services,
    getJobTitle,
    pendingWork: {
      launch: null,
      jobController: null,
      jobRun: Promise.resolve(),
      capturePaths: new Set(),
      isSharing: false,
    },
  };
  return configureStore({
    reducer: rootReducer,
    // The state holds paths and face positions, which no other process should be offered.
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: { ignoredPaths: UNCHECKED_STATE_PATHS },
        serializableCheck: {
          ignoredPaths: UNCHECKED_STATE_PATHS,
          ignoredActionPaths: ['payload.effectSet'],
        },
      }),
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
export type { RootState } from './rootReducer';
