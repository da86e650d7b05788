import { EDGE_MAP_SIDE, type EdgeMap, type EdgeTemplate } from './edgeTemplate';

/** Squared error at which a sample counts a quarter. Occluders and background lie above it. */
const OUTLIER_ERROR = 0.3;
/** Keeps every divisor positive when the box is featureless or outside the frame. */
const EPSILON = 1e-3;

/** The least-squares motion of the edges along one axis, in samples of the map. */
export interface AxisFit {
  /** Displacement at `centroid`. */
  shift: number;
  /** Where the edges are concentrated, from the middle of the map. */
  centroid: number;
  /** Relative change of length. */
  stretch: number;
  /** How firmly the edges determine `stretch`. */
  stretchWeight: number;
}

export interface EdgeComparison {
  horizontal: AxisFit;
  vertical: AxisFit;
}

/** Weighted sums over the samples, for a linear regression of displacement on position. */
interface AxisSums {
  weight: number;
  position: number;
  squaredPosition: number;
  displacement: number;
  product: number;
}

function createAxisSums(): AxisSums {
  return { weight: EPSILON, position: 0, squaredPosition: 0, displacement: 0, product: 0 };
}

function addLine(sums: AxisSums, line: number, weight: number, displacement: number): void {
  const position = line + 0.5 - EDGE_MAP_SIDE / 2;
  sums.weight += weight;
  sums.position += weight * position;
  sums.squaredPosition += weight * position * position;
  sums.displacement += displacement;
  sums.product += displacement * position;
}

function fitAxis({ weight, position, squaredPosition, displacement, product }: AxisSums): AxisFit {
  const centroid = position / weight;
  // Adding `weight` treats each edge as one sample wide, so that a single line gives no stretch.
  const stretchWeight = squaredPosition - position * centroid + weight;
  const stretch = (product - displacement * centroid) / stretchWeight;
  return { shift: displacement / weight, centroid, stretch, stretchWeight };
}

/** Normalized correlation of `map` with `template`, -1 to 1. */
export function getEdgeSimilarity(template: EdgeTemplate, map: EdgeMap): number {
  const { x: templateXs, y: templateYs } = template;
  const { x: mapXs, y: mapYs, rows, columns } = map;
  let correlation = 0;
  let mapEnergy = EPSILON;
  let templateEnergy = EPSILON;
  for (let row = rows.start + 1; row < rows.end - 1; row++) {
    const end = row * EDGE_MAP_SIDE + columns.end - 1;
    for (let index = row * EDGE_MAP_SIDE + columns.start + 1; index < end; index++) {
      const templateX = templateXs[index];
      const templateY = templateYs[index];
      const mapX = mapXs[index];
      const mapY = mapYs[index];
      correlation += templateX * mapX + templateY * mapY;
      mapEnergy += mapX * mapX + mapY * mapY;
      templateEnergy += templateX * templateX + templateY * templateY;
    }
  }
  return correlation / Math.sqrt(mapEnergy * templateEnergy);
}

/** One robust Lucas-Kanade step: how the edges in `map` have moved from those in `template`. */
export function compareEdges(template: EdgeTemplate, map: EdgeMap): EdgeComparison {
  const { x: templateXs, y: templateYs, variance } = template;
  const { x: mapXs, y: mapYs, rows, columns } = map;
  const side = EDGE_MAP_SIDE;
  const columnWeights = new Float32Array(side);
  const columnDisplacements = new Float32Array(side);
  const verticalSums = createAxisSums();

  for (let row = rows.start + 1; row < rows.end - 1; row++) {
    let rowWeight = 0;
    let rowDisplacement = 0;
    for (let column = columns.start + 1, end = columns.end - 1; column < end; column++) {
      const index = row * side + column;
      const errorX = templateXs[index] - mapXs[index];
      const errorY = templateYs[index] - mapYs[index];
      const spread = 1 + (errorX * errorX + errorY * errorY + variance[index]) / OUTLIER_ERROR;
      const weight = 1 / (spread * spread);

      let slopeX = (templateXs[index + 1] - templateXs[index - 1]) / 2;
      let slopeY = (templateYs[index + 1] - templateYs[index - 1]) / 2;
      columnWeights[column] += weight * (slopeX * slopeX + slopeY * slopeY);
      columnDisplacements[column] += weight * (slopeX * errorX + slopeY * errorY);

      slopeX = (templateXs[index + side] - templateXs[index - side]) / 2;
      slopeY = (templateYs[index + side] - templateYs[index - side]) / 2;
      rowWeight += weight * (slopeX * slopeX + slopeY * slopeY);
      rowDisplacement += weight * (slopeX * errorX + slopeY * errorY);
    }
    addLine(verticalSums, row, rowWeight, rowDisplacement);
  }

  const horizontalSums = createAxisSums();
  columnWeights.forEach((weight, column) =>
    addLine(horizontalSums, column, weight, columnDisplacements[column]),
  );
  return {
    horizontal: fitAxis(horizontalSums),
    vertical: fitAxis(verticalSums),
  };
}
