import type { Unit, View } from '../../services';
import { releaseReservation } from '../booking/reservations';
import { contactHint, normaliseContact } from '../people/contact';

/** The ids of requests with one of these contacts, however it is spelled. */
export async function findIntrosByContact(
  { db, school }: View,
  contacts: string[],
): Promise<string[]> {
  const keyOf = (contact: string): string | null =>
    normaliseContact(contact, school.country);
  const wanted = contacts.flatMap(contact => keyOf(contact) ?? []);
  // A stored key may predate a change of the school's country.
  const rows = await db
    .selectFrom('introBookings')
    .select(['id', 'contact', 'contactKey'])
    .where(eb =>
      eb.or(
        wanted.map(key => eb('contactKey', 'like', `%${contactHint(key)}`)),
      ),
    )
    .execute();
  return rows
    .filter(row =>
      wanted.some(key => key === row.contactKey || key === keyOf(row.contact)),
    )
    .map(({ id }) => id);
}

/** Frees their time too. Gives their ids. */
export async function eraseIntrosOf(
  unit: Unit,
  contacts: string[],
): Promise<string[]> {
  const ids = await findIntrosByContact(unit, contacts);
  for (const id of ids) {
    await releaseReservation(unit, id);
    await unit.db.deleteFrom('introBookings').where('id', '=', id).execute();
  }
  return ids;
}
