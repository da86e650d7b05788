// Each coordinate space has its own field names, so that the compiler rejects a mix-up.

/** Pixels of a frame, or points of a view. */
export interface Size {
  width: number;
  height: number;
}

/** 0 to 1 across the upright frame, origin at the top left. */
export interface NormalizedPoint {
  x: number;
  y: number;
}

/** `x` and `y` are the top-left corner. A box can extend past the frame. */
export interface NormalizedBox {
  x: number;
  y: number;
  w: number;
  h: number;
}

/** Pixels of one frame. */
export interface PixelRect {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Points from the top left of the editor's canvas. */
export interface ViewPoint {
  viewX: number;
  viewY: number;
}

/** Points from the top left of the editor's canvas. */
export interface ViewRect extends ViewPoint, Size {}
