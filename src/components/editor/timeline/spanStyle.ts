import { clamp } from '../../../domain/geometry';
import type { TimeSpan } from '../../../types/effect';

/** A time as a share of a bar that stands for the whole clip. */
export function toPercent(timeMs: number, durationMs: number): `${number}%` {
  return `${clamp(timeMs / durationMs, 0, 1) * 100}%`;
}

/** The position of a span within such a bar. */
export function getSpanStyle(span: TimeSpan, durationMs: number) {
  return {
    left: toPercent(span.startMs, durationMs),
    width: toPercent(span.endMs - span.startMs, durationMs),
  };
}
