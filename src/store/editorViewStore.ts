import { createStore, type StoreApi } from 'zustand/vanilla';
import { getDefaultAppearance } from '../domain/effectRules';
import type { ReviewMoment } from '../domain/reviewMarkers';
import { FITTED_VIEWPORT, type Viewport } from '../domain/viewport';
import type { Appearance, EffectSet, MaskShape } from '../types/effect';
import type { NormalizedBox, Size, ViewPoint } from '../types/geometry';
import type { Settings } from '../types/settings';

export type EditorTool = 'pen' | 'faces' | 'target' | 'select';
export type PenShape = 'stroke' | 'rectangle';

/**
 * What one open editor shows besides the project. It changes on every frame of a gesture and is
 * never saved or undone, so it stays out of Redux.
 */
export interface EditorViewState {
  tool: EditorTool;
  penAppearance: Appearance;
  penWidthNorm: number;
  penShape: PenShape;
  /** The box drawn with the Target tool, before it becomes an effect. */
  targetBox: NormalizedBox | null;
  /** The Pen's shape under the finger. */
  draftShape: MaskShape | null;
  /** The effects as the gesture in progress would leave them. */
  draftEffectSet: EffectSet | null;
  /** Where a finger is drawing or dragging. The loupe magnifies this point. */
  touchPoint: ViewPoint | null;
  isBrushPreviewVisible: boolean;
  /** True while the user holds the compare button to see the original. */
  isComparing: boolean;
  /** The uncertain moment that the user is checking. */
  reviewMoment: ReviewMoment | null;
  canvasSize: Size;
  viewport: Viewport;
}

export type EditorViewStore = StoreApi<EditorViewState>;

export function createEditorViewStore(settings: Settings): EditorViewStore {
  return createStore<EditorViewState>(() => ({
    tool: 'faces',
    penAppearance: getDefaultAppearance(settings),
    penWidthNorm: settings.defaultWidthNorm,
    penShape: 'stroke',
    targetBox: null,
    draftShape: null,
    draftEffectSet: null,
    touchPoint: null,
    isBrushPreviewVisible: false,
    isComparing: false,
    reviewMoment: null,
    canvasSize: { width: 0, height: 0 },
    viewport: FITTED_VIEWPORT,
  }));
}
