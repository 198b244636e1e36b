import { DAY_MS, HOUR_MS, MINUTE_MS } from '@flight-school/domain/time';
import { expect, test } from 'vitest';
import { onBothEngines } from '../support/engines';
import {
  aLead,
  creating,
  down,
  loseReply,
  openRig,
  openWithLead,
  stall,
  updating,
} from './rig';

const names = records => records.map(({ name }) => name).sort();

onBothEngines('reading the CRM', open => {
  test('15: our own write comes back in a poll', async () => {
    const { rig, phone, id, writes } = await openWithLead(open);
    await phone.edit('lead', id, { name: 'Janek' });
    await phone.app.create('lead', { name: 'Ola' });
    await phone.sync();
    const { cursor } = await phone.person.ok.get('/staff/sync');

    await rig.poll('everything');
    await rig.wait();

    const feed = await phone.person.ok.get(`/staff/sync?cursor=${cursor}`);
    expect(feed).toEqual({ changes: [], cursor, more: false, reset: false });
    expect(writes).toHaveLength(2);
  });

  test('15: a poll finds a create whose reply was lost', async () => {
    const rig = await openRig(open);
    rig.crm.mishaps.once(['create'], loseReply);
    const edit = creating('lead', { name: 'Ola' });
    await rig.send(edit);
    await rig.poll();

    rig.crm.mishaps.always = down;
    expect(await rig.send(edit)).toMatchObject([{ status: 'synced' }]);
    expect(await rig.records('lead')).toMatchObject([{ id: edit.recordId }]);
  });

  test('15: an update that a poll has seen is not repeated after the CRM undoes it', async () => {
    const { rig, crm, id, crmId, writes } = await openWithLead(open);
    crm.keepsReceipts = false;
    crm.mishaps.once(['update'], loseReply);
    const edit = updating('lead', id, { status: 'new' }, { status: 'won' });
    await rig.send(edit);
    await rig.poll();
    crm.edit(crmId, { status: 'new' });

    expect(await rig.send(edit)).toMatchObject([{ status: 'synced' }]);
    expect(writes).toHaveLength(1);
  });

  test('15: a poll finds a create that is still in flight', async () => {
    const rig = await openRig(open, { waitMs: 0 });
    const call = stall(rig.crm, 'create', { after: true });
    await rig.send(creating('lead', { name: 'Ola' }));
    await call.reached;
    rig.crm.edit(rig.crm.all('lead')[0].crmId, { name: 'Aleksandra' });
    await rig.poll();
    call.open();
    await rig.wait();
    await rig.poll();

    expect(await rig.records('lead')).toMatchObject([
      { name: 'Aleksandra', syncState: 'synced' },
    ]);
  });

  test('15: a create first seen as an unreadable row ends as one record', async () => {
    const rig = await openRig(open);
    rig.crm.mishaps.once(['create'], loseReply);
    const edit = creating('lead', { name: 'Ola' });
    await rig.send(edit);
    const [{ crmId }] = rig.crm.all('lead');
    rig.crm.garble(crmId, 'Unknown stage');
    await rig.poll();
    rig.crm.garble(crmId, null);

    expect(await rig.send(edit)).toMatchObject([{ status: 'synced' }]);
    await rig.poll();
    expect(await rig.records('lead')).toMatchObject([{ id: edit.recordId }]);
    expect((await rig.status()).unreadable).toEqual([]);
  });

  test('17: a poll meets a pending edit', async () => {
    const { rig, crm, phone, id, crmId } = await openWithLead(open);
    crm.mishaps.always = (perform, { method }) =>
      method === 'update' ? down() : perform();
    await phone.edit('lead', id, { name: 'Janek' });
    await phone.sync();
    crm.edit(crmId, { source: 'Fair' });
    await rig.poll();
    await phone.sync();

    const both = { name: 'Janek', source: 'Fair' };
    expect(phone.record('lead', id)).toMatchObject(both);
    expect(await rig.records('lead')).toMatchObject([both]);
  });

  test('17: a slow poll lands after a newer write', async () => {
    const { rig, crm, id, crmId } = await openWithLead(open);
    crm.edit(crmId, { source: 'Fair' });
    const listing = stall(crm, 'listChanges', { after: true, entity: 'lead' });
    const poll = rig.poll();
    await listing.reached;
    await rig.send(updating('lead', id, { name: 'Jan' }, { name: 'Janek' }));
    listing.open();
    await poll;

    expect(await rig.records('lead')).toMatchObject([
      { name: 'Janek', source: 'Fair' },
    ]);
  });

  test('17: a slow id sweep spares a record created after it began', async () => {
    const rig = await openRig(open);
    const listing = stall(rig.crm, 'listIds', { after: true, entity: 'lead' });
    const poll = rig.poll('ids');
    await listing.reached;
    await rig.send(creating('lead', { name: 'Ola' }));
    listing.open();
    await poll;

    expect(names(await rig.records('lead'))).toEqual(['Ola']);
  });

  test('18: a crash between pages misses nothing', async () => {
    const rig = await openRig(open);
    rig.crm.pageSize = 3;
    const all = [...'ABCDEFGH'];
    all.forEach(name => rig.crm.add('lead', aLead({ name })));
    let pages = 0;
    rig.crm.mishaps.always = (perform, { entity }) => {
      // The third page is asked for when the first is stored and the second is not.
      if (entity === 'lead' && ++pages === 3) {
        rig.restartServer();
      }
      return perform();
    };
    await rig.poll();
    expect(await rig.records('lead')).toHaveLength(3);

    await rig.poll();
    expect(names(await rig.records('lead'))).toEqual(all);
  });

  test('18: the hourly comparison finds a change that committed behind the cursor', async () => {
    const { rig, crm, crmId } = await openWithLead(open);
    await rig.sync.reader.pollIfDue();
    crm.edit(crmId, { name: 'Late' });
    crm.mishaps.always = (perform, { method }) =>
      method === 'listChanges' ? { ...perform(), rows: [] } : perform();
    await rig.poll();
    crm.mishaps.clear();

    rig.school.clock.advance(MINUTE_MS);
    await rig.sync.reader.pollIfDue();
    expect(names(await rig.records('lead'))).toEqual(['Jan']);
    rig.school.clock.advance(HOUR_MS);
    await rig.sync.reader.pollIfDue();
    expect(names(await rig.records('lead'))).toEqual(['Late']);
  });

  test('18: a task listed before its project gets the project next time', async () => {
    const rig = await openRig(open);
    const listing = stall(rig.crm, 'listChanges', { entity: 'task' });
    const poll = rig.poll();
    await listing.reached;
    rig.crm.add('task', {
      projectCrmId: rig.crm.add('project', { name: 'P', status: 'active' }),
      ...{ assigneeEmail: null, title: 'T', dueOn: null, status: 'todo' },
    });
    listing.open();
    await poll;
    await rig.poll();

    const [project] = await rig.records('project');
    expect(await rig.records('task')).toMatchObject([
      { projectId: project.id },
    ]);
  });

  test('18: a phone that pages while records change misses none', async () => {
    const rig = await openRig(open);
    const phone = await rig.addPhone();
    const crmIds = Array.from({ length: 1500 }, (_, index) =>
      rig.crm.add('lead', aLead({ name: `Lead ${index}` })),
    );
    await rig.poll();
    phone.network = async deliver => {
      const reply = await deliver();
      if (reply.more) {
        rig.crm.edit(crmIds[0], { name: 'Already read' });
        rig.crm.edit(crmIds[1200], { name: 'Not yet read' });
        await rig.poll();
      }
      return reply;
    };
    await phone.sync();
    await phone.restart();

    expect(names(phone.all('lead'))).toEqual(names(rig.crm.all('lead')));
  });

  test.each([-2 * DAY_MS, 2 * DAY_MS])(
    "19: the server's clock jumps by %d ms, and a phone's is years out",
    async jump => {
      const { rig, crm, phone, id, crmId, inCrm } = await openWithLead(open);
      await rig.sync.reader.pollIfDue();
      const late = await rig.addPhone();
      phone.now = '2001-01-01T00:00:00.000Z';
      late.now = '2099-01-01T00:00:00.000Z';
      await phone.edit('lead', id, { name: 'First' });
      await late.edit('lead', id, { name: 'Second' });
      crm.mishaps.once(['update'], down);
      await phone.sync();

      await rig.wait(jump);
      await late.sync();
      expect(inCrm().name).toBe('First');
      expect(late.app.notices).toHaveLength(1);

      crm.edit(crmId, { source: 'Fair' });
      await rig.sync.reader.pollIfDue();
      await phone.sync();
      expect(phone.record('lead', id).source).toBe('Fair');
    },
  );

  test("19: dates hold over daylight saving, and overdue follows the school's midnight", async () => {
    const rig = await openRig(open, { now: '2030-10-27T22:59:00Z' });
    const dueOn = '2030-10-27';
    const clientCrmId = rig.crm.add('client', { name: 'Club', contact: '' });
    rig.crm.add('invoice', {
      ...{ clientCrmId, number: 'INV/1', dueOn, status: 'issued' },
      ...{ amountMinor: 123_456, currency: 'PLN' },
    });
    const assigneeId = rig.school.staff.id;
    await rig.send(creating('task', { title: 'Clocks', assigneeId, dueOn }));
    await rig.poll('everything');

    const [client] = await rig.records('client');
    expect(await rig.records('task')).toMatchObject([{ dueOn, assigneeId }]);
    expect(await rig.records('invoice')).toMatchObject([
      { clientId: client.id, amount: 1234.56, dueOn, status: 'issued' },
    ]);
    rig.school.clock.advance(MINUTE_MS);
    expect(await rig.records('invoice')).toMatchObject([{ status: 'overdue' }]);
  });

  test('a quiet poll makes the same calls at any size', async () => {
    const rig = await openRig(open);
    const counts = [];
    for (const added of [1, 2500]) {
      Array.from({ length: added }, () => rig.crm.add('lead', aLead()));
      await rig.poll();
      let calls = 0;
      rig.crm.mishaps.always = perform => {
        calls += 1;
        return perform();
      };
      await rig.poll();
      counts.push(calls);
    }
    expect(counts).toEqual([7, 7]);
  });
});
