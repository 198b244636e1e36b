import { isDeepStrictEqual } from 'node:util';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { seededRandom } from '../../src/demo/random';
import { hasPostgres, MONDAY } from '../support/engines';
import { oddChanges, spoilingChanges } from './changes';
import { AREAS } from './samples';
import { watchTables } from './snapshot';
import { openStage, readOperations, send, usersOf } from './stage';

const SEED = Number(process.env.TEST_SEED ?? 2030);
// An odd write that is accepted needs fresh records, so each run draws only some.
const ODD_WRITES = Number(process.env.TEST_ODD_WRITES ?? 12);

const isRefusal = ({ status, body }) =>
  status >= 400 &&
  status < 500 &&
  typeof body.code === 'string' &&
  typeof body.message === 'string' &&
  body.message.length < 1000;

const described = (label, { status, body }) =>
  `${label}: ${status} ${JSON.stringify(body).slice(0, 150)}`;

function drawn(items, count, random) {
  return items
    .map(item => ({ item, order: random.next() }))
    .sort((a, b) => a.order - b.order)
    .slice(0, count)
    .map(({ item }) => item);
}

function describeArea(engine, samples) {
  let stage;
  let operations;
  let readTables;
  let ids;
  beforeAll(async () => {
    stage = await openStage({ engine, now: MONDAY });
    operations = await readOperations(stage.guest);
    readTables = await watchTables(stage);
    ids = [
      await stage.addAircraft(),
      await stage.addPerson('pilot'),
      await stage.addPerson('instructor'),
      stage.exercise,
    ].map(({ id }) => id);
  });
  afterAll(() => stage.close());

  // Staff or the teacher come last, and get furthest into a route.
  const userOf = sample => usersOf(stage, sample).at(-1);

  async function refusesMalformed(route, sample) {
    const { caller, prepare } = userOf(sample);
    const request = await prepare();
    const before = await readTables();
    const faults = [];
    for (const [label, change] of spoilingChanges(
      route,
      operations[route],
      request,
    )) {
      const reply = await send(stage, route, caller, change(request));
      if (!isRefusal(reply) || [401, 429].includes(reply.status)) {
        faults.push(described(label, reply));
      }
    }
    expect(faults).toEqual([]);
    expect(await readTables()).toEqual(before);

    const { status, body } = await send(stage, route, caller, request);
    expect(status, 'the unchanged request').toBe(sample.status ?? 200);
    await sample.undo?.(stage, body, caller);
  }

  async function survivesOdd(route, sample, random) {
    const { caller, prepare } = userOf(sample);
    const isWrite = !route.startsWith('GET');
    let request = await prepare();
    let before = isWrite && (await readTables());
    const changes = oddChanges(route, operations[route], request, {
      random,
      ids,
    });
    const faults = [];
    for (const [label, change] of isWrite
      ? drawn(changes, ODD_WRITES, random)
      : changes) {
      const reply = await send(stage, route, caller, change(request));
      if (reply.status >= 300) {
        const isClean =
          !isWrite || isDeepStrictEqual(await readTables(), before);
        if (!isRefusal(reply) || !isClean) {
          faults.push(described(label, reply));
        }
      } else if (isWrite) {
        await sample.undo?.(stage, reply.body, caller);
        request = await prepare();
        before = await readTables();
      }
    }
    expect(faults).toEqual([]);
  }

  const routes = Object.entries(samples);
  test.each(routes)('%s refuses malformed input', refusesMalformed);
  const random = seededRandom(SEED);
  test.each(routes)(
    '%s accepts or cleanly refuses odd input',
    (route, sample) => survivesOdd(route, sample, random),
  );

  test('what was accepted can still be read', async () => {
    for (const [route, sample] of routes.filter(([name]) =>
      name.startsWith('GET'),
    )) {
      for (const { caller, prepare } of usersOf(stage, sample)) {
        const reply = await send(stage, route, caller, await prepare());
        expect(reply.status, route).toBe(200);
      }
    }
  });
}

/** Each engine has a test file of its own, so that they run side by side. */
export function describeBadInput(engine) {
  describe
    .skipIf(engine === 'postgres' && !hasPostgres)
    .each(Object.entries(AREAS))(
    `bad input: %s (${engine})`,
    (_area, samples) => describeArea(engine, samples),
  );
}
