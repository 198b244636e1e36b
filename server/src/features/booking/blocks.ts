import {
  blockHits,
  mayBlock,
  mayLiftBlock,
  type Block,
  type NewBlock,
  type PlacedBlock,
} from '@flight-school/domain/blocks';
import type { Page, PageQuery } from '@flight-school/domain/fields';
import type { Actor } from '@flight-school/domain/people';
import { toIsoSpan, toSpan } from '@flight-school/domain/time';
import { newId } from '../../db/ids';
import { readPage } from '../../db/page';
import { brokenRule, forbidden, found } from '../../refusal';
import type { Unit, View } from '../../services';
import { getAircraft } from '../fleet/aircraft';
import { getAccount } from '../people/users';
import { announce } from './announce';
import { touchWholeCalendar } from './calendarVersions';
import { listOpenBookingsDuring } from './displacement';
import type { BlockRow } from './tables';

export const toBlock = (row: BlockRow): Block => ({
  ...row,
  ...toIsoSpan(row),
});

export async function createBlock(
  unit: Unit,
  actor: Actor,
  input: NewBlock,
): Promise<PlacedBlock> {
  const row: BlockRow = {
    id: newId(),
    aircraftId: input.aircraftId ?? null,
    instructorId: input.instructorId ?? null,
    ...toSpan(input),
    reason: input.reason,
    createdById: actor.id,
  };
  if (!mayBlock(actor, row)) {
    throw forbidden(
      'An instructor can block only their own time or an aircraft',
    );
  }
  if (row.aircraftId) {
    await getAircraft(unit, row.aircraftId);
  }
  const person = row.instructorId && (await getAccount(unit, row.instructorId));
  if (person && person.role !== 'instructor') {
    throw brokenRule('instructor_inactive', 'This person is not an instructor');
  }
  await unit.db.insertInto('blocks').values(row).execute();
  await touchWholeCalendar(unit);

  const displaced = (await listOpenBookingsDuring(unit, row)).filter(booking =>
    blockHits(row, booking),
  );
  for (const booking of displaced) {
    await announce(unit, booking, 'displaced', actor.id);
  }
  return { ...toBlock(row), displaced: displaced.map(booking => booking.id) };
}

export async function liftBlock(
  unit: Unit,
  actor: Actor,
  id: string,
): Promise<Block> {
  const row = found(
    await unit.db
      .deleteFrom('blocks')
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirst(),
    'block',
  );
  if (!mayLiftBlock(actor, row)) {
    throw forbidden('Only staff, or whoever made a block, can lift it');
  }
  await touchWholeCalendar(unit);
  return toBlock(row);
}

export function listCurrentBlocks(
  { db, now }: View,
  page: PageQuery,
): Promise<Page<Block>> {
  return readPage(
    db.selectFrom('blocks').selectAll().where('end', '>', now),
    { by: { start: 'bigint', id: 'text' }, direction: 'asc' },
    page,
    toBlock,
  );
}
