import { DAY_MS, type Span } from '@flight-school/domain/time';
import { sql } from 'kysely';
import { statement } from '../../db/statement';
import type { Unit, View } from '../../services';

const EVERY_DAY = -1;

interface Days {
  first: number;
  last: number;
}

const daysOf = ({ start, end }: Span): Days => ({
  first: Math.floor(start / DAY_MS),
  last: Math.floor((end - 1) / DAY_MS),
});

const bumpDay = statement((db, { day }: { day: number }) =>
  db
    .insertInto('calendarVersions')
    .values({ day, version: 1 })
    .onConflict(conflict =>
      conflict.column('day').doUpdateSet(eb => ({
        version: eb('calendarVersions.version', '+', 1),
      })),
    ),
);

const sumVersions = statement((db, { first, last }: Days) =>
  db
    .selectFrom('calendarVersions')
    .select(sql<number | null>`sum(version)`.as('total'))
    .where(eb =>
      eb.or([eb('day', '=', EVERY_DAY), eb.between('day', first, last)]),
    ),
);

export async function touchCalendar({ db }: Unit, span: Span): Promise<void> {
  const { first, last } = daysOf(span);
  for (let day = first; day <= last; day++) {
    await bumpDay.run(db, { day });
  }
}

export async function touchWholeCalendar({ db }: Unit): Promise<void> {
  await bumpDay.run(db, { day: EVERY_DAY });
}

/** Grows whenever any process changes what the span shows. */
export async function calendarVersion(
  { db }: View,
  span: Span,
): Promise<number> {
  return (await sumVersions.first(db, daysOf(span)))?.total ?? 0;
}
