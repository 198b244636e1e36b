import { titleOf, type StaffRecord } from '@flight-school/domain/crmRecords';
import { searchKey } from '@flight-school/domain/fields';

// Records never change in place, so each is folded once.
const keys = new WeakMap<StaffRecord, string>();

function keyOf(record: StaffRecord): string {
  let key = keys.get(record);
  if (key === undefined) {
    const contact = 'contact' in record ? record.contact : '';
    const source = 'source' in record ? record.source : '';
    const digits = contact.replace(/\D/g, '');
    key = searchKey(`${titleOf(record)} ${contact} ${digits} ${source}`);
    keys.set(record, key);
  }
  return key;
}

/** The records whose title, contact or source hold every word of `query`, in order of title. */
export function searchRecords<Item extends StaffRecord>(
  records: ReadonlyMap<string, Item>,
  query: string,
): Item[] {
  const words = searchKey(query).split(/\s+/).filter(Boolean);
  const found: [string, Item][] = [];
  for (const record of records.values()) {
    const key = keyOf(record);
    if (words.every(word => key.includes(word))) {
      found.push([key, record]);
    }
  }
  return found
    .sort(([a], [b]) => Number(a > b) - Number(a < b))
    .map(([, record]) => record);
}
