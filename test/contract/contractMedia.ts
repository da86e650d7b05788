// The media that the contract cases expect. Each runner encodes it in its own way.

import type { Rgb } from '../fakes/generatedMediaEngine';

export const MARKER_COLOR: Rgb = [200, 40, 40];

export function getFrameGrey(frameIndex: number): number {
  return 30 + 10 * frameIndex;
}

const WIDTH = 160;
const HEIGHT = 96;
/** Ten frames 100 ms apart, then ten frames 50 ms apart. */
const TIMESTAMPS_MS = Array.from({ length: 20 }, (_, index) =>
  index < 10 ? index * 100 : 1000 + (index - 10) * 50,
);

/** The top-left quarter shows the orientation, and the grey of the rest identifies the frame. */
function getPixel(x: number, y: number, timestampMs: number): Rgb {
  const grey = getFrameGrey(TIMESTAMPS_MS.indexOf(timestampMs));
  return x < WIDTH / 2 && y < HEIGHT / 2 ? MARKER_COLOR : [grey, grey, grey];
}

export const CONTRACT_PHOTO = { width: WIDTH, height: HEIGHT, getPixel };

export const CONTRACT_VIDEO = {
  ...CONTRACT_PHOTO,
  durationMs: 1500,
  timestampsMs: TIMESTAMPS_MS,
  hasAudio: true,
};
