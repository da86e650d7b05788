import type { ErrorCode } from '../types/errors';
import type { JobContext } from '../types/job';

/** A failure whose cause the interface can name. `message` is for developers and is never shown. */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.name = 'AppError';
    this.code = code;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'unknown';
}

/** React Native's AbortSignal has no `throwIfAborted`. */
export function throwIfAborted(signal: JobContext['signal']): void {
  if (signal.aborted) {
    throw new Error('The job was aborted');
  }
}

/** A rejection handler for a failure that needs no report, such as that of a clean-up or a cache. */
export function ignoreError(): undefined {
  return undefined;
}
