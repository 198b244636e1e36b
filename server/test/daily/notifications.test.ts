import { DAY_MS, HOUR_MS, toIso } from '@flight-school/domain/time';
import { expect, test, vi } from 'vitest';
import { eraseNotificationsOf } from '../../src/features/notifications/inbox';
import { onBothEngines } from '../support/engines';

const medical = expiresOn => ({
  type: 'medical',
  number: 'M-1',
  issuedOn: '2020-01-01',
  expiresOn,
});

const inboxOf = async (person, kind) =>
  (await person.ok.get('/notifications')).items.filter(
    item => !kind || item.kind === kind,
  );

const comingFor = async person =>
  (await person.ok.get('/notifications/reminders')).items;

onBothEngines('notifications', open => {
  async function withMembers() {
    const school = await open();
    const student = await school.addPerson('student', { minutes: 6000 });
    const instructor = await school.addPerson('instructor');
    const aircraftId = (await school.addAircraft()).id;
    const book = days =>
      student.ok.post('/bookings', {
        aircraftId,
        instructorId: instructor.id,
        ...school.span(days, '12:00', '13:00'),
      });
    return { school, student, instructor, book };
  }

  test('a document reminds at 09:00 school time, once for each threshold', async () => {
    const { school, student } = await withMembers();
    const { id } = await student.ok.post('/documents', medical(school.day(30)));
    const times = [0, 23, 30].map(days => school.at(days, '09:00'));
    expect((await comingFor(student)).map(({ at }) => at)).toEqual(times);

    for (const [index, at] of times.entries()) {
      school.clock.set(Date.parse(at) - 1);
      expect(await inboxOf(student)).toHaveLength(index);
      school.clock.advance(1);
      const inboxes = await Promise.all([1, 2, 3].map(() => inboxOf(student)));
      expect(inboxes.map(inbox => inbox.length)).toEqual(
        Array(3).fill(index + 1),
      );
      expect(inboxes[0][0]).toMatchObject({
        kind: 'document_expiry',
        refId: id,
        read: false,
        at,
      });
    }
    school.clock.advance(40 * DAY_MS);
    expect(await inboxOf(student)).toHaveLength(3);
    expect(await comingFor(student)).toEqual([]);
  });

  test('09:00 holds across a change of the clocks', async () => {
    const { student } = await withMembers();
    await student.ok.post('/documents', medical('2030-10-28'));
    expect((await comingFor(student)).map(({ at }) => at.slice(5, 16))).toEqual(
      ['09-28T07:00', '10-21T07:00', '10-28T08:00'],
    );
  });

  test('a late document catches up once, and again only for a new expiry', async () => {
    const { school, student } = await withMembers();
    const { id } = await student.ok.post('/documents', medical(school.day(3)));
    expect(await inboxOf(student)).toMatchObject([
      { at: toIso(school.clock.now()) },
    ]);
    await student.ok.put(`/documents/${id}`, {
      ...medical(school.day(3)),
      number: 'M-2',
    });
    expect(await inboxOf(student)).toHaveLength(1);
    await student.ok.put(`/documents/${id}`, medical(school.day(20)));
    expect(await inboxOf(student)).toHaveLength(2);
    await student.ok.delete(`/documents/${id}`);
    expect(await inboxOf(student)).toEqual([]);
  });

  test('reading writes nothing when nothing is due', async () => {
    const { school, student, book } = await withMembers();
    await student.ok.post('/documents', medical(school.day(3)));
    await book(0);
    const write = vi.spyOn(school.services, 'write');
    expect(await student.ok.get('/notifications/unread')).toEqual({
      all: 2,
      news: 0,
    });
    expect(write).toHaveBeenCalledOnce();
    await inboxOf(student);
    await student.ok.get('/notifications/unread');
    expect(write).toHaveBeenCalledOnce();
  });

  test('a flight reminds its member and instructor 24 and 2 hours ahead', async () => {
    const { school, student, instructor, book } = await withMembers();
    const start = Date.parse((await book(3)).start);
    for (const [at, count] of [
      [start - 24 * HOUR_MS - 1, 0],
      [start - 24 * HOUR_MS, 1],
      [start - 2 * HOUR_MS - 1, 1],
      [start - 2 * HOUR_MS, 2],
      [start + HOUR_MS, 2],
    ]) {
      school.clock.set(at);
      expect(await inboxOf(student, 'flight_reminder')).toHaveLength(count);
      expect(await inboxOf(instructor, 'flight_reminder')).toHaveLength(count);
    }
    expect(await inboxOf(school.staff)).toEqual([]);
  });

  test('a moved flight reminds of its new time, and a cancelled one not at all', async () => {
    const { school, student, book } = await withMembers();
    const { id } = await book(3);
    await student.ok.patch(`/bookings/${id}`, school.span(5, '15:00', '16:00'));
    expect((await comingFor(student)).map(({ at }) => at)).toEqual([
      school.at(4, '15:00'),
      school.at(5, '13:00'),
    ]);
    await student.ok.post(`/bookings/${id}/cancel`);
    expect(await comingFor(student)).toEqual([]);
    school.clock.set(school.at(5, '14:00'));
    expect(await inboxOf(student, 'flight_reminder')).toEqual([]);
  });

  test('the phone gets the nearest 45 reminders that the member wants', async () => {
    const { school, student, book } = await withMembers();
    for (let days = 2; days < 27; days++) {
      await book(days);
    }
    await student.ok.post('/documents', medical(school.day(5)));
    const times = (await comingFor(student)).map(({ at }) => at);
    expect(times).toHaveLength(45);
    expect(times).toEqual([...times].sort());
    expect(times).toContain(school.at(5, '09:00'));
    expect(times.at(-1)).toBe(school.at(23, '10:00'));

    await student.ok.patch('/notifications/preferences', {
      flightReminders: false,
    });
    expect(await comingFor(student)).toMatchObject([
      { topic: { kind: 'document_expiry' } },
    ]);
    expect(
      await student.ok.patch('/notifications/preferences', {
        documentReminders: false,
      }),
    ).toEqual({
      flightReminders: false,
      documentReminders: false,
      bookingEmails: true,
      mailAvailable: false,
    });
    expect(await comingFor(student)).toEqual([]);
    expect(await inboxOf(student, 'document_expiry')).toHaveLength(1);
  });

  test('only its reader can mark a notification as read', async () => {
    const { student, instructor, book } = await withMembers();
    const bookings = [await book(3), await book(4), await book(5)];
    await instructor.ok.post(`/bookings/${bookings[0].id}/confirm`);
    const [newest] = await inboxOf(instructor);
    expect(newest).toMatchObject({
      refId: bookings[2].id,
      detail: { event: 'requested' },
    });

    expect(
      (await student.post(`/notifications/${newest.id}/read`)).status,
    ).toBe(404);
    expect(
      (await instructor.ok.post(`/notifications/${newest.id}/read`)).read,
    ).toBe(true);
    expect((await instructor.ok.get('/notifications/unread')).all).toBe(2);
    await instructor.ok.post('/notifications/read');
    expect((await instructor.ok.get('/notifications/unread')).all).toBe(0);
    expect((await student.ok.get('/notifications/unread')).all).toBe(1);
  });

  test('a post reaches everyone but its author, until it is read or removed', async () => {
    const { school, student, instructor } = await withMembers();
    const { write } = school.services;
    const counts = () =>
      Promise.all(
        [student, instructor, school.staff].map(
          async person => (await person.ok.get('/notifications/unread')).news,
        ),
      );
    const publish = () =>
      school.staff.ok.post('/staff/posts', {
        title: "Hangar's open",
        body: 'Come in',
      });
    const [first, second] = [await publish(), await publish()];
    expect(await counts()).toEqual([2, 2, 0]);
    await student.ok.post(`/posts/${first.id}/read`);
    expect(await counts()).toEqual([1, 2, 0]);
    await school.staff.ok.delete(`/staff/posts/${second.id}`);
    expect(await counts()).toEqual([0, 1, 0]);

    const [notice] = await inboxOf(instructor);
    expect(
      await instructor.ok.post(`/notifications/${notice.id}/read`),
    ).toMatchObject({
      refId: first.id,
      detail: { title: "Hangar's open" },
      at: toIso(school.clock.now()),
    });
    await write(unit => eraseNotificationsOf(unit, student.id));
    expect(
      [await inboxOf(student), await inboxOf(instructor)].map(
        inbox => inbox.length,
      ),
    ).toEqual([0, 1]);
  });

  test('news and personal notices page as one list, and are marked read together', async () => {
    const { school, student } = await withMembers();
    const refIds = [];
    for (let round = 0; round < 2; round++) {
      school.clock.advance(HOUR_MS);
      const post = await school.staff.ok.post('/staff/posts', {
        title: 'News',
        body: 'Text',
      });
      school.clock.advance(HOUR_MS);
      const booking = await school.staff.ok.post('/bookings', {
        userId: student.id,
        aircraftId: (await school.addAircraft()).id,
        ...school.span(10 + round, '10:00', '11:00'),
      });
      refIds.unshift(booking.id, post.id);
    }
    const first = await student.ok.get('/notifications?limit=3');
    const rest = await student.ok.get(
      `/notifications?cursor=${first.nextCursor}`,
    );
    expect([...first.items, ...rest.items].map(({ refId }) => refId)).toEqual(
      refIds,
    );

    const unread = () => student.ok.get('/notifications/unread');
    expect(await unread()).toEqual({ all: 4, news: 2 });
    await student.ok.post('/notifications/read');
    expect(await unread()).toEqual({ all: 0, news: 0 });
  });
});
