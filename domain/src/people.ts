import { z } from 'zod';
import { emailSchema, freeText, pageQuerySchema, requiredText } from './fields';

export const roleSchema = z.enum(['student', 'pilot', 'instructor', 'staff']);
export type Role = z.infer<typeof roleSchema>;

export const localeSchema = z.enum(['en', 'pl']);
export type Locale = z.infer<typeof localeSchema>;

export const passwordSchema = z.string().min(8).max(200);

export const userSchema = z.object({
  id: z.string(),
  role: roleSchema,
  name: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  locale: localeSchema,
  active: z.boolean(),
  hasPassword: z.boolean(),
  createdAt: z.string(),
});
export type User = z.infer<typeof userSchema>;

/** Whoever asks for something, as the rules see them. */
export type Actor = Pick<User, 'id' | 'role'>;

export const memberSchema = userSchema.pick({
  id: true,
  name: true,
  role: true,
  active: true,
});
export type Member = z.infer<typeof memberSchema>;

export const newUserSchema = z.object({
  name: requiredText(100),
  email: emailSchema,
  role: roleSchema,
  phone: freeText(30).nullish(),
  locale: localeSchema.optional(),
  password: passwordSchema.optional(),
});
export type NewUser = z.infer<typeof newUserSchema>;

export const userChangesSchema = newUserSchema
  .omit({ password: true })
  .extend({ active: z.boolean() })
  .partial();
export type UserChanges = z.infer<typeof userChangesSchema>;

export const profileChangesSchema = userChangesSchema.pick({
  phone: true,
  locale: true,
});

export const userQuerySchema = pageQuerySchema.extend({
  search: freeText(100).optional(),
  role: roleSchema.optional(),
});
export type UserQuery = z.infer<typeof userQuerySchema>;
