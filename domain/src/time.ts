import { TZDate, tzOffset } from '@date-fns/tz';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAY_MIN = 24 * 60;
export const STEP_MIN = 15;
export const STEP_MS = STEP_MIN * MINUTE_MS;

/** Epoch milliseconds; `end` is not part of the span. */
export interface Span {
  start: number;
  end: number;
}

export interface IsoSpan {
  start: string;
  end: string;
}

export const toIso = (instant: number): string =>
  new Date(instant).toISOString();

export const toIsoOrNull = (instant: number | null): string | null =>
  instant === null ? null : toIso(instant);

export const toSpan = ({ start, end }: IsoSpan): Span => ({
  start: Date.parse(start),
  end: Date.parse(end),
});

export const toIsoSpan = ({ start, end }: Span): IsoSpan => ({
  start: toIso(start),
  end: toIso(end),
});

export const overlaps = (a: Span, b: Span): boolean =>
  a.start < b.end && b.start < a.end;

export const minutesIn = ({ start, end }: Span): number =>
  (end - start) / MINUTE_MS;

export const ceilToStep = (instant: number): number =>
  Math.ceil(instant / STEP_MS) * STEP_MS;

const MAX_REMEMBERED_OFFSETS = 50_000;
const offsets = new Map<string, number>();

function offsetAt(instant: number, zone: string): number {
  const key = `${zone}${instant}`;
  let offset = offsets.get(key);
  if (offset === undefined) {
    if (offsets.size >= MAX_REMEMBERED_OFFSETS) {
      offsets.clear();
    }
    offset = tzOffset(zone, new Date(instant)) * MINUTE_MS;
    offsets.set(key, offset);
  }
  return offset;
}

// Intl is slow, so it is asked about whole days, and about quarter hours only
// on a day when the clocks change.
function wallClock(instant: number, zone: string): number {
  const day = Math.floor(instant / DAY_MS) * DAY_MS;
  const offset = offsetAt(day, zone);
  return offset === offsetAt(day + DAY_MS, zone)
    ? instant + offset
    : instant + offsetAt(Math.floor(instant / STEP_MS) * STEP_MS, zone);
}

/** The `YYYY-MM-DD` date in the zone. */
export const dateIn = (instant: number, zone: string): string =>
  toIso(wallClock(instant, zone)).slice(0, 10);

/** Minutes after midnight as the zone's clocks show them. */
export function minuteOfDay(instant: number, zone: string): number {
  const clock = new Date(wallClock(instant, zone));
  return clock.getUTCHours() * 60 + clock.getUTCMinutes();
}

/** The instant at which the zone's clocks show `minute` minutes after midnight. */
export function instantAt(date: string, minute: number, zone: string): number {
  const day = new Date(date);
  // Away from a change of the clocks, a remembered offset spares asking Intl.
  const offset = offsetAt(day.getTime() - DAY_MS, zone);
  if (
    minute <= DAY_MIN &&
    offset === offsetAt(day.getTime() + 2 * DAY_MS, zone)
  ) {
    return day.getTime() + minute * MINUTE_MS - offset;
  }
  return new TZDate(
    day.getUTCFullYear(),
    day.getUTCMonth(),
    day.getUTCDate(),
    Math.floor(minute / 60),
    minute % 60,
    zone,
  ).getTime();
}

export const shiftDate = (date: string, days: number): string =>
  toIso(Date.parse(date) + days * DAY_MS).slice(0, 10);

export const daysBetween = (from: string, to: string): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** From the first midnight of `from` to the last of `to`. */
export const spanOfDates = (from: string, to: string, zone: string): Span => ({
  start: instantAt(from, 0, zone),
  end: instantAt(shiftDate(to, 1), 0, zone),
});

/** `"07:30"` to 450. */
export const clockToMinute = (clock: string): number =>
  Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3));

/** The instant at which the zone's clocks show `HH:mm` on that date. */
export const instantAtClock = (
  date: string,
  clock: string,
  zone: string,
): number => instantAt(date, clockToMinute(clock), zone);

/** 450 to `"07:30"`. */
export const minuteToClock = (minute: number): string =>
  [Math.floor(minute / 60), minute % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');

export const clockIn = (instant: number, zone: string): string =>
  minuteToClock(minuteOfDay(instant, zone));
