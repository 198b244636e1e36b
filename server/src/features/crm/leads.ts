import { randomUUID } from 'node:crypto';
import {
  isOpenLead,
  type Client,
  type Lead,
} from '@flight-school/domain/crmRecords';
import type { Unit, View } from '../../services';
import { contactHint, normaliseContact } from '../people/contact';
import { contactsIn } from './records/contacts';
import { Dossier } from './records/dossier';
import { loadDossiers, saveDossiers } from './records/dossierStore';
import { SHOWN_COLUMNS, toRecord } from './records/rows';

type ContactRecord =
  ({ entity: 'client' } & Client) | ({ entity: 'lead' } & Lead);

/** The clients and leads with one of these contacts, however it is spelled; last changed first. */
export async function findRecordsByContact(
  { db, school }: View,
  contacts: string[],
): Promise<ContactRecord[]> {
  const normalise = (contact: string): string | null =>
    normaliseContact(contact, school.country);
  const wanted = contacts.flatMap(contact => normalise(contact) ?? []);
  if (wanted.length === 0) {
    return [];
  }
  const hints = wanted.map(contactHint);
  const rows = await db
    .selectFrom('crmRecords')
    .select(SHOWN_COLUMNS)
    .where(is => is('contactHint', 'in', hints).or('secondHint', 'in', hints))
    .orderBy('seq', 'desc')
    .execute();
  return rows
    .map(row => ({ entity: row.entity, ...toRecord(row, '') }) as ContactRecord)
    .filter(({ contact }) =>
      contactsIn(contact).some(part => wanted.includes(normalise(part) ?? '')),
    );
}

/** The id of the open lead with this contact, left as it is, or of a new one. */
export async function linkIntroLead(
  unit: Unit,
  { name, contact }: Pick<Lead, 'name' | 'contact'>,
): Promise<string> {
  const open = (await findRecordsByContact(unit, [contact])).find(
    record => record.entity === 'lead' && isOpenLead(record),
  );
  if (open) {
    return open.id;
  }
  const lead = Dossier.blank('lead', randomUUID());
  const changes = { name, contact, status: 'new', source: 'Intro flight' };
  lead.add({ id: randomUUID(), op: 'create', base: {}, changes }, null);
  lead.resume(unit.now);
  await saveDossiers(unit, [lead]);
  return lead.record.id;
}

/** Moves a new or contacted lead on, and leaves any other, or a removed one, alone. */
export async function markIntroBooked(
  unit: Unit,
  leadId: string,
): Promise<void> {
  const [lead] = await loadDossiers(unit.db, [leadId]);
  const status = lead?.shown?.status;
  if (lead && (status === 'new' || status === 'contacted')) {
    const move = { base: { status }, changes: { status: 'intro_booked' } };
    lead.add({ id: randomUUID(), op: 'update', ...move }, null);
    lead.resume(unit.now);
    await saveDossiers(unit, [lead]);
  }
}
