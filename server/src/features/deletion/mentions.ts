import { DELETED_MEMBER } from '@flight-school/domain/deletion';
import { searchKey } from '@flight-school/domain/fields';
import type { User } from '@flight-school/domain/people';
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import type { Redact } from '../../db/freeText';
import { normaliseContact } from '../people/contact';

type Person = Pick<User, 'name' | 'email' | 'phone'>;

/** Anything shorter would strike out ordinary words and figures. */
const MIN_NAME_LENGTH = 4;
const MIN_PHONE_DIGITS = 6;

const WORD = '[\\p{L}\\p{M}\\p{N}]';
const DIGIT_GAP = '[\\s()./-]{0,3}';

export const contactsOf = ({ email, phone }: Person): string[] =>
  phone ? [email, phone] : [email];

const literally = (text: string): string =>
  text.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&');

const withAnyAccents = (word: string): string =>
  [...word]
    .map(letter => `${letter === 'l' ? '[lł]' : literally(letter)}\\p{M}*`)
    .join('');

/** In full, without middle names, and with the surname first. */
function namePatterns(name: string): string[] {
  if (name.length < MIN_NAME_LENGTH) {
    return [];
  }
  const words = searchKey(name).split(/\s+/).map(withAnyAccents);
  const ends = [...words.slice(0, 1), ...words.slice(1).slice(-1)];
  return [words, ends, ends.toReversed()].map(
    order => `(?<!${WORD})${order.join(',?\\s+')}(?!${WORD})`,
  );
}

/** However it is spaced, and with or without its prefix. */
function phonePatterns(phone: string, country: string | null): string[] {
  const parsed = parsePhoneNumberFromString(
    normaliseContact(phone, country) ?? '',
  );
  const digits = parsed?.nationalNumber ?? phone.replace(/\D/g, '');
  if (digits.length < MIN_PHONE_DIGITS) {
    return [];
  }
  const prefix = `(?:\\+|00)?${parsed?.countryCallingCode ?? ''}`;
  const number = [...digits].join(DIGIT_GAP);
  return [
    literally(phone),
    `(?:${prefix}${parsed ? DIGIT_GAP : ''})?0?${number}`,
  ].map(pattern => `(?<!\\d)${pattern}(?!\\d)`);
}

/** A first name or a surname alone is left, since it may be someone else's. */
export function redactorFor(people: Person[], country: string | null): Redact {
  const mention = new RegExp(
    people
      .flatMap(person => [
        `(?<!${WORD}\\.?)${literally(person.email)}(?!\\.?${WORD})`,
        ...namePatterns(person.name),
        ...phonePatterns(person.phone ?? '', country),
      ])
      .join('|'),
    'giu',
  );
  return text => {
    const decomposed = text.normalize('NFD');
    const redacted = decomposed.replace(mention, DELETED_MEMBER);
    return redacted === decomposed ? text : redacted.normalize();
  };
}
