import * as z from 'zod';
import type { AppServices, KeyValueStore, MediaFile } from '../interfaces';

// The camera writes a photo to the cache, which every launch sweeps. A photo whose move out of the
// cache was refused is the user's only copy, so its path is recorded until a move succeeds.

const PENDING_CAPTURES_KEY = 'pendingCaptures';

const pendingCapturesSchema = z.array(
  z.object({ path: z.string(), mediaType: z.enum(['photo', 'video']) }),
);

async function loadPendingCaptures(keyValueStore: KeyValueStore): Promise<MediaFile[]> {
  const text = await keyValueStore.getItem(PENDING_CAPTURES_KEY);
  try {
    return pendingCapturesSchema.parse(JSON.parse(text ?? '[]'));
  } catch {
    return [];
  }
}

export async function addPendingCapture(
  keyValueStore: KeyValueStore,
  file: MediaFile,
): Promise<void> {
  const files = [...(await loadPendingCaptures(keyValueStore)), file];
  await keyValueStore.setItem(PENDING_CAPTURES_KEY, JSON.stringify(files));
}

/** Calls `handleFile` for each pending capture that still exists, and then clears the list. */
async function drainPendingCaptures(
  { fileSystem, keyValueStore }: Pick<AppServices, 'fileSystem' | 'keyValueStore'>,
  handleFile: (file: MediaFile) => Promise<unknown>,
): Promise<void> {
  const files = await loadPendingCaptures(keyValueStore);
  for (const file of files) {
    if (await fileSystem.exists(file.path)) {
      await handleFile(file);
    }
  }
  if (files.length > 0) {
    await keyValueStore.setItem(PENDING_CAPTURES_KEY, '[]');
  }
}

/** Rejects while a capture is still in the cache, which must then not be swept. */
export function retainPendingCaptures(services: AppServices): Promise<void> {
  return drainPendingCaptures(services, file => services.projectStore.retainCapture(file));
}

export function deletePendingCaptures(services: AppServices): Promise<void> {
  return drainPendingCaptures(services, ({ path }) => services.fileSystem.deletePath(path));
}
