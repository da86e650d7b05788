import { readdirSync } from 'node:fs';
import { join } from 'node:path';

export const APP_DIRECTORY = 'ios/Veilcut';

export function findFiles(directory: string, suffix: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(name => name.endsWith(suffix))
    .map(name => join(directory, name));
}
