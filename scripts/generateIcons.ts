// Writes the app icons of both platforms and the iOS launch image: npm run generate:icons
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { loadNodeSkia } from '../dev/headless/nodeSkia';
import { TILE_PITCH, TILE_RADIUS, TILE_ROWS, TILE_SIDE, VIEW_SIDE } from '../src/config/logo';
import { colors } from '../src/config/theme';
import type { SkiaApi } from '../src/rendering/skiaApi';

const IOS_ASSET_DIRECTORY = 'ios/Veilcut/Images.xcassets';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';

const IOS_ICON_POINT_SIZES = [20, 29, 40, 60];
const IOS_SCALES = [2, 3];
const IOS_STORE_ICON_SIDE = 1024;
const IOS_LOGO_RATIO = 0.64;
const IOS_LAUNCH_LOGO_POINT_SIZE = 128;

const ANDROID_CANVAS_SIDE = 108;
/** The outermost tile corners then lie inside the 66 dp circle that every launcher mask shows. */
const ANDROID_LOGO_SIDE = 48;

interface Tile {
  x: number;
  y: number;
  isEye: boolean;
  color: string;
}

function mixColors(startColor: string, endColor: string, ratio: number): string {
  const channels = [1, 3, 5].map(offset => {
    const [start, end] = [startColor, endColor].map(color =>
      parseInt(color.slice(offset, offset + 2), 16),
    );
    return Math.round(start + (end - start) * ratio)
      .toString(16)
      .padStart(2, '0');
  });
  return `#${channels.join('').toUpperCase()}`;
}

function listTiles(): Tile[] {
  const diagonalLength = 2 * (TILE_ROWS.length - 1);
  return TILE_ROWS.flatMap((row, rowIndex) =>
    [...row].flatMap((symbol, columnIndex) => {
      const isEye = symbol === 'o';
      const ratio = (rowIndex + columnIndex) / diagonalLength;
      const color = isEye ? colors.text : mixColors(colors.accent, colors.accentEnd, ratio);
      const tile = { x: columnIndex * TILE_PITCH, y: rowIndex * TILE_PITCH, isEye, color };
      return symbol === ' ' ? [] : [tile];
    }),
  );
}

function writeOutput(path: string, content: string | Uint8Array): void {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
}

/** The PNG has no alpha channel, which the App Store refuses in an icon. */
function renderPng({ Skia, AlphaType, ColorType }: SkiaApi, side: number, logoRatio: number) {
  const surface = Skia.Surface.Make(side, side);
  if (!surface) {
    throw new Error(`A surface with side ${side} cannot be created`);
  }
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color(colors.screen));
  const margin = (side * (1 - logoRatio)) / 2;
  const scale = (side * logoRatio) / VIEW_SIDE;
  canvas.translate(margin, margin);
  canvas.scale(scale, scale);
  const paint = Skia.Paint();
  for (const { x, y, color } of listTiles()) {
    paint.setColor(Skia.Color(color));
    const bounds = Skia.XYWHRect(x, y, TILE_SIDE, TILE_SIDE);
    canvas.drawRRect(Skia.RRectXY(bounds, TILE_RADIUS, TILE_RADIUS), paint);
  }

  const imageInfo = { width: side, height: side, colorType: ColorType.RGBA_8888 };
  const pixels = canvas.readPixels(0, 0, { ...imageInfo, alphaType: AlphaType.Unpremul });
  const image =
    pixels instanceof Uint8Array &&
    Skia.Image.MakeImage(
      { ...imageInfo, alphaType: AlphaType.Opaque },
      Skia.Data.fromBytes(pixels),
      side * 4,
    );
  if (!image) {
    throw new Error(`The image with side ${side} cannot be read back`);
  }
  return image.encodeToBytes();
}

function writeAssetContents(directory: string, images: object[]): void {
  const contents = { images, info: { author: 'xcode', version: 1 } };
  writeOutput(`${directory}/Contents.json`, `${JSON.stringify(contents, null, 2)}\n`);
}

