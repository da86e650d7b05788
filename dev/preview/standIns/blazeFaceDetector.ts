import { loadAndCompile, loadLiteRt, Tensor, type CompiledModel } from '@litertjs/core';
import modelUrl from '@mediapipe/face_detection/face_detection_full_range.tflite?url';
import { getIou, getLongSide } from '../../../src/domain/geometry';
import type { FaceDetector } from '../../../src/services/interfaces';
import type { DetectedFace, PixelFrame } from '../../../src/types/media';
import { createPixelContext, readPixels } from './pixelCanvas';
import { yieldToEventLoop } from './yieldToEventLoop';

const INPUT_SIZE = 192;
const GRID_SIZE = 48;
const GRID_STRIDE = INPUT_SIZE / GRID_SIZE;
/** A box (centre offset and size) and six landmarks, in input pixels. */
const VALUES_PER_ANCHOR = 16;
const MIN_CONFIDENCE = 0.3;
const MAX_DISTINCT_FACE_IOU = 0.3;

async function loadModel(): Promise<CompiledModel> {
  await loadLiteRt('/');
  return loadAndCompile(modelUrl, { accelerator: 'wasm' });
}

/** RGB in -1..1. The frame keeps its aspect ratio and sits at the top left of the square. */
function getInputValues(
  frame: PixelFrame,
  inputContext: OffscreenCanvasRenderingContext2D,
): Float32Array<ArrayBuffer> {
  const frameContext = createPixelContext(frame);
  const imageData = new ImageData(new Uint8ClampedArray(frame.pixels), frame.width, frame.height);
  frameContext.putImageData(imageData, 0, 0);
  const scale = INPUT_SIZE / getLongSide(frame);
  inputContext.fillRect(0, 0, INPUT_SIZE, INPUT_SIZE);
  inputContext.drawImage(frameContext.canvas, 0, 0, frame.width * scale, frame.height * scale);

  const pixels = readPixels(inputContext);
  const values = new Float32Array(INPUT_SIZE * INPUT_SIZE * 3);
  for (let pixelIndex = 0; pixelIndex < INPUT_SIZE * INPUT_SIZE; pixelIndex++) {
    for (let channel = 0; channel < 3; channel++) {
      values[pixelIndex * 3 + channel] = pixels[pixelIndex * 4 + channel] / 127.5 - 1;
    }
  }
  return values;
}

function decodeFaces(
  frame: PixelFrame,
  regressors: ArrayLike<number>,
  logits: ArrayLike<number>,
): DetectedFace[] {
  const scale = INPUT_SIZE / getLongSide(frame);
  const scaledWidth = frame.width * scale;
  const scaledHeight = frame.height * scale;
  const faces: DetectedFace[] = [];
  for (let anchorIndex = 0; anchorIndex < logits.length; anchorIndex++) {
    const confidence = 1 / (1 + Math.exp(-logits[anchorIndex]));
    if (confidence >= MIN_CONFIDENCE) {
      const offset = anchorIndex * VALUES_PER_ANCHOR;
      const centerX = ((anchorIndex % GRID_SIZE) + 0.5) * GRID_STRIDE + regressors[offset];
      const centerY =
        (Math.floor(anchorIndex / GRID_SIZE) + 0.5) * GRID_STRIDE + regressors[offset + 1];
      const w = regressors[offset + 2] / scaledWidth;
      const h = regressors[offset + 3] / scaledHeight;
      const x = centerX / scaledWidth - w / 2;
      const y = centerY / scaledHeight - h / 2;
      faces.push({ x, y, w, h, confidence });
    }
  }
  return faces;
}

function suppressDuplicates(faces: DetectedFace[]): DetectedFace[] {
  const keptFaces: DetectedFace[] = [];
  for (const face of faces.toSorted((first, second) => second.confidence - first.confidence)) {
    if (keptFaces.every(keptFace => getIou(keptFace, face) <= MAX_DISTINCT_FACE_IOU)) {
      keptFaces.push(face);
    }
  }
  return keptFaces;
}

export function createBlazeFaceDetector(): FaceDetector {
  const inputContext = createPixelContext({ width: INPUT_SIZE, height: INPUT_SIZE });
  let modelPromise: Promise<CompiledModel> | undefined;

  return {
    // On group photos, recall is flat down to this ratio and falls to a third at 0.03.
    smallestFace: { sizeRatio: 0.05, sizePx: 12 },
    async detectFaces(frame) {
      const values = getInputValues(frame, inputContext);
      modelPromise ??= loadModel();
      const model = await modelPromise;
      const input = new Tensor(values, [1, INPUT_SIZE, INPUT_SIZE, 3]);
      const outputs = await model.run(input);
      const [regressors, logits] = outputs.map(output => output.toTypedArray());
      const faces = suppressDuplicates(decodeFaces(frame, regressors, logits));
      [input, ...outputs].forEach(tensor => tensor.delete());
      // Inference runs on this thread. Without a task boundary the page could not paint.
      await yieldToEventLoop();
      return faces;
    },
  };
}
