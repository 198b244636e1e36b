import type {
  Aircraft,
  AircraftChanges,
  NewAircraft,
} from '@flight-school/domain/aircraft';
import { newShortId } from '../../db/ids';
import { toFlag } from '../../db/tables';
import { brokenRule } from '../../refusal';
import type { Unit } from '../../services';
import { announceWithdrawal } from '../booking/displacement';
import { getAircraft, listAircraft } from './aircraft';

async function save(unit: Unit, aircraft: Aircraft): Promise<Aircraft> {
  const isTaken = (await listAircraft(unit)).some(
    other =>
      other.id !== aircraft.id && other.registration === aircraft.registration,
  );
  if (isTaken) {
    throw brokenRule(
      'registration_taken',
      'Another aircraft has this registration',
    );
  }
  const row = {
    ...aircraft,
    intro: toFlag(aircraft.intro),
    active: toFlag(aircraft.active),
  };
  await unit.db
    .insertInto('aircraft')
    .values(row)
    // Rewriting the key would make SQLite scan every booking and log entry.
    .onConflict(conflict =>
      conflict.column('id').doUpdateSet({ ...row, id: undefined }),
    )
    .execute();
  return aircraft;
}

export function addAircraft(unit: Unit, input: NewAircraft): Promise<Aircraft> {
  return save(unit, {
    ...input,
    id: newShortId(),
    intro: input.intro ?? false,
    active: true,
  });
}

export async function changeAircraft(
  unit: Unit,
  id: string,
  changes: AircraftChanges,
): Promise<Aircraft> {
  const before = await getAircraft(unit, id);
  const after = await save(unit, { ...before, ...changes });
  if (before.active && !after.active) {
    await announceWithdrawal(unit, 'aircraftId', id);
  }
  return after;
}
