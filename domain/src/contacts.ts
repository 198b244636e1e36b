import { emailSchema } from './fields';

export const isEmailAddress = (text: string): boolean =>
  emailSchema.safeParse(text).success;

/** The digits, after a + if there is a prefix. By shape alone: whether a number exists depends on the country. */
export function dialledNumber(text: string): string | null {
  const dialled = text.replace(/[\s()./-]/g, '').replace(/^00/, '+');
  return /^\+?\d{6,15}$/.test(dialled) ? dialled : null;
}

export const isPhoneNumber = (text: string): boolean =>
  dialledNumber(text) !== null;
