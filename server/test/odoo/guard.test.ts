import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import type { CrmConnector } from '../../src/features/crm/connector';
import { MAPPINGS } from '../../src/features/crm/odoo/mappings';
import { aLead } from '../crm/rig';
import { aTask, connect, created } from './support/connect';
import { desk, odoo, ODOO_URL, setGuard, unique } from './support/desk';
import { startProxy, UPDATE, type OdooProxy } from './support/proxy';
import { beginSlowEdit } from './support/slowEdit';

describe.skipIf(!ODOO_URL)('the write guard', () => {
  let proxy: OdooProxy;
  let crm: CrmConnector;
  let races: Record<string, any[]>;

  beforeAll(async () => {
    proxy = await startProxy();
    const [ours, theirs] = [
      await desk.addUser('Ada'),
      await desk.addUser('Ben'),
    ];
    const add = (model: string, name = unique('Theirs')) =>
      desk.add(model, { name });
    const [ourProject, theirProject] = [
      await add('project.project'),
      await add('project.project'),
    ];
    const source = unique('Radio');
    const client = { name: 'Anna', contact: '' };
    const request = {
      aircraftRegistration: null,
      title: 'Tyre',
      status: 'open',
    };
    const project = { name: 'Hangar', status: 'planned' };
    // The record, our change, their columns, and how we read those.
    // prettier-ignore
    races = {
      "a client's contact": ['client', client, { contact: 'a@example.test' }, { phone: '112' }, '112'],
      "a lead's name": ['lead', aLead(), { name: 'Ours' }, { name: 'Theirs' }, 'Theirs'],
      "a lead's stage": ['lead', aLead(), { status: 'won' }, { stage_id: 2 }, 'contacted'],
      "a lead's source": ['lead', aLead(), { source: 'Flyer' }, { source_id: await add('utm.source', source) }, source],
      "a request's aircraft": ['serviceRequest', request, { aircraftRegistration: 'SP-AAA' }, { equipment_id: await add('maintenance.equipment', 'SP-ZZZ') }, 'SP-ZZZ'],
      "a project's status": ['project', project, { status: 'active' }, { last_update_status: 'done' }, 'done'],
      "a task's project": ['task', aTask(), { projectCrmId: `${ourProject}` }, { project_id: theirProject }, `${theirProject}`],
      "a task's date": ['task', aTask(), { dueOn: '2031-05-01' }, { date_deadline: '2031-06-02 09:00:00' }, '2031-06-02'],
      "a task's assignee": ['task', aTask(), { assigneeEmail: ours.email }, { user_ids: [theirs.id] }, theirs.email],
    };
  });
  afterAll(() => proxy.close());
  beforeEach(async () => {
    await setGuard(true);
    proxy.heal();
    crm = connect({ url: proxy.url });
  });

  it.each([
    "a client's contact",
    "a lead's name",
    "a lead's stage",
    "a lead's source",
    "a request's aircraft",
    "a project's status",
    "a task's project",
    "a task's date",
    "a task's assignee",
  ])(
    'keeps an edit to %s that commits between its read and its write',
    async name => {
      const [entity, values, changes, columns, theirs] = races[name]!;
      const field = Object.keys(changes)[0]!;
      const crmId = await created(crm, entity, values);
      const edit = await beginSlowEdit(
        MAPPINGS[entity as 'lead'].model,
        crmId,
        columns,
      );
      const result = await crm.update(
        entity,
        crmId,
        { [field]: values[field] },
        changes,
      );
      await edit.commit();
      expect(result).toEqual({
        crmId,
        values: { ...values, [field]: theirs },
        written: false,
      });
    },
  );

  it('is what keeps it: without the guard, that edit is overwritten', async () => {
    await setGuard(false);
    const crmId = await created(crm, 'lead', aLead());
    const edit = await beginSlowEdit('crm.lead', crmId, { name: 'Theirs' });
    await crm.update('lead', crmId, { name: 'Jan' }, { name: 'Ours' });
    await edit.commit();
    expect(await desk.read('crm.lead', crmId, 'name')).toMatchObject({
      name: 'Ours',
    });
  });

  it('lets our write through beside an edit to another field', async () => {
    const crmId = await created(crm, 'lead', aLead());
    proxy.next(UPDATE, () => desk.edit('crm.lead', crmId, { phone: '112' }));
    expect(
      await crm.update('lead', crmId, { name: 'Jan' }, { name: 'Ours' }),
    ).toEqual({
      crmId,
      values: aLead({ name: 'Ours', contact: '112' }),
      written: true,
    });
  });

  it('makes an update of a record that we have seen one call, dates included', async () => {
    const values = aTask({ dueOn: '2031-05-01' });
    const crmId = await created(crm, 'task', values);
    proxy.calls.length = 0;
    await crm.update(
      'task',
      crmId,
      { dueOn: values.dueOn },
      { dueOn: '2031-05-02' },
    );
    expect(proxy.calls).toEqual(['ir.actions.server/run']);
  });

  it('gives up for now on a record that never holds still', async () => {
    const crmId = await created(crm, 'lead', aLead());
    proxy.always(UPDATE, () =>
      desk.edit('crm.lead', crmId, { phone: unique('+48') }),
    );
    await expect(
      crm.update('lead', crmId, { name: 'Jan' }, { name: 'Ours' }),
    ).rejects.toMatchObject({ code: 'unavailable' });
  });

  it('is noticed when it is removed and when it returns', async () => {
    const crmId = await created(crm, 'lead', aLead());
    const rename = () =>
      crm.update('lead', crmId, { name: 'Jan' }, { name: 'Ours' });
    await setGuard(false);
    await expect(rename()).rejects.toMatchObject({ code: 'unavailable' });
    expect(await rename()).toMatchObject({ written: true });
    expect((await crm.identify()).guarded).toBe(false);
    await setGuard(true);
    expect((await crm.identify()).guarded).toBe(true);
  });

  it("shows in none of Odoo's menus", async () => {
    const { views } = await odoo('res.users/get_views', {
      views: [
        [false, 'list'],
        [false, 'form'],
      ],
      options: { toolbar: true },
    });
    const menus = JSON.stringify([views.list.toolbar, views.form.toolbar]);
    expect(menus).toContain('Change Password');
    expect(menus).not.toContain('Flight school');
  });

  it('gives its caller no more rights than they have', async () => {
    const crmId = await created(crm, 'lead', aLead());
    const [guard] = await desk.find('ir.actions.server', [
      ['name', '=', 'Flight school guard: crm.lead'],
    ]);
    const key = await desk.issueKey((await desk.addUser('No sales rights')).id);
    const order = {
      keys: [],
      id: Number(crmId),
      seen: { id: Number(crmId) },
      specification: {},
      columns: { name: 'Mine' },
    };
    await expect(
      odoo(
        'ir.actions.server/run',
        { ids: [guard.id], context: { flight_school_orders: [order] } },
        key,
      ),
    ).rejects.toThrow(/not allowed/);
  });
});
