import { z } from 'zod';
import {
  editableEntitySchema,
  FIELD_DEFAULTS,
  fieldSchemas,
  MAX_CRM_TEXT,
  type EditableEntity,
} from './crmRecords';
import { idSchema } from './fields';

export type FieldValues = Record<string, string | null>;

export interface Edit {
  id: string;
  entity: EditableEntity;
  op: 'create' | 'update';
  recordId: string;
  /** What the user saw in the changed fields; empty on a create. */
  base: FieldValues;
  changes: FieldValues;
  /** False only asks how the edit stands; otherwise sending a failed edit again retries it. */
  retry?: boolean;
}

const envelopeSchema = z.object({
  id: z.guid(),
  entity: editableEntitySchema,
  op: z.enum(['create', 'update']),
  recordId: z.guid(),
  base: z.record(z.string(), z.unknown()).default({}),
  changes: z.record(z.string(), z.unknown()),
  retry: z.boolean().optional(),
});
type Envelope = z.infer<typeof envelopeSchema>;

const seenValueSchema = z
  .string('Give the value that was seen before the edit')
  .max(MAX_CRM_TEXT)
  .nullable();

function contentSchema({ entity, op, changes }: Envelope): z.ZodType {
  const fields: z.ZodObject = fieldSchemas[entity];
  if (op === 'create') {
    return z.object({ base: z.object({}), changes: fields });
  }
  const changed = Object.keys(fields.shape).filter(field => field in changes);
  return z.object({
    changes: fields
      .partial()
      .refine(() => changed.length > 0, 'Change at least one field'),
    base: z.object(
      Object.fromEntries(changed.map(field => [field, seenValueSchema])),
    ),
  });
}

/** Checks an edit against its entity's fields, and completes a create with the defaults. */
export const editSchema = envelopeSchema.transform((sent, context): Edit => {
  const defaults = sent.op === 'create' ? FIELD_DEFAULTS[sent.entity] : {};
  const content = contentSchema(sent).safeParse({
    base: sent.base,
    changes: { ...defaults, ...sent.changes },
  });
  if (!content.success) {
    content.error.issues.forEach(issue => context.addIssue({ ...issue }));
    return z.NEVER;
  }
  return { ...sent, ...(content.data as Pick<Edit, 'base' | 'changes'>) };
});

export const MAX_EDITS_PER_REQUEST = 500;

/** Items are checked one by one, so that a bad one fails alone. */
export const editBatchSchema = z.object({
  edits: z.array(z.unknown()).max(MAX_EDITS_PER_REQUEST),
});

export const editIdsSchema = z.object({
  ids: z.array(idSchema).min(1).max(MAX_EDITS_PER_REQUEST),
});

/** The `base` and `changes` that turn what the user saw into what they want. */
export function differenceOf(
  seen: Record<string, unknown>,
  wanted: Partial<FieldValues>,
): Pick<Edit, 'base' | 'changes'> {
  const base: FieldValues = {};
  const changes: FieldValues = {};
  for (const [field, value] of Object.entries(wanted)) {
    if (value !== undefined && value !== seen[field]) {
      base[field] = seen[field] as string | null;
      changes[field] = value;
    }
  }
  return { base, changes };
}

/**
 * The fields still to write, given what the CRM holds. Null is a conflict:
 * some field holds neither the base nor the wanted value.
 */
export function fieldsToWrite(
  { base, changes }: Pick<Edit, 'base' | 'changes'>,
  held: Record<string, unknown>,
): string[] | null {
  const differing = Object.keys(changes).filter(
    field => held[field] !== changes[field],
  );
  return differing.every(field => held[field] === base[field])
    ? differing
    : null;
}
