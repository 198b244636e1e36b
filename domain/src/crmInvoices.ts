import type { Invoice, InvoiceStatus } from './crmRecords';

const scales = new Map<string, number>();

/** Minor units in one unit of the currency: 100 for PLN, 1 for JPY. */
function scaleOf(currency: string): number {
  const scale =
    scales.get(currency) ??
    10 **
      (new Intl.NumberFormat('en', {
        style: 'currency',
        currency,
      }).resolvedOptions().maximumFractionDigits ?? 2);
  scales.set(currency, scale);
  return scale;
}

export const toMinorUnits = (amount: number, currency: string): number =>
  Math.round(amount * scaleOf(currency));

export const fromMinorUnits = (minor: number, currency: string): number =>
  minor / scaleOf(currency);

/** An invoice falls overdue with no change in the CRM, so a stored copy needs this too. */
export function invoiceStatusOn(
  { status, dueOn }: Pick<Invoice, 'status' | 'dueOn'>,
  today: string,
): InvoiceStatus {
  if (status === 'paid') {
    return status;
  }
  return dueOn < today ? 'overdue' : 'issued';
}

/** One total for each currency, since currencies are never added together. */
export function totalsByCurrency(
  invoices: readonly Pick<Invoice, 'amount' | 'currency'>[],
): Pick<Invoice, 'amount' | 'currency'>[] {
  const totals = new Map<string, number>();
  for (const { amount, currency } of invoices) {
    const before = totals.get(currency) ?? 0;
    totals.set(currency, before + toMinorUnits(amount, currency));
  }
  return [...totals].map(([currency, minor]) => ({
    currency,
    amount: fromMinorUnits(minor, currency),
  }));
}
