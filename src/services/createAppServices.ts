import { createFaceAnalyzer } from './analysis/faceAnalyzer';
import { createObjectTracker } from './analysis/objectTracker';
import { createPhotoExporter } from './export/photoExporter';
import { createVideoExporter } from './export/videoExporter';
import type { AppServices, PlatformServices } from './interfaces';
import { createProjectStore } from './storage/projectStore';
import { createThumbnailRenderer } from './thumbnailRenderer';

export function createAppServices(platform: PlatformServices): AppServices {
  return {
    ...platform,
    projectStore: createProjectStore(platform),
    faceAnalyzer: createFaceAnalyzer(platform),
    objectTracker: createObjectTracker(platform),
    videoExporter: createVideoExporter(platform),
    photoExporter: createPhotoExporter(platform),
    thumbnailRenderer: createThumbnailRenderer(platform),
  };
}
