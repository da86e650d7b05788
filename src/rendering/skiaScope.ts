import { AppError } from '../domain/errors';
import type { SkiaApi } from './skiaApi';

interface SkiaObject {
  dispose(): void;
}

/** Skia, and the owner of the objects made during one piece of drawing. */
export interface SkiaScope {
  skia: SkiaApi;
  /** Disposes `object` when the scope ends. Throws if Skia returned null. */
  retainObject<Result extends SkiaObject>(object: Result | null, callName: string): Result;
}

/** Skia reports a failure with null. Drawing on regardless would leave a region unmasked. */
export function requireResult<Result>(result: Result | null, callName: string): Result {
  if (!result) {
    throw new AppError('renderFailed', `Skia's ${callName} returned no result`);
  }
  return result;
}

/** The garbage collector runs too late for objects that are made on every frame. */
export function runInScope<Result>(skia: SkiaApi, draw: (scope: SkiaScope) => Result): Result {
  const objects: SkiaObject[] = [];
  try {
    return draw({
      skia,
      retainObject(object, callName) {
        const result = requireResult(object, callName);
        objects.push(result);
        return result;
      },
    });
  } finally {
    objects.reverse().forEach(object => object.dispose());
  }
}
