import { expect, test } from 'vitest';
import { CrmRefusal } from '../../src/features/crm/connector';
import { StandInCrm } from '../../src/features/crm/standIn/standInCrm';
import { onBothEngines } from '../support/engines';
import { aLead, creating, down, openRig, openWithLead, updating } from './rig';

onBothEngines('records that vanish', open => {
  test.each([
    ['deleted', 'delete', false],
    ['deleted, and swept first', 'delete', true],
    ['archived', 'archive', false],
    ['archived, and polled first', 'archive', true],
  ])('20: %s, with an edit pending', async (_title, removal, isPolled) => {
    const { rig, crm, phone, id, crmId, writes } = await openWithLead(open);
    await phone.edit('lead', id, { source: 'Fair' });
    await phone.edit('lead', id, { status: 'won' });
    crm[removal](crmId);
    if (isPolled) {
      await rig.poll(removal === 'delete' ? 'ids' : 'changes');
      expect(await rig.records('lead')).toEqual([]);
    }
    await phone.sync();

    expect(phone.all('lead')).toEqual([]);
    const [notice] = phone.app.notices;
    expect(notice).toMatchObject({
      title: 'Jan',
      mine: { source: 'Fair', status: 'won' },
      theirs: null,
    });
    await expect(phone.app.applyMineAgain(notice)).rejects.toThrow('never');
    expect(await rig.send(creating('lead', aLead(), id))).toMatchObject([
      { status: 'conflict', record: null },
    ]);
    await rig.poll('everything');
    await rig.wait();
    expect(writes).toEqual([]);
  });

  test('20: a record brought back in the CRM keeps its id', async () => {
    const { rig, crm, id, crmId } = await openWithLead(open);
    crm.archive(crmId);
    await rig.poll();
    crm.archive(crmId, false);
    await rig.poll();
    expect(await rig.records('lead')).toMatchObject([{ id }]);
  });

  async function openWithLeads() {
    const rig = await openRig(open, { env: { LOG_LEVEL: 'silent' } });
    rig.crm.pageSize = 4;
    const crmIds = [...'ABCDEFGHIJ'].map(name =>
      rig.crm.add('lead', aLead({ name })),
    );
    await rig.poll();
    const { staff } = rig.school;
    const refresh = () => staff.post('/staff/crm/refresh');
    const resolve = choice => staff.post('/staff/crm/resolve-halt', { choice });
    const last = (await rig.records('lead')).at(-1);
    const edit = updating('lead', last.id, { name: 'J' }, { name: 'Joanna' });
    return { rig, crmIds, refresh, resolve, edit };
  }

  test('21: a listing that fails halfway removes nothing', async () => {
    const { rig, crmIds, refresh } = await openWithLeads();
    rig.crm.delete(crmIds[0]);
    let pages = 0;
    rig.crm.mishaps.always = (perform, { method, entity }) =>
      method === 'listIds' && entity === 'lead' && ++pages === 2
        ? down()
        : perform();

    expect((await refresh()).body.code).toBe('crm_unavailable');
    expect(await rig.records('lead')).toHaveLength(10);
    expect((await refresh()).status).toBe(200);
    expect(await rig.records('lead')).toHaveLength(9);
  });

  test('21: an entity that may not be read keeps its records, and the others sync', async () => {
    const { rig, refresh } = await openWithLeads();
    rig.crm.add('project', { name: 'Open day', status: 'active' });
    rig.crm.mishaps.always = (perform, { entity }) => {
      if (entity === 'lead') {
        throw new CrmRefusal('forbidden', 'No right to read leads');
      }
      return perform();
    };
    await refresh();

    expect(await rig.records('lead')).toHaveLength(10);
    expect(await rig.records('project')).toHaveLength(1);
    expect((await rig.status()).fault.code).toBe('forbidden');
  });

  test('21: mass loss halts sync, which resumes when the records are back', async () => {
    const { rig, crmIds, refresh, edit } = await openWithLeads();
    const hidden = crmIds.slice(0, 8);
    hidden.forEach(crmId => rig.crm.archive(crmId));

    expect((await refresh()).body.halt).toEqual({
      reason: 'mass_loss',
      missing: 8,
    });
    expect(await rig.records('lead')).toHaveLength(10);
    expect(await rig.send(edit)).toMatchObject([{ code: 'halted' }]);

    hidden.forEach(crmId => rig.crm.archive(crmId, false));
    await rig.poll();
    await rig.wait();
    expect(await rig.status()).toMatchObject({ halt: null, waiting: 0 });
    expect(rig.crm.all('lead').at(-1).name).toBe('Joanna');
  });

  test.each([
    ['remove', 2],
    ['keep', 10],
  ])('21: after mass loss, staff choose to %s', async (choice, left) => {
    const { rig, crmIds, refresh, resolve } = await openWithLeads();
    expect((await resolve(choice)).status).toBe(409);
    crmIds.slice(0, 8).forEach(crmId => rig.crm.delete(crmId));
    await refresh();

    expect((await resolve(choice)).body.halt).toBeNull();
    await rig.wait();
    expect((await refresh()).body.halt).toBeNull();
    expect(await rig.records('lead')).toHaveLength(left);
    expect(rig.crm.all('lead')).toHaveLength(left);
  });

  test.each([
    ['remove', 1, 'conflict'],
    ['keep', 11, 'synced'],
  ])('21: the CRM is replaced, and staff choose to %s', async (...row) => {
    const [choice, left, status] = row;
    const { rig, crmIds, refresh, resolve, edit } = await openWithLeads();
    const other = Object.assign(new StandInCrm(), { installation: 'other' });
    other.add('lead', aLead({ name: 'J' }), { crmId: crmIds[9] });
    rig.restartServer(other);

    expect(await rig.send(edit)).toMatchObject([{ code: 'halted' }]);
    expect((await refresh()).body.halt).toEqual({
      reason: 'replaced',
      missing: 10,
    });
    await resolve(choice);
    await rig.wait();
    await refresh();

    expect(await rig.send(edit)).toMatchObject([{ status }]);
    expect(other.all('lead')[0].name).toBe('J');
    expect(other.all('lead')).toHaveLength(left);
    expect(await rig.records('lead')).toHaveLength(left);
  });

  test("21: edits wait while the CRM's settings are missing", async () => {
    const { rig, edit } = await openWithLeads();
    const { crm } = rig;
    rig.restartServer(null);
    expect(await rig.send(edit)).toMatchObject([{ code: 'halted' }]);
    expect((await rig.status()).halt.reason).toBe('disconnected');

    rig.restartServer(crm);
    await rig.wait(2000);
    expect(crm.all('lead').at(-1).name).toBe('Joanna');
  });

  test('21: a school can give its CRM up and keep the records', async () => {
    const { rig, resolve, edit } = await openWithLeads();
    rig.restartServer(null);
    expect((await resolve('keep')).body).toMatchObject({
      crm: null,
      halt: null,
    });
    expect(await rig.send(edit)).toMatchObject([
      { status: 'synced', record: { name: 'Joanna', crmId: null } },
    ]);
    expect(await rig.records('lead')).toHaveLength(10);
  });
});
