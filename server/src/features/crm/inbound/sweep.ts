import type { Entity } from '@flight-school/domain/crmRecords';
import type { Services } from '../../../services';
import type { CrmConnector } from '../connector';
import { isAheadOf, type Change } from '../records/dossierStore';
import { readState } from '../state';

/** Our records that the CRM no longer lists. */
export interface Loss {
  ids: string[];
  /** Too many to take for somebody's tidying up. */
  isMassive: boolean;
  /** Our sequence number when the listing began. */
  seq: number;
}

const isMassive = (missing: number, held: number): boolean =>
  missing >= 200 || (missing >= 5 && missing > held / 3);

async function listAllIds(
  crm: CrmConnector,
  entity: Entity,
): Promise<Set<string | null>> {
  const ids = new Set<string | null>();
  let after: string | null = null;
  do {
    const page = await crm.listIds(entity, after);
    page.crmIds.forEach(id => ids.add(id));
    after = page.next;
  } while (after !== null);
  return ids;
}

/** Rejects if any listing fails, so that nothing is concluded from part of one. */
export async function findLoss(
  services: Services,
  crm: CrmConnector,
  entities: Entity[],
): Promise<Loss> {
  const db = services.database.read;
  const { seq } = await readState(db);
  const loss: Loss = { ids: [], isMassive: false, seq };
  for (const entity of entities) {
    const listed = await listAllIds(crm, entity);
    const held = await db
      .selectFrom('crmRecords')
      .select(['id', 'crmId', 'seq'])
      .where('entity', '=', entity)
      .where('crmId', 'is not', null)
      .where(is =>
        is('confirmed', 'is not', null).or('problem', 'is not', null),
      )
      .execute();
    const missing = held.filter(
      row => row.seq <= seq && !listed.has(row.crmId),
    );
    loss.ids = loss.ids.concat(missing.map(({ id }) => id));
    loss.isMassive ||= isMassive(missing.length, held.length);
  }
  return loss;
}

/** Spares a record that was written while the CRM was being listed. */
export const sparingNewer =
  ({ seq }: Loss, change: Change): Change =>
  (dossier, now) => {
    if (!isAheadOf(dossier, seq)) {
      change(dossier, now);
    }
  };
