import type { Span } from '@flight-school/domain/time';

export interface AvailabilityRow extends Span {
  id: string;
  userId: string;
  note: string | null;
}

declare module '../../db/tables' {
  interface Tables {
    availability: AvailabilityRow;
  }
}
