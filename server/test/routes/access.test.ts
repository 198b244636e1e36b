import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { MONDAY } from '../support/engines';
import { SAMPLES } from './samples';
import { ANYONE } from './samples/rights';
import { watchTables } from './snapshot';
import { openStage, readOperations, requestOf, send } from './stage';

let stage;
let readTables;
beforeAll(async () => {
  stage = await openStage({ now: MONDAY });
  readTables = await watchTables(stage);
});
afterAll(() => stage.close());

test('every route has a rule, and every rule a route', async () => {
  const routes = Object.keys(await readOperations(stage.guest));
  expect(routes.sort()).toEqual(Object.keys(SAMPLES).sort());
});

async function verdictOn(route, part, request, mayChange) {
  const { status: success = 200, undo } = SAMPLES[route];
  const isWatched = !mayChange && !route.startsWith('GET');
  const before = isWatched && (await readTables());
  const { status, body } = await send(stage, route, stage[part], request);
  if (status === success) {
    if (Array.isArray(body) || Object.hasOwn(body, 'items')) {
      expect(body).toMatchObject({ items: expect.any(Array) });
      expect(body).toHaveProperty('nextCursor');
    }
    await undo?.(stage, body, stage[part]);
    return 'allowed';
  }
  // A record that is private may be said not to exist.
  if (!(part === 'guest' ? [401] : [403, 404]).includes(status)) {
    return `${status} ${JSON.stringify(body)}`;
  }
  expect(Object.keys(body)).toEqual(['code', 'message']);
  expect(isWatched && (await readTables())).toEqual(before);
  return 'refused';
}

async function expectRights(route, parts, allowed, prepare) {
  const found = {};
  const wanted = {};
  for (const part of parts) {
    const isAllowed = allowed.includes(part);
    found[part] = await verdictOn(
      route,
      part,
      await prepare(stage[part]),
      isAllowed,
    );
    wanted[part] = isAllowed ? 'allowed' : 'refused';
  }
  expect(found).toEqual(wanted);
}

describe.each(Object.entries(SAMPLES))('%s', (route, sample) => {
  test(`is for ${sample.who.join(', ') || 'nobody'}`, () =>
    expectRights(route, ANYONE, sample.who, caller =>
      requestOf(stage, sample, caller),
    ));

  if (sample.others) {
    test(`on another member's record is for ${sample.others.join(', ') || 'nobody'}`, () =>
      expectRights(route, [...ANYONE, 'teacher'], sample.others, () =>
        sample.make(stage, stage.pupil),
      ));
  }
});

test("a route that can name a member's record says who may use another's", async () => {
  const operations = await readOperations(stage.guest);
  const unstated = Object.entries(operations)
    .filter(([route]) => !route.includes(' /staff/'))
    .filter(([, { parameters, requestBody }]) =>
      /"userId"|"in":"path"/.test(JSON.stringify([parameters, requestBody])),
    )
    .filter(([route]) => !SAMPLES[route]?.others && !SAMPLES[route]?.shared);
  expect(unstated.map(([route]) => route)).toEqual([]);
});
