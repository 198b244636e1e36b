import { readFile, stat } from 'node:fs/promises';
import { extname } from 'node:path';
import * as xlsx from '@e965/xlsx';
import Papa from 'papaparse';
import { DAY_MIN, minuteToClock } from '@flight-school/domain/time';
import { ImportRefused } from './refusal';

const MAX_FILE_MB = 20;
const MAX_ROWS = 50_000;
const MAX_COLUMNS = 100;
const DELIMITERS = [',', ';', '\t', '|'];
const WORKBOOK_EXTENSIONS = ['.xlsx', '.xls', '.ods'];

export interface Cell {
  /** What the cell shows, such as "50%" for 0.5. */
  text: string;
  /** What it holds, where a number format may round that or wrap it at 24:00. */
  amount?: string;
  /** Why the cell cannot be used. */
  fault?: string;
}

export interface Row {
  line: number;
  cells: Cell[];
  fault?: string;
}

/** One way to read a file: a sheet of a workbook, or text cut at one delimiter. */
export interface Grid {
  sheet?: string;
  delimiter?: string;
  rows: Row[];
}

// Text pasted from the web brings spaces that look the same, or cannot be seen.
const tidy = (text: string): string =>
  text
    .normalize()
    .replace(/\r\n?/g, '\n')
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/\p{Zs}/gu, ' ')
    .trim();

const tooManyRows = (): ImportRefused =>
  new ImportRefused(`The file has more than ${MAX_ROWS} rows. Split it.`);

function decode(bytes: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportRefused(
      'The file is not UTF-8 text. Save it as "CSV UTF-8" or as .xlsx.',
    );
  }
}

function textGrid(text: string, delimiter: string): Grid {
  const rows: Row[] = [];
  let line = 1;
  let offset = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }) {
      if (rows.length > MAX_ROWS) {
        throw tooManyRows();
      }
      if (data.some(Boolean)) {
        rows.push({
          line,
          cells: data.map(value => ({ text: tidy(value) })),
          fault: errors[0] && 'A quotation mark (") is not closed properly',
        });
      }
      // A quoted cell may hold line breaks, so rows are not lines.
      line += text.slice(offset, meta.cursor).split('\n').length - 1;
      offset = meta.cursor;
    },
  });
  return { delimiter, rows };
}

function amountIn(value: number, format: string): string {
  if (!xlsx.SSF.is_date(format)) {
    return value.toFixed(4);
  }
  const isDate = /[dy]/i.test(format.replace(/\[.*?\]|".*?"/g, ''));
  return isDate
    ? xlsx.SSF.format('yyyy-mm-dd', value)
    : minuteToClock(Math.round(value * DAY_MIN));
}

function workbookCell(cell: xlsx.CellObject | undefined): Cell {
  if (cell?.t === 'e') {
    return { text: cell.w ?? '#ERROR', fault: `holds the error ${cell.w}` };
  }
  if (cell?.f && cell.v === undefined) {
    return {
      text: `=${cell.f}`,
      fault: 'holds a formula with no saved result',
    };
  }
  if (typeof cell?.v !== 'number') {
    return { text: tidy(String(cell?.v ?? '')) };
  }
  const format = String(cell.z ?? 'General');
  // General would shorten a phone number to 4.86E+10.
  const shown = format === 'General' ? undefined : cell.w;
  return {
    text: tidy(shown ?? String(Number(cell.v.toPrecision(15)))),
    amount: amountIn(cell.v, format),
  };
}

/** A label merged down several rows, such as a phase, belongs to each of them. */
function repeatMergedLabels(sheet: xlsx.WorkSheet): void {
  const data = sheet['!data'] ?? [];
  for (const { s: first, e: last } of sheet['!merges'] ?? []) {
    const label = data[first.r]?.[first.c];
    if (label?.t === 's') {
      data.slice(first.r, last.r + 1).forEach(row => (row[first.c] = label));
    }
  }
}

function workbookGrids(bytes: Buffer): Grid[] {
  let workbook: xlsx.WorkBook;
  try {
    workbook = xlsx.read(bytes, { dense: true, cellNF: true });
  } catch (error) {
    throw new ImportRefused(
      `The workbook cannot be read (${(error as Error).message}). Save it again, without a password.`,
    );
  }
  return Object.entries(workbook.Sheets).map(([sheet, content]) => {
    repeatMergedLabels(content);
    const rows = (content['!data'] ?? []).flatMap((cells, index) => ({
      line: index + 1,
      cells: Array.from(cells.slice(0, MAX_COLUMNS), workbookCell),
    }));
    if (rows.length > MAX_ROWS) {
      throw tooManyRows();
    }
    return { sheet, rows };
  });
}

/** Every reading of the file. The one that has the expected header is the right one. */
export async function readGrids(path: string): Promise<Grid[]> {
  if ((await stat(path)).size > MAX_FILE_MB * 1e6) {
    throw new ImportRefused(`The file is over ${MAX_FILE_MB} MB. Split it.`);
  }
  const bytes = await readFile(path);
  if (WORKBOOK_EXTENSIONS.includes(extname(path).toLowerCase())) {
    return workbookGrids(bytes);
  }
  const text = decode(bytes).replace(/\r\n?/g, '\n');
  return DELIMITERS.map(delimiter => textGrid(text, delimiter));
}
