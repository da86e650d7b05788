import { clamp, interpolateBox, scaleBox } from '../../domain/geometry';
import type { NormalizedBox } from '../../types/geometry';
import type { PixelFrame } from '../../types/media';
import {
  type AxisFit,
  compareEdges,
  type EdgeComparison,
  getEdgeSimilarity,
} from './edgeComparison';
import {
  createEdgeMap,
  createEdgeTemplate,
  EDGE_MAP_SCALE,
  EDGE_MAP_SIDE,
  type EdgeTemplate,
  sampleEdges,
  trainEdgeTemplate,
} from './edgeTemplate';
import { computeRamp } from './ramp';

/** The recent template keeps up with a fast change, and the stable one takes its drift back out. */
const RECENT_LEARNING_RATE = 0.4;
const STABLE_LEARNING_RATE = 0.05;
/** A background that keeps flowing one way, as a road does, stretches the stable template too. */
const LONG_TERM_LEARNING_RATE = 0.015;
/** Similarities between which its step goes from ignored to applied. A poor match shrinks the box. */
const MIN_LONG_TERM_SIMILARITY = 0.4;
const FULL_LONG_TERM_SIMILARITY = 0.6;

/**
 * Filter peaks between which alignment goes from ignored to fully applied. The texture of an object
 * that turns slides and narrows while its outline stays, and following it would collapse the box.
 */
const MIN_RIGID_PEAK = 0.1;
const FULL_RIGID_PEAK = 0.35;
/** Similarities between which a change of size goes from ignored to fully applied. */
const MIN_SIZE_SIMILARITY = 0.2;
const FULL_SIZE_SIMILARITY = 0.6;
/** The same for the aspect ratio, which rests on half as many edges and so needs a closer match. */
const MIN_ASPECT_SIMILARITY = 0.5;
const FULL_ASPECT_SIMILARITY = 0.9;
/** Share of the way back to the first aspect ratio in each step that cannot measure it. */
const ASPECT_RETURN_RATE = 0.02;

/** One step is valid for about one sample of displacement, at the middle or at the map's border. */
const MAX_SHIFT = 1;
const MAX_STRETCH = 2 / EDGE_MAP_SIDE;

/** A poorer match than this may be an object whose size changed by more than one step can follow. */
const SCALE_SEARCH_SIMILARITY = 0.75;
/** With the reach of the steps that follow, these cover a change of 30% in one frame. */
const SCALE_SEARCH_FACTOR = 1.1;
const MAX_SCALE_SEARCH_STEP_COUNT = 3;
/** What another size must gain, and reach, so that noise never resizes the box. */
const MIN_SIMILARITY_GAIN = 0.1;
const MIN_RESCALED_SIMILARITY = 0.55;

export interface Alignment {
  box: NormalizedBox;
  /** Correlation with the learnt edges, -1 to 1. */
  similarity: number;
}

/** Measures width and height separately, because a car that turns changes one and not the other. */
export interface BoxAligner {
  /** `box` must be centred on the object. `peak` is the filter's response there. */
  alignBox(frame: PixelFrame, box: NormalizedBox, peak: number): Alignment;
  /** `weight` is 0 to 1, and scales the learning rates. */
  learnAppearance(frame: PixelFrame, box: NormalizedBox, weight: number): void;
}

/** Displacement of the box's centre, as a share of the box's side. */
function getCenterShift({ shift, centroid }: AxisFit, stretch: number): number {
  const sampleShift = clamp(shift - stretch * centroid, -MAX_SHIFT, MAX_SHIFT);
  return (sampleShift * EDGE_MAP_SCALE) / EDGE_MAP_SIDE;
}

