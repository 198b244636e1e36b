import { expect } from '@playwright/test';

/** Runs in the page. Async Storage keeps its values in this IndexedDB store. */
export async function exchangeStorage(added) {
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

/** Waits until a key or value holds each text. The app stores a reply just after showing it. */
export async function expectStored(page, ...texts) {
  await expect
    .poll(async () => {
      const stored = Object.entries(await readStorage(page)).join();
      return texts.filter(text => !stored.includes(text));
    })
    .toEqual([]);
}
