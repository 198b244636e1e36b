// The app's queue, our server and a real Odoo, with a proxy between the last two that makes calls go wrong.
import { HOUR_MS } from '@flight-school/domain/time';
import { describe, expect, it, onTestFinished } from 'vitest';
import { AWKWARD_TEXT } from '../crm/contract';
import { aLead, gate, openRig, updating } from '../crm/rig';
import { openSchool } from '../support/engines';
import { connect } from './support/connect';
import {
  desk,
  ODOO_API_KEY,
  ODOO_URL,
  setGuard,
  syncUserId,
  unique,
} from './support/desk';
import { loseReply, startProxy, UPDATE, type Exchange } from './support/proxy';
import { beginSlowEdit } from './support/slowEdit';

const CREATE = /^crm\.lead\/load/;

/** A synced phone that has one lead, which was made in Odoo. */
async function openWithOdoo({ guarded = true } = {}) {
  await setGuard(guarded);
  const proxy = await startProxy();
  onTestFinished(() => proxy.close());
  const name = unique('Jan');
  const crmId = `${await desk.add('crm.lead', { name, type: 'opportunity' })}`;
  const rig = await openRig(openSchool, { crm: connect({ url: proxy.url }) });
  expect(await rig.poll('everything')).toBeNull();
  const phone = await rig.addPhone();
  const { id } = phone.all('lead').find(lead => lead.crmId === crmId);
  proxy.calls.length = 0;
  return {
    rig,
    proxy,
    phone,
    id,
    crmId,
    name,
    nameInOdoo: async () => (await desk.read('crm.lead', crmId, 'name')).name,
    count: (pattern: RegExp) =>
      proxy.calls.filter(call => pattern.test(call)).length,
    async rename(to: string) {
      await phone.edit('lead', id, { name: to });
      await phone.sync();
    },
    /** Lets the server's own retry fall due, then tells the phone. */
    async later() {
      await rig.wait(HOUR_MS);
      await phone.sync();
    },
  };
}

const leadsWith = (contact: string) =>
  desk.find('crm.lead', [['phone', '=', contact]], 'name');

async function badGateway(exchange: Exchange) {
  await exchange.forward();
  exchange.reply(502, 'Bad gateway');
}

describe.skipIf(!ODOO_URL)('sync with a real Odoo', () => {
  it.each([
    ['is lost', loseReply],
    ['is a 502', badGateway],
  ])('2: adopts a create whose reply %s', async (_name, rule) => {
    const { proxy, phone, count, later } = await openWithOdoo();
    const contact = unique('600');
    proxy.next(CREATE, rule);
    const id = await phone.app.create('lead', aLead({ contact }));
    await phone.sync();
    expect(phone.record('lead', id)).toMatchObject({
      syncState: 'error',
      crmId: null,
    });

    await later();
    const made = await leadsWith(contact);
    expect(made).toHaveLength(1);
    expect(phone.record('lead', id)).toMatchObject({
      syncState: 'synced',
      crmId: `${made[0].id}`,
    });
    expect(count(CREATE)).toBe(1);
  });

  it.each(['retry', 'poll'])(
    '4: keeps an edit made in Odoo to such a create, when our %s comes first',
    async first => {
      const { rig, proxy, phone, count, later } = await openWithOdoo();
      const contact = unique('600');
      proxy.next(CREATE, loseReply);
      const id = await phone.app.create('lead', aLead({ contact }));
      await phone.sync();
      const [made] = await leadsWith(contact);
      await desk.edit('crm.lead', made.id, { name: 'Theirs' });

      rig.restartServer(connect({ url: proxy.url }));
      if (first === 'poll') {
        await rig.poll();
      }
      await later();
      expect(await leadsWith(contact)).toEqual([
        { id: made.id, name: 'Theirs' },
      ]);
      expect(
        phone.all('lead').filter(lead => lead.contact === contact),
      ).toMatchObject([{ id, name: 'Theirs', syncState: 'synced' }]);
      expect([count(CREATE), count(UPDATE)]).toEqual([1, 0]);
    },
  );

  describe.each([true, false])('(guard: %s)', guarded => {
    it('5: takes an update whose reply is lost for synced, with no notice', async () => {
      const { proxy, phone, id, rename, later, nameInOdoo } =
        await openWithOdoo({ guarded });
      proxy.next(UPDATE, loseReply);
      await rename('Ours');
      expect(phone.record('lead', id).syncState).toBe('error');
      await later();
      expect(phone.record('lead', id)).toMatchObject({
        name: 'Ours',
        syncState: 'synced',
      });
      expect(phone.app.notices).toEqual([]);
      expect(await nameInOdoo()).toBe('Ours');
    });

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
