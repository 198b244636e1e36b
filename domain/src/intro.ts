import { z } from 'zod';
import { findTimeProblem } from './bookingTimes';
import { isEmailAddress, isPhoneNumber } from './contacts';
import { isAllDaylight } from './daylight';
import {
  dateSchema,
  fieldRule,
  idSchema,
  instantSchema,
  requiredText,
} from './fields';
import { localeSchema } from './people';
import type { Problem } from './problem';
import type { SchoolSettings } from './school';
import {
  clockToMinute,
  MINUTE_MS,
  minuteOfDay,
  minutesIn,
  spanOfDates,
  STEP_MS,
  type Span,
} from './time';

export const INTRO_HOLD_MS = 15 * MINUTE_MS;
export const MAX_OPEN_REQUESTS = 2;
const SLOT_EVERY_MIN = 30;

/** Leaves out 0, O, Q, 1, I, L, 2, Z, 5, S, 8, B, U and V, which are misread. */
export const REF_CODE_ALPHABET = '34679ACDEFGHJKMNPRTWXY';
export const REF_CODE_LENGTH = 6;

const contactSchema = requiredText(254).refine(
  contact => isPhoneNumber(contact) || isEmailAddress(contact),
  fieldRule('contact', 'Give an e-mail address or a phone number'),
);

const passengerSchema = z.object({
  name: requiredText(100),
  contact: contactSchema,
  weightKg: z.int().min(20).max(150),
  consent: z
    .boolean()
    .refine(Boolean, fieldRule('consent', 'Consent is needed to book')),
});

export const introRequestSchema = passengerSchema.extend({
  start: instantSchema,
  /** The language of the mail to the guest; English if left out. */
  locale: localeSchema.optional(),
});
export type IntroRequest = z.infer<typeof introRequestSchema>;

/** What a guest has in place of an account. */
export const introReferenceSchema = z.object({
  refCode: z
    .string()
    .trim()
    .toUpperCase()
    .refine(
      code => /^[A-Z0-9]+$/.test(code) && code.length === REF_CODE_LENGTH,
      fieldRule('refCode', 'A reference code is six letters and digits'),
    ),
  contact: contactSchema,
});
export type IntroReference = z.infer<typeof introReferenceSchema>;

/** What is left out stays as it is; without an aircraft, any free one is taken. */
export const introPlanSchema = z.object({
  start: instantSchema.optional(),
  aircraftId: idSchema.optional(),
  instructorId: idSchema.nullish(),
});
export type IntroPlan = z.infer<typeof introPlanSchema>;

export const introDaySchema = z.object({ date: dateSchema });
export const introSlotQuerySchema = introDaySchema.extend({
  aircraftId: idSchema.optional(),
  instructorId: idSchema.optional(),
});
export type IntroSlotQuery = z.infer<typeof introSlotQuerySchema>;

export const introSlotsSchema = z.object({
  slots: z.array(z.object({ start: z.string(), end: z.string() })),
  /** For guests: false while no aircraft in service makes introductory flights. */
  offered: z.boolean().optional(),
});
export type IntroSlots = z.infer<typeof introSlotsSchema>;

export const introStatusSchema = z.enum([
  'requested',
  'confirmed',
  'cancelled',
  'flown',
]);
export type IntroStatus = z.infer<typeof introStatusSchema>;

export const introBookingSchema = z.object({
  id: z.string(),
  refCode: z.string(),
  name: z.string(),
  contact: z.string(),
  weightKg: z.number(),
  date: z.string(),
  start: z.string(),
  end: z.string(),
  status: introStatusSchema,
  cancelledBy: z.enum(['guest', 'staff']).nullable(),
  /** Null once the request no longer holds its slot, or is no longer a request. */
  heldUntil: z.string().nullable(),
});
export type IntroBooking = z.infer<typeof introBookingSchema>;

export const staffIntroBookingSchema = introBookingSchema.extend({
  /** Null while a request holds nothing. */
  aircraftId: z.string().nullable(),
  instructorId: z.string().nullable(),
  leadId: z.string(),
  consentAt: z.string(),
  /** Confirmed, and since hit by a block or a deactivation. */
  displaced: z.boolean(),
  /** Whether the guest is e-mailed when staff confirm, move or decline. */
  getsMail: z.boolean(),
});
export type StaffIntroBooking = z.infer<typeof staffIntroBookingSchema>;

/** What the instructor of a confirmed flight needs. The contact stays with staff. */
export const assignedIntroSchema = introBookingSchema
  .pick({
    id: true,
    name: true,
    weightKg: true,
    date: true,
    start: true,
    end: true,
  })
  .extend({ aircraftId: z.string() });
export type AssignedIntro = z.infer<typeof assignedIntroSchema>;

export const isLiveIntro = (status: IntroStatus): boolean =>
  status === 'requested' || status === 'confirmed';

export const introSpan = (start: number, minutes: number): Span => ({
  start,
  end: start + minutes * MINUTE_MS,
});

/** The first time rule that an introductory flight breaks. */
export function findIntroTimeProblem(
  span: Span,
  school: SchoolSettings,
  now: number,
): Problem | null {
  const problem = findTimeProblem(span, school, now);
  if (problem) {
    return problem;
  }
  const minute = minuteOfDay(span.start, school.timeZone);
  const endsByClosing =
    minute + minutesIn(span) <= clockToMinute(school.closesAt);
  if (
    minute % SLOT_EVERY_MIN !== 0 ||
    !endsByClosing ||
    !isAllDaylight(span, school)
  ) {
    return {
      code: 'not_a_slot',
      message:
        'An introductory flight starts on the hour or half hour, in daylight, and ends by sunset and closing',
    };
  }
  return null;
}

/** The date's slots, whether free or not. */
export function introSpansOn(
  date: string,
  minutes: number,
  school: SchoolSettings,
  now: number,
): Span[] {
  const day = spanOfDates(date, date, school.timeZone);
  const spans: Span[] = [];
  for (let start = day.start; start < day.end; start += STEP_MS) {
    spans.push(introSpan(start, minutes));
  }
  return spans.filter(span => !findIntroTimeProblem(span, school, now));
}
