import { sql } from 'kysely';
import { expect } from 'vitest';
import { readWallet } from '../../src/features/wallet/funds';

const rowsOf = async (db, text) => (await sql.raw(text).execute(db)).rows;

/** What must hold after any history, checked in SQL of its own. */
export async function expectConsistent(services) {
  const view = await services.view();
  const expectNone = async (what, query) =>
    expect(await rowsOf(view.db, query), what).toEqual([]);

  await expectNone(
    'overlapping bookings',
    `select a.id, b.id as other from bookings a join bookings b
       on a.id < b.id and a.start < b."end" and b.start < a."end"
     where a.status <> 'cancelled' and b.status <> 'cancelled'
       and (a."aircraftId" = b."aircraftId"
         or a."userId" in (b."userId", b."instructorId")
         or a."instructorId" in (b."userId", b."instructorId"))`,
  );
  await expectNone(
    'bookings whose occupied steps are not their own time',
    `select b.id from bookings b left join (
       select "holderId", count(*) as steps, min(step) as first from occupancy group by "holderId"
     ) o on o."holderId" = b.id
     where coalesce(o.steps, 0) <> (case when status = 'cancelled' then 0 when "instructorId" is null then 2 else 3 end)
       * ("end" - start) / 900000 or o.first <> start / 900000`,
  );
  await expectNone(
    'packages that differ from their ledger rows',
    `select p.id from packages p left join (
       select "packageId", sum("deltaMin") as total from ledger group by "packageId"
     ) l on l."packageId" = p.id where p."remainingMin" <> coalesce(l.total, -1)`,
  );
  await expectNone(
    'flights that did not cost their minutes',
    `select id from "logEntries" e where "aircraftId" is not null
     and (select sum(-"deltaMin") from ledger where "entryId" = e.id)
       <> case when "voidedAt" is null then "dualMin" + "soloMin" else 0 end`,
  );
  await expectNone(
    'completions without exactly one charged entry',
    `select id from bookings b where (status = 'completed') <> exists (
       select 1 from "logEntries" e join ledger l on l."entryId" = e.id where e."bookingId" = b.id)`,
  );

  const totals = await rowsOf(
    view.db,
    'select "userId", sum("deltaMin") as total from ledger group by "userId"',
  );
  for (const { userId, total } of totals) {
    const wallet = await readWallet(view, userId);
    expect(wallet.balanceMin + wallet.expiredMin).toBe(total);
    if (wallet.debtMin > 0) {
      expect(wallet.balanceMin, 'debt beside usable minutes').toBe(
        -wallet.debtMin,
      );
    }
  }
}
