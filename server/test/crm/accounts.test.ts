import { Readable } from 'node:stream';
import { DAY_MS } from '@flight-school/domain/time';
import { expect, test } from 'vitest';
import { restartFeed } from '../../src/features/crm/state';
import { onBothEngines } from '../support/engines';
import { noConnection } from './phone';
import { aLead, gate, openWithLead } from './rig';

const everythingOn = phone => [...phone.disk.values()].join();

onBothEngines('accounts and absences', open => {
  test('24: the queue waits for its owner through an expired sign-in and another user', async () => {
    const { rig, phone, id, writes } = await openWithLead(open);
    const owner = phone.person;
    await phone.edit('lead', id, { name: 'Janek' });
    await owner.ok.post('/auth/sign-out');
    await phone.sync();
    expect(phone.app.link).toBe('signed_out');

    await phone.app.forgetRecords(owner.id);
    await phone.signIn(rig.school.staff);
    await phone.sync();
    expect(phone.app.unsent).toEqual([]);
    expect(phone.record('lead', id).name).toBe('Jan');
    expect(writes).toEqual([]);

    await phone.signIn(await rig.school.person(owner.email));
    await phone.sync();
    expect(writes).toEqual([{ name: 'Janek' }]);
  });

  test('24: a sync in progress stops when another user signs in', async () => {
    const { rig, crm, phone } = await openWithLead(open);
    const owner = phone.person;
    for (let count = 0; count < 30; count += 1) {
      await phone.app.create('client', { name: `Client ${count}` });
    }
    const reply = gate();
    phone.network = deliver => deliver().finally(reply.pass);
    const syncing = phone.sync();
    await reply.reached;
    await phone.signIn(rig.school.staff);
    reply.open();
    await syncing;

    expect(phone.all('client')).toEqual([]);
    expect(crm.all('client')).toHaveLength(25);
    await phone.signIn(owner);
    await phone.sync();
    expect(crm.all('client')).toHaveLength(30);
  });

  test('24: losing the role clears the records, and keeps only own edits', async () => {
    const { rig, crm, phone, id, inCrm } = await openWithLead(open);
    const setRole = role =>
      rig.school.staff.ok.patch(`/staff/users/${phone.person.id}`, { role });
    crm.add('client', { name: 'Confidential', contact: '' });
    await rig.poll();
    await phone.sync();
    await phone.edit('lead', id, { status: 'won' });
    expect(everythingOn(phone)).toContain('Confidential');

    await setRole('pilot');
    phone.person = await rig.school.person(phone.person.email);
    await phone.sync();
    expect(phone.app.link).toBe('forbidden');
    expect([...phone.all('client'), ...phone.all('lead')]).toEqual([]);
    expect(everythingOn(phone)).not.toContain('Confidential');

    await setRole('staff');
    phone.person = await rig.school.person(phone.person.email);
    await phone.sync();
    expect(inCrm().status).toBe('won');
    expect(phone.all('client')).toHaveLength(1);
  });

  test('24: a comparison is refused if the sign-in ends while its request arrives', async () => {
    const { rig, crm, phone } = await openWithLead(open);
    crm.add('lead', aLead());
    const arrival = gate();
    async function* slowBody() {
      await arrival.pass();
      yield '{}';
    }
    const reply = phone.person.post(
      '/staff/crm/refresh',
      Readable.from(slowBody()),
      { 'content-type': 'application/json', 'content-length': '2' },
    );
    await arrival.reached;
    await phone.person.ok.post('/auth/sign-out');
    arrival.open();

    expect((await reply).status).toBe(401);
    expect(await rig.records('lead')).toHaveLength(1);
  });

  test('25: a phone returns after weeks, reloads, and keeps its queue', async () => {
    const { rig, crm, phone, id, inCrm } = await openWithLead(open);
    const gone = crm.add('lead', aLead({ name: 'Gone' }));
    await rig.poll();
    await phone.sync();
    await phone.edit('lead', id, { name: 'Janek' });
    phone.network = deliver => deliver().then(noConnection);
    await phone.sync();
    await phone.edit('lead', id, { status: 'won' });

    rig.school.clock.advance(45 * DAY_MS);
    crm.delete(gone);
    crm.add('lead', aLead({ name: 'New' }));
    await rig.poll('everything');
    phone.person = await rig.school.person(phone.person.email);
    const feeds = [];
    phone.network = async (deliver, { url, method }) => {
      const reply = await deliver();
      if (method === 'GET' && url.startsWith('/staff/sync')) {
        feeds.push(reply.reset);
        await phone.edit('lead', id, { source: 'Fair' });
      }
      return reply;
    };
    await phone.restart();
    await phone.sync();

    expect(feeds).toEqual([true]);
    expect(
      phone
        .all('lead')
        .map(({ name }) => name)
        .sort(),
    ).toEqual(['Janek', 'New']);
    expect(inCrm()).toMatchObject({ name: 'Janek', status: 'won' });
    expect(phone.app.unsent).toMatchObject([{ mine: { source: 'Fair' } }]);
    expect(phone.app.notices).toEqual([]);
  });

  test('25: after a restore, a phone drops the records that the server no longer has', async () => {
    const { rig, phone } = await openWithLead(open);
    await rig.school.services.write(async unit => {
      await unit.db.deleteFrom('crmRecords').execute();
      await restartFeed(unit);
    });
    await phone.sync();
    await phone.restart();
    expect(phone.all('lead')).toEqual([]);
  });

  test('a copy that another browser tab emptied is whole again after a reload', async () => {
    const { phone } = await openWithLead(open);
    phone.disk.clear();
    await phone.sync();
    await phone.restart();
    await phone.sync();
    expect(phone.all('lead')).toHaveLength(1);
  });

  test('a damaged copy of the records is loaded afresh', async () => {
    const { phone, id } = await openWithLead(open);
    await phone.edit('lead', id, { name: 'Janek' });
    const shard = [...phone.disk.keys()].find(key => key.includes('/records/'));
    phone.disk.set(shard, '[{"entity');
    await phone.restart();
    await phone.sync();
    expect(phone.all('lead')).toMatchObject([
      { name: 'Janek', syncState: 'synced' },
    ]);
  });
});
