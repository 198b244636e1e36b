import { CrmFault, CrmRefusal } from '../features/crm/connector';
import { OdooClient, type OdooAccess } from '../features/crm/odoo/client';
import {
  diagnose,
  hasProblem,
  isAdministrator,
  type Finding,
} from '../features/crm/odoo/diagnosis';
import { findGuards, installGuards } from '../features/crm/odoo/guard';
import { WRITTEN_MODELS } from '../features/crm/odoo/mappings';
import { parseStages } from '../features/crm/odoo/stages';
import { OperatorError } from '../operatorError';
import { readSettings } from '../settings';
import { readSecret } from './readSecret';

const ADMIN_KEY = 'ODOO_ADMIN_KEY';

const print = ({ level, topic, text }: Finding): void =>
  console.log(`${level.padEnd(8)} ${topic.padEnd(8)} ${text}`);

const printGuard = (level: Finding['level'], text: string): void =>
  print({ topic: 'Guard', level, text });

/** Asks as the sync user, so that the server will find the same. */
async function guardState(
  client: OdooClient,
): Promise<'missing' | 'outdated' | 'current'> {
  const guards = [...(await findGuards(client, WRITTEN_MODELS)).values()];
  if (guards.length < WRITTEN_MODELS.length) {
    return 'missing';
  }
  return guards.every(guard => guard.keepsReceipts) ? 'current' : 'outdated';
}

const GUARD_WARNINGS = {
  missing:
    'Not installed. The sync works without it, but can overwrite an edit made in Odoo at the same moment.',
  outdated:
    'From an earlier release. It works, but keeps no receipts, so a write whose reply is lost can be made twice.',
};

async function signInAdministrator(access: OdooAccess): Promise<OdooClient> {
  const apiKey = await readSecret(
    ADMIN_KEY,
    "An Odoo administrator's API key (used once, not kept):",
  );
  const client = new OdooClient({ ...access, apiKey });
  const isAllowed = await isAdministrator(client).catch(error => {
    throw error instanceof CrmFault && error.code === 'key_refused'
      ? new OperatorError(
          "Odoo refuses the administrator's key. It is wrong or has expired.",
        )
      : error;
  });
  if (!isAllowed) {
    throw new OperatorError(
      "That key is not an administrator's, so it cannot install the guard.",
    );
  }
  return client;
}

async function setUpGuard(
  client: OdooClient,
  access: OdooAccess,
): Promise<void> {
  const state = await guardState(client);
  if (state !== 'current') {
    printGuard('warning', GUARD_WARNINGS[state]);
  } else if (!process.env[ADMIN_KEY]) {
    printGuard('ok', 'Installed already.');
    return;
  }
  await installGuards(await signInAdministrator(access), WRITTEN_MODELS);
  if ((await guardState(client)) !== 'current') {
    throw new OperatorError(
      'The sync user cannot see the guard. In Odoo, delete the server actions named "Flight school guard", then run this again.',
    );
  }
  printGuard('ok', "Installed. The administrator's key was not kept.");
}

async function setUp(): Promise<void> {
  const { ODOO_URL, ODOO_API_KEY, ODOO_DATABASE, ODOO_STAGES } = readSettings(
    process.env,
  );
  if (!ODOO_URL || !ODOO_API_KEY) {
    throw new OperatorError(
      "Set ODOO_URL to your Odoo's address and ODOO_API_KEY to the sync user's key. docs/odoo.md says how to make one.",
    );
  }
  const access = {
    url: ODOO_URL,
    apiKey: ODOO_API_KEY,
    database: ODOO_DATABASE,
  };
  const client = new OdooClient(access);
  const findings = await diagnose(client, ODOO_URL, parseStages(ODOO_STAGES));
  findings.forEach(print);
  if (hasProblem(findings)) {
    throw new OperatorError('Put the problems right, then run this again.');
  }
  await setUpGuard(client, access);
  console.log('Odoo is ready. Start the server with the same settings.');
}

export const runCrmSetup = (): Promise<void> =>
  setUp().catch(error => {
    throw error instanceof CrmFault || error instanceof CrmRefusal
      ? new OperatorError(error.message)
      : error;
  });
