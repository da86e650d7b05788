import { ignoreError } from '../../domain/errors';
import type { MediaFile, PlatformServices } from '../interfaces';
import {
  createIndexEntry,
  createUnreadableEntry,
  loadIndex,
  saveIndex,
  type IndexEntry,
  type ProjectIndex,
} from './projectIndex';
import type { ProjectRevisions } from './projectRevisions';
import {
  DIRECTORY_NAMES,
  getDirectoryPath,
  getRevision,
  getThumbnailPath,
  guessMediaType,
  listStoredFiles,
  PARTIAL_FILE_SUFFIX,
  type StoredFile,
} from './storageLayout';

export type StorageServices = Pick<PlatformServices, 'fileSystem' | 'keyValueStore'>;

/** What the private directory holds. Each map is keyed by project id. */
export interface Catalog {
  index: ProjectIndex;
  thumbnailPaths: Map<string, string>;
  orphanCaptures: Map<string, MediaFile>;
}

function groupRevisions(files: StoredFile[]): Map<string, number[]> {
  const revisionsById = new Map<string, number[]>();
  for (const file of files) {
    const revision = getRevision(file);
    if (revision !== undefined) {
      const revisions = [...(revisionsById.get(file.projectId) ?? []), revision];
      revisionsById.set(
        file.projectId,
        revisions.sort((first, second) => second - first),
      );
    }
  }
  return revisionsById;
}

function describeByFileNames(id: string, revisions: number[], files: StoredFile[]): IndexEntry {
  // Media comes first in the listing.
  const firstFile = files.find(({ projectId }) => projectId === id);
  const mediaType = guessMediaType(firstFile?.path ?? '');
  const origin = firstFile?.directoryName === 'captures' ? 'camera' : 'import';
  return createUnreadableEntry({ id, mediaType, origin, revisions });
}

/** Reads a project file only if its entry is missing, stale or unreadable. */
async function rebuildIndex(
  savedIndex: ProjectIndex,
  files: StoredFile[],
  { readNewestRevision }: ProjectRevisions,
): Promise<ProjectIndex> {
  const index: ProjectIndex = new Map();
  for (const [id, revisions] of groupRevisions(files)) {
    const savedEntry = savedIndex.get(id);
    if (savedEntry?.isReadable && savedEntry.revisions[0] === revisions[0]) {
      index.set(id, { ...savedEntry, revisions });
      continue;
    }
    try {
      index.set(id, createIndexEntry((await readNewestRevision(id, revisions)).project, revisions));
    } catch {
      const entry = savedEntry ?? describeByFileNames(id, revisions, files);
      index.set(id, { ...entry, revisions, isReadable: false });
    }
  }
  return index;
}

/** Builds the catalog, and deletes what an interrupted write, import or deletion left behind. */
export async function scanStorage(
  { fileSystem, keyValueStore }: StorageServices,
  projectRevisions: ProjectRevisions,
): Promise<Catalog> {
  for (const directoryName of DIRECTORY_NAMES) {
    await fileSystem.makeDirectory(getDirectoryPath(fileSystem, directoryName));
  }
  const files = await listStoredFiles(fileSystem);
  const index = await rebuildIndex(await loadIndex(keyValueStore), files, projectRevisions);
  await saveIndex(keyValueStore, index);

  const catalog: Catalog = { index, thumbnailPaths: new Map(), orphanCaptures: new Map() };
  for (const { directoryName, projectId, path } of files) {
    const entry = index.get(projectId);
    const isThumbnail = directoryName === 'thumbnails';
    if (directoryName === 'captures') {
      if (!entry) {
        catalog.orphanCaptures.set(projectId, { path, mediaType: guessMediaType(path) });
      }
    } else if (isThumbnail && entry && path === getThumbnailPath(fileSystem, entry)) {
      catalog.thumbnailPaths.set(projectId, path);
    } else if (
      isThumbnail ||
      path.endsWith(PARTIAL_FILE_SUFFIX) ||
      (directoryName === 'imports' && !entry)
    ) {
      await fileSystem.deletePath(path).catch(ignoreError);
    }
  }
  return catalog;
}
