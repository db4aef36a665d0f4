import { useMutation } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';

export type Action<Input = void, Result = void> = {
  /** Does nothing while an earlier call is pending, so a double tap acts once. */
  execute: (input: Input, onSuccess?: (result: Result) => void) => void;
  isPending: boolean;
  isError: boolean;
};

/** A mutation that the user starts. A failure shows errorMessage, or the default for a failed save. */
export function useAction<Input = void, Result = void>(
  mutationFn: (input: Input) => Promise<Result>,
  errorMessage?: string
): Action<Input, Result> {
  const isRunningRef = useRef(false);
  const { mutate, isPending, isError } = useMutation({
    mutationFn: (call: { input: Input; onSuccess?: (result: Result) => void }) =>
      mutationFn(call.input),
    meta: { errorMessage },
    onSuccess: (result, call) => call.onSuccess?.(result),
    onSettled: () => {
      isRunningRef.current = false;
    },
  });

  const execute = useCallback<Action<Input, Result>['execute']>(
    (input, onSuccess) => {
      if (!isRunningRef.current) {
        isRunningRef.current = true;
        mutate({ input, onSuccess });
      }
    },
    [mutate]
  );
  return { execute, isPending, isError };
}
