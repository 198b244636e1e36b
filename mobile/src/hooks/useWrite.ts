import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import type { Call } from '../services/api';
import { isRefusal, offlineError } from '../services/ApiError';
import { refreshReads } from '../services/queryClient';
import { writeOnce, type Unsettled } from '../services/writeOnce';
import { isOnline } from '../store/connection';
import { showError } from '../utils/toast';

export interface WriteOptions<Input, Reply> {
  /** The paths to read again afterwards; by default, all that are on screen. */
  refreshes?: readonly string[];
  onSuccess?(reply: Reply, input: Input): unknown;
}

export interface Write<Input, Reply> {
  /** Rejects on failure, for a form or a caller that shows the error itself. */
  run(input: Input): Promise<Reply>;
  /** Shows a failure in a toast, for a lone button. */
  fire(input: Input): void;
  isPending: boolean;
  error: Error | null;
  reset(): void;
}

/** A write that is blocked offline and takes effect once, however often it is retried. */
export function useWrite<Reply, Input = void>(
  toCall: (input: Input) => Call<Reply>,
  { refreshes, onSuccess }: WriteOptions<Input, Reply> = {},
): Write<Input, Reply> {
  const unsettled = useRef<Unsettled>(new Map());

  async function submit(input: Input): Promise<Reply> {
    if (!isOnline()) {
      throw offlineError();
    }
    return writeOnce(toCall(input), unsettled.current);
  }

  const mutation = useMutation({
    mutationFn: submit,
    gcTime: 0,
    async onSuccess(reply, input) {
      await onSuccess?.(reply, input);
      refreshReads(refreshes);
    },
    onError(error) {
      // A refusal often means that the screen was out of date.
      if (isRefusal(error)) {
        refreshReads(refreshes);
      }
    },
  });

  return {
    run: input => mutation.mutateAsync(input),
    fire: input => {
      mutation.mutateAsync(input).catch(showError);
    },
    isPending: mutation.isPending,
    error: mutation.error,
    reset: mutation.reset,
  };
}
