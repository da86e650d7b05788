import { findRegionAt } from '../../../../domain/hitTest';
import { createMaskIndex } from '../../../../domain/maskIndex';
import type { ViewPoint } from '../../../../types/geometry';
import { startCorrectionDrag, startTargetDrag } from './boxInteractions';
import { distinguishTap, type Interaction, type InteractionContext } from './interaction';
import { startRectangle, startStroke } from './penInteractions';

function selectRegionAt({ effectSet, frameRect, actions }: InteractionContext, point: ViewPoint) {
  const regions = createMaskIndex(effectSet).getRegionsAt(actions.getDisplayedMs());
  const region = findRegionAt(regions, point, frameRect);
  if (region) {
    actions.selectEffect(region.effect);
  } else {
    actions.clearSelection();
  }
}

/** Decides what one finger does with the current tool. A tap selects, except with the Pen. */
export function startInteraction(context: InteractionContext, point: ViewPoint): Interaction {
  const { tool, penShape, targetBox } = context.viewStore.getState();
  const handleTap = () => selectRegionAt(context, point);
  switch (tool) {
    case 'pen':
      return penShape === 'stroke' ? startStroke(context, point) : startRectangle(context, point);
    case 'target':
      // A stray tap must not discard a box that has not been tracked yet.
      return distinguishTap(
        point,
        startTargetDrag(context, point),
        targetBox ? undefined : handleTap,
      );
    case 'select':
    case 'faces':
      return distinguishTap(point, startCorrectionDrag(context, point), handleTap);
  }
}
