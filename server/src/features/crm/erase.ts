import type { Unit } from '../../services';
import { findDossiers, saveDossiers } from './records/dossierStore';

/** Changes nothing in the CRM, whose assignee now reads as no member of the school. */
export async function unassignTasksOf(
  unit: Unit,
  userId: string,
): Promise<void> {
  const tasks = await findDossiers(unit.db, where =>
    where('entity', '=', 'task').and('confirmed', 'like', `%${userId}%`),
  );
  for (const { record } of tasks) {
    if (record.confirmed?.assigneeId === userId) {
      record.confirmed = { ...record.confirmed, assigneeId: null };
    }
  }
  await saveDossiers(unit, tasks);
}
