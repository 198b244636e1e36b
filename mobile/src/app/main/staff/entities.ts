import {
  invoiceStatusSchema,
  leadStatusSchema,
  projectStatusSchema,
  serviceStatusSchema,
  taskStatusSchema,
  type Entity,
  type RecordOf,
  type StaffRecord,
} from '@flight-school/domain/crmRecords';
import { invoiceStatusOn } from '@flight-school/domain/crmInvoices';
import type { IconName } from '../../../components';
import type { Tone } from '../../../styles/palette';

type KeysOf<Union> = Union extends unknown ? keyof Union : never;
export type FieldName = Exclude<
  KeysOf<StaffRecord>,
  'id' | 'crmId' | 'syncState' | 'updatedAt' | 'currency'
>;
export type Status = RecordOf<Exclude<Entity, 'client'>>['status'];
export type Values = Readonly<Record<string, string | number | null>>;

/** All that the list, the detail and the form need to know of an entity. */
interface EntitySpec<Field = FieldName> {
  icon: IconName;
  tone: Tone;
  /** In the order of the form. The first is the title. */
  fields: readonly Field[];
  /** The fields over and under a row's title. */
  caption: readonly Field[];
  detail: readonly Field[];
  statuses: readonly Status[];
  /** The records listed on this one's screen, and their field that names it. */
  children?: { entity: 'invoice' | 'task'; by: 'clientId' | 'projectId' };
}

const specs: { [E in Entity]: EntitySpec<keyof RecordOf<E> & FieldName> } = {
  client: {
    icon: 'account-tie-outline',
    tone: 'accent',
    fields: ['name', 'contact'],
    caption: [],
    detail: ['contact'],
    statuses: [],
    children: { entity: 'invoice', by: 'clientId' },
  },
  lead: {
    icon: 'account-arrow-right-outline',
    tone: 'blue',
    fields: ['name', 'contact', 'source', 'status'],
    caption: ['source'],
    detail: ['contact'],
    statuses: leadStatusSchema.options,
  },
  invoice: {
    icon: 'receipt-text-outline',
    tone: 'teal',
    fields: ['number', 'clientId', 'amount', 'dueOn', 'status'],
    caption: ['dueOn'],
    detail: ['amount', 'clientId'],
    statuses: invoiceStatusSchema.options,
  },
  serviceRequest: {
    icon: 'wrench-outline',
    tone: 'orange',
    fields: ['title', 'aircraftId', 'status'],
    caption: ['aircraftId'],
    detail: [],
    statuses: serviceStatusSchema.options,
  },
  project: {
    icon: 'folder-outline',
    tone: 'violet',
    fields: ['name', 'status'],
    caption: [],
    detail: [],
    statuses: projectStatusSchema.options,
    children: { entity: 'task', by: 'projectId' },
  },
  task: {
    icon: 'checkbox-marked-circle-outline',
    tone: 'accent',
    fields: ['title', 'projectId', 'assigneeId', 'dueOn', 'status'],
    caption: ['dueOn'],
    detail: ['projectId', 'assigneeId'],
    statuses: taskStatusSchema.options,
  },
};
export const ENTITIES: Record<Entity, EntitySpec> = specs;

/** `next` is where one tap on a row moves the record. */
export const STATUSES: Record<Status, { tone: Tone; next?: Status }> = {
  new: { tone: 'accent', next: 'contacted' },
  contacted: { tone: 'blue', next: 'intro_booked' },
  intro_booked: { tone: 'violet', next: 'won' },
  won: { tone: 'success' },
  lost: { tone: 'neutral' },
  issued: { tone: 'blue' },
  paid: { tone: 'success' },
  overdue: { tone: 'error' },
  open: { tone: 'accent', next: 'in_progress' },
  in_progress: { tone: 'blue', next: 'done' },
  planned: { tone: 'accent', next: 'active' },
  active: { tone: 'blue', next: 'done' },
  todo: { tone: 'accent', next: 'doing' },
  doing: { tone: 'blue', next: 'done' },
  done: { tone: 'success' },
};

export function statusOf(record: StaffRecord, today: string): Status | null {
  if ('amount' in record) {
    return invoiceStatusOn(record, today);
  }
  return 'status' in record ? record.status : null;
}

export const isOverdueTask = (record: StaffRecord, today: string): boolean =>
  'assigneeId' in record &&
  record.status !== 'done' &&
  (record.dueOn ?? today) < today;

/** The screen that lists each entity. */
export const LISTS = {
  Clients: 'client',
  Leads: 'lead',
  Invoices: 'invoice',
  ServiceRequests: 'serviceRequest',
  Projects: 'project',
  Tasks: 'task',
} as const satisfies Record<string, Entity>;
export type ListName = keyof typeof LISTS;
