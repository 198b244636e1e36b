import { fork } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { describe, expect, onTestFinished, test } from 'vitest';
import { StandInCrm } from '../../src/features/crm/standIn/standInCrm';
import { httpClient } from '../support/client';
import { hasPostgres, openSchool } from '../support/engines';
import { creating, readRecords, stall, updating } from './rig';

async function startServer(school, crm) {
  const child = fork(new URL('./serverProcess.ts', import.meta.url), {
    execArgv: ['--import', import.meta.resolve('tsx')],
    env: {
      ...school.location.env,
      PORT: '0',
      LOG_LEVEL: 'error',
      CRM_POLL_SECONDS: '0.1',
    },
  });
  const ended = once(child, 'exit');
  const kill = async () => {
    child.kill('SIGKILL');
    await ended;
  };
  onTestFinished(kill);
  const [{ origin }] = await once(child, 'message');
  const server = { kill, writes: 0, ...httpClient(origin, school.staff.token) };
  child.on('message', async ({ call, method, args }) => {
    server.writes += Number(method === 'create' || method === 'update');
    child.send({ call, result: await crm[method](...args) }, () => {});
  });
  return server;
}

async function startTwo() {
  const school = await openSchool({ engine: 'postgres', now: undefined });
  const crm = new StandInCrm();
  const writes = [];
  crm.onWrite = (_crmId, { name }) => writes.push(name);
  const start = () => startServer(school, crm);
  return { crm, writes, start };
}

const statusesFrom = async (server, edits) =>
  (await server.ok.post('/staff/sync', { edits })).results.map(
    ({ status }) => status,
  );
const PATIENTLY = { timeout: 45_000 };

describe.skipIf(!hasPostgres)('two server processes on one PostgreSQL', () => {
  test('6: both get the same edits, and each record has one worker at a time', async () => {
    const { crm, writes, start } = await startTwo();
    const servers = await Promise.all([start(), start()]);
    const busy = new Set();
    let overlaps = 0;
    crm.mishaps.always = async (perform, { method, crmId }) => {
      if (method === 'update') {
        overlaps += Number(busy.has(crmId));
        busy.add(crmId);
        await setTimeout(5);
        busy.delete(crmId);
      }
      return perform();
    };
    const edits = [...'ABCDEFGHIJKLMNOPQRST'].flatMap(letter => {
      const create = creating('lead', { name: `${letter}0` });
      const renames = [1, 2, 3, 4].map(step =>
        updating(
          'lead',
          create.recordId,
          { name: letter + (step - 1) },
          { name: letter + step },
        ),
      );
      return [create, ...renames];
    });

    const askBoth = () =>
      Promise.all(servers.map(server => statusesFrom(server, edits)));
    const allSynced = edits.map(() => 'synced');
    await expect.poll(askBoth, PATIENTLY).toEqual([allSynced, allSynced]);

    const [first, second] = servers;
    expect(overlaps).toBe(0);
    expect(Math.min(first.writes, second.writes)).toBeGreaterThan(0);
    expect(first.writes + second.writes).toBe(edits.length);
    expect(writes.sort()).toEqual(edits.map(edit => edit.changes.name));
    expect(await readRecords(second, 'lead')).toHaveLength(20);
  });

  test('6: one is killed between the CRM write and its commit, and the other resumes', async () => {
    const { crm, writes, start } = await startTwo();
    const doomed = await start();
    const existing = creating('lead', { name: 'Jan' });
    await statusesFrom(doomed, [existing]);
    const calls = ['create', 'update'].map(method =>
      stall(crm, method, { after: true }),
    );
    const edits = [
      creating('lead', { name: 'Ola' }),
      updating('lead', existing.recordId, { name: 'Jan' }, { name: 'Janek' }),
    ];
    statusesFrom(doomed, edits).catch(() => {});
    await Promise.all(calls.map(call => call.reached));
    const survivor = await start();
    await doomed.kill();

    await expect
      .poll(() => statusesFrom(survivor, edits), PATIENTLY)
      .toEqual(['synced', 'synced']);
    expect(writes.sort()).toEqual(['Jan', 'Janek', 'Ola']);
    expect(await readRecords(survivor, 'lead')).toHaveLength(2);
  });
});
