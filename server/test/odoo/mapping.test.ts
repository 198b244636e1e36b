import type { Entity } from '@flight-school/domain/crmRecords';
import { beforeAll, describe, expect, it } from 'vitest';
import { allIds, listAll } from '../crm/contract/listAll';
import { aLead } from '../crm/rig';
import { aTask, connect, created } from './support/connect';
import {
  desk,
  odoo,
  ODOO_API_KEY,
  ODOO_URL,
  setGuard,
  syncUserId,
  unique,
} from './support/desk';

describe.skipIf(!ODOO_URL)("what our fields are in Odoo's", () => {
  const crm = connect();
  const listed = async (entity: Entity, id: number | string, from = crm) =>
    (await listAll(from, entity)).rows.get(`${id}`);

  beforeAll(() => setGuard(true));

  it('stores a contact as an e-mail address and a phone number', async () => {
    const contact = '+48 600 100 200, anna@example.test';
    const id = await created(crm, 'client', { name: 'Anna', contact });
    expect(await desk.read('res.partner', id, 'email', 'phone')).toMatchObject({
      email: 'anna@example.test',
      phone: '+48 600 100 200',
    });
  });

  it('takes neither users, the company nor a billing address for a client', async () => {
    const { cursor } = await listAll(crm, 'client');
    const firm = await desk.add('res.partner', {
      name: 'Firm',
      is_company: true,
    });
    const billing = await desk.add('res.partner', {
      parent_id: firm,
      type: 'invoice',
    });
    const user = await desk.read(
      'res.users',
      (await desk.addUser('Ola')).id,
      'partner_id',
    );
    await desk.edit('res.partner', 1, { phone: unique('+48') });
    const { rows } = await listAll(crm, 'client', cursor);
    const ids = await allIds(crm, 'client');
    for (const id of [billing, user.partner_id[0], 1]) {
      expect(rows.get(`${id}`)?.state).toBe('gone');
      expect(ids).not.toContain(`${id}`);
    }
    const invoice = await desk.issueInvoice(billing, 10, '2031-01-01');
    expect((await listed('invoice', invoice)).values.clientCrmId).toBe(
      `${firm}`,
    );
  });

  it('hides an invoice that is a draft again or cancelled', async () => {
    const id = await desk.issueInvoice(
      await desk.add('res.partner', { name: 'Payer' }),
      10,
      '2031-01-01',
    );
    const { cursor } = await listAll(crm, 'invoice');
    for (const button of ['button_draft', 'button_cancel']) {
      await odoo(`account.move/${button}`, { ids: [id] });
      expect(
        (await listAll(crm, 'invoice', cursor)).rows.get(`${id}`)?.state,
      ).toBe('gone');
      expect(await allIds(crm, 'invoice')).not.toContain(`${id}`);
    }
  });

  it("reads Odoo's own Won and Lost buttons", async () => {
    for (const status of ['won', 'lost']) {
      const id = await desk.add('crm.lead', {
        name: 'Jan',
        type: 'opportunity',
      });
      await odoo(`crm.lead/action_set_${status}`, { ids: [id] });
      expect((await listed('lead', id)).values.status).toBe(status);
    }
  });

  it('creates a source once for many leads, and again if it is deleted', async () => {
    const source = unique('Air show');
    const sources = () => desk.find('utm.source', [['name', 'like', source]]);
    const addLead = () => created(crm, 'lead', aLead({ source }));
    await Promise.all([addLead(), addLead(), addLead()]);
    expect(await sources()).toHaveLength(1);

    await desk.delete('utm.source', (await sources())[0].id);
    await expect(addLead()).rejects.toMatchObject({ code: 'rejected' });
    expect((await listed('lead', await addLead())).values.source).toBe(source);
  });

  it('reads and writes the stages that ODOO_STAGES names', async () => {
    const stage = await desk.add('crm.stage', { name: 'Called', sequence: 50 });
    const custom = connect({ stages: `contacted=${stage},2` });
    const id = await created(custom, 'lead', aLead({ status: 'contacted' }));
    expect((await desk.read('crm.lead', id, 'stage_id')).stage_id[0]).toBe(
      stage,
    );
    expect((await listed('lead', id)).reason).toMatch(/"Called".*ODOO_STAGES/);
    await desk.edit('crm.lead', id, { stage_id: 2 });
    expect((await listed('lead', id, custom)).values.status).toBe('contacted');
  });

  it.each([
    ['contacted=99999', /stage 99999, which Odoo does not have/],
    ['won=3 intro_booked=4', /stage 4 \("Won"\), which Odoo counts as won/],
    ['in_progress=4', /maintenance stage 4 .* counts as done/],
  ])('does not start with ODOO_STAGES %s', async (stages, message) => {
    await expect(connect({ stages }).identify()).rejects.toThrow(message);
    await expect(created(connect({ stages }), 'lead', aLead())).rejects.toThrow(
      message,
    );
  });

  it.each([
    ['Europe/Warsaw', '2031-03-30', '2031-03-30 10:00:00'],
    ['Europe/Warsaw', '2031-10-26', '2031-10-26 11:00:00'],
    ['Pacific/Kiritimati', '2031-01-01', '2030-12-31 22:00:00'],
  ])(
    'stores a due date in %s, %s, as its noon',
    async (zone, dueOn, stored) => {
      const zoned = connect({ timeZone: () => zone });
      const id = await created(zoned, 'task', aTask({ dueOn }));
      expect(
        await desk.read('project.task', id, 'date_deadline'),
      ).toMatchObject({ date_deadline: stored });
      expect((await listed('task', id, zoned)).values.dueOn).toBe(dueOn);
    },
  );

  it('keeps tasks with no project in one that it does not list', async () => {
    const id = await created(crm, 'task', aTask());
    const [project] = (await desk.read('project.task', id, 'project_id'))
      .project_id;
    const restarted = connect();
    expect(
      (await listed('task', id, restarted)).values.projectCrmId,
    ).toBeNull();
    expect(await listed('project', project, restarted)).toBeUndefined();
    expect(await allIds(restarted, 'project')).not.toContain(`${project}`);
  });

  it("uses a project's own stages, and adds none that it does not need", async () => {
    const project = await desk.add('project.project', { name: 'Board' });
    const stages = [];
    for (const [sequence, name] of [
      'Backlog',
      'Work',
      'Review',
      'Shipped',
    ].entries()) {
      const fold = name === 'Shipped';
      stages.push(
        await desk.add('project.task.type', {
          name,
          sequence,
          fold,
          project_ids: [project],
        }),
      );
    }
    for (const [status, stage] of [
      ['todo', 'Backlog'],
      ['doing', 'Work'],
      ['done', 'Shipped'],
    ] as const) {
      const id = await created(
        crm,
        'task',
        aTask({ projectCrmId: `${project}`, status }),
      );
      expect(
        (await desk.read('project.task', id, 'stage_id')).stage_id[1],
      ).toBe(stage);
    }
    const reviewed = await desk.add('project.task', {
      name: 'T',
      project_id: project,
      stage_id: stages[2],
    });
    expect((await listed('task', reviewed)).values.status).toBe('doing');
    expect(
      (await desk.read('project.project', project, 'type_ids')).type_ids,
    ).toEqual(stages);
    await desk.edit('project.task', reviewed, { state: '1_canceled' });
    expect(await allIds(crm, 'task')).not.toContain(`${reviewed}`);
  });

  it('starts several tasks at once on a project with no stages', async () => {
    const projectCrmId = `${await desk.add('project.project', { name: 'Bare' })}`;
    const values = aTask({ projectCrmId });
    const ids = await Promise.all(
      [1, 2, 3].map(() => created(crm, 'task', values)),
    );
    const results = await Promise.all(
      ids.map(id =>
        crm.update('task', id, { status: 'todo' }, { status: 'doing' }),
      ),
    );
    expect(results.map(result => result?.values.status)).toEqual([
      'doing',
      'doing',
      'doing',
    ]);
    expect(
      (await desk.read('project.project', projectCrmId, 'type_ids')).type_ids,
    ).toHaveLength(2);
  });

  it('replaces our assignee, keeps co-assignees and tags, and mails nobody', async () => {
    const [ada, ben, zoe] = [
      await desk.addUser('Ada'),
      await desk.addUser('Ben'),
      await desk.addUser('Zoe'),
    ];
    const id = await created(crm, 'task', aTask({ assigneeEmail: ada.email }));
    const tag = await desk.add('project.tags', { name: unique('Urgent') });
    await desk.edit('project.task', id, {
      user_ids: [[4, ben.id]],
      tag_ids: [tag],
    });
    const result = await crm.update(
      'task',
      id,
      { assigneeEmail: ada.email },
      { assigneeEmail: zoe.email },
    );
    expect(result?.values.assigneeEmail).toBe(zoe.email);
    const stored = await desk.read('project.task', id, 'user_ids', 'tag_ids');
    expect(stored.user_ids).toEqual([ben.id, zoe.id]);
    expect(stored.tag_ids).toContain(tag);
    const ours = [
      ['res_partner_id.email', 'in', [ada.email, zoe.email]],
      ['mail_message_id.model', '=', 'project.task'],
    ];
    expect(await desk.find('mail.notification', ours)).toEqual([]);
  });

  it('matches an assignee whatever the case, or by login where there is no address', async () => {
    const name = unique('Ola').replace(' ', '_');
    await desk.addUser('Ola', { email: `${name}@Example.test` });
    await desk.addUser('Ola', { login: `${name}@Login.test`, email: false });
    for (const domain of ['example.test', 'login.test']) {
      const assigneeEmail = `${name.toLowerCase()}@${domain}`;
      const id = await created(crm, 'task', aTask({ assigneeEmail }));
      expect((await listed('task', id)).values.assigneeEmail).toBe(
        assigneeEmail,
      );
    }
  });

  it("reads and writes translated names in the sync user's language", async () => {
    await desk.script(`env['res.lang']._activate_lang('pl_PL')`);
    const template = await desk.read(
      'res.users',
      await syncUserId(),
      'group_ids',
    );
    const user = await desk.addUser('Polish sync', {
      lang: 'pl_PL',
      group_ids: template.group_ids,
    });
    const polish = connect({ apiKey: await desk.issueKey(user.id) });
    const id = Number(
      await created(polish, 'project', { name: 'Hangar', status: 'planned' }),
    );
    const context = { lang: 'pl_PL' };
    await odoo(
      'project.project/write',
      { ids: [id], vals: { name: 'Wiata' }, context },
      ODOO_API_KEY,
    );
    expect((await listed('project', id, polish)).values.name).toBe('Wiata');
    expect(
      await polish.update(
        'project',
        `${id}`,
        { name: 'Wiata' },
        { name: 'Szopa' },
      ),
    ).toMatchObject({ written: true });
    expect(
      await odoo('project.project/read', {
        ids: [id],
        fields: ['name'],
        context,
      }),
    ).toEqual([{ id, name: 'Szopa' }]);
  });
});
