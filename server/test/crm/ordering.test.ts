import { expect, test } from 'vitest';
import { CrmRefusal } from '../../src/features/crm/connector';
import { onBothEngines } from '../support/engines';
import {
  down,
  gate,
  loseReply,
  openRig,
  openWithLead,
  stall,
  updating,
} from './rig';

onBothEngines('order and conflicts', open => {
  test('8: an edit to a record whose create is pending', async () => {
    const rig = await openRig(open, { waitMs: 0 });
    const phone = await rig.addPhone();
    const call = stall(rig.crm, 'create');
    const id = await phone.app.create('lead', { name: 'Ola' });
    await phone.sync();
    await call.reached;
    await phone.edit('lead', id, { name: 'Ola Lis' });
    await phone.edit('lead', id, { name: 'Aleksandra Lis', status: 'won' });
    await phone.sync();

    call.open();
    await rig.wait();
    await phone.sync();

    const newest = { name: 'Aleksandra Lis', status: 'won' };
    expect(rig.crm.all('lead')).toMatchObject([newest]);
    expect(phone.all('lead')).toMatchObject([
      { ...newest, syncState: 'synced' },
    ]);
  });

  async function planProject(rig) {
    const phone = await rig.addPhone();
    const assigneeId = phone.person.id;
    const projectId = await phone.app.create('project', { name: 'Open day' });
    const task = { title: 'Flyers', projectId, assigneeId };
    const taskId = await phone.app.create('task', task);
    await phone.app.create('task', { title: 'Fuel card', assigneeId });
    return { phone, projectId, taskId };
  }

  test('9: a task waits for its pending project while others go on', async () => {
    const rig = await openRig(open, { waitMs: 0 });
    const call = stall(rig.crm, 'create', { entity: 'project' });
    const { phone, taskId } = await planProject(rig);
    await phone.sync();
    await expect
      .poll(() => rig.crm.all('task'), { timeout: 30_000 })
      .toHaveLength(1);
    expect(phone.record('task', taskId).syncState).toBe('pending');

    call.open();
    await rig.wait();

    expect(rig.crm.all('task')).toMatchObject([
      { title: 'Fuel card', projectCrmId: null },
      { title: 'Flyers', projectCrmId: rig.crm.all('project')[0].crmId },
    ]);
  });

  async function failProject() {
    const rig = await openRig(open);
    rig.crm.mishaps.always = (perform, { method, entity }) => {
      if (method === 'create' && entity === 'project') {
        throw new CrmRefusal('rejected', 'Projects need a budget');
      }
      return perform();
    };
    const plan = await planProject(rig);
    await plan.phone.sync();
    rig.crm.mishaps.clear();
    return { rig, ...plan };
  }

  test("9: a task shows its project's failure, and follows once that is mended", async () => {
    const { rig, phone, projectId, taskId } = await failProject();
    expect(phone.app.unsent[1]).toMatchObject({
      recordId: taskId,
      failure: {
        code: 'parent_failed',
        message: expect.stringContaining('Projects need a budget'),
      },
    });
    expect(rig.crm.all('task')).toMatchObject([{ title: 'Fuel card' }]);

    await phone.app.retry(projectId);
    await phone.sync();
    await rig.wait();
    await phone.sync();

    expect(phone.app.unsent).toEqual([]);
    expect(rig.crm.all('task')).toHaveLength(2);
  });

  test('9: a task whose project is discarded can be moved out of it', async () => {
    const { rig, phone, projectId, taskId } = await failProject();
    await phone.app.discard(projectId);
    await phone.sync();
    await phone.edit('task', taskId, { projectId: null });
    await phone.sync();

    expect(phone.app.unsent).toEqual([]);
    expect(phone.all('project')).toEqual([]);
    expect(rig.crm.all('task')[1]).toMatchObject({
      title: 'Flyers',
      projectCrmId: null,
    });
  });

  test('10: a second edit while the first is in flight', async () => {
    const { phone, id, inCrm } = await openWithLead(open);
    await phone.edit('lead', id, { name: 'First' });
    const reply = gate();
    phone.network = deliver => deliver().finally(reply.pass);
    const syncing = phone.sync();
    await reply.reached;
    await phone.edit('lead', id, { name: 'Second' });
    reply.open();
    await syncing;

    expect(inCrm().name).toBe('First');
    expect(phone.record('lead', id)).toMatchObject({
      name: 'Second',
      syncState: 'pending',
    });
    await phone.sync();
    expect(inCrm().name).toBe('Second');
    expect(phone.app).toMatchObject({ unsent: [], notices: [] });
  });

  test('11: two staff change the same field', async () => {
    const { rig, phone, id, inCrm } = await openWithLead(open);
    const second = await rig.addPhone();
    await phone.edit('lead', id, { status: 'won' });
    await second.edit('lead', id, { status: 'lost', source: 'Fair' });
    await phone.sync();
    await second.sync();
    await second.restart();

    expect(inCrm()).toMatchObject({ status: 'won', source: '' });
    expect(second.record('lead', id)).toEqual(phone.record('lead', id));
    expect(second.app.notices).toMatchObject([
      {
        title: 'Jan',
        mine: { status: 'lost', source: 'Fair' },
        theirs: { status: 'won', source: '' },
      },
    ]);

    await second.app.applyMineAgain(second.app.notices[0]);
    await second.sync();
    expect(inCrm()).toMatchObject({ status: 'lost', source: 'Fair' });
    expect(second.app.notices).toEqual([]);
  });

  test('11: a form left open does not overwrite what arrived meanwhile', async () => {
    const { rig, crm, phone, id, crmId, inCrm } = await openWithLead(open);
    const seen = phone.record('lead', id);
    crm.edit(crmId, { name: 'Theirs', source: 'Fair' });
    await rig.poll();
    await phone.sync();

    await phone.app.update('lead', seen, { name: 'Mine', source: '' });
    await phone.sync();
    expect(inCrm()).toMatchObject({ name: 'Theirs', source: 'Fair' });
    expect(phone.app.notices[0].mine).toEqual({ name: 'Mine' });
  });

  test.each([
    ['out of its project', true],
    ['into a project', false],
  ])(
    '11: a task that we move %s has gone to one that we have yet to read',
    async (_title, startsInProject) => {
      const rig = await openRig(open);
      const { crm } = rig;
      const addProject = name => crm.add('project', { name, status: 'active' });
      const known = addProject('Known');
      const crmId = crm.add('task', {
        ...{ assigneeEmail: null, title: 'T', dueOn: null, status: 'todo' },
        projectCrmId: startsInProject ? known : null,
      });
      await rig.poll();
      const phone = await rig.addPhone();
      const [project] = phone.all('project');
      const projectCrmId = addProject('Unread');
      crm.edit(crmId, { projectCrmId });
      await phone.edit('task', phone.all('task')[0].id, {
        projectId: startsInProject ? null : project.id,
      });
      await phone.sync();
      await rig.poll();
      await phone.sync();

      expect(crm.all('task')).toMatchObject([{ projectCrmId }]);
      const unread = phone.all('project').find(({ id }) => id !== project.id);
      expect(phone.app.notices).toMatchObject([
        { theirs: { projectId: unread.id } },
      ]);
    },
  );

  test('12: two people change different fields', async () => {
    const { crm, phone, id, crmId, writes } = await openWithLead(open);
    crm.edit(crmId, { contact: 'jan@mail.example', status: 'contacted' });
    await phone.edit('lead', id, { name: 'Janek', status: 'contacted' });
    await phone.sync();

    expect(writes).toEqual([{ name: 'Janek' }]);
    expect(phone.record('lead', id)).toMatchObject({
      name: 'Janek',
      contact: 'jan@mail.example',
      status: 'contacted',
      syncState: 'synced',
    });
  });

  test('13: a CRM edit lands between our read and our write', async () => {
    const { crm, phone, id, crmId, inCrm } = await openWithLead(open);
    crm.edit(crmId, { status: 'won' });
    crm.mishaps.once(['update'], perform => {
      const read = perform();
      crm.edit(crmId, { name: 'Theirs' });
      return read;
    });
    await phone.edit('lead', id, { name: 'Mine', status: 'won' });
    await phone.sync();

    expect(inCrm().name).toBe('Theirs');
    expect(phone.app.notices).toMatchObject([{ theirs: { name: 'Theirs' } }]);
  });

  test('14: a conflict with more edits queued behind it', async () => {
    const { crm, phone, id, crmId, inCrm } = await openWithLead(open);
    crm.edit(crmId, { name: 'Theirs' });
    await phone.edit('lead', id, { name: 'Mine', source: 'Fair' });
    await phone.edit('lead', id, { name: 'Mine again' });
    await phone.edit('lead', id, { source: 'Air fair' });
    await phone.edit('lead', id, { status: 'won' });
    await phone.sync();

    expect(inCrm()).toMatchObject({
      name: 'Theirs',
      source: '',
      status: 'won',
    });
    expect(phone.app.notices).toMatchObject([
      { mine: { name: 'Mine again', source: 'Air fair' } },
    ]);
    await phone.app.dismiss(phone.app.notices[0]);
    await phone.restart();
    expect(phone.app).toMatchObject({ unsent: [], notices: [] });
  });

  const tidy = (text, field) =>
    field === 'contact'
      ? `+48 ${text.replace(/\D/g, '').slice(-9)}`
      : text.replace(/<\/?b>/g, '');

  test('16: the CRM cleans what we write', async () => {
    const { crm, phone, id, inCrm } = await openWithLead(open);
    crm.clean = tidy;
    await phone.edit('lead', id, { name: '<b>Jan</b>ek', contact: '600-100' });
    await phone.edit('lead', id, { name: 'Jaś', contact: '600 100 200' });
    await phone.sync();
    expect(phone.record('lead', id).contact).toBe('+48 600100200');

    await phone.edit('lead', id, { contact: '600100201' });
    await phone.sync();
    expect(inCrm()).toMatchObject({ name: 'Jaś', contact: '+48 600100201' });
    expect(phone.app.notices).toEqual([]);
  });

  test.each([true, false])(
    '16: a reformatted number is ours even when the reply was lost (receipts: %s)',
    async keepsReceipts => {
      const { rig, crm, id } = await openWithLead(open);
      crm.keepsReceipts = keepsReceipts;
      crm.clean = tidy;
      crm.mishaps.once(['update'], loseReply);
      const contact = '600-100-200';
      const edit = updating('lead', id, { contact: '' }, { contact });
      await rig.send(edit);
      const next = updating('lead', id, { contact }, { contact: '600100201' });

      expect(await rig.send(edit, next)).toMatchObject([
        { status: 'synced' },
        { status: 'synced', record: { contact: '+48 600100201' } },
      ]);
    },
  );

  test("a colleague's edit queues behind one that met a fault", async () => {
    const { rig, crm, phone, id, writes } = await openWithLead(open);
    crm.mishaps.once(['update'], down);
    await phone.edit('lead', id, { name: 'First' });
    await phone.sync();
    const second = await rig.addPhone();
    await second.edit('lead', id, { name: 'Second' });
    await second.sync();
    await phone.sync();

    expect(writes).toEqual([{ name: 'First' }, { name: 'Second' }]);
    expect(phone.app).toMatchObject({ unsent: [], notices: [] });
  });
});
