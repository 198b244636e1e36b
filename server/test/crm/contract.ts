// What every CrmConnector must do. The CRM may already hold other records.
import { randomUUID } from 'node:crypto';
import {
  editableEntitySchema,
  leadStatusSchema,
  projectStatusSchema,
  serviceStatusSchema,
  taskStatusSchema,
  type EditableEntity,
  type Entity,
} from '@flight-school/domain/crmRecords';
import { beforeAll, describe, expect, it } from 'vitest';
import type { CrmConnector, ListedRow } from '../../src/features/crm/connector';

export interface ContractFixture {
  /** Give it small pages, so that listings take several. */
  crm: CrmConnector;
  /** Two people who can be given tasks. */
  userEmails: [string, string];
  /** What a person does in the CRM itself, without the connector. */
  person: {
    addClient(name: string): Promise<string>;
    rename(entity: EditableEntity, crmId: string, name: string): unknown;
    archive(entity: EditableEntity, crmId: string): unknown;
    delete(entity: EditableEntity, crmId: string): unknown;
    /** Gives a lead a status that we have no word for. */
    garbleLead(crmId: string): unknown;
    /** For 1999.90 US dollars. */
    issueInvoice(clientCrmId: string, dueOn: string): Promise<string>;
    payInvoice(crmId: string): unknown;
  };
}

export const AWKWARD_TEXT = `Zażółć "gęślą" 'jaźń' <b>&amp;</b> 🛩️ 100% \\n {{x}}, =1+1`;

const STATUSES = {
  lead: leadStatusSchema.options,
  serviceRequest: serviceStatusSchema.options,
  project: projectStatusSchema.options,
  task: taskStatusSchema.options,
};

export async function listAll(
  crm: CrmConnector,
  entity: Entity,
  from: string | null = null,
) {
  const rows = new Map<string, ListedRow>();
  let page = { cursor: from, more: true };
  while (page.more) {
    const next = await crm.listChanges(entity, page.cursor);
    next.rows.forEach(row => rows.set(row.crmId, row));
    page = next;
  }
  return { rows, cursor: page.cursor };
}

export async function allIds(crm: CrmConnector, entity: Entity) {
  const ids: string[] = [];
  let after: string | null = null;
  do {
    const page = await crm.listIds(entity, after);
    ids.push(...page.crmIds);
    after = page.next;
  } while (after !== null);
  return ids;
}

