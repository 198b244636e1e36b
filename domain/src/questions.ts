import { z } from 'zod';
import { freeText, requiredText } from './fields';

const optionSchema = requiredText(500);

export const newQuestionSchema = z.object({
  subject: requiredText(100),
  text: requiredText(2000),
  options: z.tuple([optionSchema, optionSchema, optionSchema, optionSchema]),
  correctIndex: z.int().min(0).max(3),
  explanation: freeText(4000).nullable(),
});
export type NewQuestion = z.infer<typeof newQuestionSchema>;
