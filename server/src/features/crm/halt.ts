import { randomUUID } from 'node:crypto';
import { entitySchema } from '@flight-school/domain/crmRecords';
import type { HaltChoice } from '@flight-school/domain/crmSync';
import { Refusal, wrongStatus } from '../../refusal';
import type { Services, Unit } from '../../services';
import { findLoss, sparingNewer, type Loss } from './inbound/sweep';
import { haltOf, type CrmLink } from './link';
import { hurryOutbox, queueUnsentRecords } from './outbox/backlog';
import type { Dossier } from './records/dossier';
import { changeAll, findRecordIds } from './records/dossierStore';
import { changeConnection, NEVER_CONNECTED, readConnection } from './state';

export const crmUnreachable = (message: string): Refusal =>
  new Refusal(502, { code: 'crm_unavailable', message });

function unlink(dossier: Dossier, choice: HaltChoice): void {
  // Invoices belong to the CRM, and cannot be sent to one.
  if (choice === 'remove' || dossier.record.entity === 'invoice') {
    dossier.remove();
  } else {
    // Under its old key the CRM would answer with the old record, or that it is gone.
    dossier.record.crmKey = randomUUID();
  }
  Object.assign(dossier.record, { crmId: null, problem: null, cleaned: {} });
  dossier.release();
}

async function listLoss(services: Services, link: CrmLink): Promise<Loss> {
  try {
    await link.verify();
    return await findLoss(services, link.connector, entitySchema.options);
  } catch (error) {
    throw crmUnreachable(link.explain(error).message);
  }
}

async function decideLoss(
  unit: Unit,
  loss: Loss,
  choice: HaltChoice,
): Promise<void> {
  const decide = (dossier: Dossier): void =>
    choice === 'remove' ? dossier.remove() : unlink(dossier, choice);
  await changeAll(unit, loss.ids, sparingNewer(loss, decide));
  await changeConnection(unit, { halt: null });
}

async function leaveInstallation(
  unit: Unit,
  choice: HaltChoice,
): Promise<void> {
  const ids = await findRecordIds(unit.db, is => is('crmId', 'is not', null));
  await changeAll(unit, ids, dossier => unlink(dossier, choice));
  await changeConnection(unit, NEVER_CONNECTED);
}

/**
 * The decision is one write, however many records it touches: after half of a
 * "keep", the next poll could take the rest for a small loss and remove them.
 */
export async function resolveHalt(
  services: Services,
  link: CrmLink | null,
  choice: HaltChoice,
): Promise<void> {
  const hasCrm = link !== null;
  const reason = haltOf(await readConnection(services.database.read), hasCrm);
  if (!reason) {
    throw wrongStatus('Sync is not halted');
  }
  const loss =
    link && reason === 'mass_loss' && (await listLoss(services, link));
  await services.write(async unit => {
    if (haltOf(await readConnection(unit.db), hasCrm) !== reason) {
      throw wrongStatus('This halt has just ended');
    }
    await (loss
      ? decideLoss(unit, loss, choice)
      : leaveInstallation(unit, choice));
    await hurryOutbox(unit);
  });
  if (link) {
    await queueUnsentRecords(services);
  }
}
