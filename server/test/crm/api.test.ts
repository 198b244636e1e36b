import { randomUUID } from 'node:crypto';
import { entitySchema } from '@flight-school/domain/crmRecords';
import { expect, test } from 'vitest';
import secondContact from '../../src/db/migrations/029-crm-second-contact';
import { fromSql } from '../../src/db/migrations/migration';
import {
  findRecordsByContact,
  linkIntroLead,
  markIntroBooked,
} from '../../src/features/crm/leads';
import { StandInCrm } from '../../src/features/crm/standIn/standInCrm';
import { onBothEngines, openSchool } from '../support/engines';
import { startPhone } from './phone';
import { aLead, creating, openRig, openWithLead, updating } from './rig';

const AWKWARD = `Zażółć "gęślą" 'jaźń' <b>&amp;</b> \\n %s ; -- 🛩️👩‍✈️`;

onBothEngines('the sync API', open => {
  test('quotes, markup, emoji and Polish letters make the round trip', async () => {
    const { rig, crm, phone, id, crmId, inCrm } = await openWithLead(open);
    await phone.edit('lead', id, { name: AWKWARD });
    await phone.sync();
    crm.edit(crmId, { source: inCrm().name });
    await rig.poll();
    const other = await rig.addPhone();
    await other.restart();
    expect(other.all('lead')).toMatchObject([
      { name: AWKWARD, source: AWKWARD },
    ]);
  });

  test('overlong text from the CRM shows its cut, and stays whole until that field is edited', async () => {
    const { rig, crm, phone, id, crmId, inCrm } = await openWithLead(open);
    const name = '🛩'.repeat(1200);
    crm.edit(crmId, { name });
    await rig.poll();
    await phone.sync();
    expect(phone.record('lead', id).name).toBe(`${'🛩'.repeat(499)}…`);

    await phone.edit('lead', id, { status: 'won' });
    await phone.sync();
    expect(inCrm()).toMatchObject({ name, status: 'won' });
    await phone.edit('lead', id, { name: 'Jan' });
    await phone.sync();
    expect(inCrm().name).toBe('Jan');
    expect(phone.app.notices).toEqual([]);
  });

  test('an invalid edit fails alone', async () => {
    const { rig, id, writes } = await openWithLead(open);
    const bad = [
      null,
      { id: 7 },
      { ...creating('lead', { name: 'A' }), op: 'delete' },
      creating('invoice', { number: '1' }),
      creating('lead', { name: ' ' }),
      creating('lead', { name: 'A\0' }),
      creating('lead', { name: 'A'.repeat(201) }),
      creating('lead', { name: 'A', crmId: '1' }),
      creating('lead', { name: 'A' }, 'not-a-uuid'),
      creating('task', { title: 'Nobody' }),
      updating('lead', id, { status: 'new' }, { status: 'warm' }),
      updating('lead', id, {}, { name: 'No base' }),
      updating('lead', id, {}, {}),
      updating('client', id, { name: 'Jan' }, { name: 'A' }),
      updating('lead', randomUUID(), { name: 'Jan' }, { name: 'A' }),
    ];
    const good = creating('project', { name: 'Open day' });
    const results = await rig.send(...bad, good, good);

    expect(results.map(({ code, status }) => code ?? status)).toEqual([
      ...bad.map(() => 'invalid'),
      'synced',
      'synced',
    ]);
    expect(results[4]).toMatchObject({
      id: bad[4].id,
      message: expect.stringMatching(/^name: /),
    });
    expect(writes).toEqual([{ name: 'Open day', status: 'planned' }]);
    expect(await rig.send()).toEqual([]);
  });

  test('references to what the school lacks are refused with their reason', async () => {
    const rig = await openRig(open);
    const assigneeId = rig.school.staff.id;
    const results = await rig.send(
      creating('serviceRequest', { title: 'A', aircraftId: 'nothing' }),
      creating('task', { title: 'A', assigneeId: 'nobody' }),
      creating('task', { title: 'A', assigneeId, projectId: randomUUID() }),
    );
    expect(results.map(({ code }) => code)).toEqual([
      'unknown_aircraft',
      'unknown_assignee',
      'parent_missing',
    ]);
  });

  test('only staff get in, and only the demo can arm trouble', async () => {
    const { school } = await openRig(open);
    const pilot = await school.addPerson('pilot');
    const replies = await Promise.all([
      school.guest.get('/staff/sync'),
      pilot.get('/staff/sync'),
      pilot.post('/staff/sync', { edits: [] }),
      school.staff.post('/staff/sync', { edits: Array(501).fill({}) }),
      school.staff.post('/staff/crm/demo-trouble', { trouble: 'error' }),
    ]);
    expect(replies.map(({ status }) => status)).toEqual([
      401, 403, 403, 400, 404,
    ]);
  });

  test('with no CRM the server is the record, and a first connection sends everything', async () => {
    const rig = await openRig(open, { crm: null });
    const [phone, other] = [await rig.addPhone(), await rig.addPhone()];
    const { id: aircraftId, registration } = await rig.school.addAircraft();
    const projectId = await phone.app.create('project', { name: 'Open day' });
    const assigneeId = phone.person.id;
    const id = await phone.app.create('task', {
      title: 'A',
      projectId,
      assigneeId,
    });
    await phone.app.create('serviceRequest', { title: 'Tyre', aircraftId });
    await phone.sync();
    await other.sync();
    await phone.edit('task', id, { title: 'B' });
    await other.edit('task', id, { title: 'C' });
    await phone.sync();
    await other.sync();

    expect(other.app.status.crm).toBeNull();
    expect(other.app.notices).toMatchObject([{ theirs: { title: 'B' } }]);
    expect(other.record('task', id)).toMatchObject({
      crmId: null,
      syncState: 'synced',
    });
    await other.person.ok.post('/staff/crm/refresh');

    const crm = new StandInCrm();
    rig.restartServer(crm);
    await phone.edit('task', id, { status: 'done' });
    await Promise.all([phone.sync(), rig.poll()]);
    await rig.wait();
    await rig.poll('everything');

    expect(crm.all('task')).toMatchObject([
      { title: 'B', status: 'done', projectCrmId: crm.all('project')[0].crmId },
    ]);
    expect(crm.all('serviceRequest')).toMatchObject([
      { aircraftRegistration: registration },
    ]);
    expect(await rig.records('task')).toMatchObject([{ id, projectId }]);
  });

  test('a record that the first connection cannot send stays, without a discarded correction', async () => {
    const rig = await openRig(open, { crm: null });
    const phone = await rig.addPhone();
    const task = { title: 'Old', assigneeId: phone.person.id };
    const id = await phone.app.create('task', task);
    await phone.sync();
    const crm = Object.assign(new StandInCrm(), { userEmails: new Set() });
    rig.restartServer(crm);
    await rig.poll();
    await rig.wait();
    await phone.edit('task', id, { title: 'Given up' });
    await phone.sync();
    await phone.app.discard(id);
    await phone.sync();

    crm.userEmails = null;
    await rig.poll();
    await rig.wait();
    expect(crm.all('task')).toMatchObject([{ title: 'Old' }]);
  });

  test('an intro request joins the open lead with its contact, or starts one', async () => {
    const rig = await openRig(open);
    const { write, view } = rig.school.services;
    rig.crm.add('lead', aLead({ contact: '+48 600 100 200', source: 'Fair' }));
    rig.crm.add('lead', aLead({ contact: 'Ola@Mail.example', status: 'lost' }));
    rig.crm.add('client', { name: 'Other', contact: '+49 600 100 200' });
    await rig.poll();
    const link = contact =>
      write(unit => linkIntroLead(unit, { name: 'Guest', contact }));
    const [jan, lost] = await rig.records('lead');

    expect(await link('600-100-200')).toBe(jan.id);
    const fresh = await link('ola@mail.example');
    expect(await link('OLA@mail.example')).toBe(fresh);
    for (const id of [jan.id, lost.id, fresh]) {
      await write(unit => markIntroBooked(unit, id));
    }
    await rig.wait();

    expect(rig.crm.all('lead')).toMatchObject([
      { name: 'Jan', status: 'intro_booked', source: 'Fair' },
      { status: 'lost' },
      { name: 'Guest', status: 'intro_booked', source: 'Intro flight' },
    ]);
    const contacts = ['0048600100200', 'ola@mail.example', 'not a contact'];
    const found = await findRecordsByContact(await view(), contacts);
    expect(found.map(({ id }) => id).sort()).toEqual(
      [jan.id, lost.id, fresh].sort(),
    );
  });

  test('a record with an address and a number is found by either, also if it was stored before that was so', async () => {
    const rig = await openRig(open);
    const contact = 'Jan_Kot@mail.example, +48 600 100 200';
    rig.crm.add('lead', aLead({ contact }));
    rig.crm.add('lead', aLead({ contact: 'jan-kot@mail.example, 700100200' }));
    await rig.poll();
    const { database, view } = rig.school.services;
    const found = async sought =>
      (await findRecordsByContact(await view(), [sought])).map(
        record => record.contact,
      );
    async function expectToFindIt() {
      expect(await found('jan_kot@mail.example')).toEqual([contact]);
      expect(await found('600-100-200')).toEqual([contact]);
    }
    await expectToFindIt();

    await database.write(async db => {
      await fromSql(`
        drop index crm_records_by_second_contact;
        alter table "crmRecords" drop column "secondHint";
        update "crmRecords" set "contactHint" = 'all of the text'
      `)(db, database.engine);
      await secondContact(db, database.engine);
    });
    await expectToFindIt();
  });
});

