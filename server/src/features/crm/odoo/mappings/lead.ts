import type { LeadStatus } from '@flight-school/domain/crmRecords';
import { defineRow, flag, one, text, type Columns } from '../rows';
import {
  LEAD_PIPELINE,
  stageFor,
  statusIn,
  unlistedStage,
  type Stages,
} from '../stages';
import { joinContact, splitContact } from './contact';
import { ARCHIVED_TOO, GONE, type WritableMapping } from './mapping';

const { specification, parse } = defineRow({
  name: text,
  email_from: text,
  phone: text,
  active: flag,
  type: text,
  won_status: text,
  stage_id: one({ name: text, is_won: flag }),
  source_id: one({ name: text }),
});
type Row = ReturnType<typeof parse>;

function statusOf(row: Row, stages: Stages): LeadStatus | undefined {
  if (row.won_status === 'won' || row.won_status === 'lost') {
    return row.won_status;
  }
  return row.stage_id
    ? statusIn(stages, LEAD_PIPELINE.open, row.stage_id.id)
    : 'new';
}

function statusColumns(
  status: LeadStatus,
  row: Row | null,
  stages: Stages,
): Columns {
  if (status !== 'lost') {
    return {
      stage_id: stageFor(stages, status),
      active: true,
      ...(status === 'won' && { probability: 100 }),
    };
  }
  // A lost lead keeps the stage where it was lost, but Odoo forbids that to be a won one.
  return {
    active: false,
    probability: 0,
    ...(row?.stage_id?.is_won && {
      stage_id: stageFor(stages, 'intro_booked'),
    }),
  };
}

export const leadMapping: WritableMapping<'lead'> = {
  model: 'crm.lead',
  specification,
  watched: ARCHIVED_TOO,
  scope: async () => [
    ['type', '=', 'opportunity'],
    '|',
    ['active', '=', true],
    ['won_status', '=', 'lost'],
  ],

  async read(raw, { stages }) {
    const row = parse(raw);
    const status = statusOf(row, stages);
    // Odoo archives a lead when it is lost, which is no removal.
    if (row.type !== 'opportunity' || (!row.active && status !== 'lost')) {
      return GONE;
    }
    if (!status) {
      return { state: 'unmappable', reason: unlistedStage(row.stage_id!) };
    }
    return {
      state: 'present',
      values: {
        name: row.name,
        contact: joinContact(row.email_from, row.phone),
        status,
        source: row.source_id?.name ?? '',
      },
    };
  },

  async write({ name, contact, status, source }, raw, { references, stages }) {
    const columns: Columns = {
      // With no salesperson, a new lead is open to all of them; the default is the sync user.
      ...(!raw && { type: 'opportunity', user_id: false }),
      ...(name !== undefined && { name }),
      ...(status && statusColumns(status, raw && parse(raw), stages)),
    };
    if (contact !== undefined) {
      const { email, phone } = splitContact(contact);
      Object.assign(columns, { email_from: email, phone });
    }
    if (source !== undefined) {
      columns.source_id =
        source !== '' && (await references.named('utm.source', source));
    }
    return columns;
  },
};
