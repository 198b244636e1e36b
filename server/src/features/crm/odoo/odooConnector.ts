import { CrmRefusal, type CrmConnector } from '../connector';
import { listChanges, listIds, PAGE_SIZES, type PageSizes } from './listing';
import { WRITTEN_MODELS } from './mappings';
import { Session, type Installation, type OdooOptions } from './session';
import { Writer } from './writing';

/** Calls nothing until it is used. Throws at once if ODOO_STAGES is malformed. */
export function createOdooConnector(
  options: OdooOptions,
  pageSizes: PageSizes = PAGE_SIZES,
): CrmConnector {
  const session = new Session(options);

  async function whenKnown<T>(
    work: (installation: Installation) => Promise<T>,
  ): Promise<T> {
    const installation = await session.installation();
    try {
      return await work(installation);
    } catch (error) {
      // A remembered source, aircraft or user may be what Odoo no longer has.
      if (error instanceof CrmRefusal) {
        session.references.forget();
      }
      throw error;
    }
  }

  return {
    name: 'Odoo',
    async identify() {
      const { id, guards } = await session.inspect();
      return {
        installation: id,
        guarded: WRITTEN_MODELS.every(model => guards.has(model)),
      };
    },
    create: (entity, key, values) =>
      whenKnown(({ guards }) =>
        new Writer(session, entity, guards).create(key, values),
      ),
    update: (entity, crmId, expected, changes, editIds = []) =>
      whenKnown(({ guards }) =>
        new Writer(session, entity, guards).update(
          Number(crmId),
          expected,
          changes,
          editIds,
        ),
      ),
    listChanges: (entity, cursor) =>
      whenKnown(() => listChanges(session, entity, cursor, pageSizes)),
    listIds: (entity, after) =>
      whenKnown(() => listIds(session, entity, after, pageSizes)),
  };
}
