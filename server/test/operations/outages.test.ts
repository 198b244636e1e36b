import { execFileSync } from 'node:child_process';
import { expect, onTestFinished, test } from 'vitest';
import { httpClient } from '../support/client';
import { hasPostgres, openSchool } from '../support/engines';
import { outcome, withFlyers } from '../support/flying';
import { expectConsistent } from '../support/invariants';
import { startPostgres } from '../support/postgres';
import { spawnServer } from '../support/process';

async function serve(options) {
  const school = await withFlyers(openSchool({ now: undefined, ...options }));
  const server = await spawnServer(school.location.env);
  onTestFinished(() => server.stop());
  const pilot = httpClient(server.origin, school.pilot.token);
  const book = day =>
    outcome(pilot.post('/bookings', school.hire(day, '10:00', '11:00')));
  return { school, server, pilot, book };
}

// A file size limit fails the same writes as a full disk, and needs no root.
test.runIf(process.platform === 'linux')(
  'a disk that takes no more gives 503, keeps reads, and recovers',
  async () => {
    const { school, server, pilot, book } = await serve();
    const limitFiles = size =>
      execFileSync('prlimit', [`--pid=${server.pid}`, `--fsize=${size}:`]);
    expect(await book(2)).toEqual([201, undefined]);

    limitFiles(1);
    expect(await Promise.all([3, 4].map(book))).toEqual([
      [503, 'unavailable'],
      [503, 'unavailable'],
    ]);
    expect((await pilot.ok.get('/bookings')).items).toHaveLength(1);

    limitFiles('unlimited');
    expect(await book(3)).toEqual([201, undefined]);
    await expectConsistent(school.services);
  },
);

test.runIf(hasPostgres)(
  'a PostgreSQL restart gives 503, then recovers',
  async () => {
    const cluster = await startPostgres();
    onTestFinished(() => cluster.remove());
    const { school, pilot, book } = await serve({
      engine: 'postgres',
      clusterUrl: cluster.url,
    });
    expect(await book(2)).toEqual([201, undefined]);

    cluster.stop();
    expect(await book(3)).toEqual([503, 'unavailable']);
    expect(await outcome(pilot.get('/health'))).toEqual([503, 'unavailable']);

    cluster.start();
    expect(await book(3)).toEqual([201, undefined]);
    expect((await pilot.ok.get('/bookings')).items).toHaveLength(2);
    await expectConsistent(school.services);
  },
);
