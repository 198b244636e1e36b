import type { Area } from './area';

export type CalendarTabParams = { date?: string } | undefined;

export type BookingParams = Record<never, never>;

export const bookingArea: Area<BookingParams> = {};
