import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { onBothEngines } from '../support/engines';

onBothEngines('writes that share a commit', openSchool => {
  test('one that fails is undone alone, and nobody reads before the commit', async () => {
    const { database } = (await openSchool()).services;
    const days = async db =>
      (
        await db
          .selectFrom('calendarVersions')
          .select('day')
          .orderBy('day')
          .execute()
      ).map(row => row.day);
    const insertThen = (day, next) =>
      database.write(async db => {
        await db
          .insertInto('calendarVersions')
          .values({ day, version: 1 })
          .execute();
        return next(db);
      });

    const results = await Promise.allSettled([
      insertThen(1, () => 'first'),
      insertThen(2, () => Promise.reject(new Error('refused'))),
      insertThen(3, db => sql`select * from nowhere`.execute(db)),
      insertThen(4, () => days(database.read)),
    ]);
    expect(results).toMatchObject([
      { value: 'first' },
      { reason: { message: 'refused' } },
      { status: 'rejected' },
      { value: [] },
    ]);
    expect(await days(database.read)).toEqual([1, 4]);
  });
});
