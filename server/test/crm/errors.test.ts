import { HOUR_MS } from '@flight-school/domain/time';
import { expect, test } from 'vitest';
import { CrmFault, CrmRefusal } from '../../src/features/crm/connector';
import { onBothEngines } from '../support/engines';
import { noConnection } from './phone';
import {
  aLead,
  creating,
  down,
  gate,
  loseReply,
  openRig,
  openWithLead,
  stall,
  updating,
} from './rig';

function refuseText(crm, refused) {
  crm.clean = text => {
    if (text === refused) {
      throw new CrmRefusal('rejected', `"${text}" is not allowed`);
    }
    return text;
  };
}

onBothEngines('errors', open => {
  test('22: a rejected edit fails alone, waits for a person, and can be retried', async () => {
    const { rig, crm, phone, id, inCrm } = await openWithLead(open);
    refuseText(crm, 'Bad');
    await phone.edit('lead', id, { name: 'Bad' });
    await phone.edit('lead', id, { status: 'won' });
    await phone.app.create('client', { name: 'Good' });
    await phone.sync();

    expect(phone.app.unsent).toMatchObject([
      { mine: { name: 'Bad' }, failure: { message: '"Bad" is not allowed' } },
    ]);
    expect(phone.app.status.failures).toMatchObject([
      { recordId: id, title: 'Jan', authorName: phone.person.name },
    ]);
    refuseText(crm, null);
    await rig.wait(HOUR_MS);
    await phone.sync();
    expect(inCrm()).toMatchObject({ name: 'Jan', status: 'won' });
    expect(crm.all('client')).toHaveLength(1);

    await phone.app.retry(id);
    await phone.sync();
    expect(inCrm().name).toBe('Bad');
    expect(phone.app.unsent).toEqual([]);
  });

  test('22: a rejected update is corrected by editing, and keeps its other fields', async () => {
    const { crm, phone, id, writes } = await openWithLead(open);
    refuseText(crm, 'Bad');
    await phone.edit('lead', id, { name: 'Bad', source: 'Fair' });
    await phone.sync();
    await phone.edit('lead', id, { name: 'Good' });
    await phone.sync();

    expect(writes).toEqual([{ name: 'Good', source: 'Fair' }]);
    expect(phone.app).toMatchObject({ unsent: [], notices: [] });
  });

  test('22: an unmatched assignee is corrected, or discarded', async () => {
    const rig = await openRig(open);
    const phone = await rig.addPhone();
    const { staff } = rig.school;
    rig.crm.userEmails = new Set([staff.email]);
    const mine = title => ({ title, assigneeId: phone.person.id });
    const kept = await phone.app.create('task', mine('Kept'));
    const dropped = await phone.app.create('task', mine('Dropped'));
    await phone.sync();
    expect(phone.app.unsent[0].failure.code).toBe('unknown_assignee');

    await phone.edit('task', kept, { status: 'doing' });
    await phone.edit('task', kept, { assigneeId: staff.id });
    await phone.app.discard(dropped);
    expect(phone.all('task')).toHaveLength(1);
    await phone.sync();

    expect(rig.crm.all('task')).toMatchObject([
      { title: 'Kept', status: 'doing', assigneeEmail: staff.email },
    ]);
    expect(phone.all('task')).toMatchObject([{ syncState: 'synced' }]);
    expect(phone.app.status.failures).toEqual([]);
  });

  test('22: a correction is reported, not dropped, if the first create got through', async () => {
    const rig = await openRig(open);
    const edit = creating('lead', { name: 'Ola' });
    rig.crm.mishaps.once(['create'], loseReply);
    rig.crm.mishaps.once(['create'], () => {
      throw new CrmRefusal('forbidden', 'No rights');
    });
    await rig.send(edit);
    await rig.send(edit);

    const next = updating(
      'lead',
      edit.recordId,
      { name: 'Ola' },
      { name: 'O' },
    );
    expect(await rig.send(next)).toMatchObject([{ status: 'conflict' }]);
  });

  test('22: a task of somebody we do not know can be reassigned', async () => {
    const rig = await openRig(open);
    rig.crm.add('task', {
      ...{ projectCrmId: null, title: 'T', dueOn: null, status: 'todo' },
      assigneeEmail: 'stranger@crm.example',
    });
    await rig.poll();
    const phone = await rig.addPhone();
    const [{ id, assigneeId }] = phone.all('task');
    await phone.edit('task', id, { assigneeId: phone.person.id });
    await phone.sync();

    expect(assigneeId).toBeNull();
    expect(rig.crm.all('task')[0].assigneeEmail).toBe(phone.person.email);
  });

  test('22: a CRM row that we cannot map shows an error alone', async () => {
    const { rig, crm, crmId } = await openWithLead(open);
    crm.garble(crmId, 'Unknown stage');
    crm.garble(crm.add('lead', aLead({ name: 'Unseen' })), 'Unknown stage');
    crm.add('lead', aLead({ name: 'Ola' }));
    await rig.poll('everything');

    expect(await rig.records('lead')).toMatchObject([
      { name: 'Jan', syncState: 'error' },
      { name: 'Ola', syncState: 'synced' },
    ]);
    expect((await rig.status()).unreadable).toHaveLength(2);
    crm.garble(crmId, null);
    await rig.poll();
    expect((await rig.status()).unreadable).toHaveLength(1);
  });

  test("22: an edit that a colleague discards becomes its author's notice", async () => {
    const { rig, crm, phone, id } = await openWithLead(open);
    refuseText(crm, 'Bad');
    await phone.edit('lead', id, { name: 'Bad' });
    await phone.sync();
    const ids = (await rig.status()).failures.map(failure => failure.id);
    await rig.school.staff.ok.post('/staff/sync/discard', { ids });
    await phone.sync();

    expect(phone.app.notices).toMatchObject([{ mine: { name: 'Bad' } }]);
  });

  test.each(['unavailable', 'key_refused'])(
    '23: the CRM is %s; staff are told, and the server retries with backoff',
    async code => {
      const { rig, crm, phone, id, inCrm } = await openWithLead(open);
      let calls = 0;
      crm.mishaps.always = () => {
        calls += 1;
        throw new CrmFault(code, 'No luck');
      };
      await phone.edit('lead', id, { name: 'Janek' });
      await phone.sync();
      await phone.sync();
      expect(phone.app).toMatchObject({
        link: 'ok',
        unsent: [{ failure: { code } }],
        status: { fault: { code }, waiting: 1 },
      });

      const seen = [];
      for (const ms of [1999, 1, 3999, 1]) {
        await rig.wait(ms);
        seen.push(calls);
      }
      expect(seen).toEqual([1, 2, 2, 3]);

      crm.mishaps.clear();
      await rig.poll();
      await rig.wait();
      await phone.sync();
      expect(inCrm().name).toBe('Janek');
      expect(phone.app).toMatchObject({ unsent: [], status: { fault: null } });
    },
  );

  test('23: a slow CRM gets the answer pending', async () => {
    const { rig, crm, id } = await openWithLead(open, { waitMs: 50 });
    const call = stall(crm, 'update');
    const edit = updating('lead', id, { name: 'Jan' }, { name: 'Janek' });
    expect(await rig.send(edit)).toMatchObject([
      { status: 'pending', record: { name: 'Janek', syncState: 'pending' } },
    ]);
    call.open();
    await rig.wait();
    expect(await rig.send(edit)).toMatchObject([{ status: 'synced' }]);
  });

  test('23: a CRM that fails slowly still shows its error on the phone', async () => {
    const { rig, crm, phone, id } = await openWithLead(open, { waitMs: 0 });
    const timeout = gate();
    crm.mishaps.once(['update'], () => timeout.pass().then(down));
    await phone.edit('lead', id, { name: 'Janek' });
    await phone.sync();
    expect(phone.record('lead', id).syncState).toBe('pending');

    timeout.open();
    await rig.wait();
    await phone.sync();
    expect(phone.app.unsent[0].failure.code).toBe('unavailable');
  });

  test("23: discard stops the server's retries, even if made offline", async () => {
    const { rig, crm, phone, id, writes } = await openWithLead(open);
    crm.mishaps.always = down;
    await phone.edit('lead', id, { name: 'Janek' });
    await phone.sync();
    phone.network = noConnection;
    await phone.app.discard(id);
    await phone.sync();
    phone.network = null;
    await phone.restart();
    await phone.sync();

    crm.mishaps.clear();
    await rig.wait(HOUR_MS);
    expect(writes).toEqual([]);
    expect(phone.record('lead', id)).toMatchObject({
      name: 'Jan',
      syncState: 'synced',
    });
  });

  test('23: an edit that arrives after its discard is not sent', async () => {
    const { rig, id, writes } = await openWithLead(open);
    const edit = updating('lead', id, { name: 'Jan' }, { name: 'Janek' });
    await rig.school.staff.ok.post('/staff/sync/discard', { ids: [edit.id] });
    expect(await rig.send(edit)).toMatchObject([{ status: 'conflict' }]);
    expect(writes).toEqual([]);
  });

  test("an adapter's crash is logged and retried, and its text stays out of replies", async () => {
    const rig = await openRig(open);
    const crash = new Error('secret detail');
    rig.crm.mishaps.once(['create'], () => Promise.reject(crash));
    const results = await rig.send(creating('lead', { name: 'Ola' }));
    await rig.wait(2000);

    expect(results).toMatchObject([{ status: 'error', code: 'unavailable' }]);
    expect(JSON.stringify(results)).not.toContain('secret');
    expect(rig.logged).toEqual([crash]);
    expect(rig.crm.all('lead')).toHaveLength(1);
  });
});
