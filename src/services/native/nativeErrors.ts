import { AppError } from '../../domain/errors';
import type { ErrorCode } from '../../types/errors';

/** How the libraries report a full disk: errno, Foundation, AVFoundation, PhotoKit and CameraX. */
const DISK_FULL_PATTERNS = [
  /ENOSPC/,
  /NSCocoaErrorDomain(:| Code=)640\b/,
  /AVFoundationErrorDomain Code=-11807\b/,
  /PHPhotosErrorDomain\D+3305\b/,
  /ERROR_INSUFFICIENT_STORAGE/,
];

/** Includes the `code` property that React Native adds to a native module's rejection. */
export function describeNativeError(error: unknown): string {
  if (error instanceof Error) {
    return 'code' in error ? `${error.code}: ${error.message}` : error.message;
  }
  return String(error);
}

/** The code is `diskFull` if the error says so, and `defaultCode` otherwise. */
export function convertNativeError(error: unknown, defaultCode: ErrorCode): AppError {
  const description = describeNativeError(error);
  const isDiskFull = DISK_FULL_PATTERNS.some(pattern => pattern.test(description));
  return new AppError(isDiskFull ? 'diskFull' : defaultCode, description);
}
