import { dialledNumber } from '@flight-school/domain/contacts';
import { emailSchema } from '@flight-school/domain/fields';
import {
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/min';

/**
 * One spelling of an e-mail address or a phone number, for comparing; null for anything else.
 * `country` completes a national number, which is otherwise reduced to its digits.
 */
export function normaliseContact(
  contact: string,
  country: string | null,
): string | null {
  if (contact.includes('@')) {
    return emailSchema.safeParse(contact).data ?? null;
  }
  const dialled = dialledNumber(contact);
  if (dialled === null) {
    return null;
  }
  const home = country && isSupportedCountry(country) ? country : undefined;
  return parsePhoneNumberFromString(dialled, home)?.number ?? dialled;
}

/** The same for all spellings of a contact in any country, so an index on it finds the few worth comparing. */
export function contactHint(contact: string): string {
  return contact.includes('@')
    ? contact.trim().toLowerCase()
    : contact.replace(/\D/g, '').slice(-6);
}
