import { clamp, scaleBox } from '../../domain/geometry';
import type { NormalizedBox, PixelRect } from '../../types/geometry';
import type { PixelFrame } from '../../types/media';
import { type ComplexSignal, computeFft, createSignal } from './fft';
import {
  BLUE_OFFSET,
  createPlane,
  getVisibleRange,
  GREEN_OFFSET,
  type Plane,
  RED_OFFSET,
  samplePlane,
} from './sampling';

/**
 * A patch is GRID_SIDE x GRID_SIDE cells, transformed as one row-by-row signal. That equals a 2D
 * correlation whose rows wrap into each other, and the taper is zero where they do.
 */
export const GRID_SIDE = 32;
export const CELL_COUNT = GRID_SIDE * GRID_SIDE;
/** Two luma samples a cell and axis, and a border of one sample for the gradients. */
const LUMA_SIDE = 2 * GRID_SIDE + 2;

/** Gradient magnitude (of 255) that compression noise reaches. Normalization does not amplify it. */
const NOISE_MAGNITUDE = 8;
/** Bring luma and chroma (0 to 255) to about the variance of the gradient features. */
const LUMA_GAIN = 2 / 255;
const CHROMA_GAIN = 2 / 255;

const HANN_WINDOW = new Float32Array(GRID_SIDE).map(
  (_, index) => Math.sin((Math.PI * (index + 0.5)) / GRID_SIDE) ** 2,
);

/** The features of one frame region. Its buffers are reused from frame to frame. */
export interface SearchPatch {
  region: NormalizedBox;
  luma: Plane;
  red: Plane;
  blue: Plane;
  green: Float32Array;
  /** The Hann window, and zero outside the frame. */
  taper: Float32Array;
  /** Each complex channel holds two real features, so one transform serves both. */
  channels: Record<'direction' | 'orientation' | 'intensity' | 'chroma', ComplexSignal>;
  spectra: ComplexSignal[];
  /** A transform overwrites its input, so it runs on this copy of a channel. */
  fftInput: ComplexSignal;
}

export function createSearchPatch(): SearchPatch {
  const channels = {
    direction: createSignal(),
    orientation: createSignal(),
    intensity: createSignal(),
    chroma: createSignal(),
  };
  return {
    region: { x: 0, y: 0, w: 1, h: 1 },
    luma: createPlane(LUMA_SIDE),
    red: createPlane(GRID_SIDE),
    blue: createPlane(GRID_SIDE),
    green: new Float32Array(CELL_COUNT),
    taper: new Float32Array(CELL_COUNT),
    channels,
    spectra: Object.values(channels).map(createSignal),
    fftInput: createSignal(),
  };
}

function computeTaper({ region, taper }: SearchPatch): void {
  const columns = getVisibleRange(region.x, region.w, GRID_SIDE);
  const rows = getVisibleRange(region.y, region.h, GRID_SIDE);
  taper.fill(0);
  for (let row = rows.start; row < rows.end; row++) {
    const rowWeight = HANN_WINDOW[row];
    for (let column = columns.start, { end } = columns; column < end; column++) {
      taper[row * GRID_SIDE + column] = rowWeight * HANN_WINDOW[column];
    }
  }
}

/**
 * Describes each cell's four gradients by the first two Fourier terms of their angle histogram:
 * `direction` keeps an edge's polarity, and `orientation` survives a change of background. This is
 * a HOG descriptor without bins. Dividing by the cell's own magnitude removes contrast and blur.
 */
