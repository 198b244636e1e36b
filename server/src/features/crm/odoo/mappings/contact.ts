// We have one contact field where Odoo has two. It shows both, so that editing one cannot erase the other unseen.
const SEPARATOR = ', ';
const PHONE_THEN_EMAIL = /^(\+?[\d ()./-]{6,}), (\S+@\S+)$/;

export const joinContact = (email: string, phone: string): string =>
  [email, phone].filter(Boolean).join(SEPARATOR);

/** Joining the two parts gives the text back, except that a number before an address moves behind it. */
export function splitContact(contact: string): {
  email: string | false;
  phone: string | false;
} {
  const parts = contact.replace(PHONE_THEN_EMAIL, '$2, $1').split(SEPARATOR);
  const emailParts =
    parts.map(part => part.includes('@')).lastIndexOf(true) + 1;
  return {
    email: parts.slice(0, emailParts).join(SEPARATOR) || false,
    phone: parts.slice(emailParts).join(SEPARATOR) || false,
  };
}
