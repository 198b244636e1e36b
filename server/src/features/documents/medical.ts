import { mayConfirm } from '@flight-school/domain/bookingRights';
import {
  medicalStatusOn,
  type MedicalStatus,
} from '@flight-school/domain/documents';
import type { Actor } from '@flight-school/domain/people';
import type { View } from '../../services';
import { IS_OPEN } from '../booking/holds';
import { requireRightToActFor } from '../training/ownStudents';

async function confirmsFor(
  { db }: View,
  actor: Actor,
  userId: string,
): Promise<boolean> {
  const bookings = await db
    .selectFrom('bookings')
    .innerJoin('users', 'users.id', 'userId')
    .select(['userId', 'role as userRole', 'instructorId'])
    .where('userId', '=', userId)
    .where(IS_OPEN)
    .execute();
  return bookings.some(parties => mayConfirm(actor, parties));
}

/** For whoever may book for the member or confirm one of their open bookings. */
export async function readMedicalStatus(
  view: View,
  actor: Actor,
  userId: string,
  date: string,
): Promise<MedicalStatus> {
  const confirms =
    actor.role === 'instructor' && (await confirmsFor(view, actor, userId));
  if (!confirms) {
    await requireRightToActFor(view, actor, userId);
  }
  const medicals = await view.db
    .selectFrom('documents')
    .select('expiresOn')
    .where('userId', '=', userId)
    .where('type', '=', 'medical')
    .execute();
  return medicalStatusOn(date, medicals);
}
