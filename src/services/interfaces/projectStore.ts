import type { JobRequest, StoredProject } from '../../domain/projectFileTypes';
import type { Project, ProjectSummary, SourceMedia } from '../../types/project';
import type { MediaFile } from './device';

export type { JobRequest, StoredProject };

/** Owns the private directory. Operations run one at a time, in the order of their calls. */
export interface ProjectStore {
  /** Most recently edited first. Reads a project file only where the index is stale. */
  listProjects(): Promise<ProjectSummary[]>;

  /** Moves an imported file into the private directory. A capture must have been retained. */
  createProject(source: SourceMedia, origin: Project['origin']): Promise<Project>;

  /**
   * Includes changes whose save failed. Rejects with `projectDamaged`, `projectTooNew`,
   * `mediaMissing`, or `unsupportedFile` for an unreadable capture.
   */
  loadProject(projectId: string): Promise<StoredProject>;

  /**
   * Resolves once `storedProject` or a later state is on disk. After a rejection the state stays
   * in memory for `flushProjects`. `project.updatedAt` must increase whenever the effects change.
   */
  saveProject(storedProject: StoredProject): Promise<void>;

  /** Writes every state that is not on disk yet. */
  flushProjects(): Promise<void>;

  /** `base64` is a JPEG of `project` as of its `updatedAt`. Ignored if it was edited since. */
  saveThumbnail(project: Project, base64: string): Promise<void>;

  deleteProject(projectId: string): Promise<void>;
  deleteAllProjects(): Promise<void>;
  getByteCount(): Promise<number>;

  /** A path for the camera to record to. A file there is only ever deleted by the user. */
  createRecordingPath(): Promise<string>;

  /** Moves a capture to where it survives a kill, unless it is there already. */
  retainCapture(file: MediaFile): Promise<MediaFile>;

  /** The captures that were found at launch or retained since, and still have no project. */
  listOrphanCaptures(): Promise<MediaFile[]>;

  /** Lists a retained capture as an unreadable project, so that the user can delete it. */
  markCaptureUnreadable(file: MediaFile): Promise<void>;
}
