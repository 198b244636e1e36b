import { z } from 'zod';
import { emailSchema, fieldRule } from './fields';
import { passwordSchema, userSchema } from './people';

export const CODE_VALID_MIN = 10;

const typedPasswordSchema = z.string().min(1).max(200);
const codeSchema = z
  .string()
  .trim()
  .refine(
    code => /^\d{6}$/.test(code),
    fieldRule('sixDigits', 'A code is six digits'),
  );

export const codeRequestSchema = z.object({ email: emailSchema });
export const passwordSignInSchema = codeRequestSchema.extend({
  password: typedPasswordSchema,
});
export const codeSignInSchema = codeRequestSchema.extend({ code: codeSchema });

export const signInSchema = codeRequestSchema
  .extend({
    password: typedPasswordSchema.optional(),
    code: codeSchema.optional(),
  })
  .refine(
    ({ password, code }) => (password === undefined) !== (code === undefined),
    { message: 'Give either a password or a code', path: ['password'] },
  );
export type SignIn = z.infer<typeof signInSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const issuedCodeSchema = z.object({
  code: z.string(),
  expiresAt: z.string(),
});
export type IssuedCode = z.infer<typeof issuedCodeSchema>;

export const passwordChangeSchema = z.object({
  password: passwordSchema,
  /** Not needed for a first password, nor just after a sign-in by code. */
  currentPassword: typedPasswordSchema.optional(),
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;
