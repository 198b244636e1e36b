import { instantSchema } from '@flight-school/domain/fields';
import { HOUR_MS, toIso } from '@flight-school/domain/time';
import type { Metar } from '@flight-school/domain/weather';
import { z } from 'zod';

const MAX_REPORT_LENGTH = 1000;
/** Stations stamp a report a little before its time, and clocks drift. */
const AHEAD_ALLOWED_MS = HOUR_MS;

const REPORT =
  /^(?:(?:METAR|SPECI) )?(?:COR )?([A-Z][A-Z0-9]{3}) (0[1-9]|[12]\d|3[01])([01]\d|2[0-3])([0-5]\d)Z (?!(?:(?:COR|AUTO) )*(?:NIL\b|COR$|AUTO$))[ -~]+$/;
const DATE_LINE = /^(\d{4})\/(\d\d)\/(\d\d) (\d\d:\d\d)$/;

interface Candidate {
  text: string;
  /** The time of observation, where the source gives it in full. */
  observedAt?: number;
  /** Otherwise a time shortly after it, which settles the month. */
  seenAt?: number;
}

const jsonReportSchema = z.union([
  z
    .object({ rawOb: z.string(), obsTime: z.int().min(0).max(1e10).nullish() })
    .transform(({ rawOb, obsTime }): Candidate => ({
      text: rawOb,
      observedAt: obsTime ? obsTime * 1000 : undefined,
    })),
  z
    .object({ raw: z.string(), observedAt: instantSchema.nullish() })
    .transform(({ raw, observedAt }): Candidate => ({
      text: raw,
      observedAt: observedAt ? Date.parse(observedAt) : undefined,
    })),
]);

const candidatesInJson = (body: string): Candidate[] =>
  [JSON.parse(body)]
    .flat()
    .flatMap(entry => jsonReportSchema.safeParse(entry).data ?? []);

function candidatesInText(body: string): Candidate[] {
  let seenAt: number | undefined;
  // An indented line continues the report above it.
  return body.split(/=|[\r\n](?=\S)/).map(part => {
    const text = part.trim();
    if (DATE_LINE.test(text)) {
      seenAt = Date.parse(text.replace(DATE_LINE, '$1-$2-$3T$4Z')) || undefined;
    }
    return { text, seenAt };
  });
}

/** A report gives no month: take the latest that has this day and is not ahead. */
function latestInstant([day, hour, minute]: number[], seenAt: number): number {
  const limit = new Date(seenAt + AHEAD_ALLOWED_MS);
  for (let month = limit.getUTCMonth(); ; month--) {
    const instant = new Date(
      Date.UTC(limit.getUTCFullYear(), month, day, hour, minute),
    );
    if (instant.getUTCDate() === day && instant <= limit) {
      return instant.getTime();
    }
  }
}

function toMetar(candidate: Candidate, now: number): Metar | undefined {
  const raw = candidate.text
    .replace(/\s+/g, ' ')
    .replace(/ ?= ?$/, '')
    .trim();
  const [, station, ...time] = REPORT.exec(raw) ?? [];
  if (!station || raw.length > MAX_REPORT_LENGTH) {
    return undefined;
  }
  const observedAt =
    candidate.observedAt ??
    latestInstant(time.map(Number), candidate.seenAt ?? now);
  return { station, raw, observedAt: toIso(observedAt) };
}

/** The station's newest report in a source's reply. Throws on broken JSON. */
export function readMetar(
  reply: string,
  station: string,
  now: number,
): Metar | undefined {
  const body = reply.trim();
  return (/^[[{]/.test(body) ? candidatesInJson(body) : candidatesInText(body))
    .flatMap(candidate => toMetar(candidate, now) ?? [])
    .filter(metar => metar.station === station)
    .sort((a, b) => b.observedAt.localeCompare(a.observedAt))[0];
}
