import { afterAll, beforeAll, expect, test } from 'vitest';
import { MONDAY } from '../../support/engines';
import { startSchool } from '../../support/school';
import { openRig } from '../rig';
import { runWorld, TEXT_FIELDS } from './world';

const SEEDS = Number(process.env.SYNC_SEEDS ?? 200);

let rig;
const people = [];
const totals = { edits: 0, written: 0, reported: 0, lost: 0, repeated: 0 };

beforeAll(async () => {
  const env = { RATE_LIMIT: '100000000' };
  rig = await openRig(startSchool, { waitMs: 0, now: MONDAY, env });
  for (let count = 0; count < 3; count += 1) {
    people.push(await rig.school.addPerson('staff'));
  }
});
afterAll(() => rig.school.close());

async function emptyTheSchool() {
  rig.restartServer(null);
  rig.school.clock.set(MONDAY);
  await rig.school.services.write(async ({ db }) => {
    for (const table of ['crmState', 'crmRecords', 'crmEdits']) {
      await db.deleteFrom(table).execute();
    }
  });
}

const sortedBy = (key, rows) =>
  rows.toSorted((a, b) => a[key].localeCompare(b[key]));

async function expectCopiesToAgree({ crm, phones }) {
  for (const [entity, texts] of Object.entries(TEXT_FIELDS)) {
    const records = sortedBy('id', await rig.records(entity));
    const content = rows =>
      sortedBy('crmId', rows).map(row =>
        ['crmId', 'status', ...texts].map(field => row[field]),
      );
    expect(records.filter(({ syncState }) => syncState !== 'synced')).toEqual(
      [],
    );
    expect(content(records)).toEqual(content(crm.all(entity)));
    for (const phone of phones) {
      await phone.restart();
      expect(sortedBy('id', phone.all(entity))).toEqual(records);
    }
  }
}

function expectEveryEditAccountedFor({ phones, edits, writes, reported }) {
  for (const { app } of phones) {
    app.notices
      .flatMap(({ editIds }) => editIds)
      .forEach(id => reported.add(id));
  }
  /** The texts that a mark's author, and the authors of those, saw and chose to replace. */
  const ancestorsOf = mark => {
    const { replaced } = edits.get(mark) ?? {};
    return replaced === undefined ? [] : [replaced, ...ancestorsOf(replaced)];
  };
  const written = writes.map(({ mark }) => mark);
  // A refused text may give way to its correction without being written itself.
  const corrected = written.flatMap(ancestorsOf);

  const twice = written.filter((mark, index) => written.indexOf(mark) < index);
  const unseen = writes.filter(
    ({ mark, replaced }) =>
      replaced !== undefined && !ancestorsOf(mark).includes(replaced),
  );
  const lost = [...edits].filter(
    ([mark, { editId }]) =>
      !written.includes(mark) &&
      !corrected.includes(mark) &&
      !reported.has(editId),
  );
  expect({ twice, unseen, lost }).toEqual({ twice: [], unseen: [], lost: [] });
}

test.each(Array.from({ length: SEEDS }, (_, index) => index + 1))(
  'seed %i: all copies agree, and no edit is lost, repeated or written over unseen text',
  async seed => {
    await emptyTheSchool();
    const world = await runWorld(rig, people, seed);

    await expectCopiesToAgree(world);
    expectEveryEditAccountedFor(world);
    expect(rig.logged.splice(0)).toEqual([]);

    totals.edits += world.edits.size;
    totals.written += world.writes.length;
    totals.reported += world.reported.size;
    totals.lost += world.counts.lost;
    totals.repeated += world.counts.repeated;
  },
);

test('the seeds met writes, notices, and lost and repeated messages', () => {
  expect(Math.min(...Object.values(totals))).toBeGreaterThan(SEEDS);
});
