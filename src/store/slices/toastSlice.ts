import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { createId } from '../../domain/createId';
import type { ErrorCode } from '../../types/errors';
import type { JobType } from '../../types/job';
import { jobDismissed, jobQueued } from './jobSlice';

export type ToastKind =
  | 'importFailed'
  | 'cameraFailed'
  | 'playbackFailed'
  | 'saveFailed'
  | 'settingsSaveFailed'
  | 'deleteFailed'
  | 'editFailed'
  | 'facesFailed'
  | 'targetFailed'
  | 'exportFailed'
  | 'shareFailed'
  | 'noFacesFound'
  | 'noNewFacesFound'
  | 'recordingInterrupted'
  | 'recordingLimitReached'
  | 'recordingRecovered'
  | 'photoRecovered';

export interface Toast {
  id: string;
  kind: ToastKind;
  error: ErrorCode | null;
}

export interface ToastState {
  current: Toast | null;
}

export const JOB_FAILURE_TOAST_KINDS: Record<JobType, ToastKind> = {
  faces: 'facesFailed',
  target: 'targetFailed',
  export: 'exportFailed',
};

const initialState: ToastState = { current: null };

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    toastShown: {
      prepare: ({ kind, error }: { kind: ToastKind; error?: ErrorCode | null }) => ({
        payload: { id: createId(), kind, error: error ?? null },
      }),
      reducer(state, action: PayloadAction<Toast>) {
        state.current = action.payload;
      },
    },
    /** Takes the toast's id, so that a late timeout cannot dismiss its successor. */
    toastDismissed(state, action: PayloadAction<string>) {
      if (state.current?.id === action.payload) {
        state.current = null;
      }
    },
  },
  extraReducers: builder => {
    // The Retry of a failed job must not outlive that job.
    builder.addMatcher(isAnyOf(jobQueued, jobDismissed), state => {
      if (state.current && Object.values(JOB_FAILURE_TOAST_KINDS).includes(state.current.kind)) {
        state.current = null;
      }
    });
  },
});

export const { toastShown, toastDismissed } = toastSlice.actions;
