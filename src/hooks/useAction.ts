import { useRef } from 'react';
import useLatestCallback from 'use-latest-callback';
import { SetFullError } from '@/domain/editing/editPrograms';
import { SET_FULL_MESSAGE } from '@/domain/format/labels';
import { useShowError } from './overlay.store';

const SAVE_FAILED_MESSAGE = 'Couldn’t save. Nothing on this phone changed. Try again.';

/** Resolves to true if the operation ran and succeeded. Never rejects. */
export type Action<Input = void, Result = void> = (
  input: Input,
  onSuccess?: (result: Result) => void
) => Promise<boolean>;

/**
 * Wraps an operation that the user starts. A failure shows errorMessage. A call is ignored while an
 * earlier one is pending, so a double tap acts once. Unlike useMutation, it causes no re-render.
 */
export function useAction<Input = void, Result = void>(
  runOperation: (input: Input) => Promise<Result>,
  errorMessage = SAVE_FAILED_MESSAGE
): Action<Input, Result> {
  const showError = useShowError();
  const isPendingRef = useRef(false);

  return useLatestCallback(async (input: Input, onSuccess?: (result: Result) => void) => {
    if (isPendingRef.current) {
      return false;
    }
    isPendingRef.current = true;
    let result: Result;
    try {
      result = await runOperation(input);
    } catch (error) {
      showError(error instanceof SetFullError ? SET_FULL_MESSAGE : errorMessage, error);
      return false;
    } finally {
      isPendingRef.current = false;
    }
    onSuccess?.(result);
    return true;
  });
}