test('the demo has every entity in its stand-in, and can show an error and a conflict', async () => {
  const { staff } = await openSchool({ demo: true });
  const phone = await startPhone(staff);
  await phone.sync();
  const counts = () => entitySchema.options.map(name => phone.all(name).length);
  const seeded = counts();
  await staff.ok.post('/staff/crm/refresh');
  // The leads of the demo's intro flights go first, or they would meet the trouble.
  await expect
    .poll(() => staff.ok.get('/staff/crm/status'), { timeout: 30_000 })
    .toMatchObject({ waiting: 0, failures: [] });
  await phone.sync();
  expect(seeded).not.toContain(0);
  expect(counts()).toEqual(seeded);
  expect(phone.app.status.crm).toMatchObject({ standIn: true });

  const [{ id }] = phone.all('lead');
  await staff.ok.post('/staff/crm/demo-trouble', { trouble: 'error' });
  await phone.edit('lead', id, { status: 'won' });
  await phone.sync();
  expect(phone.record('lead', id).syncState).toBe('error');

  await staff.ok.post('/staff/crm/demo-trouble', { trouble: 'conflict' });
  await phone.app.retry(id);
  await phone.sync();
  expect(phone.app.notices).toMatchObject([
    { mine: { status: 'won' }, theirs: { status: 'contacted' } },
  ]);
});
