import * as headless from '@shopify/react-native-skia/lib/commonjs/headless';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb';
import type { SkiaApi } from '../../src/rendering/skiaApi';

export async function loadNodeSkia(): Promise<SkiaApi> {
  await LoadSkiaWeb();
  return { ...headless, ...headless.getSkiaExports() } as unknown as SkiaApi;
}
