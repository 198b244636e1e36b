import { isEmailAddress } from '@flight-school/domain/contacts';
import type { Locale } from '@flight-school/domain/people';
import { clockIn } from '@flight-school/domain/time';
import type { Unit, View } from '../../services';
import { fullDate } from '../mail/fullDate';
import { queueMail } from '../mail/queue';
import type { IntroBookingRow } from './tables';

type News = 'confirmed' | 'moved' | 'cancelled';
type Wording = Record<News | 'code' | 'lookUp', string>;

const WORDINGS: Record<Locale, Wording> = {
  en: {
    confirmed: 'Your introductory flight is confirmed',
    moved: 'Your introductory flight has a new time',
    cancelled: 'Your introductory flight cannot take place',
    code: 'Reference code',
    lookUp:
      'With this code and your e-mail address, the app shows your request.',
  },
  pl: {
    confirmed: 'Twój lot zapoznawczy jest potwierdzony',
    moved: 'Twój lot zapoznawczy ma nowy termin',
    cancelled: 'Twój lot zapoznawczy nie może się odbyć',
    code: 'Kod rezerwacji',
    lookUp:
      'Podaj ten kod i swój adres e-mail w aplikacji, aby zobaczyć zgłoszenie.',
  },
};

export const getsMail = (view: View, row: IntroBookingRow): boolean =>
  Boolean(view.settings.SMTP_URL) && isEmailAddress(row.contact);

function newsOf(before: IntroBookingRow, after: IntroBookingRow): News | null {
  if (after.status === 'cancelled') {
    return after.cancelledBy === 'staff' ? 'cancelled' : null;
  }
  if (before.status === 'requested') {
    return 'confirmed';
  }
  return after.start === before.start ? null : 'moved';
}

/** The address is unverified, so the letter repeats nothing that the guest typed. */
export async function tellGuest(
  unit: Unit,
  before: IntroBookingRow,
  after: IntroBookingRow,
): Promise<void> {
  const news = newsOf(before, after);
  if (!news || after.start <= unit.now || !getsMail(unit, after)) {
    return;
  }
  const words = WORDINGS[after.locale];
  const { name, timeZone } = unit.school;
  const day = fullDate(after.start, after.locale, timeZone);
  const when = `${day}, ${clockIn(after.start, timeZone)}`;
  await queueMail(unit, {
    introId: after.id,
    subject: `${words[news]}: ${when}`,
    text: [
      words[news],
      `${when} – ${clockIn(after.end, timeZone)} (${timeZone})`,
      `${words.code}: ${after.refCode}\n${words.lookUp}`,
      name,
    ].join('\n\n'),
    expiresAt: after.end,
  });
}
