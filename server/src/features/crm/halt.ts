import { entitySchema } from '@flight-school/domain/crmRecords';
import type { HaltChoice } from '@flight-school/domain/crmSync';
import { Refusal, wrongStatus } from '../../refusal';
import type { Services } from '../../services';
import { findLoss, settleLoss } from './inbound/sweep';
import { haltOf, type CrmLink } from './link';
import { hurryOutbox, queueUnsentRecords } from './outbox/backlog';
import type { Dossier } from './records/dossier';
import { changeEach, findRecordIds } from './records/dossierStore';
import { changeConnection, NEVER_CONNECTED, readConnection } from './state';

export const crmUnreachable = (message: string): Refusal =>
  new Refusal(502, { code: 'crm_unavailable', message });

function unlink(dossier: Dossier, choice: HaltChoice): void {
  // Invoices belong to the CRM, and cannot be sent to one.
  if (choice === 'remove' || dossier.record.entity === 'invoice') {
    dossier.remove();
  }
  Object.assign(dossier.record, { crmId: null, problem: null, cleaned: {} });
  dossier.release();
}

async function resolveLoss(
  services: Services,
  link: CrmLink,
  choice: HaltChoice,
): Promise<void> {
  const loss = await link
    .verify()
    .then(() => findLoss(services, link.connector, entitySchema.options))
    .catch(error =>
      Promise.reject(crmUnreachable(link.explain(error).message)),
    );
  await settleLoss(services, loss, dossier =>
    choice === 'remove' ? dossier.remove() : unlink(dossier, choice),
  );
  await services.write(unit => changeConnection(unit, { halt: null }));
}

async function leaveInstallation(
  services: Services,
  choice: HaltChoice,
): Promise<void> {
  const ids = await findRecordIds(services.database.read, where =>
    where('crmId', 'is not', null),
  );
  await changeEach(services, ids, dossier => unlink(dossier, choice));
  await services.write(unit => changeConnection(unit, NEVER_CONNECTED));
}

/** The halt is lifted last, so an interrupted decision is simply asked for again. */
export async function resolveHalt(
  services: Services,
  link: CrmLink | null,
  choice: HaltChoice,
): Promise<void> {
  const connection = await readConnection(services.database.read);
  const reason = haltOf(connection, link !== null);
  if (!reason) {
    throw wrongStatus('Sync is not halted');
  }
  await (link && reason === 'mass_loss'
    ? resolveLoss(services, link, choice)
    : leaveInstallation(services, choice));
  if (link) {
    await queueUnsentRecords(services);
  }
  await services.write(hurryOutbox);
}
