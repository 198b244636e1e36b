import { z } from 'zod';
import { CrmFault, CrmRefusal } from '../connector';

const MAX_REASON_CHARS = 400;

// Odoo's `debug`, a traceback, is left out here and so goes no further.
const errorSchema = z.object({ name: z.string(), message: z.string() });

/** Odoo answered with a Python `ValueError`: a bad value, or an external id that it lacks. */
export class BadValue extends CrmRefusal {
  constructor() {
    // Odoo's own words can quote code, so they are not passed on.
    super('rejected', 'Odoo cannot use one of these values.');
  }
}

/** Odoo has no such model, so one of its apps is not installed. */
export class MissingModel extends CrmFault {
  constructor(model: string) {
    super('unavailable', `Odoo lacks the app that provides ${model}.`);
  }
}

export const unexpectedAnswer = (): CrmFault =>
  new CrmFault('unavailable', 'The answer is not one that Odoo 19 gives.');

export const rejection = (reason: string): CrmRefusal =>
  new CrmRefusal(
    'rejected',
    `Odoo refused: ${reason.replace(/\s+/g, ' ').trim().slice(0, MAX_REASON_CHARS)}`,
  );

/** The error of `fetch` may quote the key or the address, so only its kind is kept. */
export function failureToConnect(error: unknown): CrmFault {
  const { name, cause } = error as Error & { cause?: { code?: string } };
  return new CrmFault(
    'unavailable',
    name === 'TimeoutError'
      ? 'Odoo did not answer in time.'
      : `Odoo cannot be reached${cause?.code ? ` (${cause.code})` : ''}.`,
  );
}

/** Sorts an error reply by its Python class, since one status covers passing and lasting trouble. */
export function failureOf(
  model: string,
  status: number,
  body: unknown,
): CrmFault | CrmRefusal {
  if (status === 401) {
    return new CrmFault(
      'key_refused',
      'Odoo refuses the API key. It is wrong or has expired; make a new one in Odoo.',
    );
  }
  const error = errorSchema.safeParse(body).data;
  switch (error?.name) {
    case 'odoo.exceptions.AccessError':
      return new CrmRefusal(
        'forbidden',
        `Odoo does not let the sync user do this in ${model}. Check that user's rights.`,
      );
    case 'odoo.exceptions.MissingError':
    case 'odoo.exceptions.RedirectWarning':
    case 'odoo.exceptions.UserError':
    case 'odoo.exceptions.ValidationError':
      return rejection(error.message);
    case 'builtins.ValueError':
      return new BadValue();
    case 'werkzeug.exceptions.NotFound':
      return new MissingModel(model);
    default:
      return new CrmFault('unavailable', explain(status));
  }
}

function explain(status: number): string {
  if (status === 404) {
    return 'No Odoo 19 database answers there. Check ODOO_URL and ODOO_DATABASE.';
  }
  return status < 400
    ? 'The address redirects elsewhere. Set ODOO_URL to the final address.'
    : `Odoo is in trouble (HTTP ${status}).`;
}
