import { z } from 'zod';
import { freeText, idSchema, requiredText } from './fields';

const optionSchema = requiredText(500);

export const newQuestionSchema = z.object({
  subject: requiredText(100),
  text: requiredText(2000),
  options: z.tuple([optionSchema, optionSchema, optionSchema, optionSchema]),
  correctIndex: z.int().min(0).max(3),
  explanation: freeText(4000).nullable(),
});
export type NewQuestion = z.infer<typeof newQuestionSchema>;

export const questionSchema = z.object({
  id: z.string(),
  subject: z.string(),
  text: z.string(),
  options: z.array(z.string()).length(4),
  correctIndex: z.int(),
  explanation: z.string().nullable(),
});
export type Question = z.infer<typeof questionSchema>;

/** Android cannot read back a large stored value, so the bank travels in pieces. */
export const MAX_PIECE_BYTES = 256 * 1024;

export const pieceSchema = z.object({ questions: z.array(questionSchema) });
export type Piece = z.infer<typeof pieceSchema>;

export const bankSchema = z.object({
  pieces: z.array(
    z.object({
      /** A hash of the content, so a known piece needs no second download. */
      id: z.string(),
      subject: z.string(),
      count: z.int(),
    }),
  ),
});
export type Bank = z.infer<typeof bankSchema>;

export const MAX_FLAG_CHANGES = 500;

export const flagChangesSchema = z.object({
  changes: z
    .array(z.object({ questionId: idSchema, saved: z.boolean() }))
    .max(MAX_FLAG_CHANGES),
});
export type FlagChange = z.infer<typeof flagChangesSchema>['changes'][number];

/** The most recently saved first. */
export const savedQuestionsSchema = z.object({
  questionIds: z.array(z.string()),
});
export type SavedQuestions = z.infer<typeof savedQuestionsSchema>;
