import { useEffect, useState } from 'react';
import { getErrorCode } from '../domain/errors';
import type { ErrorCode } from '../types/errors';

interface AsyncResult<Value> {
  value?: Value;
  error?: ErrorCode;
}

/** Runs `load`, which must be memoized, and keeps the previous result until the next arrives. */
export function useAsyncResult<Value>(load: () => Promise<Value>): AsyncResult<Value> {
  const [result, setResult] = useState<AsyncResult<Value>>({});
  useEffect(() => {
    let isCurrent = true;
    load().then(
      value => isCurrent && setResult({ value }),
      (error: unknown) => isCurrent && setResult({ error: getErrorCode(error) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load]);
  return result;
}
