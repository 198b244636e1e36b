import { isFault } from '@flight-school/domain/crmSync';
import type { Unit } from '../../../services';
import { isOpenEdit } from '../records/dossier';
import { loadDossiers, saveDossiers } from '../records/dossierStore';
import { changeConnection } from '../state';
import { backOff } from './claim';
import type { Job, Outcome } from './delivery';

/** Stores a job's outcome, unless another worker has taken the record over. */
export async function settleJob(
  unit: Unit,
  job: Job,
  outcome: Outcome,
): Promise<void> {
  const [dossier] = await loadDossiers(unit.db, [job.recordId]);
  if (dossier?.schedule.leaseToken !== job.leaseToken) {
    return;
  }
  dossier.release();

  if (outcome.kind === 'failed' && isFault(outcome.failure.code)) {
    backOff(dossier, outcome.failure, unit.now);
    if (outcome.failure.code !== 'halted') {
      await changeConnection(unit, { fault: outcome.failure });
    }
    return saveDossiers(unit, [dossier]);
  }

  // Missing if it was discarded meanwhile. What the CRM holds is worth keeping even so.
  const edit = dossier.edits.find(
    open => open.id === job.editId && isOpenEdit(open),
  );
  if (outcome.kind === 'gone') {
    dossier.remove();
  } else if (outcome.kind !== 'failed') {
    dossier.confirm(outcome.crmId, outcome.values);
  }
  if (edit && outcome.kind === 'failed') {
    dossier.mark(edit, 'refused', outcome.failure);
  } else if (edit && (outcome.kind === 'lost' || outcome.kind === 'gone')) {
    dossier.mark(edit, 'conflict');
  } else if (edit) {
    dossier.succeed(edit, outcome.kind === 'written');
  }
  dossier.schedule.faults = 0;
  dossier.resume(unit.now);
  await saveDossiers(unit, [dossier]);
  await changeConnection(unit, { lastAnswerAt: unit.now, fault: null });
}
