import { getBoxArea, getIntersectionArea, getLongSide, uniteBoxes } from '../../domain/geometry';
import type { PixelRect, Size } from '../../types/geometry';
import type { DetectedFace, SmallestFace } from '../../types/media';
import { isStrong } from './follower';

/** Each level's tiles have this share of the previous level's side. */
const LEVEL_SCALE = 0.5;
/** A level is worth its detector calls if it divides the smallest face by at least this. */
const MIN_LEVEL_GAIN = 1.5;
/** Faces under this share of the frame's long side are too small to be recognized. */
const MIN_USEFUL_FACE_RATIO = 0.008;
/** The overlap in smallest faces of the previous level: each face it misses fits in some tile. */
const OVERLAP_FACE_COUNT = 2;
const MIN_OVERLAP_RATIO = 0.15;
const MAX_OVERLAP_RATIO = 0.5;
/** In smallest faces of a tile. The level above sees a face of 2, but can still miss it there. */
const MAX_WEAK_FACE_FACTOR = 2.5;
/** Two detections are one face if this share of the smaller one lies in the other. */
const MIN_DUPLICATE_OVERLAP = 0.6;

/** Evenly spread start positions of tiles that cover `length`. */
function getTileStarts(length: number, tileLength: number, overlap: number): number[] {
  if (length <= tileLength) {
    return [0];
  }
  const stepCount = Math.ceil((length - tileLength) / (tileLength - overlap));
  return Array.from({ length: stepCount + 1 }, (_, index) =>
    Math.round(((length - tileLength) * index) / stepCount),
  );
}

function createTileGrid(frameSize: Size, side: number, overlap: number): PixelRect[] {
  const width = Math.min(side, frameSize.width);
  const height = Math.min(side, frameSize.height);
  return getTileStarts(frameSize.height, height, overlap).flatMap(top =>
    getTileStarts(frameSize.width, width, overlap).map(left => ({ left, top, width, height })),
  );
}

/** Overlapping tiles, largest first. Empty if tiles would not reveal smaller faces. */
export function planTiles(
  frameSize: Size,
  { sizeRatio, sizePx }: SmallestFace,
  maxLevelCount: number,
): PixelRect[] {
  const longSide = getLongSide(frameSize);
  const getMinFaceSide = (inputSide: number) =>
    Math.max(sizeRatio * inputSide, sizePx, MIN_USEFUL_FACE_RATIO * longSide);

  const tiles: PixelRect[] = [];
  let previousSide = longSide;
  for (let level = 0; level < maxLevelCount; level++) {
    const previousFaceSide = getMinFaceSide(previousSide);
    const stride = previousSide * LEVEL_SCALE;
    if (previousFaceSide < MIN_LEVEL_GAIN * getMinFaceSide(stride)) {
      break;
    }
    const overlap = Math.min(
      Math.max(OVERLAP_FACE_COUNT * previousFaceSide, MIN_OVERLAP_RATIO * stride),
      MAX_OVERLAP_RATIO * stride,
    );
    const side = Math.ceil(stride + overlap / 2) + 1;
    tiles.push(...createTileGrid(frameSize, side, overlap));
    previousSide = stride;
  }
  return tiles;
}

/**
 * A tile is there for faces that the level above cannot see. A weak detection that is large enough
 * for that level, and that only the tile reports, is a patch of hair or wall.
 */
export function isPlausibleInTile(face: DetectedFace, { sizeRatio }: SmallestFace): boolean {
  return isStrong(face) || Math.min(face.w, face.h) < MAX_WEAK_FACE_FACTOR * sizeRatio;
}

/** Converts a detection from the coordinates of `tile` to those of the frame. */
export function mapFromTile(face: DetectedFace, tile: PixelRect, frameSize: Size): DetectedFace {
  return {
    x: (tile.left + face.x * tile.width) / frameSize.width,
    y: (tile.top + face.y * tile.height) / frameSize.height,
    w: (face.w * tile.width) / frameSize.width,
    h: (face.h * tile.height) / frameSize.height,
    confidence: face.confidence,
  };
}

/**
 * Adds `addedFaces` to `faces`. A duplicate is united with the known face, because either of them
 * can be a part that a tile's border cut off.
 */
export function mergeDetections(faces: DetectedFace[], addedFaces: DetectedFace[]): DetectedFace[] {
  const mergedFaces = [...faces];
  for (const addedFace of addedFaces) {
    const index = faces.findIndex(
      face =>
        getIntersectionArea(face, addedFace) >=
        MIN_DUPLICATE_OVERLAP * Math.min(getBoxArea(face), getBoxArea(addedFace)),
    );
    if (index < 0) {
      mergedFaces.push(addedFace);
    } else {
      const confidence = Math.max(mergedFaces[index].confidence, addedFace.confidence);
      mergedFaces[index] = { ...uniteBoxes(mergedFaces[index], addedFace), confidence };
    }
  }
  return mergedFaces;
}
