import { parseArgs, type ParseArgsConfig } from 'node:util';
import { FULL_FRAME, getIntersectionArea } from '../../src/domain/geometry';
import type { NormalizedBox } from '../../src/types/geometry';

type Options = NonNullable<ParseArgsConfig['options']>;

/** Parses `<media>` and the given options. An unknown option throws. */
export function parseCommand<CommandOptions extends Options>(
  args: string[],
  options: CommandOptions,
) {
  const { values, positionals } = parseArgs({ args, options, allowPositionals: true });
  if (positionals.length !== 1) {
    throw new Error(`Expected one media file, got ${positionals.length}`);
  }
  return { mediaPath: positionals[0], values };
}

export function requireOption(name: string, value: string | undefined): string {
  if (!value) {
    throw new Error(`--${name} is required`);
  }
  return value;
}

/** Unlike `Number`, gives NaN for an empty text. */
function parseNumber(text: string): number {
  return text.trim() === '' ? NaN : Number(text);
}

export function parseConfidence(text: string): number {
  const confidence = parseNumber(text);
  if (!(confidence >= 0 && confidence <= 1)) {
    throw new Error(`--min-confidence is "${text}", expected a number from 0 to 1`);
  }
  return confidence;
}

/** The editor's minimum for a drawn box does not apply: a benchmark's labels can be smaller. */
export function parseBox(text: string): NormalizedBox {
  const numbers = text.split(',').map(parseNumber);
  const [x, y, w, h] = numbers;
  const box = { x, y, w, h };
  if (numbers.length !== 4 || !numbers.every(number => Math.abs(number) <= 1)) {
    throw new Error(`--box is "${text}", expected x,y,w,h as shares of the frame from 0 to 1`);
  }
  if (getIntersectionArea(box, FULL_FRAME) === 0) {
    throw new Error(`--box "${text}" covers no part of the frame`);
  }
  return box;
}
