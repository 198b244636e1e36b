import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { onBothEngines } from '../support/engines';

onBothEngines('the engine', open => {
  test('a repeated query sees a column that was added since', async () => {
    const { database } = (await open()).services;
    const change = text => database.write(db => sql.raw(text).execute(db));
    const read = () => database.read.selectFrom('notes').selectAll().execute();
    await change('create table notes (id integer)');
    await change('insert into notes values (1)');
    expect(await read()).toEqual([{ id: 1 }]);
    await change("alter table notes add column body text default 'new'");
    expect(await read()).toEqual([{ id: 1, body: 'new' }]);
  });
});
