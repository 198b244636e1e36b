import { expect, test } from 'vitest';
import { CrmRefusal } from '../../src/features/crm/connector';
import { StandInCrm } from '../../src/features/crm/standIn/standInCrm';
import { onBothEngines } from '../support/engines';
import {
  aLead,
  creating,
  down,
  loseReply,
  openRig,
  stall,
  updating,
} from './rig';

onBothEngines('many records that vanish', open => {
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

  /** Five projects made in the app, which the CRM knows by our keys. */
  async function openWithOwnProjects() {
    const rig = await openRig(open);
    const edits = [...'ABCDE'].map(name => creating('project', { name }));
    await rig.send(...edits);
    const resolve = choice =>
      rig.school.staff.post('/staff/crm/resolve-halt', { choice });
    const crmIds = rig.crm.all('project').map(({ crmId }) => crmId);
    return { rig, crmIds, ids: edits.map(({ recordId }) => recordId), resolve };
  }

  test.each(['archive', 'delete'])(
    '21: keep sends records made in the app again after a mass %s',
    async removal => {
      const { rig, crmIds, ids, resolve } = await openWithOwnProjects();
      crmIds.forEach(crmId => rig.crm[removal](crmId));
      await rig.poll('ids');
      rig.crm.mishaps.once(['create'], loseReply);
      await resolve('keep');
      await rig.wait();
      await rig.poll('everything');

      const records = await rig.records('project');
      expect(records.map(({ id }) => id).sort()).toEqual(ids.sort());
      expect(records.filter(({ syncState }) => syncState !== 'synced')).toEqual(
        [],
      );
      expect(rig.crm.all('project')).toHaveLength(5);
    },
  );

  test('21: an edit saved after giving the CRM up survives its return', async () => {
    const { rig, ids, resolve } = await openWithOwnProjects();
    const { crm } = rig;
    rig.restartServer(null);
    await resolve('keep');
    await rig.send(
      updating('project', ids[0], { name: 'A' }, { name: 'Apron' }),
    );
    rig.restartServer(crm);
    await rig.poll();
    await rig.wait();

    expect(await rig.records('project')).toContainEqual(
      expect.objectContaining({ id: ids[0], name: 'Apron' }),
    );
    expect(crm.all('project').map(({ name }) => name)).toContain('Apron');
  });

  async function beginRemoving() {
    const { rig, crmIds, refresh, resolve } = await openWithLeads();
    crmIds.forEach(crmId => rig.crm.delete(crmId));
    await refresh();
    const colleague = await rig.school.addPerson('staff');
    const listing = stall(rig.crm, 'listIds', { entity: 'invoice' });
    const reply = colleague.post('/staff/crm/resolve-halt', {
      choice: 'remove',
    });
    await listing.reached;
    function finish() {
      listing.open();
      return reply;
    }
    return { rig, colleague, resolve, finish };
  }

  test('21: of two decisions at once, the first stands', async () => {
    const { rig, resolve, finish } = await beginRemoving();
    expect((await resolve('keep')).status).toBe(200);
    expect((await finish()).status).toBe(409);
    expect(await rig.records('lead')).toHaveLength(10);
  });

  test('21: a decision counts for nothing if its author is demoted meanwhile', async () => {
    const { rig, colleague, finish } = await beginRemoving();
    await rig.school.staff.ok.patch(`/staff/users/${colleague.id}`, {
      role: 'pilot',
    });
    expect([401, 403]).toContain((await finish()).status);
    expect(await rig.records('lead')).toHaveLength(10);
    expect((await rig.status()).halt.reason).toBe('mass_loss');
  });
});