function computeGradientFeatures({ luma, green, taper, channels }: SearchPatch): void {
  const { values, side } = luma;
  const { real: directionX, imaginary: directionY } = channels.direction;
  const { real: orientationX, imaginary: orientationY } = channels.orientation;
  const edgeStrength = channels.intensity.real;
  const { sqrt } = Math;

  for (let row = 0, cell = 0; row < GRID_SIDE; row++) {
    let top = (2 * row + 1) * side + 1;
    for (let column = 0; column < GRID_SIDE; column++, cell++, top += 2) {
      const bottom = top + side;
      const topLeft = values[top];
      const topRight = values[top + 1];
      const bottomLeft = values[bottom];
      const bottomRight = values[bottom + 1];
      const dx0 = topRight - values[top - 1];
      const dx1 = values[top + 2] - topLeft;
      const dx2 = bottomRight - values[bottom - 1];
      const dx3 = values[bottom + 2] - bottomLeft;
      const dy0 = bottomLeft - values[top - side];
      const dy1 = bottomRight - values[top - side + 1];
      const dy2 = values[bottom + side] - topLeft;
      const dy3 = values[bottom + side + 1] - topRight;

      const xx = (dx0 * dx0 + dx1 * dx1 + dx2 * dx2 + dx3 * dx3) / 4;
      const yy = (dy0 * dy0 + dy1 * dy1 + dy2 * dy2 + dy3 * dy3) / 4;
      const xy = (dx0 * dy0 + dx1 * dy1 + dx2 * dy2 + dx3 * dy3) / 4;
      const magnitude = sqrt(xx + yy);
      const norm = magnitude + NOISE_MAGNITUDE;
      const gain = taper[cell] / norm;

      directionX[cell] = ((dx0 + dx1 + dx2 + dx3) / 4) * gain;
      directionY[cell] = ((dy0 + dy1 + dy2 + dy3) / 4) * gain;
      orientationX[cell] = ((xx - yy) / norm) * gain;
      orientationY[cell] = ((2 * xy) / norm) * gain;
      edgeStrength[cell] = (magnitude - norm / 2) * gain;
      green[cell] = (topLeft + topRight + bottomLeft + bottomRight) / 4;
    }
  }
}

function computeColorFeatures({ red, green, blue, taper, channels }: SearchPatch): void {
  const reds = red.values;
  const blues = blue.values;
  const brightness = channels.intensity.imaginary;
  const { real: redChroma, imaginary: blueChroma } = channels.chroma;
  for (let cell = 0; cell < CELL_COUNT; cell++) {
    const weight = taper[cell];
    const greenValue = green[cell];
    brightness[cell] = (greenValue - 128) * LUMA_GAIN * weight;
    redChroma[cell] = (reds[cell] - greenValue) * CHROMA_GAIN * weight;
    blueChroma[cell] = (blues[cell] - greenValue) * CHROMA_GAIN * weight;
  }
}

/** Fills `patch` with the colours and the feature spectra of `region`. */
export function extractPatch(patch: SearchPatch, frame: PixelFrame, region: NormalizedBox): void {
  patch.region = region;
  samplePlane(patch.luma, frame, scaleBox(region, LUMA_SIDE / (2 * GRID_SIDE)), GREEN_OFFSET);
  samplePlane(patch.red, frame, region, RED_OFFSET);
  samplePlane(patch.blue, frame, region, BLUE_OFFSET);
  computeTaper(patch);
  computeGradientFeatures(patch);
  computeColorFeatures(patch);
  Object.values(patch.channels).forEach(({ real, imaginary }, index) => {
    patch.fftInput.real.set(real);
    patch.fftInput.imaginary.set(imaginary);
    computeFft(patch.fftInput, patch.spectra[index]);
  });
}

/** The share, 0 to 1, of each cell along one axis that lies from `start` over `length` cells. */
export function getCellCoverage(start: number, length: number): Float32Array {
  return new Float32Array(GRID_SIDE).map((_, index) =>
    clamp(Math.min(index + 1 - start, start + length - index), 0, 1),
  );
}

/** `box` in cells of `patch`. The centre of cell 0 is at 0.5. */
export function getCellRect({ region }: SearchPatch, box: NormalizedBox): PixelRect {
  return {
    left: ((box.x - region.x) / region.w) * GRID_SIDE,
    top: ((box.y - region.y) / region.h) * GRID_SIDE,
    width: (box.w / region.w) * GRID_SIDE,
    height: (box.h / region.h) * GRID_SIDE,
  };
}
