import { files } from '../../platform/files';
import { client, type Call } from '../api';
import { ApiError } from '../ApiError';

/** 10 MB over a poor signal takes longer than an ordinary request may. */
export const TRANSFER_TIMEOUT_MS = 120_000;

export interface PrivateFile extends Pick<Call<unknown>, 'url' | 'params'> {
  /** With its extension, and safe as a path. */
  name: string;
}

export async function openPrivateFile({
  name,
  ...request
}: PrivateFile): Promise<void> {
  const { data, headers } = await client.request<Blob>({
    ...request,
    responseType: 'blob',
    timeout: TRANSFER_TIMEOUT_MS,
  });
  const mimeType = String(headers['content-type']).replace(/;.*/, '');
  await files.open({ name, mimeType, content: data }).catch((error: Error) => {
    throw new ApiError({ code: 'cannot_open', message: error.message });
  });
}
