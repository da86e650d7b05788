import * as z from 'zod';
import { ignoreError } from '../../domain/errors';
import { projectSchema } from '../../domain/projectFileSchema';
import type { ProjectSummary } from '../../types/project';
import type { KeyValueStore } from '../interfaces';

const INDEX_KEY = 'projectIndex';

/** Describes the files of one project as they are on disk. */
export interface IndexEntry extends Omit<ProjectSummary, 'thumbnailUri'> {
  /** Newest first. Empty for a capture that cannot be opened. */
  revisions: number[];
}

export type ProjectIndex = Map<string, IndexEntry>;

const indexSchema = z.array(
  projectSchema
    .pick({
      id: true,
      mediaType: true,
      durationMs: true,
      origin: true,
      createdAt: true,
      updatedAt: true,
    })
    .extend({ isReadable: z.boolean(), revisions: z.array(z.int()) }),
);

export function createIndexEntry(
  project: Omit<IndexEntry, 'isReadable' | 'revisions'>,
  revisions: number[],
): IndexEntry {
  const { id, mediaType, durationMs, origin, createdAt, updatedAt } = project;
  return { id, mediaType, durationMs, origin, createdAt, updatedAt, isReadable: true, revisions };
}

/** For a project of which only the file names are known. */
export function createUnreadableEntry(
  project: Pick<IndexEntry, 'id' | 'mediaType' | 'origin' | 'revisions'>,
): IndexEntry {
  const now = new Date().toISOString();
  return { ...project, durationMs: null, createdAt: now, updatedAt: now, isReadable: false };
}

// The index is a cache of the project files, so neither function below rejects.

export async function loadIndex(keyValueStore: KeyValueStore): Promise<ProjectIndex> {
  try {
    const entries = indexSchema.parse(JSON.parse((await keyValueStore.getItem(INDEX_KEY)) ?? '[]'));
    return new Map(entries.map(entry => [entry.id, entry]));
  } catch {
    return new Map();
  }
}

export function saveIndex(keyValueStore: KeyValueStore, index: ProjectIndex): Promise<void> {
  return keyValueStore.setItem(INDEX_KEY, JSON.stringify([...index.values()])).catch(ignoreError);
}
