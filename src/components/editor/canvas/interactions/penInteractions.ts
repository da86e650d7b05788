import { MAX_STROKE_POINT_COUNT } from '../../../../config/limits';
import { enforceMinimumSize } from '../../../../domain/boxDrag';
import { addFixedBox, addStroke } from '../../../../domain/effectCreation';
import { getStrokeRadius } from '../../../../domain/effectRules';
import { clampToFrame, createBox } from '../../../../domain/geometry';
import { smoothStroke } from '../../../../domain/strokeSmoothing';
import { getViewDistance, toNormalizedPoint, toViewPoint } from '../../../../domain/viewport';
import type {
  NormalizedBox,
  NormalizedPoint,
  ViewPoint,
  ViewRect,
} from '../../../../types/geometry';
import { distinguishTap, type Interaction, type InteractionContext } from './interaction';

/** Points. Closer touch samples add jitter and no shape. */
const MIN_SAMPLE_DISTANCE = 2;
/** Smoothing doubles the samples. */
const MAX_SAMPLE_COUNT = MAX_STROKE_POINT_COUNT / 2;

function clearDraft({ viewStore }: InteractionContext) {
  viewStore.setState({ draftShape: null, touchPoint: null });
}

/** The box between two touches, limited to the frame. */
export function getDrawnBox(from: ViewPoint, to: ViewPoint, frameRect: ViewRect): NormalizedBox {
  const toCorner = (point: ViewPoint) => clampToFrame(toNormalizedPoint(point, frameRect));
  return enforceMinimumSize(createBox(toCorner(from), toCorner(to)));
}

export function startStroke(context: InteractionContext, startPoint: ViewPoint): Interaction {
  const { project, frameRect, viewStore, actions } = context;
  const { penAppearance: appearance, penWidthNorm: widthNorm } = viewStore.getState();
  const brushRadius = getStrokeRadius(widthNorm, frameRect);
  const touchMs = actions.getDisplayedMs();
  let samples: NormalizedPoint[] = [];
  let sampledPoint: ViewPoint | undefined;

  function commitStroke() {
    // A pending seek can change the frame under the finger. Both frames are then masked.
    const timestampMs = Math.min(touchMs, actions.getDisplayedMs());
    const stroke = { widthNorm, points: smoothStroke(samples) };
    actions.applyEdit(effectSet =>
      addStroke(effectSet, stroke, timestampMs, { project, appearance }),
    );
  }

  function moveTo(point: ViewPoint) {
    const sample = clampToFrame(toNormalizedPoint(point, frameRect));
    const touchesFrame = getViewDistance(point, toViewPoint(sample, frameRect)) <= brushRadius;
    const hasMoved = !sampledPoint || getViewDistance(sampledPoint, point) >= MIN_SAMPLE_DISTANCE;
    if (!hasMoved || (samples.length === 0 && !touchesFrame)) {
      return;
    }
    if (samples.length === MAX_SAMPLE_COUNT) {
      // A stroke at the limit continues as a new one, so nothing that was drawn is lost.
      commitStroke();
      samples = samples.slice(-1);
    }
    samples.push(sample);
    sampledPoint = point;
    const draftShape = { type: 'stroke', points: smoothStroke(samples), widthNorm } as const;
    viewStore.setState({ draftShape, touchPoint: point });
  }

  moveTo(startPoint);
  return {
    moveTo,
    finish() {
      if (samples.length > 0) {
        commitStroke();
      }
      clearDraft(context);
    },
    cancel: () => clearDraft(context),
  };
}

export function startRectangle(context: InteractionContext, startPoint: ViewPoint): Interaction {
  const { project, frameRect, viewStore, actions } = context;
  const creationContext = { project, appearance: viewStore.getState().penAppearance };
  let box = getDrawnBox(startPoint, startPoint, frameRect);
  return distinguishTap(startPoint, {
    moveTo(point) {
      box = getDrawnBox(startPoint, point, frameRect);
      viewStore.setState({ draftShape: { type: 'box', box }, touchPoint: point });
    },
    finish() {
      const timestampMs = actions.getDisplayedMs();
      actions.applyEdit(effectSet =>
        addFixedBox(effectSet, 'pen', box, timestampMs, creationContext),
      );
      clearDraft(context);
    },
    cancel: () => clearDraft(context),
  });
}
