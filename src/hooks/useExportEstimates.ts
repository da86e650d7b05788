import { useCallback } from 'react';
import type { ExportEstimate } from '../services/interfaces';
import type { SourceMedia } from '../types/project';
import type { ExportMode } from '../types/settings';
import { useAsyncResult } from './useAsyncResult';
import { useServices } from './useServices';

export type ExportEstimates = Record<ExportMode, ExportEstimate>;

/** The size of an export in each mode, and the free space. Both modes are equal for a photo. */
export function useExportEstimates(source: SourceMedia, includeAudio: boolean) {
  const { fileSystem, photoExporter, videoExporter } = useServices();
  return useAsyncResult(
    useCallback(async () => {
      const estimateExport = (mode: ExportMode) =>
        source.mediaType === 'video'
          ? videoExporter.estimateExport(source, { mode, includeAudio })
          : photoExporter.estimateExport(source);
      const [smart, original, freeByteCount] = await Promise.all([
        estimateExport('smart'),
        estimateExport('original'),
        fileSystem.getFreeByteCount(),
      ]);
      return { estimates: { smart, original }, freeByteCount };
    }, [fileSystem, photoExporter, videoExporter, source, includeAudio]),
  );
}
