import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { createId } from '../../domain/createId';
import type { JobRequest, MediaFile } from '../../services/interfaces';
import type { ErrorCode } from '../../types/errors';
import type { AnalysisJob } from '../../types/job';

export interface CurrentJob extends AnalysisJob {
  request: JobRequest;
  /** When the job began to run or, until then, when it was queued. */
  startedAtMs: number;
}

export interface ExportResult {
  file: MediaFile;
  byteCount: number;
  sourceByteCount: number;
}

export interface JobSliceState {
  current: CurrentJob | null;
  /** Set once the file is encoded. It is in the photo library only if `current` is done. */
  exportResult: ExportResult | null;
}

/** A queued job waits only for a cancelled one's codecs, so the user sees it as running. */
export function isJobInProgress(job: AnalysisJob): boolean {
  return job.state === 'queued' || job.state === 'running';
}

const initialState: JobSliceState = { current: null, exportResult: null };

export const jobSlice = createSlice({
  name: 'job',
  initialState,
  reducers: {
    jobQueued: {
      prepare: (projectId: string, request: JobRequest) => ({
        payload: { id: createId(), projectId, request, startedAtMs: Date.now() },
      }),
      reducer(
        state,
        action: PayloadAction<Pick<CurrentJob, 'id' | 'projectId' | 'request' | 'startedAtMs'>>,
      ) {
        const { type } = action.payload.request;
        state.current = { ...action.payload, type, state: 'queued', progress: 0, error: null };
      },
    },
    jobStarted({ current }, action: PayloadAction<{ startedAtMs: number }>) {
      if (current) {
        current.state = 'running';
        current.startedAtMs = action.payload.startedAtMs;
      }
    },
    jobProgressed({ current }, action: PayloadAction<number>) {
      if (current) {
        current.progress = action.payload;
      }
    },
    jobCompleted({ current }) {
      if (current) {
        current.state = 'done';
        current.progress = 1;
      }
    },
    jobCancelled({ current }) {
      if (current) {
        current.state = 'cancelled';
      }
    },
    jobFailed({ current }, action: PayloadAction<ErrorCode>) {
      if (current) {
        current.state = 'failed';
        current.error = action.payload;
      }
    },
    jobDismissed: () => initialState,
    exportEncoded(state, action: PayloadAction<ExportResult>) {
      state.exportResult = action.payload;
    },
  },
});

export const {
  jobQueued,
  jobStarted,
  jobProgressed,
  jobCompleted,
  jobCancelled,
  jobFailed,
  jobDismissed,
  exportEncoded,
} = jobSlice.actions;
