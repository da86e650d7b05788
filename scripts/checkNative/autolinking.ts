import { existsSync } from 'node:fs';
import { runCommand, throwIfProblems, withTemporaryDirectory } from './commands';

export const MEDIA_ENGINE_PACKAGE = 'veilcut-media-engine';

interface LinkedDependency {
  name: string;
  root: string;
  platforms: { android: { sourceDir: string } | null; ios: { podspecPath: string } | null };
}

/** The native libraries that Gradle and CocoaPods will link. */
export function readLinkedDependencies(): LinkedDependency[] {
  const config: { dependencies: Record<string, LinkedDependency> } = JSON.parse(
    runCommand('react-native', ['config']),
  );
  return Object.values(config.dependencies);
}

/** The CLI silently leaves out a library whose package class or podspec it cannot find. */
export function checkAutolinking(): void {
  const dependencies = readLinkedDependencies();
  const problems = dependencies.flatMap(({ name, root, platforms }) =>
    (['android', 'ios'] as const)
      .filter(platform => existsSync(`${root}/${platform}`) && !platforms[platform])
      .map(platform => `${name} on ${platform}`),
  );
  if (!dependencies.some(({ name }) => name === MEDIA_ENGINE_PACKAGE)) {
    problems.push(`${MEDIA_ENGINE_PACKAGE} on both platforms`);
  }
  throwIfProblems('Not autolinked:', problems);
}

/** React Native's generator accepts the native specs of every library, for both platforms. */
export function checkCodegen(): void {
  withTemporaryDirectory(outputDirectory => {
    runCommand('react-native', ['codegen', '--platform', 'all', '--outputPath', outputDirectory]);
  });
}
