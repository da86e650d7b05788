import type { NormalizedBox, NormalizedPoint } from './geometry';

export type EffectKind = 'pen' | 'face' | 'target';
export type EffectStyle = 'mosaic' | 'blur' | 'solid';

export interface Appearance {
  style: EffectStyle;
  /** Integer, 1 to 100. A solid effect keeps it for a later change of style. */
  strength: number;
}

/** Integers, both inclusive. Both are 0 on a photo. */
export interface TimeSpan {
  startMs: number;
  endMs: number;
}

export interface Effect extends Appearance, TimeSpan {
  id: string;
  projectId: string;
  kind: EffectKind;
  /** Stored in English, such as "Face 2". The interface translates it. */
  label: string;
  enabled: boolean;
  /** How the app departed from the user's defaults; null once the user changes the appearance. */
  automaticAdjustment: 'strengthRaised' | 'solidApplied' | null;
  createdAt: string;
}

export interface PenStroke {
  effectId: string;
  /** Diameter, as a share of the frame's short side. */
  widthNorm: number;
  /** A polyline with round caps and joins. One point is a dot. */
  points: NormalizedPoint[];
}

/** The mask as drawn at `tMs`, margin included. */
export interface Keyframe extends NormalizedBox {
  /** Integer. */
  tMs: number;
  confidence: number;
  /** Set on a keyframe that the user positioned. A later correction nearby does not move it. */
  isManual?: true;
}

export type ReviewReason =
  'targetLost' | 'faceBegan' | 'faceEnded' | 'gapBridged' | 'ambiguousCrossing' | 'lowConfidence';

/** A span at which tracking was unsure. */
export interface ReviewMarker extends TimeSpan {
  reason: ReviewReason;
}

export interface Track {
  effectId: string;
  identityIndex: number | null;
  /** At least one, with strictly increasing `tMs`. The first and last hold beyond their times. */
  keyframes: Keyframe[];
  /** A fixed box has one keyframe, and moving it moves it on every frame. */
  isFixed: boolean;
  reviewMarkers: ReviewMarker[];
}

/** Every effect has exactly one stroke or one track. Immutable: an edit shares what it keeps. */
export interface EffectSet {
  effects: Effect[];
  strokes: PenStroke[];
  tracks: Track[];
}

export interface HistoryEntry {
  before: EffectSet;
  after: EffectSet;
}

/** What tracking found for one face or target, before it becomes an effect. */
export interface TrackingResult extends TimeSpan, Pick<Track, 'keyframes' | 'reviewMarkers'> {}

export type TrackingDirection = 'forward' | 'backward';

export type MaskShape =
  | { type: 'box'; box: NormalizedBox }
  | { type: 'stroke'; points: NormalizedPoint[]; widthNorm: number };

/** One effect on one frame: all that the renderer needs. */
export interface Mask extends Appearance {
  shape: MaskShape;
}
