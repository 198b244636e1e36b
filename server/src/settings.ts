import { z } from 'zod';
import { OperatorError } from './operatorError';

const webAddress = z.url({ protocol: /^https?$/ });

const settingsSchema = z.object({
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Must start with postgres://')
    .optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUST_PROXY: z.string().optional(),
  /** Requests a minute for each member, and for each address with no sign-in. */
  RATE_LIMIT: z.coerce.number().int().min(1).default(6000),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().optional(),
  METAR_URL: webAddress.includes('{station}').optional(),
  ODOO_URL: webAddress.optional(),
  ODOO_API_KEY: z.string().optional(),
  ODOO_DATABASE: z.string().optional(),
  ODOO_STAGES: z.string().optional(),
  CRM_POLL_SECONDS: z.coerce.number().min(0.05).max(86_400).default(30),
});
export type Settings = z.infer<typeof settingsSchema>;

/** An empty variable counts as unset. */
export function readSettings(
  environment: Record<string, string | undefined>,
): Settings {
  const result = settingsSchema.safeParse(
    Object.fromEntries(
      Object.entries(environment).filter(([, value]) => value),
    ),
  );
  if (!result.success) {
    throw new OperatorError(
      `The settings are not valid:\n${z.prettifyError(result.error)}`,
    );
  }
  return result.data;
}
