import { createCrmSync } from '../../server/src/features/crm/crmSync';
import { createDemoCrm } from '../../server/src/features/crm/standIn/demoCrm';

/** Gives the school a stand-in CRM that holds what its database remembers. */
export const withRememberedCrm = async services => ({
  ...services,
  crmSync: createCrmSync(
    services,
    await createDemoCrm(services.database.read),
    console,
  ),
});

/** Runs in the page. Async Storage keeps its values in this IndexedDB store. */
async function exchangeStorage(added) {
  const done = request =>
    new Promise((resolve, reject) => {
      request.onsuccess = () => resolve(request.result);
      request.onerror = () => reject(request.error);
    });
  const opening = window.indexedDB.open('flight-school', 1);
  opening.onupgradeneeded = () => opening.result.createObjectStore('entries');
  const database = await done(opening);
  const store = database
    .transaction('entries', 'readwrite')
    .objectStore('entries');
  Object.entries(added).forEach(([key, value]) => store.put(value, key));
  const [keys, values] = await Promise.all(
    [store.getAllKeys(), store.getAll()].map(done),
  );
  database.close();
  return Object.fromEntries(keys.map((key, index) => [key, values[index]]));
}

export const readStorage = page => page.evaluate(exchangeStorage, {});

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
