import { z } from 'zod';
import { HOUR_MS, MINUTE_MS } from './time';

export const METAR_REFRESH_MS = 10 * MINUTE_MS;
const STALE_AFTER_MS = 2 * HOUR_MS;

export const metarSchema = z.object({
  station: z.string(),
  raw: z.string().min(1),
  observedAt: z.iso.datetime({ offset: true }),
  /** Set on the demo's invented reports. */
  sample: z.literal(true).optional(),
});
export type Metar = z.infer<typeof metarSchema>;

export const isStale = ({ observedAt }: Metar, now: number): boolean =>
  now - Date.parse(observedAt) > STALE_AFTER_MS;
