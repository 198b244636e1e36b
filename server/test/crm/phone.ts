import { randomUUID } from 'node:crypto';
import { createCrmStore } from '../../../mobile/src/store/crm/createCrmStore';

/** AsyncStorage over a Map. `beforeWrite` may throw, as a full disk or a killed app would. */
const storageOver = (disk, beforeWrite = () => {}) => ({
  getAllKeys: async () => [...disk.keys()],
  getMany: async keys =>
    Object.fromEntries(keys.map(key => [key, disk.get(key) ?? null])),
  async setItem(key, value) {
    beforeWrite();
    disk.set(key, value);
  },
  async removeMany(keys) {
    for (const key of keys) {
      beforeWrite();
      disk.delete(key);
    }
  },
});

export const noConnection = async () => {
  throw new Error('No connection');
};

/**
 * The app's own store, on a disk that outlives it. `phone.app` is the store's state and
 * actions. `phone.network(deliver, request)` stands between it and the server.
 */
export async function startPhone(person, newId = randomUUID) {
  let store;
  let life;
  const phone = {
    person,
    disk: new Map(),
    network: null,
    now: '2030-06-03T06:00:00.000Z',
    /** The app dies at the write after this many. */
    writesLeft: Infinity,
    get app() {
      return store.getState();
    },
    get isDead() {
      return life.over;
    },
    record: (entity, id) => phone.app.records[entity].get(id),
    all: entity => [...phone.app.records[entity].values()],
    /** Changes a record as it is on the screen now. */
    edit: (entity, id, fields) =>
      phone.app.update(entity, phone.record(entity, id), fields),
    sync: () => phone.app.sync(),
    async signIn(next) {
      phone.person = next;
      await phone.app.open(next.id);
    },
    async restart() {
      if (life) {
        life.over = true;
      }
      const own = (life = { over: false });
      const assertAlive = () => {
        if (own.over) {
          throw new Error('The app was killed');
        }
      };
      phone.writesLeft = Infinity;
      store = createCrmStore({
        storage: storageOver(phone.disk, () => {
          assertAlive();
          own.over = phone.writesLeft-- <= 0;
          assertAlive();
        }),
        homeOf: accountId => `${accountId}/crm`,
        newId,
        now: () => phone.now,
        async transport(request) {
          assertAlive();
          const { method, url, data } = request;
          const call = phone.person[method.toLowerCase()];
          async function deliver() {
            const { status, body } = await call(url, data);
            if (status >= 400) {
              throw Object.assign(new Error(body.message), { status });
            }
            return body;
          }
          return phone.network ? phone.network(deliver, request) : deliver();
        },
      });
      await phone.app.open(phone.person.id);
    },
  };
  await phone.restart();
  return phone;
}
