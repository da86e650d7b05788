import { colors, effectColors } from '../../../config/theme';
import { getStrokeRadius, isActiveAt } from '../../../domain/effectRules';
import type { MaskIndex, Region } from '../../../domain/maskIndex';
import { getFrameRect, toNormalizedPoint } from '../../../domain/viewport';
import type { EditorViewState } from '../../../store/editorViewStore';
import type { Effect, Mask, MaskShape } from '../../../types/effect';
import type { Size, ViewPoint, ViewRect } from '../../../types/geometry';
import type { PixelFrame } from '../../../types/media';

export interface Outline {
  /** Absent for a shape that is not an effect yet. */
  effect?: Effect;
  shape: MaskShape;
  color: string;
  /** Dashed means that nothing is masked inside it on this frame. */
  isDashed: boolean;
  hasHandles: boolean;
}

/** Everything on the canvas at one instant. The masks and outlines belong to `frame`. */
export interface Scene {
  frame: PixelFrame;
  masks: Mask[];
  /** The Pen's mask that is not an effect yet. */
  draftMask: Mask | null;
  outlines: Outline[];
  canvasSize: Size;
  frameRect: ViewRect;
  brush: { center: ViewPoint; radius: number } | null;
  loupeFocus: ViewPoint | null;
}

interface SceneInput {
  frame: PixelFrame;
  sourceSize: Size;
  maskIndex: MaskIndex;
  /** Both are those of `frame`. */
  regions: Region[];
  masks: Mask[];
  selectedEffect: Effect | undefined;
  canEdit: boolean;
  view: EditorViewState;
}

function getOutlines(input: SceneInput): Outline[] {
  const { frame, maskIndex, regions, selectedEffect, canEdit, view } = input;
  const outlines: Outline[] = regions
    .filter(({ effect }) => effect.kind === 'face' && !effect.enabled && effect !== selectedEffect)
    .map(region => ({ ...region, color: colors.text, isDashed: true, hasHandles: false }));

  if (selectedEffect) {
    const { effect, shape } = maskIndex.getRegion(selectedEffect, frame.timestampMs);
    outlines.push({
      effect,
      shape,
      color: effect.enabled ? effectColors[effect.kind] : colors.text,
      isDashed: !effect.enabled || !isActiveAt(effect, frame.timestampMs),
      hasHandles: canEdit,
    });
  }
  if (view.targetBox) {
    const shape = { type: 'box', box: view.targetBox } as const;
    outlines.push({ shape, color: effectColors.target, isDashed: false, hasHandles: canEdit });
  }
  if (view.draftShape?.type === 'box') {
    const shape = view.draftShape;
    outlines.push({ shape, color: effectColors.pen, isDashed: false, hasHandles: false });
  }
  return outlines;
}

function getBrush(view: EditorViewState, frameRect: ViewRect): Scene['brush'] {
  const radius = getStrokeRadius(view.penWidthNorm, frameRect);
  if (view.touchPoint && view.draftShape?.type === 'stroke') {
    return { center: view.touchPoint, radius };
  }
  const center = { viewX: view.canvasSize.width / 2, viewY: view.canvasSize.height / 2 };
  return view.isBrushPreviewVisible ? { center, radius } : null;
}

/** The shape under the finger, or the brush preview. */
function getDraftShape(view: EditorViewState, brush: Scene['brush'], frameRect: ViewRect) {
  if (view.draftShape || !brush) {
    return view.draftShape;
  }
  const points = [toNormalizedPoint(brush.center, frameRect)];
  return { type: 'stroke', points, widthNorm: view.penWidthNorm } as const;
}

export function createScene(input: SceneInput): Scene {
  const { frame, sourceSize, view } = input;
  const frameRect = getFrameRect(view.canvasSize, sourceSize, view.viewport);
  const brush = getBrush(view, frameRect);
  const draftShape = getDraftShape(view, brush, frameRect);

  return {
    frame,
    masks: view.isComparing ? [] : input.masks,
    draftMask: draftShape && { ...view.penAppearance, shape: draftShape },
    outlines: view.isComparing ? [] : getOutlines(input),
    canvasSize: view.canvasSize,
    frameRect,
    brush,
    loupeFocus: view.touchPoint,
  };
}
