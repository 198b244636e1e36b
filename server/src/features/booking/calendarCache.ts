import { seesEveryBooking } from '@flight-school/domain/bookingRights';
import type { CalendarQuery } from '@flight-school/domain/calendar';
import type { Actor } from '@flight-school/domain/people';
import { spanOfDates, type Span } from '@flight-school/domain/time';
import { LRUCache } from 'lru-cache';
import { digest } from '../../digest';
import { SharedPrefix } from '../../http/sharedPrefix';
import type { View } from '../../services';
import { readCalendarContent, type CalendarContent } from './calendarContent';
import { calendarVersion } from './calendarVersions';

const MAX_CACHED_RANGES = 24;

interface Rendering extends Omit<CalendarContent, 'shared'> {
  prefix: SharedPrefix;
}

interface CachedRange {
  span: Span;
  version: number;
  rendering: Promise<Rendering>;
}

/** The JSON of a reply is `prefix` followed by `tail`. */
export interface CalendarBody {
  prefix: SharedPrefix;
  tail: string;
  etag: string;
}

export type ReadCalendar = (
  view: View,
  reader: Actor,
  query: CalendarQuery,
) => Promise<CalendarBody>;

async function render(
  view: View,
  span: Span,
  withNames: boolean,
): Promise<Rendering> {
  const { shared, ...rest } = await readCalendarContent(view, span, withNames);
  const opening = `${JSON.stringify(shared).slice(0, -1)},"mine":`;
  return { ...rest, prefix: new SharedPrefix(opening) };
}

/** Checks the version in the database on every read, so it never answers stale. */
export function createCalendarCache(): ReadCalendar {
  const ranges = new LRUCache<string, CachedRange>({ max: MAX_CACHED_RANGES });

  return async (view, reader, { from, to }) => {
    const withNames = seesEveryBooking(reader);
    const { timeZone } = view.school;
    const key = `${from} ${to} ${timeZone} ${withNames}`;
    const span = ranges.get(key)?.span ?? spanOfDates(from, to, timeZone);
    const version = await calendarVersion(view, span);

    const renderAnew = (): Promise<Rendering> => {
      const rendering = render(view, span, withNames);
      ranges.set(key, { span, version, rendering });
      rendering.catch(() => ranges.delete(key));
      return rendering;
    };
    const cached = ranges.get(key);
    let rendering = await (cached?.version === version
      ? cached.rendering
      : renderAnew());
    if (rendering.validUntil <= view.now) {
      rendering = await renderAnew();
    }

    const { prefix, byMember } = rendering;
    const tail = `${JSON.stringify(byMember.get(reader.id) ?? [])}}`;
    return { prefix, tail, etag: `W/"${digest(prefix.hash + tail)}"` };
  };
}
