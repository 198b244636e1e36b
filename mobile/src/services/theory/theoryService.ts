import { pageOf, type Page } from '@flight-school/domain/fields';
import {
  attemptSchema,
  type Attempt,
  type NewAttempt,
} from '@flight-school/domain/practice';
import {
  bankSchema,
  pieceSchema,
  savedQuestionsSchema,
  type Bank,
  type FlagChange,
  type Piece,
  type SavedQuestions,
} from '@flight-school/domain/questions';
import { get, patch, post, type Call } from '../api';

const attemptPageSchema = pageOf(attemptSchema);

export const readBank = (): Call<Bank> => get('/theory/bank', bankSchema);

export const readPiece = (id: string): Call<Piece> =>
  get(`/theory/bank/${id}`, pieceSchema);

export const readSaved = (): Call<SavedQuestions> =>
  get('/theory/saved', savedQuestionsSchema);

export const changeFlags = (changes: FlagChange[]): Call<SavedQuestions> =>
  patch('/theory/saved', savedQuestionsSchema, { changes });

export const listAttempts = (): Call<Page<Attempt>> =>
  get('/theory/attempts', attemptPageSchema);

export const uploadAttempt = (attempt: NewAttempt): Call<Attempt> =>
  post('/theory/attempts', attemptSchema, attempt);
