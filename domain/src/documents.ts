import { z } from 'zod';
import {
  dateSchema,
  fieldRule,
  memberQuerySchema,
  requiredText,
} from './fields';
import { daysBetween } from './time';

export const MAX_FILE_BYTES = 10_485_760;

export const fileTypeSchema = z.enum([
  'application/pdf',
  'image/jpeg',
  'image/png',
]);
export type FileType = z.infer<typeof fileTypeSchema>;

export const documentTypeSchema = z.enum([
  'licence',
  'rating',
  'medical',
  'other',
]);
export type DocumentType = z.infer<typeof documentTypeSchema>;

export const documentSchema = z.object({
  id: z.string(),
  userId: z.string(),
  type: documentTypeSchema,
  number: z.string(),
  issuedOn: z.string(),
  expiresOn: z.string().nullable(),
  fileUrl: z.string().nullable(),
  file: z
    .object({ name: z.string(), type: fileTypeSchema, size: z.number() })
    .nullable(),
});
export type MemberDocument = z.infer<typeof documentSchema>;

export const documentInputSchema = z
  .object({
    type: documentTypeSchema,
    number: requiredText(60),
    issuedOn: dateSchema,
    expiresOn: dateSchema.nullish(),
  })
  .refine(
    ({ issuedOn, expiresOn }) => !expiresOn || expiresOn >= issuedOn,
    fieldRule(
      'expiresBeforeIssue',
      'Must not be before the date of issue',
      'expiresOn',
    ),
  );
export type DocumentInput = z.infer<typeof documentInputSchema>;

/** `soon` is amber and `urgent` red-amber. A document is valid through its expiry day. */
export type ExpiryLevel = 'valid' | 'soon' | 'urgent' | 'expired';

export function expiryLevel(
  expiresOn: string | null,
  today: string,
): ExpiryLevel {
  const daysLeft = expiresOn ? daysBetween(today, expiresOn) : Infinity;
  if (daysLeft < 0) {
    return 'expired';
  }
  if (daysLeft <= 7) {
    return 'urgent';
  }
  return daysLeft <= 30 ? 'soon' : 'valid';
}

export const medicalQuerySchema = memberQuerySchema.extend({
  date: dateSchema,
});

export const medicalSchema = z.object({
  status: z.enum(['valid', 'expired', 'missing']),
});
export type MedicalStatus = z.infer<typeof medicalSchema>['status'];

export function medicalStatusOn(
  date: string,
  medicals: Pick<MemberDocument, 'expiresOn'>[],
): MedicalStatus {
  if (medicals.length === 0) {
    return 'missing';
  }
  return medicals.every(
    ({ expiresOn }) => expiryLevel(expiresOn, date) === 'expired',
  )
    ? 'expired'
    : 'valid';
}
