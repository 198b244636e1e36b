import { HOUR_MS, MINUTE_MS } from '@flight-school/domain/time';
import { expect, onTestFinished, test, vi } from 'vitest';
import { injectingClient } from '../support/client';
import { onBothEngines } from '../support/engines';
import { startMailbox } from '../support/mailbox';
import { runCommand } from '../support/process';

const WRONG_CODE = { status: 401, body: { code: 'wrong_code' } };
const eventually = check => vi.waitFor(check, { timeout: 20_000 });
const codeIn = ({ text }) => /\d{6}/.exec(text)[0];
const otherThan = code => String((Number(code) + 1) % 1e6).padStart(6, '0');

onBothEngines('sign-in codes', open => {
  async function arrange(options) {
    const school = await open(options);
    const pilot = await school.addPerson('pilot', { locale: 'pl' });
    return {
      ...school,
      pilot,
      issue: async headers =>
        (
          await school.staff.ok.post(
            `/staff/users/${pilot.id}/code`,
            {},
            headers,
          )
        ).code,
      request: (email = pilot.email) =>
        school.guest.post('/auth/code', { email }),
      signIn: (code, email = pilot.email) =>
        school.guest.post('/auth/sign-in', { email, code }),
      rows: table =>
        school.services.database.read.selectFrom(table).selectAll().execute(),
    };
  }

  async function arrangeWithMail() {
    const mailbox = await startMailbox();
    onTestFinished(mailbox.close);
    return {
      ...(await arrange({ env: { ...mailbox.env, LOG_LEVEL: 'silent' } })),
      mailbox,
    };
  }

  test("a code arrives in the member's language, works once and leaves no copy", async () => {
    const { mailbox, pilot, request, signIn, listen, rows } =
      await arrangeWithMail();
    await listen();
    await request();
    await eventually(() => expect(mailbox.letters).toHaveLength(1));
    const [letter] = mailbox.letters;
    expect(letter).toMatchObject({
      to: [pilot.email],
      from: 'office@school.example',
      subject: 'Twój kod logowania: Test Flight School',
    });
    await eventually(async () => expect(await rows('mail')).toEqual([]));

    const replies = await Promise.all(
      [1, 2, 3].map(() => signIn(codeIn(letter))),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
  });

  test('known, unknown and deactivated addresses get the same answers: five an hour', async () => {
    const { staff, pilot, addPerson, request, clock, rows } =
      await arrangeWithMail();
    const gone = await addPerson('student');
    await staff.ok.patch(`/staff/users/${gone.id}`, { active: false });
    const answers = [];
    for (const email of [pilot.email, 'nobody@school.example', gone.email]) {
      const replies = [];
      while (replies.length < 6) {
        const { status, body } = await request(email);
        replies.push({ status, body });
      }
      answers.push(replies);
    }
    expect(answers[0].map(({ status }) => status)).toEqual([
      200, 200, 200, 200, 200, 429,
    ]);
    expect(answers.slice(1)).toEqual([answers[0], answers[0]]);
    // Each new code took the unsent letter of the last one with it.
    expect(await rows('mail')).toMatchObject([{ userId: pilot.id }]);
    clock.advance(HOUR_MS);
    expect((await request()).status).toBe(200);
  });

  test('a letter that was turned away is sent again', async () => {
    const { mailbox, request, signIn, listen, clock } = await arrangeWithMail();
    mailbox.down = true;
    await listen();
    await request();
    await eventually(() => expect(mailbox.turnedAway).toBe(1));
    mailbox.down = false;
    clock.advance(MINUTE_MS);
    await eventually(() => expect(mailbox.letters).toHaveLength(1));
    expect((await signIn(codeIn(mailbox.letters[0]))).status).toBe(200);
  });

  test('an expired code leaves the queue unsent', async () => {
    const { mailbox, request, listen, clock, rows } = await arrangeWithMail();
    await request();
    expect(await rows('mail')).toHaveLength(1);
    clock.advance(10 * MINUTE_MS);
    await listen();
    await eventually(async () => expect(await rows('mail')).toEqual([]));
    expect(mailbox.letters).toEqual([]);
  });

  test('with no mail server a request says so, and spares the code from staff', async () => {
    const { issue, request, signIn } = await arrange();
    const code = await issue();
    expect(await request()).toMatchObject({
      status: 422,
      body: { code: 'no_mail' },
    });
    expect((await signIn(code)).status).toBe(200);
  });

  test('a code lasts 10 minutes', async () => {
    const { issue, signIn, clock } = await arrange();
    for (const [waitMs, status] of [
      [10 * MINUTE_MS - 1, 200],
      [10 * MINUTE_MS, 401],
    ]) {
      const code = await issue();
      clock.advance(waitMs);
      expect((await signIn(code)).status).toBe(status);
    }
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong tries the right code gets %i', async (tries, status) => {
    const { issue, signIn } = await arrange();
    const code = await issue();
    await Promise.all(
      Array.from({ length: tries }, () => signIn(otherThan(code))),
    );
    expect((await signIn(code)).status).toBe(status);
  });

  test('wrong codes are throttled until staff issue one', async () => {
    const { issue, signIn } = await arrange();
    await Promise.all(Array.from({ length: 10 }, () => signIn('000000')));
    expect((await signIn('000000')).status).toBe(429);
    expect((await signIn(await issue())).status).toBe(200);
  });

  test('a new code cancels the old, and a code opens one account', async () => {
    const { staff, issue, signIn } = await arrange();
    const [old, current] = [await issue(), await issue()];
    expect(await signIn(old)).toMatchObject(WRONG_CODE);
    expect(await signIn(current, staff.email)).toMatchObject(WRONG_CODE);
    expect((await signIn(current)).status).toBe(200);
  });

  test('a code dies when its address passes to someone else', async () => {
    const { staff, pilot, addPerson, issue, signIn } = await arrange();
    const code = await issue();
    await staff.ok.patch(`/staff/users/${pilot.id}`, {
      email: 'moved@school.example',
    });
    await addPerson('staff', { email: pilot.email });
    expect(await signIn(code)).toMatchObject(WRONG_CODE);
    expect(await signIn(code, 'moved@school.example')).toMatchObject(
      WRONG_CODE,
    );
  });

  test('only staff issue codes, and none is stored as written', async () => {
    const { pilot, issue, rows } = await arrange();
    expect((await pilot.post(`/staff/users/${pilot.id}/code`)).status).toBe(
      403,
    );
    const code = await issue({ 'idempotency-key': 'once' });
    expect(await rows('storedReplies')).toEqual([]);
    expect((await rows('signInCodes')).flatMap(Object.values)).not.toContain(
      code,
    );
  });

  test('a code stands in for a forgotten password for 15 minutes', async () => {
    const { app, issue, signIn, clock } = await arrange();
    const phone = injectingClient(
      app,
      (await signIn(await issue())).body.token,
    );
    const reset = () =>
      phone.post('/auth/password', { password: 'a brand new password' });
    expect((await reset()).status).toBe(200);
    clock.advance(15 * MINUTE_MS);
    expect((await reset()).body.code).toBe('password_needed');
  });

  test('a sign-in takes a password or a code, not both or neither', async () => {
    const { guest, pilot } = await arrange();
    for (const fields of [
      {},
      { password: 'x', code: '123456' },
      { code: '12345' },
    ]) {
      expect(
        (await guest.post('/auth/sign-in', { email: pilot.email, ...fields }))
          .status,
      ).toBe(400);
    }
  });

  test('the code command prints a working code, or says that nobody has the address', async () => {
    const { pilot, location, signIn } = await arrange({ now: undefined });
    const { stdout } = await runCommand(
      ['code', pilot.email.toUpperCase()],
      location.env,
    );
    expect((await signIn(codeIn({ text: stdout }))).status).toBe(200);
    expect(
      await runCommand(['code', 'nobody@school.example'], location.env),
    ).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('No active account'),
    });
  });
});
