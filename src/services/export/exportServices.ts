import type { FileSystem, PlatformServices } from '../interfaces';

export type ExportFileSystem = Pick<
  FileSystem,
  'exists' | 'deletePath' | 'getByteCount' | 'getFreeByteCount' | 'writeBase64'
>;

export interface ExportServices extends Pick<
  PlatformServices,
  'skia' | 'mediaEngine' | 'yieldToEventLoop'
> {
  fileSystem: ExportFileSystem;
}
