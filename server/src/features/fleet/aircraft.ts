import type { Aircraft } from '@flight-school/domain/aircraft';
import { lookup } from '../../db/gather';
import { statement } from '../../db/statement';
import { found } from '../../refusal';
import type { View } from '../../services';
import type { AircraftRow } from './tables';

const toAircraft = (row: AircraftRow): Aircraft => ({
  ...row,
  intro: row.intro === 1,
  active: row.active === 1,
});

const selectAircraft = lookup((db, id) =>
  db.selectFrom('aircraft').selectAll().where('id', '=', id),
);

export async function getAircraft({ db }: View, id: string): Promise<Aircraft> {
  const [row] = await selectAircraft(db, id);
  return toAircraft(found(row, 'aircraft'));
}

const selectFleet = statement(db =>
  db.selectFrom('aircraft').selectAll().orderBy('type').orderBy('registration'),
);

export async function listAircraft({ db }: View): Promise<Aircraft[]> {
  return (await selectFleet.all(db, {})).map(toAircraft);
}
