import { basename } from 'node:path';
import { MEDIA_ENGINE_PACKAGE, readLinkedDependencies } from './autolinking';
import { findFiles } from './iosFiles';

const GENERATED_DIRECTORIES = ['shared', 'ios'].map(
  name => `modules/media-engine/nitrogen/generated/${name}`,
);

/** Xcode's header map is keyed by file name across all pods, so a pod can get another's header. */
export function checkHeaderNames(): string[] {
  const generatedNames = new Set(
    GENERATED_DIRECTORIES.flatMap(directory => findFiles(directory, '.hpp')).map(path =>
      basename(path),
    ),
  );
  return readLinkedDependencies()
    .filter(({ name }) => name !== MEDIA_ENGINE_PACKAGE)
    .flatMap(({ root }) => findFiles(root, '.hpp'))
    .filter(path => generatedNames.has(basename(path)))
    .map(path => `A generated header has the same name as ${path}: rename its type in the spec`);
}
