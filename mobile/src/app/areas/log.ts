import type { Area } from './area';

export type LogParams = {
  FlightLog: { userId: string } | undefined;
  LogEntry: { id: string };
  CompleteFlight: { bookingId: string };
};

export const logArea: Area<LogParams> = {};
