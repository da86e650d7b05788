import { expect } from '@playwright/test';
import type { PixelFrame } from '../../../src/types/media';
import { getColorAt } from '../../../test/contract/contractHelpers';
import { runFfmpeg } from './ffmpegTools';
import { getTestPath } from './headlessRunner';

/** An FFmpeg source: light grey, with a red top-left quarter. */
export function getPictureSource(size = '320x240', seconds = 1, frameRate = 10): string {
  const background = `color=c=0xc8c8c8:s=${size}:d=${seconds}:r=${frameRate},format=yuv444p`;
  return `${background},drawbox=w=iw/2:h=ih/2:c=0xc82828:t=fill`;
}

/** One second of the picture, in H.264 with AAC sound. */
export function createVideo(name = 'source.mp4', source = getPictureSource()): string {
  runFfmpeg`-f lavfi -i ${source} -f lavfi -i sine -shortest -pix_fmt yuv420p -f mp4 ${`file:${getTestPath(name)}`}`;
  return getTestPath(name);
}

export function createPhoto(name = 'source.jpg', source = getPictureSource()): string {
  runFfmpeg`-f lavfi -i ${source} -frames:v 1 -q:v 2 -update 1 ${getTestPath(name)}`;
  return getTestPath(name);
}

export function getColorName(frame: PixelFrame, x: number, y: number): string {
  const [red, green, blue] = getColorAt(frame, x, y);
  if (Math.max(red, green, blue) < 40) {
    return 'black';
  }
  if (red > 150 && green < 90 && blue < 90) {
    return 'red';
  }
  return [red, green, blue].every(value => Math.abs(value - 200) < 20)
    ? 'grey'
    : `${[red, green, blue]}`;
}

/** Expects the upright picture on every frame, with a solid mask on MASK_BOX. */
export function expectMaskedPicture(frames: PixelFrame[]): void {
  const quarters = frames.map(frame =>
    [0.25, 0.75].flatMap(y => [0.25, 0.75].map(x => getColorName(frame, x, y))).join(' '),
  );
  expect(new Set(quarters)).toEqual(new Set(['red grey grey black']));
}
