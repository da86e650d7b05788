import { clamp } from '../../domain/geometry';
import type { NormalizedBox } from '../../types/geometry';
import type { PixelFrame } from '../../types/media';
import { type AxisFit, compareEdges, type EdgeComparison } from './edgeComparison';
import {
  createEdgeMap,
  createEdgeTemplate,
  EDGE_MAP_SCALE,
  EDGE_MAP_SIDE,
  sampleEdges,
  trainEdgeTemplate,
} from './edgeTemplate';
import { computeRamp } from './ramp';

/** The recent template keeps up with a fast change, and the stable one takes its drift back out. */
const RECENT_LEARNING_RATE = 0.4;
const STABLE_LEARNING_RATE = 0.05;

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

export interface Alignment {
  box: NormalizedBox;
  /** Mean correlation with the two templates, -1 to 1. */
  similarity: number;
}

/** Measures width and height separately, because a car that turns changes one and not the other. */
export interface BoxAligner {
  /** `box` must be within a few percent of the object. `peak` is the filter's response there. */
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
  box: NormalizedBox,
  { horizontal, vertical, similarity }: EdgeComparison,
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

export function createBoxAligner(firstFrame: PixelFrame, firstBox: NormalizedBox): BoxAligner {
  const map = createEdgeMap();
  sampleEdges(map, firstFrame, firstBox);
  const recentTemplate = createEdgeTemplate(map);
  const stableTemplate = createEdgeTemplate(map);

  function alignBox(frame: PixelFrame, initialBox: NormalizedBox, peak: number): Alignment {
    const rigidity = computeRamp(peak, MIN_RIGID_PEAK, FULL_RIGID_PEAK);
    let box = initialBox;
    let similarity = 0;
    for (const template of [recentTemplate, stableTemplate]) {
      sampleEdges(map, frame, box);
      const comparison = compareEdges(template, map);
      box = applyComparison(box, comparison, rigidity, firstBox.w / firstBox.h);
      similarity += comparison.similarity / 2;
    }
    return { box, similarity };
  }

  function learnAppearance(frame: PixelFrame, box: NormalizedBox, weight: number): void {
    sampleEdges(map, frame, box);
    trainEdgeTemplate(recentTemplate, map, RECENT_LEARNING_RATE * weight);
    trainEdgeTemplate(stableTemplate, map, STABLE_LEARNING_RATE * weight);
  }

  return { alignBox, learnAppearance };
}
