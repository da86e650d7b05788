import { runCommand, spawnCommand, throwIfProblems, withTemporaryDirectory } from './commands';

const MODULE_DIRECTORY = 'modules/media-engine';

/** The committed Nitro bindings are what nitrogen generates from the current specs. */
export function checkBindings(): void {
  withTemporaryDirectory(outputDirectory => {
    runCommand('nitrogen', ['--out', outputDirectory], MODULE_DIRECTORY);
    const committedDirectory = `${MODULE_DIRECTORY}/nitrogen/generated`;
    const { stdout, stderr } = spawnCommand('diff', ['-rq', committedDirectory, outputDirectory]);
    throwIfProblems(
      'The bindings are out of date. Run `npm run generate:bindings`.',
      `${stdout}${stderr}`.split('\n').filter(line => line !== ''),
    );
  });
}
