import type { Directory } from '@flight-school/domain/directory';
import { compareText } from '@flight-school/domain/lists';
import type { Schedule } from './schedule';

export interface GridRow {
  id: string;
  group: 'aircraft' | 'instructor';
  name: string;
  /** An aircraft's type. */
  detail: string | null;
  active: boolean;
}

/**
 * Aircraft by type, then instructors with `firstId` on top. One that is out of
 * service keeps its row while it has a booking that the reader can open.
 */
export function rowsOf(
  directory: Directory,
  schedule: Schedule,
  firstId: string | null,
): GridRow[] {
  const aircraft = [...directory.aircraft]
    .sort((a, b) => compareText(a.type, b.type))
    .map(({ id, registration, type, active }): GridRow => ({
      id,
      group: 'aircraft',
      name: registration,
      detail: type,
      active,
    }));
  const instructors = [...directory.instructors]
    .sort((a, b) => Number(b.id === firstId) - Number(a.id === firstId))
    .map(({ id, name, active }): GridRow => ({
      id,
      group: 'instructor',
      name,
      detail: null,
      active,
    }));
  return [...aircraft, ...instructors].filter(
    row =>
      row.active || schedule.taken.get(row.id)?.some(entry => entry.bookingId),
  );
}
