import { dragBox } from '../../../../domain/boxDrag';
import { findBoxHandleAt } from '../../../../domain/hitTest';
import { createMaskIndex } from '../../../../domain/maskIndex';
import { correctTrack } from '../../../../domain/trackEdits';
import { toNormalizedPoint } from '../../../../domain/viewport';
import type { EffectSet } from '../../../../types/effect';
import type { NormalizedBox, ViewPoint, ViewRect } from '../../../../types/geometry';
import type { Interaction, InteractionContext } from './interaction';
import { getDrawnBox } from './penInteractions';

/** Maps a finger's position to the moved or resized box. `undefined` if the touch missed the box. */
function createBoxDrag(box: NormalizedBox, startPoint: ViewPoint, frameRect: ViewRect) {
  const handle = findBoxHandleAt(box, startPoint, frameRect);
  const from = toNormalizedPoint(startPoint, frameRect);
  return (
    handle &&
    ((point: ViewPoint) => dragBox(box, handle, from, toNormalizedPoint(point, frameRect)))
  );
}

/** Moves or resizes the Target tool's box, or draws a new one if the touch is elsewhere. */
export function startTargetDrag(
  { frameRect, viewStore }: InteractionContext,
  startPoint: ViewPoint,
): Interaction {
  const initialBox = viewStore.getState().targetBox;
  const getDraggedBox = initialBox && createBoxDrag(initialBox, startPoint, frameRect);
  return {
    moveTo(point) {
      const targetBox = getDraggedBox?.(point) ?? getDrawnBox(startPoint, point, frameRect);
      viewStore.setState({ targetBox, touchPoint: point });
    },
    finish: () => viewStore.setState({ touchPoint: null }),
    cancel: () => viewStore.setState({ targetBox: initialBox, touchPoint: null }),
  };
}

/** Corrects the selected effect's box on the displayed frame, if the touch is on that box. */
export function startCorrectionDrag(
  { effectSet, selectedEffectId, frameRect, viewStore, actions }: InteractionContext,
  startPoint: ViewPoint,
): Interaction | undefined {
  const effect = effectSet.effects.find(({ id }) => id === selectedEffectId);
  const shape =
    effect && createMaskIndex(effectSet).getRegion(effect, actions.getDisplayedMs()).shape;
  const getDraggedBox = shape?.type === 'box' && createBoxDrag(shape.box, startPoint, frameRect);
  if (!effect || !getDraggedBox) {
    return undefined;
  }
  let lastPoint = startPoint;
  const correctBox = (current: EffectSet) =>
    correctTrack(current, effect.id, actions.getDisplayedMs(), getDraggedBox(lastPoint));

  return {
    moveTo(point) {
      lastPoint = point;
      actions.previewEdit(correctBox);
      viewStore.setState({ touchPoint: point });
    },
    finish() {
      actions.applyEdit(correctBox);
      viewStore.setState({ touchPoint: null });
    },
    cancel() {
      actions.discardPreview();
      viewStore.setState({ touchPoint: null });
    },
  };
}
