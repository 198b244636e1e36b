import {
  fromMinorUnits,
  invoiceStatusOn,
} from '@flight-school/domain/crmInvoices';
import type { StaffRecord } from '@flight-school/domain/crmRecords';
import { toIso } from '@flight-school/domain/time';
import type { EditRow, RecordRow } from '../tables';
import { hintsOf } from './contacts';
import { Dossier, isOpenEdit, type StoredEdit } from './dossier';

const toJson = (value: object | null): string | null =>
  value && JSON.stringify(value);

export const fromJson = <Value>(json: string | null): Value | null =>
  json === null ? null : JSON.parse(json);

export function toDossier(row: RecordRow, editRows: EditRow[]): Dossier {
  const { id, entity, crmId, crmKey, problem } = row;
  const { dueAt, faults, waitsFor, leaseToken, leaseUntil } = row;
  return new Dossier(
    {
      id,
      entity,
      crmId,
      crmKey,
      problem,
      confirmed: fromJson(row.confirmed),
      cleaned: JSON.parse(row.cleaned),
    },
    { dueAt, faults, waitsFor, leaseToken, leaseUntil },
    editRows.map(edit => ({
      ...(fromJson(edit.content) as StoredEdit),
      id: edit.id,
      authorId: edit.authorId,
      state: edit.state,
      failure: fromJson(edit.failure),
    })),
  );
}

export function recordColumns(
  dossier: Dossier,
): Omit<RecordRow, 'seq' | 'updatedAt'> {
  const { record, schedule, shown, syncState } = dossier;
  const isBusy = dossier.hasWork || schedule.leaseToken !== null;
  const { contactHint, secondHint } = hintsOf(String(shown?.contact ?? ''));
  // Spelled out, because a first sync runs this for every record and spreading is slow.
  return {
    id: record.id,
    entity: record.entity,
    crmId: record.crmId,
    crmKey: record.crmKey,
    problem: record.problem,
    faults: schedule.faults,
    waitsFor: schedule.waitsFor,
    leaseToken: schedule.leaseToken,
    leaseUntil: schedule.leaseUntil,
    confirmed: toJson(record.confirmed),
    cleaned: JSON.stringify(record.cleaned),
    shown: toJson(shown),
    syncState,
    contactHint,
    secondHint,
    dueAt: isBusy ? schedule.dueAt : null,
  };
}

export function editColumns(
  edit: StoredEdit,
): Pick<EditRow, 'id' | 'authorId' | 'state' | 'failure' | 'content'> {
  const { id, authorId, state, failure, ...content } = edit;
  return {
    id,
    authorId,
    state,
    failure: toJson(failure),
    content: isOpenEdit(edit) ? JSON.stringify(content) : null,
  };
}

export const SHOWN_COLUMNS = [
  'id',
  'entity',
  'crmId',
  'shown',
  'syncState',
  'updatedAt',
] as const;

type ShownRow = Pick<RecordRow, (typeof SHOWN_COLUMNS)[number]>;

function invoiceJson(shown: string, today: string): string {
  const { amountMinor, ...values } = JSON.parse(shown);
  values.amount = fromMinorUnits(amountMinor, values.currency);
  values.status = invoiceStatusOn(values, today);
  return JSON.stringify(values);
}

/** The record as phones get it; null once removed. Its values are stored as JSON, and go out unparsed. */
export function recordJson(row: ShownRow, today: string): string {
  const { id, crmId, syncState, shown } = row;
  if (shown === null) {
    return 'null';
  }
  const values = row.entity === 'invoice' ? invoiceJson(shown, today) : shown;
  const sync = `"syncState":"${syncState}","updatedAt":"${toIso(row.updatedAt)}"`;
  // Our ids are UUIDs, so only the CRM's needs escaping.
  return `{"id":"${id}","crmId":${JSON.stringify(crmId)},${sync},${values.slice(1)}`;
}

export const toRecord = (row: ShownRow, today: string): StaffRecord | null =>
  JSON.parse(recordJson(row, today));
