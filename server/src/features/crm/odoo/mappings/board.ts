// A project as its tasks see it: a board whose columns are Odoo's task stages.
import type { TaskStatus } from '@flight-school/domain/crmRecords';
import { z } from 'zod';
import { CrmRefusal } from '../../connector';
import { defineRow, flag, many, rawRowsSchema } from '../rows';
import type { Toolkit } from './mapping';

export const PROJECT_MODEL = 'project.project';

export const BOARD_COLUMNS = {
  active: flag,
  is_template: flag,
  /** In board order. */
  type_ids: many({ fold: flag, sequence: z.number() }),
};
const { specification, parse } = defineRow(BOARD_COLUMNS);
type Board = ReturnType<typeof parse>;

// In Odoo a task with no project is private to its assignees, so ours share one project.
const CATCH_ALL = 'catch_all';
const CATCH_ALL_TITLE = 'Flight school tasks';

export const findCatchAll = (kit: Toolkit): Promise<number | null> =>
  kit.externalIds.find(CATCH_ALL);

export async function isCatchAll(id: number, kit: Toolkit): Promise<boolean> {
  const names = await kit.externalIds.namesOf(PROJECT_MODEL, [id]);
  return names.get(id) === CATCH_ALL;
}

async function catchAllId(kit: Toolkit): Promise<number> {
  const columns = { name: CATCH_ALL_TITLE };
  return (
    (await findCatchAll(kit)) ??
    (await kit.externalIds.load(PROJECT_MODEL, CATCH_ALL, columns)).id
  );
}

export async function readBoard(
  projectCrmId: string | null,
  kit: Toolkit,
): Promise<Board> {
  const id = projectCrmId ? Number(projectCrmId) : await catchAllId(kit);
  const [raw] = await kit.client.call(
    PROJECT_MODEL,
    'web_read',
    { ids: [id], specification },
    rawRowsSchema,
  );
  const board = raw && parse(raw);
  if (board?.active && !board.is_template) {
    return board;
  }
  throw projectCrmId
    ? new CrmRefusal(
        'parent_missing',
        'The project is deleted or archived in Odoo. Choose another.',
      )
    : new CrmRefusal(
        'rejected',
        `Tasks with no project are kept in Odoo's "${CATCH_ALL_TITLE}", which is archived. Restore it there.`,
      );
}

const openStages = (board: Board): Board['type_ids'] =>
  board.type_ids.filter(stage => !stage.fold);

/** An unfinished task is to do until it has moved past the first open stage. */
export function progressOn(
  board: Board,
  stageId: number | null,
): Exclude<TaskStatus, 'done'> {
  const order = board.type_ids.map(stage => stage.id);
  const start = board.type_ids.findIndex(stage => !stage.fold);
  return order.indexOf(stageId ?? 0) > Math.max(start, 0) ? 'doing' : 'todo';
}

/** A board needs two open stages to show that work has begun. Adds what it lacks, and returns the second. */
async function doingStage(board: Board, kit: Toolkit): Promise<number> {
  const [first, second] = openStages(board);
  if (second) {
    return second.id;
  }
  const add = async (name: string, sequence: number): Promise<number> => {
    const { id } = await kit.externalIds.load(
      'project.task.type',
      `stage_${board.id}_${name.replace(' ', '_')}`,
      { name, sequence, project_ids: [board.id], active: true, fold: false },
    );
    return id;
  };
  const start = first?.sequence ?? 0;
  if (!first) {
    await add('To do', start);
  }
  return add('Doing', start + 1);
}

/** False when the board has no stage for the status, which Odoo accepts. */
export async function stageOn(
  board: Board,
  status: TaskStatus,
  kit: Toolkit,
): Promise<number | false> {
  if (status === 'doing') {
    return doingStage(board, kit);
  }
  const open = openStages(board);
  const stage =
    status === 'todo'
      ? open[0]
      : (board.type_ids.find(({ fold }) => fold) ?? open.at(-1));
  return stage?.id ?? false;
}
