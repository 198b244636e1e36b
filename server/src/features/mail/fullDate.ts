import type { Locale } from '@flight-school/domain/people';

const DATE_LOCALES: Record<Locale, string> = { en: 'en-GB', pl: 'pl' };

/** A day as letters write it, with its weekday. */
export const fullDate = (
  instant: number,
  locale: Locale,
  timeZone: string,
): string =>
  new Date(instant).toLocaleDateString(DATE_LOCALES[locale], {
    dateStyle: 'full',
    timeZone,
  });
