import { bookingSchema, type Booking } from '@flight-school/domain/booking';
import { pageOf, type Page } from '@flight-school/domain/fields';
import {
  logEntryDetailSchema,
  logEntrySchema,
  logSummarySchema,
  type Amendment,
  type Assessment,
  type FlightReport,
  type LogEntry,
  type LogEntryDetail,
  type LogSummary,
  type PrivateFlight,
  type UnbookedFlight,
} from '@flight-school/domain/flightLog';
import { act, del, get, patch, post, put, type Call } from '../api';
import type { PrivateFile } from '../files/privateFiles';

const entryPageSchema = pageOf(logEntrySchema);

export const listEntries = (userId: string): Call<Page<LogEntry>> =>
  get('/log', entryPageSchema, { userId });

export const readLogSummary = (userId: string): Call<LogSummary> =>
  get('/log/totals', logSummarySchema, { userId });

export const readEntry = (id: string): Call<LogEntryDetail> =>
  get(`/log/${encodeURIComponent(id)}`, logEntryDetailSchema);

export const logExport = (userId: string): PrivateFile => ({
  url: '/log/export',
  params: { userId },
  name: 'flight-log.csv',
});

export const completeFlight = (
  bookingId: string,
  report: FlightReport,
): Call<Booking> =>
  act(`/bookings/${bookingId}/complete`, bookingSchema, report);

export const fileUnbookedFlight = (flight: UnbookedFlight): Call<LogEntry> =>
  post('/log', logEntrySchema, flight);

export const amendEntry = (id: string, changes: Amendment): Call<LogEntry> =>
  patch(`/log/${id}`, logEntrySchema, changes);

export const voidEntry = (id: string, reason: string): Call<LogEntry> =>
  act(`/log/${id}/void`, logEntrySchema, { reason });

export const assessEntry = (
  id: string,
  assessment: Assessment | null,
): Call<LogEntry> =>
  put(`/log/${id}/assessment`, logEntrySchema, { assessment });

export const savePrivateEntry = (
  id: string | undefined,
  flight: PrivateFlight,
): Call<LogEntry> =>
  id
    ? put(`/log/private/${id}`, logEntrySchema, flight)
    : post('/log/private', logEntrySchema, flight);

export const deletePrivateEntry = (id: string): Call<LogEntry> =>
  del(`/log/private/${id}`, logEntrySchema);
