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

onBothEngines('writes that name a subject', openSchool => {
  const claim = (db, day) =>
    db.insertInto('calendarVersions').values({ day, version: 1 }).execute();

  test('run side by side, unless the subject is the same', async () => {
    const { database } = (await openSchool()).services;
    const steps = [];
    const trace = (name, subject) =>
      database.write(async db => {
        steps.push(`${name} starts`);
        await sql`select 1`.execute(db);
        steps.push(`${name} ends`);
      }, subject);
    await Promise.all([trace('a', 'x'), trace('b', 'y'), trace('c', 'x')]);
    expect(steps.join()).toBe(
      'a starts,b starts,a ends,b ends,c starts,c ends',
    );
  });

  test('one is not refused for a key that a failing neighbour held', async () => {
    const { database } = (await openSchool()).services;
    const results = await Promise.allSettled([
      database.write(async db => {
        await claim(db, 1);
        throw new Error('refused');
      }, 'x'),
      database.write(db => claim(db, 1), 'y'),
      database.write(db => claim(db, 2), 'z'),
    ]);
    expect(results).toMatchObject([
      { reason: { message: 'refused' } },
      { status: 'fulfilled' },
      { status: 'fulfilled' },
    ]);
    expect(
      await database.read
        .selectFrom('calendarVersions')
        .select('day')
        .orderBy('day')
        .execute(),
    ).toEqual([{ day: 1 }, { day: 2 }]);
  });
});
