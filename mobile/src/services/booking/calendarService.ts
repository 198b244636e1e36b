import { calendarSchema, type Calendar } from '@flight-school/domain/calendar';
import { shiftDate } from '@flight-school/domain/time';
import { client, get, type Call } from '../api';

export type TaggedCalendar = Calendar & { etag?: string };

const OK = 200;
const NOT_MODIFIED = 304;

export const readWeek = (monday: string): Call<TaggedCalendar> =>
  get('/calendar', calendarSchema, { from: monday, to: shiftDate(monday, 6) });

/** Resolves with `known` itself while it is current, so that nothing is drawn again. */
export async function revalidate(
  { schema, ...request }: Call<TaggedCalendar>,
  known: TaggedCalendar | undefined,
  signal: AbortSignal,
): Promise<TaggedCalendar> {
  const { status, data, headers } = await client.request<unknown>({
    ...request,
    signal,
    headers: { 'If-None-Match': known?.etag },
    validateStatus: code => code === OK || code === NOT_MODIFIED,
  });
  return known && status === NOT_MODIFIED
    ? known
    : { ...schema.parse(data), etag: headers.etag };
}