export function connectorContract(makeFixture: () => Promise<ContractFixture>) {
  let crm: CrmConnector;
  let person: ContractFixture['person'];
  let ada: string;
  let ben: string;
  let projects: string[];

  const samples = (entity: EditableEntity): [any, any] =>
    ({
      client: [
        { name: 'Anna', contact: 'anna@example.test' },
        { name: 'Anna Nowak', contact: '+48 600 100 200' },
      ],
      lead: [
        { name: 'Jan', contact: '', status: 'new', source: 'Open day' },
        {
          name: 'Jan Kot',
          contact: 'jan@example.test, 600 100 200',
          status: 'contacted',
          source: '',
        },
      ],
      serviceRequest: [
        { aircraftRegistration: 'SP-AAA', title: 'Tyre', status: 'open' },
        { aircraftRegistration: null, title: 'Tyres', status: 'in_progress' },
      ],
      project: [
        { name: 'Hangar', status: 'planned' },
        { name: 'New hangar', status: 'active' },
      ],
      task: [
        {
          projectCrmId: projects?.[0],
          assigneeEmail: ada,
          title: 'Paint',
          dueOn: '2031-03-30',
          status: 'todo',
        },
        {
          projectCrmId: null,
          assigneeEmail: ben,
          title: 'Paint the doors',
          dueOn: null,
          status: 'doing',
        },
      ],
    })[entity] as [any, any];

  async function create(entity: EditableEntity, overrides = {}) {
    const key = randomUUID();
    const values = { ...samples(entity)[0], ...overrides };
    const result = await crm.create(entity, key, values);
    expect(result).toEqual({
      crmId: expect.any(String),
      values,
      written: true,
    });
    return { key, values, crmId: result!.crmId };
  }

  beforeAll(async () => {
    const fixture = await makeFixture();
    ({ crm, person } = fixture);
    [ada, ben] = fixture.userEmails;
    projects = [
      (await create('project')).crmId,
      (await create('project')).crmId,
    ];
  });

  it('keeps its identity from one call to the next', async () => {
    const identity = await crm.identify();
    expect(identity.installation).not.toBe('');
    expect(await crm.identify()).toEqual(identity);
  });

  describe.each(editableEntitySchema.options)('a %s', entity => {
    const label = ['task', 'serviceRequest'].includes(entity)
      ? 'title'
      : 'name';

    it('is listed with its values and our key', async () => {
      const { crmId, key, values } = await create(entity, samples(entity)[1]);
      const { rows } = await listAll(crm, entity);
      expect(rows.get(crmId)).toEqual({ state: 'present', crmId, key, values });
      expect(new Set(await allIds(crm, entity))).toEqual(
        new Set(
          [...rows.values()]
            .filter(row => row.state !== 'gone')
            .map(row => row.crmId),
        ),
      );
    });

    it('changes one field at a time, there and back, and no other', async () => {
      const [first, second] = samples(entity);
      let { crmId, values } = await create(entity);
      for (const wanted of [second, first]) {
        for (const field of Object.keys(wanted)) {
          const expected = { [field]: values[field] };
          const changes = { [field]: wanted[field] };
          values = { ...values, ...changes };
          const result = await crm.update(entity, crmId, expected, changes);
          expect(result).toEqual({ crmId, values, written: true });
        }
      }
    });

    it('is not written at all when any one field is not as expected', async () => {
      const { crmId, values } = await create(entity);
      const other = samples(entity)[1];
      for (const field of Object.keys(values)) {
        const expected = { ...values, [field]: other[field] };
        const result = await crm.update(entity, crmId, expected, other);
        expect(result).toEqual({ crmId, values, written: false });
      }
    });

    it("keeps a person's edit against ours, and polls report it", async () => {
      const { crmId, values } = await create(entity);
      const { cursor } = await listAll(crm, entity);
      await person.rename(entity, crmId, 'Theirs');
      const theirs = { ...values, [label]: 'Theirs' };
      const seen = { [label]: values[label] };
      expect(
        await crm.update(entity, crmId, seen, { [label]: 'Ours' }),
      ).toEqual({ crmId, values: theirs, written: false });
      const { rows } = await listAll(crm, entity, cursor);
      expect(rows.get(crmId)).toMatchObject({ values: theirs });
    });

    it('is adopted, not overwritten, when its create is repeated', async () => {
      const { crmId, key, values } = await create(entity);
      await person.rename(entity, crmId, 'Theirs');
      expect(await crm.create(entity, key, values)).toEqual({
        crmId,
        values: { ...values, [label]: 'Theirs' },
        written: false,
      });
    });

    it('is created once by simultaneous calls', async () => {
      const key = randomUUID();
      const values = { ...samples(entity)[0], [label]: key };
      const results = await Promise.all(
        [1, 2, 3].map(() => crm.create(entity, key, values)),
      );
      const { rows } = await listAll(crm, entity);
      const made = [...rows.values()].filter(
        row => row.values?.[label] === key,
      );
      expect(made).toHaveLength(1);
      results.forEach(result => expect(result?.crmId).toBe(made[0]!.crmId));
    });

    it.each(['archive', 'delete'] as const)(
      'is gone after %s',
      async removal => {
        const { crmId, key, values } = await create(entity);
        await person[removal](entity, crmId);
        expect(await crm.update(entity, crmId, values, values)).toBeNull();
        expect(await allIds(crm, entity)).not.toContain(crmId);
        const { rows } = await listAll(crm, entity);
        expect(rows.get(crmId)?.state ?? 'gone').toBe('gone');
        if (removal === 'archive') {
          expect(await crm.create(entity, key, values)).toBeNull();
        }
      },
    );

    it('keeps quotes, markup, emoji and Polish letters', async () => {
      const texts = (text: string) =>
        Object.fromEntries(
          [label, 'contact', 'source']
            .filter(field => field in samples(entity)[0])
            .map(field => [field, text]),
        );
      const { crmId, values } = await create(entity, texts(AWKWARD_TEXT));
      const changes = texts(`@ ${AWKWARD_TEXT}`);
      await crm.update(entity, crmId, values, changes);
      const { rows } = await listAll(crm, entity);
      expect(rows.get(crmId)).toMatchObject({ values: changes });
    });
  });

  describe.each(Object.entries(STATUSES))('the status of a %s', (name, all) => {
    it.each(all)(
      'can start as %s and go to any other and back',
      async first => {
        const entity = name as 'lead';
        const { crmId, values } = await create(entity, { status: first });
        let held = { status: first };
        for (const status of all.flatMap(to =>
          to === first ? [] : [to, first],
        )) {
          const result = await crm.update(entity, crmId, held, {
            status,
          });
          expect(result?.values).toEqual({ ...values, status });
          held = { status };
        }
        expect(await allIds(crm, entity)).toContain(crmId);
      },
    );
  });

  it.each(STATUSES.task)('leaves a task %s when it moves', async status => {
    const { crmId, values } = await create('task', { status });
    const changes = { projectCrmId: projects[1] };
    const result = await crm.update('task', crmId, values, changes);
    expect(result?.values).toEqual({ ...values, ...changes });
  });

  it('refuses a task for a stranger or in a deleted project, and writes nothing', async () => {
    const project = await create('project');
    await person.delete('project', project.crmId);
    const { crmId, values } = await create('task');
    const before = await allIds(crm, 'task');
    for (const [code, bad] of Object.entries({
      unknown_assignee: { assigneeEmail: 'stranger@example.test' },
      parent_missing: { projectCrmId: project.crmId },
    })) {
      const wanted = { ...values, title: 'Changed', ...bad };
      await expect(
        crm.create('task', randomUUID(), wanted),
      ).rejects.toMatchObject({ code });
      await expect(
        crm.update('task', crmId, values, wanted),
      ).rejects.toMatchObject({ code });
    }
    expect(await allIds(crm, 'task')).toEqual(before);
    expect((await listAll(crm, 'task')).rows.get(crmId)).toMatchObject({
      values,
    });
  });

  it("lists a person's new records, over several pages and with no key", async () => {
    const { cursor } = await listAll(crm, 'client');
    const ids = [];
    for (let count = 0; count < 30; count++) {
      ids.push(await person.addClient('Walk-in'));
    }
    expect((await crm.listChanges('client', cursor)).more).toBe(true);
    const { rows } = await listAll(crm, 'client', cursor);
    const values = { name: 'Walk-in', contact: '' };
    for (const crmId of ids) {
      expect(rows.get(crmId)).toEqual({
        state: 'present',
        crmId,
        key: null,
        values,
      });
    }
    expect(await allIds(crm, 'client')).toEqual(expect.arrayContaining(ids));
  });

  it('reports a row that it cannot map, alone, and does not count it as gone', async () => {
    const [odd, plain] = [await create('lead'), await create('lead')];
    await person.garbleLead(odd.crmId);
    const { rows } = await listAll(crm, 'lead');
    expect(rows.get(odd.crmId)).toMatchObject({ state: 'unmappable' });
    expect(rows.get(plain.crmId)).toMatchObject({ state: 'present' });
    expect(await allIds(crm, 'lead')).toContain(odd.crmId);
    await expect(
      crm.update('lead', odd.crmId, odd.values, { status: 'won' }),
    ).rejects.toMatchObject({ code: 'rejected' });
    await person.delete('lead', odd.crmId);
  });

  it('lists an invoice in minor units, and polls see it paid', async () => {
    const clientCrmId = await person.addClient('Payer');
    const crmId = await person.issueInvoice(clientCrmId, '2031-10-26');
    const values = {
      clientCrmId,
      number: expect.stringMatching(/\d/),
      amountMinor: 199990,
      currency: 'USD',
      dueOn: '2031-10-26',
      status: 'issued',
    };
    const { rows, cursor } = await listAll(crm, 'invoice');
    expect(rows.get(crmId)).toEqual({
      state: 'present',
      crmId,
      key: null,
      values,
    });
    await person.payInvoice(crmId);
    expect(
      (await listAll(crm, 'invoice', cursor)).rows.get(crmId),
    ).toMatchObject({
      values: { ...values, status: 'paid' },
    });
    expect(await allIds(crm, 'invoice')).toContain(crmId);
  });
}
