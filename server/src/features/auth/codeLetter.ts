import { CODE_VALID_MIN } from '@flight-school/domain/auth';
import type { Locale } from '@flight-school/domain/people';
import type { Letter } from '../mail/queue';

type Wording = Pick<Letter, 'subject' | 'text'>;

// The code stays out of the subject, which shows on a locked screen and in mail logs.
export const codeLetters: Record<
  Locale,
  (school: string, code: string) => Wording
> = {
  en: (school, code) => ({
    subject: `Your sign-in code for ${school}`,
    text: `Your code is ${code}.\n\nIt works once, within ${CODE_VALID_MIN} minutes. If you did not ask for it, you can ignore this message.\n`,
  }),
  pl: (school, code) => ({
    subject: `Twój kod logowania: ${school}`,
    text: `Twój kod to ${code}.\n\nDziała jeden raz, przez ${CODE_VALID_MIN} minut. Jeśli to nie Twoja prośba, zignoruj tę wiadomość.\n`,
  }),
};
