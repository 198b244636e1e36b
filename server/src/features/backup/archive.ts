// A backup is gzipped JSON, one record a line: a header, pages of rows, and a
// closing count. Gzip's checksum finds damage, and the count finds a cut.
import { createReadStream, createWriteStream } from 'node:fs';
import { rename, rm, stat } from 'node:fs/promises';
import { pipeline as connect } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { z } from 'zod';
import { OperatorError } from '../../operatorError';

const FORMAT = 'flight-school-backup';
const VERSION = 1;

const headerSchema = z.object({
  format: z.literal(FORMAT),
  version: z.number(),
  migrations: z.array(z.string()),
});
const pageSchema = z.object({
  table: z.string(),
  columns: z.array(z.string()),
  rows: z.array(z.custom<unknown[]>(Array.isArray)),
});
const endSchema = z.strictObject({ rowCount: z.number() });

export type RowPage = z.infer<typeof pageSchema>;

const encode = (value: unknown): unknown =>
  Buffer.isBuffer(value) ? { base64: value.toString('base64') } : value;

const decode = (value: unknown): unknown =>
  value instanceof Object && 'base64' in value
    ? Buffer.from(String(value.base64), 'base64')
    : value;

async function* linesOf(
  migrations: string[],
  pages: AsyncIterable<RowPage>,
): AsyncGenerator<string> {
  const line = (record: object): string => `${JSON.stringify(record)}\n`;
  yield line({ format: FORMAT, version: VERSION, migrations });
  let rowCount = 0;
  for await (const page of pages) {
    rowCount += page.rows.length;
    yield line({ ...page, rows: page.rows.map(row => row.map(encode)) });
  }
  yield line({ rowCount });
}

// Not readline: it reads far ahead of a slow consumer, and also splits at U+2028.
async function* recordsIn(file: string): AsyncGenerator<unknown> {
  // An error in either stream is thrown by the loop.
  const text = connect(createReadStream(file), createGunzip(), () => undefined);
  let pending = '';
  for await (const chunk of text.setEncoding('utf8')) {
    const parts = (chunk as string).split('\n');
    parts[0] = pending + parts[0];
    pending = parts.pop() ?? '';
    yield* parts.map(part => JSON.parse(part));
  }
}

function unreadable(file: string, error: unknown): unknown {
  const { code = '' } = error as NodeJS.ErrnoException;
  const isContent =
    code.startsWith('Z_') ||
    error instanceof SyntaxError ||
    error instanceof z.ZodError;
  return isContent
    ? new OperatorError(`${file} is cut short, damaged or not a backup.`)
    : error;
}

/** The migrations that shaped the backed-up rows. */
export async function readMigrations(file: string): Promise<string[]> {
  const records = recordsIn(file);
  try {
    const header = headerSchema.parse((await records.next()).value);
    if (header.version > VERSION) {
      throw new OperatorError(
        `${file} comes from a newer release. Upgrade flight-school.`,
      );
    }
    return header.migrations;
  } catch (error) {
    throw unreadable(file, error);
  } finally {
    await records.return(undefined);
  }
}

/** Throws after the last page if the file was not whole. */
export async function* readPages(file: string): AsyncGenerator<RowPage> {
  let rowCount = 0;
  let last: unknown;
  try {
    const records = recordsIn(file);
    await records.next();
    for await (last of records) {
      if (!endSchema.safeParse(last).success) {
        const page = pageSchema.parse(last);
        rowCount += page.rows.length;
        yield { ...page, rows: page.rows.map(row => row.map(decode)) };
      }
    }
    endSchema.refine(end => end.rowCount === rowCount).parse(last);
  } catch (error) {
    throw unreadable(file, error);
  }
}

async function requireReplaceable(file: string): Promise<void> {
  const existing = await stat(file).catch(() => undefined);
  if (existing && (existing.size > 0 || !existing.isFile())) {
    await readMigrations(file).catch(() => {
      throw new OperatorError(
        `${file} exists and is not a backup. Choose another name.`,
      );
    });
  }
}

/** The file appears, or replaces an earlier backup, only once it is whole and on disk. */
export async function writeArchive(
  file: string,
  migrations: string[],
  pages: AsyncIterable<RowPage>,
): Promise<void> {
  await requireReplaceable(file);
  const partial = `${file}.${process.pid}.partial`;
  try {
    await pipeline(
      linesOf(migrations, pages),
      createGzip(),
      createWriteStream(partial, { mode: 0o600, flush: true }),
    );
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
  }
}
