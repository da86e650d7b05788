import type * as SkiaModule from '@shopify/react-native-skia';

/** The part of the Skia module that the renderer uses. It is injected, so Node can supply it too. */
export type SkiaApi = Pick<
  typeof SkiaModule,
  | 'Skia'
  | 'AlphaType'
  | 'BlendMode'
  | 'ClipOp'
  | 'ColorType'
  | 'FilterMode'
  | 'ImageFormat'
  | 'MipmapMode'
  | 'StrokeCap'
  | 'StrokeJoin'
  | 'TileMode'
>;
