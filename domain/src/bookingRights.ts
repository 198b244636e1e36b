import type { BookingStatus } from './booking';
import type { Actor, Role } from './people';
import { HOUR_MS } from './time';

export const CHANGE_CUTOFF_MS = 24 * HOUR_MS;

/** Who a booking is between. */
interface Parties {
  userId: string;
  userRole: Role;
  instructorId: string | null;
}

export const isOpen = (status: BookingStatus): boolean =>
  status === 'requested' || status === 'confirmed';

/** A licensed member flying with no instructor. */
export const isHire = ({ userRole, instructorId }: Parties): boolean =>
  instructorId === null && userRole !== 'student';

const isSupervisedSolo = ({ userRole, instructorId }: Parties): boolean =>
  instructorId === null && userRole === 'student';

const answersFor = (actor: Actor, parties: Parties): boolean =>
  actor.role === 'staff' ||
  (actor.role === 'instructor' && actor.id === parties.instructorId);

/** The status of a booking just made or moved by `actor`. */
export const statusWhenPlaced = (
  actor: Actor,
  parties: Parties,
): BookingStatus =>
  answersFor(actor, parties) || isHire(parties) ? 'confirmed' : 'requested';

export const seesEveryBooking = (actor: Actor): boolean =>
  actor.role === 'staff' || actor.role === 'instructor';

export const mayConfirm = (actor: Actor, parties: Parties): boolean =>
  answersFor(actor, parties) ||
  (actor.role === 'instructor' && isSupervisedSolo(parties));

/** Cancelling and moving, before the cut-off is considered. */
export const mayChange = (actor: Actor, parties: Parties): boolean =>
  answersFor(actor, parties) || actor.id === parties.userId;

export const isTooLateToChange = (
  actor: Actor,
  start: number,
  now: number,
): boolean => actor.role !== 'staff' && start - now < CHANGE_CUTOFF_MS;

export const mayComplete = (
  actor: Actor,
  parties: Parties,
  ownStudent: boolean,
): boolean =>
  answersFor(actor, parties) ||
  (isHire(parties) && actor.id === parties.userId) ||
  (isSupervisedSolo(parties) && actor.role === 'instructor' && ownStudent);
