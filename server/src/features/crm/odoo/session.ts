import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { CrmFault } from '../connector';
import { OdooClient, type OdooAccess } from './client';
import { ExternalIds } from './externalIds';
import { findGuards, type Guard } from './guard';
import { WRITTEN_MODELS } from './mappings';
import type { Toolkit } from './mappings/mapping';
import { Orders } from './orders';
import { References } from './references';
import type { RawRow } from './rows';
import { checkStages, parseStages, PIPELINES, type Stages } from './stages';

export interface OdooOptions extends OdooAccess {
  /** The ODOO_STAGES setting. */
  stages?: string;
  /** The school's, in which a task's due date is meant. */
  timeZone: () => string | Promise<string>;
}

export interface Installation {
  id: string;
  guards: Map<string, Guard>;
}

const MAX_REMEMBERED_ROWS = 30_000;
const BUILT_IN_USER = 1;

export const userContextSchema = z.object({
  uid: z.number(),
  lang: z.string(),
});

/** What we know of one Odoo between calls. */
export class Session implements Toolkit {
  readonly client: OdooClient;
  readonly externalIds: ExternalIds;
  readonly orders: Orders;
  readonly references: References;
  readonly stages: Stages;
  readonly timeZone: OdooOptions['timeZone'];
  /** Rows as last seen, by model and id. Only ever a guess, which the guard checks. */
  readonly lastSeen = new LRUCache<string, RawRow>({
    max: MAX_REMEMBERED_ROWS,
  });

  /** The sync user's, once `installation` has resolved. */
  userId: number | undefined;

  private known: Installation | undefined;
  private inspection: Promise<Installation> | undefined;

  constructor({ stages, timeZone, ...access }: OdooOptions) {
    this.client = new OdooClient(access);
    this.externalIds = new ExternalIds(this.client);
    this.orders = new Orders(this.client);
    this.references = new References(this.client);
    this.stages = parseStages(stages);
    this.timeZone = timeZone;
  }

  async installation(): Promise<Installation> {
    return this.known ?? this.inspect();
  }

  /** Asks Odoo afresh. Callers that come together share the answer. */
  inspect(): Promise<Installation> {
    this.inspection ??= this.ask().finally(() => {
      this.inspection = undefined;
    });
    return this.inspection;
  }

  private async ask(): Promise<Installation> {
    const [[builtIn], guards] = await Promise.all([
      // Only administrators may read the database's UUID, but this user is as old as the database.
      this.client.call(
        'res.users',
        'read',
        { ids: [BUILT_IN_USER], fields: ['create_date'] },
        z.tuple([z.object({ create_date: z.string() })]),
      ),
      findGuards(this.client, WRITTEN_MODELS),
    ]);
    const id = `odoo ${builtIn.create_date}`;
    if (id !== this.known?.id) {
      await this.meetNewDatabase();
    }
    this.known = { id, guards };
    return this.known;
  }

  private async meetNewDatabase(): Promise<void> {
    this.known = undefined;
    this.externalIds.forget();
    this.references.forget();
    this.lastSeen.clear();
    const { client, stages } = this;
    client.language = undefined;
    const [user, ...reports] = await Promise.all([
      client.call('res.users', 'context_get', {}, userContextSchema),
      ...PIPELINES.map(pipeline => checkStages(client, stages, pipeline)),
    ]);
    client.language = user.lang;
    this.userId = user.uid;
    const [problem] = reports.flatMap(report => report.problems);
    if (problem) {
      throw new CrmFault(
        'unavailable',
        `${problem} Correct ODOO_STAGES; "flight-school crm setup" lists the stages.`,
      );
    }
  }
}
