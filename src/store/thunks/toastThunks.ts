import { getErrorCode } from '../../domain/errors';
import { toastShown, type ToastKind } from '../slices/toastSlice';
import type { AppThunk } from '../thunkTypes';

export function showFailure(kind: ToastKind, error: unknown): AppThunk<void> {
  return dispatch => {
    dispatch(toastShown({ kind, error: getErrorCode(error) }));
  };
}

/** Resolves with the result of `operation`, or with `undefined` after showing its failure. */
export function runOrShowFailure<Result>(
  kind: ToastKind,
  operation: () => Promise<Result>,
): AppThunk<Promise<Result | undefined>> {
  return async dispatch => {
    try {
      return await operation();
    } catch (error) {
      dispatch(showFailure(kind, error));
      return undefined;
    }
  };
}
