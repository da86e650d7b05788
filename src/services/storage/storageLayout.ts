import type { MediaType, Project } from '../../types/project';
import type { FileSystem } from '../interfaces';

// Every file's name starts with its project's id, so four listings describe all projects.

/** In the order of deletion: media first, so that a kill cannot leave a capture to be recovered. */
export const DIRECTORY_NAMES = ['captures', 'imports', 'thumbnails', 'projects'] as const;
export type DirectoryName = (typeof DIRECTORY_NAMES)[number];

export const PARTIAL_FILE_SUFFIX = '.partial';
/** AVFoundation picks its parser by extension, and the QuickTime parser also reads MP4. */
const MEDIA_EXTENSIONS: Record<MediaType, string> = { photo: 'jpg', video: 'mov' };

export interface StoredFile {
  directoryName: DirectoryName;
  projectId: string;
  path: string;
  byteCount: number;
}

export function getDirectoryPath(fileSystem: FileSystem, directoryName: DirectoryName): string {
  return `${fileSystem.privateDirectory}/${directoryName}`;
}

export function getProjectId(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1).split('.')[0];
}

export function getRevisionPath(
  fileSystem: FileSystem,
  projectId: string,
  revision: number,
): string {
  return `${getDirectoryPath(fileSystem, 'projects')}/${projectId}.${revision}.json`;
}

/** `undefined` for a file that is not a project file. */
export function getRevision({ directoryName, path }: StoredFile): number | undefined {
  const match = /\/[\w-]+\.([1-9]\d*)\.json$/.exec(path);
  return directoryName === 'projects' && match ? Number(match[1]) : undefined;
}

/** The name holds the time of the last edit, so an image cache never shows an older picture. */
export function getThumbnailPath(
  fileSystem: FileSystem,
  { id, updatedAt }: Pick<Project, 'id' | 'updatedAt'>,
): string {
  return `${getDirectoryPath(fileSystem, 'thumbnails')}/${id}.${Date.parse(updatedAt)}.jpg`;
}

/** Keeps the extension, which AVFoundation reads, and none of the user's file name. */
export function getImportPath(
  fileSystem: FileSystem,
  projectId: string,
  { sourceUri, mediaType }: Pick<Project, 'sourceUri' | 'mediaType'>,
): string {
  const extension = /\.([a-z\d]{2,4})$/i.exec(sourceUri)?.[1] ?? MEDIA_EXTENSIONS[mediaType];
  return `${getDirectoryPath(fileSystem, 'imports')}/${projectId}.${extension.toLowerCase()}`;
}

/** The extension tells the media type of a capture that has no project file. */
export function getCapturePath(
  fileSystem: FileSystem,
  projectId: string,
  mediaType: MediaType,
): string {
  return `${getDirectoryPath(fileSystem, 'captures')}/${projectId}.${MEDIA_EXTENSIONS[mediaType]}`;
}

export function guessMediaType(path: string): MediaType {
  return /\.(jpe?g|png|hei[cf]|avif|webp|gif|dng)$/.test(path) ? 'photo' : 'video';
}

/** In the order of DIRECTORY_NAMES. */
export async function listStoredFiles(fileSystem: FileSystem): Promise<StoredFile[]> {
  const listings = await Promise.all(
    DIRECTORY_NAMES.map(async directoryName => {
      const directoryPath = getDirectoryPath(fileSystem, directoryName);
      const entries = await fileSystem.listDirectory(directoryPath);
      return entries
        .filter(({ name, isDirectory }) => !isDirectory && !name.startsWith('.'))
        .map(({ name, byteCount }) => ({
          directoryName,
          projectId: getProjectId(name),
          path: `${directoryPath}/${name}`,
          byteCount,
        }));
    }),
  );
  return listings.flat();
}
