import type { LogSummary, LogTotals } from '@flight-school/domain/flightLog';
import type { Actor } from '@flight-school/domain/people';
import { toIso } from '@flight-school/domain/time';
import { sql } from 'kysely';
import { todayOf, type View } from '../../services';
import { entriesSeenBy } from './entries';

const MONTHS_SHOWN = 12;
const FIGURES: (keyof LogTotals)[] = [
  'dualMin',
  'soloMin',
  'picMin',
  'landings',
];

function monthsUpTo(today: string): string[] {
  const date = new Date(today);
  return Array.from({ length: MONTHS_SHOWN }, (_, index) => {
    const month = date.getUTCMonth() - (MONTHS_SHOWN - 1) + index;
    return toIso(Date.UTC(date.getUTCFullYear(), month)).slice(0, 7);
  });
}

export async function summariseLog(
  view: View,
  actor: Actor,
  userId: string,
): Promise<LogSummary> {
  const entries = entriesSeenBy(view, actor, userId);
  const totals = await entries
    .select(eb => eb.fn.countAll<number>().as('flights'))
    .select(
      FIGURES.map(figure =>
        sql<number>`coalesce(sum(${sql.ref(figure)}), 0)`.as(figure),
      ),
    )
    .executeTakeFirstOrThrow();
  const months = monthsUpTo(todayOf(view));
  const recent = await entries
    .select([
      sql<string>`substr(date, 1, 7)`.as('month'),
      sql<number>`sum("dualMin" + "soloMin")`.as('flownMin'),
    ])
    .where('date', '>=', `${months[0]}-01`)
    .where('aircraftId', 'is not', null)
    .groupBy('month')
    .execute();
  return {
    ...totals,
    months: months.map(month => ({
      month,
      flownMin: recent.find(row => row.month === month)?.flownMin ?? 0,
    })),
  };
}
