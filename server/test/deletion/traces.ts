import { searchKey } from '@flight-school/domain/fields';
import { onTestFinished } from 'vitest';
import { digest } from '../../src/digest';
import { readEveryRow } from '../support/everyRow';
import { fillSchool, LEAVER } from '../support/fillSchool';
import { startMailbox } from '../support/mailbox';

const TELLTALES = [
  /zaneta|chrzaszczyllo|zc\.private|601\D?987\D?345/,
  ...[LEAVER.email, `code ${LEAVER.email}`].map(
    key => new RegExp(digest(key).toLowerCase().replaceAll('+', '\\+')),
  ),
];

export const namesLeaver = value =>
  TELLTALES.some(pattern => pattern.test(searchKey(String(value))));

/** Each `table.column` that names the member, the CRM's own records aside. */
export async function findTraces({ database }) {
  const tables = await readEveryRow(database);
  delete tables.crmRecords;
  delete tables.crmEdits;
  const places = Object.entries(tables).flatMap(([table, rows]) =>
    rows.flatMap(row =>
      Object.keys(row)
        .filter(column => namesLeaver(row[column]))
        .map(column => `${table}.${column}`),
    ),
  );
  return [...new Set(places)].sort();
}

export async function schoolFullOf(role, openSchool) {
  // Background jobs do not run in these tests, so mail stays in its queue.
  const { env, close } = await startMailbox();
  onTestFinished(close);
  return fillSchool(openSchool({ env }), role);
}
