import { getFrameByteCount } from '../../domain/pixels';
import type { Size } from '../../types/geometry';
import type { PixelFrame } from '../../types/media';
import type { Detection, Sample } from './types';

const MAX_HISTORY_BYTE_COUNT = 30_000_000;
/** 4 s at 15 samples a second. It also bounds the work of following one face backward. */
export const MAX_HISTORY_SAMPLE_COUNT = 60;
/** Keeps a small face wide enough to track, and two seconds within the byte limit. */
const MAX_PIXEL_COUNT = 640 * 360;

/** The latest samples of the current shot, through which a new face is followed backward. */
export interface SampleHistory {
  /** Oldest first. */
  samples: Sample[];
  /** Copies `frame`. The oldest sample's buffer is reused once the history is full. */
  addSample(frame: PixelFrame, detections: Detection[]): Sample;
  dropSamplesBefore(timestampMs: number): void;
}

function getDownscaledSize({ width, height }: Size): Size {
  const scale = Math.min(1, Math.sqrt(MAX_PIXEL_COUNT / (width * height)));
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}

/** Nearest neighbour, a whole pixel at a time: under Hermes, averaging costs ten times more. */
function downscalePixels(source: PixelFrame, target: PixelFrame): void {
  const sourcePixels = new Uint32Array(source.pixels, 0, source.width * source.height);
  const targetPixels = new Uint32Array(target.pixels);
  const { width, height } = target;
  if (sourcePixels.length === targetPixels.length) {
    targetPixels.set(sourcePixels);
    return;
  }
  const columnStep = source.width / width;
  for (let row = 0, index = 0; row < height; row++) {
    const sourceRow = Math.floor(((row + 0.5) * source.height) / height);
    let position = sourceRow * source.width + columnStep / 2;
    for (const rowEnd = index + width; index < rowEnd; index++, position += columnStep) {
      targetPixels[index] = sourcePixels[position | 0];
    }
  }
}

/** Every frame that is added must have the same size. */
export function createSampleHistory(): SampleHistory {
  const samples: Sample[] = [];

  function addSample(source: PixelFrame, detections: Detection[]): Sample {
    const size = getDownscaledSize(source);
    const byteCount = getFrameByteCount(size);
    const isFull =
      samples.length >= MAX_HISTORY_SAMPLE_COUNT ||
      (samples.length + 1) * byteCount > MAX_HISTORY_BYTE_COUNT;
    const evictedSample = isFull ? samples.shift() : undefined;
    const pixels = evictedSample?.frame.pixels ?? new ArrayBuffer(byteCount);
    const sample = { frame: { ...size, pixels, timestampMs: source.timestampMs }, detections };
    downscalePixels(source, sample.frame);
    samples.push(sample);
    return sample;
  }

  function dropSamplesBefore(timestampMs: number): void {
    samples.splice(0, samples.filter(({ frame }) => frame.timestampMs < timestampMs).length);
  }

  return { samples, addSample, dropSamplesBefore };
}
