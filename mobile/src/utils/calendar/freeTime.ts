import { MIN_BOOKING_MIN } from '@flight-school/domain/bookingTimes';
import {
  ceilToStep,
  HOUR_MS,
  MINUTE_MS,
  STEP_MS,
  type Span,
} from '@flight-school/domain/time';
import type { DayAxis } from './dayAxis';

const SHORTEST_MS = MIN_BOOKING_MIN * MINUTE_MS;

/** About an hour of free time to tap. */
interface FreeCell extends Span {
  /** Where the booking that it offers ends: after an hour, where that fits. */
  offeredEnd: number;
}

/** The gaps that a booking still fits into. `taken` is earliest first. */
export function gapsIn(
  opening: Span,
  taken: readonly Span[],
  now: number,
): Span[] {
  const gaps: Span[] = [];
  let start = Math.max(opening.start, ceilToStep(now));
  for (const next of [...taken, { start: opening.end, end: opening.end }]) {
    // Blocks need not lie on steps.
    const end = Math.min(next.start - (next.start % STEP_MS), opening.end);
    if (end - start >= SHORTEST_MS) {
      gaps.push({ start, end });
    }
    start = Math.max(start, ceilToStep(next.end));
  }
  return gaps;
}

/** Cuts a gap at the full hours, leaving no piece too short to book. */
export function cellsIn(gap: Span, { hours }: DayAxis): FreeCell[] {
  const cuts = hours.filter(
    hour => hour - gap.start >= SHORTEST_MS && gap.end - hour >= SHORTEST_MS,
  );
  return [gap.start, ...cuts].map((start, index) => ({
    start,
    end: cuts[index] ?? gap.end,
    offeredEnd: Math.min(start + HOUR_MS, gap.end),
  }));
}
