import type { EffectSet, TrackingDirection } from '../types/effect';
import type { NormalizedBox } from '../types/geometry';
import type { Project } from '../types/project';
import type { ExportMode } from '../types/settings';

export interface TargetJobRequest {
  type: 'target';
  /** The object itself, without a margin. */
  box: NormalizedBox;
  /** Timestamp of the frame that `box` was drawn on. */
  timestampMs: number;
  direction: TrackingDirection;
  /** The face or target effect to continue. Without it the job adds a target. */
  effectId?: string;
}

export interface ExportJobRequest {
  type: 'export';
  mode: ExportMode;
  includeAudio: boolean;
}

/** All that is needed to run a job again. */
export type JobRequest = { type: 'faces' } | TargetJobRequest | ExportJobRequest;

export interface StoredProject {
  project: Project;
  effectSet: EffectSet;
  /** Saved with the effects, so that a job is either still pending or has all its results. */
  pendingJob: JobRequest | null;
}

/** A stored project as it is on disk: `project.sourceUri` is relative to the private directory. */
export interface ProjectFile extends Omit<StoredProject, 'project'> {
  project: Omit<Project, 'thumbnailUri'>;
}
