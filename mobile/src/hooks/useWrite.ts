import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { v4 as uuid } from 'uuid';
import { send, type Call } from '../services/api';
import { isRefusal, offlineError, problemOf } from '../services/ApiError';
import { refreshReads } from '../services/queryClient';
import { isOnline } from '../store/connection';
import { showError } from '../utils/toast';

interface WriteOptions<Input, Reply> {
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

interface Attempt {
  request: string;
  key: string;
}

/**
 * A POST keeps its key even when the user has changed it. If the unanswered one went
 * through, the server then refuses, where a new key would book or credit a second time.
 */
const requestOf = ({ method, data }: Call<unknown>): string =>
  method === 'POST' ? method : JSON.stringify([method, data]);

/** A write that is blocked offline and takes effect once, however often it is retried. */
export function useWrite<Reply, Input = void>(
  toCall: (input: Input) => Call<Reply>,
  { refreshes, onSuccess }: WriteOptions<Input, Reply> = {},
): Write<Input, Reply> {
  /** By path, the last attempt that may or may not have taken effect. */
  const unsettled = useRef(new Map<string, Attempt>());

  async function submit(input: Input): Promise<Reply> {
    if (!isOnline()) {
      throw offlineError();
    }
    const call = toCall(input);
    const request = requestOf(call);
    const last = unsettled.current.get(call.url);
    const key = last?.request === request ? last.key : uuid();
    unsettled.current.set(call.url, { request, key });
    try {
      const reply = await send(call, { idempotencyKey: key });
      unsettled.current.clear();
      return reply;
    } catch (error) {
      if (problemOf(error)?.code === 'key_reused') {
        unsettled.current.delete(call.url);
      }
      throw error;
    }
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
