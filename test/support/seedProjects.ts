import { EMPTY_EFFECT_SET } from '../../src/domain/effectCreation';
import { probeMedia } from '../../src/services/probeMedia';
import type { EffectSet } from '../../src/types/effect';
import type { MediaType, Project } from '../../src/types/project';
import type { TestServices } from '../fakes/createTestServices';
import { TEST_PHOTO, TEST_VIDEO } from '../fakes/testMedia';

interface SeedOptions {
  mediaType?: MediaType;
  origin?: Project['origin'];
  createEffectSet?(project: Project): EffectSet;
}

/** Saves a project as an earlier launch would have. */
export async function seedProject(
  { fileSystem, mediaEngine, projectStore }: TestServices,
  { mediaType = 'video', origin = 'import', createEffectSet }: SeedOptions = {},
): Promise<Project> {
  const path = `${fileSystem.cacheDirectory}/seed`;
  await (mediaType === 'video'
    ? mediaEngine.addVideo(path, TEST_VIDEO)
    : mediaEngine.addPhoto(path, TEST_PHOTO));
  const file =
    origin === 'camera'
      ? await projectStore.retainCapture({ path, mediaType })
      : { path, mediaType };
  const project = await projectStore.createProject(await probeMedia(mediaEngine, file), origin);
  const effectSet = createEffectSet?.(project) ?? EMPTY_EFFECT_SET;
  await projectStore.saveProject({ project, effectSet, pendingJob: null });
  return project;
}
