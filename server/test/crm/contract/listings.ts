import { editableEntitySchema } from '@flight-school/domain/crmRecords';
import { describe, expect, it } from 'vitest';
import type { Subject } from './fixture';
import { allIds, listAll } from './listAll';

export function describeListings(subject: Subject) {
  describe.each(editableEntitySchema.options)('a %s', entity => {
    it('is listed with its values and our key', async () => {
      const { crm, samples, create } = subject();
      const { crmId, key, values } = await create(entity, samples(entity)[1]);
      const { rows } = await listAll(crm, entity);
      expect(rows.get(crmId)).toEqual({ state: 'present', crmId, key, values });
      expect(new Set(await allIds(crm, entity))).toEqual(
        new Set(
          [...rows.values()]
            .filter(row => row.state !== 'gone')
            .map(row => row.crmId),
        ),
      );
    });

    it.each(['archive', 'delete'] as const)(
      'is gone after %s',
      async removal => {
        const { crm, person, create } = subject();
        const { crmId, key, values } = await create(entity);
        await person[removal](entity, crmId);
        expect(await crm.update(entity, crmId, values, values)).toBeNull();
        expect(await allIds(crm, entity)).not.toContain(crmId);
        const { rows } = await listAll(crm, entity);
        expect(rows.get(crmId)?.state ?? 'gone').toBe('gone');
        if (removal === 'archive') {
          expect(await crm.create(entity, key, values)).toBeNull();
        }
      },
    );
  });

  it('keeps its identity from one call to the next', async () => {
    const { crm } = subject();
    const identity = await crm.identify();
    expect(identity.installation).not.toBe('');
    expect(await crm.identify()).toEqual(identity);
  });

  it("lists a person's new records, over several pages and with no key", async () => {
    const { crm, person } = subject();
    const { cursor } = await listAll(crm, 'client');
    const ids = [];
    for (let count = 0; count < 30; count++) {
      ids.push(await person.addClient('Walk-in'));
    }
    expect((await crm.listChanges('client', cursor)).more).toBe(true);
    const { rows } = await listAll(crm, 'client', cursor);
    const values = { name: 'Walk-in', contact: '' };
    for (const crmId of ids) {
      expect(rows.get(crmId)).toEqual({
        state: 'present',
        crmId,
        key: null,
        values,
      });
    }
    expect(await allIds(crm, 'client')).toEqual(expect.arrayContaining(ids));
  });

  it('reports a row that it cannot map, alone, and does not count it as gone', async () => {
    const { crm, person, create } = subject();
    const [odd, plain] = [await create('lead'), await create('lead')];
    await person.garbleLead(odd.crmId);
    const { rows } = await listAll(crm, 'lead');
    expect(rows.get(odd.crmId)).toMatchObject({ state: 'unmappable' });
    expect(rows.get(plain.crmId)).toMatchObject({ state: 'present' });
    expect(await allIds(crm, 'lead')).toContain(odd.crmId);
    await expect(
      crm.update('lead', odd.crmId, odd.values, { status: 'won' }),
    ).rejects.toMatchObject({ code: 'rejected' });
    await person.delete('lead', odd.crmId);
  });

  it('lists an invoice in minor units, and polls see it paid', async () => {
    const { crm, person } = subject();
    const clientCrmId = await person.addClient('Payer');
    const crmId = await person.issueInvoice(clientCrmId, '2031-10-26');
    const values = {
      clientCrmId,
      number: expect.stringMatching(/\d/),
      amountMinor: 199990,
      currency: 'USD',
      dueOn: '2031-10-26',
      status: 'issued',
    };
    const { rows, cursor } = await listAll(crm, 'invoice');
    expect(rows.get(crmId)).toEqual({
      state: 'present',
      crmId,
      key: null,
      values,
    });
    await person.payInvoice(crmId);
    expect(
      (await listAll(crm, 'invoice', cursor)).rows.get(crmId),
    ).toMatchObject({
      values: { ...values, status: 'paid' },
    });
    expect(await allIds(crm, 'invoice')).toContain(crmId);
  });
}
