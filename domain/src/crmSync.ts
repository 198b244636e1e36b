import { z } from 'zod';
import {
  editableEntitySchema,
  entitySchema,
  recordSchemas,
} from './crmRecords';
import { freeText } from './fields';

/** Faults of the connection. The server retries these by itself. */
export const faultCodeSchema = z.enum(['unavailable', 'key_refused', 'halted']);
export type FaultCode = z.infer<typeof faultCodeSchema>;

/** Refusals of one edit. Nothing was written, and it waits for a person. */
export const refusalCodeSchema = z.enum([
  'invalid',
  'rejected',
  'forbidden',
  'unknown_assignee',
  'unknown_aircraft',
  'parent_missing',
  'parent_failed',
]);
export type RefusalCode = z.infer<typeof refusalCodeSchema>;

export const failureSchema = z.object({
  code: z.enum([...faultCodeSchema.options, ...refusalCodeSchema.options]),
  /** In English. For `invalid` and `rejected` it says more than the code does. */
  message: z.string(),
});
export type Failure = z.infer<typeof failureSchema>;

export const isFault = (code: Failure['code']): code is FaultCode =>
  faultCodeSchema.safeParse(code).success;

const { client, lead, serviceRequest, project, task, invoice } = recordSchemas;

// A union takes the first match, so an entity comes before those whose fields it includes.
const anyRecordSchema = z.union([
  lead,
  client,
  project,
  task,
  serviceRequest,
  invoice,
]);

export const editResultSchema = failureSchema.partial().extend({
  id: z.string(),
  status: z.enum(['synced', 'pending', 'error', 'conflict']),
  /** The record as it is now; null once removed, and absent for an invalid edit. */
  record: anyRecordSchema.nullish(),
});
export type EditResult = z.infer<typeof editResultSchema>;

export const editResultsSchema = z.object({
  results: z.array(editResultSchema),
});

export const recordChangeSchema = z.object({
  entity: entitySchema,
  recordId: z.string(),
  record: anyRecordSchema.nullable(),
});
export type RecordChange = z.infer<typeof recordChangeSchema>;

export const feedQuerySchema = z.object({ cursor: freeText(200).optional() });

export const feedSchema = z.object({
  changes: z.array(recordChangeSchema),
  cursor: z.string(),
  more: z.boolean(),
  /** The listing starts over: once `more` is false, drop the records that it did not name. */
  reset: z.boolean(),
});
export type Feed = z.infer<typeof feedSchema>;

export const haltSchema = z.object({
  /** Many records vanished; another CRM answers; or the CRM's settings were taken away. */
  reason: z.enum(['mass_loss', 'replaced', 'disconnected']),
  /** How many of our records are at stake. */
  missing: z.number(),
});
export type Halt = z.infer<typeof haltSchema>;

export const haltChoiceSchema = z.object({
  /** Remove the missing records here too, or keep them and send them as new ones. */
  choice: z.enum(['remove', 'keep']),
});
export type HaltChoice = z.infer<typeof haltChoiceSchema>['choice'];

export const syncStatusSchema = z.object({
  /** Null when no CRM is connected and the server is the record. */
  crm: z
    .object({
      name: z.string(),
      standIn: z.boolean(),
      /** Whether a write checks and sets in one step. Null until the CRM has answered. */
      guarded: z.boolean().nullable(),
    })
    .nullable(),
  lastAnswerAt: z.string().nullable(),
  /** Why the last reading of the CRM failed, if it did. */
  fault: failureSchema.nullable(),
  halt: haltSchema.nullable(),
  /** Edits of all staff that the server has yet to deliver. */
  waiting: z.number(),
  /** The oldest failed edits of all staff. The server's own have no author. */
  failures: z.array(
    failureSchema.extend({
      id: z.string(),
      entity: editableEntitySchema,
      recordId: z.string(),
      title: z.string(),
      authorId: z.string().nullable(),
      authorName: z.string().nullable(),
    }),
  ),
  /** Rows of the CRM that do not fit our fields. */
  unreadable: z.array(
    z.object({ entity: entitySchema, crmId: z.string(), message: z.string() }),
  ),
});
export type SyncStatus = z.infer<typeof syncStatusSchema>;

/** What the demo's stand-in CRM does to the next edit that reaches it. */
export const demoTroubleSchema = z.object({
  trouble: z.enum(['error', 'conflict']),
});
export type DemoTrouble = z.infer<typeof demoTroubleSchema>['trouble'];
