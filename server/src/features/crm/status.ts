import { titleOf, type EditableEntity } from '@flight-school/domain/crmRecords';
import type { Failure, SyncStatus } from '@flight-school/domain/crmSync';
import { toIsoOrNull } from '@flight-school/domain/time';
import type { Db } from '../../db/tables';
import type { CrmConnector } from './connector';
import { haltOf } from './link';
import { fromJson } from './records/rows';
import type { Values } from './records/values';
import { StandInCrm } from './standIn/standInCrm';
import { readConnection, type Connection } from './state';

const LISTED = 50;

async function listFailures(db: Db): Promise<SyncStatus['failures']> {
  const rows = await db
    .selectFrom('crmEdits as edit')
    .innerJoin('crmRecords as record', 'record.id', 'edit.recordId')
    .leftJoin('users', 'users.id', 'edit.authorId')
    .select(['edit.id', 'edit.authorId', 'edit.failure'])
    .select(['record.id as recordId', 'record.entity', 'record.shown'])
    .select('users.name as authorName')
    .where('edit.content', 'is not', null)
    .where('edit.failure', 'is not', null)
    .orderBy('edit.createdAt')
    .orderBy('edit.position')
    .limit(LISTED)
    .execute();
  return rows.map(({ failure, shown, entity, ...row }) => ({
    ...row,
    ...(fromJson(failure) as Failure),
    entity: entity as EditableEntity,
    title: titleOf(fromJson<Values>(shown) ?? {}),
  }));
}

async function countWaiting(db: Db): Promise<number> {
  const { count } = await db
    .selectFrom('crmEdits')
    .select(({ fn }) => fn.countAll().as('count'))
    .where('content', 'is not', null)
    .where('state', '!=', 'refused')
    .executeTakeFirstOrThrow();
  return Number(count);
}

function listUnreadable(db: Db): Promise<SyncStatus['unreadable']> {
  return db
    .selectFrom('crmRecords')
    .select(['entity', 'crmId', 'problem as message'])
    .where('problem', 'is not', null)
    .$narrowType<{ crmId: string; message: string }>()
    .limit(LISTED)
    .execute();
}

async function describeHalt(
  db: Db,
  connection: Connection,
  hasCrm: boolean,
): Promise<SyncStatus['halt']> {
  const reason = haltOf(connection, hasCrm);
  if (reason === null || reason === 'mass_loss') {
    return connection.halt;
  }
  const { count } = await db
    .selectFrom('crmRecords')
    .select(({ fn }) => fn.count('crmId').as('count'))
    .where('confirmed', 'is not', null)
    .executeTakeFirstOrThrow();
  return { reason, missing: Number(count) };
}

export async function readStatus(
  db: Db,
  crm: CrmConnector | undefined,
): Promise<SyncStatus> {
  const connection = await readConnection(db);
  const { guarded, lastAnswerAt, fault } = connection;
  return {
    crm: crm
      ? { name: crm.name, standIn: crm instanceof StandInCrm, guarded }
      : null,
    lastAnswerAt: toIsoOrNull(lastAnswerAt),
    fault: crm ? fault : null,
    halt: await describeHalt(db, connection, crm !== undefined),
    waiting: await countWaiting(db),
    failures: await listFailures(db),
    unreadable: await listUnreadable(db),
  };
}
