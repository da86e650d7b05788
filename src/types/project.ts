export type MediaType = 'photo' | 'video';
export type Rotation = 0 | 90 | 180 | 270;

/** A media file and what probing it found. */
export interface SourceMedia {
  mediaType: MediaType;
  /** Absolute path of the private copy. The project file stores it relative. */
  sourceUri: string;
  /** Pixels of the upright frame. */
  width: number;
  height: number;
  durationMs: number | null;
  fps: number | null;
  hasAudio: boolean;
  rotation: Rotation;
}

export interface Project extends SourceMedia {
  id: string;
  /** A `camera` project holds the only copy of its media. */
  origin: 'import' | 'camera';
  /** Absolute path of a JPEG of the masked picture; null while none shows the current effects. */
  thumbnailUri: string | null;
  createdAt: string;
  updatedAt: string;
}

/** An index entry: all that a card needs, so that the grid reads no project file. */
export interface ProjectSummary extends Pick<
  Project,
  'id' | 'mediaType' | 'durationMs' | 'origin' | 'thumbnailUri' | 'createdAt' | 'updatedAt'
> {
  /** False if the project file is damaged or has a newer format. */
  isReadable: boolean;
}
