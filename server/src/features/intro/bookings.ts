import {
  INTRO_HOLD_MS,
  isLiveIntro,
  type IntroBooking,
} from '@flight-school/domain/intro';
import { dateIn, toIso, toIsoSpan } from '@flight-school/domain/time';
import { statement, type Statement } from '../../db/statement';
import { eraseRepliesAbout } from '../../http/erase';
import { found, wrongStatus } from '../../refusal';
import type { Unit, View } from '../../services';
import { releaseReservation } from '../booking/reservations';
import type { IntroBookingRow } from './tables';
import { tellGuest } from './tellGuest';
import { tellInstructors } from './tellInstructors';

export const isHeld = (row: IntroBookingRow, now: number): boolean =>
  row.status === 'requested' && row.createdAt + INTRO_HOLD_MS > now;

export function toIntroBooking(view: View, row: IntroBookingRow): IntroBooking {
  const { id, refCode, name, contact, weightKg, status, cancelledBy } = row;
  return {
    ...{ id, refCode, name, contact, weightKg, status, cancelledBy },
    ...toIsoSpan(row),
    date: dateIn(row.start, view.school.timeZone),
    heldUntil: isHeld(row, view.now)
      ? toIso(row.createdAt + INTRO_HOLD_MS)
      : null,
  };
}

const selectBy = (
  key: 'id' | 'refCode',
): Statement<{ value: string }, IntroBookingRow> =>
  statement((db, { value }: { value: string }) =>
    db.selectFrom('introBookings').selectAll().where(key, '=', value),
  );
const SELECT_BY = { id: selectBy('id'), refCode: selectBy('refCode') };

export const findIntro = (
  { db }: View,
  key: keyof typeof SELECT_BY,
  value: string,
): Promise<IntroBookingRow | undefined> => SELECT_BY[key].first(db, { value });

export const getIntro = async (
  view: View,
  id: string,
): Promise<IntroBookingRow> =>
  found(await findIntro(view, 'id', id), 'introductory flight');

type Plan = Pick<
  IntroBookingRow,
  'start' | 'end' | 'aircraftId' | 'instructorId' | 'status' | 'cancelledBy'
>;

const updateIntro = statement((db, row: IntroBookingRow) => {
  const { id, start, end, aircraftId, instructorId, status, cancelledBy } = row;
  return db
    .updateTable('introBookings')
    .set({ start, end, aircraftId, instructorId, status, cancelledBy })
    .where('id', '=', id);
});

export async function changeIntro(
  unit: Unit,
  row: IntroBookingRow,
  changes: Partial<Plan>,
): Promise<IntroBookingRow> {
  const changed = { ...row, ...changes };
  await updateIntro.run(unit.db, changed);
  await tellInstructors(unit, row, changed);
  await tellGuest(unit, row, changed);
  return changed;
}

export async function cancelIntro(
  unit: Unit,
  row: IntroBookingRow,
  cancelledBy: 'guest' | 'staff',
): Promise<IntroBookingRow> {
  if (!isLiveIntro(row.status)) {
    throw wrongStatus(`This flight is already ${row.status}`);
  }
  await releaseReservation(unit, row.id);
  return changeIntro(unit, row, { status: 'cancelled', cancelledBy });
}

/** The reservation of a flown flight stays, and names nobody. */
export async function eraseIntro(unit: Unit, id: string): Promise<void> {
  if (isLiveIntro((await getIntro(unit, id)).status)) {
    throw wrongStatus('Only a cancelled or flown flight can be erased');
  }
  await unit.db.deleteFrom('introBookings').where('id', '=', id).execute();
  await eraseRepliesAbout(unit, id);
}
