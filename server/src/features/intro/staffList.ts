import { blockHits } from '@flight-school/domain/blocks';
import type { Page, PageQuery } from '@flight-school/domain/fields';
import type { StaffIntroBooking } from '@flight-school/domain/intro';
import { toIso } from '@flight-school/domain/time';
import { readPage } from '../../db/page';
import { invalid } from '../../refusal';
import type { View } from '../../services';
import { listBlocksDuring } from '../booking/occupancy';
import { listAircraft } from '../fleet/aircraft';
import { isHeld, toIntroBooking } from './bookings';
import type { IntroBookingRow } from './tables';
import { getsMail } from './tellGuest';

type Describe = (row: IntroBookingRow) => StaffIntroBooking;

export const toStaffIntro = (
  view: View,
  row: IntroBookingRow,
  displaced = false,
): StaffIntroBooking => ({
  ...toIntroBooking(view, row),
  aircraftId:
    row.status === 'requested' && !isHeld(row, view.now)
      ? null
      : row.aircraftId,
  instructorId: row.instructorId,
  leadId: row.leadId,
  consentAt: toIso(row.createdAt),
  displaced,
  getsMail: getsMail(view, row),
});

/** Reads once what it takes to tell which flights are displaced. */
async function describer(view: View): Promise<Describe> {
  const { db, now } = view;
  const ahead = { start: now, end: Number.MAX_SAFE_INTEGER };
  const blocks = await listBlocksDuring(view, ahead);
  const instructors = await db
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'instructor')
    .where('active', '=', 1)
    .execute();
  const fleet = (await listAircraft(view)).filter(({ active }) => active);
  const inService = new Set([...fleet, ...instructors].map(({ id }) => id));
  const isHit = (row: IntroBookingRow): boolean =>
    [row.aircraftId, row.instructorId].some(id => id && !inService.has(id)) ||
    blocks.some(block => blockHits(block, { ...row, userId: null }));

  return row =>
    toStaffIntro(
      view,
      row,
      row.status === 'confirmed' && row.end > now && isHit(row),
    );
}

export const describeForStaff = async (
  view: View,
  row: IntroBookingRow,
): Promise<StaffIntroBooking> => (await describer(view))(row);

/** Open requests, then confirmed flights, both soonest first; then the rest, latest first. */
export async function listIntros(
  view: View,
  { cursor = '0.', limit }: PageQuery,
): Promise<Page<StaffIntroBooking>> {
  const all = view.db.selectFrom('introBookings').selectAll();
  const sections = [
    all.where('status', '=', 'requested').where('start', '>', view.now),
    all.where('status', '=', 'confirmed'),
    all
      .where('status', '!=', 'confirmed')
      .where(eb =>
        eb.or([eb('status', '!=', 'requested'), eb('start', '<=', view.now)]),
      ),
  ];
  const [, from, within] = /^([0-2])\.(.*)$/.exec(cursor || '0.') ?? [];
  if (!from) {
    throw invalid('cursor: Not a cursor of this list');
  }

  const describe = await describer(view);
  const items: StaffIntroBooking[] = [];
  for (const [index, section] of [...sections.entries()].slice(Number(from))) {
    if (items.length === limit) {
      return { items, nextCursor: `${index}.` };
    }
    const page = await readPage(
      section,
      {
        by: { start: 'bigint', id: 'text' },
        direction: section === sections.at(-1) ? 'desc' : 'asc',
      },
      {
        cursor: index === Number(from) ? within : undefined,
        limit: limit - items.length,
      },
      describe,
    );
    items.push(...page.items);
    if (page.nextCursor) {
      return { items, nextCursor: `${index}.${page.nextCursor}` };
    }
  }
  return { items, nextCursor: null };
}
