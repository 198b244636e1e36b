import type { Hold } from '@flight-school/domain/funding';
import { sql } from 'kysely';
import { lookup } from '../../db/gather';
import type { View } from '../../services';

/** Spelled as in the partial index `bookings_open`, which parameters would not match. */
export const IS_OPEN = sql<boolean>`bookings.status in ('requested', 'confirmed')`;

const selectHolds = lookup((db, userId) =>
  db
    .selectFrom('bookings')
    .select(['id', 'start', 'end'])
    .where('userId', '=', userId)
    .where(IS_OPEN)
    .orderBy('start'),
);

/** The member's open bookings, earliest first. */
export const listHolds = ({ db }: View, userId: string): Promise<Hold[]> =>
  selectHolds(db, userId);
