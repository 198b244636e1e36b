import type { TaskStatus } from '@flight-school/domain/crmRecords';
import { dateIn, instantAt } from '@flight-school/domain/time';
import type { CrmFields } from '../../connector';
import {
  defineRow,
  flag,
  fromStamp,
  one,
  reference,
  text,
  toStamp,
  type Columns,
} from '../rows';
import { ASSIGNEE_COLUMNS, assigneeColumns, assigneeOf } from './assignees';
import {
  BOARD_COLUMNS,
  isCatchAll,
  progressOn,
  readBoard,
  stageOn,
} from './board';
import {
  ARCHIVED_TOO,
  GONE,
  type Toolkit,
  type WritableMapping,
} from './mapping';

const { specification, parse } = defineRow({
  name: text,
  active: flag,
  is_template: flag,
  state: text,
  stage_id: reference,
  date_deadline: text,
  project_id: one(BOARD_COLUMNS),
  ...ASSIGNEE_COLUMNS,
});
type Row = ReturnType<typeof parse>;

const OPEN = '01_in_progress';
const DONE = '1_done';
const CANCELLED = '1_canceled';
// Odoo's deadline is an instant. Noon shows as the same day in every nearby zone.
const NOON_MIN = 12 * 60;

const statusOf = (row: Row): TaskStatus =>
  row.state === DONE ? 'done' : progressOn(row.project_id!, row.stage_id);

/** Stages belong to a project, and Odoo resets the state on a move, so these three are written together. */
async function placeColumns(
  { projectCrmId, status }: Partial<CrmFields['task']>,
  row: Row | null,
  kit: Toolkit,
): Promise<Columns> {
  const moves = projectCrmId !== undefined;
  if (!moves && !status) {
    return {};
  }
  const board = moves ? await readBoard(projectCrmId, kit) : row!.project_id!;
  const stateOfStatus = status === 'done' ? DONE : OPEN;
  return {
    ...(moves && { project_id: board.id }),
    stage_id: await stageOn(board, status ?? statusOf(row!), kit),
    state: status ? stateOfStatus : row!.state,
  };
}

export const taskMapping: WritableMapping<'task'> = {
  model: 'project.task',
  specification,
  watched: ARCHIVED_TOO,
  scope: async () => [
    ['project_id.is_template', '=', false],
    ['is_template', '=', false],
    ['state', '!=', CANCELLED],
  ],

  async read(raw, kit) {
    const row = parse(raw);
    const board = row.project_id;
    if (
      !board ||
      board.is_template ||
      row.is_template ||
      !row.active ||
      row.state === CANCELLED
    ) {
      return GONE;
    }
    return {
      state: 'present',
      values: {
        projectCrmId: (await isCatchAll(board.id, kit)) ? null : `${board.id}`,
        assigneeEmail: assigneeOf(row),
        title: row.name,
        dueOn: row.date_deadline
          ? dateIn(fromStamp(row.date_deadline), await kit.timeZone())
          : null,
        status: statusOf(row),
      },
    };
  },

  async write(changes, raw, kit) {
    const { title, dueOn, assigneeEmail } = changes;
    const row = raw && parse(raw);
    return {
      ...(title !== undefined && { name: title }),
      ...(dueOn !== undefined && {
        date_deadline:
          dueOn !== null &&
          toStamp(instantAt(dueOn, NOON_MIN, await kit.timeZone())),
      }),
      ...(assigneeEmail !== undefined &&
        (await assigneeColumns(assigneeEmail, row, kit))),
      ...(await placeColumns(changes, row, kit)),
    };
  },
};
