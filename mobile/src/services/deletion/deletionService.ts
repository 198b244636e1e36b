import {
  deletionRequestSchema,
  deletionReviewSchema,
  ownDeletionSchema,
  type DeletionRequest,
  type DeletionReview,
  type OwnDeletion,
} from '@flight-school/domain/deletion';
import { doneSchema, pageOf, type Page } from '@flight-school/domain/fields';
import { act, del, get, put, type Call } from '../api';

const requestsSchema = pageOf(deletionRequestSchema);

export const readOwnDeletion = (): Call<OwnDeletion> =>
  get('/me/deletion', ownDeletionSchema);

export const setOwnDeletion = (wanted: boolean): Call<OwnDeletion> =>
  (wanted ? put : del)('/me/deletion', ownDeletionSchema);

export const listDeletions = (): Call<Page<DeletionRequest>> =>
  get('/staff/deletions', requestsSchema);

export const reviewDeletion = (userId: string): Call<DeletionReview> =>
  get(`/staff/deletions/${userId}`, deletionReviewSchema);

export const carryOutDeletion = (userId: string): Call<{ done: true }> =>
  act(`/staff/deletions/${userId}/carry-out`, doneSchema);
