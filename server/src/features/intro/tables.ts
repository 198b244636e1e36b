import type { IntroBooking } from '@flight-school/domain/intro';
import type { Locale } from '@flight-school/domain/people';
import type { Span } from '@flight-school/domain/time';

/** Its reservation, while it has one, has the same id. */
export interface IntroBookingRow
  extends
    Span,
    Pick<
      IntroBooking,
      | 'id'
      | 'refCode'
      | 'name'
      | 'contact'
      | 'weightKg'
      | 'status'
      | 'cancelledBy'
    > {
  contactKey: string;
  locale: Locale;
  aircraftId: string;
  instructorId: string | null;
  leadId: string;
  /** Also the time of consent, and the start of the hold. */
  createdAt: number;
}

export interface IntroAttemptRow {
  addressHash: string;
  kind: 'request' | 'wrong_guess';
  at: number;
}

declare module '../../db/tables' {
  interface Tables {
    introBookings: IntroBookingRow;
    introAttempts: IntroAttemptRow;
  }
}
