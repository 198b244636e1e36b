import { z } from 'zod';
import { dateSchema, fieldRule, idSchema, requiredText } from './fields';

export const MAX_PACKAGE_MIN = 600_000;

export const hourPackageSchema = z.object({
  id: z.string(),
  userId: z.string(),
  purchasedMin: z.number(),
  /** Net corrections by staff: remaining = purchased + adjusted - used. */
  adjustedMin: z.number(),
  usedMin: z.number(),
  remainingMin: z.number(),
  purchasedAt: z.string(),
  expiresOn: z.string().nullable(),
});
export type HourPackage = z.infer<typeof hourPackageSchema>;

export const walletSchema = z.object({
  balanceMin: z.number(),
  heldMin: z.number(),
  availableMin: z.number(),
  expiredMin: z.number(),
  debtMin: z.number(),
  /** In the order that flights draw on them. */
  packages: z.array(hourPackageSchema),
  /** The open bookings behind `heldMin`. */
  holds: z.array(
    z.object({ id: z.string(), start: z.string(), end: z.string() }),
  ),
});
export type Wallet = z.infer<typeof walletSchema>;

export const transactionKindSchema = z.enum([
  'purchase',
  'debit',
  'refund',
  'settlement',
  'adjustment',
]);
export type TransactionKind = z.infer<typeof transactionKindSchema>;

export const walletTransactionSchema = z.object({
  id: z.string(),
  userId: z.string(),
  /** Null on a row that runs up or pays off debt. */
  packageId: z.string().nullable(),
  deltaMin: z.number(),
  reason: z.enum(['purchase', 'flight', 'adjustment']),
  kind: transactionKindSchema,
  bookingId: z.string().nullable(),
  entryId: z.string().nullable(),
  note: z.string().nullable(),
  byId: z.string(),
  byName: z.string(),
  at: z.string(),
});
export type WalletTransaction = z.infer<typeof walletTransactionSchema>;

export const newPackageSchema = z.object({
  userId: idSchema,
  purchasedMin: z.int().min(1).max(MAX_PACKAGE_MIN),
  purchasedAt: dateSchema.nullish(),
  expiresOn: dateSchema.nullish(),
});
export type NewPackage = z.infer<typeof newPackageSchema>;

export const packageExtensionSchema = z.object({
  expiresOn: dateSchema.nullable(),
});

export const adjustmentSchema = z.object({
  deltaMin: z
    .int()
    .min(-MAX_PACKAGE_MIN)
    .max(MAX_PACKAGE_MIN)
    .refine(delta => delta !== 0, fieldRule('nonZero', 'Must not be zero')),
  reason: requiredText(300),
});
export type Adjustment = z.infer<typeof adjustmentSchema>;

/** The extra fields of a `wallet_short` refusal. */
export const shortfallSchema = z.object({
  message: z.string(),
  missingMin: z.number(),
  /** Set when minutes would be there but expire before the flight. */
  expiresOn: z.string().nullable(),
  /** Set when the flight is covered only by taking this booking's minutes. */
  laterBooking: z.object({ id: z.string(), start: z.string() }).nullable(),
});
export type Shortfall = z.infer<typeof shortfallSchema>;

export const debtorSchema = z.object({
  id: z.string(),
  name: z.string(),
  debtMin: z.number(),
});
export type Debtor = z.infer<typeof debtorSchema>;
