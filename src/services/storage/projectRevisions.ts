import { AppError, getErrorCode } from '../../domain/errors';
import { parseProjectFile } from '../../domain/projectFileSchema';
import { createProjectFileSerializer } from '../../domain/projectFileSerializer';
import type { ProjectFile } from '../../domain/projectFileTypes';
import type { FileSystem } from '../interfaces';
import { getRevisionPath } from './storageLayout';
import { writeAtomically } from './writeAtomically';

/** Reads and writes the numbered files of a project. Revision lists are newest first. */
export interface ProjectRevisions {
  /** Skips damaged revisions, but not one of a newer format or one that cannot be read. */
  readNewestRevision(projectId: string, revisions: number[]): Promise<ProjectFile>;
  /** Adds a revision and deletes the older ones. Resolves with the revisions then on disk. */
  writeRevision(file: ProjectFile, revisions: number[]): Promise<number[]>;
}

export function createProjectRevisions(fileSystem: FileSystem): ProjectRevisions {
  const { serializeProjectFile } = createProjectFileSerializer();

  async function readRevision(projectId: string, revision: number): Promise<ProjectFile> {
    const path = getRevisionPath(fileSystem, projectId, revision);
    const file = parseProjectFile(await fileSystem.readText(path));
    if (file.project.id !== projectId) {
      throw new AppError('projectDamaged', `${path} holds project ${file.project.id}`);
    }
    return file;
  }

  async function readNewestRevision(projectId: string, revisions: number[]): Promise<ProjectFile> {
    const [revision, ...olderRevisions] = revisions;
    try {
      return await readRevision(projectId, revision);
    } catch (error) {
      if (getErrorCode(error) === 'projectDamaged' && olderRevisions.length > 0) {
        return readNewestRevision(projectId, olderRevisions);
      }
      throw error;
    }
  }

  /** Each write frees the thread, so a large project blocks it for one chunk at a time. */
  async function writeChunks(path: string, chunks: Iterable<string>): Promise<void> {
    let isFirstChunk = true;
    for (const chunk of chunks) {
      await (isFirstChunk ? fileSystem.writeText(path, chunk) : fileSystem.appendText(path, chunk));
      isFirstChunk = false;
    }
  }

  async function writeRevision(file: ProjectFile, revisions: number[]): Promise<number[]> {
    const projectId = file.project.id;
    const newRevision = (revisions[0] ?? 0) + 1;
    await writeAtomically(fileSystem, getRevisionPath(fileSystem, projectId, newRevision), path =>
      writeChunks(path, serializeProjectFile(file)),
    );
    const remainingRevisions = [newRevision];
    for (const revision of revisions) {
      await fileSystem
        .deletePath(getRevisionPath(fileSystem, projectId, revision))
        .catch(() => remainingRevisions.push(revision));
    }
    return remainingRevisions;
  }

  return { readNewestRevision, writeRevision };
}
