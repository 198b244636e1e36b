import { blockHits, type Claim } from '@flight-school/domain/blocks';
import { introSpansOn } from '@flight-school/domain/intro';
import {
  dateIn,
  minutesIn,
  overlaps,
  STEP_MS,
  toIsoSpan,
  type Span,
} from '@flight-school/domain/time';
import type { Unit, View } from '../../services';
import { slotTaken } from '../booking/alternatives';
import { listBlocksDuring, readFreeTime } from '../booking/occupancy';
import { reserve } from '../booking/reservations';
import type { ReservationRow } from '../booking/tables';
import { listAircraft } from '../fleet/aircraft';

const MAX_ALTERNATIVES = 3;

/** A flight needs one of these aircraft, tried in order, and this instructor. */
export interface Needs {
  aircraftIds: string[];
  instructorId: string | null;
}

export async function guestNeeds(view: View): Promise<Needs> {
  const aircraftIds = (await listAircraft(view))
    .filter(({ intro, active }) => intro && active)
    .map(({ id }) => id);
  return { aircraftIds, instructorId: null };
}

/** The claim step by step, less what `own` already has. */
function beyond(own: Claim, claim: Claim): Claim[] {
  const steps: Claim[] = [];
  for (let start = claim.start; start < claim.end; start += STEP_MS) {
    const step = { ...claim, start, end: start + STEP_MS };
    if (overlaps(step, own) && step.aircraftId === own.aircraftId) {
      step.aircraftId = '';
    }
    if (overlaps(step, own) && step.instructorId === own.instructorId) {
      step.instructorId = null;
    }
    steps.push(step);
  }
  return steps;
}

/** The date's free slots, each with an aircraft. The time of `own`, a flight being moved, counts as free. */
export async function listFreeSlots(
  view: View,
  date: string,
  minutes: number,
  { aircraftIds, instructorId }: Needs,
  own?: Claim,
): Promise<Claim[]> {
  const spans = introSpansOn(date, minutes, view.school, view.now);
  const [first] = spans;
  if (!first) {
    return [];
  }
  const window = { start: first.start, end: (spans.at(-1) ?? first).end };
  const people = instructorId ? [instructorId] : [];
  const isFree = await readFreeTime(view, window, [...aircraftIds, ...people]);
  const blocks = own ? await listBlocksDuring(view, window) : [];
  const isOffered = (claim: Claim): boolean =>
    own
      ? beyond(own, claim).every(isFree) &&
        !blocks.some(block => blockHits(block, claim))
      : isFree(claim);

  return spans.flatMap(
    span =>
      aircraftIds
        .map(aircraftId => ({
          ...span,
          aircraftId,
          instructorId,
          userId: null,
        }))
        .find(isOffered) ?? [],
  );
}

/** Reserves the first free aircraft and returns its id, or refuses with the day's nearest free slots. */
export async function takeSlot(
  unit: Unit,
  { id, expiresAt }: Pick<ReservationRow, 'id' | 'expiresAt'>,
  span: Span,
  needs: Needs,
): Promise<string> {
  const { instructorId } = needs;
  for (const aircraftId of needs.aircraftIds) {
    const reservation = { id, expiresAt, aircraftId, instructorId, ...span };
    if (await reserve(unit, reservation)) {
      return aircraftId;
    }
  }
  const date = dateIn(span.start, unit.school.timeZone);
  const distance = ({ start }: Span): number => Math.abs(start - span.start);
  const free = await listFreeSlots(unit, date, minutesIn(span), needs);
  throw slotTaken(
    free
      .sort((a, b) => distance(a) - distance(b))
      .slice(0, MAX_ALTERNATIVES)
      .map(slot => ({
        aircraftId: slot.aircraftId,
        instructorId,
        ...toIsoSpan(slot),
      })),
  );
}
