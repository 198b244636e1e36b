import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import * as xlsx from '@e965/xlsx';
import { onTestFinished } from 'vitest';

/** A path in a folder that is removed after the test. */
export function scratchPath(name) {
  const folder = mkdtempSync(join(tmpdir(), 'flight-school-file-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return join(folder, name);
}

export function fileWith(content, name = 'import.csv') {
  const path = scratchPath(name);
  writeFileSync(path, content);
  return path;
}

export const csv = (...lines) => fileWith(lines.join('\n'));

/** A number under an Excel number format. */
export const formatted = (v, z) => ({ t: 'n', v, z });

/** Each sheet is an array of rows, which may carry `merges` such as "A2:A3". */
export function workbook(...sheets) {
  const book = xlsx.utils.book_new();
  for (const rows of sheets) {
    const sheet = xlsx.utils.aoa_to_sheet(rows);
    sheet['!merges'] = rows.merges?.map(xlsx.utils.decode_range);
    xlsx.utils.book_append_sheet(book, sheet);
  }
  return fileWith(xlsx.write(book, { type: 'buffer' }), 'import.xlsx');
}
