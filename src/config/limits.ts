export const MAX_VIDEO_DURATION_MS = 10 * 60 * 1000;
/** A recorder that stops at the limit overruns it by a few frames. */
export const VIDEO_DURATION_TOLERANCE_MS = 900;
/** 8K video is 7680 px long. Decoders on phones stop at 8192. */
export const MAX_SOURCE_VIDEO_LONG_SIDE = 8192;
export const MAX_EXPORT_VIDEO_LONG_SIDE = 3840;
/** Above the 200 megapixels of the largest phone sensors. */
export const MAX_SOURCE_PHOTO_PIXEL_COUNT = 250_000_000;
/** An export holds two RGBA copies, which is 400 MB at this size. Larger photos are scaled down. */
export const MAX_EXPORT_PHOTO_PIXEL_COUNT = 50_000_000;

export const MAX_EFFECT_COUNT = 5000;
export const MAX_STROKE_POINT_COUNT = 5000;
export const MAX_UNDO_STEP_COUNT = 50;

export const MIN_STRENGTH = 1;
export const MAX_STRENGTH = 100;
export const MIN_PEN_WIDTH_NORM = 0.005;
export const MAX_PEN_WIDTH_NORM = 0.2;
/** Share of the frame that each side of a drawn box must reach. */
export const MIN_BOX_SIDE_NORM = 0.02;
