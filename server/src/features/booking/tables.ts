import type { Claim } from '@flight-school/domain/blocks';
import type {
  BookingStatus,
  CancelReason,
} from '@flight-school/domain/booking';
import type { Span } from '@flight-school/domain/time';

export interface BookingRow extends Claim {
  id: string;
  userId: string;
  exerciseId: string | null;
  status: BookingStatus;
  /** While confirmed or completed: the instructor, or whoever confirmed a solo. */
  supervisorId: string | null;
  createdById: string;
  createdAt: number;
  cancelledById: string | null;
  cancelledAt: number | null;
  cancelReason: CancelReason | null;
}

/** One aircraft or person for one 15-minute step. Its primary key forbids overlaps. */
export interface OccupancyRow {
  resourceId: string;
  step: number;
  holderId: string;
  expiresAt: number | null;
}

/** Time taken by something other than a member's booking. */
export interface ReservationRow extends Omit<Claim, 'userId'> {
  id: string;
  expiresAt: number | null;
}

export interface BlockRow extends Span {
  id: string;
  aircraftId: string | null;
  instructorId: string | null;
  reason: string;
  createdById: string;
}

export interface CalendarVersionRow {
  /** Days since 1970 in UTC; -1 stands for every day. */
  day: number;
  version: number;
}

declare module '../../db/tables' {
  interface Tables {
    bookings: BookingRow;
    occupancy: OccupancyRow;
    reservations: ReservationRow;
    blocks: BlockRow;
    calendarVersions: CalendarVersionRow;
  }
}
