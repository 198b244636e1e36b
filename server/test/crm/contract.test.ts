import { describe } from 'vitest';
import { StandInCrm } from '../../src/features/crm/standIn/standInCrm';
import { connectorContract } from './contract';

describe('the stand-in CRM', () => {
  connectorContract(async () => {
    const crm = new StandInCrm();
    const userEmails: [string, string] = [
      'ada@example.test',
      'ben@example.test',
    ];
    crm.userEmails = new Set(userEmails);
    crm.pageSize = 5;
    return {
      crm,
      keepsReceipts: true,
      userEmails,
      person: {
        addClient: async name => crm.add('client', { name, contact: '' }),
        rename: (entity, crmId, name) =>
          crm.edit(
            crmId,
            'name' in crm.all(entity)[0]! ? { name } : { title: name },
          ),
        archive: (_entity, crmId) => crm.archive(crmId),
        delete: (_entity, crmId) => crm.delete(crmId),
        garbleLead: crmId => crm.garble(crmId, 'Its stage is unknown'),
        issueInvoice: async (clientCrmId, dueOn) =>
          crm.add('invoice', {
            clientCrmId,
            number: 'INV/1',
            amountMinor: 199990,
            currency: 'USD',
            dueOn,
            status: 'issued',
          }),
        payInvoice: crmId => crm.edit(crmId, { status: 'paid' }),
      },
    };
  });
});
