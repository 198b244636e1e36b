import type { Claim } from '@flight-school/domain/blocks';
import {
  findIntroTimeProblem,
  introSpan,
  type IntroPlan,
  type IntroSlotQuery,
  type IntroStatus,
} from '@flight-school/domain/intro';
import { minutesIn } from '@flight-school/domain/time';
import { brokenRule, refuseIf, wrongStatus } from '../../refusal';
import type { Unit, View } from '../../services';
import { requireInService } from '../booking/guards';
import { releaseReservation } from '../booking/reservations';
import { markIntroBooked } from '../crm/leads';
import { getAircraft } from '../fleet/aircraft';
import { cancelIntro, changeIntro, getIntro, isHeld } from './bookings';
import { guestNeeds, listFreeSlots, takeSlot, type Needs } from './slots';
import type { IntroBookingRow } from './tables';

async function getInStatus(
  view: View,
  id: string,
  status: IntroStatus,
): Promise<IntroBookingRow> {
  const row = await getIntro(view, id);
  if (row.status !== status) {
    throw wrongStatus(`This flight is ${row.status}, not ${status}`);
  }
  return row;
}

/** The named aircraft; else the flight's own, and then any for introductory flights. */
async function needsOf(
  view: View,
  row: IntroBookingRow,
  aircraftId: string | undefined,
  instructorId: string | null,
): Promise<Needs> {
  const own = await getAircraft(view, row.aircraftId);
  const keepsOwn = own.active && (own.intro || row.status === 'confirmed');
  const { aircraftIds: others } = await guestNeeds(view);
  const aircraftIds = aircraftId
    ? [aircraftId]
    : [...new Set([...(keepsOwn ? [own.id] : []), ...others])];
  if (aircraftIds[0]) {
    await requireInService(view, aircraftIds[0], instructorId);
  }
  return { aircraftIds, instructorId };
}

/** A refusal undoes the whole write, so the flight then keeps the time it had. */
async function place(
  unit: Unit,
  row: IntroBookingRow,
  { start, aircraftId, instructorId = row.instructorId }: IntroPlan,
): Promise<IntroBookingRow> {
  const span = introSpan(start ? Date.parse(start) : row.start, minutesIn(row));
  refuseIf(findIntroTimeProblem(span, unit.school, unit.now));
  const needs = await needsOf(unit, row, aircraftId, instructorId);
  await releaseReservation(unit, row.id);
  const forGood = { id: row.id, expiresAt: null };
  return changeIntro(unit, row, {
    ...span,
    aircraftId: await takeSlot(unit, forGood, span, needs),
    instructorId,
    status: 'confirmed',
  });
}

export async function confirmIntro(
  unit: Unit,
  id: string,
  plan: IntroPlan,
): Promise<IntroBookingRow> {
  const row = await place(unit, await getInStatus(unit, id, 'requested'), plan);
  await markIntroBooked(unit, row.leadId);
  return row;
}

export const moveIntro = async (
  unit: Unit,
  id: string,
  plan: IntroPlan,
): Promise<IntroBookingRow> =>
  place(unit, await getInStatus(unit, id, 'confirmed'), plan);

export const declineIntro = async (
  unit: Unit,
  id: string,
): Promise<IntroBookingRow> =>
  cancelIntro(unit, await getIntro(unit, id), 'staff');

export async function markFlown(
  unit: Unit,
  id: string,
): Promise<IntroBookingRow> {
  const row = await getInStatus(unit, id, 'confirmed');
  if (row.start > unit.now) {
    throw brokenRule('not_started', 'This flight has not started yet');
  }
  return changeIntro(unit, row, { status: 'flown' });
}

/** Where this flight could be confirmed or moved to. */
export async function listSlotsFor(
  view: View,
  id: string,
  { date, aircraftId, instructorId }: IntroSlotQuery,
): Promise<Claim[]> {
  const row = await getIntro(view, id);
  const needs = await needsOf(view, row, aircraftId, instructorId ?? null);
  const hasTime = row.status === 'confirmed' || isHeld(row, view.now);
  const own = hasTime ? { ...row, userId: null } : undefined;
  return listFreeSlots(view, date, minutesIn(row), needs, own);
}
