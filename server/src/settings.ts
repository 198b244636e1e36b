import { z } from 'zod';
import { OperatorError } from './operatorError';

const webAddress = z.url({ protocol: /^https?$/ });

const proxyAddress = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.literal('loopback'),
]);

const settingsSchema = z
  .object({
    DATA_DIR: z.string().default('./data'),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'Must start with postgres://')
      .optional(),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    TRUST_PROXY: z
      .string()
      .refine(
        list =>
          list
            .split(',')
            .every(address => proxyAddress.safeParse(address.trim()).success),
        'Must be IP addresses or ranges, separated by commas',
      )
      .optional(),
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
  })
  .refine(({ SMTP_URL, MAIL_FROM }) => !SMTP_URL || MAIL_FROM, {
    path: ['MAIL_FROM'],
    message: 'Needed with SMTP_URL',
  })
  .refine(({ ODOO_URL, ODOO_API_KEY }) => !ODOO_URL === !ODOO_API_KEY, {
    message: 'Set ODOO_URL and ODOO_API_KEY together',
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
