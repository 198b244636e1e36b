import type { Reminder, Topic } from '@flight-school/domain/notifications';
import {
  DOCUMENT_LEAD_DAYS,
  documentReminderTimes,
  FLIGHT_LEAD_HOURS,
  flightReminderTimes,
  lastDue,
  MAX_SCHEDULED_REMINDERS,
  type ReminderTime,
} from '@flight-school/domain/reminders';
import {
  dateIn,
  HOUR_MS,
  shiftDate,
  toIso,
  toIsoSpan,
  type Span,
} from '@flight-school/domain/time';
import { statement } from '../../db/statement';
import { digest } from '../../digest';
import type { Services, View } from '../../services';
import { IS_OPEN } from '../booking/holds';
import { notify } from './notify';
import { readPreferences } from './preferences';

const LAST_DATE = '9999-12-31';

/** A flight or a document, with the times at which it is reminded of. */
interface Subject {
  topic: Topic;
  /** Its start or expiry. Changing that earns it new reminders. */
  deadline: string;
  /** A catch-up reminder is dated no earlier than this. */
  knownSince: number;
  times: ReminderTime[];
}

const reminderId = (
  userId: string,
  { topic, deadline }: Subject,
  { lead }: ReminderTime,
): string => digest([userId, topic.refId, deadline, lead].join());

const selectFlights = statement(
  (db, { userId, start, end }: Span & { userId: string }) =>
    db
      .selectFrom('bookings')
      .select(['id', 'aircraftId', 'start', 'end', 'createdAt'])
      .where(IS_OPEN)
      .where('start', '>', start)
      .where('start', '<=', end)
      .where(eb => eb('userId', '=', userId).or('instructorId', '=', userId))
      .orderBy('start')
      .limit(MAX_SCHEDULED_REMINDERS * 2),
);

async function flightsUntil(
  { db, now }: View,
  userId: string,
  end: number,
): Promise<Subject[]> {
  const flights = await selectFlights.all(db, { userId, start: now, end });
  return flights.map(flight => ({
    topic: {
      kind: 'flight_reminder',
      refId: flight.id,
      detail: { aircraftId: flight.aircraftId, ...toIsoSpan(flight) },
    },
    deadline: toIso(flight.start),
    knownSince: flight.createdAt,
    times: flightReminderTimes(flight.start),
  }));
}

const selectDocuments = statement(
  (db, { userId, lastDate }: { userId: string; lastDate: string }) =>
    db
      .selectFrom('documents')
      .select(['id', 'type', 'number', 'expiresOn', 'updatedAt'])
      .where('userId', '=', userId)
      .where('expiresOn', '<=', lastDate)
      .$narrowType<{ expiresOn: string }>(),
);

async function documentsUntil(
  { db, school }: View,
  userId: string,
  lastDate: string,
): Promise<Subject[]> {
  const documents = await selectDocuments.all(db, { userId, lastDate });
  return documents.map(({ id, updatedAt, ...detail }) => ({
    topic: { kind: 'document_expiry', refId: id, detail },
    deadline: detail.expiresOn,
    knownSince: updatedAt,
    times: documentReminderTimes(detail.expiresOn, school.timeZone),
  }));
}

const selectDelivered = statement((db, { id }: { id: string }) =>
  db.selectFrom('notifications').select('id').where('id', '=', id),
);

async function findOwed(
  view: View,
  userId: string,
): Promise<{ id: string; at: number; topic: Topic }[]> {
  const { db, now, school } = view;
  const lastStart = now + FLIGHT_LEAD_HOURS[0] * HOUR_MS;
  const lastExpiry = shiftDate(
    dateIn(now, school.timeZone),
    DOCUMENT_LEAD_DAYS[0],
  );
  const owed = [];
  for (const subject of [
    ...(await flightsUntil(view, userId, lastStart)),
    ...(await documentsUntil(view, userId, lastExpiry)),
  ]) {
    const due = lastDue(subject.times, now);
    const id = due && reminderId(userId, subject, due);
    if (id && !(await selectDelivered.first(db, { id }))) {
      const at = Math.max(due.at, subject.knownSince);
      owed.push({ id, at, topic: subject.topic });
    }
  }
  return owed;
}

/** Puts due reminders in the inbox, and writes nothing when there are none. */
export async function deliverReminders(
  services: Services,
  view: View,
  userId: string,
): Promise<void> {
  if ((await findOwed(view, userId)).length > 0) {
    await services.write(async unit => {
      // Asked again, since another request may have come first.
      for (const { topic, ...stamp } of await findOwed(unit, userId)) {
        await notify(unit, { ...topic, userId }, stamp);
      }
    });
  }
}

/** The nearest reminders that the member wants on their phone. */
export async function listComingReminders(
  view: View,
  userId: string,
): Promise<Reminder[]> {
  const wanted = await readPreferences(view, userId);
  const subjects = [
    ...(wanted.flightReminders
      ? await flightsUntil(view, userId, Date.parse(LAST_DATE))
      : []),
    ...(wanted.documentReminders
      ? await documentsUntil(view, userId, LAST_DATE)
      : []),
  ];
  return subjects
    .flatMap(subject => subject.times.map(time => ({ subject, time })))
    .filter(({ time }) => time.at > view.now)
    .sort((a, b) => a.time.at - b.time.at)
    .slice(0, MAX_SCHEDULED_REMINDERS)
    .map(({ subject, time }) => ({
      id: reminderId(userId, subject, time),
      at: toIso(time.at),
      topic: subject.topic,
    }));
}
