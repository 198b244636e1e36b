import { z } from 'zod';
import { CrmFault } from '../connector';
import type { OdooClient } from './client';
import { MissingModel } from './errors';
import { userContextSchema } from './session';
import { checkStages, PIPELINES, type Stages } from './stages';

export interface Finding {
  topic: 'Address' | 'Key' | 'Apps' | 'Rights' | 'Stages' | 'Guard';
  level: 'ok' | 'warning' | 'problem';
  text: string;
}

// We ask for groups, not model access: a lesser group opens the model but hides other people's rows.
const NEEDS = [
  {
    app: 'Contacts',
    model: 'res.partner',
    right: 'Contact: Creation',
    anyOf: ['base.group_partner_manager'],
  },
  {
    app: 'CRM',
    model: 'crm.lead',
    right: 'Sales: Administrator',
    anyOf: ['sales_team.group_sale_manager'],
  },
  {
    app: 'Project',
    model: 'project.task',
    right: 'Project: Administrator',
    anyOf: ['project.group_project_manager'],
  },
  {
    app: 'Invoicing',
    model: 'account.move',
    right: 'Accounting: Read-only or Invoicing',
    anyOf: ['account.group_account_readonly', 'account.group_account_invoice'],
  },
  {
    app: 'Maintenance',
    model: 'maintenance.request',
    right: 'Maintenance: Equipment Manager',
    anyOf: ['maintenance.group_equipment_manager'],
  },
];

const LOOPBACK_HOST = /^(localhost|127\.[\d.]+|\[::1\])$/;

const hasGroup = (
  client: OdooClient,
  uid: number,
  group: string,
): Promise<boolean> =>
  client.call(
    'res.users',
    'has_group',
    { ids: [uid], group_ext_id: group },
    z.boolean(),
  );

const userIdOf = async (client: OdooClient): Promise<number> =>
  (await client.call('res.users', 'context_get', {}, userContextSchema)).uid;

export const isAdministrator = async (client: OdooClient): Promise<boolean> =>
  hasGroup(client, await userIdOf(client), 'base.group_system');

async function checkConnection(
  client: OdooClient,
  url: string,
): Promise<Finding[]> {
  const { protocol, hostname, origin } = new URL(url);
  const address: Finding =
    protocol === 'https:' || LOOPBACK_HOST.test(hostname)
      ? { topic: 'Address', level: 'ok', text: `Odoo answers at ${origin}.` }
      : {
          topic: 'Address',
          level: 'warning',
          text: `Odoo answers at ${origin}, but without HTTPS anyone on the way can read the key.`,
        };
  try {
    const key: Finding = (await isAdministrator(client))
      ? {
          topic: 'Key',
          level: 'warning',
          text: "It is an administrator's. A user made for the sync, with only the rights it needs, is safer.",
        }
      : { topic: 'Key', level: 'ok', text: 'Odoo accepts it.' };
    return [address, key];
  } catch (error) {
    if (!(error instanceof CrmFault)) {
      throw error;
    }
    const problem = { level: 'problem', text: error.message } as const;
    return error.code === 'key_refused'
      ? [address, { topic: 'Key', ...problem }]
      : [{ topic: 'Address', ...problem }];
  }
}

async function hasModel(client: OdooClient, model: string): Promise<boolean> {
  try {
    await client.call(model, 'has_access', { operation: 'read' }, z.boolean());
    return true;
  } catch (error) {
    if (error instanceof MissingModel) {
      return false;
    }
    throw error;
  }
}

const verdict = (
  topic: Finding['topic'],
  problems: string[],
  otherwise: string,
): Finding[] =>
  problems.length > 0
    ? problems.map(text => ({ topic, level: 'problem', text }))
    : [{ topic, level: 'ok', text: otherwise }];

async function checkAppsAndRights(client: OdooClient): Promise<Finding[]> {
  const uid = await userIdOf(client);
  const apps: string[] = [];
  const rights: string[] = [];
  for (const { app, model, right, anyOf } of NEEDS) {
    const held = await Promise.all(
      anyOf.map(group => hasGroup(client, uid, group)),
    );
    if (!(await hasModel(client, model))) {
      apps.push(`Odoo lacks the ${app} app. Install it under Apps.`);
    } else if (!held.includes(true)) {
      rights.push(
        `The key's user lacks "${right}". Grant it under Settings, Users.`,
      );
    }
  }
  return [
    ...verdict('Apps', apps, 'All that the sync uses are installed.'),
    ...verdict('Rights', rights, "The key's user has those it needs."),
  ];
}

async function checkPipelines(
  client: OdooClient,
  stages: Stages,
): Promise<Finding[]> {
  const findings: Finding[] = [];
  for (const pipeline of PIPELINES) {
    const report = await checkStages(client, stages, pipeline);
    const list = report.stages
      .map(
        ({ id, name, status }) => `${id} "${name}" = ${status ?? 'unlisted'}`,
      )
      .join(', ');
    const text = `Odoo's ${pipeline.title} stages: ${list}.`;
    findings.push(
      report.stages.every(({ status }) => status)
        ? { topic: 'Stages', level: 'ok', text }
        : {
            topic: 'Stages',
            level: 'warning',
            text: `${text} Records in an unlisted stage do not sync until ODOO_STAGES names it.`,
          },
      ...report.problems.map((problem): Finding => ({
        topic: 'Stages',
        level: 'problem',
        text: `${problem} Correct ODOO_STAGES.`,
      })),
    );
  }
  return findings;
}

export const hasProblem = (findings: Finding[]): boolean =>
  findings.some(({ level }) => level === 'problem');

/** Only reads. Stops after the first group of checks that fails, since later ones rest on it. */
export async function diagnose(
  client: OdooClient,
  url: string,
  stages: Stages,
): Promise<Finding[]> {
  const findings = await checkConnection(client, url);
  if (!hasProblem(findings)) {
    findings.push(...(await checkAppsAndRights(client)));
  }
  if (!hasProblem(findings)) {
    findings.push(...(await checkPipelines(client, stages)));
  }
  return findings;
}
