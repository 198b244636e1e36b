import { createCrmSync } from '../../server/src/features/crm/crmSync';
import { createDemoCrm } from '../../server/src/features/crm/standIn/demoCrm';
import { exchangeStorage } from '../support/storage';

/** Gives the school a stand-in CRM that holds what its database remembers. */
export const withRememberedCrm = async services => ({
  ...services,
  crmSync: createCrmSync(
    services,
    await createDemoCrm(services.database.read),
    console,
  ),
});

/** A signed-in phone on the school's clock, holding `storage`, with the app yet to start. */
export async function preparePhone(
  openApp,
  person,
  { now, storage = {}, locale = 'en-GB' },
) {
  const page = await openApp(person, '../health', { locale });
  await page.clock.setSystemTime(now);
  await page.evaluate(exchangeStorage, storage);
  return page;
}
