import { emailSchema } from './fields';

export const isEmailAddress = (text: string): boolean =>
  emailSchema.safeParse(text).success;

/** By shape alone: whether a number exists depends on the country. */
export const isPhoneNumber = (text: string): boolean =>
  /^(\+|00)?\d{6,15}$/.test(text.replace(/[\s()./-]/g, ''));
