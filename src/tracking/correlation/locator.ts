import { clamp } from '../../domain/geometry';
import type { NormalizedBox, Size } from '../../types/geometry';
import type { PixelFrame } from '../../types/media';
import { centerOnColors, measureColorCentroid } from './colorCentering';
import { classifyColors, createColorModel, getColorScore, trainColorModel } from './colorModel';
import { createObjectWeighting } from './objectWeighting';
import {
  CELL_COUNT,
  createSearchPatch,
  extractPatch,
  getCellRect,
  GRID_SIDE,
  type SearchPatch,
} from './searchPatch';
import { computeFilterResponse, createTranslationFilter, trainFilter } from './translationFilter';

/** Context around the object, in geometric means of its sides, so a thin plate gets enough too. */
const CONTEXT_RATIO = 1.5;
/** Share of the colour score in the choice between peaks. More lets a similar colour nearby win. */
const COLOR_WEIGHT = 0.2;
/** Colour only chooses between cells whose response reaches this share of the highest. */
const MIN_CANDIDATE_RATIO = 0.5;
/** Colour is scored on this share of the box's sides, because its corners are often background. */
const COLOR_BOX_SCALE = 0.8;

/** Learning rates are the share of a model that one frame replaces: 0.035 is a memory of about 1 s. */
const DEFAULT_SETTINGS = { learningRate: 0.035, objectColorLearningRate: 0.035, colorBitCount: 3 };
/**
 * The object's colours are remembered for 4 s, so a box that slips does not learn the background's.
 * That many frames also fill a finer histogram, which separates dark clothes from a dark background.
 */
const DRIFT_CORRECTION_SETTINGS = {
  learningRate: 0.028,
  objectColorLearningRate: 0.0084,
  colorBitCount: 4,
};

export interface Match {
  box: NormalizedBox;
  /** Height of the filter's response at `box`. */
  peak: number;
  /** 0 to 1: how much the colours in `box` belong to the object and not its surroundings. */
  colorScore: number;
  /** Distance from the expected position, as a share of the searched region. */
  offsetRatio: number;
  patch: SearchPatch;
}

/** Finds the object's position at a given size. */
export interface Locator {
  /** Searches around `expectedBox`. Leaves the patch of `keptMatch` intact, and no other. */
  findMatch(frame: PixelFrame, expectedBox: NormalizedBox, keptMatch?: Match): Match;
  /** Corrects the drift of `box`, in the frame of `match`, by the object's colours. */
  centerBox(match: Match, box: NormalizedBox, quality: number): NormalizedBox;
  /** `box` is the final position in the frame of `match`. `weight`, 0 to 1, scales the rate. */
  learnAppearance(match: Match, box: NormalizedBox, weight: number): void;
}

/** Position, -0.5 to 0.5, of the vertex of the parabola through three neighbouring values. */
function getVertexOffset(before: number, center: number, after: number): number {
  const curvature = 2 * center - before - after;
  return curvature > 0 ? clamp((after - before) / (2 * curvature), -0.5, 0.5) : 0;
}

function getMaximum(values: Float32Array): number {
  let maximum = 0;
  for (let index = 0, { length } = values; index < length; index++) {
    if (values[index] > maximum) {
      maximum = values[index];
    }
  }
  return maximum;
}

function getRegionScale(box: NormalizedBox, frameSize: Size): Size {
  const width = box.w * frameSize.width;
  const height = box.h * frameSize.height;
  const context = CONTEXT_RATIO * Math.sqrt(width * height);
  return { width: 1 + context / width, height: 1 + context / height };
}

