import { expiryLevel, MAX_FILE_BYTES } from '@flight-school/domain/documents';
import { shiftDate } from '@flight-school/domain/time';
import { expect, test } from 'vitest';
import { eraseDocumentsOf } from '../../src/features/documents/documents';
import { onBothEngines, openSchool } from '../support/engines';
import { JPEG, PDF, pdfOfSize, PNG, upload } from '../support/sampleFiles';

const LICENCE = {
  type: 'licence',
  number: 'PL.FCL.123',
  issuedOn: '2020-01-01',
};

async function withLicence(open) {
  const school = await open();
  const owner = await school.addPerson('student', { minutes: 600 });
  const { id } = await owner.ok.post('/documents', LICENCE);
  return { school, owner, id, path: `/documents/${id}` };
}

const countFiles = async school =>
  (
    await school.services.database.read
      .selectFrom('documentFiles')
      .select('size')
      .execute()
  ).length;

test.each([
  [31, 'valid'],
  [30, 'soon'],
  [8, 'soon'],
  [7, 'urgent'],
  [0, 'urgent'],
  [-1, 'expired'],
])('with %i days left a document is %s', (days, level) => {
  expect(expiryLevel(shiftDate('2030-03-20', days), '2030-03-20')).toBe(level);
});

onBothEngines('documents', open => {
  test('are added, listed by expiry across pages, edited and deleted', async () => {
    const { school, owner, id, path } = await withLicence(open);
    const later = await owner.post('/documents', {
      ...LICENCE,
      expiresOn: '2032-01-01',
    });
    const sooner = await owner.ok.post('/documents', {
      ...LICENCE,
      expiresOn: '2031-01-01',
    });
    expect(later).toMatchObject({
      status: 201,
      body: { userId: owner.id, fileUrl: null },
    });
    const first = await owner.ok.get('/documents?limit=2');
    const second = await owner.ok.get(`/documents?cursor=${first.nextCursor}`);
    expect([...first.items, ...second.items].map(item => item.id)).toEqual([
      sooner.id,
      later.body.id,
      id,
    ]);

    await upload(owner, id, PDF);
    expect(await owner.ok.put(path, { ...LICENCE, number: 'B' })).toMatchObject(
      {
        number: 'B',
        expiresOn: null,
        fileUrl: `${path}/file`,
      },
    );
    await owner.ok.delete(path);
    expect((await owner.get(path)).status).toBe(404);
    expect(await countFiles(school)).toBe(0);
  });

  test('refuse malformed details', async () => {
    const { owner } = await withLicence(open);
    for (const wrong of [
      { type: 'visa' },
      { number: ' ' },
      { issuedOn: '2030-02-30' },
      { expiresOn: '2019-12-31' },
    ]) {
      expect(
        (await owner.post('/documents', { ...LICENCE, ...wrong })).status,
      ).toBe(400);
    }
  });

  test('a file comes back unchanged, typed by content and named from the record', async () => {
    const { owner, id, path } = await withLicence(open);
    await owner.ok.put(path, { ...LICENCE, number: '../Łódź "7"\r\nX: y' });
    for (const [content, type, extension] of [
      [PDF, 'application/pdf', 'pdf'],
      [JPEG, 'image/jpeg', 'jpg'],
      [PNG, 'image/png', 'png'],
    ]) {
      const name = `licence-lodz-7-x-y.${extension}`;
      const { body } = await upload(owner, id, content);
      expect(body.file).toEqual({ name, type, size: content.length });
      const reply = await owner.get(body.fileUrl);
      expect(reply.bytes.equals(content)).toBe(true);
      expect(reply.headers).toMatchObject({
        'content-type': type,
        'content-disposition': `attachment; filename="${name}"`,
        'cache-control': 'no-store',
        'x-content-type-options': 'nosniff',
      });
    }
    expect((await owner.ok.delete(`${path}/file`)).fileUrl).toBeNull();
    expect((await owner.get(`${path}/file`)).status).toBe(404);
  });

  test('the size limit is exact, and a refused file leaves the old one', async () => {
    const { owner, id, path } = await withLicence(open);
    expect((await upload(owner, id, pdfOfSize(MAX_FILE_BYTES))).status).toBe(
      200,
    );
    for (const [content, status, code] of [
      [pdfOfSize(MAX_FILE_BYTES + 1), 413, 'too_large'],
      [Buffer.from('<svg onload="alert(1)"/>'), 422, 'file_type'],
      [Buffer.from('GIF89a and so on'), 422, 'file_type'],
      [PNG.subarray(0, 10), 422, 'file_type'],
      [Buffer.alloc(0), 422, 'file_type'],
    ]) {
      expect(await upload(owner, id, content)).toMatchObject({
        status,
        body: { code },
      });
    }
    expect((await owner.get(`${path}/file`)).bytes.length).toBe(MAX_FILE_BYTES);
  }, 30_000);

  test('a broken upload is a 400', async () => {
    const { owner, path } = await withLicence(open);
    const multipart = { 'content-type': 'multipart/form-data; boundary=b' };
    const part = '--b\r\nContent-Disposition: form-data; name="file"';
    for (const [body, headers] of [
      [{ file: 'x' }],
      [undefined],
      ['x', { 'content-type': 'multipart/form-data' }],
      [`${part}\r\n\r\ntext\r\n--b--\r\n`, multipart],
      [`${part}; filename="a.pdf"\r\n\r\n%PDF-1.4 cut short`, multipart],
    ]) {
      expect((await owner.put(`${path}/file`, body, headers)).status).toBe(400);
    }
  });

  test('an upload honours its Idempotency-Key', async () => {
    const { owner, id } = await withLicence(open);
    const key = { 'idempotency-key': 'one' };
    const first = await upload(owner, id, PDF, key);
    expect((await upload(owner, id, PDF, key)).body).toEqual(first.body);
    expect((await upload(owner, id, PNG, key)).body.code).toBe('key_reused');
  });

  test("nobody but staff can fetch another member's document or file, and nobody can change them", async () => {
    const { school, owner, id, path } = await withLicence(open);
    await upload(owner, id, PDF);
    const others = [];
    for (const role of ['student', 'pilot', 'instructor']) {
      others.push(await school.addPerson(role));
    }
    await school.staff.ok.post('/bookings', {
      userId: owner.id,
      instructorId: others[2].id,
      aircraftId: (await school.addAircraft()).id,
      ...school.span(2, '10:00', '11:00'),
    });
    const statuses = async person =>
      [
        await person.get(`/documents?userId=${owner.id}`),
        await person.get(path),
        await person.get(`${path}/file`),
        await person.put(path, LICENCE),
        await upload(person, id, PNG),
        await person.delete(`${path}/file`),
        await person.delete(path),
      ].map(reply => reply.status);

    for (const other of others) {
      expect(await statuses(other)).toEqual([403, ...Array(6).fill(404)]);
    }
    expect(await statuses(school.guest)).toEqual(Array(7).fill(401));
    expect(await statuses(school.staff)).toEqual([
      200, 200, 200, 403, 403, 403, 403,
    ]);
    expect((await owner.get(`${path}/file`)).bytes).toEqual(PDF);
  });

  test("erasing a member's documents takes their files and no one else's", async () => {
    const { school, owner, id } = await withLicence(open);
    const kept = await school.staff.ok.post('/documents', LICENCE);
    await upload(owner, id, PDF);
    await upload(school.staff, kept.id, PDF);
    await school.services.write(unit => eraseDocumentsOf(unit, owner.id));
    expect((await owner.ok.get('/documents')).items).toEqual([]);
    expect(await countFiles(school)).toBe(1);
  });

  test('the latest medical counts, through its expiry day', async () => {
    const { owner } = await withLicence(open);
    const on = date => owner.ok.get(`/documents/medical?date=${date}`);
    expect(await on('2030-07-01')).toEqual({ status: 'missing' });
    for (const expiresOn of ['2030-07-01', '2029-07-01']) {
      await owner.ok.post('/documents', {
        ...LICENCE,
        type: 'medical',
        expiresOn,
      });
    }
    expect(await on('2030-07-01')).toEqual({ status: 'valid' });
    expect(await on('2030-07-02')).toEqual({ status: 'expired' });
  });

  test('only those who may book or confirm for a member learn of their medical', async () => {
    const { school, owner } = await withLicence(open);
    const named = await school.addPerson('instructor');
    const other = await school.addPerson('instructor');
    const pilot = await school.addPerson('pilot');
    const aircraftId = (await school.addAircraft()).id;
    const statuses = () =>
      Promise.all(
        [school.staff, named, other, pilot].map(
          async person =>
            (
              await person.get(
                `/documents/medical?userId=${owner.id}&date=2030-07-01`,
              )
            ).status,
        ),
      );

    expect(await statuses()).toEqual([200, 403, 403, 403]);
    const lesson = await owner.ok.post('/bookings', {
      aircraftId,
      instructorId: named.id,
      ...school.span(2, '10:00', '11:00'),
    });
    expect(await statuses()).toEqual([200, 200, 403, 403]);
    await named.ok.post(`/bookings/${lesson.id}/confirm`);
    const solo = await owner.ok.post('/bookings', {
      aircraftId,
      ...school.span(3, '10:00', '11:00'),
    });
    expect(await statuses()).toEqual([200, 200, 200, 403]);
    await owner.ok.post(`/bookings/${solo.id}/cancel`);
    expect(await statuses()).toEqual([200, 200, 403, 403]);
  });

  test("a member's files may take 200 MB in all", async () => {
    const { school, owner, id } = await withLicence(open);
    const full = await owner.ok.post('/documents', LICENCE);
    await upload(owner, full.id, PDF);
    await school.services.write(({ db }) =>
      db
        .updateTable('documentFiles')
        .set({ size: 20 * MAX_FILE_BYTES - PDF.length })
        .execute(),
    );
    expect((await upload(owner, id, PDF)).status).toBe(200);
    expect((await upload(owner, id, pdfOfSize(PDF.length + 1))).body.code).toBe(
      'files_full',
    );
    expect(await countFiles(school)).toBe(2);
  });
});

test('a file far over the limit is refused by its announced length', async () => {
  const { owner, path } = await withLicence(openSchool);
  const reply = await owner.put(`${path}/file`, 'x', {
    'content-type': 'multipart/form-data; boundary=b',
    'content-length': String(10 * MAX_FILE_BYTES),
  });
  expect(reply.status).toBe(413);
});
