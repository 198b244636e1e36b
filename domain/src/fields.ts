import { z } from 'zod';

// PostgreSQL cannot store NUL, and UTF-8 cannot carry half a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

/** Options for `.refine`: the API shows `message`, the app translates `rule`. */
export function fieldRule(
  rule: string,
  message: string,
  field?: string,
): { message: string; params: { rule: string }; path: string[] } {
  return { message, params: { rule }, path: field ? [field] : [] };
}

/** Trimmed text that may be empty. */
export function freeText(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(
      value => !UNSTORABLE.test(value),
      fieldRule('unstorable', 'Contains a character that cannot be stored'),
    );
}

export function requiredText(maxLength: number): z.ZodString {
  return freeText(maxLength).min(1);
}

const inCalendarRange = (value: string): boolean =>
  value >= '1900' && value < '2200';
const yearRule = fieldRule('year', 'The year must be from 1900 to 2199');

export const idSchema = z.string().regex(/^[\w-]{1,64}$/, 'Not an id');
export const idParamsSchema = z.object({ id: idSchema });
export const dateSchema = z.iso.date().refine(inCalendarRange, yearRule);
export const instantSchema = z.iso
  .datetime({ offset: true })
  .refine(inCalendarRange, yearRule);
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email());
export const doneSchema = z.object({ done: z.literal(true) });
export const DONE = { done: true } as const;

export const pageQuerySchema = z.object({
  cursor: freeText(600).optional(),
  limit: z.coerce.number().int().min(1).max(500).default(50),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

/** `userId` asks about another member instead of the caller. */
export const memberQuerySchema = z.object({ userId: idSchema.optional() });
export const memberPageQuerySchema = pageQuerySchema.extend(
  memberQuerySchema.shape,
);

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{
  items: z.ZodArray<Item>;
  nextCursor: z.ZodNullable<z.ZodString>;
}> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** Folds case and accents, so that "lukasz" finds "Łukasz" on every engine. */
export function searchKey(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ł/g, 'l');
}
