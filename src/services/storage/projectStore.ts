import { createId } from '../../domain/createId';
import { EMPTY_EFFECT_SET } from '../../domain/effectCreation';
import { AppError, getErrorCode, ignoreError } from '../../domain/errors';
import type { Project, ProjectSummary, SourceMedia } from '../../types/project';
import type { MediaFile, ProjectStore, StoredProject } from '../interfaces';
import {
  createIndexEntry,
  createUnreadableEntry,
  saveIndex,
  type IndexEntry,
} from './projectIndex';
import { createProjectRevisions } from './projectRevisions';
import { scanStorage, type Catalog, type StorageServices } from './scanStorage';
import {
  DIRECTORY_NAMES,
  getCapturePath,
  getDirectoryPath,
  getImportPath,
  getProjectId,
  getThumbnailPath,
  listStoredFiles,
} from './storageLayout';
import { writeAtomically } from './writeAtomically';

export function createProjectStore(services: StorageServices): ProjectStore {
  const { fileSystem, keyValueStore } = services;
  const pathPrefix = `${fileSystem.privateDirectory}/`;
  const projectRevisions = createProjectRevisions(fileSystem);
  /** The latest state of each project whose save is pending or has failed. */
  const unsavedProjects = new Map<string, StoredProject>();
  let scannedCatalog: Catalog | undefined;
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueOperation<Result>(
    operation: (catalog: Catalog) => Promise<Result>,
  ): Promise<Result> {
    const result = queueTail.then(async () => {
      scannedCatalog ??= await scanStorage(services, projectRevisions);
      return operation(scannedCatalog);
    });
    queueTail = result.catch(ignoreError);
    return result;
  }

  function setEntry({ index, orphanCaptures }: Catalog, entry: IndexEntry): Promise<void> {
    index.set(entry.id, entry);
    orphanCaptures.delete(entry.id);
    return saveIndex(keyValueStore, index);
  }

  function getSummary(catalog: Catalog, { revisions, ...entry }: IndexEntry): ProjectSummary {
    const updatedAt = unsavedProjects.get(entry.id)?.project.updatedAt ?? entry.updatedAt;
    const currentPath = getThumbnailPath(fileSystem, { id: entry.id, updatedAt });
    const thumbnailUri = catalog.thumbnailPaths.get(entry.id) === currentPath ? currentPath : null;
    return { ...entry, updatedAt, thumbnailUri };
  }

  async function writeProject(catalog: Catalog, storedProject: StoredProject): Promise<void> {
    const project = {
      ...storedProject.project,
      sourceUri: storedProject.project.sourceUri.slice(pathPrefix.length),
    };
    const oldRevisions = catalog.index.get(project.id)?.revisions ?? [];
    const revisions = await projectRevisions.writeRevision(
      { ...storedProject, project },
      oldRevisions,
    );
    await setEntry(catalog, createIndexEntry(project, revisions));
  }

  /** Saves that queue up behind a write all find one state here, and the first of them writes it. */
  async function writeUnsavedProject(catalog: Catalog, projectId: string): Promise<void> {
    const storedProject = unsavedProjects.get(projectId);
    // A project that was deleted does not come back, and an unreadable file is not replaced.
    if (storedProject && catalog.index.get(projectId)?.isReadable) {
      await writeProject(catalog, storedProject);
    }
    if (unsavedProjects.get(projectId) === storedProject) {
      unsavedProjects.delete(projectId);
    }
  }

  async function readProject(catalog: Catalog, projectId: string): Promise<StoredProject> {
    const entry = catalog.index.get(projectId);
    if (!entry || entry.revisions.length === 0) {
      const code = entry ? 'unsupportedFile' : 'mediaMissing';
      throw new AppError(code, `Project ${projectId} has no project file`);
    }
    try {
      const file = await projectRevisions.readNewestRevision(projectId, entry.revisions);
      const currentEntry = createIndexEntry(file.project, entry.revisions);
      await setEntry(catalog, currentEntry);
      const { thumbnailUri } = getSummary(catalog, currentEntry);
      const sourceUri = pathPrefix + file.project.sourceUri;
      return { ...file, project: { ...file.project, sourceUri, thumbnailUri } };
    } catch (error) {
      if (['projectDamaged', 'projectTooNew'].includes(getErrorCode(error))) {
        await setEntry(catalog, { ...entry, isReadable: false });
      }
      throw error;
    }
  }

  async function loadProject(catalog: Catalog, projectId: string): Promise<StoredProject> {
    const storedProject = unsavedProjects.get(projectId) ?? (await readProject(catalog, projectId));
    if (!(await fileSystem.exists(storedProject.project.sourceUri))) {
      throw new AppError('mediaMissing', `${storedProject.project.sourceUri} does not exist`);
    }
    return storedProject;
  }

  async function addProject(
    catalog: Catalog,
    fields: SourceMedia & Pick<Project, 'id' | 'origin'>,
  ): Promise<Project> {
    const now = new Date().toISOString();
    const project = { ...fields, thumbnailUri: null, createdAt: now, updatedAt: now };
    await writeProject(catalog, { project, effectSet: EMPTY_EFFECT_SET, pendingJob: null });
    return project;
  }

  async function addImport(catalog: Catalog, source: SourceMedia): Promise<Project> {
    const id = createId();
    const sourceUri = getImportPath(fileSystem, id, source);
    try {
      await fileSystem.moveFile(source.sourceUri, sourceUri);
      return await addProject(catalog, { ...source, id, sourceUri, origin: 'import' });
    } catch (error) {
      await fileSystem.deletePath(sourceUri).catch(ignoreError);
      throw error;
    }
  }

  /** A capture stays where it is and gives the project its id, so no kill can separate the two. */
  async function addCapture(catalog: Catalog, source: SourceMedia): Promise<Project> {
    const id = getProjectId(source.sourceUri);
    return catalog.index.get(id)?.revisions.length
      ? (await loadProject(catalog, id)).project
      : addProject(catalog, { ...source, id, origin: 'camera' });
  }

  async function saveThumbnail(catalog: Catalog, project: Project, base64: string): Promise<void> {
    const entry = catalog.index.get(project.id);
    const summary = entry && getSummary(catalog, entry);
    if (summary?.updatedAt !== project.updatedAt || summary.thumbnailUri !== null) {
      return;
    }
    const oldPath = catalog.thumbnailPaths.get(project.id);
    const path = getThumbnailPath(fileSystem, project);
    await writeAtomically(fileSystem, path, partialPath =>
      fileSystem.writeBase64(partialPath, base64),
    );
    catalog.thumbnailPaths.set(project.id, path);
    if (oldPath) {
      await fileSystem.deletePath(oldPath).catch(ignoreError);
    }
  }

  async function deleteProject(catalog: Catalog, projectId: string): Promise<void> {
    const files = await listStoredFiles(fileSystem);
    catalog.thumbnailPaths.delete(projectId);
    for (const { path } of files.filter(file => file.projectId === projectId)) {
      await fileSystem.deletePath(path);
    }
    unsavedProjects.delete(projectId);
    catalog.index.delete(projectId);
    await saveIndex(keyValueStore, catalog.index);
  }

  async function deleteAllProjects(): Promise<void> {
    // The next operation scans what is left, also after a failure.
    scannedCatalog = undefined;
    for (const directoryName of DIRECTORY_NAMES) {
      await fileSystem.deletePath(getDirectoryPath(fileSystem, directoryName));
    }
    unsavedProjects.clear();
  }

  async function retainCapture(catalog: Catalog, file: MediaFile): Promise<MediaFile> {
    if (file.path.startsWith(`${getDirectoryPath(fileSystem, 'captures')}/`)) {
      return file;
    }
    const id = createId();
    const retainedFile = { ...file, path: getCapturePath(fileSystem, id, file.mediaType) };
    await fileSystem.moveFile(file.path, retainedFile.path);
    catalog.orphanCaptures.set(id, retainedFile);
    return retainedFile;
  }

  async function markCaptureUnreadable(catalog: Catalog, file: MediaFile): Promise<void> {
    const id = getProjectId(file.path);
    if (!catalog.index.has(id) && (await fileSystem.exists(file.path))) {
      const fields = { id, mediaType: file.mediaType, revisions: [] };
      await setEntry(catalog, createUnreadableEntry({ ...fields, origin: 'camera' }));
    }
  }

  return {
    listProjects: () =>
      enqueueOperation(async catalog =>
        [...catalog.index.values()]
          .map(entry => getSummary(catalog, entry))
          .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt)),
      ),
    createProject: (source, origin) =>
      enqueueOperation(catalog => (origin === 'camera' ? addCapture : addImport)(catalog, source)),
    loadProject: projectId => enqueueOperation(catalog => loadProject(catalog, projectId)),
    saveProject(storedProject) {
      unsavedProjects.set(storedProject.project.id, storedProject);
      return enqueueOperation(catalog => writeUnsavedProject(catalog, storedProject.project.id));
    },
    async flushProjects() {
      const projectIds = [...unsavedProjects.keys()];
      await Promise.all(
        projectIds.map(id => enqueueOperation(catalog => writeUnsavedProject(catalog, id))),
      );
    },
    saveThumbnail: (project, base64) =>
      enqueueOperation(catalog => saveThumbnail(catalog, project, base64)),
    deleteProject: projectId => enqueueOperation(catalog => deleteProject(catalog, projectId)),
    deleteAllProjects: () => enqueueOperation(deleteAllProjects),
    getByteCount: () =>
      enqueueOperation(async () => {
        const files = await listStoredFiles(fileSystem);
        return files.reduce((total, { byteCount }) => total + byteCount, 0);
      }),
    createRecordingPath: () =>
      enqueueOperation(async () => getCapturePath(fileSystem, createId(), 'video')),
    retainCapture: file => enqueueOperation(catalog => retainCapture(catalog, file)),
    listOrphanCaptures: () =>
      enqueueOperation(async catalog => [...catalog.orphanCaptures.values()]),
    markCaptureUnreadable: file =>
      enqueueOperation(catalog => markCaptureUnreadable(catalog, file)),
  };
}
