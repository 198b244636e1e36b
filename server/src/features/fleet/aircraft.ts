import type { Aircraft } from '@flight-school/domain/aircraft';
import { statement } from '../../db/statement';
import { found } from '../../refusal';
import type { View } from '../../services';
import type { AircraftRow } from './tables';

const toAircraft = (row: AircraftRow): Aircraft => ({
  ...row,
  intro: row.intro === 1,
  active: row.active === 1,
});

const selectAircraft = statement((db, { id }: { id: string }) =>
  db.selectFrom('aircraft').selectAll().where('id', '=', id),
);

export async function getAircraft({ db }: View, id: string): Promise<Aircraft> {
  return toAircraft(found(await selectAircraft.first(db, { id }), 'aircraft'));
}

export async function listAircraft({ db }: View): Promise<Aircraft[]> {
  const rows = await db
    .selectFrom('aircraft')
    .selectAll()
    .orderBy('type')
    .orderBy('registration')
    .execute();
  return rows.map(toAircraft);
}
