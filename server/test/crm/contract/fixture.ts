import { randomUUID } from 'node:crypto';
import type { EditableEntity } from '@flight-school/domain/crmRecords';
import { expect } from 'vitest';
import type { CrmConnector } from '../../../src/features/crm/connector';

export interface ContractFixture {
  /** Give it small pages, so that listings take several. */
  crm: CrmConnector;
  /** Whether the CRM remembers which writes it has carried out. */
  keepsReceipts: boolean;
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

/** The field that names a record. */
export const labelOf = (entity: EditableEntity) =>
  ['task', 'serviceRequest'].includes(entity) ? 'title' : 'name';

/** Adds two projects, and two sets of values for each entity that differ in every field. */
export async function furnish(fixture: ContractFixture) {
  const {
    crm,
    userEmails: [ada, ben],
  } = fixture;
  const projects: string[] = [];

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
          projectCrmId: projects[0],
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

  while (projects.length < 2) {
    projects.push((await create('project')).crmId);
  }
  return { ...fixture, projects, samples, create };
}

/** Gives the furnished CRM, once the tests have begun. */
export type Subject = () => Awaited<ReturnType<typeof furnish>>;
