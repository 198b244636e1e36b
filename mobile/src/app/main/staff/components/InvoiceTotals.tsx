import { totalsByCurrency } from '@flight-school/domain/crmInvoices';
import type { Invoice } from '@flight-school/domain/crmRecords';
import type { ReactElement } from 'react';
import { Totals } from '../../../../components';
import { useT } from '../../../../translation/useT';
import { useWording } from '../useWording';

/** What is still to pay among these invoices, currency by currency. */
export function InvoiceTotals({
  invoices,
}: {
  invoices: readonly Invoice[];
}): ReactElement | null {
  const t = useT();
  const wording = useWording();
  const items = totalsByCurrency(
    invoices.filter(({ status }) => status !== 'paid'),
  ).map(total => ({
    label: t('crm.unpaidIn', { currency: total.currency }),
    value: wording.value(total, 'amount'),
  }));
  return items.length > 0 ? <Totals items={items} /> : null;
}
