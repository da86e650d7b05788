import { AppError } from '../../src/domain/errors';
import { detectFaces, exportMedia, trackTarget } from './commands';

const COMMANDS = new Map([
  ['detect-faces', detectFaces],
  ['track-target', trackTarget],
  ['export-media', exportMedia],
]);

const USAGE = `Usage: npm run -s headless -- <command>

  detect-faces <media> --detections <file> [--min-confidence 0.5] [--constant-confidence] --output <effects.json>
  track-target <video> --box x,y,w,h --output <effects.json>
  export-media <media> --effects <effects.json> [--mode original] [--mute] --output <file>`;

async function runCommand([name = '', ...args]: string[], signal: AbortSignal): Promise<void> {
  if ([name, ...args].includes('--help')) {
    console.log(USAGE);
    return;
  }
  const command = COMMANDS.get(name);
  if (!command) {
    throw new Error(`The command is "${name}", expected one of ${[...COMMANDS.keys()].join(', ')}`);
  }
  await command(args, { signal, onProgress: () => undefined });
}

function describeError(error: Error): string {
  const message = error.message.replace(/\s*\n\s*/g, ' ');
  return error instanceof AppError ? `${error.code}: ${message}` : message;
}

// A signal cancels the job, which then deletes its partial output.
const controller = new AbortController();
process.on('SIGINT', () => controller.abort());
process.on('SIGTERM', () => controller.abort());

runCommand(process.argv.slice(2), controller.signal).catch((error: Error) => {
  console.error(`error: ${controller.signal.aborted ? 'Cancelled' : describeError(error)}`);
  process.exitCode = 1;
});