function applyComparison(
  { box, similarity }: Alignment,
  { horizontal, vertical }: EdgeComparison,
  rigidity: number,
  firstAspectRatio: number,
): NormalizedBox {
  const sizeGain = rigidity * computeRamp(similarity, MIN_SIZE_SIMILARITY, FULL_SIZE_SIMILARITY);
  const aspectGain =
    rigidity * computeRamp(similarity, MIN_ASPECT_SIMILARITY, FULL_ASPECT_SIMILARITY);
  const commonStretch =
    (horizontal.stretch * horizontal.stretchWeight + vertical.stretch * vertical.stretchWeight) /
    (horizontal.stretchWeight + vertical.stretchWeight);
  const getStretch = ({ stretch }: AxisFit) =>
    clamp(
      sizeGain * commonStretch + aspectGain * (stretch - commonStretch),
      -MAX_STRETCH,
      MAX_STRETCH,
    );
  const stretchX = getStretch(horizontal);
  const stretchY = getStretch(vertical);
  const aspectError = Math.log((firstAspectRatio * box.h) / box.w);
  const aspectReturn = (ASPECT_RETURN_RATE * (1 - aspectGain) * aspectError) / 2;

  const w = box.w * Math.exp(stretchX + aspectReturn);
  const h = box.h * Math.exp(stretchY - aspectReturn);
  return {
    x: box.x + (box.w - w) / 2 + sizeGain * getCenterShift(horizontal, stretchX) * box.w,
    y: box.y + (box.h - h) / 2 + sizeGain * getCenterShift(vertical, stretchY) * box.h,
    w,
    h,
  };
}

export function createBoxAligner(
  firstFrame: PixelFrame,
  firstBox: NormalizedBox,
  hasDriftCorrection: boolean,
): BoxAligner {
  const map = createEdgeMap();
  sampleEdges(map, firstFrame, firstBox);
  const recentTemplate = createEdgeTemplate(map);
  const stableTemplate = createEdgeTemplate(map);
  const longTermTemplate = hasDriftCorrection ? createEdgeTemplate(map) : undefined;

  /** Leaves the edges of `box` in `map`. */
  function measureBox(frame: PixelFrame, box: NormalizedBox, template: EdgeTemplate): Alignment {
    sampleEdges(map, frame, box);
    return { box, similarity: getEdgeSimilarity(template, map) };
  }

  /** Climbs towards larger sizes, or failing that towards smaller ones. */
  function searchScale(frame: PixelFrame, start: Alignment): NormalizedBox | undefined {
    let best = start;
    for (const factor of [SCALE_SEARCH_FACTOR, 1 / SCALE_SEARCH_FACTOR]) {
      for (let step = 0; step < MAX_SCALE_SEARCH_STEP_COUNT; step++) {
        const next = measureBox(frame, scaleBox(best.box, factor), recentTemplate);
        if (next.similarity <= best.similarity) {
          break;
        }
        best = next;
      }
      if (best !== start) {
        break;
      }
    }
    const minSimilarity = Math.max(MIN_RESCALED_SIMILARITY, start.similarity + MIN_SIMILARITY_GAIN);
    return best.similarity >= minSimilarity ? best.box : undefined;
  }

  function alignBox(frame: PixelFrame, box: NormalizedBox, peak: number): Alignment {
    const rigidity = computeRamp(peak, MIN_RIGID_PEAK, FULL_RIGID_PEAK);
    function runStep(startBox: NormalizedBox, template: EdgeTemplate): Alignment {
      const start = measureBox(frame, startBox, template);
      const comparison = compareEdges(template, map);
      return {
        ...start,
        box: applyComparison(start, comparison, rigidity, firstBox.w / firstBox.h),
      };
    }

    let recent = runStep(box, recentTemplate);
    const rescaledBox =
      recent.similarity < SCALE_SEARCH_SIMILARITY && searchScale(frame, { ...recent, box });
    if (rescaledBox) {
      recent = runStep(rescaledBox, recentTemplate);
    }
    const stable = runStep(recent.box, stableTemplate);
    const similarity = (recent.similarity + stable.similarity) / 2;
    if (!longTermTemplate) {
      return { box: stable.box, similarity };
    }
    const longTerm = runStep(stable.box, longTermTemplate);
    const weight = computeRamp(
      longTerm.similarity,
      MIN_LONG_TERM_SIMILARITY,
      FULL_LONG_TERM_SIMILARITY,
    );
    return { box: interpolateBox(stable.box, longTerm.box, weight), similarity };
  }

  function learnAppearance(frame: PixelFrame, box: NormalizedBox, weight: number): void {
    sampleEdges(map, frame, box);
    trainEdgeTemplate(recentTemplate, map, RECENT_LEARNING_RATE * weight);
    trainEdgeTemplate(stableTemplate, map, STABLE_LEARNING_RATE * weight);
    if (longTermTemplate) {
      trainEdgeTemplate(longTermTemplate, map, LONG_TERM_LEARNING_RATE * weight);
    }
  }

  return { alignBox, learnAppearance };
}
