import { z } from 'zod';
import { emailSchema } from './fields';
import { userSchema } from './people';

export const passwordSignInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1).max(200),
});
export type PasswordSignIn = z.infer<typeof passwordSignInSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;
