import type { ServiceStatus } from '@flight-school/domain/crmRecords';
import { defineRow, flag, one, text, type Columns } from '../rows';
import {
  SERVICE_PIPELINE,
  stageFor,
  statusIn,
  unlistedStage,
  type Stages,
} from '../stages';
import { GONE, type WritableMapping } from './mapping';

const { specification, parse } = defineRow({
  name: text,
  /** Set by Odoo's Cancel button. */
  archive: flag,
  stage_id: one({ name: text, done: flag }),
  equipment_id: one({ name: text }),
});

function statusOf(
  { stage_id: stage }: ReturnType<typeof parse>,
  stages: Stages,
): ServiceStatus | undefined {
  if (!stage) {
    return 'open';
  }
  return stage.done
    ? 'done'
    : statusIn(stages, SERVICE_PIPELINE.open, stage.id);
}

export const serviceRequestMapping: WritableMapping<'serviceRequest'> = {
  model: 'maintenance.request',
  specification,
  watched: [],
  scope: async () => [['archive', '=', false]],

  async read(raw, { stages }) {
    const row = parse(raw);
    if (row.archive) {
      return GONE;
    }
    const status = statusOf(row, stages);
    if (!status) {
      return { state: 'unmappable', reason: unlistedStage(row.stage_id!) };
    }
    const aircraftRegistration = row.equipment_id?.name ?? null;
    return {
      state: 'present',
      values: { aircraftRegistration, title: row.name, status },
    };
  },

  async write({ title, status, aircraftRegistration }, _raw, kit) {
    const columns: Columns = {
      ...(title !== undefined && { name: title }),
      ...(status && { stage_id: stageFor(kit.stages, status) }),
    };
    if (aircraftRegistration !== undefined) {
      columns.equipment_id =
        aircraftRegistration !== null &&
        (await kit.references.named(
          'maintenance.equipment',
          aircraftRegistration,
        ));
    }
    return columns;
  },
};
