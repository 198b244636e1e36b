import { titleOf, type StaffRecord } from '@flight-school/domain/crmRecords';
import { searchKey } from '@flight-school/domain/fields';

type Index = { key: string; record: StaffRecord }[];

// Neither records nor their maps change in place, so each is worked on once.
const keys = new WeakMap<StaffRecord, string>();
const indexes = new WeakMap<object, Index>();

function textOf(record: StaffRecord): string {
  const contact = 'contact' in record ? record.contact : '';
  const source = 'source' in record ? record.source : '';
  const text = `${titleOf(record)} ${contact} ${contact.replace(/\D+/g, '')} ${source}`;
  return text.replace(/\n/g, ' ');
}

function buildIndex(records: StaffRecord[]): Index {
  // Folding all texts as one is far quicker than a call for each.
  const unseen = records.filter(record => !keys.has(record));
  const folded = searchKey(unseen.map(textOf).join('\n')).split('\n');
  unseen.forEach((record, line) => keys.set(record, folded[line] ?? ''));
  return records
    .map(record => ({ key: keys.get(record) ?? '', record }))
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key !== b.key)));
}

/** The records whose title, contact or source hold every word of `query`, in order of title. */
export function searchRecords<Item extends StaffRecord>(
  records: ReadonlyMap<string, Item>,
  query: string,
): Item[] {
  const index = indexes.get(records) ?? buildIndex([...records.values()]);
  indexes.set(records, index);
  const words = searchKey(query).split(/\s+/);
  return index
    .filter(({ key }) => words.every(word => key.includes(word)))
    .map(({ record }) => record as Item);
}
