import { expect, test } from 'vitest';
import { CrmRefusal } from '../../src/features/crm/connector';
import { LEASE_MS } from '../../src/features/crm/outbox/claim';
import { onBothEngines } from '../support/engines';
import { noConnection } from './phone';
import {
  creating,
  down,
  gate,
  loseReply,
  openRig,
  openWithLead,
  stall,
  updating,
} from './rig';

onBothEngines('lost replies and crashes', open => {
  test('1: our reply is lost and retry is tapped twice', async () => {
    const { crm, phone, id, crmId, writes, inCrm } = await openWithLead(open);
    await phone.edit('lead', id, { name: 'Janek' });
    phone.network = deliver => deliver().then(noConnection);
    await phone.sync();
    expect(phone.app.link).toBe('offline');
    expect(phone.record('lead', id).syncState).toBe('pending');

    // With the base back in place, only the stored outcome prevents a second write.
    crm.edit(crmId, { name: 'Jan' });
    phone.network = async deliver =>
      (await Promise.all([deliver(), deliver()]))[0];
    await Promise.all([phone.sync(), phone.sync()]);

    expect(writes).toEqual([{ name: 'Janek' }]);
    expect(inCrm().name).toBe('Jan');
    expect(phone.app).toMatchObject({ unsent: [], notices: [] });
  });

  test('2: the reply to a create is lost', async () => {
    const rig = await openRig(open);
    const phone = await rig.addPhone();
    rig.crm.mishaps.once(['create'], loseReply);
    const id = await phone.app.create('lead', { name: 'Ola' });
    await phone.sync();
    expect(phone.record('lead', id).syncState).toBe('error');

    await rig.wait(2000);
    await phone.sync();

    const [inCrm, ...others] = rig.crm.all('lead');
    expect(others).toEqual([]);
    expect(phone.all('lead')).toMatchObject([
      { id, crmId: inCrm.crmId, syncState: 'synced' },
    ]);
    expect(phone.app.unsent).toEqual([]);
  });

  test('3: a retry starts while the timed-out create still runs', async () => {
    const rig = await openRig(open);
    let finishFirst;
    rig.crm.mishaps.once(['create'], perform => {
      finishFirst = perform;
      down();
    });
    const edit = creating('client', { name: 'Ola' });
    expect(await rig.send(edit)).toMatchObject([{ status: 'error' }]);
    expect(await rig.send(edit)).toMatchObject([{ status: 'synced' }]);

    finishFirst();
    await rig.poll('everything');

    expect(rig.crm.all('client')).toHaveLength(1);
    expect(await rig.records('client')).toMatchObject([{ id: edit.recordId }]);
  });

  test('4: the record is edited in the CRM before our retry', async () => {
    const rig = await openRig(open);
    rig.crm.mishaps.once(['create'], loseReply);
    const edit = creating('lead', { name: 'Ola' });
    await rig.send(edit);
    rig.crm.edit(rig.crm.all('lead')[0].crmId, { name: 'Aleksandra' });

    expect(await rig.send(edit)).toMatchObject([
      { status: 'synced', record: { name: 'Aleksandra' } },
    ]);
    expect(rig.crm.all('lead')).toMatchObject([{ name: 'Aleksandra' }]);
  });

  test('4: an edit queued behind that create does not undo theirs', async () => {
    const rig = await openRig(open);
    rig.crm.mishaps.once(['create'], loseReply);
    const edit = creating('lead', { name: 'Ola' });
    await rig.send(edit);
    rig.crm.edit(rig.crm.all('lead')[0].crmId, { name: 'Aleksandra' });

    const next = updating(
      'lead',
      edit.recordId,
      { name: 'Ola' },
      { name: 'O' },
    );
    expect(await rig.send(next)).toMatchObject([{ status: 'conflict' }]);
    expect(rig.crm.all('lead')).toMatchObject([{ name: 'Aleksandra' }]);
  });

  test.each([true, false])(
    '5: the reply to an update is lost (receipts: %s)',
    async keepsReceipts => {
      const { crm, phone, id, writes } = await openWithLead(open);
      crm.keepsReceipts = keepsReceipts;
      crm.mishaps.once(['update'], loseReply);
      await phone.edit('lead', id, { status: 'contacted' });
      await phone.sync();
      await phone.app.retry(id);
      await phone.sync();

      expect(writes).toHaveLength(1);
      expect(phone.app.notices).toEqual([]);
      expect(phone.record('lead', id)).toMatchObject({
        status: 'contacted',
        syncState: 'synced',
      });
    },
  );

  test.each(['Jan', 'Johann'])(
    '5: the CRM changes that update to %s before our retry',
    async name => {
      const { rig, crm, phone, id, crmId, writes } = await openWithLead(open);
      crm.mishaps.once(['update'], loseReply);
      await phone.edit('lead', id, { name: 'Janek' });
      await phone.sync();
      crm.edit(crmId, { name });
      await rig.wait(2000);
      await phone.sync();

      expect(writes).toHaveLength(1);
      expect(phone.record('lead', id)).toMatchObject({
        name,
        syncState: 'synced',
      });
      expect(phone.app.notices).toEqual([]);
    },
  );

  test('5: an update that timed out arrives after its retry and our next edit', async () => {
    const { rig, crm, id, inCrm } = await openWithLead(open);
    let finishFirst;
    crm.mishaps.once(['update'], perform => {
      finishFirst = perform;
      down();
    });
    const edit = updating('lead', id, { status: 'new' }, { status: 'won' });
    await rig.send(edit);
    await rig.send(edit, updating('lead', id, edit.changes, edit.base));

    finishFirst();
    expect(inCrm().status).toBe('new');
  });

  test('5: a correction does not overwrite the undoing of the update that it corrects', async () => {
    const { rig, crm, id, crmId, inCrm } = await openWithLead(open);
    crm.mishaps.once(['update'], loseReply);
    crm.mishaps.once(['update'], () => {
      throw new CrmRefusal('forbidden', 'No rights');
    });
    const edit = updating('lead', id, { name: 'Jan' }, { name: 'Janek' });
    await rig.send(edit);
    await rig.send(edit);
    crm.edit(crmId, { name: 'Jan' });

    const next = updating('lead', id, edit.changes, { name: 'Jaś' });
    expect(await rig.send(next)).toMatchObject([{ status: 'conflict' }]);
    expect(inCrm().name).toBe('Jan');
  });

  test('6: the server dies between the CRM write and its own commit', async () => {
    const { rig, crm, phone, id, writes } = await openWithLead(open, {
      waitMs: 0,
    });
    const calls = ['create', 'update'].map(method =>
      stall(crm, method, { after: true }),
    );
    await phone.edit('lead', id, { name: 'Janek' });
    await phone.app.create('lead', { name: 'Ola' });
    await phone.sync();
    await Promise.all(calls.map(call => call.reached));

    rig.restartServer();
    await rig.wait(LEASE_MS - 1);
    expect((await rig.status()).waiting).toBe(2);
    await rig.wait(1);
    await phone.sync();

    expect(writes).toHaveLength(2);
    expect(crm.all('lead')).toMatchObject([{ name: 'Janek' }, { name: 'Ola' }]);
    expect(phone.app).toMatchObject({ unsent: [], notices: [] });
  });

  test('6: a slow call keeps its lease for as long as its worker lives', async () => {
    const { rig, crm, id } = await openWithLead(open, { waitMs: 0 });
    const call = stall(crm, 'update');
    await rig.send(updating('lead', id, { name: 'Jan' }, { name: 'Janek' }));
    await call.reached;
    rig.school.clock.advance(LEASE_MS - 1);
    await rig.sync.worker.tick();

    rig.restartServer();
    await rig.wait(LEASE_MS - 1);
    expect(crm.all('lead')).toMatchObject([{ name: 'Jan' }]);
  });

  test('7: the app is killed at each write of saving and sending', async () => {
    const { rig, crm, phone, writes } = await openWithLead(open);
    const saved = [];
    for (let allowed = 0, survived = false; !survived; allowed += 1) {
      const name = `Lead ${allowed}`;
      phone.writesLeft = allowed;
      await phone.app.create('lead', { name }).then(
        () => saved.push(name),
        () => {},
      );
      await phone.sync();
      survived = !phone.isDead;

      await phone.restart();
      const shown = phone.all('lead').filter(lead => lead.name === name);
      expect(shown).toHaveLength(Number(saved.includes(name)));
      await phone.sync();
    }

    expect(saved.length).toBeGreaterThan(3);
    expect(writes.map(({ name }) => name)).toEqual(saved);
    expect(phone.all('lead')).toEqual(await rig.records('lead'));
    expect(phone.all('lead')).toHaveLength(crm.all('lead').length);
  });

  test('7: the app is killed while its request is under way', async () => {
    const { phone, id, writes } = await openWithLead(open);
    await phone.edit('lead', id, { name: 'Janek' });
    const reply = gate();
    phone.network = deliver => deliver().then(reply.pass);
    phone.sync();
    await reply.reached;

    phone.network = null;
    await phone.restart();
    expect(phone.record('lead', id)).toMatchObject({
      name: 'Janek',
      syncState: 'pending',
    });
    await phone.sync();
    expect(phone.record('lead', id).syncState).toBe('synced');
    expect(writes).toHaveLength(1);
  });
});
