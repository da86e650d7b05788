import type { NormalizedBox, NormalizedPoint, Size, ViewPoint, ViewRect } from '../types/geometry';
import { clamp } from './geometry';

export interface Viewport {
  /** 1 fits the whole frame into the canvas. */
  zoom: number;
  /** The point of the frame at the centre of the canvas. */
  center: NormalizedPoint;
}

export type TouchPair = [ViewPoint, ViewPoint];

export const FITTED_VIEWPORT: Viewport = { zoom: 1, center: { x: 0.5, y: 0.5 } };
const MAX_ZOOM = 10;

/** Centres a frame that is smaller than the canvas, and otherwise leaves no gap beside it. */
function getFrameOffset(canvasLength: number, frameLength: number, center: number): number {
  return frameLength <= canvasLength
    ? (canvasLength - frameLength) / 2
    : clamp(canvasLength / 2 - center * frameLength, canvasLength - frameLength, 0);
}

/** Where the whole frame lies on the canvas. */
export function getFrameRect(canvasSize: Size, sourceSize: Size, viewport: Viewport): ViewRect {
  const scale =
    viewport.zoom *
    Math.min(canvasSize.width / sourceSize.width, canvasSize.height / sourceSize.height);
  const width = sourceSize.width * scale;
  const height = sourceSize.height * scale;
  return {
    viewX: getFrameOffset(canvasSize.width, width, viewport.center.x),
    viewY: getFrameOffset(canvasSize.height, height, viewport.center.y),
    width,
    height,
  };
}

export function toNormalizedPoint(point: ViewPoint, frameRect: ViewRect): NormalizedPoint {
  return {
    x: (point.viewX - frameRect.viewX) / frameRect.width,
    y: (point.viewY - frameRect.viewY) / frameRect.height,
  };
}

export function toViewPoint(point: NormalizedPoint, frameRect: ViewRect): ViewPoint {
  return {
    viewX: frameRect.viewX + point.x * frameRect.width,
    viewY: frameRect.viewY + point.y * frameRect.height,
  };
}

export function toViewRect(box: NormalizedBox, frameRect: ViewRect): ViewRect {
  return {
    ...toViewPoint(box, frameRect),
    width: box.w * frameRect.width,
    height: box.h * frameRect.height,
  };
}

export function getViewDistance(first: ViewPoint, second: ViewPoint): number {
  return Math.hypot(first.viewX - second.viewX, first.viewY - second.viewY);
}

function getMidpoint([first, second]: TouchPair): ViewPoint {
  return { viewX: (first.viewX + second.viewX) / 2, viewY: (first.viewY + second.viewY) / 2 };
}

/** Zooms and pans so that the picture between two fingers stays between them. */
export function pinchViewport(
  viewport: Viewport,
  canvasSize: Size,
  sourceSize: Size,
  previousTouches: TouchPair,
  touches: TouchPair,
): Viewport {
  const frameRect = getFrameRect(canvasSize, sourceSize, viewport);
  const anchor = toNormalizedPoint(getMidpoint(previousTouches), frameRect);
  const pinchScale = getViewDistance(...touches) / Math.max(getViewDistance(...previousTouches), 1);
  const zoom = clamp(viewport.zoom * pinchScale, 1, MAX_ZOOM);
  const scale = zoom / viewport.zoom;
  const midpoint = getMidpoint(touches);
  return {
    zoom,
    center: {
      x: anchor.x + (canvasSize.width / 2 - midpoint.viewX) / (frameRect.width * scale),
      y: anchor.y + (canvasSize.height / 2 - midpoint.viewY) / (frameRect.height * scale),
    },
  };
}
