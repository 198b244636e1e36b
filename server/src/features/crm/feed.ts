import { dateIn, DAY_MS } from '@flight-school/domain/time';
import { statement } from '../../db/statement';
import type { View } from '../../services';
import { recordJson, SHOWN_COLUMNS } from './records/rows';
import { readState } from './state';

/** Few enough that no other request waits long behind a page. */
const PAGE_SIZE = 500;
/** A phone away for longer starts afresh, which also mends whatever its copy has suffered. */
const CURSOR_LIFE_DAYS = 14;

const selectAfter = statement((db, { after }: { after: number }) =>
  db
    .selectFrom('crmRecords')
    .select([...SHOWN_COLUMNS, 'seq'])
    .where('seq', '>', after)
    .orderBy('seq')
    .limit(PAGE_SIZE + 1),
);

/** Each record that changed after `cursor`, once, as it is now: a `Feed`, in JSON. */
export async function readFeedJson(
  { db, now, school }: View,
  cursor = '',
): Promise<string> {
  const state = await readState(db);
  const day = Math.floor(now / DAY_MS);
  const [, feedId, seq, issuedOn] = /^(\w*)\.(\d+)\.(\d+)$/.exec(cursor) ?? [];
  const reset =
    feedId !== state.feedId ||
    Number(seq) > state.seq ||
    Math.abs(day - Number(issuedOn)) > CURSOR_LIFE_DAYS;
  const after = reset ? 0 : Number(seq);

  const rows = await selectAfter.all(db, { after });
  const page = rows.slice(0, PAGE_SIZE);
  const today = dateIn(now, school.timeZone);
  const changes = page.map(
    row =>
      `{"entity":"${row.entity}","recordId":"${row.id}","record":${recordJson(row, today)}}`,
  );
  const next = `${state.feedId}.${page.at(-1)?.seq ?? after}.${day}`;
  const more = rows.length > page.length;
  return `{"changes":[${changes.join()}],"cursor":"${next}","more":${more},"reset":${reset}}`;
}