export function createLocator(
  firstFrame: PixelFrame,
  firstBox: NormalizedBox,
  hasDriftCorrection: boolean,
): Locator {
  const settings = hasDriftCorrection ? DRIFT_CORRECTION_SETTINGS : DEFAULT_SETTINGS;
  const regionScale = getRegionScale(firstBox, firstFrame);
  const patches = [createSearchPatch(), createSearchPatch()];
  const filter = createTranslationFilter(patches[0]);
  const colorModel = createColorModel(settings.colorBitCount);
  const objectWeighting = hasDriftCorrection ? createObjectWeighting(patches[0]) : undefined;

  function getRegion(box: NormalizedBox): NormalizedBox {
    const w = box.w * regionScale.width;
    const h = box.h * regionScale.height;
    return { x: box.x + (box.w - w) / 2, y: box.y + (box.h - h) / 2, w, h };
  }

  function findBestCell(response: Float32Array, patch: SearchPatch, box: NormalizedBox) {
    const { width, height } = getCellRect(patch, box);
    const columnRadius = Math.floor((width * COLOR_BOX_SCALE) / 2);
    const rowRadius = Math.floor((height * COLOR_BOX_SCALE) / 2);
    const minResponse = getMaximum(response) * MIN_CANDIDATE_RATIO;
    classifyColors(colorModel, patch);
    let best = { cell: (CELL_COUNT + GRID_SIDE) / 2, score: 0, colorScore: 0 };
    for (let cell = GRID_SIDE; cell < CELL_COUNT - GRID_SIDE; cell++) {
      if (response[cell] > minResponse) {
        const column = cell % GRID_SIDE;
        const row = (cell - column) / GRID_SIDE;
        const colorScore = getColorScore(colorModel, column, row, columnRadius, rowRadius);
        const score = (1 - COLOR_WEIGHT) * response[cell] + COLOR_WEIGHT * colorScore;
        if (score > best.score) {
          best = { cell, score, colorScore };
        }
      }
    }
    return best;
  }

  function findMatch(frame: PixelFrame, expectedBox: NormalizedBox, keptMatch?: Match): Match {
    const patch = keptMatch?.patch === patches[0] ? patches[1] : patches[0];
    extractPatch(patch, frame, getRegion(expectedBox));
    const response = computeFilterResponse(filter, patch);
    const { cell, colorScore } = findBestCell(response, patch, expectedBox);
    const peak = response[cell];
    const column =
      (cell % GRID_SIDE) + getVertexOffset(response[cell - 1], peak, response[cell + 1]);
    const row =
      Math.floor(cell / GRID_SIDE) +
      getVertexOffset(response[cell - GRID_SIDE], peak, response[cell + GRID_SIDE]);
    const offsetX = (column + 0.5) / GRID_SIDE - 0.5;
    const offsetY = (row + 0.5) / GRID_SIDE - 0.5;
    const box = {
      ...expectedBox,
      x: expectedBox.x + offsetX * patch.region.w,
      y: expectedBox.y + offsetY * patch.region.h,
    };
    return { box, peak, colorScore, offsetRatio: Math.hypot(offsetX, offsetY), patch };
  }

  function trainModels(
    patch: SearchPatch,
    box: NormalizedBox,
    learningRate: number,
    objectColorLearningRate: number,
  ): void {
    const templateSpectra = objectWeighting?.computeSpectra(patch, box) ?? patch.spectra;
    trainFilter(filter, patch, templateSpectra, box, learningRate);
    trainColorModel(colorModel, patch, box, {
      object: objectColorLearningRate,
      background: learningRate,
    });
  }

  extractPatch(patches[0], firstFrame, getRegion(firstBox));
  trainModels(patches[0], firstBox, 1, 1);
  const firstCentroid = measureColorCentroid(colorModel, patches[0], firstBox);
  return {
    findMatch,
    centerBox: ({ patch }, box, quality) =>
      centerOnColors(box, measureColorCentroid(colorModel, patch, box), firstCentroid, quality),
    learnAppearance: ({ patch }, box, weight) =>
      trainModels(
        patch,
        box,
        settings.learningRate * weight,
        settings.objectColorLearningRate * weight,
      ),
  };
}
