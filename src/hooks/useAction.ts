import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useId } from 'react';

import type { Storage } from '../services/storage/Storage';
import { showErrorToast } from '../stores/toasts';
import { useServices } from './useStores';

type ActionOptions<Result> = {
  /** Shown as a toast on failure. Omit it to display `hasFailed` inside a sheet. */
  errorMessage?: string;
  onSuccess?: (result: Result) => void;
};

export type Action<Input = void> = {
  /** Ignored while the action is pending, so a double tap runs it once. */
  runAction: (input: Input) => void;
  isPending: boolean;
  hasFailed: boolean;
};

/** An asynchronous operation that the user starts. */
export function useAction<Input = void, Result = void>(
  operation: (input: Input) => Promise<Result>,
  { errorMessage, onSuccess }: ActionOptions<Result> = {},
): Action<Input> {
  const queryClient = useQueryClient();
  const mutationKey = [useId()];
  const mutation = useMutation({
    mutationKey,
    mutationFn: operation,
    onSuccess: (result) => onSuccess?.(result),
    onError: () => errorMessage && showErrorToast(errorMessage),
  });
  return {
    runAction(input) {
      if (queryClient.isMutating({ mutationKey }) === 0) mutation.mutate(input);
    },
    isPending: mutation.isPending,
    hasFailed: mutation.isError,
  };
}

/** An action that writes to the storage, and then reloads every query. */
export function useStorageAction<Input = void, Result = void>(
  operation: (storage: Storage, input: Input) => Promise<Result>,
  options?: ActionOptions<Result>,
): Action<Input> {
  const { storage } = useServices();
  const queryClient = useQueryClient();
  return useAction(
    (input: Input) => operation(storage, input).finally(() => void queryClient.invalidateQueries()),
    options,
  );
}
