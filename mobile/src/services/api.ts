import { DELETED_MEMBER } from '@flight-school/domain/deletion';
import { problemSchema } from '@flight-school/domain/problem';
import axios, { type AxiosError, type AxiosResponse } from 'axios';
import { t } from 'i18next';
import type { z } from 'zod';
import { serverUrl } from '../platform/serverUrl';
import { serverNow, setOnline, useConnection } from '../store/connection';
import { useSession } from '../store/session';
import { ApiError, offlineError } from './ApiError';

const TIMEOUT_MS = 15_000;
/** The Date header counts whole seconds and arrives late. */
const CLOCK_TOLERANCE_MS = 5_000;

type Params = Record<string, string | number | boolean | null | undefined>;

/** A request and the shape of its reply. Services build these; hooks send them. */
export interface Call<Reply> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  schema: z.ZodType<Reply>;
  params?: Params;
  data?: unknown;
  timeout?: number;
  /** Sent twice, it would make two records. */
  adds?: boolean;
}

export const get = <Reply>(
  url: string,
  schema: z.ZodType<Reply>,
  params?: Params,
): Call<Reply> => ({ method: 'GET', url, schema, params });

const writeWith =
  (method: Call<unknown>['method'], adds = false) =>
  <Reply>(
    url: string,
    schema: z.ZodType<Reply>,
    data: unknown = {},
  ): Call<Reply> => ({
    method,
    url,
    schema,
    data,
    adds,
  });

export const post = writeWith('POST', true);
/** A POST that adds nothing when it is repeated, such as a confirmation. */
export const act = writeWith('POST');
export const put = writeWith('PUT');
export const patch = writeWith('PATCH');
export const del = <Reply>(
  url: string,
  schema: z.ZodType<Reply>,
): Call<Reply> => ({
  method: 'DELETE',
  url,
  schema,
});

export function authHeaders(): { Authorization?: string } {
  const { token } = useSession.getState();
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** Done once here, since any reply can name a deleted person, in a field or within text. */
const wordDeletedMembers = (body: unknown): unknown =>
  typeof body === 'string' && body.includes(DELETED_MEMBER)
    ? body.replaceAll(DELETED_MEMBER, t('deletion.member'))
    : body;

export const client = axios.create({
  baseURL: serverUrl,
  timeout: TIMEOUT_MS,
  // There are no cookies, and looking for one holds a browser up on each request.
  withXSRFToken: false,
  transformResponse: [
    wordDeletedMembers,
    axios.defaults.transformResponse ?? [],
  ].flat(),
});

function noteAnswer({ headers, status }: AxiosResponse): void {
  if (status < 500) {
    setOnline(true);
  }
  const serverTime = Date.parse(String(headers.date));
  if (Math.abs(serverTime - serverNow()) > CLOCK_TOLERANCE_MS) {
    useConnection.setState({ clockOffsetMs: serverTime - Date.now() });
  }
}

let onRefusal: (status: number) => void = () => {};

/** Tells the session of refusals that were given to its current token. */
export function watchRefusals(listener: typeof onRefusal): void {
  onRefusal = listener;
}

// On Android, React Native reports its own timeout as a network error with this text.
const isTimeout = ({ code, request }: AxiosError): boolean =>
  code === 'ECONNABORTED' ||
  code === 'ETIMEDOUT' ||
  (request?.responseType === '' && request.responseText === 'timeout');

function toApiError(error: AxiosError): ApiError {
  const { response, config } = error;
  if (!response) {
    if (isTimeout(error)) {
      return new ApiError({ code: 'timeout', message: 'No answer in time' });
    }
    setOnline(false);
    return offlineError();
  }
  noteAnswer(response);
  const sentWith = config?.headers.Authorization;
  if (sentWith && sentWith === authHeaders().Authorization) {
    onRefusal(response.status);
  }
  // A proxy in front of the server answers in its own format.
  const problem = problemSchema.safeParse(response.data).data ?? {
    code: response.status === 413 ? 'too_large' : 'unavailable',
    message: `HTTP ${response.status}`,
  };
  return new ApiError(problem, response.status);
}

client.interceptors.request.use(config => {
  config.headers.set(authHeaders(), false);
  return config;
});

client.interceptors.response.use(
  response => {
    noteAnswer(response);
    return response;
  },
  (error: AxiosError) =>
    Promise.reject(error.code === 'ERR_CANCELED' ? error : toApiError(error)),
);

/** Resolves with the checked reply, or rejects with an `ApiError`. */
export async function send<Reply>(
  { schema, ...request }: Call<Reply>,
  options: {
    signal?: AbortSignal;
    idempotencyKey?: string;
    refuseReplay?: boolean;
  } = {},
): Promise<Reply> {
  const { data, status } = await client.request<unknown>({
    ...request,
    signal: options.signal,
    headers: {
      'Idempotency-Key': options.idempotencyKey,
      'Idempotency-Replay': options.refuseReplay ? 'refuse' : undefined,
    },
  });
  const reply = schema.safeParse(status === 204 ? null : data);
  if (!reply.success) {
    throw new ApiError(
      { code: 'bad_reply', message: reply.error.message },
      status,
    );
  }
  return reply.data;
}
