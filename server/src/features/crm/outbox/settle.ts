import { isFault } from '@flight-school/domain/crmSync';
import type { Unit } from '../../../services';
import type { Dossier } from '../records/dossier';
import { loadDossiers, saveDossiers } from '../records/dossierStore';
import { changeConnection, readConnection } from '../state';
import { hurryOutbox } from './backlog';
import { backOff } from './claim';
import type { Job, Outcome } from './delivery';

function applyAnswer(dossier: Dossier, editId: string, outcome: Outcome): void {
  // Missing if it was discarded meanwhile. What the CRM holds is worth keeping even so.
  const edit = dossier.edits.find(({ id }) => id === editId);
  if (outcome.kind === 'gone') {
    dossier.remove();
  } else if (outcome.kind === 'failed') {
    if (edit) {
      dossier.mark(edit, 'refused', outcome.failure);
    }
  } else {
    dossier.confirm(outcome.crmId, outcome.values);
    if (!edit) {
      dossier.endIfArrived();
    } else if (outcome.kind === 'lost') {
      dossier.mark(edit, 'conflict');
    } else {
      dossier.succeed(edit, outcome.kind === 'written');
    }
  }
}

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

  applyAnswer(dossier, job.editId, outcome);
  dossier.schedule.faults = 0;
  dossier.resume(unit.now);
  await saveDossiers(unit, [dossier]);

  const { fault } = await readConnection(unit.db);
  const isBack = fault !== null && isFault(fault.code);
  await changeConnection(unit, {
    lastAnswerAt: unit.now,
    fault: isBack ? null : fault,
  });
  if (isBack) {
    await hurryOutbox(unit);
  }
}
