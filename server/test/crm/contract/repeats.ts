import { randomUUID } from 'node:crypto';
import { editableEntitySchema } from '@flight-school/domain/crmRecords';
import { describe, expect, it } from 'vitest';
import { labelOf, type Subject } from './fixture';
import { allIds, listAll } from './listAll';

export function describeRepeats(subject: Subject) {
  describe.each(editableEntitySchema.options)('a %s', entity => {
    const label = labelOf(entity);

    it('is adopted, not overwritten, when its create is repeated', async () => {
      const { crm, person, create } = subject();
      const { crmId, key, values } = await create(entity);
      await person.rename(entity, crmId, 'Theirs');
      expect(await crm.create(entity, key, values)).toEqual({
        crmId,
        values: { ...values, [label]: 'Theirs' },
        written: false,
      });
    });

    it('is created once by simultaneous calls', async () => {
      const { crm, samples } = subject();
      const key = randomUUID();
      const values = { ...samples(entity)[0], [label]: key };
      const results = await Promise.all(
        [1, 2, 3].map(() => crm.create(entity, key, values)),
      );
      const { rows } = await listAll(crm, entity);
      const made = [...rows.values()].filter(
        row => row.values?.[label] === key,
      );
      expect(made).toHaveLength(1);
      results.forEach(result => expect(result?.crmId).toBe(made[0]!.crmId));
    });

    it('is not created again after it was deleted, given receipts', async ({
      skip,
    }) => {
      const { crm, person, create, keepsReceipts } = subject();
      skip(!keepsReceipts);
      const { crmId, key, values } = await create(entity);
      await person.delete(entity, crmId);
      const before = await allIds(crm, entity);
      expect(await crm.create(entity, key, values)).toBeNull();
      expect(await allIds(crm, entity)).toEqual(before);
    });

    it.for(['put back', 'replaced'])(
      'is not updated again after our value was %s, given receipts',
      async (fate, { skip }) => {
        const { crm, person, create, keepsReceipts } = subject();
        skip(!keepsReceipts);
        const { crmId, values } = await create(entity);
        const send = (...editIds: string[]) =>
          crm.update(
            entity,
            crmId,
            { [label]: values[label] },
            { [label]: 'Ours' },
            editIds,
          );
        const editId = randomUUID();
        expect(await send(editId)).toMatchObject({ written: true });
        const theirs = fate === 'put back' ? values[label] : 'Theirs';
        await person.rename(entity, crmId, theirs);

        expect(await send(randomUUID(), editId)).toEqual({
          crmId,
          values: { ...values, [label]: theirs },
          written: false,
          writtenBefore: true,
        });
        expect(await send(randomUUID())).toMatchObject({
          written: fate === 'put back',
        });
      },
    );
  });

  it('writes an edit that was turned down before, or written to another record', async () => {
    const { crm, create } = subject();
    const editIds = [randomUUID()];
    for (const { crmId, values } of [
      await create('lead'),
      await create('lead'),
    ]) {
      const send = (name: string) =>
        crm.update('lead', crmId, { name }, { name: 'Ours' }, editIds);
      expect(await send('Other')).toEqual({ crmId, values, written: false });
      expect(await send(values.name)).toMatchObject({ written: true });
    }
  });

  it('adopts a repeated create whose values it would now refuse', async () => {
    const { crm, create } = subject();
    const { crmId, key, values } = await create('task');
    const stale = { ...values, assigneeEmail: 'stranger@example.test' };
    expect(await crm.create('task', key, stale)).toEqual({
      crmId,
      values,
      written: false,
    });
  });
}
