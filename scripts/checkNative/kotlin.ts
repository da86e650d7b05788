import { runCommand, spawnCommand, throwIfProblems, withTemporaryDirectory } from './commands';

const SOURCE_DIRECTORIES = ['modules/media-engine/android/src', 'android/app/src'];

const DEPENDENCY_DIRECTORIES = [
  'modules/media-engine/nitrogen/generated/android/kotlin',
  'node_modules/react-native-nitro-modules/android/core/main/java',
];

/** The level of `kotlinVersion` in android/build.gradle. A newer kotlinc would accept more. */
const KOTLIN_LANGUAGE_VERSION = '2.1';

/** What kotlinc reports where a class of the Android SDK or of a Maven library is absent. */
const ABSENT_CLASS_DIAGNOSTICS = [
  /\[UNRESOLVED_\w+\]/,
  /\[CANNOT_INFER_\w+\]/,
  /\[(OPERATOR_MODIFIER_REQUIRED|EQUALITY_NOT_APPLICABLE|INAPPLICABLE_CANDIDATE)\]/,
  /uninferred|Unresolved qualified name/,
];

export function checkKotlinStyle(): void {
  runCommand('ktlint', ['--relative', ...SOURCE_DIRECTORIES.map(source => `${source}/**/*.kt`)]);
}

/**
 * This is not a compilation. It finds syntax errors, overrides that differ from the generated
 * bindings, and type errors between our own classes. It cannot find a misspelled name.
 */
export function checkKotlinSemantics(): void {
  const { status, stderr } = withTemporaryDirectory(outputDirectory =>
    spawnCommand('kotlinc', [
      '-Xrender-internal-diagnostic-names',
      '-nowarn',
      ...['-language-version', KOTLIN_LANGUAGE_VERSION],
      ...['-api-version', KOTLIN_LANGUAGE_VERSION],
      ...['-d', outputDirectory],
      ...SOURCE_DIRECTORIES,
      ...DEPENDENCY_DIRECTORIES,
    ]),
  );
  const errors = stderr
    .split('\n')
    .filter(line => SOURCE_DIRECTORIES.some(source => line.startsWith(source)));
  // The absent classes always cause errors, so none at all means that nothing was analyzed.
  if (errors.length === 0) {
    throw new Error(`kotlinc exited with status ${status} and analyzed no source:\n${stderr}`);
  }
  throwIfProblems(
    'kotlinc reports:',
    errors.filter(line => !ABSENT_CLASS_DIAGNOSTICS.some(pattern => pattern.test(line))),
  );
}
