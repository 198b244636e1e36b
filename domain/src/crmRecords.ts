import { z } from 'zod';
import { dateSchema, freeText, idSchema, requiredText } from './fields';

export const editableEntitySchema = z.enum([
  'client',
  'lead',
  'serviceRequest',
  'project',
  'task',
]);
export type EditableEntity = z.infer<typeof editableEntitySchema>;

/** Parents come before the entities that refer to them. */
export const entitySchema = z.enum([
  ...editableEntitySchema.options,
  'invoice',
]);
export type Entity = z.infer<typeof entitySchema>;

export const syncStateSchema = z.enum(['synced', 'pending', 'error']);
export type SyncState = z.infer<typeof syncStateSchema>;

export const leadStatusSchema = z.enum([
  'new',
  'contacted',
  'intro_booked',
  'won',
  'lost',
]);
export type LeadStatus = z.infer<typeof leadStatusSchema>;

export const invoiceStatusSchema = z.enum(['issued', 'paid', 'overdue']);
export type InvoiceStatus = z.infer<typeof invoiceStatusSchema>;

export const serviceStatusSchema = z.enum(['open', 'in_progress', 'done']);
export type ServiceStatus = z.infer<typeof serviceStatusSchema>;

export const projectStatusSchema = z.enum(['planned', 'active', 'done']);
export type ProjectStatus = z.infer<typeof projectStatusSchema>;

export const taskStatusSchema = z.enum(['todo', 'doing', 'done']);
export type TaskStatus = z.infer<typeof taskStatusSchema>;

/** Longer text from the CRM is shown cut short, which bounds what a phone stores under one key. */
export const MAX_CRM_TEXT = 1000;

// Records hold what the CRM holds, which may be more than our forms accept.
// Missing text is '', and a missing reference or date is null.
const syncedSchema = z.object({
  id: z.string(),
  crmId: z.string().nullable(),
  syncState: syncStateSchema,
  updatedAt: z.string(),
});

const clientSchema = syncedSchema.extend({
  name: z.string(),
  contact: z.string(),
});

export const recordSchemas = {
  client: clientSchema,
  lead: clientSchema.extend({ status: leadStatusSchema, source: z.string() }),
  serviceRequest: syncedSchema.extend({
    aircraftId: z.string().nullable(),
    title: z.string(),
    status: serviceStatusSchema,
  }),
  project: syncedSchema.extend({
    name: z.string(),
    status: projectStatusSchema,
  }),
  task: syncedSchema.extend({
    projectId: z.string().nullable(),
    /** Null when the CRM's assignee is nobody, or not a member of the school. */
    assigneeId: z.string().nullable(),
    title: z.string(),
    dueOn: z.string().nullable(),
    status: taskStatusSchema,
  }),
  invoice: syncedSchema.extend({
    clientId: z.string().nullable(),
    number: z.string(),
    amount: z.number(),
    currency: z.string(),
    dueOn: z.string(),
    status: invoiceStatusSchema,
  }),
};
export type RecordOf<E extends Entity> = z.infer<(typeof recordSchemas)[E]>;
export type StaffRecord = RecordOf<Entity>;
export type Client = RecordOf<'client'>;
export type Lead = RecordOf<'lead'>;
export type Invoice = RecordOf<'invoice'>;

const nameSchema = requiredText(200);
const contactSchema = freeText(254);

/** What staff may write, for the forms and the server alike. */
export const fieldSchemas = {
  client: z.strictObject({ name: nameSchema, contact: contactSchema }),
  lead: z.strictObject({
    name: nameSchema,
    contact: contactSchema,
    status: leadStatusSchema,
    source: freeText(100),
  }),
  serviceRequest: z.strictObject({
    aircraftId: idSchema.nullable(),
    title: nameSchema,
    status: serviceStatusSchema,
  }),
  project: z.strictObject({ name: nameSchema, status: projectStatusSchema }),
  task: z.strictObject({
    projectId: idSchema.nullable(),
    assigneeId: idSchema,
    title: nameSchema,
    dueOn: dateSchema.nullable(),
    status: taskStatusSchema,
  }),
};
export type FieldsOf<E extends EditableEntity> = z.infer<
  (typeof fieldSchemas)[E]
>;

/** What a new record holds in the fields that its create leaves out. */
export const FIELD_DEFAULTS = {
  client: { contact: '' },
  lead: { contact: '', status: 'new', source: '' },
  serviceRequest: { aircraftId: null, status: 'open' },
  project: { status: 'planned' },
  task: { projectId: null, dueOn: null, status: 'todo' },
} satisfies { [E in EditableEntity]: Partial<FieldsOf<E>> };

/** What a record, or a set of its values, is called in a list. */
export const titleOf = (values: Record<string, unknown>): string =>
  String(values.name ?? values.title ?? values.number ?? '');

export const isOpenLead = ({ status }: Pick<Lead, 'status'>): boolean =>
  status !== 'won' && status !== 'lost';
