import type { EffectKind, EffectSet, TrackingDirection, TrackingResult } from '../../types/effect';
import type { NormalizedBox, Size } from '../../types/geometry';
import type { JobContext } from '../../types/job';
import type { SourceMedia } from '../../types/project';
import type { ExportMode } from '../../types/settings';

export interface FaceAnalyzer {
  /** One result per identity, ordered by start time and then from left to right. */
  analyzeFaces(source: SourceMedia, job: JobContext): Promise<TrackingResult[]>;
}

export interface TrackObjectRequest {
  source: SourceMedia;
  /** Timestamp of the frame that `box` was drawn on. */
  timestampMs: number;
  /** The object itself, without a margin. */
  box: NormalizedBox;
  /** Decides the margin of each keyframe, and how the tracker corrects its drift. */
  kind: EffectKind;
  direction: TrackingDirection;
}

export interface ObjectTracker {
  /**
   * The result always covers the start frame, and its keyframes ascend in either direction. An
   * object lost inside the frame has a `targetLost` marker on the last frame that was followed.
   */
  trackObject(request: TrackObjectRequest, job: JobContext): Promise<TrackingResult>;
}

export interface ExportOptions {
  mode: ExportMode;
  includeAudio: boolean;
}

export interface ExportEstimate {
  outputSize: Size;
  byteCount: number;
  /** True if the source is above the export's pixel limit. */
  isScaledDown: boolean;
}

export interface ExportRequest extends ExportOptions {
  source: SourceMedia;
  effectSet: EffectSet;
  outputPath: string;
}

// Both exporters fail closed: after any rejection there is no file at `outputPath`.

export interface VideoExporter {
  estimateExport(source: SourceMedia, options: ExportOptions): Promise<ExportEstimate>;
  exportVideo(request: ExportRequest, job: JobContext): Promise<void>;
}

export interface PhotoExporter {
  estimateExport(source: SourceMedia): Promise<ExportEstimate>;
  exportPhoto(request: ExportRequest, job: JobContext): Promise<void>;
}

export interface ThumbnailRenderer {
  /** A Base64 JPEG of the masked picture, for a project card. */
  renderProjectThumbnail(source: SourceMedia, effectSet: EffectSet): Promise<string>;
}
