import { mkdtempSync, renameSync, rmSync, statSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';

function checkOutputPath(outputPath: string, inputPaths: string[]): void {
  if (!statSync(dirname(outputPath), { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(`The directory of --output ${outputPath} does not exist`);
  }
  const output = statSync(outputPath, { throwIfNoEntry: false });
  if (!output) {
    return;
  }
  if (!output.isFile()) {
    throw new Error(`--output ${outputPath} exists and is not a file`);
  }
  // Inodes, so that a link or another spelling of the path is caught too.
  const sameInputPath = inputPaths.find(path => {
    const input = statSync(path, { throwIfNoEntry: false });
    return input?.dev === output.dev && input.ino === output.ino;
  });
  if (sameInputPath) {
    throw new Error(`--output would overwrite the input ${sameInputPath}`);
  }
}

/** Replaces `outputPath` only with a complete file. After a failure, nothing has changed. */
export async function writeOutputFile(
  outputPath: string,
  inputPaths: string[],
  writeFile: (temporaryPath: string) => Promise<void>,
): Promise<void> {
  checkOutputPath(outputPath, inputPaths);
  // Beside the output, because a rename is atomic only within one volume.
  const directory = mkdtempSync(resolve(dirname(outputPath), '.veilcut-'));
  try {
    const temporaryPath = join(directory, 'output');
    await writeFile(temporaryPath);
    renameSync(temporaryPath, outputPath);
  } finally {
    rmSync(directory, { recursive: true, force: true });
  }
}
