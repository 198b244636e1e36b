import { HOUR_MS, instantAt, shiftDate } from './time';

/** Phones keep only 50 to 64 scheduled notifications for an app. */
export const MAX_SCHEDULED_REMINDERS = 45;

export const DOCUMENT_LEAD_DAYS = [30, 7, 0] as const;
export const FLIGHT_LEAD_HOURS = [24, 2] as const;
const DOCUMENT_REMINDER_MINUTE = 9 * 60;

export interface ReminderTime {
  /** Days ahead for a document, hours ahead for a flight. */
  lead: number;
  at: number;
}

export const documentReminderTimes = (
  expiresOn: string,
  zone: string,
): ReminderTime[] =>
  DOCUMENT_LEAD_DAYS.map(lead => ({
    lead,
    at: instantAt(shiftDate(expiresOn, -lead), DOCUMENT_REMINDER_MINUTE, zone),
  }));

export const flightReminderTimes = (start: number): ReminderTime[] =>
  FLIGHT_LEAD_HOURS.map(lead => ({ lead, at: start - lead * HOUR_MS }));

/** Of several that have passed only the last is owed, so that a late start catches up once. */
export const lastDue = <Time extends { at: number }>(
  times: Time[],
  now: number,
): Time | undefined => times.filter(({ at }) => at <= now).pop();
