import { SCHOOL_DEFAULTS } from '@flight-school/domain/school';
import {
  clockToMinute,
  dateIn,
  instantAt,
  shiftDate,
  toIso,
} from '@flight-school/domain/time';
import { fileURLToPath } from 'node:url';
import { openDatabase } from '../../src/db/database';
import { migrate } from '../../src/db/migrate';
import { seedDemo } from '../../src/demo';
import { hashPassword } from '../../src/features/auth/passwords';
import { openSession } from '../../src/features/auth/sessions';
import {
  createUser,
  findUserByEmail,
  toUser,
} from '../../src/features/people/users';
import { saveSchool } from '../../src/features/school/school';
import { buildApp } from '../../src/http/app';
import { createServices } from '../../src/services';
import { readSettings } from '../../src/settings';
import { injectingClient } from './client';
import { createLocation } from './location';

export const PASSWORD = 'correct horse battery';
const WEB_FOLDER = fileURLToPath(new URL('../../../dist/app', import.meta.url));
let passwordHash;

/** Stands still at `now`, or without it runs with real time. Either can be moved. */
function createClock(now) {
  const source = now === undefined ? Date.now : () => 0;
  let offset = now === undefined ? 0 : new Date(now).getTime();
  return {
    now: () => source() + offset,
    set: instant => (offset = new Date(instant).getTime() - source()),
    advance: ms => (offset += ms),
  };
}

/**
 * The real server on a database of its own, with one staff member, or with the
 * whole demo, or `stored` (see releases.ts). A person is a user, a `token` and a client (see client.ts).
 */
export async function startSchool({
  engine = 'sqlite',
  clusterUrl,
  now,
  demo = false,
  stored,
  school: overrides,
  env,
  extend = services => services,
} = {}) {
  const location = await createLocation(engine, clusterUrl);
  const settings = readSettings({
    LOG_LEVEL: 'error',
    ...location.env,
    ...env,
  });
  await stored?.load(settings);
  const database = await openDatabase(settings);
  await migrate(database);
  const clock = createClock(now);
  const services = await extend(createServices(database, settings, clock.now));
  if (demo) {
    await seedDemo(services);
  } else if (!stored) {
    await database.write(db =>
      saveSchool(db, {
        ...SCHOOL_DEFAULTS,
        name: 'Test Flight School',
        timeZone: 'Europe/Warsaw',
        station: 'EPBC',
        country: 'PL',
        demo: null,
        ...overrides,
      }),
    );
  }
  const { timeZone } = (await services.view()).school;
  const app = await buildApp(services, WEB_FOLDER);

  let serial = 0;
  const signedIn = async user => {
    const token = await services.write(unit => openSession(unit, user.id));
    return { ...user, token, ...injectingClient(app, token) };
  };
  const person = async email =>
    signedIn(toUser(await findUserByEmail(await services.view(), email)));
  async function addPerson(role, { minutes, ...fields } = {}) {
    const hash = await (passwordHash ??= hashPassword(PASSWORD));
    const label = `${role}${++serial}`;
    const input = {
      role,
      name: `Test ${label}`,
      email: `${label}@school.example`,
      ...fields,
    };
    const user = await services.write(unit => createUser(unit, input, hash));
    if (minutes) {
      await staff.ok.post('/staff/packages', {
        userId: user.id,
        purchasedMin: minutes,
      });
    }
    return signedIn(user);
  }
  const staffEmail = demo ? 'staff@demo.example' : stored?.staffEmail;
  const staff = await (staffEmail ? person(staffEmail) : addPerson('staff'));
  /** The school's date, `days` from the clock's. */
  const day = (days = 0) => shiftDate(dateIn(clock.now(), timeZone), days);
  /** `at(2, '10:30')` is 10:30 school time the day after tomorrow. */
  const at = (days, time) =>
    toIso(instantAt(day(days), clockToMinute(time), timeZone));

  return {
    app,
    services,
    clock,
    location,
    staff,
    guest: injectingClient(app),
    person,
    addPerson,
    addAircraft: fields =>
      staff.ok.post('/staff/aircraft', {
        registration: `SP-T${++serial}`,
        type: 'C152',
        hourlyRate: 600,
        ...fields,
      }),
    day,
    at,
    span: (days, from, to) => ({ start: at(days, from), end: at(days, to) }),
    /** Serves over HTTP, which also starts background jobs. Resolves to the origin. */
    listen: () => app.listen({ host: '127.0.0.1', port: 0 }),
    async close() {
      const closing = app.close();
      app.server.closeAllConnections();
      await closing;
      await database.close();
      await location.remove();
    },
  };
}
