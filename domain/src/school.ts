import { z } from 'zod';
import { fieldRule, requiredText } from './fields';
import { roleSchema } from './people';
import { STEP_MIN } from './time';

function isTimeZone(timeZone: string): boolean {
  try {
    Intl.DateTimeFormat('en', { timeZone });
    return /^[a-z]/i.test(timeZone);
  } catch {
    return false;
  }
}

export const stationSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z][A-Z0-9]{3}$/, 'A station is four letters or digits, as EPWA');

const clockSchema = z
  .string()
  .regex(
    /^(([01]\d|2[0-3]):(00|15|30|45)|24:00)$/,
    'Give a time on a quarter hour, as 07:30',
  );

const settingsShape = {
  name: requiredText(100),
  timeZone: requiredText(64).refine(
    isTimeZone,
    fieldRule('timeZone', 'Give a time zone by name, as Europe/Warsaw'),
  ),
  station: stationSchema,
  opensAt: clockSchema,
  closesAt: clockSchema,
  latitude: z.number().min(-90).max(90).nullable(),
  longitude: z.number().min(-180).max(180).nullable(),
  country: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{2}$/, 'Give a two-letter country code, as PL')
    .nullable(),
  introMin: z.int().min(30).max(240).multipleOf(STEP_MIN),
  seasonStart: z
    .string()
    .refine(
      day => z.iso.date().safeParse(`2001-${day}`).success,
      fieldRule('seasonStart', 'Give a month and a day, as 04-01'),
    ),
};

export const schoolSettingsSchema = z
  .object(settingsShape)
  .refine(
    ({ opensAt, closesAt }) => opensAt < closesAt,
    fieldRule('closesBeforeOpening', 'Must be after opening', 'closesAt'),
  )
  .refine(
    ({ latitude, longitude }) => (latitude === null) === (longitude === null),
    fieldRule('bothCoordinates', 'Give both coordinates or none', 'longitude'),
  );
export type SchoolSettings = z.infer<typeof schoolSettingsSchema>;

export const schoolChangesSchema = z.object(settingsShape).partial();

export const SCHOOL_DEFAULTS = {
  opensAt: '07:00',
  closesAt: '21:00',
  latitude: null,
  longitude: null,
  country: null,
  introMin: 60,
  seasonStart: '01-01',
} satisfies Partial<SchoolSettings>;

export const schoolSchema = z.object({
  ...settingsShape,
  timeZone: z.string(),
  /** The sample sign-ins of the demo; null in a real school. */
  demo: z
    .object({
      password: z.string(),
      accounts: z.array(
        z.object({ role: roleSchema, name: z.string(), email: z.string() }),
      ),
    })
    .nullable(),
});
export type School = z.infer<typeof schoolSchema>;
