import type { NormalizedPoint } from '../types/geometry';
import { clampToFrame } from './geometry';

/**
 * Inserts a point between each pair of touch samples, on the cubic through their neighbours (the
 * four-point subdivision scheme). Every sample is kept, so no corner that the finger reached is cut.
 */
export function smoothStroke(samples: NormalizedPoint[]): NormalizedPoint[] {
  return samples.flatMap((start, index) => {
    if (index === samples.length - 1) {
      return [start];
    }
    const before = samples[Math.max(index - 1, 0)];
    const end = samples[index + 1];
    const after = samples[Math.min(index + 2, samples.length - 1)];
    const midpoint = {
      x: (9 * (start.x + end.x) - before.x - after.x) / 16,
      y: (9 * (start.y + end.y) - before.y - after.y) / 16,
    };
    return [start, clampToFrame(midpoint)];
  });
}
