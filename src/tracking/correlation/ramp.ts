import { clamp } from '../../domain/geometry';

/** 0 at `start`, 1 at `end`, linear between them and constant beyond. `end` may be the smaller. */
export function computeRamp(value: number, start: number, end: number): number {
  return clamp((value - start) / (end - start), 0, 1);
}
