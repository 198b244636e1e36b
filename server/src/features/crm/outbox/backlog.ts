import type { Services, Unit } from '../../../services';
import { changeEach, findRecordIds } from '../records/dossierStore';

/** Queues the records that were saved while no CRM was connected. */
export async function queueUnsentRecords(services: Services): Promise<void> {
  const ids = await findRecordIds(services.database.read, where =>
    where.and([
      where('crmId', 'is', null),
      where('confirmed', 'is not', null),
      where('dueAt', 'is', null),
    ]),
  );
  await changeEach(services, ids, (dossier, now) => {
    if (dossier.sendAsNew()) {
      dossier.resume(now);
    }
  });
}

/** Ends all backing off, for when the CRM answers again. */
export async function hurryOutbox({ db, now }: Unit): Promise<void> {
  await db
    .updateTable('crmRecords')
    .set({ dueAt: now })
    .where('dueAt', '>', now)
    .execute();
}
