import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { MONDAY } from '../support/engines';
import { SAMPLES } from './samples';
import { watchTables } from './snapshot';
import { openStage, send, usersOf } from './stage';

const IGNORES_KEY = /^GET| \/auth\/| \/staff\/(sync|crm)|\/code$/;

let stage;
beforeAll(async () => {
  stage = await openStage({ now: MONDAY });
});
afterAll(() => stage.close());

test.each(
  Object.entries(SAMPLES).filter(([route]) => !IGNORES_KEY.test(route)),
)(
  '%s repeated under its key gives the first answer and changes nothing',
  async (route, sample) => {
    const { caller, prepare } = usersOf(stage, sample)[0];
    const fresh = await prepare();
    const headers = { ...fresh.headers, 'idempotency-key': randomUUID() };
    const submit = async () => {
      const { status, body } = await send(stage, route, caller, {
        ...fresh,
        headers,
      });
      return { status, body };
    };
    const first = await submit();
    expect(first.status).toBe(sample.status ?? 200);
    const readTables = await watchTables(stage);
    const before = await readTables();
    stage.clock.advance(1000);

    expect(await submit()).toEqual(first);
    expect(await readTables()).toEqual(before);
  },
);
