import type { FieldValues } from '@flight-school/domain/crmEdits';
import type { Failure } from '@flight-school/domain/crmSync';
import type { Db } from '../../../db/tables';
import { loadDossiers } from '../records/dossierStore';
import { toCrmValues } from '../records/translation';

/** Why an edit cannot go now. With no failure it only waits. */
interface Obstacle {
  failure: Failure | null;
  waitsFor: string | null;
}

const refusal = (code: Failure['code'], message: string): Obstacle => ({
  failure: { code, message },
  waitsFor: null,
});

async function checkProject(
  db: Db,
  projectId: string,
  hasCrm: boolean,
): Promise<Obstacle | null> {
  const [project] = await loadDossiers(db, [projectId]);
  if (project?.record.entity !== 'project' || !project.shown) {
    return refusal('parent_missing', 'The project no longer exists');
  }
  if (hasCrm ? project.record.crmId : project.record.confirmed) {
    return null;
  }
  const cause = project.openCreate?.failure;
  const message = `Its project has not reached the CRM: ${cause?.message}`;
  return {
    failure: cause ? { code: 'parent_failed', message } : null,
    waitsFor: projectId,
  };
}

export async function findObstacle(
  db: Db,
  { aircraftId = null, assigneeId = null, projectId }: FieldValues,
  hasCrm: boolean,
): Promise<Obstacle | null> {
  const known = await toCrmValues(db, { aircraftId, assigneeId });
  if (aircraftId && !known.aircraftRegistration) {
    return refusal('unknown_aircraft', 'The school has no such aircraft');
  }
  if (assigneeId && !known.assigneeEmail) {
    return refusal('unknown_assignee', 'The assignee is not a member');
  }
  return projectId ? checkProject(db, projectId, hasCrm) : null;
}
