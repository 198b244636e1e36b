import type { LogEntry, LogTotals } from '@flight-school/domain/flightLog';

export interface LogEntryRow extends Omit<LogEntry, 'filedAt' | 'voidedAt'> {
  filedAt: number;
  voidedAt: number | null;
}

/** The figures that a correction replaced. */
interface LogRevisionRow extends LogTotals {
  id: string;
  entryId: string;
  at: number;
  byId: string;
  reason: string;
}

declare module '../../db/tables' {
  interface Tables {
    logEntries: LogEntryRow;
    logRevisions: LogRevisionRow;
  }
}
