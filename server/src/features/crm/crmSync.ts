import type { Services } from '../../services';
import type { CrmConnector } from './connector';
import { CrmReader } from './inbound/reader';
import { CrmLink, type Log } from './link';
import { createOdooConnector } from './odoo/odooConnector';
import { OutboxWorker } from './outbox/worker';
import { createDemoCrm } from './standIn/demoCrm';

/** Well inside the 15 seconds after which a phone gives up. */
const WAIT_FOR_OUTCOMES_MS = 4000;

/** The moving parts of one server process. All that must last is in the database. */
export interface CrmSync {
  /** Null, like `reader`, when the school has no CRM. */
  link: CrmLink | null;
  reader: CrmReader | null;
  worker: OutboxWorker;
  waitMs: number;
}

declare module '../../services' {
  interface Services {
    /** Takes the place of the one that the settings describe. */
    crmSync?: CrmSync;
  }
}

export function createCrmSync(
  services: Services,
  connector: CrmConnector | null,
  log: Log,
  waitMs = WAIT_FOR_OUTCOMES_MS,
): CrmSync {
  const link = connector && new CrmLink(services, connector, log);
  return {
    link,
    reader: link && new CrmReader(services, link),
    worker: new OutboxWorker(services, link, log),
    waitMs,
  };
}

export async function chooseConnector(
  services: Services,
): Promise<CrmConnector | null> {
  const { db, school, settings } = await services.view();
  if (settings.ODOO_URL) {
    return createOdooConnector({
      url: settings.ODOO_URL,
      apiKey: settings.ODOO_API_KEY ?? '',
      database: settings.ODOO_DATABASE,
      stages: settings.ODOO_STAGES,
      timeZone: async () => (await services.view()).school.timeZone,
    });
  }
  return school.demo ? createDemoCrm(db) : null;
}
