import type { Locale } from '@flight-school/domain/people';
import { clockIn, dateIn, MINUTE_MS } from '@flight-school/domain/time';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enGB } from 'date-fns/locale/en-GB';
import { pl } from 'date-fns/locale/pl';
import { t } from 'i18next';

/** Epoch milliseconds, an ISO instant or, where a day is enough, `YYYY-MM-DD`. */
export type When = number | string;

export interface Format {
  /** 6 Jan 2027 */
  date(when: When): string;
  /** Wed 6 Jan */
  day(when: When): string;
  /** Wednesday 6 January */
  longDay(when: When): string;
  /** Wednesday */
  weekday(when: When): string;
  /** January 2027 */
  month(when: When): string;
  /** Any date-fns pattern of days, months and years. */
  pattern(when: When, pattern: string): string;
  /** 09:30 */
  time(when: When): string;
  /** Wed 6 Jan, 09:30 */
  dateTime(when: When): string;
  /** 09:30–10:30 */
  times(span: { start: When; end: When }): string;
  /** Wed 6 Jan, 09:30–10:30, with both days when they differ. */
  span(span: { start: When; end: When }): string;
  /** 1 h 30 min */
  duration(minutes: number): string;
  /** +1 h 30 min */
  signedDuration(minutes: number): string;
  /** 1:30, for totals and charts. */
  hours(minutes: number): string;
  /** 5 minutes ago */
  age(when: When, now: number): string;
  number(value: number, fractionDigits?: number): string;
}

const dateLocales = { en: enGB, pl };
// A phone's Intl has data for English only.
const numberMarks: Record<Locale, Record<string, string>> = {
  en: {},
  pl: { ',': '\u00a0', '.': ',' },
};
const PLAIN_DATE_LENGTH = 10;

const toInstant = (when: When): number => new Date(when).getTime();
const minus = (minutes: number): string => (minutes < 0 ? '−' : '');
const capitalised = (text: string): string =>
  text.charAt(0).toUpperCase() + text.slice(1);

// Short for May is the whole Polish word, so after a day it needs its ending.
const inflectMay = (text: string): string => text.replace(/(\d maj)\b/, '$1a');

function duration(minutes: number): string {
  const hours = Math.floor(Math.abs(minutes) / 60);
  const rest = Math.abs(minutes) % 60;
  const parts = [
    hours > 0 && t('common.units.hours', { value: hours }),
    (rest > 0 || hours === 0) && t('common.units.minutes', { value: rest }),
  ];
  return minus(minutes) + parts.filter(Boolean).join(' ');
}

/** Formatters for one language, showing instants as the zone's clocks do. */
export function createFormat(language: Locale, zone: string): Format {
  const locale = dateLocales[language];
  const dateOf = (when: When): string =>
    typeof when === 'string' && when.length === PLAIN_DATE_LENGTH
      ? when
      : dateIn(toInstant(when), zone);
  // Noon in the phone's zone is on that date whatever its clocks do.
  const pattern: Format['pattern'] = (when, tokens) =>
    inflectMay(
      format(new Date(`${dateOf(when)}T12:00:00`), tokens, { locale }),
    );
  const day: Format['day'] = when => pattern(when, 'EEE d MMM');
  const time: Format['time'] = when => clockIn(toInstant(when), zone);
  const dateTime: Format['dateTime'] = when => `${day(when)}, ${time(when)}`;
  const times: Format['times'] = ({ start, end }) =>
    `${time(start)}–${time(end)}`;

  return {
    pattern,
    day,
    time,
    dateTime,
    times,
    duration,
    date: when => pattern(when, 'd MMM yyyy'),
    longDay: when => capitalised(pattern(when, 'EEEE d MMMM')),
    weekday: when => capitalised(pattern(when, 'EEEE')),
    month: when => capitalised(pattern(when, 'LLLL yyyy')),
    span: span =>
      dateOf(span.start) === dateOf(span.end)
        ? `${day(span.start)}, ${times(span)}`
        : `${dateTime(span.start)} – ${dateTime(span.end)}`,
    signedDuration: minutes => (minutes > 0 ? '+' : '') + duration(minutes),
    hours: minutes =>
      `${minus(minutes)}${Math.floor(Math.abs(minutes) / 60)}:${String(Math.abs(minutes) % 60).padStart(2, '0')}`,
    age: (when, now) =>
      now - toInstant(when) < MINUTE_MS
        ? t('common.justNow')
        : formatDistanceStrict(toInstant(when), now, {
            locale,
            addSuffix: true,
            roundingMethod: 'floor',
          }),
    number: (value, fractionDigits) =>
      new Intl.NumberFormat('en', {
        minimumFractionDigits: fractionDigits,
        maximumFractionDigits: fractionDigits,
      })
        .format(value)
        .replace(/[,.]/g, mark => numberMarks[language][mark] ?? mark),
  };
}