function writeIosIcons(skia: SkiaApi): void {
  const directory = `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset`;
  const slots = [
    ...IOS_ICON_POINT_SIZES.flatMap(pointSize =>
      IOS_SCALES.map(scale => ({ idiom: 'iphone', pointSize, scale })),
    ),
    { idiom: 'ios-marketing', pointSize: IOS_STORE_ICON_SIDE, scale: 1 },
  ];
  const images = slots.map(({ idiom, pointSize, scale }) => {
    const filename = `icon-${pointSize}@${scale}x.png`;
    writeOutput(`${directory}/${filename}`, renderPng(skia, pointSize * scale, IOS_LOGO_RATIO));
    return { filename, idiom, scale: `${scale}x`, size: `${pointSize}x${pointSize}` };
  });
  writeAssetContents(directory, images);
}

function writeIosLaunchLogo(skia: SkiaApi): void {
  const directory = `${IOS_ASSET_DIRECTORY}/LaunchLogo.imageset`;
  const images = IOS_SCALES.map(scale => {
    const filename = `logo@${scale}x.png`;
    writeOutput(`${directory}/${filename}`, renderPng(skia, IOS_LAUNCH_LOGO_POINT_SIZE * scale, 1));
    return { filename, idiom: 'universal', scale: `${scale}x` };
  });
  writeAssetContents(directory, images);
}

function formatTilePath({ x, y }: Tile): string {
  const edge = TILE_SIDE - 2 * TILE_RADIUS;
  const formatCorner = (directionX: number, directionY: number) =>
    `a${TILE_RADIUS},${TILE_RADIUS} 0 0 1 ${directionX * TILE_RADIUS},${directionY * TILE_RADIUS}`;
  return [
    `M${x + TILE_RADIUS},${y}`,
    `h${edge} ${formatCorner(1, 1)}`,
    `v${edge} ${formatCorner(-1, 1)}`,
    `h${-edge} ${formatCorner(-1, -1)}`,
    `v${-edge} ${formatCorner(1, -1)}z`,
  ].join(' ');
}

function writeAndroidResource(path: string, xml: string): void {
  const header = `<?xml version="1.0" encoding="utf-8"?>
<!-- Generated by scripts/generateIcons.ts. -->`;
  writeOutput(`${ANDROID_RESOURCE_DIRECTORY}/${path}`, `${header}\n${xml}\n`);
}

function formatVectorDrawable(tiles: Tile[]): string {
  const margin = (ANDROID_CANVAS_SIDE - ANDROID_LOGO_SIDE) / 2;
  const scale = (ANDROID_LOGO_SIDE / VIEW_SIDE).toFixed(4);
  const paths = tiles.map(
    tile =>
      `        <path android:fillColor="${tile.color}" android:pathData="${formatTilePath(tile)}" />`,
  );
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${ANDROID_CANVAS_SIDE}dp"
    android:height="${ANDROID_CANVAS_SIDE}dp"
    android:viewportWidth="${ANDROID_CANVAS_SIDE}"
    android:viewportHeight="${ANDROID_CANVAS_SIDE}">
    <group
        android:scaleX="${scale}"
        android:scaleY="${scale}"
        android:translateX="${margin}"
        android:translateY="${margin}">
${paths.join('\n')}
    </group>
</vector>`;
}

function writeAndroidIcons(): void {
  const tiles = listTiles();
  // A themed icon has one color, so the eyes are gaps.
  const monochromeTiles = tiles
    .filter(tile => !tile.isEye)
    .map(tile => ({ ...tile, color: colors.text }));
  writeAndroidResource('drawable/ic_launcher_foreground.xml', formatVectorDrawable(tiles));
  writeAndroidResource(
    'drawable/ic_launcher_monochrome.xml',
    formatVectorDrawable(monochromeTiles),
  );
  writeAndroidResource(
    'mipmap-anydpi/ic_launcher.xml',
    `<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/screen_background" />
    <foreground android:drawable="@drawable/ic_launcher_foreground" />
    <monochrome android:drawable="@drawable/ic_launcher_monochrome" />
</adaptive-icon>`,
  );
}

async function generateIcons(): Promise<void> {
  const skia = await loadNodeSkia();
  writeIosIcons(skia);
  writeIosLaunchLogo(skia);
  writeAndroidIcons();
}

void generateIcons();
