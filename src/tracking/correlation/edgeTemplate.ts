import { scaleBox } from '../../domain/geometry';
import type { NormalizedBox } from '../../types/geometry';
import type { PixelFrame } from '../../types/media';
import {
  createPlane,
  getVisibleRange,
  GREEN_OFFSET,
  type IndexRange,
  type Plane,
  samplePlane,
} from './sampling';

/** Samples along each side. The outer two are only neighbours for derivatives. */
export const EDGE_MAP_SIDE = 32;
/** The map's size in boxes. It includes the object's outline, which says most about its size. */
export const EDGE_MAP_SCALE = 1.3;
/** Gradient magnitude (of 255) at which an edge counts half. */
const HALF_EDGE_MAGNITUDE = 12;

/** Gradients of at most unit length, so that lighting and blur change them little. */
export interface EdgeField {
  x: Float32Array;
  y: Float32Array;
}

/** The edges in and around one box. Only the rows and columns in its ranges are in the frame. */
export interface EdgeMap extends EdgeField {
  luma: Plane;
  columns: IndexRange;
  rows: IndexRange;
}

/** A running average of edge maps. */
export interface EdgeTemplate extends EdgeField {
  /** Running squared error of each sample. It is high on background and on moving parts. */
  variance: Float32Array;
}

function createField(): Float32Array {
  return new Float32Array(EDGE_MAP_SIDE * EDGE_MAP_SIDE);
}

export function createEdgeMap(): EdgeMap {
  const range = { start: 0, end: 0 };
  const luma = createPlane(EDGE_MAP_SIDE);
  return { x: createField(), y: createField(), luma, columns: range, rows: range };
}

export function createEdgeTemplate({ x, y }: EdgeMap): EdgeTemplate {
  return { x: x.slice(), y: y.slice(), variance: createField() };
}

export function sampleEdges(map: EdgeMap, frame: PixelFrame, box: NormalizedBox): void {
  const region = scaleBox(box, EDGE_MAP_SCALE);
  samplePlane(map.luma, frame, region, GREEN_OFFSET);
  const columns = getVisibleRange(region.x, region.w, EDGE_MAP_SIDE);
  const rows = getVisibleRange(region.y, region.h, EDGE_MAP_SIDE);
  map.columns = { start: columns.start + 1, end: columns.end - 1 };
  map.rows = { start: rows.start + 1, end: rows.end - 1 };

  const { x, y } = map;
  const { values, side } = map.luma;
  const { sqrt } = Math;
  for (let row = map.rows.start; row < map.rows.end; row++) {
    const end = row * side + map.columns.end;
    for (let index = row * side + map.columns.start; index < end; index++) {
      const dx = values[index + 1] - values[index - 1];
      const dy = values[index + side] - values[index - side];
      const norm = sqrt(dx * dx + dy * dy) + HALF_EDGE_MAGNITUDE;
      x[index] = dx / norm;
      y[index] = dy / norm;
    }
  }
}

export function trainEdgeTemplate(
  template: EdgeTemplate,
  map: EdgeMap,
  learningRate: number,
): void {
  const { x: templateX, y: templateY, variance } = template;
  const { x, y, rows, columns } = map;
  for (let row = rows.start; row < rows.end; row++) {
    const end = row * EDGE_MAP_SIDE + columns.end;
    for (let index = row * EDGE_MAP_SIDE + columns.start; index < end; index++) {
      const errorX = x[index] - templateX[index];
      const errorY = y[index] - templateY[index];
      templateX[index] += learningRate * errorX;
      templateY[index] += learningRate * errorY;
      variance[index] += learningRate * (errorX * errorX + errorY * errorY - variance[index]);
    }
  }
}
