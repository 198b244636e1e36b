import { toMinorUnits } from '@flight-school/domain/crmInvoices';
import { z } from 'zod';
import type { Domain } from '../client';
import { defineRow, one, reference, text } from '../rows';
import { GONE, type Mapping } from './mapping';

const { specification, parse } = defineRow({
  name: text,
  state: text,
  payment_state: text,
  amount_total: z.number(),
  invoice_date: text,
  invoice_date_due: text,
  currency_id: one({ name: text }),
  partner_id: one({ type: text }),
  commercial_partner_id: reference,
});

const CUSTOMER_INVOICES: Domain = [['move_type', '=', 'out_invoice']];
const PAID = ['paid', 'in_payment'];
/** Undone by a credit note: nothing is owed and nothing was paid. */
const REVERSED = 'reversed';

export const invoiceMapping: Mapping<'invoice'> = {
  model: 'account.move',
  specification,
  watched: CUSTOMER_INVOICES,
  scope: async () => [
    ...CUSTOMER_INVOICES,
    ['state', '=', 'posted'],
    ['payment_state', '!=', REVERSED],
  ],

  async read(raw) {
    const row = parse(raw);
    if (row.state !== 'posted' || row.payment_state === REVERSED) {
      return GONE;
    }
    const currency = row.currency_id?.name ?? '';
    if (!/^[A-Z]{3}$/.test(currency)) {
      const reason = `Its currency "${currency}" is not a three-letter code.`;
      return { state: 'unmappable', reason };
    }
    // An invoice may go to a client's billing address, which is not a client itself.
    const clientId =
      row.partner_id?.type === 'contact'
        ? row.partner_id.id
        : row.commercial_partner_id;
    return {
      state: 'present',
      values: {
        clientCrmId: clientId ? `${clientId}` : null,
        number: row.name,
        amountMinor: toMinorUnits(row.amount_total, currency),
        currency,
        dueOn: row.invoice_date_due || row.invoice_date,
        status: PAID.includes(row.payment_state) ? 'paid' : 'issued',
      },
    };
  },
};
