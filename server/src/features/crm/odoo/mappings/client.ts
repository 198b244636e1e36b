import { z } from 'zod';
import { defineRow, flag, text } from '../rows';
import { joinContact, splitContact } from './contact';
import { ARCHIVED_TOO, GONE, type WritableMapping } from './mapping';

const { specification, parse } = defineRow({
  name: text,
  email: text,
  phone: text,
  active: flag,
  type: text,
  /** False for the contact of an internal user. */
  partner_share: flag,
  /** Filled for the contact of the school's own company. */
  ref_company_ids: z.array(z.number()),
});

export const clientMapping: WritableMapping<'client'> = {
  model: 'res.partner',
  specification,
  watched: ARCHIVED_TOO,
  scope: async () => [
    ['type', '=', 'contact'],
    ['partner_share', '=', true],
    ['ref_company_ids', '=', false],
  ],

  async read(raw) {
    const row = parse(raw);
    const isOutsider = row.partner_share && row.ref_company_ids.length === 0;
    if (!row.active || row.type !== 'contact' || !isOutsider) {
      return GONE;
    }
    return {
      state: 'present',
      values: { name: row.name, contact: joinContact(row.email, row.phone) },
    };
  },

  write: async ({ name, contact }) => ({
    ...(name !== undefined && { name }),
    ...(contact !== undefined && splitContact(contact)),
  }),
};
