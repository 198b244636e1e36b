import { z } from 'zod';
import { OperatorError } from '../../../operatorError';
import type { OdooClient } from './client';

/** The stages of a fresh Odoo. A status is written as the first of its stages. */
const DEFAULT_STAGES = {
  new: [1],
  contacted: [2],
  intro_booked: [3],
  won: [4],
  open: [1],
  in_progress: [2],
  done: [3],
};
export type StagedStatus = keyof typeof DEFAULT_STAGES;
export type Stages = Record<StagedStatus, number[]>;

/** Odoo flags the stages that end a pipeline, so only the open ones need us to tell them apart. */
export const LEAD_PIPELINE = {
  title: 'lead',
  model: 'crm.stage',
  endFlag: 'is_won',
  open: ['new', 'contacted', 'intro_booked'],
  end: 'won',
} as const;

export const SERVICE_PIPELINE = {
  title: 'maintenance',
  model: 'maintenance.stage',
  endFlag: 'done',
  open: ['open', 'in_progress'],
  end: 'done',
} as const;

export const PIPELINES = [LEAD_PIPELINE, SERVICE_PIPELINE];
type Pipeline = (typeof PIPELINES)[number];

/** Reads ODOO_STAGES, such as `contacted=2,7 intro_booked=5`. What it leaves out keeps its default. */
export function parseStages(setting = ''): Stages {
  const stages = { ...DEFAULT_STAGES };
  for (const entry of setting.match(/\S+/g) ?? []) {
    const [, status = '', ids = ''] =
      entry.match(/^(\w+)=(\d{1,9}(?:,\d{1,9})*)$/) ?? [];
    if (!Object.hasOwn(stages, status)) {
      throw new OperatorError(
        `ODOO_STAGES: "${entry}" is not STATUS=ID or STATUS=ID,ID. The statuses are ${Object.keys(stages).join(', ')}.`,
      );
    }
    stages[status as StagedStatus] = [...new Set(ids.split(',').map(Number))];
  }
  for (const { title, open, end } of PIPELINES) {
    const ids = [...open, end].flatMap(status => stages[status]);
    const repeated = ids.find((id, index) => ids.indexOf(id) !== index);
    if (repeated !== undefined) {
      throw new OperatorError(
        `ODOO_STAGES: ${title} stage ${repeated} stands for two statuses. Give each of ${[...open, end].join(', ')} its own.`,
      );
    }
  }
  return stages;
}

export const stageFor = (stages: Stages, status: StagedStatus): number =>
  stages[status][0]!;

export const statusIn = <Status extends StagedStatus>(
  stages: Stages,
  statuses: readonly Status[],
  stageId: number,
): Status | undefined =>
  statuses.find(status => stages[status].includes(stageId));

export const unlistedStage = (stage: { id: number; name: string }): string =>
  `Its stage "${stage.name}" (${stage.id}) stands for none of our statuses. Add it to ODOO_STAGES.`;

interface StageReport {
  /** Every stage in Odoo, and the status that it reads as. */
  stages: { id: number; name: string; status: StagedStatus | undefined }[];
  /** What would make a write fail or mean something else. */
  problems: string[];
}

export async function checkStages(
  client: OdooClient,
  stages: Stages,
  { title, model, endFlag, open, end }: Pipeline,
): Promise<StageReport> {
  const rows = await client.call(
    model,
    'search_read',
    { fields: ['name', endFlag] },
    z.array(z.looseObject({ id: z.number(), name: z.string() })),
  );
  const problems: string[] = [];
  for (const status of [...open, end]) {
    for (const id of stages[status]) {
      const row = rows.find(stage => stage.id === id);
      const use = `The status "${status}" is set to ${title} stage ${id}`;
      if (!row) {
        problems.push(`${use}, which Odoo does not have.`);
      } else if (row[endFlag] !== (status === end)) {
        const counts = row[endFlag] ? 'counts' : 'does not count';
        problems.push(
          `${use} ("${row.name}"), which Odoo ${counts} as ${end}.`,
        );
      }
    }
  }
  return {
    stages: rows.map(row => ({
      id: row.id,
      name: row.name,
      status: row[endFlag] ? end : statusIn(stages, open, row.id),
    })),
    problems,
  };
}
