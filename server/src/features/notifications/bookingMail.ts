import type { BookingEvent, Topic } from '@flight-school/domain/notifications';
import type { Locale } from '@flight-school/domain/people';
import { clockIn, DAY_MS, toSpan } from '@flight-school/domain/time';
import type { Unit } from '../../services';
import { getAircraft } from '../fleet/aircraft';
import { fullDate } from '../mail/fullDate';
import { queueMail } from '../mail/queue';
import { getUser } from '../people/users';
import { readPreferences } from './preferences';

const WORTH_SENDING_MS = 2 * DAY_MS;

interface Wording {
  events: Record<BookingEvent, string>;
  footer: string;
}

const WORDINGS: Record<Locale, Wording> = {
  en: {
    events: {
      requested: 'Flight requested',
      booked: 'Flight booked',
      confirmed: 'Flight confirmed',
      moved: 'Flight moved',
      cancelled: 'Flight cancelled',
      completed: 'Flight completed',
      displaced: 'Flight needs moving',
    },
    footer:
      'The app shows the booking as it is now. You can turn these e-mails off in its settings.',
  },
  pl: {
    events: {
      requested: 'Prośba o lot',
      booked: 'Lot zarezerwowany',
      confirmed: 'Lot potwierdzony',
      moved: 'Lot przełożony',
      cancelled: 'Lot odwołany',
      completed: 'Lot rozliczony',
      displaced: 'Lot wymaga przełożenia',
    },
    footer:
      'Aktualny stan rezerwacji znajdziesz w aplikacji. W jej ustawieniach możesz wyłączyć te wiadomości.',
  },
};

export async function mailBookingChange(
  unit: Unit,
  userId: string,
  change: Extract<Topic, { kind: 'booking_change' }>['detail'],
): Promise<void> {
  const { active, locale } = await getUser(unit, userId);
  if (!active || !(await readPreferences(unit, userId)).bookingEmails) {
    return;
  }
  const { events, footer } = WORDINGS[locale];
  const { name, timeZone } = unit.school;
  const { start, end } = toSpan(change);
  const [firstDay, lastDay] = [start, end].map(instant =>
    fullDate(instant, locale, timeZone),
  );
  const from = `${firstDay}, ${clockIn(start, timeZone)}`;
  const endDay = lastDay === firstDay ? '' : `${lastDay}, `;
  const { registration, type } = await getAircraft(unit, change.aircraftId);

  await queueMail(unit, {
    userId,
    subject: `${events[change.event]}: ${registration}, ${from}`,
    text: [
      events[change.event],
      `${registration} (${type})\n${from} – ${endDay}${clockIn(end, timeZone)} (${timeZone})`,
      footer,
      name,
    ].join('\n\n'),
    expiresAt: unit.now + WORTH_SENDING_MS,
  });
}
