import { describe, expect } from 'vitest';
import { MAPPINGS } from '../../src/features/crm/odoo/mappings';
import { connectorContract } from '../crm/contract';
import { connect } from './support/connect';
import { desk, ODOO_URL, setGuard } from './support/desk';

// Odoo takes an archived lead with no chance of winning for a lost one.
const ARCHIVED = {
  client: { active: false },
  lead: { active: false, probability: 50 },
  serviceRequest: { archive: true },
  project: { active: false },
  task: { active: false },
};

describe.skipIf(!ODOO_URL).each([
  ['with', true],
  ['without', false],
])('Odoo %s the guard', (_name, guarded) => {
  connectorContract(async () => {
    await setGuard(guarded);
    const crm = connect({}, { rows: 25, changes: 25, ids: 25 });
    expect((await crm.identify()).guarded).toBe(guarded);
    const [ada, ben] = [await desk.addUser('Ada'), await desk.addUser('Ben')];
    return {
      crm,
      keepsReceipts: guarded,
      userEmails: [ada.email, ben.email],
      person: {
        addClient: async name => `${await desk.add('res.partner', { name })}`,
        rename: (entity, crmId, name) =>
          desk.edit(MAPPINGS[entity].model, crmId, { name }),
        archive: (entity, crmId) =>
          desk.edit(MAPPINGS[entity].model, crmId, ARCHIVED[entity]),
        delete: (entity, crmId) => desk.delete(MAPPINGS[entity].model, crmId),
        garbleLead: async crmId =>
          desk.edit('crm.lead', crmId, {
            stage_id: await desk.add('crm.stage', {
              name: 'Haggling',
              sequence: 50,
            }),
          }),
        issueInvoice: async (clientCrmId, dueOn) =>
          `${await desk.issueInvoice(Number(clientCrmId), 1999.9, dueOn)}`,
        payInvoice: crmId => desk.payInvoice(Number(crmId)),
      },
    };
  });
});
