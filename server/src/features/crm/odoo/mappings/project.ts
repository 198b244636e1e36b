import type { ProjectStatus } from '@flight-school/domain/crmRecords';
import { defineRow, flag, text } from '../rows';
import { findCatchAll, isCatchAll, PROJECT_MODEL } from './board';
import { ARCHIVED_TOO, GONE, type WritableMapping } from './mapping';

const { specification, parse } = defineRow({
  name: text,
  active: flag,
  is_template: flag,
  last_update_status: text,
});

const STATUS_OF: Record<string, ProjectStatus | undefined> = {
  to_define: 'planned',
  on_hold: 'planned',
  on_track: 'active',
  at_risk: 'active',
  off_track: 'active',
  done: 'done',
};

// Odoo logs each change as a status update, and "not set" cannot be one.
const CHANGED_TO = { planned: 'on_hold', active: 'on_track', done: 'done' };
const CREATED_AS = { ...CHANGED_TO, planned: 'to_define' };

export const projectMapping: WritableMapping<'project'> = {
  model: PROJECT_MODEL,
  specification,
  watched: ARCHIVED_TOO,
  scope: async kit => [
    ['is_template', '=', false],
    ['id', '!=', (await findCatchAll(kit)) ?? 0],
  ],

  async read(raw, kit) {
    const row = parse(raw);
    if (!row.active || row.is_template || (await isCatchAll(row.id, kit))) {
      return GONE;
    }
    const status = STATUS_OF[row.last_update_status];
    return status
      ? { state: 'present', values: { name: row.name, status } }
      : {
          state: 'unmappable',
          reason: `Its status "${row.last_update_status}" is not one of Odoo's own.`,
        };
  },

  write: async ({ name, status }, raw) => ({
    ...(name !== undefined && { name }),
    ...(status && {
      last_update_status: (raw ? CHANGED_TO : CREATED_AS)[status],
    }),
  }),
};
