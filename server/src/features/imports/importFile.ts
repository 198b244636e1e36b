import { z } from 'zod';
import type { Services, Unit } from '../../services';
import type { Effect } from './effect';
import { refuseLines, type LineProblem } from './refusal';
import { readGrids } from './spreadsheet';
import { readTable, type Columns, type TableRow } from './table';

const MAX_QUOTED_LENGTH = 40;

export type Numbered<Row> = Row & { line: number };

interface Outcome {
  added: number;
  updated: number;
  unchanged: number;
  notes: string[];
}

/** What a kind's `save` reports to. Any problem undoes the whole import. */
export interface Report {
  problems: LineProblem[];
  notes: string[];
  count(result: Effect): void;
}

export interface ImportKind<Row> {
  /** Keyed by column. An empty cell arrives as undefined. */
  schema: z.ZodType<Row> & { shape: Record<string, z.ZodType> };
  /** The columns that hold a length of time. */
  durations: string[];
  /** Two rows with the same identity would overwrite each other. */
  identify(row: Row): string;
  identityName: string;
  save(
    unit: Unit,
    rows: Numbered<Row>[],
    report: Report,
    absentColumns: string[],
  ): Promise<void>;
}

interface ImportOptions {
  dryRun?: boolean;
  onProgress?: (done: number, total: number) => void;
}

function columnsOf({ schema }: ImportKind<unknown>): Columns {
  const names = Object.keys(schema.shape);
  const optional = names.filter(
    name => schema.shape[name]?.safeParse(undefined).success,
  );
  return { optional, required: names.filter(name => !optional.includes(name)) };
}

function inPlainWords(issue: z.core.$ZodRawIssue): string | undefined {
  switch (issue.code) {
    case 'too_big':
      return `is over the limit of ${issue.maximum} ${issue.origin === 'string' ? 'characters' : 'minutes'}`;
    case 'invalid_value':
      return `is not one of: ${issue.values.join(', ')}`;
    case 'invalid_format':
      return issue.format === 'email' ? 'is not an e-mail address' : undefined;
    default:
      return undefined;
  }
}

function complaint(column: string, value = '', cause: string): string {
  const shown =
    value.length > MAX_QUOTED_LENGTH
      ? `${value.slice(0, MAX_QUOTED_LENGTH)}…`
      : value;
  return value
    ? `${column} ${JSON.stringify(shown)} ${cause}`
    : `${column} is empty`;
}

/** The row, or all that is wrong with it. */
function parseRow<Row>(
  kind: ImportKind<Row>,
  { cells }: TableRow,
): { row: Row } | { faults: string[] } {
  const faults: string[] = [];
  const input: Record<string, string | undefined> = {};
  for (const [column, { text, amount, fault }] of Object.entries(cells)) {
    input[column] =
      (kind.durations.includes(column) && amount) || text || undefined;
    if (fault) {
      faults.push(`${column} ${fault}`);
    }
  }
  const result = kind.schema.safeParse(input, { error: inPlainWords });
  for (const { path, message } of result.error?.issues ?? []) {
    const column = String(path[0]);
    if (!cells[column]?.fault) {
      faults.push(complaint(column, cells[column]?.text, message));
    }
  }
  return result.success && faults.length === 0
    ? { row: result.data }
    : { faults };
}

function parseRows<Row>(
  kind: ImportKind<Row>,
  tableRows: TableRow[],
  problems: LineProblem[],
): Numbered<Row>[] {
  const firstLines = new Map<string, number>();
  return tableRows.flatMap(tableRow => {
    const { line } = tableRow;
    const parsed = parseRow(kind, tableRow);
    if ('faults' in parsed) {
      problems.push(...parsed.faults.map(message => ({ line, message })));
      return [];
    }
    const identity = kind.identify(parsed.row);
    const first = firstLines.get(identity);
    if (first) {
      const message = `has the same ${kind.identityName} as line ${first}`;
      problems.push({ line, message });
      return [];
    }
    firstLines.set(identity, line);
    return [{ ...parsed.row, line }];
  });
}

/**
 * Loads the whole file or nothing. A dry run does the same work and then undoes
 * it, so it meets every rule that the real run would.
 */
export async function importFile<Row>(
  services: Services,
  kind: ImportKind<Row>,
  file: string,
  { dryRun, onProgress }: ImportOptions = {},
): Promise<Outcome> {
  const table = readTable(await readGrids(file), columnsOf(kind));
  const { problems, ignored } = table;
  const rows = parseRows(kind, table.rows, problems);
  const outcome: Outcome = {
    added: 0,
    updated: 0,
    unchanged: 0,
    notes: ignored.length ? [`Columns not read: ${ignored.join(', ')}.`] : [],
  };
  let done = 0;
  const report: Report = {
    problems,
    notes: outcome.notes,
    count(result) {
      outcome[result]++;
      onProgress?.(++done, rows.length);
    },
  };

  const undo = new Error('Dry run');
  try {
    await services.write(async unit => {
      await kind.save(unit, rows, report, table.absent);
      refuseLines(problems);
      if (dryRun) {
        throw undo;
      }
    });
  } catch (error) {
    if (error !== undo) {
      throw error;
    }
  }
  return outcome;
}
