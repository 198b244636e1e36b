import { MINUTE_MS, toIso } from '@flight-school/domain/time';
import type { Metar } from '@flight-school/domain/weather';

const INTERVAL_MS = 30 * MINUTE_MS;

/** The demo's stand-in for a source: the same fair weather every half hour. */
export function sampleMetar(station: string, now: number): Metar {
  const observedAt = toIso(now - (now % INTERVAL_MS));
  const timeGroup = observedAt.slice(8, 16).replace(/\D/g, '');
  return {
    station,
    raw: `${station} ${timeGroup}Z 27009KT 9999 SCT035 14/07 Q1019`,
    observedAt,
    sample: true,
  };
}
