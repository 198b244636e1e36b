import type { Page, PageQuery } from '@flight-school/domain/fields';
import type { AssignedIntro } from '@flight-school/domain/intro';
import { readPage } from '../../db/page';
import type { View } from '../../services';
import { toIntroBooking } from './bookings';

/** An instructor's confirmed flights that have not ended, soonest first. */
export const listAssignedIntros = (
  view: View,
  instructorId: string,
  query: PageQuery,
): Promise<Page<AssignedIntro>> =>
  readPage(
    view.db
      .selectFrom('introBookings')
      .selectAll()
      .where('status', '=', 'confirmed')
      .where('instructorId', '=', instructorId)
      .where('end', '>', view.now),
    { by: { start: 'bigint', id: 'text' }, direction: 'asc' },
    query,
    row => ({ ...toIntroBooking(view, row), aircraftId: row.aircraftId }),
  );
