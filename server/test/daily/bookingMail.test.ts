import { MINUTE_MS } from '@flight-school/domain/time';
import { expect, onTestFinished, test } from 'vitest';
import { onBothEngines } from '../support/engines';
import { withFlyers } from '../support/flying';
import { startMailbox } from '../support/mailbox';

const eventually = read => expect.poll(read, { timeout: 15_000 });

onBothEngines('booking changes by e-mail', open => {
  async function withMail() {
    const mailbox = await startMailbox();
    onTestFinished(mailbox.close);
    const school = await withFlyers(
      open({ env: { ...mailbox.env, LOG_LEVEL: 'silent' } }),
    );
    const queued = () =>
      school.services.database.read
        .selectFrom('mail')
        .select('userId')
        .execute();
    return { ...school, mailbox, queued };
  }

  test('go to the other party, in their language and school time', async () => {
    const { student, instructor, aircraft, lesson, mailbox, listen, at } =
      await withMail();
    await listen();
    await student.ok.patch('/me', { locale: 'pl' });
    const { id } = await student.ok.post(
      '/bookings',
      lesson(2, '10:00', '11:00', { end: at(3, '09:00') }),
    );
    await instructor.ok.post(`/bookings/${id}/confirm`);

    await eventually(() => mailbox.letters).toHaveLength(2);
    const letterTo = ({ email }) =>
      mailbox.letters.find(({ to }) => to.join() === email);
    expect(letterTo(instructor).subject).toMatch(
      /^Flight requested: SP-\w+, Wednesday,? 5 June 2030, 10:00$/,
    );
    expect(letterTo(student).subject).toBe(
      `Lot potwierdzony: ${aircraft.registration}, środa, 5 czerwca 2030, 10:00`,
    );
    expect(letterTo(student).text).toContain(
      '10:00 – czwartek, 6 czerwca 2030, 09:00 (Europe/Warsaw)',
    );
  }, 30_000);

  test('are tried again when the mail server turns them away', async () => {
    const { student, lesson, mailbox, listen, clock, queued } =
      await withMail();
    mailbox.down = true;
    await listen();
    await student.ok.post('/bookings', lesson(2, '10:00', '11:00'));
    await eventually(() => mailbox.turnedAway).toBe(1);

    mailbox.down = false;
    clock.advance(MINUTE_MS);
    await eventually(queued).toEqual([]);
    expect(mailbox.letters).toHaveLength(1);
  }, 30_000);

  test('are not queued for a refused booking, a reminder or a member who turned them off', async () => {
    const { student, pilot, instructor, lesson, queued } = await withMail();
    const { id } = await student.ok.post(
      '/bookings',
      lesson(0, '10:00', '11:00'),
    );
    expect(
      (await pilot.post('/bookings', lesson(0, '10:00', '11:00'))).status,
    ).toBe(409);
    expect(
      await student.ok.patch('/notifications/preferences', {
        bookingEmails: false,
      }),
    ).toMatchObject({ mailAvailable: true });
    await instructor.ok.post(`/bookings/${id}/confirm`);

    for (const reader of [student, instructor]) {
      expect((await reader.ok.get('/notifications')).items).toHaveLength(2);
    }
    expect(await queued()).toEqual([{ userId: instructor.id }]);
  });
});
