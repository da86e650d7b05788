import { existsSync, readFileSync } from 'node:fs';
import { readLinkedDependencies } from './autolinking';
import { throwIfProblems } from './commands';

const ALLOWED_PERMISSIONS = new Set([
  'CAMERA',
  'RECORD_AUDIO',
  'VIBRATE',
  'WAKE_LOCK',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_DATA_SYNC',
  'FOREGROUND_SERVICE_MEDIA_PROCESSING',
]);

/** ML Kit and Media3 declare these. They come from Maven, so their manifests are not on disk. */
const MAVEN_PERMISSIONS = ['INTERNET', 'ACCESS_NETWORK_STATE'];

const APP_MANIFESTS = [
  'android/app/src/main/AndroidManifest.xml',
  'android/app/src/release/AndroidManifest.xml',
];

function readPermissions(manifestPath: string): { name: string; isRemoved: boolean }[] {
  const elements = readFileSync(manifestPath, 'utf8').match(/<uses-permission[^>]*>/g) ?? [];
  return elements.map(element => ({
    name: /android:name="android\.permission\.(\w+)"/.exec(element)?.[1] ?? element,
    isRemoved: element.includes('tools:node="remove"'),
  }));
}

/** Predicts the release's permissions. Only Gradle's verifyReleaseManifest sees the real merge. */
export function checkAndroidPermissions(): void {
  const libraryManifests = readLinkedDependencies()
    .flatMap(({ platforms }) => platforms.android?.sourceDir ?? [])
    .map(directory => `${directory}/src/main/AndroidManifest.xml`)
    .filter(manifestPath => existsSync(manifestPath));
  const permissions = [...APP_MANIFESTS, ...libraryManifests].flatMap(readPermissions);
  const removedNames = permissions.filter(({ isRemoved }) => isRemoved).map(({ name }) => name);
  const declaredNames = new Set([...MAVEN_PERMISSIONS, ...permissions.map(({ name }) => name)]);
  throwIfProblems(
    'The release build would request:',
    [...declaredNames].filter(
      name => !ALLOWED_PERMISSIONS.has(name) && !removedNames.includes(name),
    ),
  );
}
