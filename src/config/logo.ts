// The tile face, shared by the interface and the app icons. Lengths are in the logo's own units.

/** `#` is a tile in the accent gradient and `o` a white one. */
export const TILE_ROWS = [' ### ', '#####', '#o#o#', '#####', ' ### '];
export const TILE_PITCH = 12;
export const TILE_SIDE = 10;
export const TILE_RADIUS = 2.4;
export const VIEW_SIDE = (TILE_ROWS.length - 1) * TILE_PITCH + TILE_SIDE;
