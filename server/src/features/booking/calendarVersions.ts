import { DAY_MS, type Span } from '@flight-school/domain/time';
import { sql } from 'kysely';
import { gathered, givenRows } from '../../db/gather';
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

const upsertDays = statement((db, { json }: { json: string }) => ({
  compile: () =>
    sql`
    insert into "calendarVersions" (day, version)
    select distinct day, 1 from ${givenRows(db, json, { day: 'bigint' })} where true
    on conflict (day) do update set version = "calendarVersions".version + 1`.compile(
      db,
    ),
}));

const bumpDay = gathered<number, null>(async (db, days) => {
  const json = JSON.stringify(days.map(day => ({ day })));
  await upsertDays.run(db, { json });
  return days.map(() => null);
});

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
  await Promise.all(
    Array.from({ length: last - first + 1 }, (_, index) =>
      bumpDay(db, first + index),
    ),
  );
}

export async function touchWholeCalendar({ db }: Unit): Promise<void> {
  await bumpDay(db, EVERY_DAY);
}

/** Grows whenever any process changes what the span shows. */
export async function calendarVersion(
  { db }: View,
  span: Span,
): Promise<number> {
  return (await sumVersions.first(db, daysOf(span)))?.total ?? 0;
}
