import { titleOf, type StaffRecord } from '@flight-school/domain/crmRecords';
import { searchKey } from '@flight-school/domain/fields';
import { compareText } from '@flight-school/domain/lists';

type Index = { key: string; record: StaffRecord }[];

// Neither records nor their maps change in place, so each is worked on once.
const keys = new WeakMap<StaffRecord, string>();
const indexes = new WeakMap<object, Index>();

function keyOf(record: StaffRecord): string {
  let key = keys.get(record);
  if (key === undefined) {
    const contact = 'contact' in record ? record.contact : '';
    const source = 'source' in record ? record.source : '';
    const digits = contact.replace(/\D+/g, '');
    key = searchKey(`${titleOf(record)} ${contact} ${digits} ${source}`);
    keys.set(record, key);
  }
  return key;
}

const buildIndex = (records: StaffRecord[]): Index =>
  records
    .map(record => ({ key: keyOf(record), record }))
    .sort((a, b) => compareText(a.key, b.key));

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
