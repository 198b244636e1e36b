import { HOUR_MS } from '@flight-school/domain/time';
import { expect, onTestFinished, test } from 'vitest';
import { onBothEngines } from '../support/engines';
import { readEveryRow } from '../support/everyRow';
import { startMailbox } from '../support/mailbox';
import { refusal, withIntros } from './support';

onBothEngines('an introductory flight, once staff have decided', open => {
  async function withMail() {
    const mailbox = await startMailbox();
    onTestFinished(mailbox.close);
    const school = await withIntros(open({ env: mailbox.env }));
    const rows = () => readEveryRow(school.services.database);
    return { ...school, mailbox, rows };
  }

  test('is listed for its own instructor until it ends, without the contact', async () => {
    const { request, decide, addPerson, aircraft, clock, day } =
      await withIntros(open());
    const own = await addPerson('instructor');
    const other = await addPerson('instructor');
    const listFor = async ({ ok }) => (await ok.get('/intro/assigned')).items;
    const [flight, dropped] = [await request('10:00'), await request('12:00')];
    await decide(flight, 'confirm', { instructorId: own.id });
    await decide(dropped, 'confirm', { instructorId: own.id });
    await decide(dropped, 'decline');

    const { id, name, weightKg, start, end } = flight;
    expect(await listFor(own)).toEqual([
      { id, name, weightKg, start, end, date: day(1), aircraftId: aircraft.id },
    ]);
    expect(await listFor(other)).toEqual([]);
    clock.set(end);
    expect(await listFor(own)).toEqual([]);
  });

  test('is mailed to the guest in their language at each change of plan', async () => {
    const { request, decide, at, mailbox, listen, clock } = await withMail();
    const flight = await request('10:00');
    const declined = await request('14:00', { locale: 'pl' });
    for (const step of [
      () => decide(flight, 'confirm', {}),
      () => decide(flight, 'move', { start: at(1, '12:00') }),
      () => decide(declined, 'decline'),
    ]) {
      expect((await step()).body.getsMail).toBe(true);
      clock.advance(1);
    }
    await listen();
    await expect
      .poll(() => mailbox.letters, { timeout: 15_000 })
      .toMatchObject([
        {
          to: [flight.contact],
          subject: expect.stringMatching(/confirmed: .*4 June 2030, 10:00$/),
        },
        {
          to: [flight.contact],
          subject: expect.stringMatching(/new time: .*12:00$/),
        },
        {
          to: [declined.contact],
          subject: expect.stringMatching(/nie może się odbyć: wtorek/),
        },
      ]);
    expect(mailbox.letters[0].text).toContain(flight.refCode);
    expect(mailbox.letters[0].text).not.toContain(flight.name);
  }, 30_000);

  test("sends no mail to a phone number, of the guest's own cancellation, or of a past time", async () => {
    const { request, decide, guest, clock, rows } = await withMail();
    const byPhone = await request('10:00', { contact: '600 100 200' });
    expect((await decide(byPhone, 'confirm', {})).body.getsMail).toBe(false);
    await guest.ok.post('/intro/bookings/cancel', await request('12:00'));
    const lapsed = await request('14:00');
    clock.advance(48 * HOUR_MS);
    expect((await decide(lapsed, 'decline')).status).toBe(200);
    expect((await rows()).mail).toEqual([]);
  });

  test('can be erased once it is over, with its stored reply and unsent mail', async () => {
    const { ask, decide, staff, list, rows } = await withMail();
    const { body: flight } = await ask('10:00', {}, { 'idempotency-key': 'a' });
    const erase = () => staff.delete(`/staff/intro-bookings/${flight.id}`);
    expect(await erase()).toMatchObject(refusal(409, 'wrong_status'));
    await decide(flight, 'decline');
    expect((await rows()).mail).toHaveLength(1);

    expect((await erase()).status).toBe(200);
    expect(await list()).toEqual([]);
    const left = await rows();
    expect(left.mail).toEqual([]);
    const naming = Object.keys(left).filter(table =>
      JSON.stringify(left[table]).includes(flight.contact),
    );
    expect(naming.filter(table => !table.startsWith('crm'))).toEqual([]);
  });
});
