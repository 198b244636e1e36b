import { contactHint } from '../../people/contact';
import type { RecordRow } from '../tables';

/** A record's contact may be an address and a number in one text. */
export const contactsIn = (contact: string): string[] => contact.split(', ');

/** What the record is indexed under. */
export function hintsOf(
  contact: string,
): Pick<RecordRow, 'contactHint' | 'secondHint'> {
  const [first, second] = contactsIn(contact).map(contactHint).filter(Boolean);
  return { contactHint: first ?? null, secondHint: second ?? null };
}
