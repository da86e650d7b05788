import type { Page } from '@playwright/test';
import type * as BlobStoreModule from '../../dev/preview/standIns/blobStore';

/** The path of every file that a reload would find, and the text of the JSON files. */
export function readStoredFiles(page: Page): Promise<{ path: string; text: string }[]> {
  return page.evaluate(async moduleUrl => {
    const { openBlobStore }: typeof BlobStoreModule = await import(moduleUrl);
    const files = [];
    for (const [path, entry] of (await openBlobStore()).entriesByPath) {
      if (entry instanceof Blob) {
        // The app can delete a file after it was listed.
        const text = path.endsWith('.json') ? await entry.text().catch(() => '') : '';
        files.push({ path, text });
      }
    }
    return files;
  }, '/standIns/blobStore.ts');
}
