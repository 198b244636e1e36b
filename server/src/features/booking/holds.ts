import type { Hold } from '@flight-school/domain/funding';
import { sql } from 'kysely';
import { lookup } from '../../db/gather';
import type { View } from '../../services';

/** Spelled as in the partial index `bookings_open`, which parameters would not match. */
export const IS_OPEN = sql<boolean>`bookings.status in ('requested', 'confirmed')`;

const selectHolds = lookup('userId', (db, isWanted) =>
  db
    .selectFrom('bookings')
    .select(['userId', 'id', 'start', 'end'])
    .where(isWanted)
    .where(IS_OPEN)
    .orderBy('userId')
    .orderBy('start'),
);

/** The member's open bookings, earliest first. */
export const listHolds = ({ db }: View, userId: string): Promise<Hold[]> =>
  selectHolds(db, userId);
