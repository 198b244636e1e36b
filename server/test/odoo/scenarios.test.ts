import { describe, expect, it } from 'vitest';
import { AWKWARD_TEXT } from '../crm/contract/fixture';
import { gate, openRig, updating } from '../crm/rig';
import { openSchool } from '../support/engines';
import { connect } from './support/connect';
import {
  desk,
  ODOO_API_KEY,
  ODOO_URL,
  syncUserId,
  unique,
} from './support/desk';
import { openWithOdoo } from './support/openWithOdoo';
import { UPDATE } from './support/proxy';
import { beginSlowEdit } from './support/slowEdit';

describe.skipIf(!ODOO_URL)('sync with a real Odoo', () => {
  describe.each([true, false])('(guard: %s)', guarded => {
    it('13: lets Odoo win with an edit that bears the same stamp as our last reading', async () => {
      const { phone, id, crmId, rename, nameInOdoo } = await openWithOdoo({
        guarded,
      });
      await desk.script(
        `env.cr.execute("UPDATE crm_lead SET name = 'Theirs' WHERE id = ${crmId}")`,
      );
      await rename('Ours');
      expect(await nameInOdoo()).toBe('Theirs');
      expect(phone.record('lead', id)).toMatchObject({
        name: 'Theirs',
        syncState: 'synced',
      });
      expect(phone.app.notices).toHaveLength(1);
      expect(phone.app.status.crm).toEqual({
        name: 'Odoo',
        standIn: false,
        guarded,
      });
    });

    it.each([
      ['deleted', crmId => desk.delete('crm.lead', crmId), []],
      [
        'archived',
        crmId =>
          desk.edit('crm.lead', crmId, { active: false, probability: 50 }),
        [false],
      ],
    ])(
      '20: tells of a record %s in Odoo, and never brings it back',
      async (_name, remove, left) => {
        const { rig, phone, id, crmId, name, later } = await openWithOdoo({
          guarded,
        });
        await remove(crmId);
        await phone.edit('lead', id, { status: 'contacted' });
        await phone.sync();
        expect(phone.app.notices).toHaveLength(1);
        await rig.poll('everything');
        await later();
        expect(phone.record('lead', id)).toBeUndefined();
        const inOdoo = await desk.find(
          'crm.lead',
          [['name', '=', name]],
          'active',
        );
        expect(inOdoo.map(lead => lead.active)).toEqual(left);
      },
    );
  });

  it.each(['before our write arrives', 'inside its transaction'])(
    '13: lets Odoo win with an edit that commits %s, then applies ours on request',
    async moment => {
      const { proxy, phone, id, crmId, rename, nameInOdoo } =
        await openWithOdoo();
      let slow;
      proxy.next(UPDATE, async () => {
        slow = await beginSlowEdit('crm.lead', crmId, { name: 'Theirs' });
        if (moment.startsWith('before')) {
          await slow.commit();
        }
      });
      await rename('Ours');
      await slow.commit();
      expect(await nameInOdoo()).toBe('Theirs');
      expect(phone.record('lead', id).name).toBe('Theirs');

      await phone.app.applyMineAgain(phone.app.notices[0]);
      await phone.sync();
      expect(await nameInOdoo()).toBe('Ours');
    },
  );

  it('23: shows an error while Odoo is down, and sends the edit on retry', async () => {
    const { rig, proxy, phone, id, rename, nameInOdoo } = await openWithOdoo();
    proxy.always(/./, exchange => exchange.hangUp());
    await rename('Ours');
    expect(phone.record('lead', id)).toMatchObject({
      name: 'Ours',
      syncState: 'error',
    });
    expect((await rig.status()).fault.code).toBe('unavailable');

    proxy.heal();
    await phone.app.retry(id);
    await phone.sync();
    expect(phone.record('lead', id).syncState).toBe('synced');
    expect(await nameInOdoo()).toBe('Ours');
    expect((await rig.status()).fault).toBeNull();
  });

  it('23: answers pending while Odoo is slow, and writes once', async () => {
    const { rig, proxy, phone, id, count, rename, later, nameInOdoo } =
      await openWithOdoo();
    const delay = gate();
    proxy.next(UPDATE, delay.pass);
    rig.sync.waitMs = 50;
    await rename('Ours');
    await delay.reached;
    await phone.sync();
    expect(phone.record('lead', id).syncState).toBe('pending');
    delay.open();
    await later();
    expect(phone.record('lead', id).syncState).toBe('synced');
    expect([await nameInOdoo(), count(UPDATE)]).toEqual(['Ours', 1]);
  });

  it('23: tells staff of an expired key, with no 401, key or traceback', async () => {
    const { rig, proxy, id, name } = await openWithOdoo();
    const expired = await desk.issueKey(await syncUserId(), '2020-01-01');
    proxy.always(
      /./,
      exchange => (exchange.authorization = `bearer ${expired}`),
    );
    const { staff } = rig.school;
    const replies = [
      await staff.post('/staff/sync', {
        edits: [updating('lead', id, { name }, { name: 'Ours' })],
      }),
      await staff.post('/staff/crm/refresh', {}),
      await staff.get('/staff/crm/status'),
    ];
    expect(replies[0].body.results).toMatchObject([
      { status: 'error', code: 'key_refused' },
    ]);
    expect(replies[2].body.fault.message).toMatch(/expired/);
    for (const { status, body } of replies) {
      expect(status).not.toBe(401);
      expect(JSON.stringify(body)).not.toMatch(
        new RegExp(`${ODOO_API_KEY}|Traceback`),
      );
    }
    expect(rig.logged).toEqual([]);
  });

  it("23: stops the server's retries when the edit is discarded", async () => {
    const { proxy, phone, id, name, rename, later, nameInOdoo } =
      await openWithOdoo();
    proxy.always(/./, exchange => exchange.reply(503));
    await rename('Ours');
    await phone.app.discard(id);
    await phone.sync();
    proxy.heal();
    await later();
    expect(await nameInOdoo()).toBe(name);
    expect(phone.record('lead', id)).toMatchObject({
      name,
      syncState: 'synced',
    });
  });

  it('carries every entity, its references and awkward text to Odoo and to a new server', async () => {
    const { rig, phone } = await openWithOdoo();
    const { email } = await desk.addUser('Ola');
    const assignee = await rig.school.addPerson('staff', { email });
    const aircraft = await rig.school.addAircraft();
    const name = unique(AWKWARD_TEXT);
    const { create } = phone.app;
    const projectId = await create('project', { name });
    const sent = {
      client: { name, contact: name },
      lead: { name, contact: name, source: name, status: 'lost' },
      serviceRequest: { title: name, aircraftId: aircraft.id, status: 'done' },
      task: {
        title: name,
        projectId,
        assigneeId: assignee.id,
        dueOn: '2030-10-27',
        status: 'doing',
      },
    };
    const ids = {};
    for (const [entity, fields] of Object.entries(sent)) {
      ids[entity] = await create(entity, fields);
    }
    await phone.sync();
    const crmIdOf = entity => phone.record(entity, ids[entity]).crmId;
    expect(
      await desk.read('project.task', crmIdOf('task'), 'name', 'project_id'),
    ).toMatchObject({
      name,
      project_id: [expect.any(Number), name],
    });
    await desk.issueInvoice(Number(crmIdOf('client')), 0.07, '2030-06-02');

    const other = await openRig(openSchool, { crm: connect() });
    sent.task.assigneeId = (
      await other.school.addPerson('staff', { email })
    ).id;
    sent.serviceRequest.aircraftId = (
      await other.school.addAircraft({ registration: aircraft.registration })
    ).id;
    await other.poll('everything');
    const reader = await other.addPhone();
    for (const [entity, fields] of Object.entries(sent)) {
      expect(reader.record(entity, ids[entity])).toMatchObject(fields);
    }
    expect(
      reader.all('invoice').filter(({ clientId }) => clientId === ids.client),
    ).toMatchObject([{ amount: 0.07, currency: 'USD', status: 'overdue' }]);
  });
});
