import type { EffectSet } from '../../types/effect';
import type { Project } from '../../types/project';
import type { AppServices } from '../interfaces';

export async function updateThumbnail(
  { projectStore, thumbnailRenderer }: Pick<AppServices, 'projectStore' | 'thumbnailRenderer'>,
  project: Project,
  effectSet: EffectSet,
): Promise<void> {
  const base64 = await thumbnailRenderer.renderProjectThumbnail(project, effectSet);
  await projectStore.saveThumbnail(project, base64);
}
