import { scaleBox } from '../../domain/geometry';
import type { NormalizedBox } from '../../types/geometry';
import type { PixelFrame } from '../../types/media';
import {
  BLUE_OFFSET,
  createPlane,
  getVisibleRange,
  GREEN_OFFSET,
  type Plane,
  RED_OFFSET,
  samplePlane,
} from './sampling';

const CHANNEL_OFFSETS = [RED_OFFSET, GREEN_OFFSET, BLUE_OFFSET];
/** The thumbnail covers the box and a rim, at a resolution that motion blur does not change. */
const THUMBNAIL_SIDE = 6;
const THUMBNAIL_SCALE = 1.3;
/** With the thumbnail's resolution, this reaches about three boxes in every direction. */
const AREA_SIDE = 32;
/** Samples around the expected position, which the correlation filter has searched already. */
const SEARCHED_RADIUS = 1.5;
/** How many earlier proposals are skipped, so that one look-alike cannot take every attempt. */
const RECENT_PROPOSAL_COUNT = 2;
/** A memory of about 10 frames: colours are compared directly, so they must follow the lighting. */
const THUMBNAIL_LEARNING_RATE = 0.1;

/** Proposes where a missing object may be, by comparing colour thumbnails over a large area. */
export interface WideSearch {
  proposeBox(frame: PixelFrame, expectedBox: NormalizedBox): NormalizedBox | undefined;
  /** `weight` is 0 to 1, and scales the learning rate. */
  learnAppearance(frame: PixelFrame, box: NormalizedBox, weight: number): void;
}

/** Sum of squared differences. It stops early, with a partial sum, once that exceeds `maxError`. */
function getMatchError(
  thumbnails: Float32Array[],
  areas: Plane[],
  origin: number,
  maxError: number,
): number {
  let error = 0;
  for (let channel = 0; channel < areas.length; channel++) {
    const thumbnail = thumbnails[channel];
    const { values } = areas[channel];
    for (let row = 0, index = 0; row < THUMBNAIL_SIDE && error < maxError; row++) {
      const start = origin + row * AREA_SIDE;
      for (let column = 0; column < THUMBNAIL_SIDE; column++, index++) {
        const difference = values[start + column] - thumbnail[index];
        error += difference * difference;
      }
    }
  }
  return error;
}

export function createWideSearch(firstFrame: PixelFrame, firstBox: NormalizedBox): WideSearch {
  const sample = createPlane(THUMBNAIL_SIDE);
  const thumbnails = CHANNEL_OFFSETS.map(() => new Float32Array(sample.values.length));
  const areas = CHANNEL_OFFSETS.map(() => createPlane(AREA_SIDE));
  let recentProposals: NormalizedBox[] = [];

  function trainThumbnails(frame: PixelFrame, box: NormalizedBox, learningRate: number): void {
    thumbnails.forEach((thumbnail, channel) => {
      samplePlane(sample, frame, scaleBox(box, THUMBNAIL_SCALE), CHANNEL_OFFSETS[channel]);
      sample.values.forEach((value, index) => {
        thumbnail[index] += learningRate * (value - thumbnail[index]);
      });
    });
    recentProposals = [];
  }

  function proposeBox(frame: PixelFrame, expectedBox: NormalizedBox): NormalizedBox | undefined {
    const region = scaleBox(expectedBox, (THUMBNAIL_SCALE * AREA_SIDE) / THUMBNAIL_SIDE);
    areas.forEach((area, channel) => samplePlane(area, frame, region, CHANNEL_OFFSETS[channel]));
    const columns = getVisibleRange(region.x, region.w, AREA_SIDE);
    const rows = getVisibleRange(region.y, region.h, AREA_SIDE);
    const stepX = region.w / AREA_SIDE;
    const stepY = region.h / AREA_SIDE;
    const searchedBoxes = [expectedBox, ...recentProposals];
    const centerIndex = (AREA_SIDE - THUMBNAIL_SIDE) / 2;

    let proposal: NormalizedBox | undefined;
    let minError = Infinity;
    for (let row = rows.start; row <= rows.end - THUMBNAIL_SIDE; row++) {
      for (let column = columns.start; column <= columns.end - THUMBNAIL_SIDE; column++) {
        const error = getMatchError(thumbnails, areas, row * AREA_SIDE + column, minError);
        if (error < minError) {
          const x = expectedBox.x + (column - centerIndex) * stepX;
          const y = expectedBox.y + (row - centerIndex) * stepY;
          const isSearched = searchedBoxes.some(
            box => Math.hypot((box.x - x) / stepX, (box.y - y) / stepY) <= SEARCHED_RADIUS,
          );
          if (!isSearched) {
            minError = error;
            proposal = { ...expectedBox, x, y };
          }
        }
      }
    }
    if (proposal) {
      recentProposals = [proposal, ...recentProposals].slice(0, RECENT_PROPOSAL_COUNT);
    }
    return proposal;
  }

  trainThumbnails(firstFrame, firstBox, 1);
  return {
    proposeBox,
    learnAppearance: (frame, box, weight) =>
      trainThumbnails(frame, box, THUMBNAIL_LEARNING_RATE * weight),
  };
}
