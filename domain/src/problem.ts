import { z } from 'zod';

/** The body of every error reply. The app translates `code` with the extra fields. */
export const problemSchema = z.looseObject({
  code: z.string(),
  message: z.string(),
});
export type Problem = z.infer<typeof problemSchema>;
