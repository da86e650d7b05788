import { spawnSync, type SpawnSyncReturns } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Throws only if `command` cannot be started. `npm run` puts node_modules/.bin on PATH. */
export function spawnCommand(command: string, args: string[], cwd = '.'): SpawnSyncReturns<string> {
  const result = spawnSync(command, args, { cwd, encoding: 'utf8', maxBuffer: MAX_OUTPUT_BYTES });
  if (result.error) {
    throw new Error(`Cannot run ${command}: ${result.error.message}. See docs/building.md.`);
  }
  return result;
}

/** Returns the standard output, and throws with all output if the exit status is not 0. */
export function runCommand(command: string, args: string[], cwd = '.'): string {
  const { status, stdout, stderr } = spawnCommand(command, args, cwd);
  if (status !== 0) {
    throw new Error(`${command} exited with status ${status}:\n${stdout}${stderr}`);
  }
  return stdout;
}

export function withTemporaryDirectory<T>(action: (directory: string) => T): T {
  const directory = mkdtempSync(path.join(tmpdir(), 'veilcut-check-'));
  try {
    return action(directory);
  } finally {
    rmSync(directory, { recursive: true, force: true });
  }
}

export function throwIfProblems(summary: string, problems: string[]): void {
  if (problems.length > 0) {
    throw new Error([summary, ...problems].join('\n  '));
  }
}
