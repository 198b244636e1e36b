import { ImportRefused, type LineProblem } from './refusal';
import type { Cell, Grid, Row } from './spreadsheet';

export interface Columns {
  required: string[];
  optional: string[];
}

export interface TableRow {
  line: number;
  cells: Record<string, Cell>;
}

interface Table {
  rows: TableRow[];
  problems: LineProblem[];
  /** Headers that name no known column, such as a misspelt optional one. */
  ignored: string[];
  /** Optional columns that the file does not have. */
  absent: string[];
}

const EMPTY: Cell = { text: '' };

const namesIn = (row: Row): string[] =>
  row.cells.map(cell => cell.text.toLowerCase());

const isBlank = (row: Row): boolean => row.cells.every(cell => !cell.text);

function missingFrom(row: Row, columns: Columns): string[] {
  const names = namesIn(row);
  return columns.required.filter(column => !names.includes(column));
}

function noHeader(grids: Grid[], columns: Columns): ImportRefused {
  const nearest = grids
    .flatMap(grid => grid.rows)
    .map(row => ({ line: row.line, missing: missingFrom(row, columns) }))
    .filter(({ missing }) => missing.length < columns.required.length)
    .sort((a, b) => a.missing.length - b.missing.length)[0];
  const expected = `The header must name these columns: ${columns.required.join(', ')}.`;
  return new ImportRefused(
    nearest
      ? `Line ${nearest.line}: the header lacks ${nearest.missing.join(', ')}. ${expected}`
      : `No header row was found. ${expected}`,
  );
}

function findHeader(
  grids: Grid[],
  columns: Columns,
): { grid: Grid; header: Row } {
  const [first, second] = grids.flatMap(grid => {
    const header = grid.rows.find(row => !missingFrom(row, columns).length);
    return header ? [{ grid, header }] : [];
  });
  if (!first) {
    throw noHeader(grids, columns);
  }
  if (second) {
    throw new ImportRefused(
      second.grid.sheet
        ? `Sheets "${first.grid.sheet}" and "${second.grid.sheet}" both have these columns. Keep one such sheet in a file.`
        : `Lines ${first.header.line} and ${second.header.line} are headers with different separators. Keep one table in a file.`,
    );
  }
  return first;
}

/** Finds the header among titles and blank rows, and names the cells below it. */
export function readTable(grids: Grid[], columns: Columns): Table {
  const { grid, header } = findHeader(grids, columns);
  const names = namesIn(header);
  const known = [...columns.required, ...columns.optional];
  const twice = known.find(
    name => names.indexOf(name) !== names.lastIndexOf(name),
  );
  if (twice) {
    throw new ImportRefused(
      `Line ${header.line}: two columns are named "${twice}". Keep one.`,
    );
  }

  const body = grid.rows.filter(
    row =>
      row.line > header.line &&
      !isBlank(row) &&
      namesIn(row).join() !== names.join(),
  );
  if (body.length === 0) {
    throw new ImportRefused('The file has no rows below its header.');
  }
  const usualWidth = Math.max(
    names.length,
    body.reduce((least, row) => Math.min(least, row.cells.length), Infinity),
  );

  // An unquoted 12,5 is cut in two and moves every later cell to the right.
  function faultIn(row: Row): string | undefined {
    const shifted =
      grid.delimiter &&
      (row.cells.length > usualWidth ||
        row.cells.slice(names.length).some(cell => cell.text));
    return shifted
      ? `There are more cells than headers. Put quotation marks round a value that contains ${JSON.stringify(grid.delimiter)}`
      : row.fault;
  }

  const table: Table = {
    rows: [],
    problems: [],
    absent: columns.optional.filter(name => !names.includes(name)),
    ignored: names.flatMap((name, index) =>
      known.includes(name) || !body.some(row => row.cells[index]?.text)
        ? []
        : [name || `column ${index + 1} (no header)`],
    ),
  };
  for (const row of body) {
    const fault = faultIn(row);
    if (fault) {
      table.problems.push({ line: row.line, message: fault });
    } else {
      const cells = known.map(name => [
        name,
        row.cells[names.indexOf(name)] ?? EMPTY,
      ]);
      table.rows.push({ line: row.line, cells: Object.fromEntries(cells) });
    }
  }
  return table;
}
