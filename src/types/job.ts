import type { ErrorCode } from './errors';

export type JobType = 'faces' | 'target' | 'export';
export type JobState = 'queued' | 'running' | 'done' | 'cancelled' | 'failed';

export interface AnalysisJob {
  id: string;
  projectId: string;
  type: JobType;
  state: JobState;
  /** 0 to 1. */
  progress: number;
  error: ErrorCode | null;
}

/** Passed to every long operation. It checks `signal` after each await and rejects if aborted. */
export interface JobContext {
  signal: Pick<AbortSignal, 'aborted'>;
  /** `progress` is 0 to 1. May be called on every frame. */
  onProgress(progress: number): void;
}
