import { MAX_CRM_TEXT } from '@flight-school/domain/crmRecords';
import type { Db } from '../../../db/tables';
import type { Values } from './values';

interface Pair {
  id: string;
  theirs: string | null;
}

/** A field that holds one of our ids, and what the CRM knows the same thing by. */
interface Link {
  ours: string;
  theirs: string;
  find(db: Db, by: 'id' | 'theirs', values: string[]): Promise<Pair[]>;
}

const recordLink = (entity: 'client' | 'project'): Link => ({
  ours: `${entity}Id`,
  theirs: `${entity}CrmId`,
  find: (db, by, values) =>
    db
      .selectFrom('crmRecords')
      .select(['id', 'crmId as theirs'])
      .where('entity', '=', entity)
      .where(by === 'id' ? by : 'crmId', 'in', values)
      .execute(),
});

const LINKS: Link[] = [
  recordLink('client'),
  recordLink('project'),
  {
    ours: 'aircraftId',
    theirs: 'aircraftRegistration',
    find: (db, by, values) =>
      db
        .selectFrom('aircraft')
        .select(['id', 'registration as theirs'])
        .where(by === 'id' ? by : 'registration', 'in', values)
        .execute(),
  },
  {
    ours: 'assigneeId',
    theirs: 'assigneeEmail',
    find: (db, by, values) =>
      db
        .selectFrom('users')
        .select(['id', 'email as theirs'])
        .where(by === 'id' ? by : 'email', 'in', values)
        .where('erasedAt', 'is', null)
        .execute(),
  },
];

export const crmFieldOf = (field: string): string =>
  LINKS.find(({ ours }) => ours === field)?.theirs ?? field;

/** Our values in the CRM's terms. A reference to something unknown becomes null. */
export async function toCrmValues(db: Db, values: Values): Promise<Values> {
  const translated: Values = {};
  for (const [field, value] of Object.entries(values)) {
    const link = LINKS.find(({ ours }) => ours === field);
    translated[crmFieldOf(field)] =
      link && typeof value === 'string'
        ? ((await link.find(db, 'id', [value]))[0]?.theirs ?? null)
        : value;
  }
  return translated;
}

/** Whether the CRM's row names a project or client that we have yet to read. */
export const hasUnreadParent = (theirs: Values, ours: Values): boolean =>
  Boolean(theirs.projectCrmId ?? theirs.clientCrmId) &&
  !(ours.projectId ?? ours.clientId);

/** Marks the cut, so that nobody replaces the text believing that they saw all of it. */
const cutShort = (text: string): string =>
  text.length > MAX_CRM_TEXT
    ? `${text.slice(0, MAX_CRM_TEXT - 1).replace(/\p{Surrogate}$/u, '')}…`
    : text;

/** Prepares to translate these rows of one entity from the CRM's terms into ours. */
export async function translatorFor(
  db: Db,
  rows: Values[],
): Promise<(values: Values) => Values> {
  const links = new Map<string, { ours: string; ids: Map<unknown, string> }>();
  for (const link of LINKS.filter(({ theirs }) => theirs in (rows[0] ?? {}))) {
    const named = [...new Set(rows.map(row => row[link.theirs]))].filter(
      value => typeof value === 'string',
    );
    const pairs = named.length > 0 ? await link.find(db, 'theirs', named) : [];
    const ids = new Map(pairs.map(({ id, theirs }) => [theirs, id]));
    links.set(link.theirs, { ours: link.ours, ids });
  }
  return values => {
    const translated: Values = {};
    for (const [field, value] of Object.entries(values)) {
      const link = links.get(field);
      if (link) {
        translated[link.ours] = link.ids.get(value) ?? null;
      } else {
        translated[field] = typeof value === 'string' ? cutShort(value) : value;
      }
    }
    return translated;
  };
}
