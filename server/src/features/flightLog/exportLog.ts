import type { Actor } from '@flight-school/domain/people';
import Papa from 'papaparse';
import type { View } from '../../services';
import { entriesSeenBy } from './entries';

const HEADINGS = [
  'Date',
  'Aircraft',
  'Type',
  'Dual (min)',
  'Solo (min)',
  'PIC (min)',
  'Landings',
  'Exercise',
  'Assessment',
  'Assessor',
  'Remarks',
];

// The library's own pattern misses a formula that runs over several lines.
const FORMULA_START = /^[=+\-@\t\r]/;
// Without it, Excel misreads accented names.
const BYTE_ORDER_MARK = '\ufeff';

/** The member's training record as CSV. The caller checks rights. */
export async function exportLog(
  view: View,
  actor: Actor,
  userId: string,
): Promise<string> {
  const rows = await entriesSeenBy(view, actor, userId)
    .leftJoin('aircraft', 'aircraft.id', 'logEntries.aircraftId')
    .leftJoin('exercises', 'exercises.id', 'logEntries.exerciseId')
    .leftJoin('users', 'users.id', 'logEntries.assessorId')
    .select([
      'date',
      'aircraftText',
      'registration',
      'type',
      'dualMin',
      'soloMin',
      'picMin',
      'landings',
      'code',
      'title',
      'assessment',
      'users.name as assessorName',
      'remarks',
    ])
    .orderBy('date')
    .orderBy('logEntries.id')
    .execute();
  const lines = rows.map(row => [
    row.date,
    row.registration ?? row.aircraftText,
    row.type,
    row.dualMin,
    row.soloMin,
    row.picMin,
    row.landings,
    row.code && `${row.code} ${row.title}`,
    row.assessment,
    row.assessorName,
    row.remarks,
  ]);
  return (
    BYTE_ORDER_MARK +
    Papa.unparse([HEADINGS, ...lines], {
      escapeFormulae: FORMULA_START,
      quotes: value => typeof value === 'string',
    })
  );
}
