import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import type { CrmConnector } from '../../src/features/crm/connector';
import { aLead, gate } from '../crm/rig';
import { aTask, connect, created } from './support/connect';
import { desk, odoo, ODOO_URL, setGuard, unique } from './support/desk';
import { installFirstGuard } from './support/firstGuard';
import { GUARD, loseReply, startProxy, type OdooProxy } from './support/proxy';

describe.skipIf(!ODOO_URL)("the guard's receipts and shared calls", () => {
  let proxy: OdooProxy;
  let crm: CrmConnector;

  beforeEach(async () => {
    await setGuard(true);
    proxy = await startProxy();
    crm = connect({ url: proxy.url });
  });
  afterEach(() => proxy.close());

  const rename = (crmId: string, name: string, editId = randomUUID()) =>
    crm.update('lead', crmId, { name: 'Jan' }, { name }, [editId]);
  const threeLeads = () =>
    Promise.all([1, 2, 3].map(() => created(crm, 'lead', aLead())));

  it('creates once when several servers send the same record at once', async () => {
    const [key, name] = [randomUUID(), unique('Ola')];
    const servers = [1, 2, 3].map(() => connect());
    await Promise.all(servers.map(server => server.identify()));
    const results = await Promise.all(
      servers.map(server =>
        server.create('client', key, { name, contact: '' }),
      ),
    );
    const [made, ...others] = await desk.find('res.partner', [
      ['name', '=', name],
    ]);
    expect(others).toEqual([]);
    expect(results.map(result => result?.crmId)).toEqual(
      servers.map(() => `${made.id}`),
    );
  });

  it('ignores a call that arrives after its retry was written and undone', async () => {
    const [crmId, editId] = [await created(crm, 'lead', aLead()), randomUUID()];
    const delay = gate();
    proxy.next(GUARD, delay.pass);
    const late = rename(crmId, 'Ours', editId);
    await delay.reached;
    await rename(crmId, 'Ours', editId);
    await desk.edit('crm.lead', crmId, { name: 'Jan' });
    delay.open();
    expect(await late).toMatchObject({
      writtenBefore: true,
      values: { name: 'Jan' },
    });
  });

  it('finds a record that was created before the guard was there', async () => {
    const key = randomUUID();
    await setGuard(false);
    const first = await crm.create('lead', key, aLead());
    await setGuard(true);
    expect(await connect().create('lead', key, aLead())).toEqual({
      ...first,
      written: false,
    });
  });

  it("leaves Odoo's list of external ids readable", async () => {
    const key = randomUUID();
    await crm.create('lead', key, aLead());
    const rows = await odoo('ir.model.data/search_read', {
      domain: [['name', 'like', key]],
    });
    expect(rows.map(({ model }) => model)).toEqual([
      'crm.lead',
      'flight_school.receipt',
    ]);
  });

  it('creates a task in three calls at most, and a lead in one', async () => {
    const { email } = await desk.addUser('Ada');
    const project = await created(crm, 'project', {
      name: 'Hangar',
      status: 'active',
    });
    for (const [entity, values, calls] of [
      ['task', aTask({ assigneeEmail: email }), 3],
      ['task', aTask({ assigneeEmail: email, projectCrmId: project }), 2],
      ['lead', aLead({ source: 'Fair' }), 1],
    ] as const) {
      await created(crm, entity, values);
      proxy.calls.length = 0;
      await created(crm, entity, values);
      expect(proxy.calls).toHaveLength(calls);
    }
  });

  it('makes simultaneous updates in one call, each judged by itself', async () => {
    const ids = await threeLeads();
    await desk.edit('crm.lead', ids[1], { name: 'Theirs' });
    proxy.calls.length = 0;
    const results = await Promise.all(ids.map(id => rename(id, `Ours ${id}`)));
    expect(results.map(result => result?.values.name)).toEqual([
      `Ours ${ids[0]}`,
      'Theirs',
      `Ours ${ids[2]}`,
    ]);
    expect(proxy.calls).toHaveLength(1);
  });

  it('refuses only the bad one of those updates, and keeps no receipt for it', async () => {
    const [ids, editId] = [await threeLeads(), randomUUID()];
    expect(
      await Promise.allSettled([
        rename(ids[0], 'Ours'),
        rename(ids[1], 'a\0b', editId),
        rename(ids[2], 'Ours'),
      ]),
    ).toMatchObject([
      { value: { written: true } },
      { reason: { code: 'rejected' } },
      { value: { written: true } },
    ]);
    expect(await rename(ids[1], 'Ours', editId)).toMatchObject({
      written: true,
    });
  });

  it('does not repeat those updates when their reply is lost', async () => {
    const ids = await threeLeads();
    proxy.next(GUARD, async exchange => {
      await exchange.forward();
      await desk.edit('crm.lead', ids[1], { name: 'Jan' });
      exchange.hangUp();
    });
    const results = await Promise.all(ids.map(id => rename(id, 'Ours')));
    expect(results.map(result => result?.values.name)).toEqual([
      'Ours',
      'Jan',
      'Ours',
    ]);
  });

  it('works through the guard of release 0.1.0, and through its renewal', async () => {
    await installFirstGuard();
    const ids = await threeLeads();
    expect((await crm.identify()).guarded).toBe(true);
    proxy.next(GUARD, () => desk.edit('crm.lead', ids[0], { name: 'Theirs' }));
    expect(await rename(ids[0], 'Ours')).toMatchObject({ written: false });
    expect(await rename(ids[1], 'Ours')).toMatchObject({ written: true });

    await setGuard(true);
    const editId = randomUUID();
    const send = () => rename(ids[2], 'Ours', editId);
    await expect(send()).rejects.toMatchObject({ code: 'unavailable' });
    proxy.next(GUARD, loseReply);
    await expect(send()).rejects.toMatchObject({ code: 'unavailable' });
    expect(await send()).toMatchObject({ writtenBefore: true });
  });
});
