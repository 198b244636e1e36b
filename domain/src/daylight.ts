import { getPosition } from 'suncalc';
import type { SchoolSettings } from './school';
import { STEP_MS, type Span } from './time';

export type Place = Pick<SchoolSettings, 'latitude' | 'longitude'>;

// The apparent altitude of the sun's centre at sunrise and sunset, in degrees.
const HORIZON = -0.35;

/** Between sunrise and sunset. A school with no coordinates has no night. */
export function isDaylight(instant: number, place: Place): boolean {
  const { latitude, longitude } = place;
  return (
    latitude === null ||
    longitude === null ||
    getPosition(new Date(instant), latitude, longitude).altitude >= HORIZON
  );
}

export function isAllDaylight({ start, end }: Span, place: Place): boolean {
  for (let instant = start; instant < end; instant += STEP_MS) {
    if (!isDaylight(instant, place)) {
      return false;
    }
  }
  return isDaylight(end, place);
}
