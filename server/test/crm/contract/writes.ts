import { randomUUID } from 'node:crypto';
import {
  editableEntitySchema,
  leadStatusSchema,
  projectStatusSchema,
  serviceStatusSchema,
  taskStatusSchema,
} from '@flight-school/domain/crmRecords';
import { describe, expect, it } from 'vitest';
import { AWKWARD_TEXT, labelOf, type Subject } from './fixture';
import { allIds, listAll } from './listAll';

const STATUSES = {
  lead: leadStatusSchema.options,
  serviceRequest: serviceStatusSchema.options,
  project: projectStatusSchema.options,
  task: taskStatusSchema.options,
};

export function describeWrites(subject: Subject) {
  describe.each(editableEntitySchema.options)('a %s', entity => {
    const label = labelOf(entity);

    it('changes one field at a time, there and back, and no other', async () => {
      const { crm, samples, create } = subject();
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
      const { crm, samples, create } = subject();
      const { crmId, values } = await create(entity);
      const other = samples(entity)[1];
      for (const field of Object.keys(values)) {
        const expected = { ...values, [field]: other[field] };
        const result = await crm.update(entity, crmId, expected, other);
        expect(result).toEqual({ crmId, values, written: false });
      }
    });

    it("keeps a person's edit against ours, and polls report it", async () => {
      const { crm, person, create } = subject();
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

    it('keeps quotes, markup, emoji and Polish letters', async () => {
      const { crm, samples, create } = subject();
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
        const { crm, create } = subject();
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
    const { crm, projects, create } = subject();
    const { crmId, values } = await create('task', { status });
    const changes = { projectCrmId: projects[1] };
    const result = await crm.update('task', crmId, values, changes);
    expect(result?.values).toEqual({ ...values, ...changes });
  });

  it('refuses a task for a stranger or in a deleted project, and writes nothing', async () => {
    const { crm, person, create } = subject();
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
}
