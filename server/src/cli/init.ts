import { newUserSchema, passwordSchema } from '@flight-school/domain/people';
import {
  SCHOOL_DEFAULTS,
  schoolSettingsSchema,
} from '@flight-school/domain/school';
import { z } from 'zod';
import { foundSchool } from '../features/school/foundSchool';
import { OperatorError } from '../operatorError';
import { readSettings } from '../settings';
import { readSecret } from './readSecret';
import { withServices } from './withServices';

const optionsSchema = z.object({
  name: schoolSettingsSchema.shape.name,
  timeZone: schoolSettingsSchema.shape.timeZone,
  station: schoolSettingsSchema.shape.station,
  staffName: newUserSchema.shape.name,
  staffEmail: newUserSchema.shape.email,
});

const toFlagName = (key: PropertyKey | undefined): string =>
  `--${String(key).replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`)}`;

export async function runInit(rawOptions: unknown): Promise<void> {
  const settings = readSettings(process.env);
  const options = optionsSchema.safeParse(rawOptions);
  if (!options.success) {
    throw new OperatorError(
      options.error.issues
        .map(issue => `${toFlagName(issue.path[0])}: ${issue.message}`)
        .join('\n'),
    );
  }
  const { staffName, staffEmail, ...school } = options.data;
  const password = await readSecret(
    'STAFF_PASSWORD',
    `Password for ${staffEmail}`,
  );
  if (!passwordSchema.safeParse(password).success) {
    throw new OperatorError('The password must have 8 to 200 characters.');
  }

  await withServices(settings, services =>
    foundSchool(
      services,
      { ...SCHOOL_DEFAULTS, ...school, demo: null },
      { name: staffName, email: staffEmail, password },
    ),
  );
  console.log(
    `Created ${school.name}. Run "flight-school serve" and sign in as ${staffEmail}.`,
  );
}
