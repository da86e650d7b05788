import { EMPTY_EFFECT_SET } from '../../domain/effectCreation';
import { getErrorCode, ignoreError } from '../../domain/errors';
import type { ErrorCode } from '../../types/errors';
import type { Project } from '../../types/project';
import type { AppServices, MediaFile } from '../interfaces';
import { probeMedia } from '../probeMedia';
import { addPendingCapture } from './pendingCaptures';
import { updateThumbnail } from './updateThumbnail';

type ImportServices = Pick<
  AppServices,
  'fileSystem' | 'keyValueStore' | 'mediaEngine' | 'projectStore' | 'thumbnailRenderer'
>;

/** Errors caused by the content of the file, so that a second attempt would fail too. */
const PERMANENT_ERROR_CODES: ErrorCode[] = ['unsupportedFile', 'videoTooLong', 'mediaTooLarge'];

async function importFile(
  services: ImportServices,
  file: MediaFile,
  origin: Project['origin'],
): Promise<string> {
  const source = await probeMedia(services.mediaEngine, file);
  const project = await services.projectStore.createProject(source, origin);
  await updateThumbnail(services, project, EMPTY_EFFECT_SET).catch(ignoreError);
  return project.id;
}

/** Resolves with the new project's id. A failure deletes `file`, which is the picker's copy. */
export async function importPickedFile(services: ImportServices, file: MediaFile): Promise<string> {
  try {
    return await importFile(services, file, 'import');
  } catch (error) {
    await services.fileSystem.deletePath(file.path).catch(ignoreError);
    throw error;
  }
}

/** Resolves with the new project's id. A failure keeps `file`, which is the user's only copy. */
export async function importCapturedFile(
  services: ImportServices,
  file: MediaFile,
): Promise<string> {
  const retainedFile = await services.projectStore.retainCapture(file).catch(async error => {
    await addPendingCapture(services.keyValueStore, file).catch(ignoreError);
    throw error;
  });
  try {
    return await importFile(services, retainedFile, 'camera');
  } catch (error) {
    if (PERMANENT_ERROR_CODES.includes(getErrorCode(error))) {
      await services.projectStore.markCaptureUnreadable(retainedFile);
    }
    throw error;
  }
}
