import { blockHits, type Claim } from '@flight-school/domain/blocks';
import {
  DAY_MS,
  overlaps,
  STEP_MS,
  type Span,
} from '@flight-school/domain/time';
import { sql } from 'kysely';
import { gathered, givenRows } from '../../db/gather';
import { statement } from '../../db/statement';
import type { Unit, View } from '../../services';
import { touchCalendar } from './calendarVersions';
import type { BlockRow } from './tables';

/** A booking or reservation, with what it takes up. */
export interface Holder extends Claim {
  id: string;
  expiresAt?: number | null;
}

interface Steps {
  first: number;
  last: number;
}

const resourcesOf = (claim: Claim): string[] =>
  [claim.aircraftId, claim.instructorId, claim.userId].filter(
    id => id !== null,
  );

const stepsOf = ({ start, end }: Span): Steps => ({
  first: Math.floor(start / STEP_MS),
  last: Math.ceil(end / STEP_MS) - 1,
});

const selectBlocks = statement((db, { start, end }: Span) =>
  db
    .selectFrom('blocks')
    .selectAll()
    .where('end', '>', start)
    .where('start', '<', end),
);

const loadBlocks = gathered<Span, BlockRow[]>(async (db, spans) => {
  const blocks = await selectBlocks.all(db, {
    start: Math.min(...spans.map(span => span.start)),
    end: Math.max(...spans.map(span => span.end)),
  });
  return spans.map(span => blocks.filter(block => overlaps(block, span)));
});

export const listBlocksDuring = (
  { db }: View,
  span: Span,
): Promise<BlockRow[]> => loadBlocks(db, span);

// A step that is taken is skipped, unless its hold has run out.
const insertSteps = statement(
  (db, { json, now }: { json: string; now: number }) => ({
    compile: () =>
      sql<{ holderId: string }>`
    with recursive steps (resource, step, final, holder, expiry) as (
      select * from ${givenRows(db, json, {
        resourceId: 'text',
        first: 'bigint',
        last: 'bigint',
        holderId: 'text',
        expiresAt: 'bigint',
      })}
      union all
      select resource, step + 1, final, holder, expiry from steps where step < final
    )
    insert into occupancy ("resourceId", step, "holderId", "expiresAt")
    select resource, step, holder, expiry from steps where true
    on conflict (step, "resourceId") do update
    set "holderId" = excluded."holderId", "expiresAt" = excluded."expiresAt"
    where occupancy."expiresAt" <= ${now}
    returning "holderId"`.compile(db),
  }),
);

/** Resolves to the number of steps that the holder got. */
const takeSteps = gathered<{ holder: Holder; now: number }, number>(
  async (db, calls) => {
    const wanted = calls.flatMap(({ holder }) =>
      resourcesOf(holder).map(resourceId => ({
        resourceId,
        ...stepsOf(holder),
        holderId: holder.id,
        expiresAt: holder.expiresAt,
      })),
    );
    const taken = await insertSteps.all(db, {
      json: JSON.stringify(wanted),
      now: Math.min(...calls.map(call => call.now)),
    });
    return calls.map(
      ({ holder }) => taken.filter(row => row.holderId === holder.id).length,
    );
  },
);

/** Frees whatever the holder still has of its time. */
export async function vacate(unit: Unit, holder: Holder): Promise<void> {
  const { first, last } = stepsOf(holder);
  await unit.db
    .deleteFrom('occupancy')
    .where('resourceId', 'in', resourcesOf(holder))
    .where('step', '>=', first)
    .where('step', '<=', last)
    .where('holderId', '=', holder.id)
    .execute();
  await touchCalendar(unit, holder);
}

/** Takes all of the time and returns true, or takes none of it. */
export async function occupy(unit: Unit, holder: Holder): Promise<boolean> {
  const blocks = await listBlocksDuring(unit, holder);
  if (blocks.some(block => blockHits(block, holder))) {
    return false;
  }
  const { first, last } = stepsOf(holder);
  const taken = await takeSteps(unit.db, { holder, now: unit.now });
  if (taken < (last - first + 1) * resourcesOf(holder).length) {
    await vacate(unit, holder);
    return false;
  }
  await touchCalendar(unit, holder);
  return true;
}

/** Reads the window once, to test many claims on these aircraft and people in it. */
export async function readFreeTime(
  view: View,
  window: Span,
  resourceIds: string[],
): Promise<(claim: Claim) => boolean> {
  const blocks = await listBlocksDuring(view, window);
  const steps = stepsOf(window);
  const rows = await view.db
    .selectFrom('occupancy')
    .select(['resourceId', 'step'])
    // PostgreSQL refuses an empty list.
    .where('resourceId', 'in', ['', ...resourceIds])
    .where('step', '>=', steps.first)
    .where('step', '<=', steps.last)
    .where(eb =>
      eb.or([eb('expiresAt', 'is', null), eb('expiresAt', '>', view.now)]),
    )
    .execute();
  const taken = new Map(resourceIds.map(id => [id, new Set<number>()]));
  rows.forEach(row => taken.get(row.resourceId)?.add(row.step));

  return claim => {
    const { first, last } = stepsOf(claim);
    for (const id of resourcesOf(claim)) {
      for (let step = first; step <= last; step++) {
        if (taken.get(id)?.has(step)) {
          return false;
        }
      }
    }
    return !blocks.some(block => blockHits(block, claim));
  };
}

/** Nothing can be booked in the past, so past steps guard nothing. */
export async function forgetPastSteps({ db, now }: Unit): Promise<void> {
  await db
    .deleteFrom('occupancy')
    .where('step', '<', Math.floor((now - 7 * DAY_MS) / STEP_MS))
    .execute();
}
