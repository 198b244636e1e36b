import type { Claim } from '@flight-school/domain/blocks';
import type { Slot } from '@flight-school/domain/booking';
import { findTimeProblem } from '@flight-school/domain/bookingTimes';
import {
  DAY_MS,
  overlaps,
  STEP_MS,
  toIsoSpan,
} from '@flight-school/domain/time';
import { Refusal } from '../../refusal';
import type { View } from '../../services';
import { listAircraft } from '../fleet/aircraft';
import { readFreeTime } from './occupancy';

const MAX_OFFERED = 3;
// Most searches end in the first, small window.
const SEARCH_REACHES_MS = [DAY_MS, 14 * DAY_MS];

const peopleIn = ({ instructorId, userId }: Claim): string[] =>
  [instructorId, userId].filter(id => id !== null);

async function findNearestTimes(
  view: View,
  wanted: Claim,
  count: number,
): Promise<Claim[]> {
  const nearest: Claim[] = [];
  let distance = STEP_MS;
  for (const reach of SEARCH_REACHES_MS) {
    const isFree = await readFreeTime(
      view,
      { start: wanted.start - reach, end: wanted.end + reach },
      [wanted.aircraftId, ...peopleIn(wanted)],
    );
    for (; distance <= reach; distance += STEP_MS) {
      for (const shift of [distance, -distance]) {
        const start = wanted.start + shift;
        const claim = { ...wanted, start, end: wanted.end + shift };
        const isOffered =
          !nearest.some(other => overlaps(other, claim)) &&
          isFree(claim) &&
          !findTimeProblem(claim, view.school, view.now);
        if (isOffered && nearest.push(claim) === count) {
          return nearest;
        }
      }
    }
  }
  return nearest;
}

async function findOtherAircraft(view: View, wanted: Claim): Promise<Claim[]> {
  const fleet = await listAircraft(view);
  const type = fleet.find(({ id }) => id === wanted.aircraftId)?.type;
  const ids = fleet
    .filter(other => other.active && other.type === type)
    .map(other => other.id);
  const isFree = await readFreeTime(view, wanted, [
    ...ids,
    ...peopleIn(wanted),
  ]);
  return ids.map(aircraftId => ({ ...wanted, aircraftId })).filter(isFree);
}

export const slotTaken = (alternatives: Slot[] = []): Refusal =>
  new Refusal(409, {
    code: 'slot_taken',
    message: 'Slot no longer available',
    alternatives,
  });

/** The same time in another aircraft of the type, then the nearest other times. */
export async function findAlternatives(
  view: View,
  wanted: Claim,
): Promise<Slot[]> {
  const others = await findOtherAircraft(view, wanted);
  const best = others.splice(0, 1);
  const times = await findNearestTimes(view, wanted, MAX_OFFERED - best.length);
  return [...best, ...times, ...others].slice(0, MAX_OFFERED).map(claim => ({
    aircraftId: claim.aircraftId,
    instructorId: claim.instructorId,
    ...toIsoSpan(claim),
  }));
}
