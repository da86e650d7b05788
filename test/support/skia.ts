import * as headless from '@shopify/react-native-skia/lib/commonjs/headless';
import type { SkiaApi } from '../../src/rendering/skiaApi';

/** Real Skia, on the CanvasKit that the package's Jest environment has loaded. */
export function getTestSkia(): SkiaApi {
  return { ...headless, ...headless.getSkiaExports() } as unknown as SkiaApi;
}
