import { configureStore } from '@reduxjs/toolkit';
import type { AppServices } from '../services/interfaces';
import { rootReducer } from './rootReducer';
import type { StoreOptions, ThunkExtra } from './thunkTypes';

/** Too large for the development check, which would visit every keyframe on every action. */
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
        // Every slice is frozen by Immer, so a mutation throws without this check.
        immutableCheck: false,
        serializableCheck: {
          ignoredPaths: UNCHECKED_STATE_PATHS,
          // It measures wall time, and the default of 32 ms is one stall of a busy machine.
          warnAfter: 500,
          ignoredActionPaths: ['payload.effectSet'],
        },
      }),
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
export type { RootState } from './rootReducer';
