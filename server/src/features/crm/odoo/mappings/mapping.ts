import type { Entity } from '@flight-school/domain/crmRecords';
import type { CrmFields } from '../../connector';
import type { Domain, OdooClient } from '../client';
import type { ExternalIds } from '../externalIds';
import type { References } from '../references';
import type { Columns, RawRow, Specification } from '../rows';
import type { Stages } from '../stages';

/** What a mapping may use. */
export interface Toolkit {
  client: OdooClient;
  externalIds: ExternalIds;
  references: References;
  stages: Stages;
  timeZone: () => string | Promise<string>;
}

export type Reading<E extends Entity> =
  | { state: 'present'; values: CrmFields[E] }
  | { state: 'unmappable'; reason: string }
  | { state: 'gone' };

export const GONE = { state: 'gone' } as const;

/** Naming `active` in a search turns off Odoo's habit of hiding archived rows. */
export const ARCHIVED_TOO: Domain = [['active', 'in', [true, false]]];

export interface Mapping<E extends Entity> {
  model: string;
  specification: Specification;
  /** The rows whose changes we poll for: those in scope, and those that may just have left it. */
  watched: Domain;
  /** The rows that `read` does not call gone. */
  scope(kit: Toolkit): Promise<Domain>;
  read(raw: RawRow, kit: Toolkit): Promise<Reading<E>>;
}

export interface WritableMapping<E extends Entity> extends Mapping<E> {
  /** The columns that apply `changes` to the row. For a new row, `raw` is null and `changes` is complete. */
  write(
    changes: Partial<CrmFields[E]>,
    raw: RawRow | null,
    kit: Toolkit,
  ): Promise<Columns>;
}
