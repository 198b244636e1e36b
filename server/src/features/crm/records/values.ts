import { contactHint } from '../../people/contact';

/** A record's fields. Only an invoice's amount is a number. */
export type Values = Record<string, string | number | null>;

/** Whether `held` has each of the `wanted` values. */
export const holdsAll = (held: Values | null, wanted: object): boolean =>
  held !== null &&
  Object.entries(wanted).every(([field, value]) => held[field] === value);

export const pick = (values: Values, fields: string[]): Values =>
  Object.fromEntries(fields.map(field => [field, values[field] ?? null]));

const tidy = (text: string): string =>
  text.trim().replace(/\s+/g, ' ').toLowerCase();

/** Whether `stored` could be `written` after a CRM tidied its spaces, case or dialling prefix. */
export function looksCleaned(
  field: string,
  written: unknown,
  stored: unknown,
): boolean {
  if (typeof written !== 'string' || typeof stored !== 'string') {
    return written === stored;
  }
  const digits = (text: string): string =>
    text.replace(/\D/g, '').replace(/^0+/, '');
  const isSameNumber =
    field === 'contact' &&
    /^\d{6}$/.test(contactHint(written)) &&
    digits(stored).endsWith(digits(written));
  return isSameNumber || tidy(written) === tidy(stored);
}
