import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { AppServices } from '../services/interfaces';
import type { JobType } from '../types/job';
import type { RootState } from './rootReducer';

/** Work in progress that cannot be serialized, and so stays out of the state. One per store. */
export interface PendingWork {
  launch: Promise<void> | null;
  jobController: AbortController | null;
  /** Settles once the last job has released its codecs and files. Never rejects. */
  jobRun: Promise<void>;
  /** Paths of the captures that are being imported. */
  capturePaths: Set<string>;
  isSharing: boolean;
}

export interface StoreOptions {
  /** The translated title of the notification that is shown while a job runs. */
  getJobTitle(type: JobType): string;
}

export interface ThunkExtra extends StoreOptions {
  services: AppServices;
  pendingWork: PendingWork;
}

/** A thunk that a component dispatches never rejects: it reports a failure through the state. */
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkExtra,
  UnknownAction
>;
