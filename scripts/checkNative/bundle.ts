import { readFileSync } from 'node:fs';
import path from 'node:path';
import { runCommand, throwIfProblems, withTemporaryDirectory } from './commands';

const DEVELOPMENT_DIRECTORY_PATTERN = /^(dev|test|e2e|bench|scripts)\//;

const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;

function readBundledFiles(sourceMapPath: string): string[] {
  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sourceMap.sources.map(source => path.relative('.', source));
}

/** Builds the release bundle as Gradle and Xcode do: Metro without minification, then hermesc. */
export function checkBundle(platform: 'android' | 'ios'): void {
  withTemporaryDirectory(outputDirectory => {
    const bundlePath = path.join(outputDirectory, 'index.bundle');
    const sourceMapPath = `${bundlePath}.map`;
    runCommand('react-native', [
      'bundle',
      ...['--platform', platform],
      ...['--entry-file', 'index.js'],
      ...['--dev', 'false'],
      ...['--minify', 'false'],
      ...['--bundle-output', bundlePath],
      ...['--sourcemap-output', sourceMapPath],
      ...['--assets-dest', outputDirectory],
    ]);

    const bundledFiles = readBundledFiles(sourceMapPath);
    if (!bundledFiles.includes('App.tsx')) {
      throw new Error(
        `The source map does not list App.tsx; its first source is ${bundledFiles[0]}`,
      );
    }
    throwIfProblems(
      'The release bundle contains development files:',
      bundledFiles.filter(file => DEVELOPMENT_DIRECTORY_PATTERN.test(file)),
    );

    runCommand(HERMESC_PATH, ['-w', '-O', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath]);
  });
}
