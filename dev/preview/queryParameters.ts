import { AppError } from '../../src/domain/errors';
import type { ErrorCode } from '../../src/types/errors';

/** Each operation that `?fail=` and `?slow=` can name, with its error and its delay per call. */
const OPERATIONS = {
  list: { errorCode: 'unknown', delayMs: 3000 },
  open: { errorCode: 'unknown', delayMs: 3000 },
  import: { errorCode: 'writeFailed', delayMs: 3000 },
  save: { errorCode: 'writeFailed', delayMs: 3000 },
  decode: { errorCode: 'decoderUnavailable', delayMs: 200 },
  faces: { errorCode: 'unknown', delayMs: 200 },
  export: { errorCode: 'interrupted', delayMs: 200 },
  library: { errorCode: 'writeFailed', delayMs: 3000 },
  share: { errorCode: 'unknown', delayMs: 3000 },
  camera: { errorCode: 'cameraFailed', delayMs: 3000 },
} satisfies Record<string, { errorCode: ErrorCode; delayMs: number }>;

export type Operation = keyof typeof OPERATIONS;

type ParameterName = 'deny' | 'fail' | 'slow' | 'disk' | 'camera' | 'faces' | 'language';

/** Read on every call, so that `history.replaceState` changes a fault in a running app. */
export function getParameterValues(name: ParameterName): string[] {
  return new URLSearchParams(location.search).get(name)?.split(',') ?? [];
}

export function hasParameterValue(name: ParameterName, value: string): boolean {
  return getParameterValues(name).includes(value);
}

export function deleteParameter(name: ParameterName): void {
  const url = new URL(location.href);
  url.searchParams.delete(name);
  history.replaceState(null, '', url);
}

export async function applyFaults(operation: Operation): Promise<void> {
  const { errorCode, delayMs } = OPERATIONS[operation];
  if (hasParameterValue('slow', operation)) {
    await new Promise(resolve => setTimeout(resolve, delayMs));
  }
  if (hasParameterValue('fail', operation)) {
    throw new AppError(errorCode, `The query has fail=${operation}`);
  }
}
