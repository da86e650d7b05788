import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The system's browser. Playwright's own build has no H.264 or AAC codec. */
export function findChromium(): string {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.flatMap(name => directories.map(directory => path.join(directory, name))).find(
      candidatePath => existsSync(candidatePath),
    );
  if (executablePath === undefined) {
    throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Set CHROMIUM_PATH.`);
  }
  return executablePath;
}
