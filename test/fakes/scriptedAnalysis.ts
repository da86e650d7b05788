import { getMarginRatio } from '../../src/domain/effectRules';
import { throwIfAborted } from '../../src/domain/errors';
import { addMargin } from '../../src/domain/geometry';
import type {
  FaceDetector,
  ObjectTracker,
  TrackObjectRequest,
} from '../../src/services/interfaces';
import type { NormalizedBox } from '../../src/types/geometry';
import type { Hook } from './hook';

export interface ScriptedFaceDetector extends FaceDetector {
  /** The same boxes on every frame, or the boxes for each timestamp. The default is none. */
  setFaces(faces: NormalizedBox[] | ((timestampMs: number) => NormalizedBox[])): void;
  /** Runs before each detection. */
  setHook(hook: ((timestampMs: number) => void | Promise<void>) | undefined): void;
}

export function createScriptedFaceDetector(): ScriptedFaceDetector {
  let faces: Parameters<ScriptedFaceDetector['setFaces']>[0] = [];
  let hook: Parameters<ScriptedFaceDetector['setHook']>[0];
  return {
    // Finds a face of any size, so that a frame is never split into tiles.
    smallestFace: { sizeRatio: 0, sizePx: 1 },
    setFaces(nextFaces) {
      faces = nextFaces;
    },
    setHook(nextHook) {
      hook = nextHook;
    },
    async detectFaces({ timestampMs }) {
      await hook?.(timestampMs);
      const boxes = typeof faces === 'function' ? faces(timestampMs) : faces;
      return boxes.map(box => ({ ...box, confidence: 1 }));
    },
  };
}

/** The object's box at a time, without a margin, or `undefined` once it is lost. */
export type ObjectPath = (
  timestampMs: number,
  startBox: NormalizedBox,
) => NormalizedBox | undefined;

export interface ScriptedObjectTracker extends ObjectTracker {
  requests: TrackObjectRequest[];
  /** By default the object stays where its box was drawn. */
  setPath(path: ObjectPath): void;
  /** Runs after each sample's progress was reported. */
  setHook(hook: Hook | undefined): void;
}

const SAMPLE_INTERVAL_MS = 100;

export function createScriptedObjectTracker(): ScriptedObjectTracker {
  const requests: TrackObjectRequest[] = [];
  let path: ObjectPath = (_timestampMs, startBox) => startBox;
  let hook: Hook | undefined;
  return {
    requests,
    setPath(nextPath) {
      path = nextPath;
    },
    setHook(nextHook) {
      hook = nextHook;
    },
    async trackObject(request, { signal, onProgress }) {
      requests.push(request);
      const { source, box, kind, direction } = request;
      const marginRatio = getMarginRatio(kind);
      const firstMs = Math.floor(request.timestampMs);
      const sign = direction === 'forward' ? 1 : -1;
      const spanMs = direction === 'forward' ? (source.durationMs ?? 0) - firstMs : firstMs;
      const keyframes = [{ ...addMargin(box, marginRatio), tMs: firstMs, confidence: 1 }];
      let isLost = false;
      for (let offsetMs = 0; offsetMs < spanMs && !isLost;) {
        offsetMs = Math.min(offsetMs + SAMPLE_INTERVAL_MS, spanMs);
        onProgress(offsetMs / spanMs);
        await hook?.();
        throwIfAborted(signal);
        const tMs = firstMs + sign * offsetMs;
        const objectBox = path(tMs, box);
        isLost = !objectBox;
        if (objectBox) {
          keyframes.push({ ...addMargin(objectBox, marginRatio), tMs, confidence: 1 });
        }
      }
      const lastMs = keyframes[keyframes.length - 1].tMs;
      return {
        startMs: Math.min(firstMs, lastMs),
        endMs: Math.max(firstMs, lastMs),
        keyframes: keyframes.sort((first, second) => first.tMs - second.tMs),
        reviewMarkers: isLost ? [{ reason: 'targetLost', startMs: lastMs, endMs: lastMs }] : [],
      };
    },
  };
}
