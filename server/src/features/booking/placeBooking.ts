import type {
  BookingMove,
  NewBooking,
  PlacedBooking,
} from '@flight-school/domain/booking';
import { statusWhenPlaced } from '@flight-school/domain/bookingRights';
import { findTimeProblem } from '@flight-school/domain/bookingTimes';
import { findShortfall } from '@flight-school/domain/funding';
import type { Actor, User } from '@flight-school/domain/people';
import { toIsoSpan, toSpan } from '@flight-school/domain/time';
import type { Shortfall } from '@flight-school/domain/wallet';
import { inserter } from '../../db/gather';
import { newId } from '../../db/ids';
import { brokenRule, Refusal, refuseIf } from '../../refusal';
import type { Unit } from '../../services';
import { resolveMember } from '../people/resolveMember';
import { getUser } from '../people/users';
import { requireExercise } from '../training/exercises';
import { readFunds } from '../wallet/funds';
import { findAlternatives, slotTaken } from './alternatives';
import { announce } from './announce';
import { toBooking, updateBooking } from './bookings';
import { getChangeable, requireInService } from './guards';
import { occupy, vacate, type Holder } from './occupancy';
import type { BookingRow } from './tables';

interface Placement extends Pick<BookingRow, 'status' | 'supervisorId'> {
  walletWarning: Shortfall | null;
}

const insertBooking = inserter('bookings');

/** Checks time, overlap and wallet in that order, and takes the slot. */
async function place(
  unit: Unit,
  actor: Actor,
  member: User,
  wanted: Holder,
): Promise<Placement> {
  const { aircraftId, instructorId } = wanted;
  if (member.role === 'staff' || !member.active) {
    throw brokenRule(
      'not_a_flyer',
      'A booking is for an active student, pilot or instructor: name one in userId',
    );
  }
  if (instructorId === member.id) {
    throw brokenRule('own_instructor', 'Nobody can be their own instructor');
  }
  await requireInService(unit, aircraftId, instructorId);
  refuseIf(findTimeProblem(wanted, unit.school, unit.now));
  if (!(await occupy(unit, wanted))) {
    throw slotTaken(await findAlternatives(unit, wanted));
  }
  const funds = await readFunds(unit, member.id);
  const shortfall = findShortfall(
    funds,
    wanted,
    unit.school.timeZone,
    unit.now,
  );
  if (shortfall && member.role === 'student') {
    throw new Refusal(422, { code: 'wallet_short', ...shortfall });
  }

  const parties = { userId: member.id, userRole: member.role, instructorId };
  const status = statusWhenPlaced(actor, parties);
  return {
    status,
    supervisorId: status === 'confirmed' ? instructorId : null,
    walletWarning: shortfall,
  };
}

export async function createBooking(
  unit: Unit,
  actor: User,
  input: NewBooking,
): Promise<PlacedBooking> {
  const member = await resolveMember(unit, actor, input.userId);
  const exerciseId = input.exerciseId ?? null;
  await requireExercise(unit, exerciseId);
  const wanted = {
    id: newId(),
    aircraftId: input.aircraftId,
    instructorId: input.instructorId ?? null,
    userId: member.id,
    ...toSpan(input),
  };
  const { walletWarning, ...state } = await place(unit, actor, member, wanted);

  const row: BookingRow = {
    ...wanted,
    ...state,
    exerciseId,
    createdById: actor.id,
    createdAt: unit.now,
    cancelledById: null,
    cancelledAt: null,
    cancelReason: null,
  };
  await insertBooking(unit.db, row);
  const event = row.status === 'requested' ? 'requested' : 'booked';
  await announce(unit, row, event, actor.id);
  const booking = toBooking({
    ...row,
    userName: member.name,
    userRole: member.role,
    displacedBy: null,
    cancelledByName: null,
    logEntryId: null,
  });
  return { ...booking, walletWarning };
}

export async function moveBooking(
  unit: Unit,
  actor: Actor,
  id: string,
  move: BookingMove,
): Promise<PlacedBooking> {
  const before = await getChangeable(unit, actor, id);
  const target = { ...before, ...toIsoSpan(before), ...move };
  const { aircraftId, instructorId, exerciseId } = target;
  const slot = { aircraftId, instructorId, ...toSpan(target) };
  await requireExercise(unit, exerciseId);

  const stays = (['aircraftId', 'instructorId', 'start', 'end'] as const).every(
    field => slot[field] === before[field],
  );
  // Asking for a lost slot again is refused, with alternatives.
  if (stays && !(before.displacedBy && exerciseId === before.exerciseId)) {
    const unmoved = await updateBooking(unit, id, { exerciseId });
    return { ...toBooking(unmoved), walletWarning: null };
  }

  await vacate(unit, before);
  const member = await getUser(unit, before.userId);
  const wanted = { ...slot, id, userId: member.id };
  const { walletWarning, ...state } = await place(unit, actor, member, wanted);
  const moved = await updateBooking(unit, id, {
    ...slot,
    ...state,
    exerciseId,
  });
  await announce(unit, moved, 'moved', actor.id, before.instructorId);
  return { ...toBooking(moved), walletWarning };
}
